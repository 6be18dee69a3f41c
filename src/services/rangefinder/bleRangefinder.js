import {RangefinderError} from 'domain/rangefinder/errors';
import {createBleConnection} from './bleConnection';
import {toRangefinderError, waitUntilPoweredOn} from './bleErrors';
import {createListenerSet} from './listenerSet';
import {findAdvertisedProfile} from './profiles';

/**
 * @typedef {object} Rangefinder
 * @property {(onDevice: Function) => Promise<void>} scan Reports each advertisement as
 *   {deviceId, name, rssiDbm, isRecognised} until stopScan() resolves it. Rejects with a RangefinderError.
 * @property {() => void} stopScan
 * @property {(deviceId: string, knownName?: string) => Promise<{deviceId: string, name: string}>} pair
 *   Connects, replacing any other connection. Rejects with a RangefinderError.
 * @property {() => Promise<void>} disconnect Does not call the onDisconnect listeners.
 * @property {(listener: Function) => Function} onReading The listener receives {distanceMm}, or {error}
 *   with 'measurementFailed' or 'unitNotMetres'. Returns the function that unsubscribes.
 * @property {(listener: Function) => Function} onDisconnect Returns the function that unsubscribes.
 * @property {(errorCode: string) => Promise<void>} openSettings Opens the system settings that remedy errorCode.
 */

function describeDevice(device) {
  const name = device.localName ?? device.name ?? null;
  const profile = findAdvertisedProfile(name, device.serviceUUIDs ?? []);
  return {
    deviceId: device.id,
    name: name ?? profile?.brand ?? null,
    rssiDbm: device.rssi ?? null,
    isRecognised: profile !== null,
  };
}

/**
 * createManager returns a react-native-ble-plx BleManager. It is called on
 * first use, because creating a manager opens the iOS permission dialog.
 *
 * @returns {Rangefinder}
 */
export function createBleRangefinder({
  createManager,
  requestPermissions,
  openSettings,
}) {
  const readingListeners = createListenerSet();
  const disconnectListeners = createListenerSet();
  let manager = null;
  let activeScan = null;
  let connection = null;
  // Incremented by disconnect(), so that a pair() in progress knows it was superseded.
  let connectionGeneration = 0;

  async function prepareManager() {
    if (!(await requestPermissions())) {
      throw new RangefinderError('permissionDenied');
    }
    manager ??= createManager();
    await waitUntilPoweredOn(manager);
  }

  function stopScan() {
    if (activeScan?.hasStarted) {
      // Stopping rejects when Bluetooth is off, which has already ended the scan.
      manager.stopDeviceScan().catch(() => {});
    }
    activeScan?.resolve();
    activeScan = null;
  }

  function scan(onDevice) {
    stopScan();
    return new Promise((resolve, reject) => {
      const thisScan = {resolve, hasStarted: false};
      activeScan = thisScan;

      function handleError(error) {
        if (activeScan === thisScan) {
          reject(toRangefinderError(error, 'scanFailed'));
          stopScan();
        }
      }

      async function startScan() {
        await prepareManager();
        if (activeScan === thisScan) {
          thisScan.hasStarted = true;
          await manager.startDeviceScan(null, null, (error, device) =>
            error ? handleError(error) : onDevice(describeDevice(device)),
          );
        }
      }

      startScan().catch(handleError);
    });
  }

  async function disconnect() {
    const previousConnection = connection;
    connection = null;
    connectionGeneration += 1;
    await previousConnection?.close();
  }

  async function pair(deviceId, knownName = null) {
    const disconnection = disconnect();
    const generation = connectionGeneration;
    await disconnection;
    await prepareManager().catch(error => {
      throw toRangefinderError(error, 'connectionFailed');
    });
    if (generation !== connectionGeneration) {
      throw new RangefinderError('connectionFailed');
    }
    const thisConnection = createBleConnection({
      manager,
      deviceId,
      onReading: readingListeners.emit,
      onDisconnect: disconnectListeners.emit,
    });
    connection = thisConnection;
    try {
      return {deviceId, name: await thisConnection.open(knownName)};
    } catch (error) {
      await thisConnection.close();
      throw toRangefinderError(error, 'connectionFailed');
    }
  }

  return {
    scan,
    stopScan,
    pair,
    disconnect,
    onReading: readingListeners.add,
    onDisconnect: disconnectListeners.add,
    openSettings,
  };
}
