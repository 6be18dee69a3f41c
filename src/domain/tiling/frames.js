/**
 * A frame places a face's 2D coordinates in the room: {origin, xAxis, yAxis,
 * normal}, each {x, y, z} with plan x and y and the height as z.
 */
import {getPerpendicular} from 'domain/geometry/vector';

export function createUprightFrame(origin, direction) {
  return {
    origin: {...origin, z: 0},
    xAxis: {...direction, z: 0},
    yAxis: {x: 0, y: 0, z: 1},
    normal: {...getPerpendicular(direction), z: 0},
  };
}

/** normalZ is +1 for a face that looks up and -1 for one that looks down. */
export function createLevelFrame(origin, direction, heightMm, normalZ) {
  return {
    origin: {...origin, z: heightMm},
    xAxis: {...direction, z: 0},
    yAxis: {...getPerpendicular(direction), z: 0},
    normal: {x: 0, y: 0, z: normalZ},
  };
}

export function getDotProduct3d(a, b) {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function toRoomPoint({origin, xAxis, yAxis}, {x, y}) {
  return {
    x: origin.x + x * xAxis.x + y * yAxis.x,
    y: origin.y + x * xAxis.y + y * yAxis.y,
    z: origin.z + x * xAxis.z + y * yAxis.z,
  };
}

/** Returns the point's face coordinates, and its distance in front of the face as z. */
export function toFramePoint({origin, xAxis, yAxis, normal}, point) {
  const offset = {
    x: point.x - origin.x,
    y: point.y - origin.y,
    z: point.z - origin.z,
  };
  return {
    x: getDotProduct3d(offset, xAxis),
    y: getDotProduct3d(offset, yAxis),
    z: getDotProduct3d(offset, normal),
  };
}
