import {put, select} from 'redux-saga/effects';
import {storeLocalVersions} from '../records/actions';
import {selectPendingVersions} from './selectors';

/**
 * Returns the pending versions that are stamped after `serverTimeMs` with that
 * time instead. A quote follows its design's new stamps, so it stays issued.
 */
export function restampVersions(versions, serverTimeMs) {
  const stampsById = new Map(
    versions
      .filter(({record}) => record.clientModifiedAt > serverTimeMs)
      .map(({id, record, serverRecord}) => [
        id,
        {
          previous: record.clientModifiedAt,
          next: Math.max(
            serverTimeMs,
            (serverRecord?.clientModifiedAt ?? 0) + 1,
          ),
        },
      ]),
  );

  function restampRevision([id, revision]) {
    const stamps = stampsById.get(id);
    return [id, stamps?.previous === revision ? stamps.next : revision];
  }

  return versions
    .filter(({id}) => stampsById.has(id))
    .map(({type, id, projectId, record}) => {
      const restamped = {...record, clientModifiedAt: stampsById.get(id).next};
      if (record.designRevisions) {
        restamped.designRevisions = Object.fromEntries(
          Object.entries(record.designRevisions).map(restampRevision),
        );
      }
      return {type, id, projectId, record: restamped};
    });
}

export function* restampPendingRecords(serverTimeMs) {
  const versions = yield select(selectPendingVersions);
  yield put(storeLocalVersions(restampVersions(versions, serverTimeMs)));
}
