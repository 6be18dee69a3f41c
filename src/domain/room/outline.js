import {findInteriorPoint} from 'domain/geometry/interiorPoint';
import {getBounds, getSignedArea} from 'domain/geometry/polygon';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  getUnitVector,
  movePoint,
  subtractVectors,
} from 'domain/geometry/vector';

/** Walls are measured on their inner faces; drawings and the 3D model give them this thickness. */
export const WALL_THICKNESS_MM = 100;

const outlinesByWalls = new WeakMap();

/** Returns 'A' for index 0, 'B' for index 1, and so on. */
export function getWallLabel(index) {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

/**
 * Follows the walls' lengths and angles from the origin, starting along +x.
 * Returns walls.length + 1 points; the last is the origin only if the walls close.
 */
export function traceWalls(walls) {
  const points = [{x: 0, y: 0}];
  let headingDeg = 0;
  walls.forEach((wall, index) => {
    points.push(
      movePoint(points[index], getUnitVector(headingDeg), wall.lengthMm),
    );
    headingDeg += 180 - wall.angleDeg;
  });
  return points;
}

/** Builds the outline whose wall at each index runs from points[index] to points[index + 1]. */
export function buildOutline(wallIds, points) {
  const vertices = points.slice(0, wallIds.length);
  return {
    vertices,
    walls: wallIds.map((id, index) => {
      const start = points[index];
      const end = points[index + 1];
      const direction = getDirection(start, end);
      return {
        id,
        index,
        label: getWallLabel(index),
        start,
        end,
        lengthMm: Math.round(getDistance(start, end)),
        direction,
        inwardNormal: getPerpendicular(direction),
      };
    }),
    areaMm2: Math.abs(getSignedArea(vertices)),
    bounds: getBounds(points),
    interiorPoint: findInteriorPoint(vertices),
  };
}

/**
 * Returns the room's inner outline, memoised on room.walls. Walls run clockwise,
 * so a wall's start is its left end seen from inside. The last wall ends at the origin.
 */
export function getRoomOutline(room) {
  if (!outlinesByWalls.has(room.walls)) {
    const vertices = traceWalls(room.walls).slice(0, -1);
    const wallIds = room.walls.map(wall => wall.id);
    outlinesByWalls.set(
      room.walls,
      buildOutline(wallIds, [...vertices, vertices[0]]),
    );
  }
  return outlinesByWalls.get(room.walls);
}

/** Returns the outline's wall with wallId, or null. */
export function findWall(outline, wallId) {
  'worklet';
  return outline.walls.find(wall => wall.id === wallId) ?? null;
}

/** Returns the plan point offsetMm along the wall and insetMm into the room. */
export function getWallPoint(wall, offsetMm, insetMm = 0) {
  'worklet';
  return movePoint(
    movePoint(wall.start, wall.direction, offsetMm),
    wall.inwardNormal,
    insetMm,
  );
}

/** The inverse of getWallPoint. */
export function getWallCoordinates(wall, point) {
  'worklet';
  const relative = subtractVectors(point, wall.start);
  return {
    offsetMm: getDotProduct(relative, wall.direction),
    insetMm: getDotProduct(relative, wall.inwardNormal),
  };
}
