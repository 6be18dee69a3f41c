import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {resolveDesign} from 'domain/design';
import {getDesignRevisions} from '../records/projectRecords';
import {
  selectProductsById,
  selectProjectDocument,
  selectProjectRecords,
} from '../records/selectors';
import {selectIsReadOnly} from '../session/selectors';

/** An interrupted pull can deliver a record before the product that it uses. */
const keepResolvableRecords = weakMapMemoize((records, productsById) => {
  const isResolvable = ({productId}) => !productId || productId in productsById;
  return records.every(isResolvable) ? records : records.filter(isResolvable);
});

/** Returns the project's design, or null until it has a room. */
export const selectDesign = createSelector(
  [
    (state, projectId) => selectProjectRecords(state, projectId).room,
    (state, projectId) => selectProjectRecords(state, projectId).openings,
    (state, projectId) => selectProjectRecords(state, projectId).placements,
    (state, projectId) => selectProjectRecords(state, projectId).tileAreas,
    selectProductsById,
  ],
  (room, openings, placements, tileAreas, productsById) =>
    room &&
    resolveDesign({
      projectId: room.projectId,
      room,
      openings,
      placements: keepResolvableRecords(placements, productsById),
      tileAreas: keepResolvableRecords(tileAreas, productsById),
      productsById,
    }),
);

/** The value to store as `designRevisions` when a quote is issued. */
export function selectDesignRevisions(state, projectId) {
  return getDesignRevisions(selectProjectDocument(state, projectId).records);
}

export function selectCanUndo(state, projectId) {
  const history = state.history[projectId];
  return history?.undoSteps.length > 0 && !selectIsReadOnly(state);
}

export function selectCanRedo(state, projectId) {
  const history = state.history[projectId];
  return history?.redoSteps.length > 0 && !selectIsReadOnly(state);
}
