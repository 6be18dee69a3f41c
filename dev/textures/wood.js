import {
  hashIntegers,
  sampleFractal,
  sampleNoise,
  smoothStep,
  wrapIndex,
} from './noise';
import {createRaster, mixColours, parseColour, scaleColour} from './raster';

/**
 * Growth rings are the contours of a ramp along v plus stretched noise; where
 * the noise cancels the ramp they close into the arches of flat-sawn timber.
 */
function paintWood({lightColour, darkColour, ringCount, figure, seed}) {
  const [light, dark] = [lightColour, darkColour].map(parseColour);
  return createRaster((u, v) => {
    const grainV = v + 0.006 * sampleFractal(u, v, [2, 5], 3, seed);
    const ringPosition =
      ringCount *
        (grainV + figure * sampleFractal(u, grainV, [1, 7], 2, seed + 1, 0.3)) +
      0.16 * sampleFractal(u, grainV, [14, 170], 2, seed + 2);
    const ringIndex = Math.floor(ringPosition);
    const ringFraction = ringPosition - ringIndex;
    const ringStrength =
      0.45 + 0.55 * hashIntegers(wrapIndex(ringIndex, ringCount), 0, seed + 3);
    const latewood =
      ringStrength *
      smoothStep(0.3, 0.88, ringFraction) *
      smoothStep(1, 0.88, ringFraction);
    const pores = smoothStep(
      0.15,
      0.8,
      sampleNoise(u, grainV, 46, 470, seed + 4),
    );
    const tone =
      0.24 +
      0.3 * latewood +
      0.3 * pores * (0.35 + latewood) +
      0.17 * sampleFractal(u, grainV, [1, 11], 3, seed + 5, 0.6) +
      0.11 * sampleFractal(u, grainV, [4, 110], 3, seed + 6, 0.7);
    return scaleColour(
      mixColours(light, dark, tone),
      1 + 0.012 * sampleNoise(u, v, 160, 420, seed + 7),
    );
  });
}

export function paintOakPlank() {
  return paintWood({
    lightColour: '#DBB98C',
    darkColour: '#8F6840',
    ringCount: 72,
    figure: 0.11,
    seed: 100,
  });
}
