import {PAINT_COLOURS} from 'domain/catalogue/paints';
import {GROUT_COLOURS} from 'domain/tiling/appearance';

const HALF_HEIGHT_MM = 1200;

/**
 * `floor`, `walls` and `wetWalls` are a tile shape id with tile area fields.
 * `wetWalls` goes to the ceiling around the bath and shower, over `walls`.
 */
export const STYLE_PRESETS = [
  {
    id: 'spa',
    floor: {shapeId: 'tileLimestone'},
    walls: {
      shapeId: 'tileSageGloss',
      layout: 'brickBond',
      toHeightMm: HALF_HEIGHT_MM,
    },
    wetWalls: {shapeId: 'tileSageGloss', layout: 'brickBond'},
    paintColour: PAINT_COLOURS.chalk,
    finishes: {furniture: 'naturalOak', metal: 'brushedNickel'},
  },
  {
    id: 'hotel',
    floor: {shapeId: 'tileCalacatta', jointMm: 2},
    walls: {shapeId: 'tileCalacatta', jointMm: 2},
    wetWalls: null,
    paintColour: PAINT_COLOURS.chalk,
    finishes: {furniture: 'walnut', metal: 'brushedBrass'},
  },
  {
    id: 'townhouse',
    floor: {shapeId: 'tileSlate', layout: 'brickBond'},
    walls: {
      shapeId: 'tileMetroWhite',
      layout: 'brickBond',
      toHeightMm: HALF_HEIGHT_MM,
      groutColour: GROUT_COLOURS.grey,
    },
    wetWalls: {
      shapeId: 'tileMetroWhite',
      layout: 'brickBond',
      groutColour: GROUT_COLOURS.grey,
    },
    paintColour: PAINT_COLOURS.mist,
    finishes: {furniture: 'navy', metal: 'chrome'},
  },
  {
    id: 'botanical',
    floor: {shapeId: 'tileTerrazzo'},
    walls: {
      shapeId: 'tileEmeraldGlaze',
      orientation: 'vertical',
      toHeightMm: HALF_HEIGHT_MM,
    },
    wetWalls: {shapeId: 'tileEmeraldGlaze', orientation: 'vertical'},
    paintColour: PAINT_COLOURS.chalk,
    finishes: {furniture: 'naturalOak', metal: 'brushedBrass'},
  },
  {
    id: 'loft',
    floor: {shapeId: 'tileOakPlank', layout: 'herringbone', jointMm: 2},
    walls: {
      shapeId: 'tileConcrete',
      jointMm: 2,
      groutColour: GROUT_COLOURS.grey,
    },
    wetWalls: null,
    paintColour: PAINT_COLOURS.pebble,
    finishes: {furniture: 'mattWhite', metal: 'mattBlack'},
  },
  {
    id: 'riad',
    floor: {shapeId: 'tileTerracotta'},
    walls: {
      shapeId: 'tileBlushZellige',
      jointMm: 2,
      toHeightMm: HALF_HEIGHT_MM,
    },
    wetWalls: {shapeId: 'tileBlushZellige', jointMm: 2},
    paintColour: PAINT_COLOURS.linen,
    finishes: {furniture: 'walnut', metal: 'brushedBrass'},
  },
];
