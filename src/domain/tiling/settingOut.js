/**
 * Chooses where a pattern starts, so that the pieces at its edges are large.
 *
 * An axis is {sizeMm, jointMm, rowShift}: the tile's size in one direction and
 * the bond's offset in that direction. An edge is {positionMm, inward}, where
 * inward is +1 when the tiles lie towards larger coordinates and -1 otherwise.
 * A point on an out-of-square wall concerns one row only, and adds `crossMm`,
 * its coordinate on the other axis.
 */
import {rotateVector, subtractVectors} from 'domain/geometry/vector';
import {getTileSize} from './tileProduct';

const ROW_SHIFTS = {half: 1 / 2, third: 1 / 3};
const EPSILON_MM = 0.05;
/** A piece smaller than this fraction of its tile is a sliver. */
const SLIVER_FRACTION = 1 / 3;
/** A pattern leaves the centre line only to avoid a piece under this fraction of its tile. */
const OFF_CENTRE_FRACTION = 1 / 8;
const OFF_CENTRE_STEP_COUNT = 36;

/** Returns an area's pattern without its origin. */
export function getPatternShape(area, product) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const isVertical = area.orientation === 'vertical';
  const gridAngleDeg = isVertical ? 90 : 0;
  const herringboneAngleDeg = isVertical ? -45 : 45;
  return {
    layout: area.layout,
    angleDeg:
      area.layout === 'herringbone' ? herringboneAngleDeg : gridAngleDeg,
    lengthMm: Math.max(tileWidthMm, tileHeightMm),
    widthMm: Math.min(tileWidthMm, tileHeightMm),
    jointMm: area.jointMm,
    rowShift: area.layout === 'brickBond' ? ROW_SHIFTS[area.bondOffset] : 0,
  };
}

/** Returns the {x, y} axes of a straight or brick bond pattern. */
export function getGridAxes({angleDeg, lengthMm, widthMm, jointMm, rowShift}) {
  const longAxis = {sizeMm: lengthMm, jointMm, rowShift};
  const shortAxis = {sizeMm: widthMm, jointMm, rowShift: 0};
  return angleDeg === 0
    ? {x: longAxis, y: shortAxis}
    : {x: shortAxis, y: longAxis};
}

/** Wall areas with the same key share their course heights around the room. */
export function getCourseKey(shape) {
  return JSON.stringify(
    shape.layout === 'herringbone' ? shape : getGridAxes(shape).y,
  );
}

/** Areas of one wall with the same key share their vertical joints. */
export function getColumnKey(shape) {
  return JSON.stringify(
    shape.layout === 'herringbone' ? shape : getGridAxes(shape).x,
  );
}

/** Returns the size of the piece at edge; a whole tile's size when no cut is needed. */
export function measureEdgePiece(
  {sizeMm, jointMm},
  originMm,
  {positionMm, inward},
) {
  const pitchMm = sizeMm + jointMm;
  const distanceMm = positionMm - originMm - jointMm / 2;
  const offsetMm = distanceMm - Math.floor(distanceMm / pitchMm) * pitchMm;
  if (offsetMm < EPSILON_MM || offsetMm > sizeMm - EPSILON_MM) {
    return sizeMm;
  }
  return inward > 0 ? sizeMm - offsetMm : offsetMm;
}

function measureSmallestPiece(axis, originMm, edges) {
  const rowCount = axis.rowShift === 0 ? 1 : Math.round(1 / axis.rowShift);
  const rowStepMm = axis.rowShift * (axis.sizeMm + axis.jointMm);
  let smallestMm = axis.sizeMm;
  for (const edge of edges) {
    const firstRow = edge.rowIndex ?? 0;
    const lastRow = edge.rowIndex ?? rowCount - 1;
    for (let row = firstRow; row <= lastRow; row++) {
      smallestMm = Math.min(
        smallestMm,
        measureEdgePiece(axis, originMm + row * rowStepMm, edge),
      );
    }
  }
  return smallestMm;
}

function findBestOrigin(axis, candidatesMm, edges) {
  const scores = candidatesMm.map(originMm =>
    measureSmallestPiece(axis, originMm, edges),
  );
  const bestScore = Math.max(...scores);
  return candidatesMm[
    scores.findIndex(score => score > bestScore - EPSILON_MM)
  ];
}

function getCentre(edges) {
  const positions = edges.map(edge => edge.positionMm);
  return (Math.min(...positions) + Math.max(...positions)) / 2;
}

/**
 * A tile, then a joint, on the centre line. A bond already has both in
 * alternate rows, so it also tries the positions between them.
 */
function getCentredCandidates({sizeMm, jointMm, rowShift}, edges) {
  const fractions =
    rowShift === 0 ? [1 / 2, 0] : [1 / 2, 0, rowShift / 2, rowShift / 4];
  return fractions.map(
    fraction => getCentre(edges) - fraction * (sizeMm + jointMm),
  );
}

function findCentredOrigin(axis, edges) {
  const originMm = findBestOrigin(
    axis,
    getCentredCandidates(axis, edges),
    edges,
  );
  if (
    measureSmallestPiece(axis, originMm, edges) >=
    axis.sizeMm * OFF_CENTRE_FRACTION
  ) {
    return originMm;
  }
  const stepMm = (axis.sizeMm + axis.jointMm) / OFF_CENTRE_STEP_COUNT;
  const candidatesMm = Array.from(
    {length: OFF_CENTRE_STEP_COUNT},
    (_, step) => originMm + step * stepMm,
  );
  return findBestOrigin(axis, candidatesMm, edges);
}

/** Returns the index of the pattern's row that lies crossMm from its origin. */
export function getRowIndex({angleDeg, widthMm, jointMm}, crossMm) {
  // Turning the pattern by 90° numbers its rows from right to left.
  return Math.floor(
    (angleDeg === 0 ? crossMm : -crossMm) / (widthMm + jointMm),
  );
}

/**
 * Prefers a whole tile along an exposed top edge, then along a bottom edge, and
 * leaves those only to avoid a sliver.
 */
function findCourseOrigin(axis, edges, ceilingHeightMm) {
  const sortedEdges = [...edges].sort((a, b) => a.positionMm - b.positionMm);
  const wholeTileCandidates = [
    ...sortedEdges.filter(
      edge => edge.inward < 0 && edge.positionMm < ceilingHeightMm,
    ),
    ...sortedEdges.filter(edge => edge.inward > 0),
  ].map(edge => edge.positionMm - (edge.inward * axis.jointMm) / 2);
  const minimumPieceMm = axis.sizeMm * SLIVER_FRACTION;
  return (
    wholeTileCandidates.find(
      originMm => measureSmallestPiece(axis, originMm, edges) >= minimumPieceMm,
    ) ??
    findBestOrigin(
      axis,
      [...wholeTileCandidates, ...getCentredCandidates(axis, edges)],
      edges,
    )
  );
}

/** Returns the pattern point on which a herringbone's line of points runs. */
function getHerringboneSpinePoint({lengthMm, widthMm, jointMm}) {
  const offsetMm = (lengthMm + jointMm - (widthMm + jointMm) / 2) / 2;
  return {x: offsetMm, y: -offsetMm};
}

/**
 * Returns a pattern's origin, centred between edges {x, y}. With
 * ceilingHeightMm the y edges are heights on walls, and are set out as courses.
 */
export function findPatternOrigin(shape, edges, ceilingHeightMm = null) {
  const isWall = ceilingHeightMm !== null;
  if (shape.layout === 'herringbone') {
    const anchor = {
      x: getCentre(edges.x),
      y: isWall && shape.angleDeg > 0 ? 0 : getCentre(edges.y),
    };
    return subtractVectors(
      anchor,
      rotateVector(getHerringboneSpinePoint(shape), shape.angleDeg),
    );
  }
  const axes = getGridAxes(shape);
  const findAxisOrigin = (name, axisEdges) =>
    isWall && name === 'y'
      ? findCourseOrigin(axes.y, axisEdges, ceilingHeightMm)
      : findCentredOrigin(axes[name], axisEdges);
  const [rowName, tileName] = shape.angleDeg === 0 ? ['y', 'x'] : ['x', 'y'];
  const rowOriginMm = findAxisOrigin(rowName, edges[rowName]);
  const tileEdges = edges[tileName].map(edge =>
    edge.crossMm === undefined
      ? edge
      : {...edge, rowIndex: getRowIndex(shape, edge.crossMm - rowOriginMm)},
  );
  return {
    [rowName]: rowOriginMm,
    [tileName]: findAxisOrigin(tileName, tileEdges),
  };
}

export function getBoundsEdges({minX, minY, maxX, maxY}) {
  const getEdges = (minimum, maximum) => [
    {positionMm: minimum, inward: 1},
    {positionMm: maximum, inward: -1},
  ];
  return {x: getEdges(minX, maxX), y: getEdges(minY, maxY)};
}
