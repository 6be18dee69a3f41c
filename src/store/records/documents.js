import isEqual from 'fast-deep-equal';

/**
 * Records are grouped into documents, and each document is one storage value:
 * a project with everything in it, a bucket of products, or the settings.
 *
 * @typedef {object} RecordDocument
 * @property {Object<string, Object<string, object>>} records Live records, by type and id.
 * @property {Object<string, object>} tombstones Deleted records, by id.
 * @property {Object<string, PendingEntry>} pending Writes that the server has not acknowledged, by id.
 *
 * @typedef {object} PendingEntry
 * @property {string} type
 * @property {object | null} serverRecord The server's last known version.
 * @property {{code: string} | null} rejection Set when the server refused the write permanently.
 */

/** In write order: a product must be stored before a project that uses it. */
export const COLLECTIONS = ['settings', 'products', 'projects'];

export const EMPTY_DOCUMENT = {records: {}, tombstones: {}, pending: {}};

export const SETTINGS_KEY = 'user';

// Two hexadecimal digits give 256 buckets, of about 100 KB at 50,000 products.
const BUCKET_KEY_LENGTH = 2;

export function getCollection(type) {
  switch (type) {
    case 'userSettings':
      return 'settings';
    case 'product':
      return 'products';
    default:
      return 'projects';
  }
}

/** Returns the key, within its collection, of the document that holds a record. */
export function getDocumentKey({type, id, projectId}) {
  switch (type) {
    case 'userSettings':
      return SETTINGS_KEY;
    case 'product':
      return id.slice(-BUCKET_KEY_LENGTH);
    case 'project':
      return id;
    default:
      return projectId;
  }
}

/** @returns {RecordDocument} */
export function getDocument(collections, reference) {
  const documents = collections[getCollection(reference.type)];
  return documents[getDocumentKey(reference)] ?? EMPTY_DOCUMENT;
}

export function getLiveRecord(document, {type, id}) {
  return document.records[type]?.[id] ?? null;
}

/** Returns the live record or its tombstone, or null when the id is unknown. */
export function getVersion(document, reference) {
  return (
    getLiveRecord(document, reference) ??
    document.tombstones[reference.id] ??
    null
  );
}

/** Returns a record without the fields that describe its revision. */
export function getContent(record) {
  const {clientModifiedAt, deviceId, serverCommittedAt, isDeleted, ...content} =
    record;
  return content;
}

export function hasSameContent(first, second) {
  return isEqual(getContent(first), getContent(second));
}

export function isSameRevision(first, second) {
  return (
    first !== null &&
    second !== null &&
    first.clientModifiedAt === second.clientModifiedAt &&
    first.deviceId === second.deviceId &&
    Boolean(first.isDeleted) === Boolean(second.isDeleted)
  );
}

/**
 * A product's tombstone keeps its fields, because an undo or another device's
 * placement can still refer to it. Other tombstones keep only their revision.
 */
function buildTombstone(document, version) {
  const {id, clientModifiedAt, deviceId} = version.record;
  const fields = version.type === 'product' && getVersion(document, version);
  return {...fields, id, clientModifiedAt, deviceId, isDeleted: true};
}

/**
 * Returns `document` with each version stored. A version's `record` is a live
 * record, a record with `isDeleted`, or null to forget the id.
 */
export function storeVersions(document, versions) {
  if (versions.length === 0) {
    return document;
  }
  const records = {...document.records};
  const tombstones = {...document.tombstones};
  for (const version of versions) {
    const {type, id, record} = version;
    if (records[type] === document.records[type]) {
      records[type] = {...records[type]};
    }
    if (record && !record.isDeleted) {
      records[type][id] = record;
    } else {
      delete records[type][id];
    }
    if (record?.isDeleted) {
      tombstones[id] = buildTombstone(document, version);
    } else {
      delete tombstones[id];
    }
  }
  return {...document, records, tombstones};
}

function groupByDocument(references) {
  const groups = new Map();
  for (const reference of references) {
    const collection = getCollection(reference.type);
    if (!groups.has(collection)) {
      groups.set(collection, new Map());
    }
    const referencesByKey = groups.get(collection);
    const key = getDocumentKey(reference);
    if (!referencesByKey.has(key)) {
      referencesByKey.set(key, []);
    }
    referencesByKey.get(key).push(reference);
  }
  return groups;
}

/**
 * Calls `updateDocument(document, references)` once for each document that
 * `references` name. It returns the new document, or null to remove it.
 */
export function updateDocuments(collections, references, updateDocument) {
  let result = collections;
  for (const [collection, referencesByKey] of groupByDocument(references)) {
    const original = collections[collection];
    let documents = original;
    for (const [key, documentReferences] of referencesByKey) {
      const document = updateDocument(
        original[key] ?? EMPTY_DOCUMENT,
        documentReferences,
      );
      if (document === (original[key] ?? null)) {
        continue;
      }
      if (documents === original) {
        documents = {...original};
        result = {...result, [collection]: documents};
      }
      if (document) {
        documents[key] = document;
      } else {
        delete documents[key];
      }
    }
  }
  return result;
}
