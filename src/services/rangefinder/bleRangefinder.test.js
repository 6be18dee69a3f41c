import {
  createBleError,
  createFakeBleManager,
} from '../../../dev/fakes/createFakeBleManager';
import {CAPTURED_FRAMES} from '../../../dev/testing/rangefinderFrames';
import {createBleRangefinder} from './bleRangefinder';

const getLeicaUuid = prefix => `${prefix}-f831-4395-b29d-570977d5bf94`;

const buildLeica = (unitCode = 0) => ({
  id: 'laser',
  name: 'DISTO 1234',
  serviceUuid: getLeicaUuid('3ab10100'),
  characteristics: {
    [getLeicaUuid('3ab10101')]: null,
    [getLeicaUuid('3ab10102')]: Uint8Array.of(unitCode, 0),
  },
});

const BOSCH_50_27 = {
  id: 'laser',
  name: null,
  serviceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
  characteristics: {'02a6c0d1-0451-4000-b000-fb3210111989': null},
};
const BOSCH_50 = {
  id: 'laser',
  name: 'Bosch GLM50C x1234',
  serviceUuid: '00005301-0000-0041-5253-534f46540000',
  characteristics: {'00004301-0000-0041-5253-534f46540000': null},
};
const MILESEEY = {
  id: 'laser',
  name: 'Mileseey P7',
  serviceUuid: '0000ffb0-0000-1000-8000-00805f9b34fb',
  characteristics: {'0000ffb2-0000-1000-8000-00805f9b34fb': null},
};

const flushPromises = () => new Promise(setImmediate);

function setUpAdapter(
  peripheral = buildLeica(),
  {state, isPermitted = true} = {},
) {
  const manager = createFakeBleManager(peripheral, state);
  const createManager = jest.fn(() => manager);
  const rangefinder = createBleRangefinder({
    createManager,
    requestPermissions: async () => isPermitted,
  });
  const readings = [];
  const onDisconnect = jest.fn();
  rangefinder.onReading(reading => readings.push(reading));
  rangefinder.onDisconnect(onDisconnect);
  return {manager, createManager, rangefinder, readings, onDisconnect};
}

async function receiveFrames(peripheral, frames) {
  const {manager, rangefinder, readings} = setUpAdapter(peripheral);
  await rangefinder.pair('laser');
  frames.forEach(frame => manager.notify(frame));
  await flushPromises();
  return readings;
}

test('the manager is not created before first use', () => {
  expect(setUpAdapter().createManager).not.toHaveBeenCalled();
});

describe('readings', () => {
  test.each([
    ['Leica', buildLeica(), CAPTURED_FRAMES.leica2776, 2776],
    ['Bosch GLM 50-27', BOSCH_50_27, CAPTURED_FRAMES.bosch2271, 2271],
    ['Bosch GLM 50 C', BOSCH_50, CAPTURED_FRAMES.bosch1895, 1895],
    ['Mileseey', MILESEEY, Buffer.from('0.123m'), 123],
  ])(
    'a %s frame is reported as a distance',
    async (_, peripheral, frame, distanceMm) => {
      expect(await receiveFrames(peripheral, [frame])).toEqual([{distanceMm}]);
    },
  );

  test('a Leica that is not set to metres reports an error instead of a distance', async () => {
    expect(
      await receiveFrames(buildLeica(4), [CAPTURED_FRAMES.leica810]),
    ).toEqual([{error: 'unitNotMetres'}]);
  });

  test('a failed Bosch measurement reports an error', async () => {
    expect(
      await receiveFrames(BOSCH_50_27, [CAPTURED_FRAMES.boschFailure]),
    ).toEqual([{error: 'measurementFailed'}]);
  });

  test('Bosch status frames report nothing', async () => {
    expect(
      await receiveFrames(BOSCH_50_27, [
        CAPTURED_FRAMES.boschModeChange,
        CAPTURED_FRAMES.boschHeartbeat,
      ]),
    ).toEqual([]);
  });
});

describe('pairing', () => {
  test('names a nameless laser after its profile', async () => {
    await expect(
      setUpAdapter(BOSCH_50_27).rangefinder.pair('laser'),
    ).resolves.toEqual({deviceId: 'laser', name: 'Bosch GLM'});
  });

  test('subscribes and then starts a Bosch laser, on every connection', async () => {
    const {manager, rangefinder} = setUpAdapter(BOSCH_50_27);
    await rangefinder.pair('laser');
    manager.dropConnection();
    await rangefinder.pair('laser');
    const expectedWrite = {
      value: Buffer.from('C0550201001A', 'hex').toString('base64'),
      isMonitored: true,
    };
    expect(manager.writes).toEqual([expectedWrite, expectedWrite]);
  });

  test('twice reports each reading once', async () => {
    const {manager, rangefinder, readings} = setUpAdapter(BOSCH_50_27);
    await rangefinder.pair('laser');
    await rangefinder.pair('laser');
    manager.notify(CAPTURED_FRAMES.bosch2271);
    expect(readings).toHaveLength(1);
  });

  test('refuses and disconnects scales that share the Mileseey service', async () => {
    const {manager, rangefinder} = setUpAdapter({
      ...MILESEEY,
      name: 'Body Scale',
    });
    await expect(rangefinder.pair('laser')).rejects.toMatchObject({
      code: 'unsupportedDevice',
    });
    expect(manager.isConnected).toBe(false);
  });

  test('reports a connection timeout as connectionFailed', async () => {
    const {manager, rangefinder} = setUpAdapter();
    manager.connectToDevice = () => Promise.reject(createBleError(3));
    await expect(rangefinder.pair('laser')).rejects.toMatchObject({
      code: 'connectionFailed',
    });
  });

  test('does not connect after disconnect() has superseded it', async () => {
    const {manager, rangefinder} = setUpAdapter();
    const pairing = rangefinder.pair('laser');
    await rangefinder.disconnect();
    await expect(pairing).rejects.toMatchObject({code: 'connectionFailed'});
    expect(manager.isConnected).toBe(false);
  });
});

describe('disconnection', () => {
  test('by the laser is reported once', async () => {
    const {manager, rangefinder, onDisconnect} = setUpAdapter();
    await rangefinder.pair('laser');
    manager.dropConnection();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('by the app is not reported', async () => {
    const {rangefinder, onDisconnect} = setUpAdapter();
    await rangefinder.pair('laser');
    await rangefinder.disconnect();
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});

describe('scanning', () => {
  async function startScan(options) {
    const {manager, rangefinder} = setUpAdapter(undefined, options);
    const devices = [];
    const scan = rangefinder.scan(device => devices.push(device));
    await flushPromises();
    return {manager, rangefinder, devices, scan};
  }

  test.each([
    [{name: 'DISTO 1234'}, {name: 'DISTO 1234', isRecognised: true}],
    [
      {name: null, serviceUUIDs: [BOSCH_50_27.serviceUuid]},
      {name: 'Bosch GLM', isRecognised: true},
    ],
    [
      {name: 'Body Scale', serviceUUIDs: [MILESEEY.serviceUuid]},
      {name: 'Body Scale', isRecognised: false},
    ],
  ])('describes the advertisement %j', async (advertisement, expected) => {
    const {manager, devices} = await startScan();
    manager.advertise({id: 'device', rssi: -60, ...advertisement});
    expect(devices).toEqual([{deviceId: 'device', rssiDbm: -60, ...expected}]);
  });

  test('ends at stopScan()', async () => {
    const {manager, rangefinder, scan} = await startScan();
    rangefinder.stopScan();
    await scan;
    expect(manager.isScanning()).toBe(false);
  });

  test('starts once an unknown Bluetooth state becomes PoweredOn', async () => {
    const {manager} = await startScan({state: 'Unknown'});
    expect(manager.isScanning()).toBe(false);
    manager.setState('PoweredOn');
    await flushPromises();
    expect(manager.isScanning()).toBe(true);
  });

  test.each([
    [{isPermitted: false}, 'permissionDenied'],
    [{state: 'Unauthorized'}, 'permissionDenied'],
    [{state: 'PoweredOff'}, 'bluetoothOff'],
    [{state: 'Unsupported'}, 'bluetoothUnavailable'],
  ])('with %j rejects with %s', async (options, code) => {
    await expect(
      setUpAdapter(undefined, options).rangefinder.scan(() => {}),
    ).rejects.toMatchObject({code});
  });

  test('with location services off rejects with locationOff', async () => {
    const {manager, scan} = await startScan();
    manager.failScan(601);
    await expect(scan).rejects.toMatchObject({code: 'locationOff'});
  });
});
