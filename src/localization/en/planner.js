const NOUNS = {
  bath: 'bath',
  showerTray: 'shower tray',
  enclosure: 'enclosure',
  basin: 'basin',
  wc: 'WC',
  vanity: 'vanity',
  furniture: 'furniture',
  mirror: 'mirror',
  radiator: 'radiator',
  tap: 'tap',
  showerFitting: 'shower fitting',
  accessory: 'accessory',
  obstacle: 'boxing',
};

/** Parameters named `item`, `other` and `parent` are categories. */
export default {
  planLabel: 'Plan of the room',
  noSelection: 'Nothing selected',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fitRoom: 'Fit the room',
  suggestLayout: 'Suggest a layout',
  suggestLayoutDetail: 'Tick what the customer wants',
  chooseLook: 'Choose a look',
  chooseLookDetail: 'Tiles, paint and finishes in one tap',
  formatShareTitle: roomName => `${roomName} · Plan`,
  emptyTitle: 'The room is ready to furnish',
  emptyMessage: 'Or drag products into the room.',
  emptyReadOnly: 'Nothing has been placed in this room.',

  hints: {
    add: 'Drag a product into the room, or tap it to add it.',
    move: 'Drag an item to move it. It turns to the nearest wall.',
    stack: 'Tap again to select what sits on it.',
    tile: 'Drag a tile onto the floor or a wall.',
    zoom: 'Pinch to zoom. Drag the floor to move around.',
  },

  drawer: {
    search: 'Search products',
    closeSearch: 'Close search',
    noMatches: query =>
      `Nothing matches “${query}”. Try a name, code or supplier.`,
    addHint: 'Adds it to the room',
    tileTitle: name => `Where does ${name} go?`,
    floor: 'Floor',
    everyWall: 'Every wall',
    wall: label => `Wall ${label}`,
    floorTiled: name => `Floor tiled in ${name}.`,
    wallTiled: (label, name) => `Wall ${label} tiled in ${name}.`,
    wallsTiled: name => `Every wall tiled in ${name}.`,
    formatSize: (widthMm, depthMm) => `${widthMm}×${depthMm}`,
    formatHeight: heightMm =>
      heightMm === null ? 'to ceiling' : `${heightMm} high`,
  },

  obstacles: {
    pipeBox: 'Pipe box',
    lowBoxing: 'Low boxing',
    cisternBoxing: 'Cistern boxing',
    halfHeightWall: 'Half-height wall',
    partitionWall: 'Partition wall',
  },

  panel: {
    obstacleTitle: 'Boxing',
    obstacleSubtitle: 'Not priced. It takes the tiles of the wall behind it.',
    width: 'Width',
    depth: 'Depth',
    height: 'Height',
    fromLeftWall: 'From left wall',
    fromBackWall: 'From back wall',
    aboveFloor: 'Above floor',
    childOffset: parent => `Along the ${NOUNS[parent]}`,
    rotation: 'Rotation',
    formatRotation: rotation => `${rotation}°`,
    finish: 'Finish',
    mirror: 'Flip',
    mirrorLabel: 'Flip left to right',
    swap: 'Swap',
    swapLabel: 'Swap product',
    swapTitle: item => `Swap the ${NOUNS[item]}`,
    detach: parent => `Separate from the ${NOUNS[parent]}`,
    doorOverWcZone: 'The door swings into the space in front of the WC.',
    specialSize: ({widthMm, depthMm, heightMm}) =>
      `Ordered as a special size. The standard size is ${widthMm} × ${depthMm} × ${heightMm}.`,
    resetSize: 'Use the standard size',
    removedChildren: items =>
      `Also removed: ${items.map(item => NOUNS[item]).join(', ')}. Undo brings ${items.length === 1 ? 'it' : 'them'} back.`,
  },

  overview: {
    title: 'Your design',
    formatRoom: (areaMm2, itemCount) =>
      `${(areaMm2 / 1e6).toFixed(2)} m² · ${itemCount === 1 ? '1 item' : `${itemCount} items`}`,
    formatIssueCount: count => `${count} to check`,
    nextStep: 'Next step',
    designCheck: 'Design check',
    noIssues: 'Everything fits, with room to use it.',
    parts: 'Parts so far',
    noParts: 'Products and tiles are listed and priced here as you add them.',
    subtotal: 'Parts subtotal',
    share: 'Share the plan',
    steps: {
      furnish: {
        title: 'Furnish the room',
        message: 'Start with the bath or shower, then add the WC and basin.',
      },
      resolve: {
        title: 'Fix what is outlined in red',
        message: 'The quote can’t be finalised until everything fits.',
      },
      tile: {
        title: 'Tile the floor and walls',
        message: 'Choose a ready-made look, or pick each tile yourself.',
        action: 'Open tiling',
      },
      present: {
        title: 'Show the customer',
        message: 'Walk through the room together and capture an image.',
        action: 'See it in 3D',
      },
    },
  },

  refusals: {
    item: (item, other) =>
      `The ${NOUNS[item]} can’t go there: ${item === other ? 'another' : 'the'} ${NOUNS[other]} is in the way.`,
    wall: item => `The ${NOUNS[item]} doesn’t fit between the walls like that.`,
    ceiling: item => `The ${NOUNS[item]} would go through the ceiling.`,
    noSpace: item =>
      `There’s no free space for this ${NOUNS[item]}. Try a smaller one, or move something first.`,
    noTapProduct: () => 'Add a tap to your catalogue first.',
    needsParent: item =>
      item === 'tap'
        ? 'Add a basin or bath for this tap first.'
        : 'Add a bath for this screen first.',
  },

  conflicts: {
    item: (item, other) =>
      `The ${NOUNS[item]} overlaps ${item === other ? 'another' : 'the'} ${NOUNS[other]}. Move one of them.`,
    wall: item =>
      `The ${NOUNS[item]} goes through a wall. Move it, or choose a smaller one.`,
    ceiling: item =>
      `The ${NOUNS[item]} goes through the ceiling. Lower it, or reduce its height.`,
    opening: type => `A ${type} no longer fits its wall.`,
    showItem: item => `Select the ${NOUNS[item]}`,
    editRoom: 'Edit the room',
  },

  warnings: {
    doorHitsItem: item => `The door swings into the ${NOUNS[item]}.`,
    coversDoor: item => `The ${NOUNS[item]} is in the doorway.`,
    coversWindow: item => `The ${NOUNS[item]} covers the window.`,
    clearanceBlocked: (item, other, {widthMm, depthMm}) =>
      `${other ? `The ${NOUNS[other]}` : 'A wall'} cuts into the ${widthMm} × ${depthMm} space in front of the ${NOUNS[item]}.`,
    noTap: item => `No tap is quoted for the ${NOUNS[item]}.`,
  },

  remedies: {
    swapHinge: () => 'Hinge it on the other side',
    openOutwards: () => 'Open it outwards',
    moveItem: item => `Move the ${NOUNS[item]} clear`,
    addTap: 'Add a tap',
  },
};
