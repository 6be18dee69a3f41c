/**
 * Chooses where a pattern starts on one axis, so that the pieces at its edges are large.
 *
 * An axis is {sizeMm, jointMm, rowShift}: the tile's size in one direction and
 * the bond's offset in that direction. An edge is {positionMm, inward}, where
 * inward is +1 when the tiles lie towards larger coordinates and -1 otherwise.
 * A point on an out-of-square wall concerns one row only, and adds `crossMm`,
 * its coordinate on the other axis. An edge of an opening or obstacle adds
 * `isInner`.
 */

const EPSILON_MM = 0.05;
/** A piece smaller than this fraction of its tile is a sliver. */
const SLIVER_FRACTION = 1 / 3;
/** A pattern leaves the centre line only to avoid a piece under this fraction of its tile. */
const OFF_CENTRE_FRACTION = 1 / 8;
const OFF_CENTRE_STEP_COUNT = 36;
/** A pattern also moves to avoid a piece under this size beside an opening or obstacle. */
const MIN_INNER_PIECE_MM = 30;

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

export function getCentre(edges) {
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
  return findBestOrigin(
    axis,
    [originMm, ...getNearbyCandidates(axis, originMm)],
    edges,
  );
}

/** Returns the positions around originMm, nearest first. */
function getNearbyCandidates({sizeMm, jointMm}, originMm) {
  const stepMm = (sizeMm + jointMm) / OFF_CENTRE_STEP_COUNT;
  return Array.from(
    {length: OFF_CENTRE_STEP_COUNT / 2},
    (_, step) => (step + 1) * stepMm,
  ).flatMap(shiftMm => [originMm + shiftMm, originMm - shiftMm]);
}

/**
 * Returns originMm, unless it leaves a thin piece at innerEdges and another
 * position avoids that without making a sliver at outerEdges.
 */
function clearInnerEdges(axis, originMm, outerEdges, innerEdges) {
  const sliverMm = axis.sizeMm * SLIVER_FRACTION;
  const minInnerMm = Math.min(MIN_INNER_PIECE_MM, sliverMm);
  const isClear = candidateMm =>
    measureSmallestPiece(axis, candidateMm, innerEdges) >= minInnerMm;
  if (isClear(originMm)) {
    return originMm;
  }
  const minOuterMm = Math.min(
    sliverMm / 2,
    measureSmallestPiece(axis, originMm, outerEdges),
  );
  const candidatesMm = [
    ...getCentredCandidates(axis, outerEdges),
    ...getNearbyCandidates(axis, originMm),
  ];
  return (
    candidatesMm.find(
      candidateMm =>
        isClear(candidateMm) &&
        measureSmallestPiece(axis, candidateMm, outerEdges) >= minOuterMm,
    ) ?? originMm
  );
}

function isExposedTop({inward, positionMm}, ceilingHeightMm) {
  return inward < 0 && positionMm < ceilingHeightMm;
}

/**
 * Prefers a whole tile along an exposed top edge, then along a bottom edge, and
 * leaves those only to avoid a sliver.
 */
function findCourseOrigin(axis, edges, ceilingHeightMm) {
  const sortedEdges = [...edges].sort((a, b) => a.positionMm - b.positionMm);
  const wholeTileCandidates = [
    ...sortedEdges.filter(edge => isExposedTop(edge, ceilingHeightMm)),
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

/** With ceilingHeightMm the edges are heights on walls, and are set out as courses. */
export function findAxisOrigin(axis, edges, ceilingHeightMm) {
  const outerEdges = edges.filter(edge => !edge.isInner);
  const innerEdges = edges.filter(edge => edge.isInner);
  if (ceilingHeightMm === null) {
    return clearInnerEdges(
      axis,
      findCentredOrigin(axis, outerEdges),
      outerEdges,
      innerEdges,
    );
  }
  const originMm = findCourseOrigin(axis, outerEdges, ceilingHeightMm);
  // A whole tile along an exposed top edge matters more than a thin piece at an opening.
  return outerEdges.some(edge => isExposedTop(edge, ceilingHeightMm))
    ? originMm
    : clearInnerEdges(axis, originMm, outerEdges, innerEdges);
}
