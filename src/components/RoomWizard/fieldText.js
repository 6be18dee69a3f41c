import {findWall} from 'domain/room/outline';
import strings from 'localization/en';

const text = strings.roomWizard;

function getWallLabel(wallId, outline) {
  return findWall(outline, wallId)?.label;
}

export function getFieldLabel(field, outline) {
  return text.fieldLabels[field.kind](getWallLabel(field.wallId, outline));
}

export function getOpeningTitle(opening, outline) {
  return text.openingTitle(opening.type, getWallLabel(opening.wallId, outline));
}

/** Returns what is wrong with an opening entry, or null. */
export function getOpeningProblem({conflict, fields}) {
  if (conflict) {
    return text.openingConflicts[conflict.code](conflict);
  }
  return fields.some(field => field.error) ? text.openingIncomplete : null;
}

/** Returns the one instruction shown above the room's fields. */
export function getMeasureHint(
  field,
  {layoutId, outline},
  isRangefinderConnected,
) {
  if (layoutId === 'custom' && (!field || field.kind === 'wallLength')) {
    return text.customHint;
  }
  if (!field) {
    return text.defaultHint;
  }
  const formatHint =
    (isRangefinderConnected && text.laserHints[field.kind]) ||
    text.typingHints[field.kind];
  return formatHint(getWallLabel(field.wallId, outline));
}
