/**
 * A frame is {origin, xAxis, yAxis, angleDeg}. In an item's frame the origin is
 * its back-left corner, x runs along its back and y towards its front. In a
 * wall's frame x runs along the wall and y into the room.
 *
 * A pose is the position fields of a placement: {xMm, yMm, rotation, wallId}.
 */
import {
  getPerpendicular,
  getUnitVector,
  getVectorAngle,
  normaliseAngle,
} from 'domain/geometry/vector';
import {findWall} from 'domain/room/outline';

const ANGLE_STEPS_PER_DEGREE = 1e6;

export function createFrame(origin, angleDeg) {
  'worklet';
  const xAxis = getUnitVector(angleDeg);
  return {origin, xAxis, yAxis: getPerpendicular(xAxis), angleDeg};
}

export function toPlanPoint({origin, xAxis, yAxis}, point) {
  'worklet';
  return {
    x: origin.x + xAxis.x * point.x + yAxis.x * point.y,
    y: origin.y + xAxis.y * point.x + yAxis.y * point.y,
  };
}

export function toLocalPoint({origin, xAxis, yAxis}, point) {
  'worklet';
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  return {x: x * xAxis.x + y * xAxis.y, y: x * yAxis.x + y * yAxis.y};
}

export function toPlanPolygon(frame, polygon) {
  'worklet';
  return polygon.map(point => toPlanPoint(frame, point));
}

export function toLocalPolygon(frame, polygon) {
  'worklet';
  return polygon.map(point => toLocalPoint(frame, point));
}

/** Returns the corners of bounds, clockwise from (minX, minY). */
export function getBoundsCorners({minX, minY, maxX, maxY}) {
  'worklet';
  return [
    {x: minX, y: minY},
    {x: maxX, y: minY},
    {x: maxX, y: maxY},
    {x: minX, y: maxY},
  ];
}

/** Rounded, so that a 45° wall gives the same rotation and skew on every device. */
export function getWallAngle(wall) {
  'worklet';
  return (
    Math.round(getVectorAngle(wall.direction) * ANGLE_STEPS_PER_DEGREE) /
    ANGLE_STEPS_PER_DEGREE
  );
}

/** Returns the nearest of 0, 90, 180 and 270. */
export function getNearestRotation(angleDeg) {
  'worklet';
  return normaliseAngle(Math.round(angleDeg / 90) * 90);
}

export function getWallFrame(wall) {
  'worklet';
  return createFrame(wall.start, getWallAngle(wall));
}

/** Returns the frame of a pose: its rotation plus the skew of its wall. */
export function getPoseFrame({xMm, yMm, rotation, wallId}, outline) {
  'worklet';
  const wall = wallId === null ? null : findWall(outline, wallId);
  const wallAngleDeg = wall ? getWallAngle(wall) : 0;
  const skewDeg = wallAngleDeg - Math.round(wallAngleDeg / 90) * 90;
  return createFrame({x: xMm, y: yMm}, normaliseAngle(rotation + skewDeg));
}

/** Returns the pose whose origin is the nearest whole millimetre to `origin`. */
export function createPose(origin, rotation, wallId) {
  'worklet';
  // Adding 0 converts -0 to 0.
  return {
    xMm: Math.round(origin.x) + 0,
    yMm: Math.round(origin.y) + 0,
    rotation,
    wallId,
  };
}

/**
 * Returns the pose of an item that fills `bounds` in `frame`, turned by
 * `turnDeg` (a multiple of 90) relative to it. `wallId` supplies the frame's skew.
 */
export function getBoundsPose(frame, bounds, turnDeg, wallId) {
  'worklet';
  const backLeftCorner = getBoundsCorners(bounds)[turnDeg / 90];
  return createPose(
    toPlanPoint(frame, backLeftCorner),
    getNearestRotation(frame.angleDeg + turnDeg),
    wallId,
  );
}
