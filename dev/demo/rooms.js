/**
 * The demo bathrooms, in the notation of buildDesignFromSpec. `wall` is a wall
 * index, `offsetMm` runs along it and `gapMm` away from it.
 */
const BRASS = 'brushedBrass';
const BLACK = 'mattBlack';

const family = {
  wallLengthsMm: [2400, 1900, 2400, 1900],
  openings: [
    {type: 'door', wall: 2, offsetMm: 738},
    {type: 'window', wall: 0, offsetMm: 600},
  ],
  items: [
    {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
    {
      shapeId: 'tapBathFiller',
      wall: 3,
      offsetMm: 1440,
      parent: 'bathSingleEnded',
    },
    {
      shapeId: null,
      wall: 0,
      offsetMm: 2180,
      widthMm: 220,
      depthMm: 220,
      heightMm: 2400,
    },
    {shapeId: 'wcWallHung', wall: 1, offsetMm: 920},
    {shapeId: 'vanityWallHung', wall: 3, offsetMm: 300},
    {
      shapeId: 'basinCountertop',
      wall: 3,
      offsetMm: 385,
      gapMm: 110,
      mountingHeightMm: 750,
      parent: 'vanityWallHung',
    },
    {
      shapeId: 'tapTallMixer',
      wall: 3,
      offsetMm: 575,
      gapMm: 40,
      parent: 'basinCountertop',
    },
    {shapeId: 'mirrorRound', wall: 3, offsetMm: 300, finish: BLACK},
    {shapeId: 'towelRadiator', wall: 2, offsetMm: 120},
  ],
  tiles: [
    {shapeId: 'tileLimestone', walls: null, groutColour: '#E4DAC6'},
    {shapeId: 'tileSageGloss', walls: [0, 1, 3], layout: 'brickBond'},
    {
      shapeId: 'tileSageGloss',
      walls: [2],
      layout: 'brickBond',
      toHeightMm: 1200,
    },
  ],
};

const enSuite = {
  wallLengthsMm: [2500, 1800, 2500, 1800],
  openings: [
    {type: 'door', wall: 2, offsetMm: 900, swing: 'outwards'},
    {type: 'window', wall: 1, offsetMm: 900, widthMm: 600, sillMm: 1200},
  ],
  items: [
    {shapeId: 'trayRectangular', wall: 0, offsetMm: 0},
    {
      shapeId: 'enclosureRectangular',
      wall: 0,
      offsetMm: 0,
      finish: BLACK,
      parent: 'trayRectangular',
    },
    {shapeId: 'showerRainSet', wall: 0, offsetMm: 250, finish: BLACK},
    {shapeId: 'vanityWithBasin', wall: 0, offsetMm: 1550, finish: 'navy'},
    {
      shapeId: 'tapBasinMixer',
      wall: 0,
      offsetMm: 1825,
      gapMm: 30,
      finish: BLACK,
      parent: 'vanityWithBasin',
    },
    {
      shapeId: 'mirrorRectangular',
      wall: 0,
      offsetMm: 1550,
      mountingHeightMm: 1250,
      finish: BLACK,
    },
    {shapeId: 'wcCloseCoupled', wall: 1, offsetMm: 1130},
    {shapeId: 'towelRadiator', wall: 3, offsetMm: 250, finish: BLACK},
  ],
  tiles: [
    {shapeId: 'tileTerrazzo', walls: null, groutColour: '#E4DAC6'},
    {
      shapeId: 'tileMetroWhite',
      walls: [0, 1, 2, 3],
      layout: 'brickBond',
      toHeightMm: 1200,
      groutColour: '#B8BBC0',
    },
    {
      shapeId: 'tileNavyGlaze',
      walls: [0],
      layout: 'herringbone',
      wastePct: 15,
      fromOffsetMm: 0,
      toOffsetMm: 1200,
    },
    {
      shapeId: 'tileNavyGlaze',
      walls: [3],
      layout: 'herringbone',
      wastePct: 15,
      fromOffsetMm: 1000,
      toOffsetMm: 1800,
    },
  ],
};

const master = {
  wallLengthsMm: [3400, 2800, 3400, 2800],
  ceilingHeightMm: 2500,
  openings: [
    {type: 'door', wall: 2, offsetMm: 1700},
    {
      type: 'window',
      wall: 3,
      offsetMm: 1400,
      widthMm: 1100,
      heightMm: 1200,
      sillMm: 950,
    },
  ],
  items: [
    {shapeId: 'bathFreestanding', wall: 0, offsetMm: 180, gapMm: 60},
    {
      shapeId: 'tapWallMixer',
      wall: 0,
      offsetMm: 930,
      mountingHeightMm: 700,
      finish: BRASS,
      parent: 'bathFreestanding',
    },
    {shapeId: 'vanityWallHungWide', wall: 0, offsetMm: 2180},
    {
      shapeId: 'basinCountertop',
      wall: 0,
      offsetMm: 2465,
      gapMm: 110,
      mountingHeightMm: 750,
      parent: 'vanityWallHungWide',
    },
    {
      shapeId: 'tapTallMixer',
      wall: 0,
      offsetMm: 2655,
      gapMm: 40,
      finish: BRASS,
      parent: 'basinCountertop',
    },
    {shapeId: 'mirrorRound', wall: 0, offsetMm: 2380, finish: BRASS},
    {shapeId: 'trayWalkIn', wall: 2, offsetMm: 0},
    {
      shapeId: 'walkInPanel',
      wall: 2,
      offsetMm: 0,
      gapMm: 870,
      finish: BRASS,
      parent: 'trayWalkIn',
    },
    {shapeId: 'showerRainSet', wall: 1, offsetMm: 2200, finish: BRASS},
    {shapeId: 'wcWallHung', wall: 3, offsetMm: 820},
    {shapeId: 'towelRadiator', wall: 1, offsetMm: 1150, finish: BRASS},
  ],
  tiles: [
    {shapeId: 'tileLimestone', walls: null, groutColour: '#E4DAC6'},
    {
      shapeId: 'tileEmeraldGlaze',
      walls: [0],
      orientation: 'vertical',
      groutColour: '#E4DAC6',
    },
    {shapeId: 'tileCalacatta', walls: [1, 2, 3], jointMm: 2},
  ],
};

const cloakroom = {
  wallLengthsMm: [1000, 1600, 1000, 1600],
  openings: [
    {type: 'door', wall: 2, offsetMm: 120, swing: 'outwards'},
    {
      type: 'window',
      wall: 0,
      offsetMm: 250,
      widthMm: 500,
      heightMm: 700,
      sillMm: 1300,
    },
  ],
  items: [
    {shapeId: 'wcCompact', wall: 0, offsetMm: 315},
    {shapeId: 'vanityCloakroom', wall: 3, offsetMm: 0, finish: 'walnut'},
    {
      shapeId: 'tapBasinMixer',
      wall: 3,
      offsetMm: 175,
      gapMm: 10,
      finish: BRASS,
      parent: 'vanityCloakroom',
    },
    {shapeId: 'toiletRollHolder', wall: 1, offsetMm: 520, finish: BRASS},
  ],
  tiles: [
    {shapeId: 'tileTerracotta', walls: null, groutColour: '#E4DAC6'},
    {
      shapeId: 'tileBlushZellige',
      walls: [0, 1, 2, 3],
      toHeightMm: 1200,
      jointMm: 2,
    },
  ],
};

export const DEMO_ROOMS = {family, enSuite, master, cloakroom};
