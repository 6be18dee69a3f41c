import {
  doConvexPolygonsOverlap,
  getDistanceToBoundary,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {FLOOR} from 'domain/tiling/tileAreas';
import {findNearestWall} from './containment';
import {getRootItem} from './family';
import {findItem} from './items';

/** Returns the items at `point`, smallest first. An item narrower than `touchSizeMm` is enlarged to it. */
function findHitItems(items, point, touchSizeMm) {
  'worklet';
  return items
    .map(item => {
      const distanceMm = isPointInPolygon(point, item.footprint)
        ? 0
        : getDistanceToBoundary(point, item.footprint);
      const reachMm =
        Math.max(0, touchSizeMm - Math.min(item.widthMm, item.depthMm)) / 2;
      return {
        item,
        isHit: distanceMm <= reachMm,
        isDirect: distanceMm < reachMm / 2 || distanceMm === 0,
        areaMm2: item.widthMm * item.depthMm,
      };
    })
    .filter(hit => hit.isHit)
    .sort(
      (a, b) =>
        Number(b.isDirect) - Number(a.isDirect) || a.areaMm2 - b.areaMm2,
    )
    .map(hit => hit.item);
}

/**
 * Returns the items that a touch at `point` could mean, most likely first: the smallest,
 * except that a root comes before its own children, since it is what a drag moves.
 */
export function findItemsAtPoint(items, point, touchSizeMm) {
  'worklet';
  const hitItems = findHitItems(items, point, touchSizeMm);
  const root =
    hitItems.length > 0 &&
    findItem(hitItems, getRootItem(items, hitItems[0]).id);
  return root ? [root, ...hitItems.filter(item => item !== root)] : hitItems;
}

/** Returns the id to select after a tap on the items with `hitIds`: repeated taps step through a stack. */
export function getNextSelectedId(hitIds, selectedId) {
  return hitIds[(hitIds.indexOf(selectedId) + 1) % hitIds.length] ?? null;
}

/** Returns the id of the wall within `wallReachMm` of the point or behind it, and otherwise FLOOR. */
export function findSurfaceAtPoint(outline, point, wallReachMm) {
  'worklet';
  const isOverFloor =
    isPointInPolygon(point, outline.vertices) &&
    getDistanceToBoundary(point, outline.vertices) > wallReachMm;
  return isOverFloor ? FLOOR : findNearestWall(point, outline).id;
}

/** Returns the item's family and whatever is above or below it, lowest first. */
export function findStackedItems(items, item) {
  const root = getRootItem(items, item);
  const overlappingItems = items.filter(other =>
    doConvexPolygonsOverlap(other.footprint, root.footprint),
  );
  const roots = new Set(
    overlappingItems.map(other => getRootItem(items, other)),
  );
  return items
    .filter(other => roots.has(getRootItem(items, other)))
    .sort((a, b) => a.bottomMm - b.bottomMm || a.topMm - b.topMm);
}
