import {
  doConvexPolygonsOverlap,
  getDistanceToBoundary,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {FLOOR} from 'domain/tiling/tileAreas';
import {findNearestWall} from './containment';
import {getRootItem} from './family';

/**
 * Returns the items that a touch at `point` could mean, most likely first. An item
 * narrower than `touchSizeMm` is enlarged to it, so that a tap or mirror is easy to hit.
 */
export function findItemsAtPoint(items, point, touchSizeMm) {
  'worklet';
  return items
    .map(item => {
      const distanceMm = isPointInPolygon(point, item.footprint)
        ? 0
        : getDistanceToBoundary(point, item.footprint);
      const reachMm =
        Math.max(0, touchSizeMm - Math.min(item.widthMm, item.depthMm)) / 2;
      // An enclosure is as large as its tray, and is drawn over it.
      const areaMm2 =
        item.widthMm * item.depthMm - (item.parentId === null ? 0 : 1);
      return {
        item,
        isHit: distanceMm <= reachMm,
        isDirect: distanceMm < reachMm / 2 || distanceMm === 0,
        areaMm2,
      };
    })
    .filter(hit => hit.isHit)
    .sort(
      (a, b) =>
        Number(b.isDirect) - Number(a.isDirect) || a.areaMm2 - b.areaMm2,
    )
    .map(hit => hit.item);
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
