import {Piscina} from 'piscina';
import {ApiError} from '../http/ApiError.js';
import {MINUTE_MS} from '../units.js';
import {createTooLargeError} from './limits.js';

const MAXIMUM_THREAD_COUNT = 2;
const MAXIMUM_QUEUE_LENGTH = 8;
const MAXIMUM_HEAP_MEGABYTES = 1024;
// Parsing allocates many short-lived objects; the default size spends more time collecting them.
const YOUNG_GENERATION_MEGABYTES = 192;
const OPERATION_TIMEOUT_MS = MINUTE_MS;

/** Threads start on first use and stop when idle. */
export function createPriceListWorkers({databaseUrl}) {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAXIMUM_THREAD_COUNT,
    idleTimeout: 5 * MINUTE_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: MAXIMUM_HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    },
  });

  function convertPoolError(error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw createTooLargeError('more content than fits in memory');
    }
    if (error.name === 'AbortError') {
      throw new ApiError(
        'serviceUnavailable',
        `The price list was not processed within ${OPERATION_TIMEOUT_MS} ms`,
      );
    }
    throw error;
  }

  return {
    /** @param {'preview' | 'import'} operation */
    async runOperation(operation, userId, request) {
      if (pool.queueSize >= MAXIMUM_QUEUE_LENGTH) {
        throw new ApiError(
          'serviceUnavailable',
          'Too many price lists are in progress',
        );
      }
      const {result, apiError} = await pool
        .run(
          {operation, databaseUrl, userId, request},
          {signal: AbortSignal.timeout(OPERATION_TIMEOUT_MS)},
        )
        .catch(convertPoolError);
      if (apiError) {
        const {code, message, ...details} = apiError;
        throw new ApiError(code, message, details);
      }
      return result;
    },

    close: () => pool.destroy(),
  };
}
