import {parseDecimalInput, parseIntegerInput} from 'domain/numberInput';

/**
 * A field is one number that the user enters: {id, kind, text, limits, wallId?, openingId?},
 * with `value` when the text is valid and `error` (a numberInput code) when it is not.
 * kind is 'wallLength', 'wallAngle', 'diagonal', 'ceilingHeight', 'offset', 'width', 'height' or 'sill'.
 */
export function createField({kind, text, limits, wallId, openingId}) {
  const parseInput =
    kind === 'wallAngle' ? parseDecimalInput : parseIntegerInput;
  return {
    id: getFieldId(kind, openingId ?? wallId),
    kind,
    text,
    limits,
    wallId,
    openingId,
    ...parseInput(text, limits),
  };
}

/** ownerId is the id of the field's wall or opening, if it has one. */
export function getFieldId(kind, ownerId) {
  return ownerId ? `${kind}:${ownerId}` : kind;
}
