import {readVariables} from '../config.js';
import {closeDatabase, openDatabase} from '../database/connection.js';
import {unwrapQueryError} from '../http/errors.js';

/** Runs `command`; a failure prints its message and sets exit status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (thrownError) {
    const error = unwrapQueryError(thrownError);
    // A refused connection is an AggregateError, whose own message is empty.
    console.error(error.errors?.[0].message ?? error.message);
    process.exitCode = 1;
  }
}

/** Calls `operation` with the database at DATABASE_URL, then closes it. */
export async function runWithDatabase(operation) {
  const {DATABASE_URL} = readVariables(process.env, ['DATABASE_URL']);
  const database = openDatabase(DATABASE_URL);
  try {
    await operation(database);
  } finally {
    await closeDatabase(database);
  }
}
