import {projectPoints} from 'domain/geometry/polygon';
import {getDistanceBetweenSegments} from 'domain/geometry/segment';
import {
  TOLERANCE_MM,
  getDotProduct,
  getVectorAngle,
  normaliseAngle,
} from 'domain/geometry/vector';
import {getRootItem} from 'domain/placement/family';
import {getWallCoordinates} from 'domain/room/outline';

/** An item within this distance of a wall appears on its elevation. */
const NEAR_WALL_MM = 150;
/** So does a child within this distance, such as the tap on a basin, when its parent appears. */
const NEAR_WALL_CHILD_MM = 600;

/** By quarter turns clockwise from facing out of the wall. In 'left' the item's back is at the left. */
const VIEWS = ['front', 'right', 'back', 'left'];

/** These are built into a corner, so they are set out from both of its walls. */
const CORNER_CATEGORIES = ['bath', 'showerTray', 'obstacle'];

function getBoundsOnWall(item, wall) {
  const {min, max} = projectPoints(item.footprint, wall.direction);
  const originMm = getDotProduct(wall.start, wall.direction);
  return {
    minX: min - originMm,
    minY: item.bottomMm,
    maxX: max - originMm,
    maxY: item.topMm,
  };
}

/** Returns the gap between the item and the wall, or Infinity unless the item is in front of it. */
function getGapToWall(item, wall) {
  const {minX, maxX} = getBoundsOnWall(item, wall);
  const isInFront =
    maxX > TOLERANCE_MM &&
    minX < wall.lengthMm - TOLERANCE_MM &&
    getWallCoordinates(wall, item.centre).insetMm > 0;
  if (!isInFront) {
    return Infinity;
  }
  const {footprint} = item;
  return Math.min(
    ...footprint.map((corner, index) =>
      getDistanceBetweenSegments(
        corner,
        footprint[(index + 1) % footprint.length],
        wall.start,
        wall.end,
      ),
    ),
  );
}

function getView(item, wall) {
  return VIEWS[
    Math.round(
      normaliseAngle(item.angleDeg - getVectorAngle(wall.direction)) / 90,
    ) % VIEWS.length
  ];
}

/**
 * Returns the walls that a root item appears on, and the walls that it is set out from.
 * Every item has at least one of each, however far from the walls it stands.
 */
function findItemWalls(item, walls) {
  const gaps = walls
    .map(wall => ({wall, gapMm: getGapToWall(item, wall)}))
    .sort((a, b) => a.gapMm - b.gapMm);
  const visibleWalls = gaps
    .filter(({gapMm}, index) => index === 0 || gapMm <= NEAR_WALL_MM)
    .map(({wall}) => wall);
  const setOutWalls = visibleWalls.filter(
    wall =>
      CORNER_CATEGORIES.includes(item.category) ||
      getView(item, wall) === 'front',
  );
  return {
    visibleWalls,
    setOutWalls: setOutWalls.length > 0 ? setOutWalls : [visibleWalls[0]],
  };
}

function getChildPresence(child, rootWalls, wall) {
  const isNear = candidate =>
    getGapToWall(child, candidate) <= NEAR_WALL_CHILD_MM;
  const facedWall = rootWalls.visibleWalls.find(
    candidate => isNear(candidate) && getView(child, candidate) === 'front',
  );
  const isSetOut =
    wall ===
    (facedWall ??
      rootWalls.setOutWalls.find(isNear) ??
      rootWalls.setOutWalls[0]);
  // Glass spans its tray or bath, so it appears wherever that does, unless it is behind the viewer.
  const isGlassInView =
    child.category === 'enclosure' && getView(child, wall) === 'front';
  return {
    isSetOut,
    isVisible:
      isSetOut ||
      (rootWalls.visibleWalls.includes(wall) &&
        (isNear(wall) || isGlassInView)),
  };
}

function getPresence(item, design, wall) {
  const root = getRootItem(design.items, item);
  const rootWalls = findItemWalls(root, design.outline.walls);
  return root === item
    ? {
        isVisible: rootWalls.visibleWalls.includes(wall),
        isSetOut: rootWalls.setOutWalls.includes(wall),
      }
    : getChildPresence(item, rootWalls, wall);
}

/**
 * Returns {item, view, bounds, isSetOut} for each item on the wall's elevation, from
 * back to front. bounds is in wall coordinates. An item that is only glimpsed from
 * the side, near a corner, is drawn but not set out (dimensioned).
 */
export function projectItemsOntoWall(design, wall) {
  const getInset = item => getWallCoordinates(wall, item.centre).insetMm;
  return design.items
    .map(item => ({item, ...getPresence(item, design, wall)}))
    .filter(({isVisible}) => isVisible)
    .sort((a, b) => getInset(a.item) - getInset(b.item))
    .map(({item, isSetOut}) => ({
      item,
      isSetOut,
      view: getView(item, wall),
      bounds: getBoundsOnWall(item, wall),
    }));
}
