import {toWords} from './cells.js';
import {detectColumns, hasRequiredFields, isUnitLabel} from './headings.js';

// A cell such as 600 or "£12.50", which no row of headings holds.
const NUMBER_CELL = /^\P{L}*\d\P{L}*$|\d[.,]\d\d$/u;

const isSameText = (first, second) => toWords(first) === toWords(second);

function isHeaderRow({cells}, firstHeadings) {
  const isRepeated =
    cells.length === firstHeadings.length &&
    cells.every((cell, index) => cell === firstHeadings[index]);
  return (
    isRepeated ||
    (!cells.some(cell => NUMBER_CELL.test(cell)) &&
      hasRequiredFields(detectColumns(cells)))
  );
}

/** A row of units under the headings, such as "mm" and "£ per m²", continues them. */
function mergeUnitRow({headings, rows}) {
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

/**
 * Splits the rows after `headerRowNumber` wherever another row of headings starts.
 *
 * @returns {{headings: (string | number)[], rows: object[]}[]} At least one table.
 */
export function splitIntoTables(sheetRows, headerRowNumber) {
  const firstHeadings =
    sheetRows.find(row => row.rowNumber === headerRowNumber)?.cells ?? [];
  const tables = [{headings: firstHeadings, rows: []}];
  const rows = sheetRows.filter(row => row.rowNumber > headerRowNumber);
  for (const row of rows) {
    if (firstHeadings.length === 0 || !isHeaderRow(row, firstHeadings)) {
      tables.at(-1).rows.push(row);
    } else {
      tables.push({headings: row.cells, rows: []});
    }
  }
  return tables.map(mergeUnitRow);
}

/**
 * Maps the columns of a later table. A heading that the first table has too is
 * read as it is there, since the user may have corrected it.
 */
export function mapLaterColumns(headings, firstHeadings, firstColumns) {
  const columns = Object.fromEntries(
    Object.entries(detectColumns(headings)).filter(
      ([, index]) =>
        !firstHeadings.some(heading => isSameText(heading, headings[index])),
    ),
  );
  for (const [field, firstIndex] of Object.entries(firstColumns)) {
    const isSameHeading = heading =>
      isSameText(heading ?? '', firstHeadings[firstIndex] ?? '');
    // Headings can be empty or occur twice, so the same index is tried first.
    const index = isSameHeading(headings[firstIndex])
      ? firstIndex
      : headings.findIndex(isSameHeading);
    if (firstIndex !== null && index >= 0) {
      columns[field] = index;
    }
  }
  return columns;
}
