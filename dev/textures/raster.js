/** A raster is a square Float32Array of sRGB triples from 0 to 255 that wraps at its edges. */
import {interpolateValue, smoothStep, wrapIndex} from './noise';

export const RASTER_SIZE_PX = 1024;

export function parseColour(hex) {
  return [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));
}

export function mixColours(start, end, fraction) {
  const weight = Math.min(1, Math.max(0, fraction));
  return start.map((channel, index) =>
    interpolateValue(channel, end[index], weight),
  );
}

export function scaleColour(colour, factor) {
  return colour.map(channel => channel * factor);
}

/** Calls getColour(u, v) for each pixel, with u and v in [0, 1). */
export function createRaster(getColour) {
  const raster = new Float32Array(RASTER_SIZE_PX ** 2 * 3);
  for (let y = 0; y < RASTER_SIZE_PX; y++) {
    for (let x = 0; x < RASTER_SIZE_PX; x++) {
      raster.set(
        getColour(x / RASTER_SIZE_PX, y / RASTER_SIZE_PX),
        (y * RASTER_SIZE_PX + x) * 3,
      );
    }
  }
  return raster;
}

/** Calls visitPixel(pixelIndex, coverage, u, v) over a random convex chip. */
function visitChip({x, y, radiusPx, sides}, visitPixel) {
  const reachPx = Math.ceil(radiusPx * 1.5) + 1;
  for (let row = Math.floor(y) - reachPx; row <= y + reachPx; row++) {
    for (
      let column = Math.floor(x) - reachPx;
      column <= x + reachPx;
      column++
    ) {
      const distances = sides.map(
        side => side.x * (column - x) + side.y * (row - y) - side.distancePx,
      );
      const distancePx = Math.max(
        Math.hypot(column - x, row - y) - radiusPx * 1.4,
        ...distances,
      );
      if (distancePx < 0.7) {
        const pixelIndex =
          wrapIndex(row, RASTER_SIZE_PX) * RASTER_SIZE_PX +
          wrapIndex(column, RASTER_SIZE_PX);
        visitPixel(
          pixelIndex,
          smoothStep(0.7, -0.7, distancePx),
          column / RASTER_SIZE_PX,
          row / RASTER_SIZE_PX,
        );
      }
    }
  }
}

function createChip(random, radiusPx) {
  const sideCount = 5 + Math.floor(random() * 4);
  const rotation = random() * 2 * Math.PI;
  const flatness = 0.55 * random();
  const sides = Array.from({length: sideCount}, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.7 * random())) / sideCount;
    return {
      x: Math.cos(angle + rotation),
      y: Math.sin(angle + rotation),
      distancePx:
        radiusPx *
        (0.7 + 0.3 * random()) *
        (1 - flatness * Math.abs(Math.sin(angle))),
    };
  });
  return {
    x: random() * RASTER_SIZE_PX,
    y: random() * RASTER_SIZE_PX,
    radiusPx,
    sides,
  };
}

/**
 * Tries `count` angular chips at random positions. With `occupancy`, a byte per
 * pixel, a chip that would touch an earlier one is skipped.
 */
export function scatterChips(
  raster,
  random,
  {count, radiiPx, colours, opacity = 1, occupancy, getShade = () => 1},
) {
  for (let attempt = 0; attempt < count; attempt++) {
    const chip = createChip(
      random,
      interpolateValue(...radiiPx, random() ** 2),
    );
    const colour = scaleColour(
      parseColour(colours[Math.floor(random() * colours.length)]),
      0.95 + 0.1 * random(),
    );
    const chipOpacity = opacity === 1 ? 1 : opacity * (0.3 + 0.7 * random());
    const pixels = [];
    visitChip(chip, (pixelIndex, coverage, u, v) =>
      pixels.push({pixelIndex, coverage, u, v}),
    );
    if (occupancy && pixels.some(({pixelIndex}) => occupancy[pixelIndex])) {
      continue;
    }
    for (const {pixelIndex, coverage, u, v} of pixels) {
      const background = [
        ...raster.subarray(pixelIndex * 3, pixelIndex * 3 + 3),
      ];
      raster.set(
        mixColours(
          background,
          scaleColour(colour, getShade(u, v)),
          coverage * chipOpacity,
        ),
        pixelIndex * 3,
      );
      occupancy?.fill(1, pixelIndex, pixelIndex + 1);
    }
  }
  return raster;
}

/** Returns the raster as bytes, scaled so that its mean is `colour`. */
export function matchMeanColour(raster, colour) {
  const sums = [0, 0, 0];
  raster.forEach((value, index) => (sums[index % 3] += value));
  const factors = parseColour(colour).map(
    (channel, index) => (channel * RASTER_SIZE_PX ** 2) / sums[index],
  );
  return Uint8ClampedArray.from(
    raster,
    (value, index) => value * factors[index % 3],
  );
}
