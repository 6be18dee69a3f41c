import {createSelector} from '@reduxjs/toolkit';
import {summariseCatalogue} from 'domain/catalogue/catalogueSummary';
import {isResized, previewProductEdit} from 'domain/catalogue/productEdits';
import {buildSearchIndex} from 'domain/catalogue/search';
import {selectDesign} from '../design/selectors';
import {
  selectProducts,
  selectProductsById,
  selectProjectsUsingProduct,
} from '../records/selectors';

export const selectSearchIndex = createSelector(
  [selectProducts],
  buildSearchIndex,
);

export const selectCatalogueSummary = createSelector(
  [selectProducts],
  summariseCatalogue,
);

/** Returns [{project, design, conflicts}] for the projects in which saving `product` adds a conflict. */
export function selectProductEditConflicts(state, product) {
  const storedProduct = selectProductsById(state)[product.id];
  if (!storedProduct || !isResized(storedProduct, product)) {
    return [];
  }
  return selectProjectsUsingProduct(state, product.id).flatMap(project => {
    const design = selectDesign(state, project.id);
    const preview = design && previewProductEdit(design, product);
    return preview?.conflicts.length > 0 ? [{project, ...preview}] : [];
  });
}
