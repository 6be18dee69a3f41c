import {shallowEqual} from 'react-redux';
import {COLLECTIONS, EMPTY_DOCUMENT} from '../records/documents';

// Keys are `<userId>/<collection>/<documentKey>` and `<userId>/values/<name>`.
const VALUES = 'values';

// Bounds the JSON text that is held in memory at once.
const READ_BATCH_SIZE = 250;

/** Returns the part of the state that is stored for an account. */
export function getAccountSnapshot({records, preferences, subscription, sync}) {
  const {cursor, serverOffsetMs, lastSyncedAtMs} = sync;
  return {
    records,
    values: {
      preferences,
      subscription: {cached: subscription.cached, clock: subscription.clock},
      sync: {cursor, serverOffsetMs, lastSyncedAtMs},
    },
  };
}

function listChangedValues(previous, next) {
  return Object.keys(next.values).filter(
    name => !shallowEqual(previous.values[name], next.values[name]),
  );
}

export function isSameSnapshot(previous, next) {
  return (
    previous.records === next.records &&
    listChangedValues(previous, next).length === 0
  );
}

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Reads an account's snapshot. `values` lacks the names that were never stored. */
export async function loadAccount(storage, userId) {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(`${userId}/`));
  const groups = {[VALUES]: {}, settings: {}, products: {}, projects: {}};
  let hasCorruptValue = false;
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const batch = keys.slice(start, start + READ_BATCH_SIZE);
    for (const [key, text] of await storage.multiGet(batch)) {
      const [, group, name] = key.split('/');
      const value = parseOrNull(text);
      if (value) {
        groups[group][name] = value;
      } else {
        hasCorruptValue = true;
      }
    }
  }
  const {[VALUES]: values, ...records} = groups;
  if (hasCorruptValue) {
    // A pull from the beginning restores what the server has.
    values.sync = {...values.sync, cursor: 0};
  }
  return {records, values};
}

/** Waits for every write, so that a retry cannot overtake one that is still running. */
async function waitForWrites(writes) {
  const results = await Promise.allSettled(writes);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

async function saveCollection(storage, prefix, previous, next) {
  await waitForWrites(
    Object.keys(next)
      .filter(key => next[key] !== previous[key])
      .map(key => storage.setItem(prefix + key, JSON.stringify(next[key]))),
  );
  // Removals come second: a deleted project's copy must be stored first.
  await waitForWrites(
    Object.keys(previous)
      .filter(key => !next[key])
      .map(key => storage.removeItem(prefix + key)),
  );
}

/**
 * Writes what differs between two snapshots. The values, which include the sync
 * cursor, are written only after every document.
 */
export async function saveAccount(storage, userId, previous, next) {
  for (const collection of COLLECTIONS) {
    if (next.records[collection] !== previous.records[collection]) {
      await saveCollection(
        storage,
        `${userId}/${collection}/`,
        previous.records[collection],
        next.records[collection],
      );
    }
  }
  for (const name of listChangedValues(previous, next)) {
    await storage.setItem(
      `${userId}/${VALUES}/${name}`,
      JSON.stringify(next.values[name]),
    );
  }
}

/**
 * After a failed save, any new document of `attempted` may be on the device.
 * Returns `saved` with a placeholder for each, so that the next save writes or
 * removes it.
 */
export function markAttemptedDocuments(saved, attempted) {
  const records = {};
  for (const collection of COLLECTIONS) {
    records[collection] = {...saved.records[collection]};
    for (const key of Object.keys(attempted.records[collection])) {
      records[collection][key] ??= EMPTY_DOCUMENT;
    }
  }
  return {...saved, records};
}
