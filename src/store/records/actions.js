import {createAction} from '@reduxjs/toolkit';

/**
 * Writes an array of RecordChange, with no undo step. `dispatch` returns false
 * when the write is refused, and the user has then been told why.
 */
export const writeRecords = createAction('records/write');

// The payloads below are arrays of {type, id, projectId, record}.

/** Stores stamped local versions and marks them pending. */
export const storeLocalVersions = createAction('records/storeLocalVersions');

/**
 * Stores `versions` that came from the server, and the pull's `cursor` if any.
 * A version that answers a push also holds `sentRecord`.
 */
export const storeServerVersions = createAction('records/storeServerVersions');

/** Marks each sent `record` with its `rejection`, which stops further pushes. */
export const rejectRecords = createAction('records/reject');

/** Queues rejected records for another push. */
export const retryRejectedRecords = createAction('records/retryRejected');

/** Replaces rejected records with the server's versions. */
export const discardRejectedRecords = createAction('records/discardRejected');
