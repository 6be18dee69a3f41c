/**
 * A state is a partial layout:
 * {candidates, omittedFixtureIds, cost, items, fixtures, zones}. `items` and
 * `fixtures` (root items only) include what was already placed; `zones` holds
 * the clearance zones that are free, as {item, polygon, bounds}.
 */
import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
} from 'domain/geometry/polygon';
import {canBlockZone} from 'domain/placement/clearance';
import {doItemsCollide} from 'domain/placement/collisions';
import {findFreeZone, getAssembly} from './candidates';
import {FIXTURES} from './fixtures';

export function createInitialState(design) {
  const fixtures = design.items.filter(
    item => item.parentId === null && canBlockZone(item),
  );
  const zones = fixtures
    .map(item => ({item, ...findFreeZone(item, design)}))
    .filter(zone => zone.polygon);
  return {
    candidates: [],
    omittedFixtureIds: [],
    cost: 0,
    items: design.items,
    fixtures,
    zones,
  };
}

export function omitFixture(state, fixtureId) {
  return {
    ...state,
    omittedFixtureIds: [...state.omittedFixtureIds, fixtureId],
    cost: state.cost + FIXTURES[fixtureId].omissionCost,
  };
}

function intrudes(item, zone) {
  return (
    doBoundsOverlap(item.bounds, zone.bounds) &&
    canBlockZone(item) &&
    doConvexPolygonsOverlap(item.footprint, zone.polygon)
  );
}

/** Keeps a zone that none of `intruders` enters, and otherwise lets it slide. Returns undefined when it is blocked. */
function refitZone(zone, intruders, design) {
  if (!intruders.some(item => intrudes(item, zone))) {
    return zone;
  }
  const nextZone = findFreeZone(zone.item, design);
  return nextZone && {item: zone.item, ...nextZone};
}

function collidesWithAny(item, others, allItems) {
  for (let index = 0; index < others.length; index++) {
    if (doItemsCollide(item, others[index], allItems)) {
      return true;
    }
  }
  return false;
}

/** Returns the state with the candidate added at `cost`, or null on a collision or a blocked zone. */
export function addCandidate(context, state, candidate, cost) {
  if (collidesWithAny(candidate.item, state.fixtures, state.items)) {
    return null;
  }
  const assembly = getAssembly(context, candidate);
  if (!assembly) {
    return null;
  }
  const items = [...state.items, ...assembly.items];
  const design = {items, outline: context.design.outline};
  const zones = [];
  for (const zone of state.zones) {
    const nextZone = refitZone(zone, assembly.items, design);
    if (!nextZone) {
      return null;
    }
    zones.push(nextZone);
  }
  if (assembly.zone) {
    const ownZone = refitZone(
      {item: candidate.item, ...assembly.zone},
      state.fixtures,
      design,
    );
    if (!ownZone) {
      return null;
    }
    zones.push(ownZone);
  }
  if (assembly.items.some(item => collidesWithAny(item, state.items, items))) {
    return null;
  }
  return {
    candidates: [...state.candidates, candidate],
    omittedFixtureIds: state.omittedFixtureIds,
    cost: state.cost + cost,
    items,
    fixtures: canBlockZone(candidate.item)
      ? [...state.fixtures, candidate.item]
      : state.fixtures,
    zones,
  };
}
