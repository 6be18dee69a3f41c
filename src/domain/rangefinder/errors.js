/**
 * The rejection of Rangefinder.scan() and Rangefinder.pair(). code is
 * 'permissionDenied', 'bluetoothOff', 'bluetoothUnavailable', 'locationOff',
 * 'scanFailed', 'unsupportedDevice' or 'connectionFailed'.
 */
export class RangefinderError extends Error {
  constructor(code, cause) {
    super(`Rangefinder operation failed with code ${code}`, {cause});
    this.name = 'RangefinderError';
    this.code = code;
  }
}
