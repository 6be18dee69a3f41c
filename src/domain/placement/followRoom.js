import {TOLERANCE_MM, clampValue} from 'domain/geometry/vector';
import {getBounds} from 'domain/geometry/polygon';
import {putRecord} from 'domain/recordChanges';
import {findWall, getRoomOutline} from 'domain/room/outline';
import {getRootItem, updateFamily} from './family';
import {
  createPose,
  getBoundsPose,
  getNearestRotation,
  getWallFrame,
  toLocalPolygon,
} from './frame';
import {updateItem} from './items';
import {createWallTrack} from './tracks';

const POSE_FIELDS = ['xMm', 'yMm', 'rotation', 'wallId'];
const CORNER_TOLERANCE_MM = 2 * TOLERANCE_MM;

function findNearestSpan(spans, {minX, maxX}) {
  const getOverhang = ({min, max}) => Math.max(0, min - minX, maxX - max);
  return [...spans].sort((a, b) => getOverhang(a) - getOverhang(b))[0] ?? null;
}

/** An item in a corner stays in it; any other keeps its offset, as far as the wall allows. */
function getNextOffset(bounds, span, nextSpan) {
  const widthMm = bounds.maxX - bounds.minX;
  if (!nextSpan) {
    return bounds.minX;
  }
  if (span && Math.abs(bounds.minX - span.min) <= CORNER_TOLERANCE_MM) {
    return nextSpan.min;
  }
  if (span && Math.abs(span.max - bounds.maxX) <= CORNER_TOLERANCE_MM) {
    return nextSpan.max - widthMm;
  }
  return clampValue(bounds.minX, nextSpan.min, nextSpan.max - widthMm);
}

function hasSameVertices({vertices}, {vertices: nextVertices}) {
  return (
    vertices.length === nextVertices.length &&
    vertices.every(
      ({x, y}, index) =>
        x === nextVertices[index].x && y === nextVertices[index].y,
    )
  );
}

function getFollowingPose(item, outline, nextOutline) {
  const wall = findWall(outline, item.placement.wallId);
  const nextWall = findWall(nextOutline, item.placement.wallId);
  if (!wall || !nextWall) {
    return createPose(item.frame.origin, item.placement.rotation, null);
  }
  if (hasSameVertices(outline, nextOutline)) {
    return {};
  }
  const frame = getWallFrame(wall);
  const bounds = getBounds(toLocalPolygon(frame, item.footprint));
  const size = {widthMm: bounds.maxX - bounds.minX, depthMm: bounds.maxY};
  const span = findNearestSpan(
    createWallTrack(wall, size, outline).spans,
    bounds,
  );
  const nextSpan = findNearestSpan(
    createWallTrack(nextWall, size, nextOutline).spans,
    bounds,
  );
  const minX = getNextOffset(bounds, span, nextSpan);
  const minY = Math.abs(bounds.minY) <= TOLERANCE_MM ? 0 : bounds.minY;
  const nextBounds = {
    minX,
    minY,
    maxX: minX + size.widthMm,
    maxY: minY + bounds.maxY - bounds.minY,
  };
  return getBoundsPose(
    getWallFrame(nextWall),
    nextBounds,
    getNearestRotation(item.angleDeg - frame.angleDeg),
    nextWall.id,
  );
}

/** An obstacle that reaches the ceiling follows it. */
function getFollowingHeight(item, room, nextRoom) {
  const heightMm = nextRoom.ceilingHeightMm - item.bottomMm;
  return item.category === 'obstacle' &&
    item.topMm === room.ceilingHeightMm &&
    heightMm > 0
    ? {heightMm}
    : {};
}

function hasChanged(placement, previousPlacement) {
  return [...POSE_FIELDS, 'heightMm'].some(
    field => placement[field] !== previousPlacement[field],
  );
}

/**
 * Returns the placement changes that keep items on their walls when `design.room`
 * becomes `nextRoom`. An item that no longer fits is kept, and becomes a conflict.
 */
export function fitPlacementsToRoom(design, nextRoom) {
  const {items, outline, room} = design;
  const nextOutline = getRoomOutline(nextRoom);
  const placementsById = new Map(items.map(item => [item.id, item.placement]));
  return items
    .filter(item => getRootItem(items, item) === item)
    .flatMap(root => {
      const fields = {
        ...getFollowingPose(root, outline, nextOutline),
        ...getFollowingHeight(root, room, nextRoom),
      };
      return updateFamily(
        items,
        root,
        updateItem(root, fields, nextOutline),
        nextOutline,
      );
    })
    .filter(item => hasChanged(item.placement, placementsById.get(item.id)))
    .map(item => putRecord('placement', item.placement));
}
