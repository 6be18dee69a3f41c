const FINISH_GROUP_BY_CATEGORY = {
  bath: 'ceramic',
  showerTray: 'ceramic',
  enclosure: 'metal',
  basin: 'ceramic',
  wc: 'ceramic',
  vanity: 'furniture',
  furniture: 'furniture',
  mirror: 'metal',
  radiator: 'metal',
  tap: 'metal',
  showerFitting: 'metal',
  accessory: 'metal',
};

/**
 * Width runs along the item's back, depth away from it.
 *
 * - `mountingHeightMm`: the default height of the underside above the floor.
 * - `parentCategories`: the categories that the item can be a child of.
 * - `hasBasin`: a vanity whose top is a basin, rather than a worktop.
 * - `isFreestanding`: the item does not need a wall.
 */
function defineShape(id, category, [widthMm, depthMm, heightMm], options) {
  return {
    id,
    category,
    widthMm,
    depthMm,
    heightMm,
    finishGroup: FINISH_GROUP_BY_CATEGORY[category],
    mountingHeightMm: 0,
    parentCategories: [],
    hasBasin: false,
    isFreestanding: false,
    ...options,
  };
}

/** The first shape of each category is its default. */
export const FIXTURE_SHAPES = [
  defineShape('bathSingleEnded', 'bath', [1700, 700, 510]),
  defineShape('bathDoubleEnded', 'bath', [1800, 800, 510]),
  defineShape('bathFreestanding', 'bath', [1700, 780, 580], {
    isFreestanding: true,
  }),
  defineShape('bathCompact', 'bath', [1500, 700, 510]),
  defineShape('bathShower', 'bath', [1700, 850, 510]),
  defineShape('traySquare', 'showerTray', [900, 900, 40]),
  defineShape('trayCompact', 'showerTray', [760, 760, 40]),
  defineShape('trayRectangular', 'showerTray', [1200, 800, 40]),
  defineShape('trayWalkIn', 'showerTray', [1400, 900, 40]),
  defineShape('trayQuadrant', 'showerTray', [900, 900, 40]),
  defineShape('enclosureSquare', 'enclosure', [900, 900, 1950], {
    mountingHeightMm: 40,
    parentCategories: ['showerTray'],
  }),
  defineShape('enclosureCompact', 'enclosure', [760, 760, 1950], {
    mountingHeightMm: 40,
    parentCategories: ['showerTray'],
  }),
  defineShape('enclosureRectangular', 'enclosure', [1200, 800, 1950], {
    mountingHeightMm: 40,
    parentCategories: ['showerTray'],
  }),
  defineShape('enclosureQuadrant', 'enclosure', [900, 900, 1950], {
    mountingHeightMm: 40,
    parentCategories: ['showerTray'],
  }),
  defineShape('walkInPanel', 'enclosure', [900, 30, 1950], {
    mountingHeightMm: 40,
    parentCategories: ['showerTray'],
  }),
  defineShape('bathScreen', 'enclosure', [800, 30, 1400], {
    mountingHeightMm: 510,
    parentCategories: ['bath'],
  }),
  defineShape('basinPedestal', 'basin', [550, 440, 850]),
  defineShape('basinWallHung', 'basin', [550, 420, 150], {
    mountingHeightMm: 700,
  }),
  defineShape('basinCountertop', 'basin', [430, 300, 120], {
    mountingHeightMm: 730,
    parentCategories: ['vanity'],
  }),
  defineShape('basinCloakroom', 'basin', [400, 220, 120], {
    mountingHeightMm: 730,
  }),
  defineShape('wcCloseCoupled', 'wc', [400, 700, 800]),
  defineShape('wcCompact', 'wc', [370, 600, 800]),
  defineShape('wcBackToWall', 'wc', [360, 520, 420], {
    parentCategories: ['furniture'],
  }),
  defineShape('wcWallHung', 'wc', [360, 540, 350], {
    mountingHeightMm: 70,
    parentCategories: ['furniture'],
  }),
  defineShape('vanityWallHung', 'vanity', [600, 450, 500], {
    mountingHeightMm: 250,
  }),
  defineShape('vanityWallHungWide', 'vanity', [1000, 460, 500], {
    mountingHeightMm: 250,
  }),
  defineShape('vanityWithBasin', 'vanity', [600, 450, 850], {hasBasin: true}),
  defineShape('vanityCloakroom', 'vanity', [400, 240, 550], {
    mountingHeightMm: 300,
    hasBasin: true,
  }),
  defineShape('vanityDouble', 'vanity', [1200, 460, 500], {
    mountingHeightMm: 350,
    hasBasin: true,
  }),
  defineShape('tallCabinet', 'furniture', [350, 300, 1600], {
    mountingHeightMm: 250,
  }),
  defineShape('baseCabinet', 'furniture', [400, 350, 820]),
  defineShape('wallCabinet', 'furniture', [400, 200, 700], {
    mountingHeightMm: 1250,
  }),
  defineShape('wcUnit', 'furniture', [550, 220, 820]),
  defineShape('wallShelf', 'furniture', [600, 140, 30], {
    mountingHeightMm: 1250,
  }),
  defineShape('mirrorRectangular', 'mirror', [600, 30, 800], {
    mountingHeightMm: 1100,
  }),
  defineShape('mirrorRound', 'mirror', [600, 30, 600], {
    mountingHeightMm: 1200,
  }),
  defineShape('mirrorCabinet', 'mirror', [600, 140, 700], {
    mountingHeightMm: 1200,
  }),
  defineShape('towelRadiator', 'radiator', [500, 100, 1200], {
    mountingHeightMm: 300,
  }),
  defineShape('towelRadiatorCompact', 'radiator', [400, 100, 800], {
    mountingHeightMm: 600,
  }),
  defineShape('tapBasinMixer', 'tap', [50, 150, 160], {
    mountingHeightMm: 850,
    parentCategories: ['basin', 'vanity'],
  }),
  defineShape('tapTallMixer', 'tap', [50, 190, 290], {
    mountingHeightMm: 750,
    parentCategories: ['basin', 'vanity'],
  }),
  defineShape('tapWallMixer', 'tap', [200, 190, 70], {
    mountingHeightMm: 1000,
    parentCategories: ['basin', 'vanity', 'bath'],
  }),
  defineShape('tapBathFiller', 'tap', [220, 170, 150], {
    mountingHeightMm: 510,
    parentCategories: ['bath'],
  }),
  defineShape('showerRainSet', 'showerFitting', [300, 450, 1100], {
    mountingHeightMm: 1000,
  }),
  defineShape('showerRiserRail', 'showerFitting', [280, 160, 950], {
    mountingHeightMm: 1050,
  }),
  defineShape('towelRail', 'accessory', [600, 75, 40], {
    mountingHeightMm: 1100,
  }),
  defineShape('toiletRollHolder', 'accessory', [160, 120, 120], {
    mountingHeightMm: 650,
  }),
  defineShape('robeHook', 'accessory', [45, 55, 45], {mountingHeightMm: 1650}),
  defineShape('showerBasket', 'accessory', [300, 120, 70], {
    mountingHeightMm: 1150,
  }),
];
