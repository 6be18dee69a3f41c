/** A polygon is an array of points whose last edge returns to the first point. */
import {getDistanceToSegment} from './segment';
import {
  TOLERANCE_MM,
  addVectors,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getPerpendicular,
  getUnitVector,
  movePoint,
} from './vector';

/** Positive when the vertices run clockwise on the plan. */
export function getSignedArea(polygon) {
  'worklet';
  let doubleArea = 0;
  for (let index = 0; index < polygon.length; index++) {
    doubleArea += getCrossProduct(
      polygon[index],
      polygon[(index + 1) % polygon.length],
    );
  }
  return doubleArea / 2;
}

export function getBounds(points) {
  'worklet';
  const bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (let index = 0; index < points.length; index++) {
    const {x, y} = points[index];
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** True when the bounds overlap by more than TOLERANCE_MM on both axes. */
export function doBoundsOverlap(a, b) {
  'worklet';
  return (
    a.maxX - b.minX > TOLERANCE_MM &&
    b.maxX - a.minX > TOLERANCE_MM &&
    a.maxY - b.minY > TOLERANCE_MM &&
    b.maxY - a.minY > TOLERANCE_MM
  );
}

/** Returns the corners back-left, back-right, front-right, front-left. */
export function createRectangle(centre, widthMm, depthMm, angleDeg) {
  'worklet';
  const across = getUnitVector(angleDeg);
  const forward = getPerpendicular(across);
  const back = movePoint(centre, forward, -depthMm / 2);
  const front = movePoint(centre, forward, depthMm / 2);
  return [
    movePoint(back, across, -widthMm / 2),
    movePoint(back, across, widthMm / 2),
    movePoint(front, across, widthMm / 2),
    movePoint(front, across, -widthMm / 2),
  ];
}

export function translatePolygon(polygon, offset) {
  'worklet';
  return polygon.map(point => addVectors(point, offset));
}

/** Even-odd test; a point on the boundary can give either result. */
export function isPointInPolygon(point, polygon) {
  'worklet';
  let isInside = false;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > point.y !== end.y > point.y) {
      const crossingX =
        start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

export function getDistanceToBoundary(point, polygon) {
  'worklet';
  let distance = Infinity;
  for (let index = 0; index < polygon.length; index++) {
    distance = Math.min(
      distance,
      getDistanceToSegment(
        point,
        polygon[index],
        polygon[(index + 1) % polygon.length],
      ),
    );
  }
  return distance;
}

/** Returns the interval {min, max} that the points cover along a unit axis. */
export function projectPoints(points, axis) {
  'worklet';
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const position = points[index].x * axis.x + points[index].y * axis.y;
    min = position < min ? position : min;
    max = position > max ? position : max;
  }
  return {min, max};
}

function hasSeparatingEdge(polygon, other) {
  'worklet';
  for (let index = 0; index < polygon.length; index++) {
    const axis = getPerpendicular(
      getDirection(polygon[index], polygon[(index + 1) % polygon.length]),
    );
    const a = projectPoints(polygon, axis);
    const b = projectPoints(other, axis);
    if (a.max - b.min <= TOLERANCE_MM || b.max - a.min <= TOLERANCE_MM) {
      return true;
    }
  }
  return false;
}

/**
 * Separating-axis test: true when the penetration exceeds TOLERANCE_MM.
 * Either argument may be a segment, given as [start, end].
 */
export function doConvexPolygonsOverlap(a, b) {
  'worklet';
  return !hasSeparatingEdge(a, b) && !hasSeparatingEdge(b, a);
}

/** Returns the mean of the vertices, which is inside any convex polygon. */
export function getVertexMean(polygon) {
  'worklet';
  let x = 0;
  let y = 0;
  for (let index = 0; index < polygon.length; index++) {
    x += polygon[index].x;
    y += polygon[index].y;
  }
  return {x: x / polygon.length, y: y / polygon.length};
}

/** True when convex is within container, which may be concave; touching counts as inside. */
export function isConvexPolygonInside(convex, container) {
  'worklet';
  const bounds = getBounds(convex);
  for (let index = 0; index < container.length; index++) {
    const edge = [container[index], container[(index + 1) % container.length]];
    if (
      doBoundsOverlap(bounds, getBounds(edge)) &&
      doConvexPolygonsOverlap(edge, convex)
    ) {
      return false;
    }
  }
  return isPointInPolygon(getVertexMean(convex), container);
}

/** Moves every edge of a clockwise polygon outwards by distance, with mitred corners. */
export function offsetPolygon(polygon, distance) {
  // Limits the mitre of a very sharp corner to about 4 × distance.
  const minimumMitreDivisor = 0.125;
  return polygon.map((vertex, index) => {
    const previous = polygon[(index + polygon.length - 1) % polygon.length];
    const next = polygon[(index + 1) % polygon.length];
    const normalBefore = getPerpendicular(getDirection(previous, vertex));
    const normalAfter = getPerpendicular(getDirection(vertex, next));
    const mitreDivisor = Math.max(
      1 + getDotProduct(normalBefore, normalAfter),
      minimumMitreDivisor,
    );
    return movePoint(
      vertex,
      addVectors(normalBefore, normalAfter),
      -distance / mitreDivisor,
    );
  });
}
