import {createSelector} from '@reduxjs/toolkit';
import {
  selectHasSaveFailed,
  selectHasUnsavedEdits,
} from '../persistence/selectors';
import {COLLECTIONS, getVersion} from '../records/documents';
import {selectIsTokenExpired} from '../session/selectors';

export const selectIsOnline = state => state.sync.isOnline !== false;

export const selectIsSyncing = state => state.sync.isSyncing;

export const selectSyncFailureCode = state => state.sync.failureCode;

export const selectLastSyncedAtMs = state => state.sync.lastSyncedAtMs;

/** False until this device has received the account's records once. */
export const selectHasSynced = state => state.sync.lastSyncedAtMs !== null;

export const selectCanReachServer = state =>
  selectIsOnline(state) && !selectIsTokenExpired(state);

/** Returns [{type, id, projectId, record, serverRecord, rejection}] for every unacknowledged write. */
const selectUnacknowledgedVersions = createSelector(
  [state => state.records],
  collections => {
    const versions = [];
    for (const collection of COLLECTIONS) {
      const documents = collections[collection];
      for (const key in documents) {
        const document = documents[key];
        for (const id in document.pending) {
          const entry = document.pending[id];
          versions.push({
            ...entry,
            id,
            projectId: collection === 'projects' ? key : undefined,
            record: getVersion(document, {type: entry.type, id}),
          });
        }
      }
    }
    return versions;
  },
);

export const selectPendingVersions = createSelector(
  [selectUnacknowledgedVersions],
  versions => versions.filter(version => !version.rejection),
);

export const selectRejectedVersions = createSelector(
  [selectUnacknowledgedVersions],
  versions => versions.filter(version => version.rejection),
);

export const selectPendingCount = state => selectPendingVersions(state).length;

export const selectRejectedCount = state =>
  selectRejectedVersions(state).length;

/** The one status to show, most urgent first. */
export function selectSyncStatus(state) {
  if (selectHasSaveFailed(state)) {
    return 'saveFailed';
  }
  if (selectHasUnsavedEdits(state)) {
    return 'saving';
  }
  if (selectRejectedCount(state) > 0) {
    return 'rejected';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsTokenExpired(state) || selectSyncFailureCode(state)) {
    return 'syncFailed';
  }
  if (!selectHasSynced(state)) {
    return 'downloading';
  }
  return selectPendingCount(state) > 0 ? 'uploading' : 'synced';
}
