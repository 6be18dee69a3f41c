import {getBounds, getDistanceToBoundary, isPointInPolygon} from './polygon';
import {getDistance, getMidpoint} from './vector';

const SCAN_LINE_COUNT = 15;

/** Returns the midpoint of each stretch of the horizontal line at y that lies in the polygon. */
function findSpanMidpoints(polygon, y) {
  const crossings = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y > y !== end.y > y) {
      crossings.push(
        start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
      );
    }
  });
  crossings.sort((a, b) => a - b);
  const midpoints = [];
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    midpoints.push({x: (crossings[index] + crossings[index + 1]) / 2, y});
  }
  return midpoints;
}

/**
 * Returns a point well inside the polygon: of the sampled points, the one
 * furthest from the boundary, preferring those near the centre of the bounds.
 */
export function findInteriorPoint(polygon) {
  const centreWeight = 0.05;
  const {minX, minY, maxX, maxY} = getBounds(polygon);
  const centre = getMidpoint({x: minX, y: minY}, {x: maxX, y: maxY});
  const candidates = isPointInPolygon(centre, polygon) ? [centre] : [];
  for (let lineIndex = 1; lineIndex <= SCAN_LINE_COUNT; lineIndex++) {
    candidates.push(
      ...findSpanMidpoints(
        polygon,
        minY + ((maxY - minY) * lineIndex) / (SCAN_LINE_COUNT + 1),
      ),
    );
  }
  let best = {point: centre, score: -Infinity};
  for (const point of candidates) {
    const score =
      getDistanceToBoundary(point, polygon) -
      centreWeight * getDistance(point, centre);
    if (score > best.score) {
      best = {point, score};
    }
  }
  return best.point;
}
