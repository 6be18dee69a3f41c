import {
  getCollection,
  getContent,
  getDocument,
  getLiveRecord,
  getVersion,
  hasSameContent,
} from './documents';
import {selectProductsById} from './productSelectors';

function findProjectId(collections, change) {
  if (change.type === 'project') {
    return change.id;
  }
  if (getCollection(change.type) !== 'projects') {
    return undefined;
  }
  return (
    change.projectId ??
    change.record?.projectId ??
    Object.keys(collections.projects).find(projectId =>
      getLiveRecord(collections.projects[projectId], change),
    )
  );
}

/**
 * Returns the changes that alter a record, each with its `projectId`. Of
 * several changes to one id, the last counts.
 */
export function listEffectiveChanges(collections, changes) {
  const changesById = new Map(changes.map(change => [change.id, change]));
  return [...changesById.values()]
    .map(change => ({...change, projectId: findProjectId(collections, change)}))
    .filter(change => {
      const stored = getLiveRecord(getDocument(collections, change), change);
      return stored && change.record
        ? !hasSameContent(stored, change.record)
        : stored !== change.record;
    });
}

function stampChange(state, change, timeMs) {
  const previous = getVersion(getDocument(state.records, change), change);
  const content = change.record
    ? getContent(change.record)
    : {id: change.id, isDeleted: true};
  const record = {
    ...content,
    clientModifiedAt: Math.max(timeMs, (previous?.clientModifiedAt ?? -1) + 1),
    deviceId: state.session.deviceId,
  };
  return {...change, record};
}

/** Returns the ids of the products that a record refers to. */
function listProductIds(record) {
  return (record.additionalLineItems ?? [record])
    .map(item => item.productId)
    .filter(Boolean);
}

/** Returns a change for each generic or deleted product that `changes` refer to. */
function listMissingProducts(state, changes) {
  const changedIds = new Set(changes.map(change => change.id));
  const productIds = new Set(
    changes.flatMap(({record}) => (record ? listProductIds(record) : [])),
  );
  return [...productIds]
    .filter(id => !changedIds.has(id))
    .map(id => ({
      type: 'product',
      id,
      record: selectProductsById(state)[id],
      isImplicit: true,
    }))
    .filter(
      change =>
        change.record &&
        !getLiveRecord(getDocument(state.records, change), change),
    );
}

/**
 * Turns effective changes into the stamped versions that storeLocalVersions takes.
 *
 * An `isImplicit` change only follows from an edit of another record. It gets the
 * lowest possible stamp, so that it loses to another device's edit of its record.
 */
export function stampChanges(state, changes, deviceTimeMs) {
  const timeMs = Math.round(deviceTimeMs + state.sync.serverOffsetMs);
  return [...listMissingProducts(state, changes), ...changes].map(
    ({isImplicit, ...change}) =>
      stampChange(state, change, isImplicit ? 0 : timeMs),
  );
}
