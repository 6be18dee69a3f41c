/**
 * What a customer can ask for, in the order that the search places it.
 *
 * - `categories` and `shapeIds` recognise an item that is already placed.
 * - `standardShapeIds` and `compactShapeIds` list the acceptable shapes, best first.
 * - `omissionCost` ranks what is left out when not everything fits.
 */
export const FIXTURES = {
  bath: {
    categories: ['bath'],
    standardShapeIds: ['bathSingleEnded', 'bathDoubleEnded', 'bathShower'],
    compactShapeIds: ['bathCompact'],
    omissionCost: 3000,
  },
  shower: {
    categories: ['showerTray', 'showerFitting'],
    standardShapeIds: ['trayRectangular', 'traySquare', 'trayQuadrant'],
    compactShapeIds: ['trayCompact'],
    omissionCost: 2500,
  },
  wc: {
    categories: ['wc'],
    standardShapeIds: ['wcCloseCoupled', 'wcWallHung'],
    compactShapeIds: ['wcCompact'],
    omissionCost: 9000,
  },
  vanity: {
    categories: ['vanity'],
    standardShapeIds: [
      'vanityWithBasin',
      'vanityWallHungWide',
      'vanityWallHung',
    ],
    compactShapeIds: ['vanityCloakroom'],
    omissionCost: 6000,
  },
  basin: {
    categories: ['basin'],
    standardShapeIds: ['basinPedestal', 'basinWallHung'],
    compactShapeIds: ['basinCloakroom'],
    omissionCost: 6000,
  },
  radiator: {
    categories: ['radiator'],
    standardShapeIds: ['towelRadiator'],
    compactShapeIds: ['towelRadiatorCompact'],
    omissionCost: 1200,
  },
  storage: {
    categories: [],
    shapeIds: ['tallCabinet', 'baseCabinet', 'wallCabinet'],
    standardShapeIds: ['tallCabinet', 'baseCabinet'],
    compactShapeIds: ['wallCabinet'],
    omissionCost: 1000,
  },
};

export const FIXTURE_IDS = Object.keys(FIXTURES);

/** Returns the id of the fixture that `item` provides, or null. */
function getFixtureId(item) {
  const isMatch = ({categories, shapeIds}) =>
    categories.includes(item.category) || shapeIds?.includes(item.shape.id);
  return FIXTURE_IDS.find(fixtureId => isMatch(FIXTURES[fixtureId])) ?? null;
}

/** Lists the fixtures that the design has. A basin and a vanity stand in for each other. */
export function listPlacedFixtureIds(design) {
  const placedIds = new Set(design.items.map(getFixtureId));
  const hasWashbasin = placedIds.has('basin') || placedIds.has('vanity');
  return FIXTURE_IDS.filter(
    id =>
      placedIds.has(id) ||
      (hasWashbasin && (id === 'basin' || id === 'vanity')),
  );
}

const MIN_SHOWER_ROOM_AREA_MM2 = 2.2e6;
const MIN_BATHROOM_AREA_MM2 = 3.8e6;
const MIN_BATH_AND_SHOWER_AREA_MM2 = 6.5e6;

/** Returns what a room of this floor area usually holds. */
export function getUsualFixtureIds(areaMm2) {
  if (areaMm2 < MIN_SHOWER_ROOM_AREA_MM2) {
    return ['wc', 'basin'];
  }
  if (areaMm2 < MIN_BATHROOM_AREA_MM2) {
    return ['shower', 'wc', 'basin', 'radiator'];
  }
  return areaMm2 < MIN_BATH_AND_SHOWER_AREA_MM2
    ? ['bath', 'wc', 'vanity', 'radiator']
    : ['bath', 'shower', 'wc', 'vanity', 'radiator', 'storage'];
}
