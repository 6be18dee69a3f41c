import {buffers, eventChannel} from 'redux-saga';
import {call, getContext, put, select, take, all} from 'redux-saga/effects';
import {requestSync, setIsOnline} from './slice';

const selectReportedConnectivity = state => state.sync.isOnline;

function* watchService(service, handleValue) {
  const values = eventChannel(
    emit => service.subscribe(emit),
    buffers.expanding(),
  );
  try {
    while (true) {
      yield call(handleValue, yield take(values));
    }
  } finally {
    values.close();
  }
}

function* handleNetworkChange(isOnline) {
  const wasOnline = yield select(selectReportedConnectivity);
  if (isOnline !== wasOnline) {
    yield put(setIsOnline(isOnline));
  }
  if (wasOnline === !isOnline) {
    yield put(requestSync());
  }
}

function* handleAppStateChange(isActive) {
  if (isActive) {
    yield put(requestSync());
  }
}

/** Tracks connectivity, and requests a sync when it changes and on foreground. */
export function* runDeviceEventsSaga() {
  const {network, appState} = yield getContext('services');
  yield all([
    call(watchService, network, handleNetworkChange),
    call(watchService, appState, handleAppStateChange),
  ]);
}

/** Returns once the network service has said whether the device is online. */
export function* waitForConnectivityReport() {
  if ((yield select(selectReportedConnectivity)) === null) {
    yield take(setIsOnline);
  }
}
