import {multiplyPrice, sumDecimals} from './money';
import {buildOrders} from './orders';
import {createStandardVariant} from './partLines';
import {getSalesUnit} from './salesUnit';
import {calculateQuoteTotals} from './totals';

// The API's limit for QuoteLine.description.
const MAX_DESCRIPTION_LENGTH = 400;

/**
 * @typedef {object} QuoteLabels Localised text that a snapshot stores.
 * @property {(product: object) => string} formatName
 * @property {(product: object, hand: string | null) => string} formatOrderName
 * @property {(finishId: string) => string} formatFinish
 * @property {(size: {widthMm, depthMm, heightMm}) => string} formatSize
 * @property {(name: string, variants: object[]) => string} describePart
 */

function buildDesignLine(partLine, labels) {
  const {product, variants, quantity, unit, unitPrice, lineTotal} = partLine;
  return {
    kind: 'design',
    productId: product.id,
    code: product.code,
    description: labels
      .describePart(labels.formatName(product), variants)
      .slice(0, MAX_DESCRIPTION_LENGTH),
    quantity,
    unit,
    unitPrice,
    lineTotal,
  };
}

/**
 * A catalogue line follows its product's name and price, as a design line does.
 * The line item's own values apply to free text, and to a product that this
 * device does not have.
 */
function buildAdditionalLine(lineItem, product) {
  const {unit, unitPrice} = product ? getSalesUnit(product) : lineItem;
  return {
    kind: 'additional',
    productId: product?.id ?? null,
    code: product?.code ?? '',
    description: product?.name ?? lineItem.description,
    quantity: lineItem.quantity,
    unit,
    unitPrice,
    lineTotal: multiplyPrice(unitPrice, lineItem.quantity),
  };
}

/**
 * Builds the customer's lines, the totals and the supplier orders. The result
 * has the format of a quote's snapshot, so one view renders both. Additional
 * lines keep the order of `quote.additionalLineItems`.
 *
 * @param {object} input
 * @param {import('./partLines').PartLine[]} input.partLines
 * @param {QuoteLabels} labels
 */
export function buildQuoteDocument(
  {partLines, quote, productsById, settings},
  labels,
) {
  const {discountPct, taxRate, additionalLineItems} = quote;
  const lines = [
    ...partLines.map(partLine => buildDesignLine(partLine, labels)),
    ...additionalLineItems.map(lineItem =>
      buildAdditionalLine(lineItem, productsById[lineItem.productId]),
    ),
  ];
  const additionalOrderEntries = additionalLineItems
    .filter(({productId}) => productsById[productId])
    .map(({productId, quantity}) => ({
      product: productsById[productId],
      variants: [createStandardVariant(quantity)],
    }));
  const subtotal = sumDecimals(lines.map(line => line.lineTotal));

  return {
    currency: settings.currency,
    discountPct,
    taxRate,
    subtotal,
    ...calculateQuoteTotals({subtotal, discountPct, taxRate}),
    terms: settings.quoteTerms,
    validityDays: settings.quoteValidityDays,
    lines,
    orders: buildOrders([...partLines, ...additionalOrderEntries], labels),
  };
}
