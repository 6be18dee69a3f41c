import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {stubApi} from '../../../dev/testing/stubApi';
import {selectProjectSummaries} from '../records/selectors';
import {buildProject} from '../../../dev/testing/recordBuilders';
import {getBackoffDelayMs} from './saga';

const buildPage = fields => ({
  data: {
    changes: [],
    cursor: 0,
    hasMore: false,
    serverTime: Date.now(),
    ...fields,
  },
});

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Connects a store, lets its first sync end, and counts the pulls that follow. */
async function connectStore(handlePull = () => buildPage()) {
  const requests = stubApi({'GET /sync': handlePull});
  const context = await createProjectStore();
  context.services.network.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  requests.length = 0;
  return {...context, requests};
}

test('a sync runs every minute', async () => {
  const {requests} = await connectStore();

  await jest.advanceTimersByTimeAsync(120000);

  expect(requests).toHaveLength(2);
});

test('a sync runs on foreground', async () => {
  const {services, requests} = await connectStore();

  services.appState.setIsActive(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requests).toHaveLength(1);
});

test('no request is sent while offline', async () => {
  const {services, requests, editBath} = await connectStore();

  services.network.setIsOnline(false);
  editBath({xMm: 100});
  await jest.advanceTimersByTimeAsync(120000);

  expect(requests).toEqual([]);
});

test('after a failure, an edit waits for the backoff', async () => {
  const {requests, editBath} = await connectStore(() => ({status: 503}));

  editBath({xMm: 100});
  await jest.advanceTimersByTimeAsync(999);
  const earlyRequestCount = requests.length;
  await jest.advanceTimersByTimeAsync(1001);

  expect([earlyRequestCount, requests.length]).toEqual([0, 1]);
});

test('a rate limit is waited out', async () => {
  const {requests} = await connectStore(() => ({
    status: 429,
    data: {code: 'rateLimited', retryAfterSeconds: 30},
  }));

  await jest.advanceTimersByTimeAsync(29000);

  expect(requests).toEqual([]);
});

test('an interrupted pull keeps its pages and resumes after them', async () => {
  const record = buildProject({
    customerName: 'Okafor',
    clientModifiedAt: 1,
    deviceId: 'other',
  });
  const {requests, select} = await connectStore(({params}) =>
    params.since === 0
      ? buildPage({
          changes: [{type: 'project', record}],
          cursor: 7,
          hasMore: true,
        })
      : {isTimeout: true},
  );

  await jest.advanceTimersByTimeAsync(2000);

  expect(select(selectProjectSummaries)).toHaveLength(2);
  expect(requests[0].params).toEqual({since: 7});
});

test.each([
  {failureCount: 1, expectedRangeMs: [1000, 2000]},
  {failureCount: 3, expectedRangeMs: [4000, 8000]},
  {failureCount: 2000, expectedRangeMs: [60000, 120000]},
])(
  'after $failureCount failures the backoff is within $expectedRangeMs ms',
  ({failureCount, expectedRangeMs}) => {
    expect(
      [0, 1].map(random => getBackoffDelayMs(failureCount, random)),
    ).toEqual(expectedRangeMs);
  },
);
