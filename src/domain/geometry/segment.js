import {
  clampValue,
  getCrossProduct,
  getDistance,
  getDotProduct,
  movePoint,
  subtractVectors,
} from './vector';

const PARALLEL_EPSILON = 1e-9;

export function getClosestPointOnSegment(point, start, end) {
  'worklet';
  const span = subtractVectors(end, start);
  const squaredLength = getDotProduct(span, span);
  if (squaredLength === 0) {
    return start;
  }
  const fraction =
    getDotProduct(subtractVectors(point, start), span) / squaredLength;
  return movePoint(start, span, clampValue(fraction, 0, 1));
}

export function getDistanceToSegment(point, start, end) {
  'worklet';
  return getDistance(point, getClosestPointOnSegment(point, start, end));
}

/**
 * Returns how many multiples of direction lead from origin to the segment, or
 * null when the ray misses it or is parallel to it.
 */
export function getRayDistanceToSegment(origin, direction, start, end) {
  'worklet';
  const span = subtractVectors(end, start);
  const denominator = getCrossProduct(direction, span);
  if (Math.abs(denominator) < PARALLEL_EPSILON) {
    return null;
  }
  const offset = subtractVectors(start, origin);
  const distance = getCrossProduct(offset, span) / denominator;
  const fraction = getCrossProduct(offset, direction) / denominator;
  return distance >= 0 && fraction >= 0 && fraction <= 1 ? distance : null;
}

/** Returns the point where two non-parallel segments meet, or null. */
export function findSegmentIntersection(startA, endA, startB, endB) {
  'worklet';
  const span = subtractVectors(endA, startA);
  const fraction = getRayDistanceToSegment(startA, span, startB, endB);
  return fraction === null || fraction > 1
    ? null
    : movePoint(startA, span, fraction);
}

/** Returns the shortest distance between two segments; 0 when they meet. */
export function getDistanceBetweenSegments(startA, endA, startB, endB) {
  'worklet';
  if (findSegmentIntersection(startA, endA, startB, endB)) {
    return 0;
  }
  return Math.min(
    getDistanceToSegment(startA, startB, endB),
    getDistanceToSegment(endA, startB, endB),
    getDistanceToSegment(startB, startA, endA),
    getDistanceToSegment(endB, startA, endA),
  );
}
