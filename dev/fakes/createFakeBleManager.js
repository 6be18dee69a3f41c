import {fromByteArray} from 'base64-js';

/** An error with react-native-ble-plx's `errorCode`. */
export function createBleError(errorCode) {
  return Object.assign(new Error(`BleError ${errorCode}`), {errorCode});
}

const OPERATION_CANCELLED = 2;
const DEVICE_DISCONNECTED = 201;

/**
 * The part of react-native-ble-plx's BleManager that the adapter uses, with one
 * peripheral: {id, name, serviceUuid, characteristics: {uuid: bytes | null}}.
 * Like the library, it calls a monitor with an error when the monitor ends.
 */
export function createFakeBleManager(peripheral, state = 'PoweredOn') {
  const disconnectListeners = new Set();
  const monitors = new Set();
  const stateListeners = new Set();
  let scanListener = null;

  function dropConnection() {
    manager.isConnected = false;
    [...monitors].forEach(monitor =>
      monitor(createBleError(DEVICE_DISCONNECTED), null),
    );
    monitors.clear();
    [...disconnectListeners].forEach(listener => listener(null, peripheral));
  }

  const manager = {
    isConnected: false,
    /** {value, isMonitored} for each write. */
    writes: [],
    isScanning: () => scanListener !== null,
    dropConnection,
    advertise: device => scanListener(null, device),
    failScan: errorCode => scanListener(createBleError(errorCode), null),
    notify: bytes =>
      monitors.forEach(monitor => monitor(null, {value: fromByteArray(bytes)})),
    setState: nextState =>
      stateListeners.forEach(listener => listener(nextState)),

    onStateChange(listener) {
      stateListeners.add(listener);
      Promise.resolve(state).then(listener);
      return {remove: () => stateListeners.delete(listener)};
    },
    async startDeviceScan(_uuids, _options, listener) {
      scanListener = listener;
    },
    async stopDeviceScan() {
      scanListener = null;
    },
    async connectToDevice() {
      manager.isConnected = true;
      return peripheral;
    },
    cancelDeviceConnection: async () => dropConnection(),
    onDeviceDisconnected(_deviceId, listener) {
      disconnectListeners.add(listener);
      return {remove: () => disconnectListeners.delete(listener)};
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => peripheral,
    servicesForDevice: async () => [{uuid: peripheral.serviceUuid}],
    characteristicsForDevice: async (_deviceId, serviceUUID) =>
      Object.keys(peripheral.characteristics).map(uuid => ({
        serviceUUID,
        uuid,
      })),
    readCharacteristicForDevice: async (_deviceId, _serviceUuid, uuid) => ({
      value: fromByteArray(peripheral.characteristics[uuid]),
    }),
    async writeCharacteristicWithResponseForDevice(
      _deviceId,
      _serviceUuid,
      _uuid,
      value,
    ) {
      manager.writes.push({value, isMonitored: monitors.size > 0});
    },
    monitorCharacteristicForDevice(_deviceId, _serviceUuid, _uuid, monitor) {
      monitors.add(monitor);
      return {
        remove: () =>
          monitors.delete(monitor) &&
          monitor(createBleError(OPERATION_CANCELLED), null),
      };
    },
  };
  return manager;
}
