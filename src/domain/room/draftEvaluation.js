import {getDistance} from 'domain/geometry/vector';
import {DEFAULT_CEILING_HEIGHT_MM} from './draft';
import {createField} from './draftFields';
import {evaluateDraftOpenings} from './draftOpenings';
import {evaluateDraftWalls} from './draftWalls';
import {ROOM_LAYOUTS} from './layouts';
import {CEILING_HEIGHT_LIMITS} from './limits';
import {buildOutline, getRoomOutline, traceWalls} from './outline';

/** Returns the outline as entered: unlike a stored room's, its last wall can stop short of the first. */
function getSketchOutline(walls) {
  const points = traceWalls(walls);
  const wallIds = walls.map(wall => wall.id);
  return getDistance(points.at(-1), points[0]) < 1
    ? getRoomOutline({walls})
    : buildOutline(wallIds, points);
}

/**
 * Validates a draft. Returns:
 * - fields: the room's fields, in the order of entry
 * - closure: see evaluateDraftWalls
 * - walls, outline, ceilingHeightMm, openings: what to draw, with samples for missing values
 * - openingEntries: see evaluateDraftOpenings
 * - roomProperties: the room record's measured properties, or null until the whole draft is valid
 */
export function evaluateDraft(draft, storedOpenings = []) {
  const {fields: wallFields, walls, closure} = evaluateDraftWalls(draft);
  const ceilingField = createField({
    kind: 'ceilingHeight',
    text: draft.ceilingText,
    limits: CEILING_HEIGHT_LIMITS,
  });
  const ceilingHeightMm = ceilingField.value ?? DEFAULT_CEILING_HEIGHT_MM;
  const outline = getSketchOutline(walls);
  const openingEntries = evaluateDraftOpenings({
    storedOpenings,
    editsById: draft.openingEditsById,
    outline,
    ceilingHeightMm,
    hasAllLengths: closure.status !== 'incomplete',
  });
  const isValid =
    closure.status === 'closed' &&
    !ceilingField.error &&
    !openingEntries.some(entry => entry.isBlocking);
  return {
    layoutId: draft.layoutId,
    fields: [...wallFields, ceilingField],
    closure,
    walls,
    outline,
    ceilingHeightMm,
    openings: openingEntries.map(entry => entry.opening),
    openingEntries,
    roomProperties: isValid
      ? {
          shape: ROOM_LAYOUTS[draft.layoutId].shape,
          ceilingHeightMm,
          closed: true,
          walls,
          diagonalMm:
            wallFields.find(field => field.kind === 'diagonal')?.value ?? null,
        }
      : null,
  };
}

/** Returns the ids of the walls whose drawn length is a sample rather than a measurement. */
export function getUnmeasuredWallIds({layoutId, fields, walls}) {
  const isMeasured = index => !fields[index].error;
  const {measuredWallCount = walls.length, derivations} =
    ROOM_LAYOUTS[layoutId];
  return walls
    .filter(({index}) =>
      index < measuredWallCount
        ? !isMeasured(index)
        : derivations[index - measuredWallCount].some(
            (sign, sourceIndex) => sign !== 0 && !isMeasured(sourceIndex),
          ),
    )
    .map(wall => wall.id);
}

/** Returns the ids of the walls that stop the room from closing. */
export function getConflictWallIds({closure, walls}) {
  const wallIndices =
    closure.status === 'open'
      ? [walls.length - 1]
      : (closure.wallIndices ?? []);
  return wallIndices.map(index => walls[index].id);
}
