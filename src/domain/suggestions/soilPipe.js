import {getClosestPointOnSegment} from 'domain/geometry/segment';
import {getDistance} from 'domain/geometry/vector';

/** Returns the point on the room's walls that is nearest to `point`, as a room's `soilPipe`. */
export function snapSoilPipe(outline, point) {
  const [nearest] = outline.walls
    .map(wall => getClosestPointOnSegment(point, wall.start, wall.end))
    .sort((a, b) => getDistance(a, point) - getDistance(b, point));
  return {xMm: Math.round(nearest.x), yMm: Math.round(nearest.y)};
}
