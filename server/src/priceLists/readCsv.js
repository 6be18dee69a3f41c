import {isUtf8} from 'node:buffer';
import chardet from 'chardet';
import {CsvError, parse} from 'csv-parse/sync';
import iconv from 'iconv-lite';
import {ApiError} from '../http/ApiError.js';
import {createRow} from './cells.js';
import {findHeaderRow} from './headings.js';
import {checkTableSize, createTooLargeError} from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTER_COUNT = 16_384;

// A spreadsheet can export all of its rows, most of them empty.
const SPREADSHEET_ROW_COUNT = 1_048_576;

// relax_quotes keeps an unclosed opening quote, and the rows up to the next quote, in one cell.
const MERGED_ROWS = /^"[^"]*[\r\n]/;

function createUnreadableError(rowNumber, cause) {
  return new ApiError(
    'priceListUnreadable',
    `Row ${rowNumber} is not valid CSV: ${cause}`,
    {rowNumber},
  );
}

/** With `isSample`, invalid rows are no error. */
function parseRows(text, delimiter, {isSample = false} = {}) {
  const rows = [];
  let rowNumber = 0;
  function collectRow(values) {
    rowNumber++;
    if (!isSample && values.some(value => MERGED_ROWS.test(value))) {
      throw createUnreadableError(rowNumber, 'a quote is not closed');
    }
    const row = createRow(rowNumber, values);
    if (row) {
      rows.push(row);
      checkTableSize(rows.length, row.cells.length);
    } else if (rowNumber > SPREADSHEET_ROW_COUNT) {
      throw createTooLargeError(`over ${SPREADSHEET_ROW_COUNT} lines`);
    }
  }

  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      on_record: collectRow,
      skip_records_with_error: isSample,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw createUnreadableError(rowNumber + 1, error.code);
    }
    throw error;
  }
  return rows;
}

/** Prefers the delimiter that reveals the most headings, then the one that splits the most rows. */
function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_CHARACTER_COUNT);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseRows(sample, delimiter, {isSample: true});
    return {
      delimiter,
      headingCount: findHeaderRow(rows).fieldCount,
      splitRowCount: rows.filter(row => row.cells.length >= 3).length,
    };
  });
  candidates.sort(
    (a, b) =>
      b.headingCount - a.headingCount || b.splitRowCount - a.splitRowCount,
  );
  return candidates[0].delimiter;
}

/** Counts the lines with text outside quotes, which refuses a huge file before the slow decoding. */
function estimateRowCount(content) {
  const unquotedText = content.toString('latin1').replace(/"[^"]*"/g, '');
  return unquotedText.match(/[a-z\d].*/gi)?.length ?? 0;
}

/** @returns {object[]} The non-empty rows, numbered as a spreadsheet shows them. */
export function readCsv(content) {
  checkTableSize(estimateRowCount(content), 0);
  // chardet takes English text in UTF-8 with few accents for Latin-1. Zero bytes mean UTF-16.
  const encoding =
    isUtf8(content) && !content.includes(0) ? 'utf8' : chardet.detect(content);
  const text = iconv.decode(content, encoding);
  return parseRows(text, detectDelimiter(text));
}
