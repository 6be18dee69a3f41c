/** Walls here are {lengthMm, angleDeg, ...}; other properties are kept. */
import {getSignedArea} from 'domain/geometry/polygon';
import {getDistanceBetweenSegments} from 'domain/geometry/segment';
import {
  TOLERANCE_MM,
  getDistance,
  getVectorAngle,
  normaliseAngle,
  subtractVectors,
} from 'domain/geometry/vector';
import {
  CLOSURE_TOLERANCE_MM,
  WALL_ANGLE_LIMITS,
  WALL_LENGTH_LIMITS,
  isWithinLimits,
} from './limits';
import {traceWalls} from './outline';

const ANGLE_DECIMAL_COUNT = 6;

/** Returns the interior angle at vertex of a clockwise polygon. */
export function getInteriorAngle(previous, vertex, next) {
  const angleDeg =
    getVectorAngle(subtractVectors(previous, vertex)) -
    getVectorAngle(subtractVectors(next, vertex));
  return Number(normaliseAngle(angleDeg).toFixed(ANGLE_DECIMAL_COUNT));
}

/** Returns the walls with the last one, and the corners at its two ends, changed to reach the origin. */
export function closeWalls(walls) {
  const points = traceWalls(walls);
  const [previous, start] = points.slice(-3);
  const [origin, second] = points;
  return [
    ...walls.slice(0, -2),
    {...walls.at(-2), angleDeg: getInteriorAngle(previous, start, origin)},
    {
      ...walls.at(-1),
      lengthMm: Math.round(getDistance(start, origin)),
      angleDeg: getInteriorAngle(start, origin, second),
    },
  ];
}

/** Returns the indices of the first two walls that meet without being neighbours, or null. */
function findCrossingWalls(points) {
  const wallCount = points.length - 1;
  for (let first = 0; first < wallCount; first++) {
    const lastIndex = first === 0 ? wallCount - 2 : wallCount - 1;
    for (let second = first + 2; second <= lastIndex; second++) {
      if (
        getDistanceBetweenSegments(
          points[first],
          points[first + 1],
          points[second],
          points[second + 1],
        ) < TOLERANCE_MM
      ) {
        return [first, second];
      }
    }
  }
  return null;
}

function areWallsWithinLimits(walls) {
  return walls.every(
    wall =>
      isWithinLimits(wall.lengthMm, WALL_LENGTH_LIMITS) &&
      isWithinLimits(wall.angleDeg, WALL_ANGLE_LIMITS),
  );
}

/**
 * Checks that walls form a room. Returns one of:
 * - {status: 'closed', walls}: walls close exactly, after the last one absorbed any gap within tolerance.
 * - {status: 'open', gapMm, adjustedWalls}: adjustedWalls is null when no last wall can close the gap.
 * - {status: 'crossing', wallIndices}
 * - {status: 'anticlockwise'}
 */
export function checkClosure(walls) {
  const points = traceWalls(walls);
  const gapMm = Math.round(getDistance(points.at(-1), points[0]));
  const vertices = points.slice(0, -1);
  const closedWalls = closeWalls(walls);
  const closedCrossing = findCrossingWalls([...vertices, points[0]]);
  const canClose = !closedCrossing && areWallsWithinLimits(closedWalls);

  if (gapMm <= CLOSURE_TOLERANCE_MM && canClose) {
    return getSignedArea(vertices) > 0
      ? {status: 'closed', walls: closedWalls}
      : {status: 'anticlockwise'};
  }
  const wallIndices =
    gapMm <= CLOSURE_TOLERANCE_MM ? closedCrossing : findCrossingWalls(points);
  if (wallIndices) {
    return {status: 'crossing', wallIndices};
  }
  return {status: 'open', gapMm, adjustedWalls: canClose ? closedWalls : null};
}

/** Returns the same closed outline in the opposite direction, starting with the same wall. */
export function reverseWalls(walls) {
  const reversed = closeWalls(walls).map((wall, index, closedWalls) => ({
    ...wall,
    angleDeg: 360 - closedWalls.at(index - 1).angleDeg,
  }));
  return [reversed[0], ...reversed.slice(1).reverse()];
}
