import {clampValue} from 'domain/geometry/vector';

/** The `surface` of a floor's tile area; a wall's is the wall id. */
export const FLOOR = 'floor';

export function getSurfaceIds(design) {
  return [FLOOR, ...design.outline.walls.map(wall => wall.id)];
}

/** Returns a surface's areas from lowest to highest; a higher area covers a lower one. */
export function getSurfaceAreas(design, surfaceId) {
  return design.tileAreas
    .filter(
      area =>
        area.surface === surfaceId &&
        design.productsById[area.productId]?.category === 'tile',
    )
    .sort((a, b) => a.stackIndex - b.stackIndex || (a.id < b.id ? -1 : 1));
}

export function getWallBounds(design, wall) {
  return {
    minX: 0,
    minY: 0,
    maxX: wall.lengthMm,
    maxY: design.room.ceilingHeightMm,
  };
}

/** Returns the part of a wall area that lies within wallBounds. */
export function getAreaBounds(area, wallBounds) {
  return {
    minX: clampValue(area.fromOffsetMm ?? 0, 0, wallBounds.maxX),
    minY: clampValue(area.fromHeightMm, 0, wallBounds.maxY),
    maxX: clampValue(area.toOffsetMm ?? Infinity, 0, wallBounds.maxX),
    maxY: clampValue(area.toHeightMm, 0, wallBounds.maxY),
  };
}

/**
 * The inverse of getAreaBounds. An edge at the wall's end is stored as null, so
 * that it follows the wall when the room changes.
 */
export function getAreaExtentFields(bounds, wallBounds) {
  return {
    fromOffsetMm: bounds.minX <= 0 ? null : bounds.minX,
    toOffsetMm: bounds.maxX >= wallBounds.maxX ? null : bounds.maxX,
    fromHeightMm: bounds.minY,
    toHeightMm: bounds.maxY,
  };
}

export function isEmptyBounds({minX, minY, maxX, maxY}) {
  return maxX <= minX || maxY <= minY;
}

export function containsBounds(outer, inner) {
  return (
    outer.minX <= inner.minX &&
    outer.minY <= inner.minY &&
    outer.maxX >= inner.maxX &&
    outer.maxY >= inner.maxY
  );
}

export function containsPoint(bounds, {x, y}) {
  return containsBounds(bounds, {minX: x, minY: y, maxX: x, maxY: y});
}
