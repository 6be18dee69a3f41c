import {createAppStore} from 'store';
import {saveSession} from 'store/persistence/deviceStorage';
import {storeServerVersions} from 'store/records/actions';
import {selectSessionPhase} from 'store/session/selectors';
import {confirmSubscription} from 'store/subscription/slice';
import {completeSync, requestSync} from 'store/sync/slice';
import {DEMO_USER_ID} from '../demo/buildDemoDesign';
import {createFakeServices} from '../fakes/createFakeServices';
import {buildDesignChanges} from './recordBuilders';
import {waitForState} from './waitForState';

export const TEST_USER = {id: DEMO_USER_ID, email: 'sam@example.com'};

const HOUR_MS = 60 * 60 * 1000;

const runningStores = [];

afterEach(() => {
  for (const store of runningStores.splice(0)) {
    store.stop();
  }
});

/** The body of a successful sign-in response for TEST_USER. */
export function buildSessionResponse() {
  const settings = {id: TEST_USER.id, clientModifiedAt: 0, deviceId: 'server'};
  return {
    token: 'test-token',
    user: {...TEST_USER, settings},
    subscription: {status: 'active', expiresAt: null, serverTime: Date.now()},
  };
}

/** Launches a store on whatever `services.storage` holds. It stops when the test ends. */
export async function launchStore(services) {
  const store = createAppStore(services);
  runningStores.push(store);
  await waitForState(store, state => selectSessionPhase(state) !== 'loading');
  return store;
}

/**
 * Returns the real store, signed in and offline, with a subscription that was
 * confirmed just now. `designs` and `changes` are stored as already synced.
 *
 * @param {object} [options]
 * @param {object[]} [options.designs] Each becomes a project, with the products that it uses.
 * @param {object[]} [options.changes] putRecord changes, applied after the designs.
 * @param {boolean} [options.isReadOnly] Dates the last check 80 hours ago.
 * @param {object} [options.services]
 */
export async function createSignedInStore({
  designs = [],
  changes = [],
  isReadOnly = false,
  services = createFakeServices(),
} = {}) {
  services.network.setIsOnline(false);
  await saveSession(services.storage, {user: TEST_USER, token: 'test-token'});
  const store = await launchStore(services);

  const nowMs = services.clock.now();
  const checkedAtMs = isReadOnly ? nowMs - 80 * HOUR_MS : nowMs;
  store.dispatch(
    confirmSubscription({
      status: 'active',
      expiresAt: new Date(nowMs + 365 * 24 * HOUR_MS).toISOString(),
      clock: {nowMs: checkedAtMs, deviceTimeMs: checkedAtMs},
    }),
  );
  if (isReadOnly) {
    store.dispatch(requestSync());
  }

  const versions = [
    ...designs.flatMap(design => buildDesignChanges(design)),
    ...changes,
  ].map(({type, id, record}) => ({
    type,
    id,
    projectId: type === 'project' ? id : record.projectId,
    record: {clientModifiedAt: nowMs, deviceId: 'other-device', ...record},
  }));
  store.dispatch(storeServerVersions({versions}));
  store.dispatch(completeSync(nowMs));
  return {store, services};
}
