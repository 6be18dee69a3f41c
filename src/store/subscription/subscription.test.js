import {
  createSignedInStore,
  launchStore,
} from '../../../dev/testing/createSignedInStore';
import {stubApi} from '../../../dev/testing/stubApi';
import {selectSessionPhase} from '../session/selectors';
import {selectAccess, selectAccessLevel} from './selectors';

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => {
  jest.useFakeTimers();
  stubApi({});
});

afterEach(() => jest.useRealTimers());

function returnAfterHours(services, hourCount) {
  services.clock.advance(hourCount * HOUR_MS);
  services.appState.setIsActive(true);
}

test('an account becomes read-only after 72 hours offline', async () => {
  const {store, services} = await createSignedInStore();

  returnAfterHours(services, 72);

  expect(selectAccessLevel(store.getState())).toBe('readOnly');
});

test('setting the clock back does not extend the grace period, also across a restart', async () => {
  const {store, services} = await createSignedInStore();
  returnAfterHours(services, 70);
  await jest.advanceTimersByTimeAsync(0);
  store.stop();

  services.clock.advance(-100 * HOUR_MS);
  const nextStore = await launchStore(services);
  returnAfterHours(services, 1);

  expect(selectAccess(nextStore.getState()).remainingMs).toBe(HOUR_MS);
});

test('a successful check ends read-only mode', async () => {
  const {store, services} = await createSignedInStore({isReadOnly: true});

  services.network.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectAccessLevel(store.getState())).toBe('active');
});

test('a check that never answers counts as unknown after 10 seconds', async () => {
  const {store, services} = await createSignedInStore();
  services.subscription.getStatus = () => new Promise(() => {});

  services.network.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(10000);

  expect(selectAccessLevel(store.getState())).toBe('grace');
});

test('a subscription that ends while the app is open closes the gate within a minute', async () => {
  const {store, services} = await createSignedInStore();
  services.network.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  services.subscription.setStatus({status: 'expired'});
  await jest.advanceTimersByTimeAsync(60000);

  expect(selectSessionPhase(store.getState())).toBe('gated');
});
