/** Moving one edge of a wall area. An edge is named by its key in the bounds, such as 'maxY'. */
import {clampValue} from 'domain/geometry/vector';
import {getOpeningBounds, getWallOpenings} from 'domain/room/openings';
import {getAreaBounds, getSurfaceAreas, getWallBounds} from './tileAreas';
import {findItemsAgainstWall} from './wallItems';

export const AREA_EDGES = ['minX', 'maxX', 'minY', 'maxY'];

const MIN_DRAGGED_SIZE_MM = 50;
const GRID_MM = 10;

/** Returns the edge's {min, max} and the `targets` that it snaps to: the wall, openings, items and other areas. */
export function getEdgeTrack(design, wall, area, edge) {
  const wallBounds = getWallBounds(design, wall);
  const bounds = getAreaBounds(area, wallBounds);
  const [minKey, maxKey] = edge.endsWith('X')
    ? ['minX', 'maxX']
    : ['minY', 'maxY'];
  const targets = [
    wallBounds,
    ...getWallOpenings(design.openings, wall.id).map(getOpeningBounds),
    ...findItemsAgainstWall(design, wall).map(entry => entry.bounds),
    ...getSurfaceAreas(design, wall.id).map(other =>
      getAreaBounds(other, wallBounds),
    ),
  ].flatMap(target => [target[minKey], target[maxKey]]);
  return edge === minKey
    ? {min: 0, max: Math.max(0, bounds[maxKey] - MIN_DRAGGED_SIZE_MM), targets}
    : {
        min: Math.min(wallBounds[maxKey], bounds[minKey] + MIN_DRAGGED_SIZE_MM),
        max: wallBounds[maxKey],
        targets,
      };
}

/** Snaps positionMm to the nearest target within thresholdMm, or else to a 10 mm grid. */
export function snapEdge(positionMm, {min, max, targets}, thresholdMm) {
  'worklet';
  let snappedMm = Math.round(positionMm / GRID_MM) * GRID_MM;
  let smallestDistanceMm = thresholdMm;
  for (let index = 0; index < targets.length; index++) {
    const distanceMm = Math.abs(targets[index] - positionMm);
    if (distanceMm < smallestDistanceMm) {
      smallestDistanceMm = distanceMm;
      snappedMm = targets[index];
    }
  }
  return clampValue(snappedMm, min, max);
}
