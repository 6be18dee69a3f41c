import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getDistanceToBoundary,
  isConvexPolygonInside,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {TOLERANCE_MM} from 'domain/geometry/vector';
import {getRootItem} from './family';

/** Two of these conflict at any height. */
const SANITARY_CATEGORIES = {
  bath: true,
  showerTray: true,
  wc: true,
  basin: true,
  vanity: true,
};
/** These may go over a bath or tray, and inside an enclosure. */
const FITTING_CATEGORIES = {tap: true, showerFitting: true, accessory: true};
const BATHING_CATEGORIES = {bath: true, showerTray: true};
const BATHING_SPACE_TOP_MM = 1200;
// A fitting on an out-of-square wall stands slightly outside its enclosure.
const ENCLOSURE_MARGIN_MM = 40;

export function isFitting(item) {
  'worklet';
  return FITTING_CATEGORIES[item.category] === true;
}

function getReservedTop(item, other) {
  'worklet';
  return BATHING_CATEGORIES[item.category] && !isFitting(other)
    ? Math.max(item.topMm, BATHING_SPACE_TOP_MM)
    : item.topMm;
}

/** True when two unrelated items would conflict wherever their footprints overlapped. */
export function canConflict(a, b) {
  'worklet';
  if (SANITARY_CATEGORIES[a.category] && SANITARY_CATEGORIES[b.category]) {
    return true;
  }
  return (
    getReservedTop(a, b) - b.bottomMm > TOLERANCE_MM &&
    getReservedTop(b, a) - a.bottomMm > TOLERANCE_MM
  );
}

/** True when `item` may be inside `container`, although their heights overlap. */
export function canEnclose(container, item) {
  'worklet';
  return container.category === 'enclosure' && isFitting(item);
}

function isEnclosed(container, item) {
  'worklet';
  const polygon = container.collisionPolygon;
  return (
    canEnclose(container, item) &&
    item.collisionPolygon.every(
      point =>
        isPointInPolygon(point, polygon) ||
        getDistanceToBoundary(point, polygon) < ENCLOSURE_MARGIN_MM,
    )
  );
}

/** Members of a family may overlap, except two of one kind, such as two basins on a vanity. */
function areRelated(a, b, items) {
  'worklet';
  return (
    a.category !== b.category &&
    getRootItem(items, a).id === getRootItem(items, b).id
  );
}

/** `items` must hold the ancestors of both `a` and `b`. */
export function doItemsCollide(a, b, items) {
  'worklet';
  return (
    doBoundsOverlap(a.bounds, b.bounds) &&
    a.id !== b.id &&
    canConflict(a, b) &&
    doConvexPolygonsOverlap(a.collisionPolygon, b.collisionPolygon) &&
    !areRelated(a, b, items) &&
    !isEnclosed(a, b) &&
    !isEnclosed(b, a)
  );
}

/**
 * Lists what `item` collides with: {type: 'item', itemId}, {type: 'wall'} or
 * {type: 'ceiling'}. An entry of `items` with the item's own id is ignored.
 *
 * @param {object} item
 * @param {{items: object[], outline: object, room: {ceilingHeightMm: number}}} design
 */
export function findCollisions(item, {items, outline, room}) {
  'worklet';
  const collisions = [];
  for (let index = 0; index < items.length; index++) {
    if (doItemsCollide(item, items[index], items)) {
      collisions.push({type: 'item', itemId: items[index].id});
    }
  }
  if (!isConvexPolygonInside(item.collisionPolygon, outline.vertices)) {
    collisions.push({type: 'wall'});
  }
  if (item.topMm - room.ceilingHeightMm > TOLERANCE_MM) {
    collisions.push({type: 'ceiling'});
  }
  return collisions;
}
