import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  isScanning: false,
  /** {deviceId, name, signalLevel, isRecognised}, in discovery order so that rows do not move under a finger. */
  devices: [],
  scanErrorCode: null,
  /** The device that the user chose, until pairing succeeds or fails. */
  pairingDeviceId: null,
  /** {deviceId, code} of the last failed pairing. */
  pairingError: null,
  isConnected: false,
  reconnectionErrorCode: null,
  /** The number of visible screens that need the paired device; it is reconnected only while there is one. */
  consumerCount: 0,
};

const slice = createSlice({
  name: 'rangefinder',
  initialState,
  reducers: {
    startScan(state) {
      Object.assign(state, {
        isScanning: true,
        devices: [],
        scanErrorCode: null,
        pairingError: null,
      });
    },
    addDevice(state, {payload: device}) {
      const knownDevice = state.devices.find(
        ({deviceId}) => deviceId === device.deviceId,
      );
      if (knownDevice) {
        // Advertisements of one device alternate between including and omitting its name.
        knownDevice.name = device.name ?? knownDevice.name;
        knownDevice.isRecognised ||= device.isRecognised;
        knownDevice.signalLevel = device.signalLevel;
      } else {
        state.devices.push(device);
      }
    },
    stopScan(state) {
      state.isScanning = false;
    },
    failScan(state, {payload: errorCode}) {
      Object.assign(state, {
        isScanning: false,
        devices: [],
        scanErrorCode: errorCode,
      });
    },
    pairDevice(state, {payload: device}) {
      Object.assign(state, {
        isScanning: false,
        isConnected: false,
        pairingDeviceId: device.deviceId,
        pairingError: null,
      });
    },
    failPairing(state, {payload: pairingError}) {
      Object.assign(state, {pairingDeviceId: null, pairingError});
    },
    forgetDevice(state) {
      Object.assign(state, {
        isConnected: false,
        pairingDeviceId: null,
        reconnectionErrorCode: null,
      });
    },
    markConnected(state) {
      Object.assign(state, {
        isConnected: true,
        pairingDeviceId: null,
        reconnectionErrorCode: null,
      });
    },
    markDisconnected(state) {
      state.isConnected = false;
    },
    failReconnection(state, {payload: errorCode}) {
      state.reconnectionErrorCode = errorCode;
    },
    retryConnection(state) {
      state.reconnectionErrorCode = null;
    },
    addConsumer(state) {
      state.consumerCount += 1;
    },
    removeConsumer(state) {
      state.consumerCount = Math.max(state.consumerCount - 1, 0);
    },
  },
});

export const {
  startScan,
  addDevice,
  stopScan,
  failScan,
  pairDevice,
  failPairing,
  forgetDevice,
  markConnected,
  markDisconnected,
  failReconnection,
  retryConnection,
  addConsumer,
  removeConsumer,
} = slice.actions;

export const rangefinderReducer = slice.reducer;
