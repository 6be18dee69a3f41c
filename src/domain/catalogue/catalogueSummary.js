/**
 * Counts the user's own products (all but the unedited generic shapes), those of
 * them without a price, and those of each supplier, largest first.
 */
export function summariseCatalogue(products) {
  const ownProducts = products.filter(
    product => product.clientModifiedAt !== 0,
  );
  const countsBySupplier = new Map();
  for (const {supplier} of ownProducts) {
    countsBySupplier.set(supplier, (countsBySupplier.get(supplier) ?? 0) + 1);
  }
  countsBySupplier.delete('');
  return {
    ownCount: ownProducts.length,
    unpricedCount: ownProducts.filter(product => product.unitPrice === null)
      .length,
    suppliers: [...countsBySupplier]
      .map(([name, productCount]) => ({name, productCount}))
      .sort((first, second) => second.productCount - first.productCount),
  };
}
