import {
  addVectors,
  getUnitVector,
  movePoint,
  scaleVector,
} from 'domain/geometry/vector';
import {findWall, getWallPoint} from './outline';

const SWING_SEGMENT_COUNT = 8;

/** Returns the openings of one wall, from left to right. */
export function getWallOpenings(openings, wallId) {
  return openings
    .filter(opening => opening.wallId === wallId)
    .sort((a, b) => a.offsetMm - b.offsetMm);
}

/** Returns the widest stretch {fromMm, toMm} of the wall that has no opening. */
export function findWidestGap(wall, openings) {
  const gaps = [];
  let fromMm = 0;
  for (const {offsetMm, widthMm} of getWallOpenings(openings, wall.id)) {
    gaps.push({fromMm, toMm: offsetMm});
    fromMm = Math.max(fromMm, offsetMm + widthMm);
  }
  gaps.push({fromMm, toMm: wall.lengthMm});
  return gaps.sort((a, b) => b.toMm - b.fromMm - (a.toMm - a.fromMm))[0];
}

/** Returns {wall, start, end} on the wall's inner face, or null when the outline lacks the wall. */
export function getOpeningSegment(opening, outline) {
  const wall = findWall(outline, opening.wallId);
  return (
    wall && {
      wall,
      start: getWallPoint(wall, opening.offsetMm),
      end: getWallPoint(wall, opening.offsetMm + opening.widthMm),
    }
  );
}

/** Returns the opening's bounds on its wall: x from the left end, y up from the floor. */
export function getOpeningBounds(opening) {
  return {
    minX: opening.offsetMm,
    minY: opening.sillMm,
    maxX: opening.offsetMm + opening.widthMm,
    maxY: opening.sillMm + opening.heightMm,
  };
}

/**
 * Returns a hinged door's {hinge, closedDirection, openDirection}, on the wall's
 * inner face. Returns null for a window, a sliding door or a missing wall.
 */
export function getDoorSwing(opening, outline) {
  const segment = getOpeningSegment(opening, outline);
  if (!segment || opening.type !== 'door' || opening.swing === 'sliding') {
    return null;
  }
  const isHingedLeft = opening.hingeSide === 'left';
  return {
    hinge: isHingedLeft ? segment.start : segment.end,
    closedDirection: scaleVector(segment.wall.direction, isHingedLeft ? 1 : -1),
    openDirection: scaleVector(
      segment.wall.inwardNormal,
      opening.swing === 'inwards' ? 1 : -1,
    ),
  };
}

/** Returns the convex sector that a door sweeps inside the room, or null unless it opens inwards. */
export function getDoorSwingPolygon(opening, outline) {
  const swing = opening.swing === 'inwards' && getDoorSwing(opening, outline);
  if (!swing) {
    return null;
  }
  const arc = Array.from({length: SWING_SEGMENT_COUNT + 1}, (_, index) => {
    const {x: cosine, y: sine} = getUnitVector(
      (90 * index) / SWING_SEGMENT_COUNT,
    );
    const direction = addVectors(
      scaleVector(swing.closedDirection, cosine),
      scaleVector(swing.openDirection, sine),
    );
    return movePoint(swing.hinge, direction, opening.widthMm);
  });
  return [swing.hinge, ...arc];
}

function doOpeningsOverlap(first, second) {
  const a = getOpeningBounds(first);
  const b = getOpeningBounds(second);
  return (
    first.wallId === second.wallId &&
    a.minX < b.maxX &&
    b.minX < a.maxX &&
    a.minY < b.maxY &&
    b.minY < a.maxY
  );
}

function findOpeningConflict(opening, {openings, outline, ceilingHeightMm}) {
  const wall = findWall(outline, opening.wallId);
  if (!wall) {
    return {code: 'missingWall'};
  }
  const {maxX, maxY} = getOpeningBounds(opening);
  if (maxX > wall.lengthMm) {
    return {code: 'beyondWall', excessMm: maxX - wall.lengthMm};
  }
  if (maxY > ceilingHeightMm) {
    return {code: 'aboveCeiling', excessMm: maxY - ceilingHeightMm};
  }
  const other = openings.find(
    candidate =>
      candidate.id !== opening.id && doOpeningsOverlap(opening, candidate),
  );
  return other ? {code: 'overlapsOpening', otherOpeningId: other.id} : null;
}

/**
 * Returns {openingId, code, excessMm?, otherOpeningId?} for each opening that does not fit.
 * code is 'missingWall', 'beyondWall', 'aboveCeiling' or 'overlapsOpening'.
 */
export function findOpeningConflicts({openings, outline, room}) {
  return openings.flatMap(opening => {
    const conflict = findOpeningConflict(opening, {
      openings,
      outline,
      ceilingHeightMm: room.ceilingHeightMm,
    });
    return conflict ? [{openingId: opening.id, ...conflict}] : [];
  });
}
