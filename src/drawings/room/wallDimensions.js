import {getDotProduct, movePoint} from 'domain/geometry/vector';
import {WALL_THICKNESS_MM, getWallPoint} from 'domain/room/outline';
import {toScreenPoint} from 'drawings/common/viewport';

const ROW_SPACING_PX = 28;

/** Returns the px ends of a dimension along the wall, in the row at rowIndex outside it. */
export function getWallDimensionPoints(
  wall,
  viewport,
  {fromMm = 0, toMm = wall.lengthMm, rowIndex = 0} = {},
) {
  const [start, end] = [fromMm, toMm].map(offsetMm =>
    movePoint(
      toScreenPoint(viewport, getWallPoint(wall, offsetMm, -WALL_THICKNESS_MM)),
      wall.inwardNormal,
      -ROW_SPACING_PX * (rowIndex + 1),
    ),
  );
  return {start, end};
}

export function isRectangle({walls}) {
  return (
    walls.length === 4 &&
    walls.every(
      (wall, index) =>
        getDotProduct(wall.direction, walls[(index + 1) % 4].direction) === 0,
    )
  );
}

/** Returns a dimension for each wall; a rectangle needs only its back and left walls. */
export function getWallDimensions(outline, viewport) {
  const walls = isRectangle(outline)
    ? [outline.walls[0], outline.walls[3]]
    : outline.walls;
  return walls.map(wall => ({
    ...getWallDimensionPoints(wall, viewport),
    label: wall.lengthMm,
  }));
}
