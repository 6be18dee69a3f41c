import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  createSignedInStore,
  launchStore,
} from '../../../dev/testing/createSignedInStore';
import {signOut} from '../session/slice';
import {RECONNECTION_INTERVAL_MS, SCAN_DURATION_MS} from './saga';
import {
  selectIsRangefinderConnected,
  selectPairedRangefinder,
  selectRangefinderState,
} from './selectors';
import {
  addConsumer,
  forgetDevice,
  pairDevice,
  retryConnection,
  startScan,
} from './slice';

const LASER = {deviceId: 'fake-disto', name: 'DISTO D2'};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function dispatchAndSettle(store, action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function createPairedStore() {
  const {store, services} = await createSignedInStore();
  await dispatchAndSettle(store, pairDevice(LASER));
  return {store, services, rangefinder: services.rangefinder};
}

test('a scan lists devices with their signal level, and stops by itself', async () => {
  const {store} = await createSignedInStore();
  store.dispatch(startScan());
  await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);
  const {isScanning, devices} = selectRangefinderState(store.getState());
  expect([isScanning, devices.map(device => device.signalLevel)]).toEqual([
    false,
    ['strong', 'fair', 'weak'],
  ]);
});

test('repeated advertisements of one device are merged, keeping its name', async () => {
  const services = createFakeServices();
  services.rangefinder.scan = async onDevice => {
    onDevice({...LASER, rssiDbm: -90, isRecognised: true});
    onDevice({
      deviceId: LASER.deviceId,
      name: null,
      rssiDbm: -50,
      isRecognised: false,
    });
  };
  const {store} = await createSignedInStore({services});
  await dispatchAndSettle(store, startScan());
  expect(selectRangefinderState(store.getState()).devices).toEqual([
    {...LASER, signalLevel: 'strong', isRecognised: true},
  ]);
});

test('after a restart the paired laser connects once a screen needs it', async () => {
  const {services} = await createPairedStore();
  const store = await launchStore(
    createFakeServices({storage: services.storage}),
  );
  expect(selectIsRangefinderConnected(store.getState())).toBe(false);
  await dispatchAndSettle(store, addConsumer());
  expect(selectIsRangefinderConnected(store.getState())).toBe(true);
});

test('a disconnection shows a toast', async () => {
  const {services, rangefinder} = await createPairedStore();
  rangefinder.simulateDisconnect();
  expect(services.notifier.toasts).toMatchObject([
    {text: 'DISTO D2 has disconnected. You can still type measurements.'},
  ]);
});

test('a laser that was switched off reconnects when it is switched on again', async () => {
  const {store, rangefinder} = await createPairedStore();
  store.dispatch(addConsumer());
  rangefinder.setFault('connectionFailed');
  rangefinder.simulateDisconnect();
  await jest.advanceTimersByTimeAsync(3 * RECONNECTION_INTERVAL_MS);
  rangefinder.setFault(null);
  await jest.advanceTimersByTimeAsync(RECONNECTION_INTERVAL_MS);
  expect(selectIsRangefinderConnected(store.getState())).toBe(true);
});

test('a laser is not reconnected while no screen needs it', async () => {
  const {store, rangefinder} = await createPairedStore();
  rangefinder.simulateDisconnect();
  await jest.advanceTimersByTimeAsync(3 * RECONNECTION_INTERVAL_MS);
  expect(selectIsRangefinderConnected(store.getState())).toBe(false);
});

test('a denied permission is requested again only when the user retries', async () => {
  const {store, rangefinder} = await createPairedStore();
  const pair = jest.spyOn(rangefinder, 'pair');
  store.dispatch(addConsumer());
  rangefinder.setFault('permissionDenied');
  rangefinder.simulateDisconnect();
  await jest.advanceTimersByTimeAsync(5 * RECONNECTION_INTERVAL_MS);
  expect(pair).toHaveBeenCalledTimes(1);
  await dispatchAndSettle(store, retryConnection());
  expect(pair).toHaveBeenCalledTimes(2);
});

test('forgetting a laser disconnects it and removes the pairing', async () => {
  const {store, rangefinder} = await createPairedStore();
  await dispatchAndSettle(store, forgetDevice());
  expect(selectPairedRangefinder(store.getState())).toBeNull();
  expect(rangefinder.sendReading('2450mm')).toBe(false);
});

test('signing out disconnects the laser', async () => {
  const {store, rangefinder} = await createPairedStore();
  await dispatchAndSettle(store, signOut());
  expect(rangefinder.sendReading('2450mm')).toBe(false);
});
