import {call, cancel, spawn} from 'redux-saga/effects';

/**
 * Runs `sagas` for as long as `mainSaga` runs. An error in one of them ends
 * only that saga, so it cannot stop the session or its device writes.
 */
export function* runIsolated(sagas, mainSaga, ...args) {
  const tasks = [];
  try {
    for (const saga of sagas) {
      tasks.push(yield spawn(saga));
    }
    yield call(mainSaga, ...args);
  } finally {
    yield cancel(tasks);
  }
}
