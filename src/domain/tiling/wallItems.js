import {clampValue} from 'domain/geometry/vector';
import {getWallCoordinates} from 'domain/room/outline';

/** An item this close to a wall, or to a corner, counts as standing against it. */
const NEAR_WALL_MM = 150;
const WET_CATEGORIES = ['bath', 'showerTray', 'enclosure'];

/** Returns {item, bounds} in wall coordinates for each item with a side against the wall. */
export function findItemsAgainstWall({items}, wall) {
  return items.flatMap(item => {
    const offsets = item.footprint
      .map(corner => getWallCoordinates(wall, corner))
      .filter(({insetMm}) => Math.abs(insetMm) <= NEAR_WALL_MM)
      .map(({offsetMm}) => clampValue(Math.round(offsetMm), 0, wall.lengthMm));
    const bounds = {
      minX: Math.min(...offsets),
      minY: item.bottomMm,
      maxX: Math.max(...offsets),
      maxY: item.topMm,
    };
    return bounds.maxX > bounds.minX ? [{item, bounds}] : [];
  });
}

/** Returns the disjoint {minX, maxX} spans of a wall that a bath or shower stands against. */
export function findWetSpans(design, wall) {
  const itemSpans = findItemsAgainstWall(design, wall)
    .filter(
      ({item, bounds}) =>
        WET_CATEGORIES.includes(item.category) &&
        bounds.maxX - bounds.minX > NEAR_WALL_MM,
    )
    .map(({bounds}) => ({
      minX: bounds.minX <= NEAR_WALL_MM ? 0 : bounds.minX,
      maxX:
        bounds.maxX >= wall.lengthMm - NEAR_WALL_MM
          ? wall.lengthMm
          : bounds.maxX,
    }))
    .sort((a, b) => a.minX - b.minX);

  const spans = [];
  for (const span of itemSpans) {
    const previous = spans[spans.length - 1];
    if (previous && span.minX <= previous.maxX + NEAR_WALL_MM) {
      previous.maxX = Math.max(previous.maxX, span.maxX);
    } else {
      spans.push(span);
    }
  }
  return spans;
}
