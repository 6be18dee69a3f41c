import {fromByteArray, toByteArray} from 'base64-js';
import {RangefinderError} from 'domain/rangefinder/errors';
import {findConnectedProfile} from './profiles';

const CONNECTION_TIMEOUT_MS = 10000;

async function discoverCharacteristics(manager, deviceId) {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const groups = await Promise.all(
    services.map(service =>
      manager.characteristicsForDevice(deviceId, service.uuid),
    ),
  );
  return groups.flat();
}

/**
 * One attempt to connect to a device, and the connection that results.
 * onDisconnect is called at most once, and never after close().
 */
export function createBleConnection({
  manager,
  deviceId,
  onReading,
  onDisconnect,
}) {
  const subscriptions = [];
  let isOpen = false;
  let isClosed = false;

  async function close() {
    if (isClosed) {
      return;
    }
    isClosed = true;
    subscriptions.forEach(subscription => subscription.remove());
    // Cancelling rejects when the device has already disconnected.
    await manager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  function handleConnectionLoss() {
    if (isOpen && !isClosed) {
      onDisconnect();
    }
    close();
  }

  function assertNotClosed() {
    if (isClosed) {
      throw new RangefinderError('connectionFailed');
    }
  }

  /** The unit is read for every frame, because the user can change it at any time. */
  async function findUnitError({serviceUuid, unit}) {
    try {
      const {value} = await manager.readCharacteristicForDevice(
        deviceId,
        serviceUuid,
        unit.characteristicUuid,
      );
      return unit.isMetres(toByteArray(value)) ? null : 'unitNotMetres';
    } catch {
      return 'measurementFailed';
    }
  }

  async function handleFrame(profile, hasUnit, bytes) {
    const distanceMm = profile.decodeFrame(bytes);
    if (distanceMm !== null) {
      const error = hasUnit ? await findUnitError(profile) : null;
      onReading(error ? {error} : {distanceMm});
    } else if (profile.isFailureFrame(bytes)) {
      onReading({error: 'measurementFailed'});
    }
  }

  function monitorFrames(profile, hasUnit) {
    return manager.monitorCharacteristicForDevice(
      deviceId,
      profile.serviceUuid,
      profile.characteristicUuid,
      (error, characteristic) => {
        if (error) {
          handleConnectionLoss();
        } else if (characteristic.value) {
          handleFrame(profile, hasUnit, toByteArray(characteristic.value));
        }
      },
    );
  }

  /** Connects and subscribes to readings. Resolves with the device's name. */
  async function open(knownName) {
    const device = await manager.connectToDevice(deviceId, {
      timeout: CONNECTION_TIMEOUT_MS,
    });
    assertNotClosed();
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, handleConnectionLoss),
    );
    const characteristics = await discoverCharacteristics(manager, deviceId);
    assertNotClosed();

    const name = knownName ?? device.name;
    const profile = findConnectedProfile(name, characteristics);
    if (!profile) {
      throw new RangefinderError('unsupportedDevice');
    }
    const hasUnit = characteristics.some(
      ({uuid}) => uuid === profile.unit?.characteristicUuid,
    );
    subscriptions.push(monitorFrames(profile, hasUnit));
    if (profile.startCommand) {
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        profile.serviceUuid,
        profile.characteristicUuid,
        fromByteArray(Uint8Array.from(profile.startCommand)),
      );
    }
    assertNotClosed();
    isOpen = true;
    return name ?? profile.brand;
  }

  return {open, close};
}
