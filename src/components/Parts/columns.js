import strings from 'localization/en';

function defineColumn(field, options) {
  return {field, title: strings.parts.columns[field], ...options};
}

/** A column without a `width` takes the remaining space. */
export const COLUMNS = {
  code: defineColumn('code', {width: 76}),
  description: defineColumn('description'),
  quantity: defineColumn('quantity', {width: 76, isNumeric: true}),
  unit: defineColumn('unit', {width: 48}),
  unitPrice: defineColumn('unitPrice', {width: 84, isNumeric: true}),
  lineTotal: defineColumn('lineTotal', {width: 92, isNumeric: true}),
};

export function getCellStyle({width, isNumeric}) {
  return {
    ...(width ? {width} : {flex: 1}),
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
  };
}
