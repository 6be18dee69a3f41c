import {ApiError} from '../http/ApiError.js';
import {readCsv} from './readCsv.js';
import {readWorkbook} from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';

/**
 * Reads a CSV or XLSX file, which it tells apart by content.
 *
 * @returns {Promise<{name: string | null, rows: object[]}[]>} The sheets with
 *   rows. A CSV file is one sheet without a name.
 */
export async function readSheets(content) {
  const isWorkbook = content.toString('hex', 0, 4) === ZIP_SIGNATURE;
  const sheets = isWorkbook
    ? await readWorkbook(content)
    : [{name: null, rows: readCsv(content)}];
  const sheetsWithRows = sheets.filter(sheet => sheet.rows.length > 0);
  if (sheetsWithRows.length === 0) {
    throw new ApiError('priceListEmpty', 'The file has no rows');
  }
  return sheetsWithRows;
}
