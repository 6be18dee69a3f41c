import {getBounds} from 'domain/geometry/polygon';
import {findCollisions} from '../collisions';
import {getPoseFrame, toLocalPoint, toPlanPoint} from '../frame';
import {getGapLines} from '../gaps';
import {clampToRoom, snapFreely, snapToSlot, snapToTrack} from './snapping';

function moveMembers({root, members}, frame, fields) {
  'worklet';
  const isFlipped = fields.isMirrored !== root.isMirrored;
  const riseMm = fields.mountingHeightMm - root.bottomMm;
  return members.map(member => {
    const collisionPolygon = member.localPolygon.map(({x, y}) =>
      toPlanPoint(frame, {x: isFlipped ? root.widthMm - x : x, y}),
    );
    return {
      id: member.id,
      parentId:
        member.id === root.id ? fields.parentPlacementId : member.parentId,
      category: member.category,
      bottomMm: member.bottomMm + riseMm,
      topMm: member.topMm + riseMm,
      collisionPolygon,
      bounds: getBounds(collisionPolygon),
    };
  });
}

function hasCollision(context, frame, fields) {
  'worklet';
  const members = moveMembers(context, frame, fields);
  const design = {
    items: [...context.otherItems, ...members],
    outline: context.outline,
    room: context.room,
  };
  return members.some(member => findCollisions(member, design).length > 0);
}

/** Returns the `previous` argument for the first step of a drag. */
export function createInitialStep({root, tracks}) {
  'worklet';
  const trackIndex = tracks.findIndex(
    track =>
      track.wallId === root.placement.wallId &&
      Math.abs(track.frame.angleDeg - root.angleDeg) < 1 &&
      Math.abs(toLocalPoint(track.frame, root.frame.origin).y) < 2,
  );
  return {fields: root.placement, trackIndex, snapKey: ''};
}

/**
 * Snaps the dragged family and tests it for collisions.
 *
 * @param {object} context From createDragContext.
 * @param {{x: number, y: number}} draggedCentre Where the root's centre is dragged to.
 * @param {object} previous The previous step, or the result of createInitialStep.
 * @param {number} snapDistanceMm
 * @returns {object} {fields, frame, centre, isBlocked, gapLines, guide, snapKey, trackIndex}
 */
export function calculateDragStep(
  context,
  draggedCentre,
  previous,
  snapDistanceMm,
) {
  'worklet';
  const {root, outline, blockingItems} = context;
  const point = clampToRoom(draggedCentre, outline);
  const snap =
    snapToSlot(context, point, snapDistanceMm) ??
    snapToTrack(context, point, previous, snapDistanceMm) ??
    snapFreely(context, point, previous, snapDistanceMm);
  const frame = getPoseFrame(snap.fields, outline);
  const isBlocked = hasCollision(context, frame, snap.fields);
  const hasGapLines = !isBlocked && snap.fields.parentPlacementId === null;
  return {
    ...snap,
    frame,
    centre: toPlanPoint(frame, {x: root.widthMm / 2, y: root.depthMm / 2}),
    isBlocked,
    gapLines: hasGapLines
      ? getGapLines(
          {frame, widthMm: root.widthMm, depthMm: root.depthMm},
          outline,
          blockingItems,
        )
      : [],
  };
}
