/**
 * Counts the user's own products, those of them without a price, the unedited
 * generic shapes, and the products of each supplier (largest first).
 */
export function summariseCatalogue(products) {
  const summary = {ownCount: 0, unpricedCount: 0, genericCount: 0};
  const countsBySupplier = new Map();
  for (const {clientModifiedAt, unitPrice, supplier} of products) {
    if (clientModifiedAt === 0) {
      summary.genericCount += 1;
    } else {
      summary.ownCount += 1;
      summary.unpricedCount += unitPrice === null ? 1 : 0;
      countsBySupplier.set(supplier, (countsBySupplier.get(supplier) ?? 0) + 1);
    }
  }
  countsBySupplier.delete('');
  const suppliers = [...countsBySupplier]
    .map(([name, productCount]) => ({name, productCount}))
    .sort((first, second) => second.productCount - first.productCount);
  return {...summary, suppliers};
}
