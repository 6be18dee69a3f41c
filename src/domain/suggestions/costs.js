/** A designer's preferences, as costs. The search minimises their sum; a cost of 100 is a clear flaw. */
import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getBounds,
} from 'domain/geometry/polygon';
import {getDistance, getDotProduct, getMidpoint} from 'domain/geometry/vector';
import {getBackCentre} from 'domain/placement/anchors';
import {toLocalPoint} from 'domain/placement/frame';
import {getOpeningSegment} from 'domain/room/openings';
import {getWallPoint} from 'domain/room/outline';

const ENTRY_DEPTH_MM = 700;
const CORNER_TOLERANCE_MM = 50;
const ELBOW_ROOM_MM = {wc: 250, basin: 150, vanity: 100, radiator: 100};
/** A gap beside a fixture that is narrower than this cannot be cleaned or used. */
const MIN_USEFUL_GAP_MM = 250;
const AWAY_FROM_CORNER_COSTS = {bath: 400, furniture: 45};
/** Where the room allows, the WC keeps this far from the bath, shower and cabinets. */
const WC_SEPARATION_MM = 700;
const MAX_SIGHTLINE_OFFSET_MM = 550;

/** Precomputes what the costs need to know about the room. */
export function describeRoom({openings, outline, room}) {
  const describeOpening = opening => ({
    ...opening,
    ...getOpeningSegment(opening, outline),
  });
  const placedOpenings = openings
    .map(describeOpening)
    .filter(opening => opening.wall);
  const doors = placedOpenings
    .filter(opening => opening.type === 'door')
    .map(({wall, start, end, offsetMm, widthMm}) => {
      const entry = [
        start,
        end,
        getWallPoint(wall, offsetMm + widthMm, ENTRY_DEPTH_MM),
        getWallPoint(wall, offsetMm, ENTRY_DEPTH_MM),
      ];
      return {
        centre: getMidpoint(start, end),
        inwardNormal: wall.inwardNormal,
        entry,
        entryBounds: getBounds(entry),
      };
    });
  return {
    doors,
    windowWallIds: placedOpenings
      .filter(opening => opening.type === 'window')
      .map(opening => opening.wallId),
    soilPipe: room.soilPipe && {x: room.soilPipe.xMm, y: room.soilPipe.yMm},
  };
}

/** Rises from 0 at `limit` or more to 1 at 0. */
function getShortfallRatio(value, limit) {
  return Math.max(0, 1 - value / limit);
}

function getDoorCost(item, door) {
  const blocksEntry =
    doBoundsOverlap(item.bounds, door.entryBounds) &&
    doConvexPolygonsOverlap(item.footprint, door.entry);
  const entryCost = blocksEntry ? 200 : 0;
  const distanceMm = getDistance(item.centre, door.centre);
  switch (item.category) {
    case 'wc': {
      const isOpposite =
        getDotProduct(item.frame.yAxis, door.inwardNormal) < -0.7;
      const sightlineOffsetMm = Math.abs(
        toLocalPoint(item.frame, door.centre).x - item.widthMm / 2,
      );
      const facingCost =
        isOpposite && sightlineOffsetMm < MAX_SIGHTLINE_OFFSET_MM ? 80 : 0;
      return entryCost + facingCost + 50 * getShortfallRatio(distanceMm, 1500);
    }
    case 'bath':
    case 'showerTray':
      return entryCost + 50 * getShortfallRatio(distanceMm, 2500);
    case 'furniture':
      return entryCost + 40 * getShortfallRatio(distanceMm, 1200);
    default:
      return entryCost;
  }
}

function getSoilPipeCost(item, {soilPipe, windowWallIds}) {
  if (soilPipe) {
    return getDistance(getBackCentre(item), soilPipe) / 6;
  }
  // A wall with a window is an outside wall, where a soil pipe usually runs.
  return windowWallIds.length === 0 ||
    windowWallIds.includes(item.placement.wallId)
    ? 0
    : 15;
}

function getSideGapCost(item, gapMm) {
  const elbowRoomMm = ELBOW_ROOM_MM[item.category];
  if (elbowRoomMm) {
    return 40 * getShortfallRatio(gapMm, elbowRoomMm);
  }
  return gapMm > CORNER_TOLERANCE_MM && gapMm < MIN_USEFUL_GAP_MM ? 15 : 0;
}

export function isInCorner(sideGapsMm) {
  return Math.min(...sideGapsMm) <= CORNER_TOLERANCE_MM;
}

/** The cost of an item's position in the room. `sideGapsMm` are its distances to the corners on each side. */
export function getPositionCost(item, sideGapsMm, roomFacts) {
  let cost =
    getSideGapCost(item, sideGapsMm[0]) + getSideGapCost(item, sideGapsMm[1]);
  for (const door of roomFacts.doors) {
    cost += getDoorCost(item, door);
  }
  if (item.category === 'wc') {
    cost += getSoilPipeCost(item, roomFacts);
  }
  if (!isInCorner(sideGapsMm)) {
    cost += AWAY_FROM_CORNER_COSTS[item.category] ?? 0;
  }
  return cost;
}

function getBoundsGap(a, b) {
  return Math.max(
    a.minX - b.maxX,
    b.minX - a.maxX,
    a.minY - b.maxY,
    b.minY - a.maxY,
    0,
  );
}

const isWet = item =>
  item.category === 'bath' || item.category === 'showerTray';
const isWashbasin = item =>
  item.category === 'basin' || item.category === 'vanity';

/** The cost of adding `item` to a room that holds the fixtures `others`. */
export function getNeighbourCost(item, others) {
  let cost = 0;
  let wetGapMm = null;
  for (const other of others) {
    const gapMm = getBoundsGap(item.bounds, other.bounds);
    const elbowRoomMm = Math.max(
      ELBOW_ROOM_MM[item.category] ?? 0,
      ELBOW_ROOM_MM[other.category] ?? 0,
    );
    if (gapMm < elbowRoomMm) {
      cost += 40 * getShortfallRatio(gapMm, elbowRoomMm);
    }
    if (isWet(other)) {
      wetGapMm = Math.min(wetGapMm ?? gapMm, gapMm);
    }
    if (
      (item.category === 'wc' && isWet(other)) ||
      (other.category === 'wc' && item.category === 'furniture')
    ) {
      cost += 25 * getShortfallRatio(gapMm, WC_SEPARATION_MM);
    }
    // Short pipe runs.
    if (other.category === 'wc' && isWashbasin(item)) {
      cost +=
        gapMm / 100 +
        (other.placement.wallId === item.placement.wallId ? 0 : 8);
    }
  }
  // A towel within reach of the bath or shower.
  return item.category === 'radiator' && wetGapMm !== null
    ? cost + wetGapMm / 40
    : cost;
}
