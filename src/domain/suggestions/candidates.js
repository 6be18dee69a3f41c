/**
 * A candidate is one product at one position against a wall:
 * {fixtureId, item, cost, isCompact}. Its companions and clearance zone are
 * worked out on first use, because the search visits few candidates.
 */
import {getBounds} from 'domain/geometry/polygon';
import {getClearanceZone} from 'domain/placement/clearance';
import {findCollisions} from 'domain/placement/collisions';
import {findFreeSpans, placeAgainstWall} from 'domain/placement/tracks';
import {findOpeningZone} from 'domain/placement/warnings';
import {
  createSearchItem,
  createShowerOverBath,
  listCompanions,
} from './companions';
import {getPositionCost, isInCorner} from './costs';
import {listProductOptions} from './productChoice';

const SHOWER_OVER_BATH_COST = 300;
const WALL_CABINET_BOTTOM_MM = 1100;

function listOffsets({min, max}, item, stepMm) {
  const lastOffsetMm = Math.floor(max - item.widthMm);
  const firstOffsetMm = Math.min(Math.ceil(min), lastOffsetMm);
  const rangeMm = lastOffsetMm - firstOffsetMm;
  // Only the ends and the middle of a span suit a bath or tray.
  const isLarge = item.category === 'bath' || item.category === 'showerTray';
  const stepCount = isLarge
    ? Math.min(2, rangeMm)
    : Math.ceil(rangeMm / stepMm);
  return Array.from(
    {length: stepCount + 1},
    (_, index) =>
      firstOffsetMm +
      Math.round(stepCount === 0 ? 0 : (rangeMm * index) / stepCount),
  );
}

/** Returns the distances to the corners at each end of the wall. An outside corner is no side wall. */
function getSideGaps(item, wall, offsetMm, {room, outline}) {
  const previousIndex =
    (wall.index + outline.walls.length - 1) % outline.walls.length;
  const isInsideCorner = index => room.walls[index].angleDeg < 150;
  return [
    isInsideCorner(previousIndex) ? offsetMm : Infinity,
    isInsideCorner(wall.index)
      ? wall.lengthMm - offsetMm - item.widthMm
      : Infinity,
  ];
}

function createCandidate(context, fixtureId, option, template, wall, offsetMm) {
  const {design, openingZones, roomFacts} = context;
  const sideGapsMm = getSideGaps(template, wall, offsetMm, design);
  const isHanded =
    template.category === 'bath' || template.category === 'showerTray';
  // An enclosure has glass on two sides only.
  if (template.category === 'showerTray' && !isInCorner(sideGapsMm)) {
    return null;
  }
  const placement = {
    ...template.placement,
    id: context.createItemId(),
    isMirrored: isHanded && sideGapsMm[1] < sideGapsMm[0],
  };
  const item = placeAgainstWall(
    {...template, placement},
    wall,
    offsetMm,
    design.outline,
  );
  if (findOpeningZone(item, openingZones)) {
    return null;
  }
  return {
    fixtureId,
    item,
    isCompact: option.isCompact,
    cost: option.cost + getPositionCost(item, sideGapsMm, roomFacts),
  };
}

/** Lists every position of a fixture's standard or compact products, `stepMm` apart. */
export function listCandidates(context, fixtureId, isCompact) {
  const {catalogue, design, stepMm} = context;
  const options = listProductOptions(catalogue, fixtureId).filter(
    option => option.isCompact === isCompact,
  );
  return options.flatMap(option => {
    const template = createSearchItem(context, option.product);
    return design.outline.walls.flatMap(wall =>
      findFreeSpans(template, wall, design)
        .flatMap(span => listOffsets(span, template, stepMm))
        .map(offsetMm =>
          createCandidate(context, fixtureId, option, template, wall, offsetMm),
        )
        .filter(Boolean),
    );
  });
}

/** Returns the item's free clearance zone as `{polygon, bounds}`; null when it needs none; undefined when it is blocked. */
export function findFreeZone(item, design) {
  // Floor-level storage and radiators have no zone in the planner, but must be reachable.
  const needsAccess =
    item.category === 'radiator' ||
    (item.category === 'furniture' && item.bottomMm < WALL_CABINET_BOTTOM_MM);
  const zone = getClearanceZone(
    needsAccess ? {...item, category: 'vanity'} : item,
    design,
  );
  if (zone === null) {
    return null;
  }
  return zone.isBlocked
    ? undefined
    : {polygon: zone.polygon, bounds: getBounds(zone.polygon)};
}

function areItemsValid(items, ancestors, {design, openingZones}) {
  const nextDesign = {
    ...design,
    items: [...design.items, ...ancestors, ...items],
  };
  return items.every(
    item =>
      !findOpeningZone(item, openingZones) &&
      findCollisions(item, nextDesign).length === 0,
  );
}

/** Returns `{items, zone}` for the candidate in the unchanged room, or null when it cannot be completed there. */
export function getAssembly(context, candidate) {
  if (candidate.assembly === undefined) {
    const zone = findFreeZone(candidate.item, context.design);
    const items =
      zone === undefined
        ? null
        : [candidate.item, ...listCompanions(context, candidate.item)];
    candidate.assembly =
      items && areItemsValid(items, [], context) ? {items, zone} : null;
  }
  return candidate.assembly;
}

/** Lists the shower over `bath`, when there is one, as a candidate. */
export function listShowerOverBathCandidates(context, bath) {
  const items = createShowerOverBath(context, bath);
  if (!items || !areItemsValid(items, [bath], context)) {
    return [];
  }
  return [
    {
      fixtureId: 'shower',
      item: items[0],
      isCompact: true,
      cost: SHOWER_OVER_BATH_COST,
      assembly: {items, zone: null},
    },
  ];
}
