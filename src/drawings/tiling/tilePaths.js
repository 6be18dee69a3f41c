import {getRings} from 'domain/tiling/clipping';
import {listTiles} from 'domain/tiling/lattice';
import {formatPolygonPath} from '../common/viewport';

/** Joints are left out when a tile's short side is drawn smaller than this. */
const MIN_TILE_WIDTH_PX = 3;
const MAX_DRAWN_TILE_COUNT = 4000;

export function formatPolygonsPath(polygons) {
  return getRings(polygons).map(formatPolygonPath).join('');
}

/** The transform of a group whose children are in pattern coordinates. */
export function getPatternTransform({origin, angleDeg}) {
  return `translate(${origin.x} ${origin.y}) rotate(${angleDeg})`;
}

export function intersectBounds(a, b) {
  return {
    minX: Math.max(a.minX, b.minX),
    minY: Math.max(a.minY, b.minY),
    maxX: Math.min(a.maxX, b.maxX),
    maxY: Math.min(a.maxY, b.maxY),
  };
}

export function isTileVisible(pattern, scale) {
  return pattern.widthMm * scale >= MIN_TILE_WIDTH_PX;
}

/** Returns the tiles within bounds, or none when they are too small or too many to tell apart. */
export function listDrawableTiles(pattern, bounds, scale) {
  const {lengthMm, widthMm, jointMm} = pattern;
  const tileCount =
    ((bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY)) /
    ((lengthMm + jointMm) * (widthMm + jointMm));
  return !isTileVisible(pattern, scale) || tileCount > MAX_DRAWN_TILE_COUNT
    ? []
    : listTiles(pattern, bounds);
}

/** Outlines each tile's cell, along the centre lines of its joints. */
export function formatCellsPath(tiles, jointMm) {
  return tiles
    .map(({x, y, halfX, halfY}) => {
      const width = 2 * halfX + jointMm;
      const height = 2 * halfY + jointMm;
      return `M${(x - width / 2).toFixed(1)} ${(y - height / 2).toFixed(1)}h${width}v${height}h${-width}z`;
    })
    .join('');
}

/** Returns a repeatable tone for the tile: 0 (mean), 1 (lighter) or 2 (darker). */
export function getToneIndex({i, j, isRotated}) {
  const hash = Math.imul(
    Math.imul(i, 73856093) ^
      Math.imul(j, 19349663) ^
      (isRotated ? 83492791 : 0),
    0x9e3779b1,
  );
  return (hash >>> 16) % 3;
}
