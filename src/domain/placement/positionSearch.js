/** Finds free positions for an item and ranks them. Costs are in arbitrary points; lower is better. */
import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getBounds,
} from 'domain/geometry/polygon';
import {clampValue, getDistance, subtractVectors} from 'domain/geometry/vector';
import {getBackCentre} from './anchors';
import {canBlockZone, getClearanceZone} from './clearance';
import {getFamily} from './family';
import {createPose, getWallFrame, toLocalPoint} from './frame';
import {findItem, updateItem} from './items';
import {createWallTrack, findFreeSpans, placeAgainstWall} from './tracks';
import {findOpeningZone, getOpeningZones} from './warnings';

const MIN_STEP_MM = 50;
const MAX_STEPS_PER_SPAN = 24;
const FLOOR_GRID_SIZE = 12;

const OPENING_COSTS = {coversDoor: 3000, doorHitsItem: 1000, coversWindow: 600};
const BLOCKED_ZONE_COST = 400;
const OUT_OF_CORNER_COST = 60;
const OVER_OTHER_ITEM_COST = 80;
const COST_PER_MM_FROM_ANCHOR = 0.2;
const COST_PER_MM_OFF_CENTRE = 0.02;

const CORNER_CATEGORIES = [
  'bath',
  'showerTray',
  'enclosure',
  'furniture',
  'obstacle',
];
/** These have a closed end, which belongs in the corner. */
const HANDED_CATEGORIES = ['bath', 'showerTray', 'enclosure'];

function getSpanOffsets(span, widthMm, anchorOffsets) {
  const lastOffsetMm = span.max - widthMm;
  const slackMm = Math.max(0, lastOffsetMm - span.min);
  const stepMm =
    MIN_STEP_MM *
    Math.max(1, Math.ceil(slackMm / MAX_STEPS_PER_SPAN / MIN_STEP_MM));
  const steps = Array.from(
    {length: Math.ceil(slackMm / stepMm)},
    (_, index) => span.min + index * stepMm,
  );
  const anchored = anchorOffsets.map(offsetMm =>
    clampValue(offsetMm, span.min, lastOffsetMm),
  );
  return [
    ...new Set([...steps, lastOffsetMm, span.min + slackMm / 2, ...anchored]),
  ];
}

function listWallCandidates(design, item, wall, anchors) {
  const {widthMm} = item;
  const cornerSpans = createWallTrack(wall, item, design.outline).spans;
  const anchorOffsets = anchors.map(
    anchor => toLocalPoint(getWallFrame(wall), anchor).x - widthMm / 2,
  );
  return findFreeSpans(item, wall, design).flatMap(span =>
    getSpanOffsets(span, widthMm, anchorOffsets).map(offsetMm => {
      const isAtLeft = cornerSpans.some(
        ({min}) => Math.abs(offsetMm - min) < 1,
      );
      const isAtRight = cornerSpans.some(
        ({max}) => Math.abs(max - widthMm - offsetMm) < 1,
      );
      const placedItem = placeAgainstWall(item, wall, offsetMm, design.outline);
      const isMirrored =
        HANDED_CATEGORIES.includes(item.category) && isAtLeft !== isAtRight
          ? isAtRight
          : item.isMirrored;
      return {
        item:
          isMirrored === item.isMirrored
            ? placedItem
            : updateItem(placedItem, {isMirrored}, design.outline),
        isInCorner: isAtLeft || isAtRight,
        offCentreMm: Math.abs(
          offsetMm + widthMm / 2 - (span.min + span.max) / 2,
        ),
      };
    }),
  );
}

function doesOverlap(item, {polygon, bounds}) {
  return (
    doBoundsOverlap(item.bounds, bounds) &&
    doConvexPolygonsOverlap(item.footprint, polygon)
  );
}

function getPreferenceCost(
  {item, isInCorner, offCentreMm},
  anchors,
  otherItems,
) {
  if (anchors.length > 0) {
    return (
      Math.min(
        ...anchors.map(anchor => getDistance(anchor, getBackCentre(item))),
      ) * COST_PER_MM_FROM_ANCHOR
    );
  }
  const isOverOtherItem = otherItems.some(other =>
    doesOverlap(item, {polygon: other.footprint, bounds: other.bounds}),
  );
  const positionCost = CORNER_CATEGORIES.includes(item.category)
    ? Number(!isInCorner) * OUT_OF_CORNER_COST
    : offCentreMm * COST_PER_MM_OFF_CENTRE;
  return positionCost + Number(isOverOtherItem) * OVER_OTHER_ITEM_COST;
}

function getWarningCost(item, design, openingZones, clearanceZones) {
  const blockedZoneCount =
    Number(getClearanceZone(item, design)?.isBlocked ?? false) +
    (canBlockZone(item)
      ? clearanceZones.filter(zone => doesOverlap(item, zone)).length
      : 0);
  return (
    (OPENING_COSTS[findOpeningZone(item, openingZones)?.type] ?? 0) +
    blockedZoneCount * BLOCKED_ZONE_COST
  );
}

/**
 * Returns `item` at positions against the walls, best first: clear of doors, windows
 * and clearance zones, then nearest to one of `anchors`.
 */
export function rankWallPositions(design, item, anchors) {
  const family = getFamily(design.items, item);
  const otherDesign = {
    ...design,
    items: design.items.filter(other => !findItem(family, other.id)),
  };
  const openingZones = getOpeningZones(design);
  const clearanceZones = otherDesign.items
    .map(other => getClearanceZone(other, otherDesign))
    .filter(zone => zone && !zone.isBlocked)
    .map(({polygon}) => ({polygon, bounds: getBounds(polygon)}));
  return design.outline.walls
    .flatMap(wall => listWallCandidates(otherDesign, item, wall, anchors))
    .map(candidate => ({
      item: candidate.item,
      cost:
        getPreferenceCost(candidate, anchors, otherDesign.items) +
        getWarningCost(
          candidate.item,
          otherDesign,
          openingZones,
          clearanceZones,
        ),
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(candidate => candidate.item);
}

/** Returns `item` at positions on a grid over the floor, the most central first. Collisions are not checked. */
export function listFloorPositions({outline}, item) {
  const {bounds, interiorPoint} = outline;
  const getCoordinates = (min, max) =>
    Array.from(
      {length: FLOOR_GRID_SIZE},
      (_, index) => min + ((max - min) * (index + 0.5)) / FLOOR_GRID_SIZE,
    );
  const centres = getCoordinates(bounds.minX, bounds.maxX)
    .flatMap(x => getCoordinates(bounds.minY, bounds.maxY).map(y => ({x, y})))
    .sort(
      (a, b) => getDistance(a, interiorPoint) - getDistance(b, interiorPoint),
    );
  return [0, 90].flatMap(rotation => {
    const itemAtOrigin = updateItem(
      item,
      {xMm: 0, yMm: 0, rotation, wallId: null},
      outline,
    );
    return [interiorPoint, ...centres].map(centre =>
      updateItem(
        item,
        createPose(
          subtractVectors(centre, itemAtOrigin.centre),
          rotation,
          null,
        ),
        outline,
      ),
    );
  });
}
