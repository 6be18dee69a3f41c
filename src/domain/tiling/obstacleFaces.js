import {getBounds} from 'domain/geometry/polygon';
import {getDistanceToSegment} from 'domain/geometry/segment';
import {
  clampValue,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  movePoint,
} from 'domain/geometry/vector';
import {getWallCoordinates} from 'domain/room/outline';
import {createBoundsPolygon, createPolygon} from './clipping';
import {
  createLevelFrame,
  createUprightFrame,
  getDotProduct3d,
  toFramePoint,
  toRoomPoint,
} from './frames';
import {containsPoint} from './tileAreas';
import {getLevelZone, getSideZones} from './zones';

/** A gap this narrow, as beside a box in an out-of-square corner, is filled rather than tiled. */
const CONTACT_TOLERANCE_MM = 15;
const OPPOSED_COSINE = -0.99;

function createPlane(frame, bounds) {
  return {
    frame,
    bounds,
    corners: createBoundsPolygon(bounds).contour.map(corner =>
      toRoomPoint(frame, corner),
    ),
  };
}

function createSidePlane(item, start, end, startOffsetMm = 0) {
  const direction = getDirection(start, end);
  const plane = createPlane(
    createUprightFrame(movePoint(start, direction, -startOffsetMm), direction),
    {
      minX: startOffsetMm,
      minY: item.bottomMm,
      maxX: startOffsetMm + getDistance(start, end),
      maxY: item.topMm,
    },
  );
  return {...plane, start, end, direction};
}

/** The planes' x axis follows sides[sideIndex]. */
function createLevelPlanes(item, sides, sideIndex) {
  const side = sides[sideIndex];
  const adjacentSide = sides[(sideIndex + 1) % 4];
  const bounds = {
    minX: 0,
    minY: -adjacentSide.bounds.maxX,
    maxX: side.bounds.maxX,
    maxY: 0,
  };
  return {
    top: createPlane(
      createLevelFrame(side.start, side.direction, item.topMm, 1),
      bounds,
    ),
    underside: createPlane(
      createLevelFrame(side.start, side.direction, item.bottomMm, -1),
      bounds,
    ),
  };
}

/** Returns the part of `frame` that the plane touches, or null. */
function findContact(frame, plane) {
  if (getDotProduct3d(frame.normal, plane.frame.normal) > OPPOSED_COSINE) {
    return null;
  }
  const points = plane.corners.map(corner => toFramePoint(frame, corner));
  return points.every(point => Math.abs(point.z) <= CONTACT_TOLERANCE_MM)
    ? points.map(({x, y}) => ({x, y}))
    : null;
}

function findTouchedWall(walls, side) {
  return walls.find(wall => {
    const contact = findContact(
      createUprightFrame(wall.start, wall.direction),
      side,
    );
    const bounds = contact && getBounds(contact);
    const centreMm = bounds && (bounds.minX + bounds.maxX) / 2;
    return contact && centreMm > 0 && centreMm < wall.lengthMm;
  });
}

function findMaximum(values, getScore) {
  return values.reduce((best, value) =>
    getScore(value) > getScore(best) ? value : best,
  );
}

/** The wall whose tiles an obstacle's sides and top take. */
function findHostWall(walls, item, touchedWalls) {
  const candidates = touchedWalls.filter(Boolean);
  return (
    candidates.find(wall => wall.id === item.placement.wallId) ??
    candidates[0] ??
    findMaximum(
      walls,
      wall => -getDistanceToSegment(item.centre, wall.start, wall.end),
    )
  );
}

/** Describes each obstacle by its six planes and the walls that they touch. */
export function resolveObstacles(design) {
  const {walls} = design.outline;
  return design.items
    .filter(item => item.category === 'obstacle')
    .map(item => {
      // The footprint runs clockwise, so reversing an edge makes it face outwards.
      const sides = item.footprint.map((end, index) =>
        createSidePlane(item, item.footprint[(index + 1) % 4], end),
      );
      const touchedWalls = sides.map(side => findTouchedWall(walls, side));
      const hostWall = findHostWall(walls, item, touchedWalls);
      const frontIndex = findMaximum([0, 1, 2, 3], index =>
        getDotProduct(sides[index].direction, hostWall.direction),
      );
      return {
        item,
        sides,
        touchedWalls,
        hostWall,
        ...createLevelPlanes(item, sides, frontIndex),
      };
    });
}

/** Returns the polygons of `frame` that obstacles hide. */
export function findHiddenPolygons(frame, obstacles) {
  return obstacles
    .flatMap(obstacle => [...obstacle.sides, obstacle.top, obstacle.underside])
    .map(plane => findContact(frame, plane))
    .filter(Boolean)
    .map(createPolygon);
}

/** The offset along the host wall whose tiles reach planPoint, just within the obstacle. */
function getSourceOffset({item, hostWall}, planPoint) {
  const innerPoint = movePoint(
    planPoint,
    getDirection(planPoint, item.centre),
    CONTACT_TOLERANCE_MM,
  );
  return clampValue(
    getWallCoordinates(hostWall, innerPoint).offsetMm,
    0,
    hostWall.lengthMm,
  );
}

function describeSide(obstacle, index, zonesByWallId) {
  const side = obstacle.sides[index];
  const wallBehind = obstacle.touchedWalls[(index + 2) % 4];
  if (wallBehind) {
    // Sharing the wall's coordinates continues its pattern across the front.
    const {offsetMm} = getWallCoordinates(wallBehind, side.start);
    const plane = createSidePlane(
      obstacle.item,
      side.start,
      side.end,
      offsetMm,
    );
    return {
      name: index,
      kind: 'front',
      wall: wallBehind,
      plane,
      zones: zonesByWallId.get(wallBehind.id),
    };
  }
  const wall = obstacle.hostWall;
  const offsetMm = getSourceOffset(obstacle, getMidpoint(side.start, side.end));
  return {
    name: index,
    kind: 'side',
    wall,
    plane: side,
    zones: getSideZones(zonesByWallId.get(wall.id), offsetMm, side.bounds),
  };
}

function describeLevel(obstacle, kind, heightMm, zonesByWallId) {
  const {hostWall: wall, item, [kind]: plane} = obstacle;
  const point = {x: getSourceOffset(obstacle, item.centre), y: heightMm};
  const zones = zonesByWallId
    .get(wall.id)
    .filter(zone => containsPoint(zone.bounds, point));
  return {
    name: kind,
    kind,
    wall,
    plane,
    zones: zones.slice(-1).map(zone => getLevelZone(zone, plane.bounds)),
  };
}

/** Returns the exposed faces of all obstacles, each with the id of the wall whose tiles it takes. */
export function describeObstacleFaces(
  obstacles,
  zonesByWallId,
  ceilingHeightMm,
) {
  return obstacles.flatMap(obstacle => {
    const {item, touchedWalls} = obstacle;
    const parts = [0, 1, 2, 3]
      .filter(index => !touchedWalls[index])
      .map(index => describeSide(obstacle, index, zonesByWallId));
    if (item.topMm < ceilingHeightMm - CONTACT_TOLERANCE_MM) {
      parts.push(describeLevel(obstacle, 'top', item.topMm - 1, zonesByWallId));
    }
    if (item.bottomMm > CONTACT_TOLERANCE_MM) {
      parts.push(
        describeLevel(obstacle, 'underside', item.bottomMm + 1, zonesByWallId),
      );
    }
    const otherObstacles = obstacles.filter(other => other !== obstacle);
    return parts.map(({name, kind, wall, plane, zones}) => ({
      id: `${item.id}:${name}`,
      wallId: wall.id,
      kind,
      placementId: item.id,
      frame: plane.frame,
      bounds: plane.bounds,
      outline: createBoundsPolygon(plane.bounds),
      openings: [],
      hiddenPolygons: findHiddenPolygons(plane.frame, otherObstacles),
      zones,
    }));
  });
}
