import {
  advanceMonotonicClock,
  getAccess,
  needsGraceWarning,
} from './subscription';

const HOUR_MS = 60 * 60 * 1000;
const CHECKED_AT_MS = Date.parse('2026-03-02T09:00:00Z');

/** Times are hours after the last check. */
function getAccessAt(
  hour,
  {expiryHour = 1000, status = 'active', isConfirmed = false} = {},
) {
  const cached = {
    status,
    expiresAt:
      expiryHour === null
        ? null
        : new Date(CHECKED_AT_MS + expiryHour * HOUR_MS).toISOString(),
    lastCheckedAt: new Date(CHECKED_AT_MS).toISOString(),
  };
  return getAccess({
    cached,
    isConfirmed,
    nowMs: CHECKED_AT_MS + hour * HOUR_MS,
  });
}

test('an account that was never checked has unknown access', () => {
  expect(getAccess({cached: null, isConfirmed: false, nowMs: 0}).level).toBe(
    'unknown',
  );
});

test('a confirmed active subscription is active', () => {
  expect(getAccessAt(0, {isConfirmed: true}).level).toBe('active');
});

test('an expired status gets no grace while it cannot be checked', () => {
  expect(getAccessAt(1, {status: 'expired', expiryHour: -1}).level).toBe(
    'expired',
  );
});

test.each([
  {expiryHour: 1000, hour: 71, level: 'grace', remainingHours: 1},
  {expiryHour: 1000, hour: 72, level: 'readOnly', remainingHours: 0},
  {expiryHour: null, hour: 72, level: 'readOnly', remainingHours: 0},
  {expiryHour: 73, hour: 72, level: 'readOnly', remainingHours: 0},
  {expiryHour: 48, hour: 100, level: 'grace', remainingHours: 20},
  {expiryHour: 48, hour: 120, level: 'readOnly', remainingHours: 0},
  {expiryHour: 1, hour: 81, level: 'readOnly', remainingHours: 0},
])(
  'with expiry at hour $expiryHour, an unchecked account is $level at hour $hour',
  ({expiryHour, hour, level, remainingHours}) => {
    expect(getAccessAt(hour, {expiryHour})).toMatchObject({
      level,
      remainingMs: remainingHours * HOUR_MS,
    });
  },
);

test('a grace status from the service lasts until 72 hours after expiry', () => {
  const access = getAccessAt(0, {
    status: 'grace',
    expiryHour: -12,
    isConfirmed: true,
  });

  expect(access).toMatchObject({level: 'grace', remainingMs: 60 * HOUR_MS});
});

test.each([
  {expiryHour: 1000, hour: 2, isExpected: false},
  {expiryHour: 1000, hour: 24, isExpected: true},
  {expiryHour: 1, hour: 2, isExpected: true},
])(
  'with expiry at hour $expiryHour, the warning at hour $hour is $isExpected',
  ({expiryHour, hour, isExpected}) => {
    expect(needsGraceWarning(getAccessAt(hour, {expiryHour}))).toBe(isExpected);
  },
);

test('the monotonic clock keeps running after the device clock is set back', () => {
  const afterReset = advanceMonotonicClock(
    {nowMs: 5000, deviceTimeMs: 5000},
    1000,
  );

  expect(advanceMonotonicClock(afterReset, 1300).nowMs).toBe(5300);
});
