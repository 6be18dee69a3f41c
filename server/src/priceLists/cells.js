/**
 * A cell is trimmed text, or a number from a workbook. A row is
 * `{rowNumber, cells, valueCount}`, where `cells` has no trailing empty cell
 * and `valueCount` counts those too.
 */

// Well over every field's limit. It bounds the time that a pattern spends on a cell.
const MAXIMUM_CELL_LENGTH = 1000;

// Soft hyphen, zero-width space, direction marks, word joiner and byte-order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

function cleanCell(value) {
  if (Number.isFinite(value)) {
    // Spreadsheets show 15 digits, which hides the binary error of a formula.
    return Number(value.toPrecision(15));
  }
  if (value instanceof Date) {
    return value.toJSON() ?? '';
  }
  const text = String(value ?? '')
    .slice(0, MAXIMUM_CELL_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize('NFC');
  // ="00123" is how a CSV export protects leading zeros from Excel.
  return /^="(.*)"$/.exec(text)?.[1] ?? text;
}

/** @returns {object | null} Null for an empty row. */
export function createRow(rowNumber, values) {
  const cells = values.map(cleanCell);
  cells.length = cells.findLastIndex(cell => cell !== '') + 1;
  return cells.length > 0
    ? {rowNumber, cells, valueCount: values.length}
    : null;
}

/** Lower-case words without accents or punctuation: "Price/m² (£)" becomes "price m2". */
export function toWords(cell) {
  return String(cell)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, ' ')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Stops the reading of one row. `reason` is a `PriceListSkipReason`. */
export class RowError extends Error {
  name = 'RowError';

  constructor(reason, value) {
    super(`${reason}: ${value}`);
    this.reason = reason;
    this.value = value === undefined ? undefined : String(value).slice(0, 200);
  }
}

/** Stops the reading of one row until `option` is set. */
export class RowQuestion extends RowError {
  constructor(option, value) {
    super('needsAnswer', value);
    this.option = option;
  }
}
