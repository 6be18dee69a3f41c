import Big from 'big.js';

const MONEY_DECIMALS = 2;
const LOCALE = 'en-GB';

/** Rounds a number or Big half up to two decimals, and returns a number. */
export function roundMoney(amount) {
  return new Big(amount).round(MONEY_DECIMALS, Big.roundHalfUp).toNumber();
}

/** Returns price × factor as money, or null when there is no price. */
export function multiplyPrice(price, factor) {
  return price === null ? null : roundMoney(new Big(price).times(factor));
}

/** Adds numbers in exact decimal arithmetic. Null values are skipped. */
export function sumDecimals(values) {
  return values
    .reduce((sum, value) => sum.plus(value ?? 0), new Big(0))
    .toNumber();
}

// Constructing an Intl.NumberFormat is a slow native call in Hermes.
const numberFormats = new Map();

function getNumberFormat(currency, decimalCount) {
  const key = `${currency}:${decimalCount}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(
      key,
      new Intl.NumberFormat(LOCALE, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }),
    );
  }
  return numberFormats.get(key);
}

/**
 * Formats an amount as "£1,234.50". With `isCompact`, a whole amount omits its
 * decimals: "£329".
 */
export function formatMoney(amount, currency, {isCompact = false} = {}) {
  const decimalCount =
    isCompact && Number.isInteger(amount) ? 0 : MONEY_DECIMALS;
  return getNumberFormat(currency, decimalCount).format(amount);
}

/** Returns "£" for GBP, or the ISO code of a currency without a symbol. */
export function getCurrencySymbol(currency) {
  // NumberFormat.formatToParts is missing from Hermes on iOS.
  return getNumberFormat(currency, 0).format(0).replace('0', '').trim();
}
