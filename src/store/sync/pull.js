import {call, getContext, put, select} from 'redux-saga/effects';
import {getCollection} from '../records/documents';
import {receiveVersions} from './receive';
import {setServerOffset} from './slice';

// A slower exchange, such as one that the app slept through, cannot time the server's clock.
const MAX_ROUND_TRIP_MS = 5000;
const OFFSET_TOLERANCE_MS = 500;

function* updateServerOffset(serverTimeMs, sentAtMs, receivedAtMs) {
  const offsetMs = Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2);
  const knownOffsetMs = yield select(state => state.sync.serverOffsetMs);
  if (
    Math.abs(receivedAtMs - sentAtMs) <= MAX_ROUND_TRIP_MS &&
    Math.abs(offsetMs - knownOffsetMs) > OFFSET_TOLERANCE_MS
  ) {
    yield put(setServerOffset(offsetMs));
  }
}

function appendVersions(versions, changes) {
  for (const {type, record} of changes) {
    const projectId = type === 'project' ? record.id : record.projectId;
    // A record deleted before its first push has no project, and no other device has seen it.
    if (projectId || getCollection(type) !== 'projects') {
      versions.push({type, id: record.id, projectId, record});
    }
  }
}

/**
 * Pulls every page since the cursor and stores them together, so that screens
 * see no record before its parent. An interrupted pull keeps what it received.
 */
export function* pullChanges(api) {
  const {clock} = yield getContext('services');
  const versions = [];
  let cursor = yield select(state => state.sync.cursor);
  try {
    let page;
    do {
      const sentAtMs = clock.now();
      page = yield call(api.getChanges, cursor);
      yield call(updateServerOffset, page.serverTime, sentAtMs, clock.now());
      appendVersions(versions, page.changes);
      cursor = page.cursor;
    } while (page.hasMore);
  } catch (error) {
    yield call(receiveVersions, {versions, cursor});
    throw error;
  }
  yield call(receiveVersions, {versions, cursor});
}
