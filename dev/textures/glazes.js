import {createRandom, sampleFractal, sampleNoise} from './noise';
import {
  createRaster,
  mixColours,
  parseColour,
  scaleColour,
  scatterChips,
} from './raster';

/** A glaze runs from thinColour, where the body shows through, to thickColour, where it pools. */
export function paintGlaze({thinColour, thickColour, speckCount = 0, seed}) {
  const [thin, thick] = [thinColour, thickColour].map(parseColour);
  const raster = createRaster((u, v) => {
    const flowV = v + 0.025 * sampleFractal(u, v, [4, 4], 3, seed);
    const thickness =
      0.5 +
      0.4 * sampleFractal(u, flowV, [3, 6], 6, seed + 1, 0.52) +
      0.05 * sampleFractal(u, flowV, [8, 60], 3, seed + 2);
    return scaleColour(
      mixColours(thin, thick, thickness),
      1 + 0.004 * sampleNoise(u, v, 300, 300, seed + 3),
    );
  });
  return scatterChips(raster, createRandom(seed + 4), {
    count: speckCount,
    radiiPx: [0.5, 1.8],
    colours: [thinColour, thickColour],
    opacity: 0.8,
  });
}
