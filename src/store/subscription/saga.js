import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
  takeLeading,
} from 'redux-saga/effects';
import {selectToken} from '../session/selectors';
import {renewToken} from '../session/slice';
import {waitForConnectivityReport} from '../sync/deviceEvents';
import {selectIsOnline} from '../sync/selectors';
import {failSync, requestSync, setServerOffset} from '../sync/slice';
import {
  confirmSubscription,
  endPurchase,
  failCheck,
  startCheck,
  startPurchase,
} from './slice';

const CHECK_INTERVAL_MS = 60000;
const CHECK_TIMEOUT_MS = 10000;

const UNKNOWN_STATUS = {status: 'unknown'};

/** Returns the service's answer, with `failureCode` when there is none. */
function* askService(method) {
  const {subscription} = yield getContext('services');
  if (!(yield select(selectIsOnline))) {
    return {...UNKNOWN_STATUS, failureCode: 'network'};
  }
  const request = call([subscription, method], {
    token: yield select(selectToken),
  });
  try {
    // A purchase waits for the user, so it has no timeout.
    const [answer] = yield race(
      method === 'purchase' ? [request] : [request, delay(CHECK_TIMEOUT_MS)],
    );
    return answer ?? {...UNKNOWN_STATUS, failureCode: 'timeout'};
  } catch (error) {
    return {...UNKNOWN_STATUS, failureCode: error.code};
  }
}

function* storeAnswer({status, expiresAt}) {
  const {clock} = yield getContext('services');
  const deviceTimeMs = clock.now();
  const nowMs =
    deviceTimeMs + (yield select(state => state.sync.serverOffsetMs));
  yield put(
    confirmSubscription({status, expiresAt, clock: {nowMs, deviceTimeMs}}),
  );
}

function* checkStatus() {
  const {clock} = yield getContext('services');
  yield put(startCheck(clock.now()));
  const answer = yield call(askService, 'getStatus');
  if (answer.status === 'unknown') {
    yield put(failCheck());
  } else {
    yield call(storeAnswer, answer);
  }
}

function* runPurchase({payload: method}) {
  const answer = yield call(askService, method);
  if (answer.status === 'unknown') {
    yield put(endPurchase(answer.failureCode ?? 'unexpected'));
    return;
  }
  yield call(storeAnswer, answer);
  yield put(endPurchase(answer.status === 'expired' ? 'stillExpired' : null));
  yield put(requestSync());
}

const isPaymentRequired = action =>
  failSync.match(action) && action.payload === 'subscriptionExpired';

/** Checks the status at launch, with each requested sync and every minute, and runs purchases. */
export function* runSubscriptionSaga() {
  yield takeLeading(startPurchase, runPurchase);
  const triggers = yield actionChannel(
    [requestSync, renewToken, setServerOffset, isPaymentRequired],
    buffers.sliding(1),
  );
  yield call(waitForConnectivityReport);
  while (true) {
    yield call(checkStatus);
    yield race([take(triggers), delay(CHECK_INTERVAL_MS)]);
  }
}
