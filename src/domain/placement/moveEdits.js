/** Edits that move an item with its whole family. Each returns a proposal; see proposals.js. */
import {translatePolygon} from 'domain/geometry/polygon';
import {
  addVectors,
  clampValue,
  getDotProduct,
  normaliseAngle,
  scaleVector,
  subtractVectors,
} from 'domain/geometry/vector';
import {getContainmentOffset} from './containment';
import {
  getChildBounds,
  getChildTurn,
  getFamily,
  getFamilyBounds,
  getRootItem,
  updateFamily,
} from './family';
import {
  createPose,
  getBoundsCorners,
  getBoundsPose,
  getWallFrame,
  toLocalPoint,
  toPlanPolygon,
} from './frame';
import {measureWallGap} from './gaps';
import {findItem, updateItem} from './items';
import {proposeItems} from './proposals';
import {placeAgainstWall} from './tracks';

// Between out-of-square walls, each correction leaves a smaller error.
const DISTANCE_CORRECTION_COUNT = 3;
const MIN_SLIDE_RATE = 0.5;
/** A rotated item whose back is this near a wall, and as good as parallel to it, takes that wall. */
const WALL_CONTACT_MM = 30;

function getFamilyPolygon(family) {
  return toPlanPolygon(
    family[0].frame,
    getBoundsCorners(getFamilyBounds(family)),
  );
}

function shiftItem(item, offset, outline) {
  const {rotation, wallId} = item.placement;
  return updateItem(
    item,
    createPose(addVectors(item.frame.origin, offset), rotation, wallId),
    outline,
  );
}

/** Proposes `nextItem` in place of `item`, with its descendants. */
export function proposeFamily(design, item, nextItem) {
  return proposeItems(
    design,
    updateFamily(design.items, item, nextItem, design.outline),
  );
}

/** Returns `nextRoot`, pushed until its family is clear of the walls. */
export function containFamily({items, outline}, root, nextRoot) {
  const polygon = getFamilyPolygon(
    updateFamily(items, root, nextRoot, outline),
  );
  return shiftItem(nextRoot, getContainmentOffset(polygon, outline), outline);
}

/** Commits a drag. `root` may be a new item, and `fields` come from the last drag step. */
export function dropItem(design, root, fields) {
  return proposeFamily(design, root, updateItem(root, fields, design.outline));
}

/**
 * Returns {axis, rate}: the root's axis that leads away from the wall in `direction`, and how
 * much the item's gap grows per millimetre along it. The axis along the root's back is preferred,
 * so that an item stays against its own wall unless that is the wall being measured.
 */
function findSlideAxis(root, item, direction, outline) {
  const gapMm = measureWallGap(item.footprint, direction, outline);
  const [alongBack, towardsFront] = [root.frame.xAxis, root.frame.yAxis].map(
    frameAxis => {
      const axis = scaleVector(
        frameAxis,
        getDotProduct(frameAxis, direction) > 0 ? -1 : 1,
      );
      const probedGapMm = measureWallGap(
        translatePolygon(item.footprint, axis),
        direction,
        outline,
      );
      return {axis, rate: probedGapMm - gapMm};
    },
  );
  return alongBack.rate > MIN_SLIDE_RATE
    ? alongBack
    : {...towardsFront, rate: Math.max(towardsFront.rate, MIN_SLIDE_RATE)};
}

/** Returns `family`, slid until its member `itemId` is `distanceMm` from the wall or a wall stops it. */
function slideFamily(family, itemId, {direction, distanceMm}, outline) {
  const [root] = family;
  const item = findItem(family, itemId);
  const {axis, rate} = findSlideAxis(root, item, direction, outline);
  const polygon = getFamilyPolygon(family);
  const shiftMm = clampValue(
    (distanceMm - measureWallGap(item.footprint, direction, outline)) / rate,
    -measureWallGap(polygon, scaleVector(axis, -1), outline),
    measureWallGap(polygon, axis, outline),
  );
  const nextRoot = containFamily(
    {items: family, outline},
    root,
    shiftItem(root, scaleVector(axis, shiftMm), outline),
  );
  return updateFamily(family, root, nextRoot, outline);
}

/** Sets "From left wall" (direction LEFT) or "From back wall" (BACK), as far as the walls allow. */
export function setWallDistance(design, itemId, direction, distanceMm) {
  const {items, outline} = design;
  let family = getFamily(items, getRootItem(items, findItem(items, itemId)));
  for (let count = 0; count < DISTANCE_CORRECTION_COUNT; count++) {
    family = slideFamily(family, itemId, {direction, distanceMm}, outline);
  }
  return proposeItems(design, family);
}

function settleAgainstWall(item, outline) {
  for (const wall of outline.walls) {
    const [backLeft, backRight] = item.footprint.map(point =>
      toLocalPoint(getWallFrame(wall), point),
    );
    const isInContact =
      Math.abs(backLeft.y) < WALL_CONTACT_MM &&
      Math.abs(backRight.y) < WALL_CONTACT_MM;
    if (
      isInContact &&
      backLeft.x < backRight.x &&
      backRight.x > 0 &&
      backLeft.x < wall.lengthMm
    ) {
      return placeAgainstWall(item, wall, backLeft.x, outline);
    }
  }
  return item;
}

/** Turns the item's family about its centre until the item has `rotation`, and moves it inside the room. */
export function setRotation(design, itemId, rotation) {
  const {items, outline} = design;
  const item = findItem(items, itemId);
  const root = getRootItem(items, item);
  const turnedRoot = updateItem(
    root,
    {
      rotation: normaliseAngle(
        root.placement.rotation + rotation - item.placement.rotation,
      ),
    },
    outline,
  );
  const centredRoot = shiftItem(
    turnedRoot,
    subtractVectors(root.centre, turnedRoot.centre),
    outline,
  );
  const settledRoot = settleAgainstWall(
    containFamily(design, root, centredRoot),
    outline,
  );
  return proposeFamily(design, root, containFamily(design, root, settledRoot));
}

/** Sets the height of the item's underside, as far as the ceiling allows. Its children follow. */
export function setMountingHeight(design, itemId, heightMm) {
  const item = findItem(design.items, itemId);
  const familyTopMm = Math.max(
    ...getFamily(design.items, item).map(member => member.topMm),
  );
  const maxHeightMm = Math.max(
    0,
    item.bottomMm + design.room.ceilingHeightMm - familyTopMm,
  );
  return proposeFamily(
    design,
    item,
    updateItem(
      item,
      {mountingHeightMm: clampValue(heightMm, 0, maxHeightMm)},
      design.outline,
    ),
  );
}

/** Returns the distance from the parent's left side to the child. */
export function getChildOffset(parent, child) {
  return Math.round(getChildBounds(parent, child).minX);
}

function moveChild(parent, child, minX, turnDeg, outline) {
  const bounds = getChildBounds(parent, child);
  const nextBounds = {...bounds, minX, maxX: minX + bounds.maxX - bounds.minX};
  return updateItem(
    child,
    getBoundsPose(parent.frame, nextBounds, turnDeg, parent.placement.wallId),
    outline,
  );
}

/** Slides a child along its parent, as far as the parent's sides allow. */
export function setChildOffset(design, itemId, offsetMm) {
  const child = findItem(design.items, itemId);
  const parent = findItem(design.items, child.parentId);
  const {minX, maxX} = getChildBounds(parent, child);
  const nextMinX = clampValue(
    offsetMm,
    0,
    Math.max(0, parent.widthMm - (maxX - minX)),
  );
  return proposeFamily(
    design,
    child,
    moveChild(
      parent,
      child,
      nextMinX,
      getChildTurn(parent, child),
      design.outline,
    ),
  );
}

/** Swaps the item's left and right. A child also moves to the other end of its parent. */
export function mirrorItem(design, itemId) {
  const {items, outline} = design;
  const item = findItem(items, itemId);
  const parent = findItem(items, item.parentId);
  const movedItem = parent
    ? moveChild(
        parent,
        item,
        parent.widthMm - getChildBounds(parent, item).maxX,
        normaliseAngle(-getChildTurn(parent, item)),
        outline,
      )
    : item;
  return proposeFamily(
    design,
    item,
    updateItem(movedItem, {isMirrored: !item.isMirrored}, outline),
  );
}
