import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getTextureImageId} from 'domain/imageFiles';
import {
  selectProjectDocument,
  selectProjectSummaries,
} from '../records/selectors';

const RECENT_PROJECT_COUNT = 20;

/** Returns the ids of the image files that a document's `records` use. */
export const listImageIds = weakMapMemoize(({product = {}, renderImage = {}}) =>
  Object.values(product)
    .filter(record => record.textureUrl)
    .map(getTextureImageId)
    .concat(Object.keys(renderImage)),
);

export const listTextureIds = weakMapMemoize(productDocuments =>
  Object.values(productDocuments).flatMap(({records}) => listImageIds(records)),
);

/** The images to have ready for a site without signal: every texture, and recent galleries. */
export function selectPrefetchImageIds(state) {
  const galleryIds = selectProjectSummaries(state)
    .slice(0, RECENT_PROJECT_COUNT)
    .flatMap(({id}) => listImageIds(selectProjectDocument(state, id).records));
  return [...listTextureIds(state.records.products), ...galleryIds];
}

export const selectMissingImageIds = createSelector(
  [state => state.images],
  images =>
    Object.keys(images).filter(imageId => images[imageId] === 'missing'),
);
