import {projectPoints} from 'domain/geometry/polygon';
import {getRayDistanceToSegment} from 'domain/geometry/segment';
import {
  getDotProduct,
  getPerpendicular,
  movePoint,
  scaleVector,
} from 'domain/geometry/vector';
import {toLocalPoint, toLocalPolygon, toPlanPoint} from './frame';
import {getBandSpan} from './spans';

export const LEFT = {x: -1, y: 0};
export const BACK = {x: 0, y: -1};

/** A wall counts as the left or back wall when it faces within 60° of the opposite direction. */
const MIN_FACING_COSINE = 0.5;
// Excludes a wall or neighbour that only touches the item's side.
const BAND_INSET_MM = 1.5;
// Rays start this far back, so that they meet a wall that the footprint touches.
const RAY_SETBACK_MM = 5;

/** Returns the free lengths before 0 and after `sizeMm` on the x axis, within a band. */
function measureBand(polygons, sizeMm, bandWidthMm) {
  'worklet';
  let before = Infinity;
  let after = Infinity;
  for (let index = 0; index < polygons.length; index++) {
    const span = getBandSpan(
      polygons[index],
      BAND_INSET_MM,
      bandWidthMm - BAND_INSET_MM,
    );
    if (span !== null && span.min + span.max < sizeMm) {
      before = Math.min(before, -span.max);
    } else if (span !== null) {
      after = Math.min(after, span.min - sizeMm);
    }
  }
  return {before, after};
}

function transposePoints(points) {
  'worklet';
  return points.map(({x, y}) => ({x: y, y: x}));
}

function getEdges(vertices) {
  'worklet';
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
}

/**
 * Returns how far an item can move along its own axes before it meets a wall or
 * one of `blockingItems`: {left, right, back, front}, negative where it already overlaps.
 */
function measureFreeTravel({frame, widthMm, depthMm}, outline, blockingItems) {
  'worklet';
  const vertices = toLocalPolygon(frame, outline.vertices);
  const rowPolygons = getEdges(vertices);
  const columnPolygons = getEdges(transposePoints(vertices));
  for (const item of blockingItems) {
    const {x, y} = toLocalPoint(frame, item.centre);
    const radiusMm = Math.hypot(item.widthMm, item.depthMm) / 2;
    if (y > -radiusMm && y < depthMm + radiusMm) {
      rowPolygons.push(toLocalPolygon(frame, item.collisionPolygon));
    }
    if (x > -radiusMm && x < widthMm + radiusMm) {
      columnPolygons.push(
        transposePoints(toLocalPolygon(frame, item.collisionPolygon)),
      );
    }
  }
  const row = measureBand(rowPolygons, widthMm, depthMm);
  const column = measureBand(columnPolygons, depthMm, widthMm);
  return {
    left: row.before,
    right: row.after,
    back: column.before,
    front: column.after,
  };
}

/**
 * Returns the dimension lines {start, end, lengthMm} from an item to the nearest
 * wall or blocking item: to both sides, and also behind and in front when it stands free.
 */
export function getGapLines(item, outline, blockingItems) {
  'worklet';
  const {frame, widthMm, depthMm} = item;
  const {left, right, back, front} = measureFreeTravel(
    item,
    outline,
    blockingItems,
  );
  const standsFree = back > BAND_INSET_MM;
  const sides = [
    {
      gapMm: left,
      point: {x: 0, y: depthMm / 2},
      direction: scaleVector(frame.xAxis, -1),
    },
    {gapMm: right, point: {x: widthMm, y: depthMm / 2}, direction: frame.xAxis},
    {
      gapMm: back,
      point: {x: widthMm / 2, y: 0},
      direction: scaleVector(frame.yAxis, -1),
    },
    {
      gapMm: standsFree ? front : 0,
      point: {x: widthMm / 2, y: depthMm},
      direction: frame.yAxis,
    },
  ];
  return sides
    .filter(({gapMm}) => gapMm > BAND_INSET_MM && gapMm < Infinity)
    .map(({gapMm, point, direction}) => {
      const start = toPlanPoint(frame, point);
      return {
        start,
        end: movePoint(start, direction, gapMm),
        lengthMm: Math.round(gapMm),
      };
    });
}

function castRay(origin, direction, start, end) {
  const distanceMm = getRayDistanceToSegment(
    movePoint(origin, direction, -RAY_SETBACK_MM),
    direction,
    start,
    end,
  );
  return distanceMm === null ? Infinity : distanceMm - RAY_SETBACK_MM;
}

function measureGapToWall(footprint, direction, wall) {
  const reverse = scaleVector(direction, -1);
  return Math.min(
    ...footprint.flatMap((vertex, index) => {
      const nextVertex = footprint[(index + 1) % footprint.length];
      return [
        castRay(vertex, direction, wall.start, wall.end),
        castRay(wall.start, reverse, vertex, nextVertex),
        castRay(wall.end, reverse, vertex, nextVertex),
      ];
    }),
  );
}

/** Returns the smallest gap from a footprint to the wall in `direction` (LEFT or BACK), unrounded. */
export function measureWallGap(footprint, direction, outline) {
  const across = getPerpendicular(direction);
  const band = projectPoints(footprint, across);
  const gaps = outline.walls
    .filter(wall => {
      const {min, max} = projectPoints([wall.start, wall.end], across);
      return (
        -getDotProduct(wall.inwardNormal, direction) > MIN_FACING_COSINE &&
        max > band.min + BAND_INSET_MM &&
        min < band.max - BAND_INSET_MM
      );
    })
    .map(wall => measureGapToWall(footprint, direction, wall));
  const gapToBounds =
    projectPoints(outline.vertices, direction).max -
    projectPoints(footprint, direction).max;
  return Math.min(gapToBounds, ...gaps);
}

/** Returns the values of "From left wall" and "From back wall". */
export function getWallDistances({footprint}, outline) {
  const round = gapMm => (gapMm < 1 ? 0 : Math.round(gapMm));
  return {
    leftMm: round(measureWallGap(footprint, LEFT, outline)),
    backMm: round(measureWallGap(footprint, BACK, outline)),
  };
}
