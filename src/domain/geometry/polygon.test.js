import {findInteriorPoint} from './interiorPoint';
import {
  createRectangle,
  doConvexPolygonsOverlap,
  getDistanceToBoundary,
  getSignedArea,
  isConvexPolygonInside,
  isPointInPolygon,
  offsetPolygon,
} from './polygon';

const toPoints = pairs => pairs.map(([x, y]) => ({x, y}));
const createSquare = (x, y, angleDeg = 0) =>
  createRectangle({x, y}, 500, 500, angleDeg);

const L_SHAPE = toPoints([
  [0, 0],
  [3000, 0],
  [3000, 1000],
  [1000, 1000],
  [1000, 3000],
  [0, 3000],
]);

test('a clockwise polygon has a positive area', () => {
  expect(getSignedArea(L_SHAPE)).toBe(5e6);
});

test('a rectangle turned 90° has exact corners, with its back to the right', () => {
  expect(createRectangle({x: 0, y: 0}, 600, 400, 90)).toEqual(
    toPoints([
      [200, -300],
      [200, 300],
      [-200, 300],
      [-200, -300],
    ]),
  );
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])('squares that penetrate by %i mm overlap: %s', (penetrationMm, expected) => {
  expect(
    doConvexPolygonsOverlap(
      createSquare(0, 0),
      createSquare(500 - penetrationMm, 0),
    ),
  ).toBe(expected);
});

test('turned squares whose bounds overlap can still be apart', () => {
  expect(
    doConvexPolygonsOverlap(createSquare(0, 0, 45), createSquare(400, 400, 45)),
  ).toBe(false);
});

test.each([
  ['touching two walls', createSquare(250, 250), true],
  ['through a wall', createSquare(240, 500), false],
  ['in the cut-out', createSquare(2000, 2000), false],
  ['over the inner corner', createSquare(800, 800), false],
])(
  'a square %s is tested for containment in an L-shape',
  (_, square, expected) => {
    expect(isConvexPolygonInside(square, L_SHAPE)).toBe(expected);
  },
);

test('offsetting mitres both outer and inner corners', () => {
  const [outerCorner, , , innerCorner] = offsetPolygon(L_SHAPE, 100);
  expect([outerCorner, innerCorner]).toEqual(
    toPoints([
      [-100, -100],
      [1100, 1100],
    ]),
  );
});

test('the interior point of an L-shape is well inside an arm', () => {
  const point = findInteriorPoint(L_SHAPE);
  expect(isPointInPolygon(point, L_SHAPE)).toBe(true);
  expect(getDistanceToBoundary(point, L_SHAPE)).toBeGreaterThanOrEqual(500);
});
