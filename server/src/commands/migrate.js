import {migrateDatabase} from '../database/connection.js';
import {runCommand, runWithDatabase} from './runCommand.js';

await runCommand(async () => {
  await runWithDatabase(migrateDatabase);
  console.log('The database is up to date.');
});
