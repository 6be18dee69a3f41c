/** A span is an interval {min, max} along the x axis of a frame. */
import {canConflict, canEnclose} from './collisions';
import {toLocalPoint, toLocalPolygon} from './frame';

/** Returns the span of the part of a polygon or segment with y in [minY, maxY], or null. */
export function getBandSpan(points, minY, maxY) {
  'worklet';
  let min = Infinity;
  let max = -Infinity;
  const edgeCount = points.length === 2 ? 1 : points.length;
  for (let index = 0; index < edgeCount; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const isOutside =
      (start.y < minY && end.y < minY) || (start.y > maxY && end.y > maxY);
    if (!isOutside) {
      const slope =
        start.y === end.y ? 0 : (end.x - start.x) / (end.y - start.y);
      const startX =
        start.x + slope * (Math.min(Math.max(start.y, minY), maxY) - start.y);
      const endX =
        end.x + slope * (Math.min(Math.max(end.y, minY), maxY) - end.y);
      min = Math.min(min, startX, endX);
      max = Math.max(max, startX, endX);
    }
  }
  return min <= max ? {min, max} : null;
}

/** Removes `blockedSpans` from `spans`, keeping the parts at least `minLength` long. */
export function subtractSpans(spans, blockedSpans, minLength) {
  'worklet';
  let remaining = spans;
  for (const blocked of blockedSpans) {
    const parts = [];
    for (const {min, max} of remaining) {
      parts.push(
        {min, max: Math.min(max, blocked.min)},
        {min: Math.max(min, blocked.max), max},
      );
    }
    remaining = parts.filter(({min, max}) => max - min >= minLength);
  }
  return remaining.filter(({min, max}) => max - min >= minLength);
}

/**
 * Returns the spans in which walls cross the band of `frame` from y = 0 to depthMm.
 * `insetMm` narrows the band, so that a wall along its border is outside it.
 */
export function findWallSpans(frame, depthMm, outline, insetMm) {
  'worklet';
  return outline.walls
    .map(wall =>
      getBandSpan(
        [toLocalPoint(frame, wall.start), toLocalPoint(frame, wall.end)],
        insetMm,
        depthMm - insetMm,
      ),
    )
    .filter(span => span !== null);
}

/** Returns the spans of the band from y = 0 to depthMm that `items` occupy. */
export function findItemSpans(frame, depthMm, items, insetMm) {
  'worklet';
  return items
    .map(item =>
      getBandSpan(
        toLocalPolygon(frame, item.collisionPolygon),
        insetMm,
        depthMm - insetMm,
      ),
    )
    .filter(span => span !== null);
}

/** Returns the items that some member of `family` cannot overlap. */
export function findBlockingItems(family, items) {
  'worklet';
  return items.filter(
    other =>
      !family.some(member => member.id === other.id) &&
      family.some(
        member => canConflict(member, other) && !canEnclose(other, member),
      ),
  );
}
