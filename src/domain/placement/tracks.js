/**
 * A track is a surface that an item can stand against and slide along:
 * {frame, wallId, lengthMm, spans}, where `spans` are the stretches in which
 * the item clears the other walls.
 */
import {TOLERANCE_MM} from 'domain/geometry/vector';
import {
  createFrame,
  createPose,
  getNearestRotation,
  getWallFrame,
  toPlanPoint,
} from './frame';
import {updateItem} from './items';
import {
  findBlockingItems,
  findItemSpans,
  findWallSpans,
  subtractSpans,
} from './spans';

const TRACK_INSET_MM = 0.25;

function createTrack({frame, wallId, lengthMm}, {widthMm, depthMm}, outline) {
  'worklet';
  const wallSpans = findWallSpans(frame, depthMm, outline, TRACK_INSET_MM);
  return {
    frame,
    wallId,
    lengthMm,
    spans: subtractSpans(
      [{min: 0, max: lengthMm}],
      wallSpans,
      widthMm - TOLERANCE_MM,
    ),
  };
}

/** @param {{widthMm: number, depthMm: number}} size The size of the item that uses the track. */
export function createWallTrack(wall, size, outline) {
  'worklet';
  return createTrack(
    {frame: getWallFrame(wall), wallId: wall.id, lengthMm: wall.lengthMm},
    size,
    outline,
  );
}

/** The front of an obstacle, such as the boxing that a wall-hung WC is fixed to. */
export function createObstacleTrack(obstacle, size, outline) {
  'worklet';
  const origin = toPlanPoint(obstacle.frame, {x: 0, y: obstacle.depthMm});
  return createTrack(
    {
      frame: createFrame(origin, obstacle.angleDeg),
      wallId: obstacle.placement.wallId,
      lengthMm: obstacle.widthMm,
    },
    size,
    outline,
  );
}

/** Returns the spans of a track that `blockingItems` occupy, for an item of depthMm. */
export function findOccupiedSpans(track, depthMm, blockingItems) {
  'worklet';
  return findItemSpans(track.frame, depthMm, blockingItems, TRACK_INSET_MM);
}

/** Returns the pose of an item whose back-left corner is offsetMm along the track. */
export function getTrackPose({frame, wallId}, offsetMm) {
  'worklet';
  return createPose(
    toPlanPoint(frame, {x: offsetMm, y: 0}),
    getNearestRotation(frame.angleDeg),
    wallId,
  );
}

/** Returns the item with its back against `wall` and its left side offsetMm along it. */
export function placeAgainstWall(item, wall, offsetMm, outline) {
  return updateItem(
    item,
    getTrackPose({frame: getWallFrame(wall), wallId: wall.id}, offsetMm),
    outline,
  );
}

/**
 * Returns the stretches {min, max} of `wall` that are free for the whole of `item`.
 * Any offset from min to max − item.widthMm is a position without a collision.
 */
export function findFreeSpans(item, wall, {items, outline}) {
  const track = createWallTrack(wall, item, outline);
  const occupiedSpans = findOccupiedSpans(
    track,
    item.depthMm,
    findBlockingItems([item], items),
  );
  return subtractSpans(track.spans, occupiedSpans, item.widthMm - TOLERANCE_MM);
}
