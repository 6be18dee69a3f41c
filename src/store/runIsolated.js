import {call, cancel, delay, fork, join, spawn} from 'redux-saga/effects';

const RESTART_DELAY_MS = 5000;

function* runWithRestarts(saga) {
  while (true) {
    // redux-saga logs the error of a spawned task.
    const task = yield spawn(saga);
    try {
      return yield join(task);
    } catch {
      yield delay(RESTART_DELAY_MS);
    } finally {
      yield cancel(task);
    }
  }
}

/**
 * Runs `sagas` for as long as `mainSaga` runs. An error in one of them restarts
 * only that saga, so it cannot stop the session or its device writes.
 */
export function* runIsolated(sagas, mainSaga, ...args) {
  const tasks = [];
  for (const saga of sagas) {
    tasks.push(yield fork(runWithRestarts, saga));
  }
  yield call(mainSaga, ...args);
  yield cancel(tasks);
}
