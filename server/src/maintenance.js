import {lt} from 'drizzle-orm';
import {
  rateLimitCounters,
  resetCodes,
  sessions,
} from './database/schema/accounts.js';
import {priceListUploads} from './database/schema/files.js';
import {deleteUnusedTextures} from './images/imageFiles.js';
import {HOUR_MS} from './units.js';

const EXPIRING_TABLES = [
  sessions,
  resetCodes,
  rateLimitCounters,
  priceListUploads,
];

/** Deletes expired rows and unused textures. Instances can run it concurrently. */
export async function runMaintenance({config, database}) {
  for (const table of EXPIRING_TABLES) {
    await database.delete(table).where(lt(table.expiresAt, new Date()));
  }
  await deleteUnusedTextures(database, config.imageDirectory);
}

/** @returns {() => Promise<void>} Cancels the schedule and waits for a run in progress. */
export function scheduleMaintenance(dependencies) {
  let latestRun = Promise.resolve();
  const timer = setInterval(() => {
    latestRun = runMaintenance(dependencies).catch(error =>
      dependencies.logger.error({err: error}, 'Maintenance failed'),
    );
  }, HOUR_MS);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
