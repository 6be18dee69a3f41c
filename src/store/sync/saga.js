import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {retryRejectedRecords, storeLocalVersions} from '../records/actions';
import {getApi} from '../session/apiAccess';
import {renewToken} from '../session/slice';
import {waitForConnectivityReport} from './deviceEvents';
import {pullChanges} from './pull';
import {pushPendingRecords} from './push';
import {restampPendingRecords} from './restamp';
import {selectCanReachServer} from './selectors';
import {completeSync, failSync, requestSync, startSync} from './slice';

const SYNC_INTERVAL_MS = 60000;
const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120000;

const UNREACHABLE_CODES = ['network', 'timeout', 'unauthorized'];

/** Returns between half and all of a delay that doubles with each failure. */
export function getBackoffDelayMs(failureCount, random = Math.random()) {
  const ceilingMs = Math.min(
    MAX_BACKOFF_MS,
    FIRST_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return (ceilingMs * (1 + random)) / 2;
}

const hasLargeUpload = ({type, record}) =>
  type === 'renderImage' && !record.isDeleted;

function* pushAndRecover(api, predicate) {
  try {
    yield call(pushPendingRecords, api, predicate);
  } catch (error) {
    if (error.code !== 'clockAhead') {
      throw error;
    }
    // The pull corrects the clock offset, and finds the stamps that must be exceeded.
    yield call(pullChanges, api);
    yield call(restampPendingRecords, error.details.serverTime);
    yield call(pushPendingRecords, api, predicate);
  }
}

function* exchangeRecords() {
  const api = yield call(getApi);
  try {
    yield call(pushAndRecover, api, version => !hasLargeUpload(version));
  } catch (error) {
    // A server that refuses a write, as with 402, can still serve reads.
    if (!UNREACHABLE_CODES.includes(error.code)) {
      yield call(pullChanges, api);
    }
    throw error;
  }
  yield call(pullChanges, api);
  // Last, so that a slow upload holds up no design.
  yield call(pushAndRecover, api, hasLargeUpload);
}

/** Returns the error that ended the sync, or null. */
function* syncOnce() {
  const {clock} = yield getContext('services');
  yield put(startSync());
  try {
    yield call(exchangeRecords);
  } catch (error) {
    yield put(failSync(error.code ?? 'unexpected'));
    return error;
  }
  yield put(completeSync(clock.now()));
  return null;
}

/** Runs one sync at a time. After a failure, edits wait for the backoff; a request does not. */
export function* runSyncSaga() {
  const requests = yield actionChannel(
    [requestSync, retryRejectedRecords, renewToken],
    buffers.sliding(1),
  );
  const edits = yield actionChannel(storeLocalVersions, buffers.sliding(1));
  yield call(waitForConnectivityReport);
  let failureCount = 0;
  while (true) {
    yield flush(requests);
    yield flush(edits);
    const error = (yield select(selectCanReachServer))
      ? yield call(syncOnce)
      : null;
    failureCount = error ? failureCount + 1 : 0;
    if (error) {
      const retryAfterMs = (error.details?.retryAfterSeconds ?? 0) * 1000;
      const backoffMs = Math.max(retryAfterMs, getBackoffDelayMs(failureCount));
      yield race([take(requests), delay(backoffMs)]);
    } else {
      yield race([take(requests), take(edits), delay(SYNC_INTERVAL_MS)]);
    }
  }
}
