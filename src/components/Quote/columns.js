import strings from 'localization/en';
import {COLUMNS} from '../Parts/columns';

/** The columns of a quote or an order, whose quantity includes its unit. */
export function buildColumns(
  descriptionTitle,
  unitPriceTitle = COLUMNS.unitPrice.title,
) {
  return [
    COLUMNS.code,
    {...COLUMNS.description, title: descriptionTitle},
    COLUMNS.quantity,
    {...COLUMNS.unitPrice, title: unitPriceTitle},
    {...COLUMNS.lineTotal, title: strings.quote.lineTotal},
  ];
}
