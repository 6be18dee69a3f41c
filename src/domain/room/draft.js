/**
 * A draft is the Room wizard's input, with numbers as typed text so that
 * incomplete input can be stored:
 *
 *   {layoutId, walls: [{id, lengthText, angleText, source}], diagonalText, ceilingText, openingEditsById}
 *
 * It holds only the openings that the user edited, so it cannot revert a change
 * made elsewhere to the others. Every function returns a new draft.
 */
import {createId} from 'domain/ids';
import {closeWalls, reverseWalls} from './closure';
import {evaluateDraftWalls} from './draftWalls';
import {ROOM_LAYOUTS, findRoomLayoutId} from './layouts';

export const DEFAULT_CEILING_HEIGHT_MM = 2400;

function createWallDraft() {
  return {id: createId(), lengthText: '', angleText: '90', source: 'manual'};
}

function toWallDraft({id, lengthMm, angleDeg, source}) {
  return {
    id,
    lengthText: String(lengthMm),
    angleText: String(Number(angleDeg.toFixed(2))),
    source,
  };
}

function padWalls(walls, wallCount) {
  return [
    ...walls,
    ...Array.from(
      {length: Math.max(wallCount - walls.length, 0)},
      createWallDraft,
    ),
  ];
}

export function createDraft(layoutId) {
  return {
    layoutId,
    walls: padWalls([], ROOM_LAYOUTS[layoutId].angles.length),
    diagonalText: '',
    ceilingText: String(DEFAULT_CEILING_HEIGHT_MM),
    openingEditsById: {},
  };
}

export function createDraftFromRoom(room) {
  const layoutId = findRoomLayoutId(room);
  const {measuredWallCount = room.walls.length} = ROOM_LAYOUTS[layoutId];
  return {
    layoutId,
    walls: room.walls.map((wall, index) => ({
      ...toWallDraft(wall),
      ...(index >= measuredWallCount && {lengthText: '', source: 'manual'}),
    })),
    diagonalText: String(room.diagonalMm ?? ''),
    ceilingText: String(room.ceilingHeightMm),
    openingEditsById: {},
  };
}

/**
 * Walls keep their ids and lengths, and unused ones stay in the draft, so that
 * changing back loses nothing. A custom room starts from the previous shape.
 */
export function changeLayout(draft, layoutId) {
  if (layoutId === draft.layoutId) {
    return draft;
  }
  if (layoutId !== 'custom') {
    return {
      ...draft,
      layoutId,
      walls: padWalls(draft.walls, ROOM_LAYOUTS[layoutId].angles.length),
    };
  }
  const {walls, closure} = evaluateDraftWalls(draft);
  const isClosed = closure.status === 'closed';
  return {
    ...draft,
    layoutId,
    walls: walls.map(wall => ({
      ...toWallDraft(wall),
      ...(!isClosed && {lengthText: draft.walls[wall.index].lengthText}),
    })),
  };
}

function updateWall(draft, wallId, properties) {
  return {
    ...draft,
    walls: draft.walls.map(wall =>
      wall.id === wallId ? {...wall, ...properties} : wall,
    ),
  };
}

/** Sets the text of a field other than an opening's. source is 'manual' or 'rangefinder'. */
export function setRoomFieldText(
  draft,
  {kind, wallId},
  text,
  source = 'manual',
) {
  switch (kind) {
    case 'wallLength':
      return updateWall(draft, wallId, {lengthText: text, source});
    case 'wallAngle':
      return updateWall(draft, wallId, {angleText: text});
    case 'diagonal':
      return {...draft, diagonalText: text};
    case 'ceilingHeight':
      return {...draft, ceilingText: text};
    default:
      throw new Error(`field.kind must name a room field, received ${kind}`);
  }
}

export function addWall(draft) {
  return {...draft, walls: [...draft.walls, createWallDraft()]};
}

export function removeWall(draft, wallId) {
  return {...draft, walls: draft.walls.filter(wall => wall.id !== wallId)};
}

function replaceWalls(draft, walls) {
  return {...draft, walls: walls.map(toWallDraft)};
}

/** Closes an open custom room with its last wall, whose length is then no longer a reading. */
export function adjustLastWall(draft) {
  const walls = closeWalls(evaluateDraftWalls(draft).walls);
  return updateWall(replaceWalls(draft, walls), walls.at(-1).id, {
    source: 'manual',
  });
}

/** Renumbers a custom room that was entered anticlockwise. */
export function reverseDraftWalls(draft) {
  return replaceWalls(draft, reverseWalls(evaluateDraftWalls(draft).walls));
}

export function putOpeningDraft(draft, openingDraft) {
  return {
    ...draft,
    openingEditsById: {
      ...draft.openingEditsById,
      [openingDraft.id]: openingDraft,
    },
  };
}

export function removeOpeningDraft(draft, openingId) {
  return {
    ...draft,
    openingEditsById: {...draft.openingEditsById, [openingId]: null},
  };
}
