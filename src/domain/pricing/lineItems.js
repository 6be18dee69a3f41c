import {createId} from '../ids';
import {sumDecimals} from './money';
import {getSalesUnit} from './salesUnit';

const MAX_RECENT_LINE_COUNT = 12;

/** Builds a free-text additional line item from `fields`. */
export function createLineItem(fields) {
  return {
    id: createId(),
    productId: null,
    description: '',
    quantity: 1,
    unit: 'each',
    unitPrice: null,
    ...fields,
  };
}

/** Replaces the line item that has the same id, or appends it. */
export function putLineItem(lineItems, lineItem) {
  return lineItems.some(({id}) => id === lineItem.id)
    ? lineItems.map(other => (other.id === lineItem.id ? lineItem : other))
    : [...lineItems, lineItem];
}

/** Returns a line item for one `product`, or its existing line item with one more. */
export function buildProductLineItem(lineItems, product) {
  const existing = lineItems.find(({productId}) => productId === product.id);
  if (existing) {
    return {...existing, quantity: sumDecimals([existing.quantity, 1])};
  }
  const {unit, unitPrice} = getSalesUnit(product);
  return createLineItem({
    productId: product.id,
    description: product.name,
    unit,
    unitPrice,
  });
}

/** Keeps the first of the lines that share a description. */
export function removeRepeatedLines(lines) {
  const getKey = line => line.description.toLowerCase();
  return lines.filter(
    (line, index) =>
      lines.findIndex(other => getKey(other) === getKey(line)) === index,
  );
}

/** Puts a line's wording and rate first in the list that new lines are offered from. */
export function addRecentLine(recentLines, {description, unit, unitPrice}) {
  return removeRepeatedLines([
    {description, unit, unitPrice},
    ...recentLines,
  ]).slice(0, MAX_RECENT_LINE_COUNT);
}
