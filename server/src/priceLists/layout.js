import {ApiError} from '../http/ApiError.js';
import {
  detectColumns,
  detectIncludedTax,
  findHeaderRow,
  isCostHeading,
} from './headings.js';
import {checkProductRowCount} from './limits.js';
import {detectCurrency, findHeadingUnit} from './prices.js';
import {isMillimetreEvidence, parseSizeHeading} from './sizes.js';
import {mapLaterColumns, splitIntoTables} from './tables.js';

export const SIZE_FIELDS = ['size', 'width', 'depth', 'height'];

const SAMPLE_ROW_COUNT = 100;
const SAMPLES_PER_COLUMN = 3;
const MAXIMUM_SAMPLE_LENGTH = 80;

const DEFAULT_OPTIONS = {
  supplier: '',
  taxRate: 20,
  markupPct: null,
  decimalSeparator: null,
  lengthUnit: null,
  tilePriceUnit: null,
  categoriesByLabel: {},
};

function chooseSheet(sheets, sheetName) {
  if (!sheetName) {
    const getFieldCount = sheet => findHeaderRow(sheet.rows).fieldCount;
    return sheets.toSorted((a, b) => getFieldCount(b) - getFieldCount(a))[0];
  }
  const sheet = sheets.find(({name}) => name === sheetName);
  if (!sheet) {
    throw new ApiError(
      'invalidRequest',
      `sheetName "${sheetName}" names no sheet with rows`,
      {fields: ['options.sheetName']},
    );
  }
  return sheet;
}

function describeColumns(headings, rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(
    headings.length,
    ...sampleRows.map(row => row.cells.length),
  );
  const shorten = cell => String(cell ?? '').slice(0, MAXIMUM_SAMPLE_LENGTH);
  return Array.from({length: columnCount}, (unused, index) => ({
    index,
    heading: shorten(headings[index]),
    samples: sampleRows
      .map(row => shorten(row.cells[index]))
      .filter(Boolean)
      .slice(0, SAMPLES_PER_COLUMN),
  }));
}

/** Returns a test for a CSV row whose cells an unquoted delimiter, as in 329,00, has shifted. */
function createShiftTest(sheet, {headings, rows}, columns) {
  if (sheet.name !== null || headings.length === 0) {
    return () => false;
  }
  // A column that the user mapped needs no heading.
  const cellCount = Math.max(
    headings.length,
    ...Object.values(columns).map(index => index + 1),
  );
  const valueCounts = rows.map(row => row.valueCount).sort((a, b) => a - b);
  const usualValueCount = valueCounts[Math.floor(valueCounts.length / 2)];
  // When the last column is empty, only a longer row than usual shows the shift.
  return ({cells, valueCount}) =>
    cells.length > cellCount ||
    (valueCount > Math.max(cellCount, usualValueCount) &&
      /^\D*\d{1,3}$/.test(cells[columns.price]) &&
      /^\d{2}/.test(cells[columns.price + 1]));
}

/** Returns how to read the rows under one row of headings. */
function describeTable(sheet, {headings, rows}, columns) {
  const getHeading = field => headings[columns[field]] ?? '';
  const getUnit = field =>
    findHeadingUnit(getHeading(field), columns.unit != null);
  return {
    rows,
    getCell: (row, field) => row.cells[columns[field]] ?? '',
    isShifted: createShiftTest(sheet, {headings, rows}, columns),
    sizeHeadings: Object.fromEntries(
      SIZE_FIELDS.map(field => [field, parseSizeHeading(getHeading(field))]),
    ),
    priceHeading: getHeading('price'),
    headingPriceUnit: getUnit('price'),
    headingIncludesTax: detectIncludedTax(getHeading('price'), headings),
    costHeadingPriceUnit: getUnit('costPrice'),
    costsIncludeTax: detectIncludedTax(getHeading('costPrice'), headings),
    hasTileHeading: /tile/i.test(
      getHeading('tilesPerBox') + getHeading('size'),
    ),
  };
}

/** The options describe the first table. A later one follows its own heading where that differs. */
function applyOptions(table, firstTable, options) {
  const hasOwnTax =
    table.headingIncludesTax !== null &&
    table.headingIncludesTax !== firstTable.headingIncludesTax;
  return {
    ...options,
    ...table,
    pricesIncludeTax: hasOwnTax
      ? table.headingIncludesTax
      : options.pricesIncludeTax,
    hasOtherPriceKind:
      isCostHeading(table.priceHeading) !==
      isCostHeading(firstTable.priceHeading),
  };
}

/** Whether a title row says so, as in "All prices include VAT". */
function hasTaxInclusiveTitle(sheet, headerRowNumber) {
  return sheet.rows
    .filter(row => row.rowNumber < headerRowNumber)
    .some(row => detectIncludedTax(row.cells.join(' '), []));
}

function hasMillimetreEvidence({rows, getCell}) {
  return rows.some(row =>
    SIZE_FIELDS.some(field => isMillimetreEvidence(getCell(row, field))),
  );
}

function detectFileCurrency({priceHeading, rows, getCell}) {
  return detectCurrency([
    priceHeading,
    ...rows.slice(0, SAMPLE_ROW_COUNT).map(row => getCell(row, 'price')),
  ]);
}

/**
 * Works out where the products are and what the headings say about them.
 * `requestedOptions` override what is detected.
 *
 * @returns {object} `options`, `fileColumns`, `fileCurrency`, and `tables`: for
 *   each row of headings, its `rows` and the options and headings that apply to them.
 */
export function resolveLayout(sheets, requestedOptions) {
  const sheet = chooseSheet(sheets, requestedOptions.sheetName);
  const headerRowNumber =
    requestedOptions.headerRowNumber ??
    findHeaderRow(sheet.rows).row?.rowNumber ??
    0;
  const [first, ...others] = splitIntoTables(sheet.rows, headerRowNumber);
  const columns = requestedOptions.columns ?? detectColumns(first.headings);
  const firstTable = describeTable(sheet, first, columns);
  const tables = [
    firstTable,
    ...others.map(table =>
      describeTable(
        sheet,
        table,
        mapLaterColumns(table.headings, first.headings, columns),
      ),
    ),
  ];
  checkProductRowCount(tables.reduce((sum, {rows}) => sum + rows.length, 0));

  const options = {
    ...DEFAULT_OPTIONS,
    pricesIncludeTax:
      firstTable.headingIncludesTax ??
      hasTaxInclusiveTitle(sheet, headerRowNumber),
    priceKind: isCostHeading(firstTable.priceHeading) ? 'cost' : 'selling',
    ...requestedOptions,
    sheetName: sheet.name,
    headerRowNumber,
    columns,
  };
  const fileProperties = {
    fileCurrency: detectFileCurrency(firstTable),
    hasMillimetreEvidence: tables.some(hasMillimetreEvidence),
  };

  return {
    options,
    fileColumns: describeColumns(first.headings, first.rows),
    fileCurrency: fileProperties.fileCurrency,
    tables: tables.map(table => ({
      ...applyOptions(table, firstTable, options),
      ...fileProperties,
    })),
  };
}
