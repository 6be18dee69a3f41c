import {calculateExposure} from './calculateExposure';

const BYTES_PER_STOP = 32;

const buildMeterBytes = readings =>
  Uint8Array.from(readings.flatMap(reading => [reading, 0, 0, 255]));

test('half the light takes twice the exposure', () => {
  const bright = calculateExposure(buildMeterBytes([128]), 'daylight');
  const dim = calculateExposure(
    buildMeterBytes([128 - BYTES_PER_STOP]),
    'daylight',
  );
  expect(dim / bright).toBeCloseTo(2, 1);
});

test('an evening still is darker than a daylight one', () => {
  const bytes = buildMeterBytes([128]);
  expect(calculateExposure(bytes, 'evening')).toBeLessThan(
    calculateExposure(bytes, 'daylight'),
  );
});

test('a small, bright window reveal does not darken the room', () => {
  const room = Array(9).fill(90);
  expect(calculateExposure(buildMeterBytes([250, ...room]), 'daylight')).toBe(
    calculateExposure(buildMeterBytes(room), 'daylight'),
  );
});

test('a black view is an error', () => {
  expect(() => calculateExposure(buildMeterBytes([0, 0]), 'daylight')).toThrow(
    'no camera ray met a lit surface',
  );
});
