import {stringify} from 'csv-stringify/sync';

/**
 * The prices that an order can show. The default is none, so that a supplier
 * does not learn the selling prices by accident.
 */
export const PRICE_VIEWS = [
  {name: 'none', label: 'None', fields: null},
  {
    name: 'cost',
    label: 'Cost',
    heading: 'Unit cost',
    missingText: 'No cost',
    fields: {price: 'costPrice', total: 'costTotal', subtotal: 'costSubtotal'},
  },
  {
    name: 'selling',
    label: 'Selling',
    heading: 'Unit price',
    missingText: 'No price',
    fields: {price: 'unitPrice', total: 'lineTotal', subtotal: 'subtotal'},
  },
];

export function getPriceView(name) {
  return PRICE_VIEWS.find(view => view.name === name) ?? PRICE_VIEWS[0];
}

/** UTF-8 with a byte-order mark, which Excel needs. A cell that starts like a formula is escaped. */
export function createOrderCsv(order, {reference, currency, priceView}) {
  const {fields, heading} = priceView;
  const headings = [
    'Order',
    'Supplier',
    'Code',
    'Description',
    'Finish',
    'Special size',
    'Quantity',
    'Unit',
  ];
  const priceHeadings = fields
    ? [`${heading} (${currency})`, `Total (${currency})`]
    : [];
  const rows = order.lines.map(line => [
    reference,
    order.supplier,
    line.code,
    line.description,
    line.finish,
    line.specialSize,
    line.quantity,
    line.unit,
    ...(fields
      ? [line[fields.price]?.toFixed(2), line[fields.total]?.toFixed(2)]
      : []),
  ]);
  return stringify([[...headings, ...priceHeadings], ...rows], {
    bom: true,
    escape_formulas: true,
    // Quotes keep a cell whole in spreadsheets that split on semicolons or tabs.
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
