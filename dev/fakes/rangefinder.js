import {parseDistanceText} from 'domain/rangefinder/distanceText';
import {RangefinderError} from 'domain/rangefinder/errors';
import {createListenerSet} from 'services/rangefinder/listenerSet';

const DEVICES = [
  {deviceId: 'fake-disto', name: 'DISTO D2', rssiDbm: -52, isRecognised: true},
  {
    deviceId: 'fake-glm',
    name: 'Bosch GLM 50-27 C',
    rssiDbm: -74,
    isRecognised: true,
  },
  {
    deviceId: 'fake-speaker',
    name: 'Site radio',
    rssiDbm: -88,
    isRecognised: false,
  },
];

const ADAPTER_FAULTS = [
  'permissionDenied',
  'bluetoothOff',
  'bluetoothUnavailable',
  'locationOff',
];

/** The values that setFault() accepts, besides null. */
export const RANGEFINDER_FAULTS = [
  ...ADAPTER_FAULTS,
  'nothingFound',
  'connectionFailed',
];

/** A Rangefinder without Bluetooth, driven by sendReading(), simulateDisconnect() and setFault(). */
export function createFakeRangefinder() {
  const readingListeners = createListenerSet();
  const disconnectListeners = createListenerSet();
  const openedSettings = [];
  let fault = null;
  let isConnected = false;
  let resolveScan = null;

  function assertAdapterReady() {
    if (ADAPTER_FAULTS.includes(fault)) {
      throw new RangefinderError(fault);
    }
  }

  return {
    async scan(onDevice) {
      assertAdapterReady();
      if (fault !== 'nothingFound') {
        DEVICES.forEach(device => onDevice(device));
      }
      await new Promise(resolve => {
        resolveScan = resolve;
      });
    },
    stopScan() {
      resolveScan?.();
    },
    async pair(deviceId) {
      isConnected = false;
      assertAdapterReady();
      if (fault) {
        throw new RangefinderError('connectionFailed');
      }
      const {name, isRecognised} = DEVICES.find(
        device => device.deviceId === deviceId,
      );
      if (!isRecognised) {
        throw new RangefinderError('unsupportedDevice');
      }
      isConnected = true;
      return {deviceId, name};
    },
    async disconnect() {
      isConnected = false;
    },
    onReading: readingListeners.add,
    onDisconnect: disconnectListeners.add,
    async openSettings(errorCode) {
      openedSettings.push(errorCode);
    },

    openedSettings,
    /** Sends text such as "2450mm" or "2.450m". Returns false when no device is connected. */
    sendReading(text) {
      if (isConnected) {
        const distanceMm = parseDistanceText(text);
        readingListeners.emit(
          distanceMm === null ? {error: 'measurementFailed'} : {distanceMm},
        );
      }
      return isConnected;
    },
    simulateDisconnect() {
      if (isConnected) {
        isConnected = false;
        disconnectListeners.emit();
      }
    },
    setFault(nextFault) {
      fault = nextFault;
    },
  };
}
