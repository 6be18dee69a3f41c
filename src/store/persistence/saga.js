import {
  call,
  delay,
  getContext,
  put,
  race,
  select,
  spawn,
  take,
} from 'redux-saga/effects';
import {removeUnusedImageFiles} from '../images/cleanUp';
import {storeLocalVersions} from '../records/actions';
import {selectIsAccountOpen} from '../session/selectors';
import {signOut} from '../session/slice';
import {
  getAccountSnapshot,
  isSameSnapshot,
  markAttemptedDocuments,
  saveAccount,
} from './accountStorage';
import {selectHasSaveFailed, selectHasUnsavedEdits} from './selectors';
import {completeSave, failSave, retrySave} from './slice';

const RETRY_DELAY_MS = 5000;

/**
 * Writes the account's state to the device after every change, one snapshot at
 * a time. After sign-out it finishes the last write and returns.
 */
export function* runPersistenceSaga(userId, loadedSnapshot) {
  const {storage, files} = yield getContext('services');
  let savedSnapshot = loadedSnapshot;
  while (true) {
    const state = yield select();
    const snapshot = getAccountSnapshot(state);
    if (!isSameSnapshot(savedSnapshot, snapshot)) {
      try {
        yield call(saveAccount, storage, userId, savedSnapshot, snapshot);
      } catch {
        savedSnapshot = markAttemptedDocuments(savedSnapshot, snapshot);
        yield put(failSave());
        if (!(yield select(selectIsAccountOpen))) {
          return;
        }
        yield race([
          take([retrySave, storeLocalVersions, signOut]),
          delay(RETRY_DELAY_MS),
        ]);
        continue;
      }
      // Detached, so that a fault in the file system cannot stop later writes.
      yield spawn(
        removeUnusedImageFiles,
        files,
        savedSnapshot.records,
        snapshot.records,
      );
      savedSnapshot = snapshot;
    } else if (selectHasUnsavedEdits(state) || selectHasSaveFailed(state)) {
      yield put(completeSave());
    } else if (selectIsAccountOpen(state)) {
      yield take('*');
    } else {
      return;
    }
  }
}
