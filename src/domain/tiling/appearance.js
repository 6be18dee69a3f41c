import {getShape} from 'domain/catalogue/shapes';
import {getTextureImageId} from 'domain/imageFiles';
import {getTileSize} from './tileProduct';

const MISSING_TEXTURE_COLOUR = '#B4B4B4';

const MACHINE_MADE_RELIEF = {toneVariation: 0.015, waviness: 0.1};

const RELIEF_BY_SHAPE_ID = {
  tileCarrara: {toneVariation: 0.025, waviness: 0},
  tileCalacatta: {toneVariation: 0.01, waviness: 0},
  tileLimestone: {toneVariation: 0.04, waviness: 0.15},
  tileSlate: {toneVariation: 0.14, waviness: 0.8},
  tileConcrete: {toneVariation: 0.04, waviness: 0.1},
  tileTerrazzo: {toneVariation: 0.015, waviness: 0},
  tileOakPlank: {toneVariation: 0.12, waviness: 0.1},
  tileMetroWhite: {toneVariation: 0.015, waviness: 0.25},
  tileSageGloss: {toneVariation: 0.04, waviness: 0.25},
  tileEmeraldGlaze: {toneVariation: 0.25, waviness: 0.7},
  tileNavyGlaze: {toneVariation: 0.22, waviness: 0.7},
  tileBlushZellige: {toneVariation: 0.11, waviness: 1},
  tileTerracotta: {toneVariation: 0.14, waviness: 0.5},
};

export const GROUT_COLOURS = {
  white: '#FAF9F6',
  ivory: '#E6DCC8',
  grey: '#B4B7BA',
  charcoal: '#4A535C',
};

/**
 * Describes how a tile product looks. A product's own photo (`imageId`) or
 * colour replaces the generic texture (`textureId`) of its shape.
 * `toneVariation` is the fraction by which brightness differs between tiles;
 * `waviness` runs from 0 (flat) to 1 (handmade).
 */
export function getTileAppearance(product) {
  const shape = getShape(product);
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const imageId = getTextureImageId(product);
  const isGeneric = !imageId && !product.colour;
  return {
    colour: product.colour ?? (imageId ? MISSING_TEXTURE_COLOUR : shape.colour),
    textureId: isGeneric ? shape.id : null,
    imageId,
    isPhotoRotated: tileHeightMm > tileWidthMm,
    sheen: shape.sheen,
    ...(RELIEF_BY_SHAPE_ID[shape.id] ?? MACHINE_MADE_RELIEF),
  };
}

/** Returns the mean of the sRGB channels of '#RRGGBB', from 0 to 1. */
export function getBrightness(colour) {
  const value = parseInt(colour.slice(1), 16);
  return ((value >> 16) + ((value >> 8) & 255) + (value & 255)) / (3 * 255);
}

/** Returns the entry of GROUT_COLOURS whose brightness is nearest to that of colour. */
export function findNearestGroutColour(colour) {
  const getDifference = groutColour =>
    Math.abs(getBrightness(groutColour) - getBrightness(colour));
  return Object.values(GROUT_COLOURS).sort(
    (a, b) => getDifference(a) - getDifference(b),
  )[0];
}
