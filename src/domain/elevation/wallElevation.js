import {findDesignConflicts} from 'domain/placement/conflicts';
import {getOpeningBounds, getWallOpenings} from 'domain/room/openings';
import {getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {projectItemsOntoWall} from './wallItems';

/** Pipes and fixings for these are set out from the item's centre line. */
const CENTRED_CATEGORIES = [
  'wc',
  'basin',
  'vanity',
  'tap',
  'showerFitting',
  'radiator',
  'mirror',
];
/** These take up wall space at floor or worktop level, so their edges are chained. */
const EDGED_CATEGORIES = [
  'bath',
  'showerTray',
  'wc',
  'basin',
  'vanity',
  'furniture',
  'radiator',
  'obstacle',
];
/** Only the underside of these is a fixing height. */
const UNDERSIDE_ONLY_CATEGORIES = ['tap', 'accessory'];

/** Returns the distinct whole-millimetre positions from 0 to lengthMm, in order, including both ends. */
function buildChain(positionsMm, lengthMm) {
  const innerPositions = positionsMm
    .map(Math.round)
    .filter(positionMm => positionMm > 0 && positionMm < lengthMm);
  return [...new Set([0, ...innerPositions, lengthMm])].sort((a, b) => a - b);
}

/** Numbers the items from left to right, then from the floor up. */
function buildSchedule(projections, conflicts) {
  return projections
    .filter(projection => projection.isSetOut)
    .map(({item, bounds}) => ({
      item,
      bounds,
      leftMm: Math.round(bounds.minX) + 0,
      centreMm: Math.round((bounds.minX + bounds.maxX) / 2),
      rightMm: Math.round(bounds.maxX),
      hasCentreLine: CENTRED_CATEGORIES.includes(item.category),
      hasConflict: conflicts.some(conflict => conflict.placementId === item.id),
    }))
    .sort(
      (a, b) =>
        a.centreMm - b.centreMm ||
        a.item.bottomMm - b.item.bottomMm ||
        a.item.topMm - b.item.topMm,
    )
    .map((entry, index) => ({...entry, number: index + 1}));
}

/** Returns each distinct item height {heightMm, fromMm}; fromMm is the right edge of the rightmost item at it. */
function buildLevels(schedule, ceilingHeightMm) {
  const fromMmByHeight = new Map();
  for (const {item, rightMm} of schedule) {
    const heightsMm = UNDERSIDE_ONLY_CATEGORIES.includes(item.category)
      ? [item.bottomMm]
      : [item.bottomMm, item.topMm];
    for (const heightMm of heightsMm.filter(
      candidateMm => candidateMm > 0 && candidateMm < ceilingHeightMm,
    )) {
      fromMmByHeight.set(
        heightMm,
        Math.max(rightMm, fromMmByHeight.get(heightMm) ?? 0),
      );
    }
  }
  return [...fromMmByHeight]
    .map(([heightMm, fromMm]) => ({heightMm, fromMm}))
    .sort((a, b) => a.heightMm - b.heightMm);
}

function getTileZones(design, wall) {
  const [face] = getSurfaceLayout(design, wall.id).faces;
  return face.regions.map(({id, product, bounds}) => ({id, product, bounds}));
}

/**
 * Returns everything on one wall's elevation, in wall coordinates (x from the left
 * end seen from inside, y up from the floor). Each of `chains` lists the positions
 * of a chained dimension, from one end of the wall to the other.
 */
export function getWallElevation(design, wall) {
  const {ceilingHeightMm} = design.room;
  const conflicts = findDesignConflicts(design);
  const openings = getWallOpenings(design.openings, wall.id);
  const projections = projectItemsOntoWall(design, wall);
  const schedule = buildSchedule(projections, conflicts);
  const tileZones = getTileZones(design, wall);
  const surfaceBounds = [
    ...openings.map(getOpeningBounds),
    ...tileZones.map(zone => zone.bounds),
  ];
  const edgedEntries = schedule.filter(
    ({item}) =>
      EDGED_CATEGORIES.includes(item.category) &&
      !(item.category === 'basin' && item.parentId),
  );

  return {
    wall,
    ceilingHeightMm,
    openings,
    conflictOpeningIds: conflicts.flatMap(conflict => conflict.openingId ?? []),
    projections,
    schedule,
    tileZones,
    levels: buildLevels(schedule, ceilingHeightMm),
    chains: {
      surfaceOffsets: buildChain(
        surfaceBounds.flatMap(({minX, maxX}) => [minX, maxX]),
        wall.lengthMm,
      ),
      surfaceHeights: buildChain(
        surfaceBounds.flatMap(({minY, maxY}) => [minY, maxY]),
        ceilingHeightMm,
      ),
      edges: buildChain(
        edgedEntries.flatMap(({leftMm, rightMm}) => [leftMm, rightMm]),
        wall.lengthMm,
      ),
      centres: buildChain(
        schedule
          .filter(entry => entry.hasCentreLine)
          .map(entry => entry.centreMm),
        wall.lengthMm,
      ),
    },
  };
}
