import {createId} from 'domain/ids';
import {createField} from './draftFields';
import {
  CEILING_HEIGHT_LIMITS,
  MIN_OPENING_SIZE_MM,
  WALL_LENGTH_LIMITS,
} from './limits';
import {findOpeningConflicts, findWidestGap, getWallOpenings} from './openings';
import {findWall} from './outline';

const CORNER_MARGIN_MM = 100;

const DEFAULTS_BY_TYPE = {
  door: {
    offsetMm: CORNER_MARGIN_MM,
    widthMm: 762,
    heightMm: 1981,
    sillMm: 0,
    hingeSide: 'left',
    swing: 'inwards',
  },
  window: {
    offsetMm: CORNER_MARGIN_MM,
    widthMm: 900,
    heightMm: 900,
    sillMm: 1100,
    hingeSide: null,
    swing: null,
  },
};

/** The record property of each opening field, in the order of entry. */
const PROPERTIES_BY_KIND = {
  offset: 'offsetMm',
  width: 'widthMm',
  height: 'heightMm',
  sill: 'sillMm',
};

const LIMITS_BY_KIND = {
  offset: {min: 0, max: WALL_LENGTH_LIMITS.max},
  width: {min: MIN_OPENING_SIZE_MM, max: WALL_LENGTH_LIMITS.max},
  height: {min: MIN_OPENING_SIZE_MM, max: CEILING_HEIGHT_LIMITS.max},
  sill: {min: 0, max: CEILING_HEIGHT_LIMITS.max},
};

/** Converts an opening record to {id, type, wallId, hingeSide, swing, texts}, where texts is keyed by field kind. */
function toOpeningDraft(opening) {
  const {id, type, wallId, hingeSide, swing} = opening;
  const texts = Object.fromEntries(
    Object.entries(PROPERTIES_BY_KIND).map(([kind, property]) => [
      kind,
      String(opening[property]),
    ]),
  );
  return {id, type, wallId, hingeSide, swing, texts};
}

/** Returns the offset for a free position on the wall: a door near the left end, a window centred. Null when none is wide enough. */
function findFreeOffset({type, widthMm}, wall, otherOpenings) {
  const {fromMm, toMm} = findWidestGap(wall, otherOpenings);
  const marginMm = Math.floor((toMm - fromMm - widthMm) / 2);
  if (marginMm < 0) {
    return null;
  }
  return (
    fromMm + (type === 'door' ? Math.min(marginMm, CORNER_MARGIN_MM) : marginMm)
  );
}

/** Returns a standard door, preferably on a wall facing the back wall, or a window, preferably on the back wall. */
export function createOpeningDraft(type, {outline, openings, ceilingHeightMm}) {
  const defaults = {...DEFAULTS_BY_TYPE[type], type};
  const getPreference = wall =>
    (type === 'door' ? -wall.direction.x : wall.direction.x) -
    getWallOpenings(openings, wall.id).length;
  const walls = [...outline.walls].sort(
    (a, b) => getPreference(b) - getPreference(a) || b.lengthMm - a.lengthMm,
  );
  const wall =
    walls.find(
      candidate => findFreeOffset(defaults, candidate, openings) !== null,
    ) ?? walls[0];
  return toOpeningDraft({
    ...defaults,
    id: createId(),
    wallId: wall.id,
    offsetMm: findFreeOffset(defaults, wall, openings) ?? 0,
    heightMm: Math.min(defaults.heightMm, ceilingHeightMm - defaults.sillMm),
  });
}

function parseOpeningDraft(openingDraft) {
  const {texts, ...opening} = openingDraft;
  const fields = Object.entries(PROPERTIES_BY_KIND).map(([kind, property]) => {
    const field = createField({
      kind,
      openingId: opening.id,
      text: texts[kind],
      limits: LIMITS_BY_KIND[kind],
    });
    opening[property] = field.value ?? DEFAULTS_BY_TYPE[opening.type][property];
    return field;
  });
  return {draft: openingDraft, opening, fields};
}

/**
 * Applies editsById (opening id to opening draft, or null when removed) to the
 * stored openings. Returns {draft, opening, fields, conflict, isEdited, isBlocking} for each.
 * A stored opening that the new walls no longer hold is kept, and does not block saving.
 */
export function evaluateDraftOpenings({
  storedOpenings,
  editsById,
  outline,
  ceilingHeightMm,
  hasAllLengths,
}) {
  const draftsById = {
    ...Object.fromEntries(
      storedOpenings.map(opening => [opening.id, toOpeningDraft(opening)]),
    ),
    ...editsById,
  };
  const entries = Object.values(draftsById)
    .filter(Boolean)
    .map(parseOpeningDraft);
  const conflicts = findOpeningConflicts({
    openings: entries.map(entry => entry.opening),
    outline,
    room: {ceilingHeightMm},
  }).filter(conflict => hasAllLengths || conflict.code !== 'beyondWall');
  return entries.map(entry => {
    const hasFieldError = entry.fields.some(field => field.error);
    const conflict =
      (!hasFieldError &&
        conflicts.find(({openingId}) => openingId === entry.opening.id)) ||
      null;
    const isEdited = entry.opening.id in editsById;
    const isBlocking =
      conflict?.code === 'missingWall' ||
      (isEdited && (hasFieldError || conflict !== null));
    return {...entry, conflict, isEdited, isBlocking};
  });
}

/** Narrows an opening field's limits to its wall and the ceiling, for checking a rangefinder reading. */
export function getOpeningReadingLimits(
  field,
  opening,
  {outline, ceilingHeightMm},
) {
  const wallLengthMm =
    findWall(outline, opening.wallId)?.lengthMm ?? WALL_LENGTH_LIMITS.max;
  const spanMm = ['offset', 'width'].includes(field.kind)
    ? wallLengthMm
    : ceilingHeightMm;
  const isPosition = ['offset', 'sill'].includes(field.kind);
  return {
    min: field.limits.min,
    max: isPosition ? spanMm - MIN_OPENING_SIZE_MM : spanMm,
  };
}

/** Returns the entry's draft on another wall. It keeps its offset where that fits, and otherwise takes a free position. */
export function moveOpeningDraft(
  {draft, opening},
  wall,
  {outline, openings, ceilingHeightMm},
) {
  const otherOpenings = openings.filter(({id}) => id !== opening.id);
  const conflicts = findOpeningConflicts({
    openings: [...otherOpenings, {...opening, wallId: wall.id}],
    outline,
    room: {ceilingHeightMm},
  });
  const hasConflict = conflicts.some(({openingId}) => openingId === opening.id);
  const offsetMm = hasConflict
    ? findFreeOffset(opening, wall, otherOpenings)
    : null;
  return {
    ...draft,
    wallId: wall.id,
    texts: {...draft.texts, offset: String(offsetMm ?? draft.texts.offset)},
  };
}
