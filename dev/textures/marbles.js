import {
  sampleCellBorder,
  sampleFractal,
  sampleNoise,
  smoothStep,
} from './noise';
import {createRaster, mixColours, parseColour, scaleColour} from './raster';

/** Shears by a whole period, so that veins run diagonally and still wrap. */
function warpPoint(u, v, strength, seed) {
  return [
    u + strength * sampleFractal(u, v, [3, 3], 7, seed, 0.55),
    v + u + strength * sampleFractal(u, v, [3, 3], 7, seed + 1, 0.55),
  ];
}

/** Returns {core, halo} of a branching vein network that swells and fades along its length. */
function sampleVeins([u, v], {frequencies, width, presence, seed}) {
  const distance = sampleCellBorder(u, v, frequencies, seed);
  const strength = smoothStep(
    -0.45,
    0.6,
    sampleFractal(
      u,
      v,
      frequencies.map(value => value + 1),
      3,
      seed + 2,
    ) + presence,
  );
  const swell = 2 ** (1.7 * sampleFractal(u, v, [5, 7], 4, seed + 3, 0.6));
  const localWidth = width * swell * (0.25 + 0.75 * strength);
  return {
    distance: distance / localWidth,
    core: strength * Math.exp(-((distance / localWidth) ** 2)),
    halo: strength * Math.exp(-distance / (5 * localWidth)),
  };
}

export function paintCarrara() {
  const ground = parseColour('#F3F2EF');
  const cloud = parseColour('#C9CBCD');
  const vein = parseColour('#868B91');
  return createRaster((u, v) => {
    const point = warpPoint(u, v, 0.045, 1);
    const main = sampleVeins(point, {
      frequencies: [2, 5],
      width: 0.011,
      presence: 0,
      seed: 10,
    });
    const fine = sampleVeins(warpPoint(u, v, 0.035, 3), {
      frequencies: [6, 12],
      width: 0.02,
      presence: -0.2,
      seed: 20,
    });
    const mottle = sampleFractal(...point, [14, 26], 5, 5, 0.68);
    const cloudiness = smoothStep(
      -0.7,
      1.1,
      sampleFractal(...point, [2, 5], 5, 6, 0.6),
    );
    const clouded = mixColours(
      ground,
      cloud,
      (0.4 * cloudiness + 0.5 * main.halo + 0.35 * fine.halo) *
        (1 + 0.6 * mottle),
    );
    const veined = mixColours(
      clouded,
      vein,
      (0.55 * main.core + 0.3 * fine.core) * (1 + 0.5 * mottle),
    );
    return scaleColour(veined, 1 + 0.008 * sampleNoise(u, v, 400, 400, 7));
  });
}

export function paintCalacatta() {
  const ground = parseColour('#F8F6F1');
  const cloud = parseColour('#D8D3CA');
  const vein = parseColour('#98938C');
  const gold = parseColour('#B8975F');
  return createRaster((u, v) => {
    const point = warpPoint(u, v, 0.05, 31);
    const main = sampleVeins(point, {
      frequencies: [1, 3],
      width: 0.02,
      presence: 0.25,
      seed: 44,
    });
    const fine = sampleVeins(warpPoint(u, v, 0.04, 33), {
      frequencies: [3, 7],
      width: 0.007,
      presence: -0.15,
      seed: 50,
    });
    const mottle = sampleFractal(...point, [20, 44], 5, 35, 0.7);
    const cloudiness = smoothStep(
      0,
      1.2,
      sampleFractal(...point, [2, 4], 5, 36, 0.6),
    );
    const rim =
      main.halo *
      Math.exp(-(((main.distance - 1.1 + 0.5 * mottle) / 0.3) ** 2));
    const clouded = mixColours(
      ground,
      cloud,
      (0.25 * cloudiness + 0.4 * main.halo + 0.25 * fine.halo) *
        (1 + 0.5 * mottle),
    );
    const veined = mixColours(
      clouded,
      vein,
      main.core * (0.55 + 0.35 * mottle) + 0.4 * fine.core,
    );
    return mixColours(
      veined,
      gold,
      rim * (0.45 + 0.7 * sampleNoise(...point, 4, 6, 37)) + 0.15 * fine.core,
    );
  });
}
