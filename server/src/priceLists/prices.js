import Big from 'big.js';
import {RowError, RowQuestion, toWords} from './cells.js';

const MAXIMUM_PRICE = 9_999_999.99;

// Byte A3 is £ in Windows-1252 and Ł in Latin-2, which a list of codes and prices can resemble.
const CURRENCY =
  /[\p{Sc}Ł]|(?<![a-z])(GBP|EUR|USD|CHF|SEK|NOK|DKK|PLN|AUD|NZD|CAD|ZAR)(?![a-z])/giu;
const CURRENCY_BY_SYMBOL = {'£': 'GBP', Ł: 'GBP', '€': 'EUR'};
const NO_PRICE_WORDS =
  /^(|p ?o ?[ar]|t ?b ?[ac]|n ?a|null|none|call.*|(price )?on (request|application))$/;

const UNIT_PATTERNS = [
  ['m²', /\b(m ?2|sq ?m|sq (mtr|metre|meter)s?|square (metre|meter)s?|qm)\b/],
  ['box', /\b(box|boxes|bx|pack|pk|carton|ctn)\b/],
  ['each', /\b(each|ea|pcs?|pce|pieces?|per tile)\b/],
];
// The contents of a box, as in "Box (1.44 m²)" or "8 pcs/box".
const BOX_CONTENTS =
  /\b(\d+[.,]\d+|[2-9]|\d{2,}) ?(m ?[2²]|sq ?m|pcs?|pieces?)(?![a-z])/gi;
const OTHER_WORDS_FOR_EACH =
  /^(1|units?|items?|no|nr|stk|tile|set|pair|pr|kit|bag|tub|tube|roll|sheet)$/;

// [pattern, grouping character]: numbers with a decimal point, then with a decimal comma.
const NUMBER_FORMS = [
  [
    /^(\d+\.?|\d*\.\d+)(e[+-]?\d\d?)?$|^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/i,
    ',',
  ],
  [/^\d*,\d+$|^\d{1,3}(\.\d{3})+(,\d+)?$/, '.'],
];
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads 1,234.56, 1.234,56, 1 234,56 or 1'234.56.
 *
 * @param {'.' | ',' | null} decimalSeparator Decides only forms such as 1,250.
 * @returns {Big | null} Null when `text` is not a non-negative number.
 * @throws {RowQuestion} For an ambiguous form without `decimalSeparator`.
 */
export function parseDecimal(text, decimalSeparator) {
  const digits = text.replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, '');
  if (AMBIGUOUS_NUMBER.test(digits)) {
    if (!decimalSeparator) {
      throw new RowQuestion('decimalSeparator', text);
    }
    return Big(
      digits.replace(/[.,]/, separator =>
        separator === decimalSeparator ? '.' : '',
      ),
    );
  }
  const form = NUMBER_FORMS.find(([pattern]) => pattern.test(digits));
  return form ? Big(digits.replaceAll(form[1], '').replace(',', '.')) : null;
}

/** @returns {Big | null} Null for an empty cell, "POA" or zero, which lists use for "no price". */
export function parsePrice(cell, decimalSeparator) {
  if (typeof cell === 'number') {
    if (cell < 0) {
      throw new RowError('invalidPrice', cell);
    }
    return cell === 0 ? null : Big(cell);
  }
  const amount = cell
    .normalize('NFKC')
    .replace(CURRENCY, '')
    .trim()
    .replace(/[.,][-–]+$/, '');
  const price = parseDecimal(amount, decimalSeparator);
  if (!price && !NO_PRICE_WORDS.test(toWords(amount))) {
    throw new RowError('invalidPrice', cell);
  }
  return price?.gt(0) ? price : null;
}

/** Rounds half up to two decimals. */
export function roundPrice(price) {
  if (price?.gt(MAXIMUM_PRICE)) {
    throw new RowError('invalidPrice', price);
  }
  return price?.round(2, Big.roundHalfUp).toNumber() ?? null;
}

/** @returns {'each' | 'm²' | 'box' | null} Null unless `text` names exactly one unit. */
function findPriceUnit(text) {
  const words = toWords(String(text).replace(BOX_CONTENTS, ''));
  const matches = UNIT_PATTERNS.filter(([, pattern]) => pattern.test(words));
  return matches.length === 1 ? matches[0][0] : null;
}

/** Beside a unit column, "Price each" is the price of whichever unit the row names. */
export function findHeadingUnit(heading, hasUnitColumn) {
  return findPriceUnit(
    hasUnitColumn ? String(heading).replace(/\b(each|ea)\b/i, '') : heading,
  );
}

export function findCellUnit(cell) {
  const words = toWords(cell).replace(/^per /, '');
  return OTHER_WORDS_FOR_EACH.test(words) ? 'each' : findPriceUnit(cell);
}

/** @returns {'each' | 'm²' | 'box' | null} Null for an empty cell. */
export function parsePriceUnit(cell) {
  const unit = findCellUnit(cell);
  if (!unit && cell !== '') {
    throw new RowError('invalidUnit', cell);
  }
  return unit;
}

/** @returns {string | null} The ISO 4217 code of the first currency that `cells` identify. */
export function detectCurrency(cells) {
  const marks = cells.flatMap(cell => String(cell).match(CURRENCY) ?? []);
  return (
    marks
      .map(mark =>
        mark.length === 3 ? mark.toUpperCase() : CURRENCY_BY_SYMBOL[mark],
      )
      .find(Boolean) ?? null
  );
}
