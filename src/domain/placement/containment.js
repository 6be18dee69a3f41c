import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getBounds,
  getVertexMean,
  isPointInPolygon,
  projectPoints,
  translatePolygon,
} from 'domain/geometry/polygon';
import {getDistanceToSegment} from 'domain/geometry/segment';
import {addVectors, getDotProduct, scaleVector} from 'domain/geometry/vector';

// A corner takes two pushes, and an acute corner a few more.
const MAX_PUSH_COUNT = 8;

function getPushDistance(polygon, wall) {
  'worklet';
  return (
    getDotProduct(wall.start, wall.inwardNormal) -
    projectPoints(polygon, wall.inwardNormal).min
  );
}

export function findNearestWall(point, {walls}) {
  'worklet';
  let nearest = {wall: null, distanceMm: Infinity};
  for (const wall of walls) {
    const distanceMm = getDistanceToSegment(point, wall.start, wall.end);
    if (distanceMm < nearest.distanceMm) {
      nearest = {wall, distanceMm};
    }
  }
  return nearest.wall;
}

/** Returns the wall that needs the shortest push to clear it, or null when the polygon is inside. */
function findPenetratedWall(polygon, outline) {
  'worklet';
  const bounds = getBounds(polygon);
  let best = {wall: null, distanceMm: Infinity};
  for (const wall of outline.walls) {
    const segment = [wall.start, wall.end];
    if (
      doBoundsOverlap(bounds, getBounds(segment)) &&
      doConvexPolygonsOverlap(segment, polygon)
    ) {
      const distanceMm = getPushDistance(polygon, wall);
      best = distanceMm < best.distanceMm ? {wall, distanceMm} : best;
    }
  }
  const centre = getVertexMean(polygon);
  return (
    best.wall ??
    (isPointInPolygon(centre, outline.vertices)
      ? null
      : findNearestWall(centre, outline))
  );
}

/**
 * Returns the offset that pushes a convex polygon inside the room. A polygon
 * that does not fit still crosses a wall afterwards.
 */
export function getContainmentOffset(polygon, outline) {
  'worklet';
  let offset = {x: 0, y: 0};
  for (let pushCount = 0; pushCount < MAX_PUSH_COUNT; pushCount++) {
    const movedPolygon = translatePolygon(polygon, offset);
    const wall = findPenetratedWall(movedPolygon, outline);
    if (wall === null) {
      break;
    }
    offset = addVectors(
      offset,
      scaleVector(wall.inwardNormal, getPushDistance(movedPolygon, wall)),
    );
  }
  return offset;
}
