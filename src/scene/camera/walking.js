import {getDistanceToBoundary, isPointInPolygon} from 'domain/geometry/polygon';
import {
  getDirection,
  getDistance,
  getMidpoint,
  getVectorAngle,
  movePoint,
  rotateVector,
} from 'domain/geometry/vector';
import {getOpeningSegment} from 'domain/room/openings';
import {WALK} from './poses';

const EYE_HEIGHT_MM = 1600;

/** The closest that the eye comes to a wall or an item. */
export const WALKER_RADIUS_MM = 120;

/** A shower tray is low enough to step on. */
const STEP_HEIGHT_MM = 100;
const STEP_LENGTH_MM = 25;
const SLIDE_ANGLES_DEG = [0, 35, -35, 70, -70];
const GRID_CELL_COUNT = 9;

function getSignedDistance(point, polygon) {
  return (
    getDistanceToBoundary(point, polygon) *
    (isPointInPolygon(point, polygon) ? -1 : 1)
  );
}

/** Returns the distance from `point` to the nearest wall or item; negative inside one. */
export function getClearance(point, {outline, items}) {
  return items
    .filter(
      item =>
        item.topMm > STEP_HEIGHT_MM &&
        item.bottomMm < EYE_HEIGHT_MM + WALKER_RADIUS_MM,
    )
    .reduce(
      (clearance, item) =>
        Math.min(clearance, getSignedDistance(point, item.footprint)),
      -getSignedDistance(point, outline.vertices),
    );
}

/** Walks up to `distanceMm` along `direction`, sliding along whatever is in the way. */
export function walkFrom(start, direction, distanceMm, design) {
  const stepCount = Math.ceil(Math.abs(distanceMm) / STEP_LENGTH_MM);
  let position = start;
  for (let step = 0; step < stepCount; step++) {
    const from = position;
    // After an edit the walker can be too close to an item; any step that is no closer is allowed.
    const minClearance = Math.min(WALKER_RADIUS_MM, getClearance(from, design));
    const next = SLIDE_ANGLES_DEG.map(angleDeg =>
      movePoint(
        from,
        rotateVector(direction, angleDeg),
        (distanceMm / stepCount) * Math.cos((angleDeg * Math.PI) / 180),
      ),
    ).find(candidate => getClearance(candidate, design) >= minClearance);
    if (!next) {
      break;
    }
    position = next;
  }
  return position;
}

function getDoorways({openings, outline}) {
  return openings
    .filter(opening => opening.type === 'door')
    .flatMap(opening => getOpeningSegment(opening, outline) ?? [])
    .map(({start, end, wall}) =>
      movePoint(
        getMidpoint(start, end),
        wall.inwardNormal,
        WALKER_RADIUS_MM + 5,
      ),
    );
}

/** Returns free points spread over the floor, doorways first. It is never empty. */
export function findStandingPoints(design) {
  const {bounds, interiorPoint} = design.outline;
  const getLines = (min, max) =>
    Array.from(
      {length: GRID_CELL_COUNT},
      (_, index) =>
        min +
        WALKER_RADIUS_MM +
        5 +
        ((max - min - 2 * WALKER_RADIUS_MM - 10) * index) /
          (GRID_CELL_COUNT - 1),
    );
  const grid = getLines(bounds.minX, bounds.maxX).flatMap(x =>
    getLines(bounds.minY, bounds.maxY).map(y => ({x, y})),
  );
  const points = [...getDoorways(design), ...grid, interiorPoint].filter(
    point => getClearance(point, design) >= WALKER_RADIUS_MM,
  );
  return points.length > 0 ? points : [interiorPoint];
}

/** Stands at `point`, or at the nearest free point, facing the middle of the room. */
export function getPoseNear(point, design) {
  const {interiorPoint} = design.outline;
  const position =
    getClearance(point, design) >= WALKER_RADIUS_MM
      ? point
      : findStandingPoints(design).reduce((best, candidate) =>
          getDistance(candidate, point) < getDistance(best, point)
            ? candidate
            : best,
        );
  const isAtCentre = getDistance(position, interiorPoint) < 1;
  return {
    mode: WALK,
    position,
    heightMm: EYE_HEIGHT_MM,
    headingDeg: isAtCentre
      ? 270
      : getVectorAngle(getDirection(position, interiorPoint)),
    tilt: -0.5,
    verticalFovDeg: 76,
  };
}

/** Stands just inside the door; in a room without one, at the front wall. */
export function getEntrancePose(design) {
  const {bounds, interiorPoint} = design.outline;
  return getPoseNear(
    getDoorways(design)[0] ?? {x: interiorPoint.x, y: bounds.maxY},
    design,
  );
}
