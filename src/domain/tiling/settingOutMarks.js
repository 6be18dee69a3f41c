import {isPointInPolygons} from './pieces';
import {getRayDistanceToSegment} from 'domain/geometry/segment';
import {toFacePoint} from './lattice';
import {getGridAxes, getRowIndex, measureEdgePiece} from './settingOut';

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

/** Returns the [min, max] that the region's contours reach along one axis, on the line through point. */
function getExtentThrough(region, point, axisName) {
  const direction = {x: 0, y: 0, [axisName]: 1};
  const origin = {
    ...point,
    [axisName]: Math.min(region.bounds.minX, region.bounds.minY) - 1,
  };
  const positions = region.polygons
    .flatMap(({contour}) =>
      contour.map((start, index) =>
        getRayDistanceToSegment(
          origin,
          direction,
          start,
          contour[(index + 1) % contour.length],
        ),
      ),
    )
    .filter(distance => distance !== null)
    .map(distance => origin[axisName] + distance);
  return [Math.min(...positions), Math.max(...positions)];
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

/** Returns the nearest corner at which a herringbone tile points up the face, or along it when turned. */
function findHerringboneStart({pattern}, target, roundY) {
  const {lengthMm, widthMm, jointMm, angleDeg} = pattern;
  const corner = toFacePoint(pattern, {
    x: lengthMm + jointMm * 1.5,
    y: widthMm - lengthMm + jointMm / 2,
  });
  const alongMm = (widthMm + jointMm) * Math.SQRT2;
  const acrossMm = (lengthMm + jointMm) * Math.SQRT2;
  const [periodX, periodY] =
    angleDeg > 0 ? [acrossMm, alongMm] : [alongMm, acrossMm];
  return {
    x: corner.x + Math.round((target.x - corner.x) / periodX) * periodX,
    y: corner.y + roundY((target.y - corner.y) / periodY) * periodY,
  };
}

/** A floor's size varies along an out-of-square wall, so it is measured through point. */
function getExtents(region, point, isFloor) {
  const {minX, minY, maxX, maxY} = region.bounds;
  return isFloor && isPointInPolygons(point, region.polygons)
    ? {
        x: getExtentThrough(region, point, 'x'),
        y: getExtentThrough(region, point, 'y'),
      }
    : {x: [minX, maxX], y: [minY, maxY]};
}

/**
 * Returns what a tiler marks out: `start`, a corner of the first tile; `datum`,
 * the x and y that it is measured from; and for a grid, the `x` and `y` segments
 * of the row and column through that tile. A wall starts on its lowest whole
 * course; a floor starts near `floorPoint`.
 */
export function getSettingOutMarks(region, floorPoint = null) {
  const {pattern, bounds} = region;
  const isFloor = floorPoint !== null;
  const target = floorPoint ?? {
    x: (bounds.minX + bounds.maxX) / 2,
    y: bounds.minY,
  };
  const roundY = isFloor ? Math.round : Math.ceil;
  const getDatum = point => {
    const {x, y} = getExtents(region, point, isFloor);
    return isFloor ? {x: x[0], y: y[0]} : {x: 0, y: 0};
  };
  if (pattern.layout === 'herringbone') {
    const start = findHerringboneStart(region, target, roundY);
    return {start, datum: getDatum(start), x: [], y: []};
  }
  const axes = getGridAxes(pattern);
  const {start, origin} = findGridStart(region, axes, target, roundY);
  const extents = getExtents(
    region,
    {x: start.x + axes.x.sizeMm / 2, y: start.y + axes.y.sizeMm / 2},
    isFloor,
  );
  return {
    start,
    datum: getDatum(start),
    x: getRowSegments(axes.x, origin.x, extents.x),
    y: getRowSegments(axes.y, origin.y, extents.y),
  };
}
