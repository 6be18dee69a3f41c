import {createId} from 'domain/ids';

const FORMAT_VERSION = 1;
const DEVICE_KEY = 'device';
const SESSION_KEY = 'session';

async function readJson(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Returns this installation's id, and creates it on first launch. */
export async function loadDeviceId(storage) {
  const device = await readJson(storage, DEVICE_KEY);
  if (!device) {
    const deviceId = createId();
    await storage.setItem(
      DEVICE_KEY,
      JSON.stringify({formatVersion: FORMAT_VERSION, deviceId}),
    );
    return deviceId;
  }
  if (device.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `formatVersion must be ${FORMAT_VERSION}, received ${device.formatVersion}`,
    );
  }
  return device.deviceId;
}

/** Returns {user, token}, or null when signed out. */
export function loadSession(storage) {
  return readJson(storage, SESSION_KEY);
}

export function saveSession(storage, {user, token}) {
  return storage.setItem(SESSION_KEY, JSON.stringify({user, token}));
}

export function removeSession(storage) {
  return storage.removeItem(SESSION_KEY);
}
