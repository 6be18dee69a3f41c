/**
 * Every layout is a lattice: a motif of one or two tiles, repeated at
 * i × stepI + j × stepJ. In pattern coordinates all tiles are axis-aligned;
 * a pattern's `origin` and `angleDeg` place those coordinates on a face.
 *
 * @typedef {object} Pattern
 * @property {'straight' | 'brickBond' | 'herringbone'} layout
 * @property {{x: number, y: number}} origin A corner of cell (0, 0), on the centre lines of its joints.
 * @property {number} angleDeg
 * @property {number} lengthMm The tile's long side.
 * @property {number} widthMm The tile's short side.
 * @property {number} jointMm
 * @property {number} rowShift The offset between rows, as a fraction of a cell.
 */
import {getBounds} from 'domain/geometry/polygon';
import {
  addVectors,
  getCrossProduct,
  rotateVector,
  subtractVectors,
} from 'domain/geometry/vector';
import {createBoundsPolygon} from './clipping';

export function toPatternPoint(pattern, facePoint) {
  return rotateVector(
    subtractVectors(facePoint, pattern.origin),
    -pattern.angleDeg,
  );
}

export function toFacePoint(pattern, patternPoint) {
  return addVectors(
    pattern.origin,
    rotateVector(patternPoint, pattern.angleDeg),
  );
}

/** Returns the bounds, in pattern coordinates, that hold faceBounds. */
export function getPatternBounds(pattern, faceBounds) {
  return getBounds(
    createBoundsPolygon(faceBounds).contour.map(corner =>
      toPatternPoint(pattern, corner),
    ),
  );
}

function getBasis({layout, lengthMm, widthMm, jointMm, rowShift}) {
  const cellLength = lengthMm + jointMm;
  const cellWidth = widthMm + jointMm;
  const tile = {
    x: cellLength / 2,
    y: cellWidth / 2,
    halfX: lengthMm / 2,
    halfY: widthMm / 2,
    isRotated: false,
  };
  if (layout !== 'herringbone') {
    return {
      stepI: {x: cellLength, y: 0},
      stepJ: {x: rowShift * cellLength, y: cellWidth},
      motif: [tile],
    };
  }
  const rotatedTile = {
    x: cellLength + cellWidth / 2,
    y: cellWidth - cellLength / 2,
    halfX: widthMm / 2,
    halfY: lengthMm / 2,
    isRotated: true,
  };
  return {
    stepI: {x: cellWidth, y: cellWidth},
    stepJ: {x: cellLength, y: -cellLength},
    motif: [tile, rotatedTile],
  };
}

/**
 * Returns one lattice for each tile of the pattern's motif. `x` and `y` are the
 * centre of tile (0, 0); `reachI` and `reachJ` are a tile's half extents in indices.
 */
export function getLattices(pattern) {
  const {stepI, stepJ, motif} = getBasis(pattern);
  const determinant = getCrossProduct(stepI, stepJ);
  const inverseI = {x: stepJ.y / determinant, y: -stepJ.x / determinant};
  const inverseJ = {x: -stepI.y / determinant, y: stepI.x / determinant};
  return motif.map(tile => ({
    ...tile,
    stepI,
    stepJ,
    inverseI,
    inverseJ,
    reachI:
      Math.abs(inverseI.x) * tile.halfX + Math.abs(inverseI.y) * tile.halfY,
    reachJ:
      Math.abs(inverseJ.x) * tile.halfX + Math.abs(inverseJ.y) * tile.halfY,
  }));
}

/** Returns the fractional indices at which a tile would be centred on point. */
export function toIndices(lattice, point) {
  const x = point.x - lattice.x;
  const y = point.y - lattice.y;
  return {
    i: x * lattice.inverseI.x + y * lattice.inverseI.y,
    j: x * lattice.inverseJ.x + y * lattice.inverseJ.y,
  };
}

/** Returns tile (i, j): its centre and half extents in pattern coordinates. */
export function getTile(lattice, i, j) {
  return {
    i,
    j,
    x: lattice.x + i * lattice.stepI.x + j * lattice.stepJ.x,
    y: lattice.y + i * lattice.stepI.y + j * lattice.stepJ.y,
    halfX: lattice.halfX,
    halfY: lattice.halfY,
    isRotated: lattice.isRotated,
  };
}

export function getTilePolygon({x, y, halfX, halfY}) {
  return createBoundsPolygon({
    minX: x - halfX,
    minY: y - halfY,
    maxX: x + halfX,
    maxY: y + halfY,
  });
}

/** Returns the tiles that may overlap `bounds`, which is in face coordinates. */
export function listTiles(pattern, bounds) {
  const corners = createBoundsPolygon(bounds).contour.map(corner =>
    toPatternPoint(pattern, corner),
  );
  const faceAxisX = rotateVector({x: 1, y: 0}, -pattern.angleDeg);
  const faceAxisY = rotateVector({x: 0, y: 1}, -pattern.angleDeg);
  const isWithin = (tile, axis, minimum, maximum) => {
    const position = tile.x * axis.x + tile.y * axis.y;
    const reach = tile.halfX * Math.abs(axis.x) + tile.halfY * Math.abs(axis.y);
    return position + reach > minimum && position - reach < maximum;
  };
  const {x: originX, y: originY} = pattern.origin;

  const tiles = [];
  for (const lattice of getLattices(pattern)) {
    const range = getBounds(
      corners
        .map(corner => toIndices(lattice, corner))
        .map(({i, j}) => ({x: i, y: j})),
    );
    for (
      let j = Math.ceil(range.minY - lattice.reachJ);
      j <= range.maxY + lattice.reachJ;
      j++
    ) {
      for (
        let i = Math.ceil(range.minX - lattice.reachI);
        i <= range.maxX + lattice.reachI;
        i++
      ) {
        const tile = getTile(lattice, i, j);
        if (
          isWithin(
            tile,
            faceAxisX,
            bounds.minX - originX,
            bounds.maxX - originX,
          ) &&
          isWithin(
            tile,
            faceAxisY,
            bounds.minY - originY,
            bounds.maxY - originY,
          )
        ) {
          tiles.push(tile);
        }
      }
    }
  }
  return tiles;
}

/** Returns the tile whose cell (the tile and half of each joint) holds facePoint. */
export function locateTile(pattern, facePoint) {
  const {x, y} = toPatternPoint(pattern, facePoint);
  const cellLength = pattern.lengthMm + pattern.jointMm;
  const cellWidth = pattern.widthMm + pattern.jointMm;
  const [lattice, rotatedLattice] = getLattices(pattern);
  if (!rotatedLattice) {
    const row = Math.floor(y / cellWidth);
    return getTile(
      lattice,
      Math.floor(x / cellLength - row * pattern.rowShift),
      row,
    );
  }
  // Herringbone alternates diagonal strips of unrotated and rotated tiles.
  const strip = Math.floor((x - y + cellWidth) / (2 * cellLength));
  const step = Math.floor((y + strip * cellLength) / cellWidth);
  const offset = x - strip * cellLength - step * cellWidth;
  if (offset >= 0 && offset < cellLength) {
    return getTile(lattice, step, strip);
  }
  const rotatedStrip = offset < 0 ? strip - 1 : strip;
  return getTile(
    rotatedLattice,
    Math.floor((x - (rotatedStrip + 1) * cellLength) / cellWidth),
    rotatedStrip,
  );
}
