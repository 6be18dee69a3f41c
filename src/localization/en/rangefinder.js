export default {
  title: 'Laser measure',
  connect: 'Connect laser',
  connectedTo: name => `${name} connected`,
  lookingFor: name => `Looking for ${name}`,
  shortStatuses: {connected: 'Connected', looking: 'Looking…'},
  disconnected: name =>
    `${name} has disconnected. You can still type measurements.`,
  measure: 'Measure',
  measureField: label => `Measure ${label}`,
  waiting: 'Waiting…',
  waitingFor: label => `Waiting for a reading for ${label}`,
  noActiveField: 'Tap the measurement you want, then press the laser again.',
  readingErrors: {
    outOfRange: 'Reading out of range',
    measurementFailed: 'The laser couldn’t take that reading. Try again.',
    unitNotMetres: 'Set the laser’s unit to metres, then measure again.',
  },
  outOfRangeDetail: (distanceMm, {min, max}) =>
    `The laser read ${distanceMm} mm. This must be ${min} to ${max} mm.`,

  pairTitle: 'Choose your laser',
  pairMessage:
    'Switch the laser on, turn on its Bluetooth and hold it near this device.',
  scanning: 'Looking for lasers…',
  scanAgain: 'Search again',
  lasersFound: 'Lasers nearby',
  otherDevices: 'Other Bluetooth devices',
  showOtherDevices: count =>
    count === 1 ? 'Show 1 other device' : `Show ${count} other devices`,
  unnamedDevice: 'Unnamed device',
  signalLevels: {
    strong: 'Strong signal',
    fair: 'Fair signal',
    weak: 'Weak signal',
  },
  pair: 'Pair',
  pairDevice: name => `Pair ${name}`,
  pairing: 'Pairing…',
  typeInstead: 'Type measurements instead',
  supportedModels:
    'Made for Leica DISTO D1, D2, D110 and D810, Bosch GLM 50 C, 50-27 C, 50-27 CG and 120 C, and Mileseey Bluetooth lasers.',

  connected: 'Connected',
  notConnected: 'Not connected',
  reconnecting: 'Switch the laser on and it will reconnect by itself.',
  lastConnected: date => `Last connected ${date}`,
  testPrompt: 'Press the laser’s measure button to try it.',
  testReading: distanceMm => `${distanceMm} mm`,
  testReadingLabel: 'Last reading',
  forget: 'Forget this laser',

  openSettings: 'Open settings',
  problems: {
    nothingFound: {
      title: 'No laser found',
      message:
        'Check that the laser is on, that its Bluetooth symbol is showing, and that no other phone or app is connected to it.',
    },
    permissionDenied: {
      title: 'Allow Bluetooth to use your laser',
      message:
        'Plumbline uses Bluetooth only to find your laser and receive its measurements. Allow Bluetooth or Nearby devices in settings (Location on older Android), then try again.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn on Bluetooth on this device, then try again.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android can only search for Bluetooth devices while Location is on. Plumbline doesn’t use your location.',
    },
    bluetoothUnavailable: {
      title: 'This device can’t connect to a laser',
      message:
        'It doesn’t have Bluetooth Low Energy. You can type every measurement instead.',
    },
    scanFailed: {
      title: 'The search couldn’t start',
      message:
        'Wait a moment and try again. If it keeps happening, turn Bluetooth off and on.',
    },
  },
  pairingErrors: {
    unsupportedDevice: name =>
      `${name} isn’t a laser that Plumbline can read. Choose another device, or type your measurements.`,
    connectionFailed: name =>
      `Couldn’t connect to ${name}. Move closer, close any other app that uses it, and try again.`,
  },
};
