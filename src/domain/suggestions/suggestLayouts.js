import {getDistance} from 'domain/geometry/vector';
import {createId} from 'domain/ids';
import {getOpeningZones} from 'domain/placement/warnings';
import {putRecord} from 'domain/recordChanges';
import {listMajorCandidates, searchLayouts} from './beamSearch';
import {describeRoom} from './costs';
import {FIXTURE_IDS, FIXTURES, listPlacedFixtureIds} from './fixtures';

const MAX_LAYOUT_COUNT = 3;
const MIN_DISTINCT_DISTANCE_MM = 700;
/** An alternative that costs this much more than the best layout is not shown. */
const MAX_EXTRA_COST = 260;

/** `positionCount` is the number of positions tried around the room, for each product. */
const DEFAULT_EFFORT = {
  positionCount: 90,
  beamWidth: 20,
  omissionBeamWidth: 4,
  branchCount: 4,
};

const MIN_STEP_MM = 25;

function createContext(design, catalogue, effort) {
  const perimeterMm = design.outline.walls.reduce(
    (sum, wall) => sum + wall.lengthMm,
    0,
  );
  let itemCount = 0;
  return {
    ...effort,
    design,
    catalogue,
    stepMm: Math.max(MIN_STEP_MM, perimeterMm / effort.positionCount),
    openingZones: getOpeningZones(design),
    roomFacts: describeRoom(design),
    createItemId: () => `candidate-${itemCount++}`,
    candidatesByKey: new Map(),
    productsByKey: new Map(),
  };
}

function countMovedFixtures(state, other) {
  const otherCandidates = listMajorCandidates(other);
  return listMajorCandidates(state).filter(
    ({item}, index) =>
      getDistance(item.centre, otherCandidates[index].item.centre) >=
      MIN_DISTINCT_DISTANCE_MM,
  ).length;
}

/** Picks the cheapest states that differ in two fixtures, then those that differ in one. */
function pickDistinctStates([best, ...others]) {
  const alternatives = others.filter(
    state =>
      state.omittedFixtureIds.join() === best.omittedFixtureIds.join() &&
      state.cost - best.cost <= MAX_EXTRA_COST,
  );
  const picks = [best];
  for (const minMovedCount of [2, 1]) {
    for (const state of alternatives) {
      if (
        picks.length < MAX_LAYOUT_COUNT &&
        picks.every(pick => countMovedFixtures(state, pick) >= minMovedCount)
      ) {
        picks.push(state);
      }
    }
  }
  return picks.filter(state => state.candidates.length > 0);
}

function buildLayout(state) {
  const items = state.candidates.flatMap(candidate => candidate.assembly.items);
  const idsBySearchId = new Map(items.map(item => [item.id, createId()]));
  return {
    fixtures: state.candidates.map(({fixtureId, item, isCompact}) => ({
      fixtureId,
      item,
      isCompact,
    })),
    changes: items.map(({id, parentId, placement}) =>
      putRecord('placement', {
        ...placement,
        id: idsBySearchId.get(id),
        parentPlacementId: idsBySearchId.get(parentId) ?? parentId,
      }),
    ),
  };
}

function buildResult(states) {
  return {
    layouts: pickDistinctStates(states).map(buildLayout),
    omittedFixtureIds: states[0].omittedFixtureIds,
  };
}

function getOmissionCost({omittedFixtureIds}) {
  return omittedFixtureIds.reduce(
    (sum, fixtureId) => sum + FIXTURES[fixtureId].omissionCost,
    0,
  );
}

/**
 * Finds up to three distinct layouts that add the requested fixtures to a
 * design. Positions depend only on the arguments.
 *
 * @param {object} design Its items stay, and its room's `soilPipe` attracts the WC.
 * @param {object} request
 * @param {string[]} request.fixtureIds Keys of FIXTURES. Those already placed are ignored.
 * @param {object} request.catalogue The result of groupProductsByShape.
 * @returns {{layouts: object[], omittedFixtureIds: string[], compactResult: object | null}}
 *   A layout is {fixtures, changes}. `compactResult` has the first two fields, for smaller
 *   products, when those fit more of the request.
 */
export function suggestLayouts(
  design,
  {fixtureIds, catalogue, effort = DEFAULT_EFFORT},
) {
  const placedFixtureIds = listPlacedFixtureIds(design);
  const missingFixtureIds = FIXTURE_IDS.filter(
    id => fixtureIds.includes(id) && !placedFixtureIds.includes(id),
  );
  const context = createContext(design, catalogue, effort);
  const result = buildResult(searchLayouts(context, missingFixtureIds, false));
  if (result.omittedFixtureIds.length === 0) {
    return {...result, compactResult: null};
  }
  const compactResult = buildResult(
    searchLayouts(context, missingFixtureIds, true),
  );
  const hasCompactProduct = compactResult.layouts[0]?.fixtures.some(
    fixture => fixture.isCompact,
  );
  if (getOmissionCost(compactResult) >= getOmissionCost(result)) {
    return {...result, compactResult: null};
  }
  return hasCompactProduct
    ? {...result, compactResult}
    : {...compactResult, compactResult: null};
}
