import {createAction} from '@reduxjs/toolkit';

/**
 * Applies `{projectId, changes, mergeKey?}` as one undo step, and returns an
 * issued quote to draft. Consecutive edits with the same `mergeKey` share a
 * step. `dispatch` returns false when the edit is refused.
 */
export const applyDesignEdit = createAction('design/applyEdit');

/** The payload is the project id. */
export const undoDesignEdit = createAction('design/undoEdit');

/** The payload is the project id. */
export const redoDesignEdit = createAction('design/redoEdit');

/** An undo that cannot be redone, for a provisional edit. The payload is the project id. */
export const revertDesignEdit = createAction('design/revertEdit');
