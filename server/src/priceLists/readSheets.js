import {ApiError} from '../http/ApiError.js';
import {readCsv} from './readCsv.js';
import {readWorkbook} from './readWorkbook.js';

const SIGNATURE_BYTE_COUNT = 512;
const ZIP_SIGNATURE = 'PK\x03\x04';

// PDF, HTML or XML, or the padding of a binary format such as XLS.
const UNSUPPORTED_SIGNATURE = /^\s*(%PDF|<[?!]?[a-z])|\0\0\0/i;

/**
 * Reads a CSV or XLSX file, which it tells apart by content.
 *
 * @returns {Promise<{name: string | null, rows: object[]}[]>} The sheets with
 *   rows. A CSV file is one sheet without a name.
 */
export async function readSheets(content) {
  const signature = content.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  const isWorkbook = signature.startsWith(ZIP_SIGNATURE);
  if (!isWorkbook && UNSUPPORTED_SIGNATURE.test(signature)) {
    throw new ApiError(
      'priceListUnsupported',
      'The file is neither CSV nor XLSX; save it in one of these formats',
    );
  }
  const sheets = isWorkbook
    ? await readWorkbook(content)
    : [{name: null, rows: readCsv(content)}];
  const sheetsWithRows = sheets.filter(sheet => sheet.rows.length > 0);
  if (sheetsWithRows.length === 0) {
    throw new ApiError('priceListEmpty', 'The file has no rows');
  }
  return sheetsWithRows;
}
