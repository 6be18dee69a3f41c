/**
 * The lightmap holds a rectangle (a chart) for each floor, wall and ceiling
 * plane, and above the charts one texel for each other vertex.
 */

export const LIGHTMAP_WIDTH = 512;

/** The border around a chart, in texels, that keeps the blur out of its neighbours. */
export const CHART_PADDING = 3;

const MIN_TEXEL_SIZE = 0.024;
const MAX_CHART_TEXEL_COUNT = 90000;

/** Packs `planes` into shelves. Returns the `charts` by plane and the `rowCount` that they take. */
export function layOutCharts(planes) {
  const area = planes.reduce(
    (sum, plane) => sum + plane.width * plane.height,
    0,
  );
  const texelSize = Math.max(
    MIN_TEXEL_SIZE,
    Math.sqrt(area / MAX_CHART_TEXEL_COUNT),
  );
  const countTexels = length =>
    Math.min(LIGHTMAP_WIDTH - 2 * CHART_PADDING, Math.ceil(length / texelSize));
  const charts = new Map();
  let x = 0;
  let y = 0;
  let rowCount = 0;
  for (const plane of [...planes].sort((a, b) => b.height - a.height)) {
    const width = countTexels(plane.width);
    const height = countTexels(plane.height);
    if (x + width + 2 * CHART_PADDING > LIGHTMAP_WIDTH) {
      x = 0;
      y = rowCount;
    }
    charts.set(plane, {
      x: x + CHART_PADDING,
      y: y + CHART_PADDING,
      width,
      height,
    });
    x += width + 2 * CHART_PADDING;
    rowCount = Math.max(rowCount, y + height + 2 * CHART_PADDING);
  }
  return {charts, rowCount};
}
