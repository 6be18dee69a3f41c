import {call, put} from 'redux-saga/effects';
import {getImagePath} from 'domain/imageFiles';
import {EMPTY_DOCUMENT} from '../records/documents';
import {listImageIds, listTextureIds} from './selectors';
import {forgetImages} from './slice';

function listDroppedImageIds(previousDocuments, documents) {
  if (previousDocuments === documents) {
    return [];
  }
  return Object.keys(previousDocuments)
    .filter(key => previousDocuments[key] !== documents[key])
    .flatMap(key => {
      const keptIds = listImageIds((documents[key] ?? EMPTY_DOCUMENT).records);
      return listImageIds(previousDocuments[key].records).filter(
        imageId => !keptIds.includes(imageId),
      );
    });
}

/** Removes the files that `previous` used and `saved` does not. Both are the records state. */
export function* removeUnusedImageFiles(files, previous, saved) {
  const imageIds = [
    ...listDroppedImageIds(previous.projects, saved.projects),
    // Several products can share one texture.
    ...listDroppedImageIds(previous.products, saved.products).filter(
      imageId => !listTextureIds(saved.products).includes(imageId),
    ),
  ];
  if (imageIds.length === 0) {
    return;
  }
  yield put(forgetImages(imageIds));
  // A file that cannot be removed only takes up space.
  yield call(() =>
    Promise.allSettled(imageIds.map(id => files.remove(getImagePath(id)))),
  );
}
