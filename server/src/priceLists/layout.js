import {ApiError} from '../http/ApiError.js';
import {
  detectColumns,
  findHeaderRow,
  isCostHeading,
  isTaxInclusiveHeading,
  isUnitLabel,
} from './headings.js';
import {checkProductRowCount} from './limits.js';
import {detectCurrency, findPriceUnit} from './prices.js';
import {isMillimetreEvidence, parseSizeHeading} from './sizes.js';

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

/** A row of units under the headings, such as "mm" and "£ per m²", continues them. */
function splitAtHeader(sheetRows, headerRowNumber) {
  const headings =
    sheetRows.find(row => row.rowNumber === headerRowNumber)?.cells ?? [];
  const rows = sheetRows.filter(row => row.rowNumber > headerRowNumber);
  if (!rows[0]?.cells.every(isUnitLabel)) {
    return {headings, rows};
  }
  const [{cells: units}, ...productRows] = rows;
  return {
    headings: headings.map((heading, index) =>
      `${heading} ${units[index] ?? ''}`.trim(),
    ),
    rows: productRows,
  };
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

/** A workbook's cells cannot shift, and a CSV column that the user mapped needs no heading. */
function getExpectedCellCount(sheet, headings, columns) {
  if (sheet.name !== null || headings.length === 0) {
    return Infinity;
  }
  return Math.max(
    headings.length,
    ...Object.values(columns).map(index => index + 1),
  );
}

/**
 * Works out where the products are and what the headings say about them.
 * `requestedOptions` override what is detected.
 */
export function resolveLayout(sheets, requestedOptions) {
  const sheet = chooseSheet(sheets, requestedOptions.sheetName);
  const headerRowNumber =
    requestedOptions.headerRowNumber ??
    findHeaderRow(sheet.rows).row?.rowNumber ??
    0;
  const {headings, rows} = splitAtHeader(sheet.rows, headerRowNumber);
  checkProductRowCount(rows.length);

  const columns = requestedOptions.columns ?? detectColumns(headings);
  const getHeading = field => headings[columns[field]] ?? '';
  const getCell = (row, field) => row.cells[columns[field]] ?? '';
  const options = {
    ...DEFAULT_OPTIONS,
    pricesIncludeTax: isTaxInclusiveHeading(getHeading('price')),
    priceKind: isCostHeading(getHeading('price')) ? 'cost' : 'selling',
    ...requestedOptions,
    sheetName: sheet.name,
    headerRowNumber,
    columns,
  };
  const sizeHeadings = Object.fromEntries(
    SIZE_FIELDS.map(field => [field, parseSizeHeading(getHeading(field))]),
  );

  return {
    ...options,
    options,
    headings,
    rows,
    getCell,
    expectedCellCount: getExpectedCellCount(sheet, headings, columns),
    sizeHeadings,
    hasMillimetreEvidence: rows.some(row =>
      SIZE_FIELDS.some(field => isMillimetreEvidence(getCell(row, field))),
    ),
    headingPriceUnit: findPriceUnit(getHeading('price')),
    costHeadingPriceUnit: findPriceUnit(getHeading('costPrice')),
    costsIncludeTax: isTaxInclusiveHeading(getHeading('costPrice')),
    hasTileHeading: /tile/i.test(
      getHeading('tilesPerBox') + getHeading('size'),
    ),
    fileColumns: describeColumns(headings, rows),
    fileCurrency: detectCurrency([
      getHeading('price'),
      ...rows.slice(0, SAMPLE_ROW_COUNT).map(row => getCell(row, 'price')),
    ]),
  };
}
