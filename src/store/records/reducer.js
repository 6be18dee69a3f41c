import {openAccount} from '../session/slice';
import {
  discardRejectedRecords,
  rejectRecords,
  retryRejectedRecords,
  storeLocalVersions,
  storeServerVersions,
} from './actions';
import {
  EMPTY_DOCUMENT,
  getVersion,
  hasSameContent,
  isSameRevision,
  storeVersions,
  updateDocuments,
} from './documents';

const initialState = {settings: {}, products: {}, projects: {}};

function isProjectDeletion({type, record}) {
  return type === 'project' && Boolean(record?.isDeleted);
}

function isEmpty(document) {
  return [
    document.pending,
    document.tombstones,
    ...Object.values(document.records),
  ].every(entries => Object.keys(entries).length === 0);
}

/** Stamps alone cannot tell: a product restored both here and by the server gets the same one. */
function isSameVersion(first, second) {
  return (
    isSameRevision(first, second) &&
    (first.isDeleted || hasSameContent(first, second))
  );
}

function applyLocalVersions(document, versions) {
  const deletion = versions.find(isProjectDeletion);
  if (deletion) {
    const entry = {type: 'project', serverRecord: null, rejection: null};
    return {
      ...storeVersions(EMPTY_DOCUMENT, [deletion]),
      pending: {[deletion.id]: entry},
    };
  }
  const pending = {...document.pending};
  for (const version of versions) {
    const {type, id} = version;
    const serverRecord = pending[id]
      ? pending[id].serverRecord
      : getVersion(document, version);
    pending[id] = {type, serverRecord, rejection: null};
  }
  return {...storeVersions(document, versions), pending};
}

function applyServerVersions(document, versions) {
  if (versions.some(isProjectDeletion)) {
    return null;
  }
  const isAwaitingDeletion = versions[0].projectId in document.tombstones;
  if (isAwaitingDeletion) {
    return document;
  }
  let {pending} = document;
  const newVersions = [];
  for (const version of versions) {
    const {id, record, sentRecord = null} = version;
    const localRecord = getVersion(document, version);
    const entry = pending[id];
    if (sentRecord && !entry) {
      continue;
    }
    if (entry) {
      pending = {...pending};
      if (!isSameRevision(localRecord, sentRecord)) {
        pending[id] = {...entry, serverRecord: record};
        continue;
      }
      delete pending[id];
    }
    // An unchanged record keeps its identity, so that no selector recomputes.
    if (!isSameVersion(localRecord, record)) {
      newVersions.push(version);
    }
  }
  const updated = storeVersions(document, newVersions);
  if (updated === EMPTY_DOCUMENT) {
    return null;
  }
  return pending === document.pending ? updated : {...updated, pending};
}

function applyRejections(document, rejections) {
  if (document === EMPTY_DOCUMENT) {
    return null;
  }
  const pending = {...document.pending};
  for (const reference of rejections) {
    const {id, record, rejection} = reference;
    if (
      pending[id] &&
      isSameRevision(getVersion(document, reference), record)
    ) {
      pending[id] = {...pending[id], rejection};
    }
  }
  return {...document, pending};
}

function clearRejections(document, references) {
  const pending = {...document.pending};
  for (const {id} of references.filter(reference => pending[reference.id])) {
    pending[id] = {...pending[id], rejection: null};
  }
  return {...document, pending};
}

function restoreServerVersions(document, references) {
  const versions = references
    .filter(({id}) => document.pending[id]?.rejection)
    .map(({type, id}) => ({
      type,
      id,
      record: document.pending[id].serverRecord,
    }));
  if (versions.some(({type, record}) => type === 'project' && !record)) {
    return null;
  }
  const pending = {...document.pending};
  for (const {id} of versions) {
    delete pending[id];
  }
  const updated = {...storeVersions(document, versions), pending};
  return isEmpty(updated) ? null : updated;
}

/**
 * Holds every synced record. It does not use immer, which would visit and
 * freeze each of up to 150,000 records at start-up.
 */
export function recordsReducer(state = initialState, {type, payload}) {
  switch (type) {
    case openAccount.type:
      return payload.records;
    case storeLocalVersions.type:
      return updateDocuments(state, payload, applyLocalVersions);
    case storeServerVersions.type:
      return updateDocuments(state, payload.versions, applyServerVersions);
    case rejectRecords.type:
      return updateDocuments(state, payload, applyRejections);
    case retryRejectedRecords.type:
      return updateDocuments(state, payload, clearRejections);
    case discardRejectedRecords.type:
      return updateDocuments(state, payload, restoreServerVersions);
    default:
      return state;
  }
}
