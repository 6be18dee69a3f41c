/** Edits of what an item is: its size, finish and product. Each returns a proposal; see proposals.js. */
import {clampValue, getDistance, scaleVector} from 'domain/geometry/vector';
import {getShape} from 'domain/catalogue/shapes';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {getChildren, getFamily, realignChild} from './family';
import {createPose, toPlanPoint} from './frame';
import {measureWallGap} from './gaps';
import {findItem, resolveItem, updateItem} from './items';
import {containFamily, proposeFamily} from './moveEdits';
import {proposeItems} from './proposals';
import {attachItem, canAttach} from './slots';

const MIN_OBSTACLE_SIZE_MM = 50;
const MIN_PRODUCT_SIZE_MM = 10;
const CONTACT_TOLERANCE_MM = 2;

export function getMinSize(item) {
  return item.product ? MIN_PRODUCT_SIZE_MM : MIN_OBSTACLE_SIZE_MM;
}

/** Returns the gaps from the item to the walls along its own axes. */
function measureWallGaps({footprint, frame}, outline) {
  const measureGap = (axis, sign) =>
    measureWallGap(footprint, scaleVector(axis, sign), outline);
  return {
    left: measureGap(frame.xAxis, -1),
    right: measureGap(frame.xAxis, 1),
    back: measureGap(frame.yAxis, -1),
    front: measureGap(frame.yAxis, 1),
  };
}

/** Returns the shift that keeps an item in its right-hand corner, or else keeps `fixedFraction` of its width in place. */
function getWidthShift(gaps, growthMm, fixedFraction) {
  if (gaps.left <= CONTACT_TOLERANCE_MM) {
    return -Math.min(gaps.left, 0);
  }
  if (gaps.right <= CONTACT_TOLERANCE_MM) {
    return Math.min(gaps.right, 0) - growthMm;
  }
  return clampValue(
    -growthMm * fixedFraction,
    -gaps.left,
    gaps.right - growthMm,
  );
}

/** Positions `resizedItem` where `item` stood: on its parent, or with its back and corner unchanged. */
function anchorItem(design, item, resizedItem, fixedFraction) {
  const {items, outline} = design;
  const parent = findItem(items, item.parentId);
  if (parent) {
    return realignChild(
      {parent, child: item, nextParent: parent, nextChild: resizedItem},
      outline,
    );
  }
  const shiftMm = getWidthShift(
    measureWallGaps(item, outline),
    resizedItem.widthMm - item.widthMm,
    fixedFraction,
  );
  const pose = createPose(
    toPlanPoint(item.frame, {x: shiftMm, y: 0}),
    item.placement.rotation,
    item.placement.wallId,
  );
  return containFamily(design, item, updateItem(resizedItem, pose, outline));
}

function getMaxSize(design, item, field) {
  if (field === 'heightMm') {
    return design.room.ceilingHeightMm - item.bottomMm;
  }
  const {left, right, back, front} = measureWallGaps(item, design.outline);
  // The half millimetre absorbs floating-point error in the gaps.
  return Math.floor(
    item[field] + (field === 'widthMm' ? left + right : back + front) + 0.5,
  );
}

/** Sets `field` ('widthMm', 'depthMm' or 'heightMm'), as far as the walls and ceiling allow. */
export function resizeItem(design, itemId, field, sizeMm) {
  const item = findItem(design.items, itemId);
  const clampedSizeMm = Math.max(
    getMinSize(item),
    Math.min(
      sizeMm,
      getMaxSize(design, item, field),
      NUMBER_RANGES.productDimensionMm.max,
    ),
  );
  const override =
    clampedSizeMm === item.product?.[field] ? null : clampedSizeMm;
  return proposeFamily(
    design,
    item,
    anchorItem(
      design,
      item,
      updateItem(item, {[field]: override}, design.outline),
      0,
    ),
  );
}

/** Returns a special size to the size of its product. */
export function resetItemSize(design, itemId) {
  const item = findItem(design.items, itemId);
  const resizedItem = updateItem(
    item,
    {widthMm: null, depthMm: null, heightMm: null},
    design.outline,
  );
  return proposeFamily(design, item, anchorItem(design, item, resizedItem, 0));
}

export function setFinish(design, itemId, finish) {
  const item = updateItem(
    findItem(design.items, itemId),
    {finish},
    design.outline,
  );
  return {changes: [putRecord('placement', item.placement)], items: [item]};
}

/** Deletes the item and its descendants. */
export function deleteItem(design, itemId) {
  const family = getFamily(design.items, findItem(design.items, itemId));
  return {
    changes: family.map(member => removeRecord('placement', member.id)),
    items: [],
    removedItems: family,
  };
}

function attachToNearestSlot(child, parent, items, outline) {
  const candidates = attachItem(child, parent, {items, outline});
  return candidates.sort(
    (a, b) =>
      getDistance(a.centre, child.centre) - getDistance(b.centre, child.centre),
  )[0];
}

/** Returns `nextParent` and those descendants of its previous self that still have a slot on it. */
function reattachChildren(design, nextParent, ancestors) {
  const items = [...ancestors, nextParent];
  const children = getChildren(design.items, nextParent).filter(
    child => canAttach(child, nextParent) && !findItem(items, child.id),
  );
  return [
    nextParent,
    ...children.flatMap(child =>
      reattachChildren(
        design,
        attachToNearestSlot(child, nextParent, items, design.outline),
        items,
      ),
    ),
  ];
}

function positionSwappedItem(design, item, swappedItem) {
  const {items, outline} = design;
  const parent = findItem(items, item.parentId);
  if (parent && canAttach(swappedItem, parent)) {
    return attachToNearestSlot(swappedItem, parent, items, outline);
  }
  const detachedItem = updateItem(
    swappedItem,
    {parentPlacementId: null},
    outline,
  );
  return anchorItem(design, {...item, parentId: null}, detachedItem, 0.5);
}

/**
 * Replaces the item's product, keeping its position. Children that the new product
 * has no slot for are deleted, and listed in the proposal's `removedItems`.
 */
export function swapProduct(design, itemId, product) {
  const {items, outline} = design;
  const item = findItem(items, itemId);
  const shape = getShape(product);
  const placement = {
    ...item.placement,
    productId: product.id,
    mountingHeightMm:
      shape === item.shape ? item.bottomMm : shape.mountingHeightMm,
    widthMm: null,
    depthMm: null,
    heightMm: null,
  };
  const nextItem = positionSwappedItem(
    design,
    item,
    resolveItem(placement, product, outline),
  );
  const ancestors = [findItem(items, nextItem.parentId)].filter(Boolean);
  const nextFamily = reattachChildren(design, nextItem, ancestors);
  const removedItems = getFamily(items, item).filter(
    member => !findItem(nextFamily, member.id),
  );
  const proposal = proposeItems(
    {...design, items: items.filter(other => !removedItems.includes(other))},
    nextFamily,
  );
  return proposal.refusal
    ? proposal
    : {
        ...proposal,
        changes: [
          ...proposal.changes,
          ...removedItems.map(member => removeRecord('placement', member.id)),
        ],
        removedItems,
      };
}
