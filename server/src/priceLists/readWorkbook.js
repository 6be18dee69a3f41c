import {unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {ApiError} from '../http/ApiError.js';
import {MEGABYTE} from '../units.js';
import {createRow} from './cells.js';
import {
  checkTableSize,
  createTooLargeError,
  MAXIMUM_EXPANDED_BYTES,
} from './limits.js';

// The reader allocates the whole rectangle up to a sheet's last cell with a value.
const MAXIMUM_CELL_COUNT = 20_000_000;
const CELL_WITH_CONTENT = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^<>/]*>/g;

/** Inflates the XML parts. fflate allocates only their declared sizes, which are checked first. */
function extractXmlParts(content) {
  let expandedBytes = 0;
  return unzipSync(content, {
    filter({name, size, originalSize}) {
      if (!/\.(xml|rels)$/.test(name)) {
        return false;
      }
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAXIMUM_EXPANDED_BYTES) {
        throw createTooLargeError(
          `over ${MAXIMUM_EXPANDED_BYTES / MEGABYTE} MB of expanded content`,
        );
      }
      return true;
    },
  });
}

function getColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** Refuses an oversized sheet from its cell references, before the slow full parse. */
function checkSheetSize(xmlBytes) {
  const rowNumbers = new Set();
  let columnCount = 0;
  for (const [, letters, rowNumber] of new TextDecoder()
    .decode(xmlBytes)
    .matchAll(CELL_WITH_CONTENT)) {
    rowNumbers.add(rowNumber);
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    checkTableSize(rowNumbers.size, columnCount);
    if (rowNumber * columnCount > MAXIMUM_CELL_COUNT) {
      throw createTooLargeError(
        `a value as far out as cell ${letters}${rowNumber}`,
      );
    }
  }
}

async function parseWorkbook(content) {
  const parts = extractXmlParts(content);
  if (!parts['xl/workbook.xml']) {
    throw new ApiError(
      'priceListUnsupported',
      'The archive is not an XLSX workbook; save it as XLSX or CSV',
    );
  }
  Object.keys(parts)
    .filter(name => name.startsWith('xl/worksheets/'))
    .forEach(name => checkSheetSize(parts[name]));
  // The reader inflates without a limit, so it receives only the checked parts.
  return readExcelFile(Buffer.from(zipSync(parts, {level: 0})));
}

/** @returns {Promise<{name: string, rows: object[]}[]>} */
export async function readWorkbook(content) {
  const sheets = await parseWorkbook(content).catch(error => {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'priceListUnreadable',
          `The workbook is damaged: ${error.message}`,
        );
  });
  return sheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data
      .map((values, index) => createRow(index + 1, values))
      .filter(Boolean),
  }));
}
