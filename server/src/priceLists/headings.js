import {toWords} from './cells.js';
import {HEADER_SEARCH_ROW_COUNT} from './limits.js';

const INCLUDES_TAX =
  /\b(inc|incl|inkl|includes?|including|inclusive|with)( of)?( \d+){0,2} (vat|tax|gst|mwst)\b|\b(vat|tax|gst) (inc|incl|included|inclusive)\b|\b(incvat|ttc|brutto)\b/;
const EXCLUDES_TAX =
  /\b(ex|exc|excl|exclu[a-z]+|not inclu[a-z]+|without|plus)( of)?( \d+){0,2} (vat|tax|gst)\b|\b(vat|tax|gst) (exc|excl|exclu[a-z]+|not)\b/;
const IS_TAX = /\b(vat|tax|gst)\b/;
const IS_GROSS = /\bgross\b/;
const IS_COST =
  /\b(cost|trade|buy|buying|purchase|wholesale|dealer|nett|net cost|your price)\b/;
const IS_PRICE =
  /\b(prices?|rrp|msrp|srp|retail|preis|prix)\b|^(list|sell|net|gbp|eur|usd|(ex|exc|excl|inc|incl) vat)$/;
const IS_NOT_PRICE =
  /\b(date|code|group|band|unit of|type|change|increase|discount|old|previous|total|basis|currency)\b|^price (unit|per)$/;
const UNIT_LABEL_WORD =
  /^(|mm|cm|m|m2|sqm|kg|gbp|eur|usd|per|each|box|ex|exc|excl|inc|incl|vat|tax)$/;
const LENGTH_UNIT_SUFFIX = '( (in )?(mm|cm|m|in|inch|inches))?';

const matchesPattern = pattern => words => pattern.test(words);
const matchesDimension = names =>
  matchesPattern(
    new RegExp(
      `^(product |item |overall |tile )?(${names})${LENGTH_UNIT_SUFFIX}$`,
    ),
  );
const isSellingPrice = words =>
  IS_PRICE.test(words) && !IS_NOT_PRICE.test(words) && !IS_COST.test(words);
const isCostPrice = words => IS_COST.test(words) && !IS_NOT_PRICE.test(words);

/** Heading rules in order of preference. A field takes the first unclaimed column that fits. */
const RULES = [
  [
    'code',
    matchesPattern(
      /^((product|item|stock|supplier|order|article) ?)?(code|sku)$/,
    ),
  ],
  [
    'code',
    matchesPattern(
      /^(product|item|part|article|art|stock|cat|catalogue|model) ?(no|nr|num|number|ref|id)$|^(ref|reference|mpn|artikelnummer)$/,
    ),
  ],
  ['name', matchesPattern(/^((product|item) ?)?(name|title)$/)],
  [
    'name',
    matchesPattern(
      /^((product|item|short) ?)?(description|desc)$|^(bezeichnung|designation)$/,
    ),
  ],
  ['name', matchesPattern(/^(product|item)$/)],
  ['code', matchesPattern(/^(item|part|article|model|id)$/)],
  [
    'category',
    matchesPattern(
      /^((product|item) ?)?(category|group|type|family)$|^department$/,
    ),
  ],
  ['supplier', matchesPattern(/^(supplier|vendor|distributor)( name)?$/)],
  [
    'tilesPerBox',
    matchesPattern(
      /^(tiles|pieces|pcs|qty|quantity|no) ?(per|in|a)? ?(box|pack|carton)$|^(box|pack) (qty|quantity)$/,
    ),
  ],
  [
    'unit',
    matchesPattern(
      /^(units?|uom|u m|unit of (measure|sale)|(price|sales|selling) unit|(price |priced |sold )?per|sold by)$/,
    ),
  ],
  [
    'price',
    words =>
      isSellingPrice(words) &&
      !INCLUDES_TAX.test(words) &&
      !IS_GROSS.test(words),
  ],
  ['price', isSellingPrice],
  ['price', isCostPrice],
  ['costPrice', isCostPrice],
  [
    'size',
    matchesPattern(
      /^(product |tile |nominal )?(size|dimensions?|dims|format)\b|^[wdhl] ?x ?[wdhl]\b/,
    ),
  ],
  // "Length, width" describes the plan, so the width is then the second dimension.
  [
    'width',
    (words, headings) =>
      matchesDimension('length|l')(words) &&
      !headings.some(matchesDimension('depth|d|projection')),
  ],
  // Beside a depth, the length takes the size field; see readMeasurements.
  ['size', matchesDimension('length|l')],
  ['width', matchesDimension('width|w|breite')],
  ['depth', matchesDimension('depth|d|projection|tiefe')],
  ['depth', matchesDimension('width|w|thickness')],
  ['height', matchesDimension('height|h|hohe')],
];

export const REQUIRED_FIELDS = ['code', 'name', 'price'];

/** @returns {Record<string, number>} The column index of each recognised field. */
export function detectColumns(headingCells) {
  // A currency symbol marks a price, as in "£/m²".
  const headings = headingCells.map(cell =>
    toWords(String(cell).replace(/\p{Sc}/u, ' price ')),
  );
  const columns = {};
  for (const [field, isMatch] of RULES) {
    const claimedIndexes = Object.values(columns);
    const index = headings.findIndex(
      (words, candidate) =>
        !claimedIndexes.includes(candidate) && isMatch(words, headings),
    );
    if (index >= 0) {
      columns[field] ??= index;
    }
  }
  return columns;
}

export function hasRequiredFields(columns) {
  return REQUIRED_FIELDS.every(field => field in columns);
}

/**
 * Finds the first row that names the required fields, or else the leading row
 * that names the most fields, and at least two.
 *
 * @returns {{row: object | null, fieldCount: number}}
 */
export function findHeaderRow(rows) {
  let best = {row: null, fieldCount: 1};
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const columns = detectColumns(row.cells);
    const fieldCount = Object.keys(columns).length;
    if (hasRequiredFields(columns)) {
      return {row, fieldCount};
    }
    if (fieldCount > best.fieldCount) {
      best = {row, fieldCount};
    }
  }
  return best;
}

/**
 * Says whether a heading or a title describes prices with tax. "Gross" does only
 * beside a tax column: in a merchant's list it is the price before discount.
 *
 * @returns {boolean | null} Null when `text` does not say.
 */
export function detectIncludedTax(text, headings) {
  const words = toWords(text);
  if (EXCLUDES_TAX.test(words)) {
    return false;
  }
  const isGrossWithTax =
    IS_GROSS.test(words) &&
    headings.some(heading => IS_TAX.test(toWords(heading)));
  return INCLUDES_TAX.test(words) || isGrossWithTax || null;
}

export function isCostHeading(heading) {
  return IS_COST.test(toWords(heading));
}

export function isUnitLabel(cell) {
  return toWords(cell)
    .split(' ')
    .every(word => UNIT_LABEL_WORD.test(word));
}
