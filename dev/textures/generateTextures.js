/**
 * Paints the seamless textures of the generic tiles into src/assets/textures.
 * Usage: npm run textures [-- shapeId ...]
 */
import path from 'node:path';
import sharp from 'sharp';
import {getShapeById} from 'domain/catalogue/shapes';
import {paintGlaze} from './glazes';
import {paintCalacatta, paintCarrara} from './marbles';
import {RASTER_SIZE_PX, matchMeanColour} from './raster';
import {
  paintConcrete,
  paintLimestone,
  paintSlate,
  paintTerracotta,
  paintTerrazzo,
} from './stones';
import {paintOakPlank} from './wood';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/textures');

const PAINTERS = {
  tileWhiteGloss: () =>
    paintGlaze({thinColour: '#F3F2EE', thickColour: '#EFEEEA', seed: 200}),
  tileCarrara: paintCarrara,
  tileCalacatta: paintCalacatta,
  tileLimestone: paintLimestone,
  tileSlate: paintSlate,
  tileConcrete: paintConcrete,
  tileTerrazzo: paintTerrazzo,
  tileOakPlank: paintOakPlank,
  tileMetroWhite: () =>
    paintGlaze({thinColour: '#F7F6F2', thickColour: '#F0EFEB', seed: 210}),
  tileSageGloss: () =>
    paintGlaze({
      thinColour: '#A6BAA7',
      thickColour: '#94AC99',
      speckCount: 1200,
      seed: 220,
    }),
  tileEmeraldGlaze: () =>
    paintGlaze({
      thinColour: '#31745C',
      thickColour: '#114235',
      speckCount: 1800,
      seed: 230,
    }),
  tileNavyGlaze: () =>
    paintGlaze({
      thinColour: '#38587A',
      thickColour: '#182B45',
      speckCount: 1800,
      seed: 240,
    }),
  tileBlushZellige: () =>
    paintGlaze({
      thinColour: '#E9CCBC',
      thickColour: '#D09F8D',
      speckCount: 4000,
      seed: 250,
    }),
  tileTerracotta: paintTerracotta,
};

async function generateTextures(shapeIds) {
  for (const shapeId of shapeIds) {
    const pixels = matchMeanColour(
      PAINTERS[shapeId](),
      getShapeById(shapeId).colour,
    );
    const outputPath = path.join(OUTPUT_DIRECTORY, `${shapeId}.jpg`);
    await sharp(pixels, {
      raw: {width: RASTER_SIZE_PX, height: RASTER_SIZE_PX, channels: 3},
    })
      .jpeg({quality: 88})
      .toFile(outputPath);
    console.log(path.relative(process.cwd(), outputPath));
  }
}

const requestedIds = process.argv.slice(2);
generateTextures(
  requestedIds.length > 0 ? requestedIds : Object.keys(PAINTERS),
);
