import {getLabelCategories} from './categories.js';
import {RowError} from './cells.js';
import {SIZE_FIELDS} from './layout.js';
import {
  detectCurrency,
  findCellUnit,
  parsePrice,
  parsePriceUnit,
} from './prices.js';

// The limits of `Product` in openapi.yaml.
const MAXIMUM_TEXT_LENGTHS = {code: 60, name: 200, supplier: 120};
const MAXIMUM_TILES_PER_BOX = 10_000;

// A spreadsheet turns a long number into 5.01E+12, and a code such as 10-12 into a date.
const DAMAGED_CODE = /^\d([.,]\d+)?e\+\d+$|^\d{4}-\d\d-\d\dT[\d:.]+Z$/i;

const MINOR_CURRENCY_UNIT = /\b(pence|cents?|gbx)\b|\((p|ct)\)/i;
const PRICE_PER_QUANTITY = /\bper (10+|hundred|thousand|dozen)\b/i;

/** Products match on supplier and code, in any letter case. */
export function getProductKey({supplier, code}) {
  return `${supplier.trim()}\n${code.trim()}`.toLowerCase();
}

/** @returns {string | null} The text of a row such as "BATHS", which heads the rows below it. */
export function getSectionLabel({cells}) {
  const [label, ...otherCells] = cells.filter(cell => cell !== '');
  return otherCells.length === 0 &&
    !/\d/.test(label) &&
    getLabelCategories(label).length > 0
    ? label
    : null;
}

function readIdentity(row, table) {
  const identity = {
    code: String(table.getCell(row, 'code')),
    name: String(table.getCell(row, 'name')),
    supplier: String(table.getCell(row, 'supplier')) || table.supplier.trim(),
  };
  if (identity.code === '') {
    throw new RowError('missingCode');
  }
  if (identity.name === '') {
    throw new RowError('missingName');
  }
  if (DAMAGED_CODE.test(identity.code)) {
    throw new RowError('damagedCode', identity.code);
  }
  const longField = Object.keys(identity).find(
    field => identity[field].length > MAXIMUM_TEXT_LENGTHS[field],
  );
  if (longField) {
    throw new RowError('textTooLong', identity[longField]);
  }
  return identity;
}

/** @returns {number | null} Null for a cell without a count, such as "-" or 0. */
export function parseTilesPerBox(cell) {
  if (!/[1-9]/.test(cell)) {
    return null;
  }
  const tilesPerBox = Number(
    /^(\d+)([.,]0{1,2})?( ?(tiles|pcs|pieces))?$/i.exec(cell)?.[1],
  );
  if (!(tilesPerBox <= MAXIMUM_TILES_PER_BOX)) {
    throw new RowError('invalidTilesPerBox', cell);
  }
  return tilesPerBox;
}

/** Refuses a price that the options and the file's currency would misdescribe. */
function checkPriceMeaning(priceCell, table) {
  if (PRICE_PER_QUANTITY.test(table.priceHeading)) {
    throw new RowError('invalidUnit', table.priceHeading);
  }
  const currency = detectCurrency([priceCell, table.priceHeading]);
  if (
    table.hasOtherPriceKind ||
    MINOR_CURRENCY_UNIT.test(table.priceHeading) ||
    (currency && table.fileCurrency && currency !== table.fileCurrency)
  ) {
    throw new RowError('invalidPrice', `${table.priceHeading}: ${priceCell}`);
  }
}

/**
 * Reads what a row says, before it is matched with the catalogue.
 *
 * @throws {RowError}
 */
export function readEntry(row, table, sectionLabel) {
  const getCell = field => table.getCell(row, field);
  if (table.isShifted(row)) {
    throw new RowError('extraCells', row.cells.at(-1));
  }
  const {code, name, supplier} = readIdentity(row, table);
  checkPriceMeaning(getCell('price'), table);
  // "Price per m²" describes the price, whatever unit the product is sold in.
  const priceUnit = table.headingPriceUnit ?? parsePriceUnit(getCell('unit'));
  const tilesPerBoxCell = getCell('tilesPerBox');
  return {
    table,
    rowNumber: row.rowNumber,
    code,
    name,
    supplier,
    label: String(getCell('category')),
    sectionLabel,
    priceCell: getCell('price'),
    price: parsePrice(getCell('price'), table.decimalSeparator),
    cost: parsePrice(getCell('costPrice'), table.decimalSeparator),
    priceUnit,
    cellUnit: findCellUnit(getCell('unit')),
    tilesPerBoxCell,
    hasTileColumns:
      priceUnit === 'm²' || (table.hasTileHeading && tilesPerBoxCell !== ''),
    sizeCells: Object.fromEntries(
      SIZE_FIELDS.map(field => [field, getCell(field)]),
    ),
  };
}
