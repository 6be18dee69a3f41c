import {ApiError} from '../http/ApiError.js';
import {MEGABYTE} from '../units.js';

export const MAXIMUM_FILE_BYTES = 20 * MEGABYTE;
export const MAXIMUM_EXPANDED_BYTES = 100 * MEGABYTE;
export const MAXIMUM_PRODUCT_ROW_COUNT = 50_000;
export const MAXIMUM_COLUMN_COUNT = 200;

/** The number of leading non-empty rows that can be titles or headings. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function createTooLargeError(excess) {
  return new ApiError(
    'priceListTooLarge',
    `The file has ${excess}; split it into smaller files`,
  );
}

export function checkProductRowCount(rowCount) {
  if (rowCount > MAXIMUM_PRODUCT_ROW_COUNT) {
    throw createTooLargeError(`over ${MAXIMUM_PRODUCT_ROW_COUNT} rows`);
  }
}

/** Stops a reader early, before the heading row is known. */
export function checkTableSize(nonEmptyRowCount, columnCount) {
  checkProductRowCount(nonEmptyRowCount - HEADER_SEARCH_ROW_COUNT);
  if (columnCount > MAXIMUM_COLUMN_COUNT) {
    throw createTooLargeError(`over ${MAXIMUM_COLUMN_COUNT} columns`);
  }
}
