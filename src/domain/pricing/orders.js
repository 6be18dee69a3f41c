import {multiplyPrice, sumDecimals} from './money';
import {mergeVariants} from './partLines';
import {getSalesUnit} from './salesUnit';

function buildOrderLines(product, variants, labels) {
  const {unit, unitPrice, costPrice} = getSalesUnit(product);
  return mergeVariants(variants).map(
    ({finish, specialSize, hand, quantity}) => ({
      productId: product.id,
      code: product.code,
      description: labels.formatOrderName(product, hand),
      finish: finish && labels.formatFinish(finish),
      specialSize: specialSize && labels.formatSize(specialSize),
      quantity,
      unit,
      unitPrice,
      lineTotal: multiplyPrice(unitPrice, quantity),
      costPrice,
      costTotal: multiplyPrice(costPrice, quantity),
    }),
  );
}

function addSubtotals({supplier, lines}) {
  const costTotals = lines.map(line => line.costTotal);
  return {
    supplier,
    subtotal: sumDecimals(lines.map(line => line.lineTotal)),
    // A sum over some of the lines would understate the order's cost.
    costSubtotal: costTotals.includes(null) ? null : sumDecimals(costTotals),
    lines,
  };
}

function compareOrders(first, second) {
  return (
    Number(first.supplier === '') - Number(second.supplier === '') ||
    first.supplier.localeCompare(second.supplier)
  );
}

/**
 * Groups products into one order per supplier, with one line per finish, special
 * size and hand. Products without a supplier form the last order.
 *
 * @param {{product: object, variants: import('./partLines').Variant[]}[]} entries
 * @param {import('./quoteDocument').QuoteLabels} labels
 */
export function buildOrders(entries, labels) {
  const variantsByProduct = new Map();
  for (const {product, variants} of entries) {
    const earlierVariants = variantsByProduct.get(product) ?? [];
    variantsByProduct.set(product, [...earlierVariants, ...variants]);
  }

  const ordersByKey = new Map();
  for (const [product, variants] of variantsByProduct) {
    const supplier = product.supplier.trim();
    const key = supplier.toLowerCase();
    const order = ordersByKey.get(key) ?? {supplier, lines: []};
    order.lines.push(...buildOrderLines(product, variants, labels));
    ordersByKey.set(key, order);
  }
  return [...ordersByKey.values()].map(addSubtotals).sort(compareOrders);
}
