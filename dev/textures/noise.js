/** Seeded noise that repeats with period 1 in u and v, so textures are seamless. */

const GRADIENT_COUNT = 256;
const GRADIENTS = Array.from({length: GRADIENT_COUNT}, (_, index) => {
  const angle = (2 * Math.PI * index) / GRADIENT_COUNT;
  return {x: Math.cos(angle), y: Math.sin(angle)};
});

/** Returns a pseudo-random number in [0, 1) for three integers. */
export function hashIntegers(x, y, seed) {
  let state =
    Math.imul(x, 0x27d4eb2d) ^
    Math.imul(y, 0x165667b1) ^
    Math.imul(seed, 0x9e3779b1);
  state = Math.imul(state ^ (state >>> 15), 0x85ebca6b);
  state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
  return ((state ^ (state >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed) {
  let callCount = 0;
  return () => hashIntegers(callCount++, 0, seed);
}

export function wrapIndex(index, period) {
  return ((index % period) + period) % period;
}

export function interpolateValue(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function smoothStep(start, end, value) {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Gradient noise in about [-1, 1], with integer frequencies along u and v. */
export function sampleNoise(u, v, frequencyU, frequencyV, seed) {
  const x = u * frequencyU + hashIntegers(seed, 1, 7);
  const y = v * frequencyV + hashIntegers(seed, 2, 7);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleCorner = (cornerX, cornerY) => {
    const hash = hashIntegers(
      wrapIndex(cornerX, frequencyU),
      wrapIndex(cornerY, frequencyV),
      seed,
    );
    const gradient = GRADIENTS[Math.floor(hash * GRADIENT_COUNT)];
    return gradient.x * (x - cornerX) + gradient.y * (y - cornerY);
  };
  const weightX = smoothStep(0, 1, x - column);
  const top = interpolateValue(
    sampleCorner(column, row),
    sampleCorner(column + 1, row),
    weightX,
  );
  const bottom = interpolateValue(
    sampleCorner(column, row + 1),
    sampleCorner(column + 1, row + 1),
    weightX,
  );
  return 1.5 * interpolateValue(top, bottom, smoothStep(0, 1, y - row));
}

/** Sums octaves of gradient noise; a higher gain is rougher. */
export function sampleFractal(
  u,
  v,
  [frequencyU, frequencyV],
  octaveCount,
  seed,
  gain = 0.5,
) {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum +=
      gain ** octave *
      sampleNoise(
        u,
        v,
        frequencyU << octave,
        frequencyV << octave,
        seed * 31 + octave,
      );
  }
  return sum;
}

/** Returns the distance, in cells, to the nearest border of a Voronoi diagram. */
export function sampleCellBorder(u, v, [frequencyU, frequencyV], seed) {
  const x = u * frequencyU;
  const y = v * frequencyV;
  const sites = [];
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (
      let column = Math.floor(x) - 1;
      column <= Math.floor(x) + 1;
      column++
    ) {
      const cell = [wrapIndex(column, frequencyU), wrapIndex(row, frequencyV)];
      const siteX = column + 0.1 + 0.8 * hashIntegers(...cell, seed) - x;
      const siteY = row + 0.1 + 0.8 * hashIntegers(...cell, seed + 1) - y;
      sites.push({
        x: siteX,
        y: siteY,
        squaredDistance: siteX * siteX + siteY * siteY,
      });
    }
  }
  const nearest = sites.reduce((best, site) =>
    site.squaredDistance < best.squaredDistance ? site : best,
  );
  let distance = Infinity;
  for (const site of sites) {
    if (site !== nearest) {
      const separation = Math.sqrt(
        (site.x - nearest.x) ** 2 + (site.y - nearest.y) ** 2,
      );
      distance = Math.min(
        distance,
        (site.squaredDistance - nearest.squaredDistance) / (2 * separation),
      );
    }
  }
  return distance;
}
