/** A family is a root item and its descendants, which move together. */
import {getBounds} from 'domain/geometry/polygon';
import {normaliseAngle} from 'domain/geometry/vector';
import {getBoundsPose, toLocalPolygon} from './frame';
import {findItem, updateItem} from './items';

// Tap on basin on vanity is the longest chain; the limit also ends a cycle in merged records.
const MAX_FAMILY_DEPTH = 3;
// Covers the rounding of a child's and its parent's positions.
const ALIGNMENT_TOLERANCE_MM = 2;

export function getRootItem(items, item) {
  'worklet';
  let root = item;
  for (
    let depth = 0;
    depth < MAX_FAMILY_DEPTH && root.parentId !== null;
    depth++
  ) {
    root = findItem(items, root.parentId) ?? root;
  }
  return root;
}

export function getChildren(items, item) {
  'worklet';
  return items.filter(candidate => candidate.parentId === item.id);
}

/** Returns the item followed by its descendants, each after its parent. */
export function getFamily(items, item) {
  'worklet';
  const family = [item];
  for (let index = 0; index < family.length; index++) {
    family.push(
      ...getChildren(items, family[index]).filter(
        child => child.id !== item.id,
      ),
    );
  }
  return family;
}

/** Returns the bounds of a whole family in the frame of its first member. */
export function getFamilyBounds(family) {
  'worklet';
  return getBounds(
    family.flatMap(member =>
      toLocalPolygon(family[0].frame, member.collisionPolygon),
    ),
  );
}

/** Returns the bounds that a child fills in its parent's frame. */
export function getChildBounds(parent, child) {
  return getBounds(toLocalPolygon(parent.frame, child.footprint));
}

/** Returns a child's rotation relative to its parent. */
export function getChildTurn(parent, child) {
  return normaliseAngle(child.placement.rotation - parent.placement.rotation);
}

function isAligned(a, b) {
  return Math.abs(a - b) <= ALIGNMENT_TOLERANCE_MM;
}

/**
 * Returns the new start of a child's span after it or its parent is resized. The
 * span stays flush or centred if it was, and otherwise keeps its distance from the nearer end.
 */
function alignSpan({min, max}, parentSize, nextSize, nextParentSize) {
  const endGap = parentSize - max;
  if (isAligned(min, 0)) {
    return 0;
  }
  if (isAligned(min, parentSize)) {
    return nextParentSize;
  }
  if (isAligned(endGap, 0)) {
    return nextParentSize - nextSize;
  }
  if (isAligned(min, endGap)) {
    return (nextParentSize - nextSize) / 2;
  }
  return min < endGap
    ? Math.round(min)
    : nextParentSize - Math.round(endGap) - nextSize;
}

function mirrorSpan({min, max}, size) {
  return {min: size - max, max: size - min};
}

/**
 * Returns `nextChild`, positioned on `nextParent` as `child` was on `parent`.
 * Either may have been moved, resized or mirrored.
 */
export function realignChild({parent, child, nextParent, nextChild}, outline) {
  const bounds = getChildBounds(parent, child);
  const isFlipped = parent.isMirrored !== nextParent.isMirrored;
  const turnDeg = normaliseAngle(
    getChildTurn(parent, child) * (isFlipped ? -1 : 1),
  );
  const [sizeX, sizeY] =
    turnDeg % 180 === 0
      ? [nextChild.widthMm, nextChild.depthMm]
      : [nextChild.depthMm, nextChild.widthMm];

  // x is aligned in the unmirrored parent, so that a mirrored child keeps to its own end.
  const spanX = {min: bounds.minX, max: bounds.maxX};
  const startX = alignSpan(
    parent.isMirrored ? mirrorSpan(spanX, parent.widthMm) : spanX,
    parent.widthMm,
    sizeX,
    nextParent.widthMm,
  );
  const minX = nextParent.isMirrored
    ? nextParent.widthMm - startX - sizeX
    : startX;
  const minY = alignSpan(
    {min: bounds.minY, max: bounds.maxY},
    parent.depthMm,
    sizeY,
    nextParent.depthMm,
  );
  const nextBounds = {minX, minY, maxX: minX + sizeX, maxY: minY + sizeY};

  // A WC stands in front of its unit; a tap behind a countertop basin stands level with its underside.
  const heightField = isAligned(child.bottomMm, parent.bottomMm)
    ? 'bottomMm'
    : 'topMm';
  const riseMm =
    child.category === 'wc' ? 0 : nextParent[heightField] - parent[heightField];
  return updateItem(
    nextChild,
    {
      ...getBoundsPose(
        nextParent.frame,
        nextBounds,
        turnDeg,
        nextParent.placement.wallId,
      ),
      mountingHeightMm: Math.max(0, nextChild.bottomMm + riseMm),
      isMirrored: nextChild.isMirrored !== isFlipped,
    },
    outline,
  );
}

/** Returns `nextItem` followed by the descendants of `item`, which follow it. */
export function updateFamily(items, item, nextItem, outline) {
  const family = getFamily(items, item);
  const nextFamily = [nextItem];
  for (const child of family.slice(1)) {
    const parent = findItem(family, child.parentId);
    const nextParent = findItem(nextFamily, child.parentId);
    nextFamily.push(
      realignChild({parent, child, nextParent, nextChild: child}, outline),
    );
  }
  return nextFamily;
}
