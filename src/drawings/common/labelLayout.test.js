import {getLabelAngle, layOutDimensions} from './labelLayout';

const createDimension = (fromX, toX) => ({
  start: {x: fromX, y: 100},
  end: {x: toX, y: 100},
  label: 120,
});

test('a label that fits is centred on its line', () => {
  expect(layOutDimensions([createDimension(0, 200)])[0].labelCentre).toEqual({
    x: 100,
    y: 100,
  });
});

test('the labels of adjacent short dimensions go on opposite sides', () => {
  const [first, second] = layOutDimensions([
    createDimension(0, 10),
    createDimension(10, 20),
  ]);
  expect([first.labelCentre.y < 100, second.labelCentre.y > 100]).toEqual([
    true,
    true,
  ]);
});

test.each([
  [{x: -100, y: 0}, 0],
  [{x: 0, y: 100}, -90],
  [{x: 0, y: -100}, -90],
])('text along a line to %j is never upside down', (end, expectedAngleDeg) => {
  expect(getLabelAngle({x: 0, y: 0}, end)).toBe(expectedAngleDeg);
});
