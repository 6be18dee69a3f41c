import {randomUUID} from 'node:crypto';
import {setImmediate as waitForNextTurn} from 'node:timers/promises';
import axios, {AxiosError} from 'axios';
import {createApi} from 'api/endpoints';
import {createSubscriptionService} from 'services/subscription';
import {createAppStore} from 'store';
import {
  selectHasSaveFailed,
  selectHasUnsavedEdits,
} from 'store/persistence/selectors';
import {selectSessionPhase} from 'store/session/selectors';
import {signIn, signOut} from 'store/session/slice';
import {selectIsSyncing} from 'store/sync/selectors';
import {requestSync} from 'store/sync/slice';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryFiles} from '../fakes/createMemoryFiles';
import {waitForState} from './waitForState';

const sendOverHttp = axios.getAdapter('http');

// Each device has an API address of its own, which routes its requests to its handler.
const requestHandlersByUrl = new Map();
axios.defaults.adapter = config =>
  (requestHandlersByUrl.get(config.baseURL) ?? sendOverHttp)(config);

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Each write takes a turn of the event loop, and is lost if the app is killed meanwhile. */
function createInterruptibleStorage(storage, trackOperation) {
  let isKilled = false;
  async function deferWrite(write) {
    await trackOperation(waitForNextTurn());
    return isKilled ? new Promise(() => {}) : write();
  }
  return {
    ...storage,
    setItem: (key, value) => deferWrite(() => storage.setItem(key, value)),
    removeItem: key => deferWrite(() => storage.removeItem(key)),
    kill() {
      isKilled = true;
    },
  };
}

function createCopyingFiles(files) {
  const documentsUri = files.getUri('');
  return {
    ...files,
    importFile: async (uri, path) =>
      files.writeBytes(
        path,
        await files.readBytes(uri.replace(documentsUri, '')),
      ),
  };
}

export function requestSession(server, {email, password}) {
  return createApi({apiUrl: server.url}).signIn({email, password});
}

/**
 * A real store on fake device services, connected to a test server. Assign
 * `device.interceptRequest = (request, send) => response` to disturb its requests,
 * and `device.clockSkewMs` to set its clock wrong.
 */
export async function launchTestDevice(server, {clockSkewMs = 0} = {}) {
  const apiUrl = `${server.url}/${randomUUID()}`;
  const services = {
    ...createFakeServices(),
    config: {apiUrl},
    files: createCopyingFiles(createMemoryFiles()),
    clock: {now: () => server.now() + device.clockSkewMs},
    subscription: createSubscriptionService({apiUrl}),
  };
  const runningOperations = new Set();
  let storage = null;

  function trackOperation(promise) {
    runningOperations.add(promise);
    return promise.finally(() => runningOperations.delete(promise));
  }

  async function sendRequest(config) {
    const request = {method: config.method.toUpperCase(), path: config.url};
    const response = await device.interceptRequest(request, () =>
      sendOverHttp({...config, baseURL: server.url}),
    );
    await server.waitForClock();
    if (!device.isOnline) {
      throw createNetworkError();
    }
    return response;
  }

  requestHandlersByUrl.set(apiUrl, config =>
    device.isOnline
      ? trackOperation(sendRequest(config))
      : Promise.reject(createNetworkError()),
  );

  const waitUntil = predicate => waitForState(device.store, predicate);

  const device = {
    services,
    clockSkewMs,
    isOnline: true,
    store: null,
    interceptRequest: (request, send) => send(),
    dispatch: action => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    setIsOnline(isOnline) {
      device.isOnline = isOnline;
      services.network.setIsOnline(isOnline);
    },
    waitUntil,
    waitUntilSaved: () =>
      waitUntil(
        state => !selectHasUnsavedEdits(state) || selectHasSaveFailed(state),
      ),

    /** Stops the app at once, as the system does, and launches it again. */
    async restart() {
      device.store?.stop();
      storage?.kill();
      storage = createInterruptibleStorage(services.storage, trackOperation);
      device.store = createAppStore({...services, storage});
      await waitUntil(state => selectSessionPhase(state) !== 'loading');
    },

    async signIn(session) {
      const subscription = {...session.subscription, serverTime: server.now()};
      device.dispatch(signIn({...session, subscription}));
      await waitUntil(state => selectSessionPhase(state) === 'ready');
      await device.sync();
    },

    async signOut() {
      device.dispatch(signOut());
      await waitUntil(state => selectSessionPhase(state) === 'signedOut');
    },

    /** Requests a sync, and waits until no sync, request or device write is running. */
    async sync() {
      device.dispatch(requestSync());
      do {
        await waitUntil(state => !selectIsSyncing(state));
        await Promise.allSettled(runningOperations);
        await waitForNextTurn();
      } while (device.select(selectIsSyncing) || runningOperations.size > 0);
    },

    reconnect() {
      device.setIsOnline(true);
      return device.sync();
    },

    async stop() {
      device.store.stop();
      await Promise.allSettled(runningOperations);
      requestHandlersByUrl.delete(apiUrl);
    },
  };
  await device.restart();
  return device;
}
