import {
  doBoundsOverlap,
  getBounds,
  isPointInPolygon,
} from 'domain/geometry/polygon';
import {clampValue} from 'domain/geometry/vector';
import {isFitting} from './collisions';
import {getRootItem} from './family';
import {
  createFrame,
  getBoundsCorners,
  toLocalPolygon,
  toPlanPoint,
  toPlanPolygon,
} from './frame';
import {findWallSpans, getBandSpan, subtractSpans} from './spans';

/** Common UK and German trade guidance; not a compliance check. */
export const CLEARANCE_SIZES = {
  wc: {widthMm: 800, depthMm: 600},
  basin: {widthMm: 800, depthMm: 600},
  vanity: {widthMm: 800, depthMm: 600},
  bath: {widthMm: 900, depthMm: 700},
  showerTray: {widthMm: 800, depthMm: 700},
};

/** An intrusion of up to this much does not block a zone. */
const INTRUSION_TOLERANCE_MM = 20;
/** Items that start at this height or above do not block a zone. */
const OVERHEAD_HEIGHT_MM = 1100;
/** How far the zone of a WC can move from its centre line. */
const WC_ZONE_SHIFT_MM = 50;

export function canBlockZone(item) {
  return item.bottomMm < OVERHEAD_HEIGHT_MM && !isFitting(item);
}

/** A countertop basin uses the zone of its vanity. */
function getZoneSize(item) {
  return item.category === 'basin' && item.parentId !== null
    ? null
    : (CLEARANCE_SIZES[item.category] ?? null);
}

/** Returns the edges from which the item is used, as frames whose y axis points away from it. */
function getAccessEdges(item) {
  const {frame, widthMm, depthMm, angleDeg} = item;
  const front = {
    frame: createFrame(toPlanPoint(frame, {x: 0, y: depthMm}), angleDeg),
    lengthMm: widthMm,
  };
  if (item.category !== 'showerTray') {
    return [front];
  }
  const side = item.isMirrored
    ? createFrame(frame.origin, angleDeg + 90)
    : createFrame(toPlanPoint(frame, {x: widthMm, y: depthMm}), angleDeg - 90);
  return [front, {frame: side, lengthMm: depthMm}];
}

/** Returns the span in which the zone can slide: it covers a narrower edge and stays within a wider one. */
function getZoneRange(item, edgeLengthMm, zoneWidthMm) {
  const shiftMm =
    item.category === 'wc'
      ? WC_ZONE_SHIFT_MM
      : Math.abs(edgeLengthMm - zoneWidthMm) / 2;
  const reachMm = zoneWidthMm / 2 + shiftMm;
  return {min: edgeLengthMm / 2 - reachMm, max: edgeLengthMm / 2 + reachMm};
}

function getBandPolygon(frame, {min, max}, depthMm) {
  return toPlanPolygon(
    frame,
    getBoundsCorners({minX: min, minY: 0, maxX: max, maxY: depthMm}),
  );
}

function findIntrusions(item, frame, range, depthMm, items) {
  const bounds = getBounds(getBandPolygon(frame, range, depthMm));
  const intrusions = [];
  for (const other of items) {
    const canIntrude =
      doBoundsOverlap(bounds, other.bounds) &&
      canBlockZone(other) &&
      getRootItem(items, other).id !== getRootItem(items, item).id;
    const span =
      canIntrude &&
      getBandSpan(
        toLocalPolygon(frame, other.footprint),
        INTRUSION_TOLERANCE_MM,
        depthMm - INTRUSION_TOLERANCE_MM,
      );
    if (span) {
      intrusions.push({...span, itemId: other.id});
    }
  }
  return intrusions;
}

function fitZone(
  item,
  {frame, lengthMm},
  {widthMm, depthMm},
  {items, outline},
) {
  const range = getZoneRange(item, lengthMm, widthMm);
  const intrusions = findIntrusions(item, frame, range, depthMm, items);
  const wallSpans = findWallSpans(
    frame,
    depthMm,
    outline,
    INTRUSION_TOLERANCE_MM,
  );
  // An edge that faces a wall has that wall before its band, where no span reports it.
  const facesWall = !isPointInPolygon(
    toPlanPoint(frame, {x: lengthMm / 2, y: INTRUSION_TOLERANCE_MM}),
    outline.vertices,
  );
  const [freeSpan] = facesWall
    ? []
    : subtractSpans(
        [range],
        [...wallSpans, ...intrusions],
        widthMm - INTRUSION_TOLERANCE_MM,
      );
  const centredStart = (lengthMm - widthMm) / 2;
  const start = freeSpan
    ? clampValue(centredStart, freeSpan.min, freeSpan.max - widthMm)
    : centredStart;
  const blocker = freeSpan
    ? null
    : intrusions.find(({min, max}) => max > start && min < start + widthMm);
  return {
    polygon: getBandPolygon(frame, {min: start, max: start + widthMm}, depthMm),
    isBlocked: !freeSpan,
    blockingItemId: blocker?.itemId ?? null,
  };
}

/**
 * Returns the floor space that an item needs in front of it, or null when it needs none:
 * {polygon, isBlocked, blockingItemId}. blockingItemId is null when a wall blocks the zone.
 */
export function getClearanceZone(item, design) {
  const size = getZoneSize(item);
  if (!size) {
    return null;
  }
  const [frontEdge, sideEdge] = getAccessEdges(item);
  const frontZone = fitZone(item, frontEdge, size, design);
  const sideZone =
    frontZone.isBlocked && sideEdge && fitZone(item, sideEdge, size, design);
  return sideZone && !sideZone.isBlocked ? sideZone : frontZone;
}
