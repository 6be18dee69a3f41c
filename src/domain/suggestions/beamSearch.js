import {listCandidates, listShowerOverBathCandidates} from './candidates';
import {getNeighbourCost} from './costs';
import {addCandidate, createInitialState, omitFixture} from './layoutState';

/** Positions within one cell of this size count as the same arrangement. */
const CELL_SIZE_MM = 700;
const MAX_OMISSION_GROUP_COUNT = 3;
const MINOR_FIXTURE_IDS = ['radiator', 'storage'];

const compareCosts = (a, b) => a.cost - b.cost;

function getPositionKey({item}) {
  return `${item.placement.wallId}:${Math.floor(item.centre.x / CELL_SIZE_MM)}:${Math.floor(item.centre.y / CELL_SIZE_MM)}`;
}

export function listMajorCandidates(state) {
  return state.candidates.filter(
    candidate => !MINOR_FIXTURE_IDS.includes(candidate.fixtureId),
  );
}

function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return [...groups.values()];
}

/** Returns a fixture's candidates in groups of like position, each group and the groups cheapest first. */
function getCandidateGroups(context, fixtureId, allowsCompact) {
  const listCached = isCompact => {
    const key = `${fixtureId}:${isCompact}`;
    if (!context.candidatesByKey.has(key)) {
      context.candidatesByKey.set(
        key,
        listCandidates(context, fixtureId, isCompact),
      );
    }
    return context.candidatesByKey.get(key);
  };
  const candidates = [
    ...listCached(false),
    ...(allowsCompact ? listCached(true) : []),
  ];
  return groupBy(candidates.sort(compareCosts), getPositionKey);
}

/** Returns the state with the group's cheapest candidate that fits, or null. */
function addBestOfGroup(context, state, group) {
  let bestState = null;
  for (const candidate of group) {
    if (bestState && state.cost + candidate.cost >= bestState.cost) {
      break;
    }
    if (candidate.assembly !== null) {
      const cost =
        candidate.cost + getNeighbourCost(candidate.item, state.fixtures);
      if (!bestState || state.cost + cost < bestState.cost) {
        bestState = addCandidate(context, state, candidate, cost) ?? bestState;
      }
    }
  }
  return bestState;
}

function expandState(context, state, groups, branchCount) {
  const children = [];
  for (const group of groups) {
    const child = addBestOfGroup(context, state, group);
    if (child && children.push(child) === branchCount) {
      break;
    }
  }
  return children;
}

function listShowerOverBathGroups(context, state) {
  const bath = state.fixtures.find(item => item.category === 'bath');
  return bath ? [listShowerOverBathCandidates(context, bath)] : [];
}

/** Takes `count` states, alternating between the positions of the first fixture so that one cannot crowd out the rest. */
function takeVariedStates(states, count) {
  const groups = groupBy(states, state =>
    state.candidates.length > 0 ? getPositionKey(state.candidates[0]) : '',
  );
  return groups
    .flatMap(group => group.map((state, rank) => ({state, rank})))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({state}) => state);
}

/** Keeps `beamWidth` of the states that omit least, and fewer of those that omit more. */
function pruneStates(states, beamWidth, omissionBeamWidth) {
  return groupBy(states.sort(compareCosts), state =>
    state.omittedFixtureIds.join(),
  )
    .slice(0, MAX_OMISSION_GROUP_COUNT)
    .flatMap((group, index) =>
      takeVariedStates(group, index === 0 ? beamWidth : omissionBeamWidth),
    );
}

/** Places `fixtureIds` in order. Returns complete states, cheapest first; a state may omit fixtures. */
export function searchLayouts(context, fixtureIds, allowsCompact) {
  const {beamWidth, omissionBeamWidth, branchCount} = context;
  let states = [createInitialState(context.design)];
  for (const fixtureId of fixtureIds) {
    const groups = getCandidateGroups(context, fixtureId, allowsCompact);
    const isMinor = MINOR_FIXTURE_IDS.includes(fixtureId);
    const stateBranchCount = isMinor
      ? 2
      : Math.max(branchCount, Math.ceil(beamWidth / states.length));
    const children = states.flatMap(state => {
      const extraGroups =
        fixtureId === 'shower' && allowsCompact
          ? listShowerOverBathGroups(context, state)
          : [];
      return [
        ...expandState(
          context,
          state,
          [...extraGroups, ...groups],
          stateBranchCount,
        ),
        omitFixture(state, fixtureId),
      ];
    });
    states = pruneStates(children, beamWidth, omissionBeamWidth);
  }
  return states.sort(compareCosts);
}
