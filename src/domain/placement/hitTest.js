import {getDistanceToBoundary, isPointInPolygon} from 'domain/geometry/polygon';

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

/** Returns the id to select after a tap on `hitItems`: repeated taps step through a stack. */
export function getNextSelectedId(hitItems, selectedId) {
  const selectedIndex = hitItems.findIndex(item => item.id === selectedId);
  return hitItems[(selectedIndex + 1) % hitItems.length]?.id ?? null;
}
