import {buffers, eventChannel} from 'redux-saga';
import {
  all,
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {getSignalLevel} from 'domain/rangefinder/signal';
import strings from 'localization/en';
import {setPreference} from '../preferences/slice';
import {closeAccount} from '../session/slice';
import {
  PAIRED_RANGEFINDER_KEY,
  selectNeedsReconnection,
  selectPairedRangefinder,
  selectRangefinderState,
} from './selectors';
import {
  addConsumer,
  addDevice,
  failPairing,
  failReconnection,
  failScan,
  forgetDevice,
  markConnected,
  markDisconnected,
  pairDevice,
  retryConnection,
  startScan,
  stopScan,
} from './slice';

export const SCAN_DURATION_MS = 15000;
export const RECONNECTION_INTERVAL_MS = 3000;

const RETRY_ACTION_TYPES = [addConsumer.type, retryConnection.type];

// Retrying these would repeat a permission dialog, or can never succeed.
const PERMANENT_ERROR_CODES = [
  'permissionDenied',
  'bluetoothUnavailable',
  'unsupportedDevice',
];

/** Returns a channel of the actions that a scan produces; closing it stops the scan. */
function createScanChannel(rangefinder) {
  const lastReportsByDeviceId = new Map();
  return eventChannel(emit => {
    // A device advertises many times a second; only a change is dispatched.
    function reportDevice({rssiDbm, ...properties}) {
      const device = {...properties, signalLevel: getSignalLevel(rssiDbm)};
      const report = JSON.stringify(device);
      if (report !== lastReportsByDeviceId.get(device.deviceId)) {
        lastReportsByDeviceId.set(device.deviceId, report);
        emit(addDevice(device));
      }
    }
    rangefinder.scan(reportDevice).catch(error => emit(failScan(error.code)));
    return () => rangefinder.stopScan();
  }, buffers.expanding());
}

function* forwardActions(channel) {
  try {
    while (true) {
      yield put(yield take(channel));
    }
  } finally {
    channel.close();
  }
}

function* scanForDevices() {
  const {rangefinder} = yield getContext('services');
  const {hasTimedOut} = yield race({
    isStopped: take([
      stopScan.type,
      failScan.type,
      pairDevice.type,
      closeAccount.type,
    ]),
    hasTimedOut: delay(SCAN_DURATION_MS),
    hasEnded: call(forwardActions, createScanChannel(rangefinder)),
  });
  if (hasTimedOut) {
    yield put(stopScan());
  }
}

function* connectDevice({deviceId, name}) {
  const {rangefinder, clock} = yield getContext('services');
  const device = yield call(rangefinder.pair, deviceId, name);
  const lastConnectedAt = new Date(clock.now()).toISOString();
  yield put(
    setPreference({
      key: PAIRED_RANGEFINDER_KEY,
      value: {...device, lastConnectedAt},
    }),
  );
  yield put(markConnected());
}

function* pairChosenDevice({payload: device}) {
  try {
    yield race([
      call(connectDevice, device),
      take([forgetDevice.type, closeAccount.type]),
    ]);
  } catch (error) {
    yield put(failPairing({deviceId: device.deviceId, code: error.code}));
  }
}

function* reconnectWhileNeeded(isImmediate) {
  if (!isImmediate) {
    yield race([delay(RECONNECTION_INTERVAL_MS), take(RETRY_ACTION_TYPES)]);
  }
  while (yield select(selectNeedsReconnection)) {
    try {
      yield call(connectDevice, yield select(selectPairedRangefinder));
    } catch (error) {
      yield put(failReconnection(error.code));
      if (PERMANENT_ERROR_CODES.includes(error.code)) {
        return;
      }
      yield race([delay(RECONNECTION_INTERVAL_MS), take(RETRY_ACTION_TYPES)]);
    }
  }
}

/** A laser switches itself off after a few minutes, so reconnecting is the normal case. */
function* maintainConnection() {
  while (true) {
    const {type} = yield take([
      ...RETRY_ACTION_TYPES,
      markDisconnected.type,
      failPairing.type,
    ]);
    yield race([
      call(reconnectWhileNeeded, RETRY_ACTION_TYPES.includes(type)),
      take([pairDevice.type, forgetDevice.type, closeAccount.type]),
    ]);
  }
}

function* handleDisconnect() {
  const {notifier} = yield getContext('services');
  const device = yield select(selectPairedRangefinder);
  const {isConnected} = yield select(selectRangefinderState);
  if (isConnected) {
    yield put(markDisconnected());
    notifier.showToast({
      type: 'info',
      text: strings.rangefinder.disconnected(device.name),
    });
  }
}

function* forgetPairedDevice() {
  yield put(setPreference({key: PAIRED_RANGEFINDER_KEY, value: null}));
}

export function* runRangefinderSaga() {
  const {rangefinder} = yield getContext('services');
  const disconnections = eventChannel(emit =>
    rangefinder.onDisconnect(() => emit(true)),
  );
  yield all([
    takeLatest(startScan.type, scanForDevices),
    takeLatest(pairDevice.type, pairChosenDevice),
    takeEvery(forgetDevice.type, forgetPairedDevice),
    takeEvery([forgetDevice.type, closeAccount.type], rangefinder.disconnect),
    takeEvery(disconnections, handleDisconnect),
    call(maintainConnection),
  ]);
}
