import strings from 'localization/en';
import {spacing} from 'theme';

function defineColumn(field, options) {
  return {field, title: strings.parts.columns[field], ...options};
}

/** A column without a `width` takes the remaining space. */
export const COLUMNS = {
  code: defineColumn('code', {width: 84}),
  description: defineColumn('description'),
  quantity: defineColumn('quantity', {width: 80, isNumeric: true}),
  unit: defineColumn('unit', {width: 64, marginLeft: spacing.lg}),
  unitPrice: defineColumn('unitPrice', {width: 92, isNumeric: true}),
  lineTotal: defineColumn('lineTotal', {width: 100, isNumeric: true}),
};

export function getCellStyle({width, marginLeft, isNumeric}) {
  return {
    ...(width ? {width} : {flex: 1}),
    marginLeft,
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
  };
}
