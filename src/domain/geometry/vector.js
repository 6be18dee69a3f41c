/**
 * Points and vectors are {x, y} in mm, with x to the right and y down the plan.
 * Positive angles are therefore clockwise. Every function can run in a worklet.
 */

/** Distance within which two shapes touch rather than overlap. */
export const TOLERANCE_MM = 1;

export function addVectors(a, b) {
  'worklet';
  return {x: a.x + b.x, y: a.y + b.y};
}

export function subtractVectors(a, b) {
  'worklet';
  return {x: a.x - b.x, y: a.y - b.y};
}

export function scaleVector(vector, factor) {
  'worklet';
  return {x: vector.x * factor, y: vector.y * factor};
}

/** Returns point + direction × distance. */
export function movePoint(point, direction, distance) {
  'worklet';
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

export function getDotProduct(a, b) {
  'worklet';
  return a.x * b.x + a.y * b.y;
}

/** Positive when b is clockwise from a. */
export function getCrossProduct(a, b) {
  'worklet';
  return a.x * b.y - a.y * b.x;
}

export function getDistance(a, b) {
  'worklet';
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function getMidpoint(a, b) {
  'worklet';
  return {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2};
}

/** Returns the unit vector from start to end, or +x when they coincide. */
export function getDirection(start, end) {
  'worklet';
  const length = getDistance(start, end);
  if (length === 0) {
    return {x: 1, y: 0};
  }
  return {x: (end.x - start.x) / length, y: (end.y - start.y) / length};
}

/** Returns the vector turned 90° clockwise. */
export function getPerpendicular(vector) {
  'worklet';
  // Subtracting from 0 avoids the -0 that negation produces.
  return {x: 0 - vector.y, y: vector.x};
}

/** Returns the equivalent angle in [0, 360). */
export function normaliseAngle(angleDeg) {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the unit vector at angleDeg from +x, exact at multiples of 90°. */
export function getUnitVector(angleDeg) {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = Math.cos(angleRad);
  const y = Math.sin(angleRad);
  if (angleDeg % 90 === 0) {
    // Adding 0 converts -0 to 0.
    return {x: Math.round(x) + 0, y: Math.round(y) + 0};
  }
  return {x, y};
}

/** Returns the angle from +x to the vector, in [0, 360). */
export function getVectorAngle(vector) {
  'worklet';
  return normaliseAngle((Math.atan2(vector.y, vector.x) * 180) / Math.PI);
}

export function rotateVector(vector, angleDeg) {
  'worklet';
  const {x: cosine, y: sine} = getUnitVector(angleDeg);
  return {
    x: vector.x * cosine - vector.y * sine,
    y: vector.x * sine + vector.y * cosine,
  };
}

export function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
