import {call} from 'redux-saga/effects';
import {runImagesSaga} from './images/saga';
import {runRangefinderSaga} from './rangefinder/saga';
import {runIsolated} from './runIsolated';
import {runSessionSaga} from './session/saga';
import {runSubscriptionSaga} from './subscription/saga';
import {runDeviceEventsSaga} from './sync/deviceEvents';
import {runSyncSaga} from './sync/saga';

/** These run while an account is open. */
const ACCOUNT_SAGAS = [
  runDeviceEventsSaga,
  runSubscriptionSaga,
  runImagesSaga,
  runSyncSaga,
];

export function* runRootSaga() {
  yield call(runIsolated, [runRangefinderSaga], runSessionSaga, ACCOUNT_SAGAS);
}
