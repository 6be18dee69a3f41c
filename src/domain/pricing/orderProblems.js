import {findDesignConflicts} from '../placement/conflicts';
import {findTileShortfalls} from '../tiling/shortfalls';

/** Like findDesignConflicts, but lists an overlap of two items once. */
export function findDistinctConflicts(design) {
  return findDesignConflicts(design).filter(
    ({type, placementId, otherPlacementId}) =>
      type !== 'item' || placementId < otherPlacementId,
  );
}

/**
 * Finds what would make an order wrong. `conflicts` block finalising; the user
 * may accept `shortfalls` and `unpricedLines`.
 *
 * @param {object[]} lines The lines of the quote document.
 */
export function findOrderProblems(design, lines) {
  const conflicts = findDistinctConflicts(design);
  const shortfalls = findTileShortfalls(design);
  const unpricedLines = lines.filter(line => line.unitPrice === null);
  return {
    conflicts,
    shortfalls,
    unpricedLines,
    count: conflicts.length + shortfalls.length + unpricedLines.length,
  };
}
