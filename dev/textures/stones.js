import {
  createRandom,
  hashIntegers,
  sampleFractal,
  sampleNoise,
  smoothStep,
} from './noise';
import {
  RASTER_SIZE_PX,
  createRaster,
  mixColours,
  parseColour,
  scaleColour,
  scatterChips,
} from './raster';

function sampleGrit(u, v, seed) {
  return sampleFractal(u, v, [220, 220], 2, seed, 0.9);
}

export function paintLimestone() {
  const [light, dark] = ['#E7E0D2', '#CFC2AB'].map(parseColour);
  const raster = createRaster((u, v) => {
    const bedV = v + 0.03 * sampleFractal(u, v, [3, 3], 4, 1);
    const tone =
      0.45 +
      0.2 * sampleFractal(u, bedV, [2, 6], 7, 2, 0.7) +
      0.17 * sampleFractal(u, v, [24, 28], 4, 3, 0.7);
    return scaleColour(
      mixColours(light, dark, tone),
      1 + 0.016 * sampleGrit(u, v, 4),
    );
  });
  const random = createRandom(5);
  scatterChips(raster, random, {
    count: 900,
    radiiPx: [1.5, 6],
    colours: ['#F1ECE1', '#F1ECE1', '#BFB096'],
    opacity: 0.42,
  });
  return scatterChips(raster, random, {
    count: 7000,
    radiiPx: [0.4, 1.7],
    colours: ['#A8987C', '#F5F1E8', '#B9A98D'],
    opacity: 0.55,
  });
}

export function paintSlate() {
  const [dark, light, rust] = ['#383D42', '#5B6166', '#5F5A52'].map(
    parseColour,
  );
  const layerCount = 4.5;
  return createRaster((u, v) => {
    const warpedV = v + 0.02 * sampleFractal(u, v, [4, 4], 5, 11, 0.55);
    // Riven slate splits into terraces, each with a pale broken edge.
    const height = layerCount * sampleFractal(u, warpedV, [2, 6], 7, 12, 0.52);
    const layer = Math.floor(height);
    const terrace =
      0.2 * (hashIntegers(layer, 0, 13) - 0.5) + 0.1 * (height - layer - 0.5);
    const edge =
      smoothStep(0.82, 1, height - layer) *
      smoothStep(-0.3, 0.6, sampleNoise(u, v, 9, 12, 14));
    const streaks = sampleFractal(u, warpedV, [10, 50], 4, 15, 0.75);
    const tone =
      0.4 +
      terrace +
      0.2 * edge +
      0.1 * streaks +
      0.15 * sampleFractal(u, v, [2, 3], 3, 16);
    const colour = mixColours(
      mixColours(dark, light, tone),
      rust,
      0.3 * smoothStep(0.2, 1, sampleFractal(u, warpedV, [2, 5], 5, 17, 0.6)),
    );
    return scaleColour(colour, 1 + 0.04 * sampleGrit(u, v, 18));
  });
}

export function paintConcrete() {
  const [light, dark] = ['#C2C0BB', '#9E9C98'].map(parseColour);
  const raster = createRaster((u, v) => {
    const warpedU = u + 0.04 * sampleFractal(u, v, [4, 4], 5, 21, 0.6);
    const warpedV = v + 0.04 * sampleFractal(u, v, [4, 4], 5, 22, 0.6);
    const trowelMarks = smoothStep(
      0.1,
      0.35,
      sampleFractal(warpedU, warpedV, [4, 7], 6, 23, 0.68),
    );
    const tone =
      0.5 +
      0.22 * sampleFractal(u, v, [3, 3], 8, 24, 0.72) -
      0.11 * trowelMarks;
    return scaleColour(
      mixColours(light, dark, tone),
      1 + 0.02 * sampleGrit(u, v, 25),
    );
  });
  return scatterChips(raster, createRandom(26), {
    count: 2200,
    radiiPx: [0.4, 1.9],
    colours: ['#74726E', '#74726E', '#D6D4CF'],
    opacity: 0.6,
  });
}

export function paintTerrazzo() {
  const cement = parseColour('#ECE6DC');
  const raster = createRaster((u, v) =>
    scaleColour(
      cement,
      1 +
        0.008 * sampleFractal(u, v, [6, 6], 4, 31) +
        0.015 * sampleGrit(u, v, 32),
    ),
  );
  const random = createRandom(33);
  const paleColours = ['#F7F4EE', '#F7F4EE', '#D9CBB6', '#CFC8BD', '#E3D2BE'];
  const accentColours = ['#C48A6A', '#D9AE94', '#98A596', '#A9A49C', '#CDB088'];
  const chipOptions = {
    occupancy: new Uint8Array(RASTER_SIZE_PX ** 2),
    getShade: (u, v) => 1 + 0.035 * sampleFractal(u, v, [40, 60], 3, 34, 0.7),
  };
  const colours = [...paleColours, ...accentColours];
  scatterChips(raster, random, {
    ...chipOptions,
    count: 170,
    radiiPx: [13, 27],
    colours,
  });
  scatterChips(raster, random, {
    ...chipOptions,
    count: 1500,
    radiiPx: [5, 12],
    colours: [...colours, ...paleColours, '#6A6965'],
  });
  return scatterChips(raster, random, {
    ...chipOptions,
    count: 14000,
    radiiPx: [1, 4],
    colours: [...colours, ...paleColours, '#77746F'],
  });
}

export function paintTerracotta() {
  const [fired, clay, bloom] = ['#A65B3D', '#C98059', '#D9AE8C'].map(
    parseColour,
  );
  const raster = createRaster((u, v) => {
    const colour = mixColours(
      fired,
      clay,
      0.5 + 0.33 * sampleFractal(u, v, [3, 4], 8, 41, 0.64),
    );
    const bloomAmount =
      0.3 * smoothStep(0, 1.2, sampleFractal(u, v, [4, 7], 7, 42, 0.75));
    return scaleColour(
      mixColours(colour, bloom, bloomAmount),
      1 + 0.025 * sampleGrit(u, v, 43),
    );
  });
  return scatterChips(raster, createRandom(44), {
    count: 2600,
    radiiPx: [0.5, 2.2],
    colours: ['#74402B', '#E3C3A4'],
    opacity: 0.55,
  });
}
