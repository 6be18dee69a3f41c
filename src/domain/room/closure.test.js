import fc from 'fast-check';
import {getSignedArea} from 'domain/geometry/polygon';
import {getDistance, getUnitVector, scaleVector} from 'domain/geometry/vector';
import {checkClosure, getInteriorAngle, reverseWalls} from './closure';
import {getRoomOutline} from './outline';

function buildWalls(lengthsMm, angles = []) {
  return lengthsMm.map((lengthMm, index) => ({
    id: `wall${index}`,
    lengthMm,
    angleDeg: angles[index] ?? 90,
  }));
}

test('a gap of 10 mm closes on the last wall', () => {
  const {status, walls} = checkClosure(buildWalls([2500, 1800, 2500, 1810]));
  expect([status, walls[3].lengthMm]).toEqual(['closed', 1800]);
});

test('a gap of 11 mm leaves the room open', () => {
  expect(checkClosure(buildWalls([2500, 1800, 2500, 1811]))).toMatchObject({
    status: 'open',
    gapMm: 11,
  });
});

test('a sideways gap is adjusted by turning the last wall', () => {
  const {adjustedWalls} = checkClosure(buildWalls([2500, 1800, 2450, 1800]));
  expect(adjustedWalls[2].angleDeg).toBeCloseTo(91.59);
  expect(adjustedWalls[3].lengthMm).toBe(1801);
});

test('no adjustment is offered that would make the last wall too short', () => {
  const walls = buildWalls([2000, 1000, 2000, 900, 500]);
  expect(checkClosure(walls)).toMatchObject({
    status: 'open',
    adjustedWalls: null,
  });
});

test('crossing walls are refused, even when they return to the start', () => {
  const walls = buildWalls(
    [2000, 1000, 1000, 2000, 1000, 1000],
    [90, 90, 90, 270, 270, 270],
  );
  expect(checkClosure(walls)).toEqual({
    status: 'crossing',
    wallIndices: [0, 3],
  });
});

describe('walls entered anticlockwise', () => {
  const walls = buildWalls(
    [3000, 1000, 2000, 2000, 1000, 3000],
    [270, 270, 90, 270, 270, 270],
  );

  test('are refused', () => {
    expect(checkClosure(walls).status).toBe('anticlockwise');
  });

  test('close with the same area once reversed', () => {
    const closure = checkClosure(reverseWalls(walls));
    expect(getRoomOutline(closure).areaMm2).toBe(5e6);
  });
});

describe('generated simple polygons', () => {
  // Vertices at increasing angles around a centre form a simple clockwise polygon, usually concave.
  const polygons = fc
    .array(
      fc.record({
        radiusMm: fc.integer({min: 2500, max: 9000}),
        jitter: fc.integer({min: 0, max: 40}),
      }),
      {minLength: 3, maxLength: 24, size: 'max'},
    )
    .map(samples =>
      samples.map(({radiusMm, jitter}, index) =>
        scaleVector(
          getUnitVector(((index + jitter / 100) * 360) / samples.length),
          radiusMm,
        ),
      ),
    );

  function measureWalls(polygon) {
    const getVertex = index => polygon[index % polygon.length];
    return polygon.map((start, index) => ({
      id: `wall${index}`,
      lengthMm: Math.round(getDistance(start, getVertex(index + 1))),
      angleDeg: getInteriorAngle(
        start,
        getVertex(index + 1),
        getVertex(index + 2),
      ),
    }));
  }

  const assertProperty = predicate =>
    fc.assert(fc.property(polygons, predicate), {seed: 4, numRuns: 300});

  test('close when measured to the millimetre', () => {
    assertProperty(
      polygon => checkClosure(measureWalls(polygon)).status === 'closed',
    );
  });

  test('keep their area to within 0.1%', () => {
    assertProperty(polygon => {
      const {areaMm2} = getRoomOutline(checkClosure(measureWalls(polygon)));
      return Math.abs(areaMm2 / getSignedArea(polygon) - 1) < 0.001;
    });
  });
});
