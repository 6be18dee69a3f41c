import {clampValue} from 'domain/geometry/vector';
import {measureEdgePiece} from './axisOrigin';
import {getRings} from './clipping';
import {toFacePoint} from './lattice';
import {getGridAxes, getRowIndex} from './settingOut';

const EPSILON_MM = 0.05;

/** Returns the tile edge nearest to positionMm on which a tile starts, or the next one with `round` = Math.ceil. */
function findTileStart(
  {sizeMm, jointMm},
  originMm,
  positionMm,
  round = Math.round,
) {
  const pitchMm = sizeMm + jointMm;
  const index = round(
    (positionMm - originMm - jointMm / 2 - EPSILON_MM) / pitchMm,
  );
  return originMm + jointMm / 2 + index * pitchMm;
}

/** Divides a row into its first cut, its whole tiles and its last cut: {fromMm, toMm, tileCount}. */
function getRowSegments(axis, originMm, [minMm, maxMm]) {
  const getCutSize = (positionMm, inward) => {
    const sizeMm = measureEdgePiece(axis, originMm, {positionMm, inward});
    return sizeMm < axis.sizeMm ? sizeMm : 0;
  };
  const firstCutMm = getCutSize(minMm, 1);
  const lastCutMm = getCutSize(maxMm, -1);
  if (firstCutMm + lastCutMm > maxMm - minMm + EPSILON_MM) {
    return [{fromMm: minMm, toMm: maxMm, tileCount: 0}];
  }
  const fromMm = minMm + firstCutMm;
  const toMm = maxMm - lastCutMm;
  const tileCount = Math.round((toMm - fromMm) / (axis.sizeMm + axis.jointMm));
  return [
    firstCutMm > 0 && {fromMm: minMm, toMm: fromMm, tileCount: 0},
    tileCount > 0 && {fromMm, toMm, tileCount},
    lastCutMm > 0 && {fromMm: toMm, toMm: maxMm, tileCount: 0},
  ].filter(Boolean);
}

/** Returns the tiled [min, max] spans along one axis, on the line through point. */
function getSpansThrough(region, point, axisName) {
  const crossName = axisName === 'x' ? 'y' : 'x';
  const crossMm = point[crossName];
  const positions = getRings(region.polygons)
    .flatMap(ring =>
      ring.flatMap((start, index) => {
        const end = ring[(index + 1) % ring.length];
        if (start[crossName] > crossMm === end[crossName] > crossMm) {
          return [];
        }
        const fraction =
          (crossMm - start[crossName]) / (end[crossName] - start[crossName]);
        return [start[axisName] + fraction * (end[axisName] - start[axisName])];
      }),
    )
    .sort((a, b) => a - b);
  return Array.from({length: positions.length / 2}, (_, index) =>
    positions.slice(2 * index, 2 * index + 2),
  );
}

function findGridStart({pattern}, axes, target, roundY) {
  // In a bond each row has its own origin, so the row is chosen before the tile.
  const [rowName, tileName] = pattern.angleDeg === 0 ? ['y', 'x'] : ['x', 'y'];
  const round = {x: Math.round, y: roundY};
  const rowStartMm = findTileStart(
    axes[rowName],
    pattern.origin[rowName],
    target[rowName],
    round[rowName],
  );
  const rowIndex = getRowIndex(
    pattern,
    rowStartMm + pattern.widthMm / 2 - pattern.origin[rowName],
  );
  const rowOriginMm =
    pattern.origin[tileName] +
    rowIndex * pattern.rowShift * (pattern.lengthMm + pattern.jointMm);
  const tileStartMm = findTileStart(
    axes[tileName],
    rowOriginMm,
    target[tileName],
    round[tileName],
  );
  return {
    start: {[rowName]: rowStartMm, [tileName]: tileStartMm},
    origin: {...pattern.origin, [tileName]: rowOriginMm},
  };
}

/** Returns the distances {x, y} at which a herringbone repeats on its face. */
function getHerringbonePeriods({lengthMm, widthMm, jointMm, angleDeg}) {
  const alongMm = (widthMm + jointMm) * Math.SQRT2;
  const acrossMm = (lengthMm + jointMm) * Math.SQRT2;
  return angleDeg > 0 ? {x: acrossMm, y: alongMm} : {x: alongMm, y: acrossMm};
}

/** Returns the nearest corner at which a herringbone tile points up the face, or along it when turned. */
function findHerringboneStart({pattern}, target, roundY) {
  const {lengthMm, widthMm, jointMm} = pattern;
  const corner = toFacePoint(pattern, {
    x: lengthMm + jointMm * 1.5,
    y: widthMm - lengthMm + jointMm / 2,
  });
  const periods = getHerringbonePeriods(pattern);
  return {
    x: corner.x + Math.round((target.x - corner.x) / periods.x) * periods.x,
    y: corner.y + roundY((target.y - corner.y) / periods.y) * periods.y,
  };
}

/** A herringbone's segments run between its points, so they count repeats of `periodMm` rather than tiles. */
function getHerringboneMarks(region, target, roundY) {
  const start = findHerringboneStart(region, target, roundY);
  const periods = getHerringbonePeriods(region.pattern);
  const getSegments = axisName => {
    const periodMm = periods[axisName];
    return getSpansThrough(region, start, axisName)
      .flatMap(span =>
        getRowSegments({sizeMm: periodMm, jointMm: 0}, start[axisName], span),
      )
      .map(segment => ({...segment, periodMm}));
  };
  return {start, x: getSegments('x'), y: getSegments('y')};
}

function getGridMarks(region, target, roundY) {
  const axes = getGridAxes(region.pattern);
  const {start, origin} = findGridStart(region, axes, target, roundY);
  const {bounds} = region;
  // An area smaller than a tile may not reach the first tile's centre.
  const centre = {
    x: clampValue(
      start.x + axes.x.sizeMm / 2,
      bounds.minX,
      bounds.maxX - EPSILON_MM,
    ),
    y: clampValue(
      start.y + axes.y.sizeMm / 2,
      bounds.minY,
      bounds.maxY - EPSILON_MM,
    ),
  };
  const getSegments = axisName =>
    getSpansThrough(region, centre, axisName).flatMap(span =>
      getRowSegments(axes[axisName], origin[axisName], span),
    );
  return {start, x: getSegments('x'), y: getSegments('y')};
}

/** Returns the middle of the region's longest bottom edge, which a door may have divided. */
function findWallTarget(region) {
  const {minY} = region.bounds;
  const [[minX, maxX]] = getSpansThrough(
    region,
    {y: minY + EPSILON_MM},
    'x',
  ).sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return {x: (minX + maxX) / 2, y: minY};
}

/** Returns the coordinate of the floor's edge before point, which varies along an out-of-square wall. */
function findFloorDatum(region, point, axisName) {
  const [firstSpan] = getSpansThrough(region, point, axisName);
  return (
    firstSpan?.[0] ??
    (axisName === 'x' ? region.bounds.minX : region.bounds.minY)
  );
}

/**
 * Returns what a tiler marks out: `start`, a corner of the first tile; `datum`,
 * the x and y that it is measured from; and the `x` and `y` segments of the row
 * and column through that tile. A wall starts on its lowest whole course; a
 * floor starts near `floorPoint`.
 */
export function getSettingOutMarks(region, floorPoint = null) {
  const getMarks =
    region.pattern.layout === 'herringbone'
      ? getHerringboneMarks
      : getGridMarks;
  if (floorPoint === null) {
    return {
      ...getMarks(region, findWallTarget(region), Math.ceil),
      datum: {x: 0, y: 0},
    };
  }
  const marks = getMarks(region, floorPoint, Math.round);
  return {
    ...marks,
    datum: {
      x: findFloorDatum(region, marks.start, 'x'),
      y: findFloorDatum(region, marks.start, 'y'),
    },
  };
}
