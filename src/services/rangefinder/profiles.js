import {
  decodeBoschFrame,
  decodeLeicaFrame,
  decodeTextFrame,
  isBoschFailureFrame,
  isLeicaUnitMetres,
} from 'domain/rangefinder/frames';

const BOSCH = {
  brand: 'Bosch GLM',
  namePattern: /GLM/i,
  // Makes the laser report each measurement taken with its own button.
  startCommand: [0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a],
  decodeFrame: decodeBoschFrame,
  isFailureFrame: isBoschFailureFrame,
};

/**
 * - `isFailureFrame`: whether a frame without a distance is a failed measurement, rather than a status message.
 * - `requiresName`: the service UUID is shared with other kinds of device.
 * - `unit`: a characteristic that must hold a metre format for a distance to be valid.
 */
const PROFILES = [
  {
    brand: 'Leica DISTO',
    namePattern: /DISTO/i,
    serviceUuid: '3ab10100-f831-4395-b29d-570977d5bf94',
    characteristicUuid: '3ab10101-f831-4395-b29d-570977d5bf94',
    unit: {
      characteristicUuid: '3ab10102-f831-4395-b29d-570977d5bf94',
      isMetres: isLeicaUnitMetres,
    },
    decodeFrame: decodeLeicaFrame,
    isFailureFrame: () => true,
  },
  {
    ...BOSCH,
    serviceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
    characteristicUuid: '02a6c0d1-0451-4000-b000-fb3210111989',
  },
  {
    ...BOSCH,
    serviceUuid: '00005301-0000-0041-5253-534f46540000',
    characteristicUuid: '00004301-0000-0041-5253-534f46540000',
  },
  {
    brand: 'Mileseey',
    namePattern: /^Mileseey/i,
    requiresName: true,
    serviceUuid: '0000ffb0-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '0000ffb2-0000-1000-8000-00805f9b34fb',
    decodeFrame: decodeTextFrame,
    isFailureFrame: () => true,
  },
];

/** Returns the profile that an advertisement suggests, or null. */
export function findAdvertisedProfile(name, serviceUuids) {
  return (
    PROFILES.find(
      profile =>
        profile.namePattern.test(name ?? '') ||
        (!profile.requiresName && serviceUuids.includes(profile.serviceUuid)),
    ) ?? null
  );
}

/** Returns the profile for the characteristics discovered on a connected device, or null. */
export function findConnectedProfile(name, characteristics) {
  return (
    PROFILES.find(
      profile =>
        (!profile.requiresName || profile.namePattern.test(name ?? '')) &&
        characteristics.some(
          ({serviceUUID, uuid}) =>
            serviceUUID === profile.serviceUuid &&
            uuid === profile.characteristicUuid,
        ),
    ) ?? null
  );
}
