import {RangefinderError} from 'domain/rangefinder/errors';

// Keys are react-native-ble-plx's BleErrorCode values.
const CODES_BY_BLE_ERROR = {
  100: 'bluetoothUnavailable',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
};

const CODES_BY_STATE = {
  Unsupported: 'bluetoothUnavailable',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
};

/** Converts any error to a RangefinderError, with defaultCode unless it has a more specific cause. */
export function toRangefinderError(error, defaultCode) {
  return error instanceof RangefinderError
    ? error
    : new RangefinderError(
        CODES_BY_BLE_ERROR[error.errorCode] ?? defaultCode,
        error,
      );
}

/**
 * Resolves when Bluetooth is on, and rejects when it cannot be used. It has no
 * timeout: iOS reports 'Unknown' for as long as its permission dialog is open.
 */
export function waitUntilPoweredOn(manager) {
  return new Promise((resolve, reject) => {
    const subscription = manager.onStateChange(state => {
      if (state === 'PoweredOn') {
        subscription.remove();
        resolve();
      } else if (state in CODES_BY_STATE) {
        subscription.remove();
        reject(new RangefinderError(CODES_BY_STATE[state]));
      }
    }, true);
  });
}
