/**
 * Cuts a region's tiles to its boundary. Only the tiles along the boundary are
 * visited; whole tiles are counted a row at a time. All coordinates here are
 * pattern coordinates.
 */
import {isPointInPolygon} from 'domain/geometry/polygon';
import {getDirection, getPerpendicular} from 'domain/geometry/vector';
import {
  calculatePolygonsArea,
  getRings,
  intersectPolygons,
  mapPolygon,
} from './clipping';
import {
  getLattices,
  getTile,
  getTilePolygon,
  toIndices,
  toPatternPoint,
} from './lattice';

/** A boundary this close to a tile's edge does not cut it. */
const EPSILON_MM = 0.05;

/** Each edge's normal points into the region. */
function getEdges(polygons) {
  return getRings(polygons).flatMap(ring =>
    ring.map((start, index) => {
      const end = ring[(index + 1) % ring.length];
      return {
        start,
        end,
        normal: getPerpendicular(getDirection(start, end)),
        minX: Math.min(start.x, end.x),
        minY: Math.min(start.y, end.y),
        maxX: Math.max(start.x, end.x),
        maxY: Math.max(start.y, end.y),
      };
    }),
  );
}

function getDepthInside({start, normal}, point) {
  return (point.x - start.x) * normal.x + (point.y - start.y) * normal.y;
}

/** Separating-axis test between an edge and the tile's interior. */
function doesEdgeCrossTile(edge, tile) {
  const halfX = tile.halfX - EPSILON_MM;
  const halfY = tile.halfY - EPSILON_MM;
  return (
    Math.abs(getDepthInside(edge, tile)) <
      Math.abs(edge.normal.x) * halfX + Math.abs(edge.normal.y) * halfY &&
    edge.maxX > tile.x - halfX &&
    edge.minX < tile.x + halfX &&
    edge.maxY > tile.y - halfY &&
    edge.minY < tile.y + halfY
  );
}

/** Returns the edge's ends as lattice indices, ordered by row. */
function getIndexSpan(lattice, edge) {
  const start = toIndices(lattice, edge.start);
  const end = toIndices(lattice, edge.end);
  return start.j <= end.j ? {low: start, high: end} : {low: end, high: start};
}

/** Returns the index i at which the span reaches row j, or at its nearer end. */
function interpolateIndex({low, high}, j) {
  if (j <= low.j) {
    return low.i;
  }
  return j >= high.j
    ? high.i
    : low.i + ((j - low.j) / (high.j - low.j)) * (high.i - low.i);
}

/** Returns {tile, edges} for every tile that one or more edges cross. */
function findCrossedTiles(lattice, edges) {
  const {reachI, reachJ} = lattice;
  const crossingsByIndex = new Map();
  for (const edge of edges) {
    const span = getIndexSpan(lattice, edge);
    for (
      let j = Math.ceil(span.low.j - reachJ);
      j <= span.high.j + reachJ;
      j++
    ) {
      const entryI = interpolateIndex(span, j - reachJ);
      const exitI = interpolateIndex(span, j + reachJ);
      const lastI = Math.max(entryI, exitI) + reachI;
      for (
        let i = Math.ceil(Math.min(entryI, exitI) - reachI);
        i <= lastI;
        i++
      ) {
        const tile = getTile(lattice, i, j);
        if (doesEdgeCrossTile(edge, tile)) {
          const key = `${i},${j}`;
          const earlierEdges = crossingsByIndex.get(key)?.edges ?? [];
          crossingsByIndex.set(key, {tile, edges: earlierEdges.concat(edge)});
        }
      }
    }
  }
  return [...crossingsByIndex.values()];
}

/**
 * Returns a Map from row j to the sorted indices i at which the line through
 * the row's tile centres enters and leaves the region.
 */
function findRowBoundaries(lattice, edges) {
  const boundariesByRow = new Map();
  for (const edge of edges) {
    const span = getIndexSpan(lattice, edge);
    for (let j = Math.ceil(span.low.j); j < span.high.j; j++) {
      const boundaries = boundariesByRow.get(j) ?? [];
      boundaries.push(Math.ceil(interpolateIndex(span, j)));
      boundariesByRow.set(j, boundaries);
    }
  }
  boundariesByRow.forEach(boundaries => boundaries.sort((a, b) => a - b));
  return boundariesByRow;
}

/** Counts the tiles whose centre is in the region and that no edge crosses. */
function countUncrossedTiles(lattice, edges, crossings) {
  const boundariesByRow = findRowBoundaries(lattice, edges);
  let tileCount = 0;
  boundariesByRow.forEach(boundaries => {
    for (let index = 0; index < boundaries.length; index += 2) {
      tileCount += boundaries[index + 1] - boundaries[index];
    }
  });
  const isCentreInside = ({tile}) =>
    (boundariesByRow.get(tile.j) ?? []).filter(boundary => boundary <= tile.i)
      .length %
      2 ===
    1;
  return tileCount - crossings.filter(isCentreInside).length;
}

/** Keeps the part of a tile on the inner side of one edge. */
function clipTileToEdge(tile, edge) {
  const corners = getTilePolygon(tile).contour;
  const contour = [];
  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index];
    const next = corners[(index + 1) % corners.length];
    const depth = getDepthInside(edge, corner);
    const nextDepth = getDepthInside(edge, next);
    if (depth >= 0) {
      contour.push(corner);
    }
    if (depth * nextDepth < 0) {
      const fraction = depth / (depth - nextDepth);
      contour.push({
        x: corner.x + fraction * (next.x - corner.x),
        y: corner.y + fraction * (next.y - corner.y),
      });
    }
  }
  return {contour, holes: []};
}

function cutRegion({pattern, polygons: facePolygons}) {
  const polygons = facePolygons.map(polygon =>
    mapPolygon(polygon, point => toPatternPoint(pattern, point)),
  );
  const edges = getEdges(polygons);
  const wholeTileAreaMm2 =
    (pattern.lengthMm - EPSILON_MM) * (pattern.widthMm - EPSILON_MM);
  const cutPieces = [];
  let wholeCount = 0;

  for (const lattice of getLattices(pattern)) {
    const crossings = findCrossedTiles(lattice, edges);
    wholeCount += countUncrossedTiles(lattice, edges, crossings);
    for (const {tile, edges: crossingEdges} of crossings) {
      // Nearly every cut is one straight line, which needs no general clipping.
      if (crossingEdges.length === 1) {
        cutPieces.push({tile, polygon: clipTileToEdge(tile, crossingEdges[0])});
        continue;
      }
      const parts = intersectPolygons([getTilePolygon(tile)], polygons);
      // Two polygons of a region can share an edge, which crosses tiles without cutting them.
      if (calculatePolygonsArea(parts) > wholeTileAreaMm2) {
        wholeCount++;
      } else {
        cutPieces.push(...parts.map(polygon => ({tile, polygon})));
      }
    }
  }
  return {wholeCount, cutPieces};
}

const piecesByRegion = new WeakMap();

/**
 * Returns {wholeCount, cutPieces}, memoised on the region. A cut piece is
 * {tile, polygon}; a tile that an opening divides gives several.
 */
export function getRegionPieces(region) {
  if (!piecesByRegion.has(region)) {
    piecesByRegion.set(region, cutRegion(region));
  }
  return piecesByRegion.get(region);
}

export function isPointInPolygons(point, polygons) {
  return (
    getRings(polygons).filter(ring => isPointInPolygon(point, ring)).length %
      2 ===
    1
  );
}

/** Returns the cut piece at facePoint, or null on a whole tile or a joint. */
export function findCutPiece(region, facePoint) {
  const point = toPatternPoint(region.pattern, facePoint);
  return (
    getRegionPieces(region).cutPieces.find(piece =>
      isPointInPolygons(point, [piece.polygon]),
    ) ?? null
  );
}

/** Returns the piece's polygon centred on its tile, with the tile's long side along x. */
export function getLocalPolygon({tile, polygon}) {
  return mapPolygon(polygon, ({x, y}) =>
    tile.isRotated
      ? {x: y - tile.y, y: tile.x - x}
      : {x: x - tile.x, y: y - tile.y},
  );
}
