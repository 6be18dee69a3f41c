import strings from 'localization/en';
import {COLUMNS} from '../Parts/columns';

/** The columns of a quote or an order, whose quantity includes its unit. */
export function buildColumns(
  descriptionTitle,
  unitPriceTitle = COLUMNS.unitPrice.title,
) {
  return [
    {...COLUMNS.code, width: 72},
    {...COLUMNS.description, title: descriptionTitle},
    COLUMNS.quantity,
    {...COLUMNS.unitPrice, title: unitPriceTitle, width: 84},
    {...COLUMNS.lineTotal, title: strings.quote.lineTotal, width: 92},
  ];
}
