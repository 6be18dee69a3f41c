import {
  call,
  fork,
  getContext,
  join,
  put,
  race,
  spawn,
  take,
} from 'redux-saga/effects';
import strings from 'localization/en';
import {loadAccount} from '../persistence/accountStorage';
import {
  loadDeviceId,
  loadSession,
  removeSession,
  saveSession,
} from '../persistence/deviceStorage';
import {runPersistenceSaga} from '../persistence/saga';
import {storeServerVersions} from '../records/actions';
import {runIsolated} from '../runIsolated';
import {setServerOffset} from '../sync/slice';
import {getApi} from './apiAccess';
import {
  closeAccount,
  openAccount,
  renewToken,
  reportLoadFailure,
  retryLoad,
  setDeviceId,
  signIn,
  signOut,
} from './slice';

/** Never continues after a failed read: an empty state would overwrite the stored data. */
function* loadUntilSuccess(load, ...args) {
  const {storage} = yield getContext('services');
  while (true) {
    try {
      return yield call(load, storage, ...args);
    } catch {
      yield put(reportLoadFailure());
      yield take(retryLoad);
    }
  }
}

function* writeSession(write, ...args) {
  const {storage, notifier} = yield getContext('services');
  try {
    yield call(write, storage, ...args);
  } catch {
    notifier.showToast({type: 'error', text: strings.account.sessionNotSaved});
  }
}

function* revokeToken(api) {
  try {
    yield call(api.signOut);
  } catch {
    // Offline, the token is only forgotten. The server expires unused tokens.
  }
}

function* waitForSignOut(user) {
  while (true) {
    const {renewal} = yield race({
      renewal: take(renewToken),
      end: take(signOut),
    });
    if (!renewal) {
      return;
    }
    yield fork(writeSession, saveSession, {user, token: renewal.payload});
  }
}

/** Waits for a sign-in, and returns the session and the actions that store the rest of the response. */
function* waitForSignIn() {
  const {clock} = yield getContext('services');
  const {payload} = yield take(signIn);
  const {settings, ...user} = payload.user;
  const initialActions = [
    setServerOffset(payload.subscription.serverTime - clock.now()),
    storeServerVersions({
      versions: [{type: 'userSettings', id: user.id, record: settings}],
    }),
  ];
  const session = {user, token: payload.token};
  yield call(writeSession, saveSession, session);
  return {session, initialActions};
}

function* runAccount(accountSagas, {session, initialActions = []}) {
  const {clock} = yield getContext('services');
  const snapshot = yield call(loadUntilSuccess, loadAccount, session.user.id);
  yield put(openAccount({...session, ...snapshot, deviceTimeMs: clock.now()}));
  for (const action of initialActions) {
    yield put(action);
  }
  const persistenceTask = yield fork(
    runPersistenceSaga,
    session.user.id,
    snapshot,
  );
  yield call(runIsolated, accountSagas, waitForSignOut, session.user);
  yield join(persistenceTask);
  yield call(writeSession, removeSession);
  yield spawn(revokeToken, yield call(getApi));
}

/** Opens the stored or signed-in account, and runs `accountSagas` until sign-out. */
export function* runSessionSaga(accountSagas) {
  yield put(setDeviceId(yield call(loadUntilSuccess, loadDeviceId)));
  const session = yield call(loadUntilSuccess, loadSession);
  if (session) {
    yield call(runAccount, accountSagas, {session});
  }
  while (true) {
    yield put(closeAccount());
    yield call(runAccount, accountSagas, yield call(waitForSignIn));
  }
}
