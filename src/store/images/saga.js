import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  getContext,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {getImagePath} from 'domain/imageFiles';
import {getApi} from '../session/apiAccess';
import {selectCanReachServer} from '../sync/selectors';
import {completeSync} from '../sync/slice';
import {selectMissingImageIds, selectPrefetchImageIds} from './selectors';
import {requestImages, setImageStatuses} from './slice';

function* checkImageFiles(imageIds) {
  const {files} = yield getContext('services');
  const statuses = yield select(state => state.images);
  const changedEntries = imageIds
    .filter(imageId => statuses[imageId] !== 'stored')
    .map(imageId => [
      imageId,
      files.exists(getImagePath(imageId)) ? 'stored' : 'missing',
    ])
    .filter(([imageId, status]) => status !== statuses[imageId]);
  if (changedEntries.length > 0) {
    yield put(setImageStatuses(Object.fromEntries(changedEntries)));
  }
}

function* downloadImage(imageId) {
  const {files} = yield getContext('services');
  const api = yield call(getApi);
  try {
    const bytes = yield call(api.downloadImage, imageId);
    yield call([files, files.writeBytes], getImagePath(imageId), bytes);
    yield put(setImageStatuses({[imageId]: 'stored'}));
  } catch {
    // The image stays missing, and is tried again after the next sync.
  }
}

function* downloadMissingImages() {
  const attemptedIds = new Set();
  while (yield select(selectCanReachServer)) {
    // The latest request first: it is the most likely to be on screen.
    const imageId = (yield select(selectMissingImageIds)).findLast(
      id => !attemptedIds.has(id),
    );
    if (!imageId) {
      return;
    }
    attemptedIds.add(imageId);
    yield call(downloadImage, imageId);
  }
}

function* prefetchImages() {
  yield call(checkImageFiles, yield select(selectPrefetchImageIds));
}

/** Downloads the image files that screens request, and those likely to be needed offline. */
export function* runImagesSaga() {
  const triggers = yield actionChannel(
    [setImageStatuses, completeSync],
    buffers.sliding(1),
  );
  yield takeEvery(requestImages, ({payload}) => checkImageFiles(payload));
  yield takeEvery(completeSync, prefetchImages);
  while (true) {
    yield take(triggers);
    yield call(downloadMissingImages);
  }
}
