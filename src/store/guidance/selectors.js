import {createSelector} from '@reduxjs/toolkit';
import {listChecklistSteps} from 'domain/checklist';
import {groupProductsByShape} from 'domain/suggestions/productChoice';
import {selectDesign} from '../design/selectors';
import {selectQuoteTotals} from '../pricing/selectors';
import {
  selectProducts,
  selectProjectStatus,
  selectRenderImages,
} from '../records/selectors';
import {selectUserId} from '../session/selectors';

export const selectProductsByShape = createSelector(
  [selectProducts, selectUserId],
  groupProductsByShape,
);

/** (state, projectId), for a project with a room. */
export const selectChecklistSteps = createSelector(
  [
    selectDesign,
    (state, projectId) => selectQuoteTotals(state, projectId).unpricedCount,
    (state, projectId) => selectRenderImages(state, projectId).length,
    selectProjectStatus,
  ],
  (design, unpricedCount, imageCount, status) =>
    design
      ? listChecklistSteps({design, unpricedCount, imageCount, status})
      : [],
);
