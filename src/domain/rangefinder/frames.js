/** Decoders for Bluetooth notifications. `bytes` is a Uint8Array or an array of bytes. */
import {parseDistanceText} from './distanceText';

// Beyond the range of any handheld laser, so a larger value is not a length.
const MAX_DISTANCE_MM = 500000;

const LEICA_FRAME_LENGTH = 4;
const LEICA_MAX_METRE_UNIT_CODE = 3;

const BOSCH_FRAME_LENGTH = 20;
const BOSCH_HEADER = [0xc0, 0x55, 0x10];
const BOSCH_TYPE_INDEX = 3;
const BOSCH_VALUE_INDEX = 7;
const BOSCH_LENGTH_TYPE = 0x06;
const BOSCH_FAILURE_TYPE = 0xfe;
const BOSCH_CRC_POLYNOMIAL = 0xa6;
const BOSCH_CRC_INITIAL_VALUE = 0xaa;

function createDataView(bytes) {
  return new DataView(Uint8Array.from(bytes).buffer);
}

/** Reads little-endian float32 metres as integer mm, or null when it is not a length. */
function readDistance(bytes, byteOffset) {
  const distanceMm = Math.round(
    createDataView(bytes).getFloat32(byteOffset, true) * 1000,
  );
  return distanceMm > 0 && distanceMm <= MAX_DISTANCE_MM ? distanceMm : null;
}

/** Returns the distance of a Leica DISTO frame in mm, or null. */
export function decodeLeicaFrame(bytes) {
  return bytes.length === LEICA_FRAME_LENGTH ? readDistance(bytes, 0) : null;
}

/** True when the value of a DISTO's display-unit characteristic is a metre format. */
export function isLeicaUnitMetres(bytes) {
  return (
    bytes.length === 2 &&
    createDataView(bytes).getUint16(0, true) <= LEICA_MAX_METRE_UNIT_CODE
  );
}

export function calculateBoschChecksum(bytes) {
  let checksum = BOSCH_CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    checksum ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      checksum =
        ((checksum << 1) ^ (checksum & 0x80 ? BOSCH_CRC_POLYNOMIAL : 0)) & 0xff;
    }
  }
  return checksum;
}

/** Returns the type byte of a frame whose length, header and checksum are valid, or null. */
function getBoschFrameType(bytes) {
  const isValid =
    bytes.length === BOSCH_FRAME_LENGTH &&
    BOSCH_HEADER.every((byte, index) => bytes[index] === byte) &&
    calculateBoschChecksum(bytes.slice(0, -1)) ===
      bytes[BOSCH_FRAME_LENGTH - 1];
  return isValid ? bytes[BOSCH_TYPE_INDEX] : null;
}

/**
 * Returns the distance of a Bosch GLM frame in mm, or null. Failure and
 * mode-change frames hold 1.0 in the value's position, so the type is checked.
 */
export function decodeBoschFrame(bytes) {
  return getBoschFrameType(bytes) === BOSCH_LENGTH_TYPE
    ? readDistance(bytes, BOSCH_VALUE_INDEX)
    : null;
}

export function isBoschFailureFrame(bytes) {
  return getBoschFrameType(bytes) === BOSCH_FAILURE_TYPE;
}

/** Returns the distance of a text frame in mm, or null. A valid reading is all ASCII. */
export function decodeTextFrame(bytes) {
  return parseDistanceText(String.fromCharCode(...bytes));
}
