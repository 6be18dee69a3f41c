import {runSaga} from 'redux-saga';
import {delay, fork} from 'redux-saga/effects';
import {runIsolated} from './runIsolated';

const MAIN_SAGA_DURATION_MS = 7000;

function* runMainSaga() {
  yield delay(MAIN_SAGA_DURATION_MS);
}

/** Starts a saga whose forked task throws, and counts its runs. */
function startFailingSaga() {
  const throwError = jest.fn(() => {
    throw new Error('Unexpected');
  });
  function* runFailingSaga() {
    yield fork(throwError);
  }
  const task = runSaga(
    {onError: () => {}},
    runIsolated,
    [runFailingSaga],
    runMainSaga,
  );
  return {task, getRunCount: () => throwError.mock.calls.length};
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('an error in a saga leaves the main saga running', () => {
  expect(startFailingSaga().task.isRunning()).toBe(true);
});

test('a saga that throws is restarted', async () => {
  const {getRunCount} = startFailingSaga();

  await jest.advanceTimersByTimeAsync(MAIN_SAGA_DURATION_MS - 1);

  expect(getRunCount()).toBe(2);
});

test('the sagas end with the main saga', async () => {
  const {task} = startFailingSaga();

  await jest.advanceTimersByTimeAsync(MAIN_SAGA_DURATION_MS);

  expect(task.isRunning()).toBe(false);
});
