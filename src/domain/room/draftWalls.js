import {
  clampValue,
  getDirection,
  getDistance,
  getDotProduct,
} from 'domain/geometry/vector';
import {checkClosure} from './closure';
import {createField} from './draftFields';
import {ROOM_LAYOUTS, deriveWallLengths} from './layouts';
import {WALL_ANGLE_LIMITS, WALL_LENGTH_LIMITS} from './limits';
import {traceWalls} from './outline';
import {getDiagonalLimits, getQuadrilateralAngles} from './quadrilateral';

const SAMPLE_EXTRA_WALL_MM = 1000;

const INCOMPLETE = {status: 'incomplete'};

/** Narrows a measured wall's limits so that the wall derived from it stays within limits too. */
function getLengthLimits(layout, index, earlierFields) {
  const {min, max} = WALL_LENGTH_LIMITS;
  if (layout.shape !== 'L') {
    return WALL_LENGTH_LIMITS;
  }
  // Parallel walls are two apart: derived = firstSign × first + secondSign × second.
  const signs = layout.derivations[index % 2];
  const [firstSign, secondSign] = [signs[index % 2], signs[(index % 2) + 2]];
  if (index < 2) {
    return secondSign < 0 ? {min: 2 * min, max} : {min, max: max - min};
  }
  const firstMm = earlierFields[index - 2].value;
  if (firstMm === undefined) {
    return WALL_LENGTH_LIMITS;
  }
  const extremes = [min, max].map(
    derivedMm => (derivedMm - firstSign * firstMm) * secondSign,
  );
  return {
    min: Math.max(min, Math.min(...extremes)),
    max: Math.min(max, Math.max(...extremes)),
  };
}

function createLengthFields(layout, walls) {
  const fields = [];
  walls.forEach((wall, index) => {
    fields.push(
      createField({
        kind: 'wallLength',
        wallId: wall.id,
        text: wall.lengthText,
        limits: getLengthLimits(layout, index, fields),
      }),
    );
  });
  return fields;
}

/** Returns the entered lengths, with a sample in proportion to its parallel wall for each missing one. */
function fillMissingLengths(layout, lengthFields) {
  const {sampleLengthsMm} = layout;
  return lengthFields.map(({value}, index) => {
    const parallelIndex = (index + 2) % 4;
    const parallelMm = lengthFields[parallelIndex]?.value;
    const scale =
      parallelMm === undefined
        ? 1
        : parallelMm / sampleLengthsMm[parallelIndex];
    return value ?? Math.round(sampleLengthsMm[index] * scale);
  });
}

function buildWalls(
  draftWalls,
  lengthsMm,
  angles,
  measuredWallCount = lengthsMm.length,
) {
  return lengthsMm.map((lengthMm, index) => ({
    id: draftWalls[index].id,
    index,
    lengthMm,
    angleDeg: angles[index],
    source: draftWalls[index < measuredWallCount ? index : index - 2].source,
  }));
}

function areFieldsValid(fields) {
  return fields.every(field => !field.error);
}

function evaluateFixedLayout(draft) {
  const layout = ROOM_LAYOUTS[draft.layoutId];
  const fields = createLengthFields(
    layout,
    draft.walls.slice(0, layout.measuredWallCount),
  );
  const lengthsMm = deriveWallLengths(
    layout,
    fillMissingLengths(layout, fields),
  );
  const walls = buildWalls(
    draft.walls,
    lengthsMm,
    layout.angles,
    layout.measuredWallCount,
  );
  return {
    fields,
    walls,
    closure: areFieldsValid(fields) ? {status: 'closed', walls} : INCOMPLETE,
  };
}

function evaluateOutOfSquare(draft) {
  const layout = ROOM_LAYOUTS.outOfSquare;
  const lengthFields = createLengthFields(layout, draft.walls.slice(0, 4));
  const lengthsMm = fillMissingLengths(layout, lengthFields);
  const possibleLimits = getDiagonalLimits(lengthsMm);
  const hasLengths = areFieldsValid(lengthFields);
  const canMeet = possibleLimits.min <= possibleLimits.max;
  const limits =
    hasLengths && canMeet
      ? possibleLimits
      : {min: 1, max: 2 * WALL_LENGTH_LIMITS.max};
  const diagonalField = createField({
    kind: 'diagonal',
    text: draft.diagonalText,
    limits,
  });
  const fields = [...lengthFields, diagonalField];
  if (!canMeet) {
    return {
      fields,
      walls: buildWalls(draft.walls, lengthsMm, layout.angles),
      closure: hasLengths ? {status: 'impossible'} : INCOMPLETE,
    };
  }
  const diagonalMm = clampValue(
    diagonalField.value ?? Math.hypot(lengthsMm[0], lengthsMm[1]),
    possibleLimits.min,
    possibleLimits.max,
  );
  const walls = buildWalls(
    draft.walls,
    lengthsMm,
    getQuadrilateralAngles(lengthsMm, diagonalMm),
  );
  return {
    fields,
    walls,
    closure: areFieldsValid(fields) ? {status: 'closed', walls} : INCOMPLETE,
  };
}

/** Returns the length at which the last wall comes nearest to the origin. */
function estimateLastLength(walls) {
  const points = traceWalls(walls);
  const [start, end] = points.slice(-2);
  const alignment = getDotProduct(
    getDirection(start, end),
    getDirection(start, points[0]),
  );
  const lengthMm = Math.round(alignment * getDistance(start, points[0]));
  return lengthMm >= WALL_LENGTH_LIMITS.min ? lengthMm : SAMPLE_EXTRA_WALL_MM;
}

function evaluateCustomLayout(draft) {
  const layout = ROOM_LAYOUTS.custom;
  const lengthFields = createLengthFields(layout, draft.walls);
  // The corner after the last wall follows from the others.
  const angleFields = draft.walls.slice(0, -1).map(wall =>
    createField({
      kind: 'wallAngle',
      wallId: wall.id,
      text: wall.angleText,
      limits: WALL_ANGLE_LIMITS,
    }),
  );
  const getSampleLength = index =>
    layout.sampleLengthsMm[index] ??
    (draft.walls.length === 4
      ? (lengthFields[0].value ?? layout.sampleLengthsMm[0])
      : SAMPLE_EXTRA_WALL_MM);
  const walls = buildWalls(
    draft.walls,
    lengthFields.map((field, index) => field.value ?? getSampleLength(index)),
    draft.walls.map((_, index) => angleFields[index]?.value ?? 90),
  );
  if (lengthFields.at(-1).error) {
    walls.at(-1).lengthMm = estimateLastLength(walls);
  }
  const fields = [...lengthFields, ...angleFields];
  const closure = areFieldsValid(fields) ? checkClosure(walls) : INCOMPLETE;
  return {fields, walls: closure.walls ?? walls, closure};
}

/**
 * Returns {fields, walls, closure} for a draft. walls can always be drawn, since
 * samples replace missing values. closure is a result of checkClosure, or has
 * the status 'incomplete', or 'impossible' when one of four walls is too long to meet the others.
 */
export function evaluateDraftWalls(draft) {
  switch (draft.layoutId) {
    case 'custom':
      return evaluateCustomLayout(draft);
    case 'outOfSquare':
      return evaluateOutOfSquare(draft);
    default:
      return evaluateFixedLayout(draft);
  }
}
