import {Color, MathUtils} from 'three';
import {TEXTURES} from 'assets/textures';
import {FINISHES} from 'domain/catalogue/finishes';
import {PAINT_COLOURS} from 'domain/catalogue/paints';
import {getShapeById} from 'domain/catalogue/shapes';
import {getTileAppearance} from 'domain/tiling/appearance';
import {getTileSize} from 'domain/tiling/tileProduct';
import {METRES_PER_MM} from '../geometry/patch';
import {BLACK_ALBEDO, WHITE_ALBEDO} from '../surface/surfaceChunk';

const MISSING_PHOTO_COLOUR = '#B4B4B4';
const PHOTO_REPEAT_MM = 600;

const ROUGHNESS_BY_SHEEN = {
  gloss: 0.09,
  polished: 0.11,
  satin: 0.32,
  matt: 0.55,
};
const ROUGHNESS_BY_MATERIAL = {
  ceramic: 0.07,
  resin: 0.42,
  wood: 0.48,
  paint: 0.44,
  metal: 0.3,
};

/** Reflectance at normal incidence, which differs from a swatch's colour. */
const METALS = {
  chrome: {colour: [0.74, 0.76, 0.78], roughness: 0.06},
  brushedBrass: {colour: [0.78, 0.58, 0.3], roughness: 0.3},
  brushedNickel: {colour: [0.62, 0.59, 0.53], roughness: 0.32},
};

const GRAIN_SHAPE_ID = 'tileOakPlank';

/** Darker than the swatches, which show the wood under light. */
const WOODS = {
  naturalOak: {colour: '#CBA67A', contrast: 1.25},
  walnut: {colour: '#755038', contrast: 2.2},
};

function toAlbedo(hexColour) {
  return new Color(hexColour)
    .toArray()
    .map(channel => MathUtils.lerp(BLACK_ALBEDO, WHITE_ALBEDO, channel));
}

function defineMaterial(fields) {
  return {
    kind: 'opaque',
    roughness: 0.5,
    metalness: 0,
    emission: [0, 0, 0],
    pattern: {},
    ...fields,
  };
}

function defineOpaque(hexColour, roughness, pattern = {}) {
  return defineMaterial({colour: toAlbedo(hexColour), roughness, pattern});
}

/** `matrix` maps metres on the surface to texture coordinates, in column order. */
function getRepeatingTexture({source, sizeMm}) {
  const scale = 1 / (sizeMm * METRES_PER_MM);
  return {source, matrix: [scale, 0, 0, scale], isSeamless: true};
}

/** Every wood recolours the oak plank's grain, so that they share one texture layer. */
function createWoodMaterial(finishId) {
  const {colour, contrast} = WOODS[finishId];
  const texture = {
    ...getRepeatingTexture(TEXTURES[GRAIN_SHAPE_ID]),
    meanColour: toAlbedo(getShapeById(GRAIN_SHAPE_ID).colour),
    contrast,
  };
  return defineOpaque(colour, ROUGHNESS_BY_MATERIAL.wood, {texture});
}

function createFinishMaterial(finishId) {
  const {material, colour} = FINISHES[finishId];
  if (material === 'metal') {
    return defineMaterial({...METALS[finishId], metalness: 1});
  }
  return material === 'wood'
    ? createWoodMaterial(finishId)
    : defineOpaque(colour, ROUGHNESS_BY_MATERIAL[material]);
}

const PILE = {slope: 0.4, wavelength: 0.0025, mottle: 0.09};

/** The material of each slot that does not depend on the item or the lighting. */
const SLOT_MATERIALS = {
  ceramic: createFinishMaterial('white'),
  timber: createFinishMaterial('naturalOak'),
  worktop: defineOpaque('#F6F5F2', 0.2, {
    relief: {slope: 0, wavelength: 0.006, mottle: 0.04},
  }),
  glass: defineMaterial({
    kind: 'glass',
    colour: [0.955, 0.985, 0.972],
    roughness: 0,
  }),
  glassEdge: defineOpaque('#7FA79A', 0.12),
  mirror: defineMaterial({
    kind: 'mirror',
    colour: [0.9, 0.92, 0.91],
    roughness: 0,
    metalness: 1,
  }),
  recess: defineOpaque('#1B1A19', 0.9),
  rubber: defineOpaque('#2A2A2B', 0.45),
  joinery: defineOpaque('#FAF9F6', 0.36),
  ceiling: defineOpaque('#FDFCFA', 0.9),
  screed: defineOpaque('#BDB9B1', 0.85, {
    relief: {slope: 0, wavelength: 0.2, mottle: 0.1},
  }),
  paper: defineOpaque('#F7F4EC', 0.9),
  towel: defineOpaque('#F6F3EC', 1, {relief: PILE}),
  handTowel: defineOpaque('#B7A28C', 1, {relief: PILE}),

  amberGlass: defineOpaque('#5A2A0C', 0.08),
  stoneware: defineOpaque('#D8CBB8', 0.6, {
    relief: {slope: 0.1, wavelength: 0.003, mottle: 0.12},
  }),
  foliage: {
    ...defineOpaque('#62864E', 0.42, {
      relief: {slope: 0, wavelength: 0.05, mottle: 0.6},
    }),
    isTwoSided: true,
  },
};

/** Returns the material of a fixed slot or of a finish id. */
export function getNamedMaterial(name) {
  return {name, ...(SLOT_MATERIALS[name] ?? createFinishMaterial(name))};
}

export function createPaintMaterial(hexColour) {
  return {
    name: 'paint',
    ...defineOpaque(hexColour ?? PAINT_COLOURS.chalk, 0.7),
  };
}

export function createEmissiveMaterial(name, emission, pattern = {}) {
  return defineMaterial({
    name,
    kind: 'emissive',
    colour: [0, 0, 0],
    emission,
    pattern,
  });
}

/** A chosen finish takes precedence over the product's own photo or colour. */
export function createItemMaterial({finish, placement, product}, textureUris) {
  const finishMaterial = getNamedMaterial(finish);
  if (placement.finish === finish || !(product.textureUrl || product.colour)) {
    return finishMaterial;
  }
  const uri = textureUris[product.id];
  return {
    ...finishMaterial,
    name: `product ${product.id}`,
    colour: toAlbedo(product.colour ?? MISSING_PHOTO_COLOUR),
    pattern: uri
      ? {texture: getRepeatingTexture({source: {uri}, sizeMm: PHOTO_REPEAT_MM})}
      : {},
  };
}

/** A photo shows one whole tile, so it spans the tile exactly. */
function getPhotoTexture(uri, product, isRotated) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const scaleX = 1 / (tileWidthMm * METRES_PER_MM);
  const scaleY = 1 / (tileHeightMm * METRES_PER_MM);
  return {
    source: {uri},
    matrix: isRotated ? [0, scaleY, -scaleX, 0] : [scaleX, 0, 0, scaleY],
    isSeamless: false,
  };
}

/**
 * @param {{uAxis: number[], vAxis: number[]}} axes The world directions of the
 *   pattern's coordinates, which the region's uvs hold.
 */
export function createTileMaterial(
  {id, product, groutColour, pattern},
  axes,
  textureUris,
) {
  const {
    colour,
    textureId,
    imageId,
    isPhotoRotated,
    sheen,
    toneVariation,
    waviness,
  } = getTileAppearance(product);
  const uri = textureUris[product.id];
  const genericTexture = textureId
    ? getRepeatingTexture(TEXTURES[textureId])
    : null;
  return {
    name: `tiles ${id}`,
    ...defineOpaque(colour, ROUGHNESS_BY_SHEEN[sheen], {
      texture: uri
        ? getPhotoTexture(uri, product, isPhotoRotated)
        : genericTexture,
      relief: {slope: 0.085 * waviness, wavelength: 0.045, mottle: 0},
      tiles: {
        ...axes,
        isHerringbone: pattern.layout === 'herringbone',
        length: pattern.lengthMm * METRES_PER_MM,
        width: pattern.widthMm * METRES_PER_MM,
        joint: pattern.jointMm * METRES_PER_MM,
        rowShift: pattern.rowShift,
        groutColour: toAlbedo(groutColour),
        toneVariation: imageId && !uri ? 0 : toneVariation,
        tilt: 0.006 + 0.04 * waviness,
      },
    }),
  };
}
