import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {buildGenericProducts} from 'domain/catalogue/genericProducts';
import strings from 'localization/en';
import {selectUserId} from '../session/selectors';

const selectGenericProducts = createSelector([selectUserId], userId =>
  userId ? buildGenericProducts(userId, strings.shapes) : [],
);

const listBucketProducts = weakMapMemoize((records, tombstones) => ({
  liveProducts: Object.values(records.product ?? {}),
  deletedProducts: Object.values(tombstones).filter(product => product.name),
}));

/** Keeps its identity when only a pending flag changes. */
const selectBuckets = createSelector(
  [state => state.records.products],
  documents =>
    Object.values(documents).map(({records, tombstones}) =>
      listBucketProducts(records, tombstones),
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/**
 * Resolves any product id that a record can hold. It includes deleted products,
 * so list the catalogue with selectProducts.
 */
export const selectProductsById = createSelector(
  [selectBuckets, selectGenericProducts],
  (buckets, genericProducts) => {
    const productsById = {};
    const listsInRisingPrecedence = [
      ...buckets.map(bucket => bucket.deletedProducts),
      genericProducts,
      ...buckets.map(bucket => bucket.liveProducts),
    ];
    for (const products of listsInRisingPrecedence) {
      for (const product of products) {
        productsById[product.id] = product;
      }
    }
    return productsById;
  },
);

const getIdSet = weakMapMemoize(
  products => new Set(products.map(product => product.id)),
);

const listOwnProducts = weakMapMemoize((liveProducts, genericProducts) => {
  const genericIds = getIdSet(genericProducts);
  return liveProducts.filter(product => !genericIds.has(product.id));
});

/** The catalogue: generic products in shape order, then the user's own, unordered. */
export const selectProducts = createSelector(
  [selectBuckets, selectGenericProducts, selectProductsById],
  (buckets, genericProducts, productsById) =>
    genericProducts
      .map(product => productsById[product.id])
      .concat(
        ...buckets.map(bucket =>
          listOwnProducts(bucket.liveProducts, genericProducts),
        ),
      ),
);
