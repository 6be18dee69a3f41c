import {LABEL_HEIGHT_PX} from 'drawings/common/labelLayout';
import {fitElevationViewport, toElevationPoint} from './elevationViewport';

/** The drawn thickness of the floor, ceiling and side walls. */
export const FRAME_WIDTH_PX = 6;

const LEVEL_COLUMN_WIDTH_PX = 66;
const LEVEL_SPACING_PX = LABEL_HEIGHT_PX - 5;
const COMPACT_SIZE_PX = 520;

function hasInnerStops(chain) {
  return chain.length > 2;
}

function listSpans(chain) {
  return chain.slice(1).map((toMm, index) => ({fromMm: chain[index], toMm}));
}

/** Moves ascending positions apart until they are spacing apart, then back to end at maximum or before. */
export function spreadPositions(positions, spacing, maximum) {
  const spread = [];
  positions.forEach((position, index) =>
    spread.push(
      index === 0 ? position : Math.max(position, spread[index - 1] + spacing),
    ),
  );
  for (let index = spread.length - 1; index >= 0; index--) {
    spread[index] = Math.min(
      spread[index],
      index === spread.length - 1 ? maximum : spread[index + 1] - spacing,
    );
  }
  return spread;
}

function layOutLevels({levels, wall}, viewport) {
  const descendingLevels = [...levels].reverse();
  const labelYs = spreadPositions(
    descendingLevels.map(
      level => toElevationPoint(viewport, 0, level.heightMm).y,
    ),
    LEVEL_SPACING_PX,
    viewport.offsetY,
  );
  return descendingLevels.map(({heightMm, fromMm}, index) => ({
    heightMm,
    start: toElevationPoint(
      viewport,
      Math.min(fromMm, wall.lengthMm),
      heightMm,
    ),
    end: toElevationPoint(viewport, wall.lengthMm, heightMm),
    labelY: labelYs[index],
  }));
}

function getRowSpacing({width, height}) {
  return Math.min(width, height) < COMPACT_SIZE_PX ? 26 : 34;
}

/** Returns the chains that are drawn on each side of the wall, innermost first. */
function groupChains({wall, ceilingHeightMm, chains}) {
  return {
    bottomChains: [
      ...['edges', 'centres']
        .filter(name => hasInnerStops(chains[name]))
        .map(name => ({name, chain: chains[name]})),
      {name: 'overall', chain: [0, wall.lengthMm]},
    ],
    topChains: [chains.surfaceOffsets].filter(hasInnerStops),
    leftChains: [
      ...[chains.surfaceHeights].filter(hasInnerStops),
      [0, ceilingHeightMm],
    ],
  };
}

/** Returns the viewport that fits an elevation and its dimension rows into size. */
export function fitElevation(elevation, size) {
  const {wall, ceilingHeightMm, levels} = elevation;
  const {bottomChains, topChains, leftChains} = groupChains(elevation);
  const rowPx = getRowSpacing(size);
  const marginPx = rowPx / 2 + FRAME_WIDTH_PX;
  return fitElevationViewport(wall.lengthMm, ceilingHeightMm, size, {
    top: topChains.length * rowPx + marginPx,
    right:
      levels.length > 0 || bottomChains.length > 1
        ? LEVEL_COLUMN_WIDTH_PX
        : marginPx,
    bottom: FRAME_WIDTH_PX + bottomChains.length * rowPx + marginPx,
    left: leftChains.length * rowPx + marginPx,
  });
}

/**
 * Returns, in px, the viewport, the dimensions, the rows below the wall
 * ({name, y}) and the item levels to its right.
 */
export function layOutElevation(
  elevation,
  size,
  viewport = fitElevation(elevation, size),
) {
  const {bottomChains, topChains, leftChains} = groupChains(elevation);
  const rowPx = getRowSpacing(size);
  const topLeft = toElevationPoint(viewport, 0, elevation.ceilingHeightMm);

  const getHorizontalDimensions = (chain, y) =>
    listSpans(chain).map(({fromMm, toMm}) => ({
      start: {x: toElevationPoint(viewport, fromMm, 0).x, y},
      end: {x: toElevationPoint(viewport, toMm, 0).x, y},
      label: toMm - fromMm,
    }));
  const getVerticalDimensions = (chain, x) =>
    listSpans(chain).map(({fromMm, toMm}) => ({
      start: {x, y: toElevationPoint(viewport, 0, fromMm).y},
      end: {x, y: toElevationPoint(viewport, 0, toMm).y},
      label: toMm - fromMm,
    }));
  const rows = bottomChains.map((row, index) => ({
    ...row,
    y: viewport.offsetY + FRAME_WIDTH_PX + (index + 1) * rowPx,
  }));

  return {
    viewport,
    rows,
    levels: layOutLevels(elevation, viewport),
    dimensions: [
      ...rows.flatMap(({chain, y}) => getHorizontalDimensions(chain, y)),
      ...topChains.flatMap(chain =>
        getHorizontalDimensions(chain, topLeft.y - rowPx),
      ),
      ...leftChains.flatMap((chain, index) =>
        getVerticalDimensions(chain, topLeft.x - (index + 1) * rowPx),
      ),
    ],
  };
}
