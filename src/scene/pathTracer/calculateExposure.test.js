import {calculateExposure, decodeMeter} from './calculateExposure';

function buildDescription({radiance = [1, 1, 1], lighting = 'daylight'} = {}) {
  return {
    lighting,
    lights: [{radiance, halfU: [1, 0, 0], halfV: [0, 1, 0], beamExponent: 0}],
  };
}

test('half the light takes twice the exposure', () => {
  const [bright] = calculateExposure([[1, 1, 1]], buildDescription());
  const [dim] = calculateExposure([[0.5, 0.5, 0.5]], buildDescription());
  expect(dim).toBeCloseTo(2 * bright);
});

test('an evening still is darker than a daylight one', () => {
  const [daylight] = calculateExposure([[1, 1, 1]], buildDescription());
  const [evening] = calculateExposure(
    [[1, 1, 1]],
    buildDescription({lighting: 'evening'}),
  );
  expect(evening).toBeLessThan(daylight);
});

test('a green cast from the walls is reduced', () => {
  const [red, green] = calculateExposure([[0.8, 1, 0.8]], buildDescription());
  expect(green).toBeLessThan(red);
});

test('the warmth of the lights is kept', () => {
  const warm = [1.2, 1, 0.7];
  const [red, , blue] = calculateExposure(
    [warm],
    buildDescription({radiance: warm}),
  );
  expect(red).toBeCloseTo(blue);
});

test('a view in which no ray met a surface is an error', () => {
  const readings = decodeMeter(new Uint8Array(16));
  expect(() => calculateExposure(readings, buildDescription())).toThrow(
    'no camera ray met a surface',
  );
});
