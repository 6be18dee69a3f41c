import {createDraft} from 'domain/room/draft';
import {evaluateDraft} from 'domain/room/draftEvaluation';

/** Builds a wizard draft whose first walls have the given lengths and interior angles. */
export function buildRoomDraft(
  layoutId,
  lengths,
  {angles = [], ...properties} = {},
) {
  const draft = createDraft(layoutId);
  const walls = Array.from(
    {length: Math.max(draft.walls.length, lengths.length)},
    (_, index) => ({
      id: `wall${index}`,
      lengthText: String(lengths[index] ?? ''),
      angleText: String(angles[index] ?? 90),
      source: 'manual',
    }),
  );
  return {...draft, walls, ...properties};
}

export function getFieldErrors(draft) {
  return evaluateDraft(draft).fields.flatMap(field => field.error ?? []);
}
