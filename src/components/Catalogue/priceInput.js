import {createNumberSchema} from 'common/NumberField/createNumberSchema';
import {NUMBER_RANGES} from 'domain/fieldLimits';

const PRICE_RULES = {...NUMBER_RANGES.price, maxDecimals: 2};

export const PRICE_SCHEMA = createNumberSchema(PRICE_RULES);

/** An empty field gives null: no price. */
export const OPTIONAL_PRICE_SCHEMA = createNumberSchema({
  ...PRICE_RULES,
  isOptional: true,
});

export function formatPriceInput(price) {
  return price === null ? '' : price.toFixed(2);
}
