import {putRecord} from 'domain/recordChanges';
import {addProduct} from './addItem';
import {getBackCentre} from './anchors';
import {getRootItem} from './family';
import {findItem} from './items';
import {proposeFamily} from './moveEdits';
import {rankWallPositions} from './positionSearch';
import {createRefusal, withItems} from './proposals';
import {findLayoutWarnings} from './warnings';

/** How many of the best positions are checked in full. */
const MAX_POSITION_COUNT = 8;

function isSameWarning(a, b) {
  return a.type === b.type && a.placementId === b.placementId;
}

/** True when `nextDesign` lacks `warning` and has no warning that `design` lacks. */
function isResolved(warning, warnings, nextDesign) {
  return findLayoutWarnings(nextDesign).every(
    next =>
      !isSameWarning(next, warning) &&
      warnings.some(previous => isSameWarning(next, previous)),
  );
}

export function openDoorOutwards(door) {
  return {changes: [putRecord('opening', {...door, swing: 'outwards'})]};
}

function findDoorRemedy(design, warning) {
  const door = design.openings.find(
    opening => opening.id === warning.openingId,
  );
  const rehungDoor = {
    ...door,
    hingeSide: door.hingeSide === 'left' ? 'right' : 'left',
  };
  const openings = design.openings.map(opening =>
    opening === door ? rehungDoor : opening,
  );
  return isResolved(warning, findLayoutWarnings(design), {...design, openings})
    ? {type: 'swapHinge', changes: [putRecord('opening', rehungDoor)]}
    : {type: 'openOutwards', ...openDoorOutwards(door)};
}

function findMoveRemedy(design, warning, itemId) {
  const root = getRootItem(design.items, findItem(design.items, itemId));
  // Boxing is part of the building.
  if (root.category === 'obstacle') {
    return null;
  }
  const warnings = findLayoutWarnings(design);
  for (const position of rankWallPositions(design, root, [
    getBackCentre(root),
  ]).slice(0, MAX_POSITION_COUNT)) {
    const proposal = proposeFamily(design, root, position);
    if (
      !proposal.refusal &&
      isResolved(warning, warnings, withItems(design, proposal.items))
    ) {
      return {
        type: 'moveItem',
        placementId: root.id,
        changes: proposal.changes,
      };
    }
  }
  return null;
}

function getTapShapeId(item) {
  if (item.category === 'bath') {
    return 'tapBathFiller';
  }
  return item.parentId === null ? 'tapBasinMixer' : 'tapTallMixer';
}

/** Returns the cheapest tap of the shape that suits `item`, or any tap when the catalogue has none of that shape. */
function findTapProduct(productsById, item) {
  const getPrice = product => product.unitPrice ?? Number.MAX_VALUE;
  const taps = Object.values(productsById).filter(
    product => product.category === 'tap' && !product.isDeleted,
  );
  const suitableTaps = taps.filter(
    product => product.shapeId === getTapShapeId(item),
  );
  return suitableTaps.sort((a, b) => getPrice(a) - getPrice(b))[0] ?? taps[0];
}

/** The remedy of a 'noTap' warning: adds a tap that suits the basin or bath. Returns a proposal. */
export function addSuitableTap(design, itemId) {
  const item = findItem(design.items, itemId);
  const product = findTapProduct(design.productsById, item);
  return product
    ? addProduct(design, product, item.id)
    : createRefusal('noTapProduct', item);
}

/**
 * Returns {type, changes, placementId?} for a warning of findLayoutWarnings, or null when
 * no single edit resolves it. type is 'swapHinge', 'openOutwards' or 'moveItem'.
 */
export function findRemedy(design, warning) {
  if (warning.type === 'doorHitsItem') {
    return findDoorRemedy(design, warning);
  }
  return (
    findMoveRemedy(design, warning, warning.placementId) ??
    (warning.otherPlacementId
      ? findMoveRemedy(design, warning, warning.otherPlacementId)
      : null)
  );
}
