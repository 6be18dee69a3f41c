// Runs in a worker thread with its own database connection, so that neither
// parsing nor a large result set occupies the thread that serves requests.
import {
  closeDatabase,
  openDatabase,
  runInTransaction,
} from '../database/connection.js';
import {ApiError} from '../http/ApiError.js';
import {unwrapQueryError} from '../http/errors.js';
import {lockAccount} from '../records/accountClock.js';
import {RECORD_TYPES} from '../records/recordTypes.js';
import {getSettings} from '../records/settings.js';
import {listRecords} from '../records/storage.js';
import {planImport} from './planImport.js';
import {countRows, describePlan} from './preview.js';
import {readSheets} from './readSheets.js';
import {saveProducts} from './saveProducts.js';
import {getUploadContent} from './uploads.js';

async function planForAccount(connection, userId, sheets, {options, shapes}) {
  const {defaultTaxRate} = await getSettings(connection, userId);
  const existingProducts = await listRecords(
    connection,
    userId,
    RECORD_TYPES.product,
  );
  return planImport(sheets, {
    options: {taxRate: defaultTaxRate, ...options},
    shapes,
    existingProducts,
  });
}

const OPERATIONS = {
  async preview(database, userId, sheets, request) {
    return describePlan(
      sheets,
      await planForAccount(database, userId, sheets, request),
    );
  },

  import(database, userId, sheets, request) {
    return runInTransaction(database, async connection => {
      await lockAccount(connection, userId);
      const plan = await planForAccount(connection, userId, sheets, request);
      if (plan.questions.length > 0) {
        const fields = plan.questions.map(({option}) => `options.${option}`);
        throw new ApiError(
          'priceListHasQuestions',
          `${fields.join(', ')} must be set`,
          {fields},
        );
      }
      await saveProducts(connection, userId, plan);
      return countRows(plan);
    });
  },
};

/** @returns {Promise<{result?: object, apiError?: object}>} An ApiError loses its class between threads. */
export default async function runOperation({
  operation,
  databaseUrl,
  userId,
  request,
}) {
  const database = openDatabase(databaseUrl, {poolSize: 1});
  try {
    const sheets = await readSheets(
      await getUploadContent(database, userId, request.uploadId),
    );
    return {
      result: await OPERATIONS[operation](database, userId, sheets, request),
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return {apiError: error.toJSON()};
    }
    throw unwrapQueryError(error);
  } finally {
    await closeDatabase(database);
  }
}
