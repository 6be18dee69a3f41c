import {fileURLToPath} from 'node:url';
import {sql} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {MINUTE_MS} from '../units.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const MIGRATION_LOCK_KEY = 1;
const CONNECTION_TIMEOUT_MS = 5000;

const connectionsByClient = new WeakMap();

function wrapClient(client) {
  return drizzle({client, casing: 'snake_case'});
}

/** Returns a Drizzle instance over a connection pool. */
export function openDatabase(databaseUrl, {poolSize = 10, logger} = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases an account's lock when the instance that holds it stops responding.
    idle_in_transaction_session_timeout: MINUTE_MS,
  });
  // Without listeners, a dropped connection terminates the process. The pool
  // replaces the client, and a query in progress rejects.
  const logError = error =>
    logger?.warn({err: error}, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return wrapClient(pool);
}

export function closeDatabase(database) {
  return database.$client.end();
}

/** Calls `operation` with a Drizzle instance that is bound to one pooled client. */
async function runOnConnection(database, operation) {
  const client = await database.$client.connect();
  if (!connectionsByClient.has(client)) {
    connectionsByClient.set(client, wrapClient(client));
  }
  try {
    return await operation(connectionsByClient.get(client));
  } finally {
    client.release();
  }
}

/**
 * Runs `operation(connection)` in a transaction. Unlike Drizzle's transaction
 * object, `connection` outlives the transaction, so prepared queries are reused.
 */
export function runInTransaction(database, operation, transactionConfig) {
  return runOnConnection(database, connection =>
    connection.transaction(() => operation(connection), transactionConfig),
  );
}

/**
 * Defines a query that is built and planned once for each connection.
 *
 * @param {string} name The statement name, unique in this server.
 * @param {(connection) => object} buildQuery Uses `sql.placeholder` for its values.
 * @returns {(connection, values: object) => Promise<object[]>}
 */
export function definePreparedQuery(name, buildQuery) {
  const queriesByConnection = new WeakMap();
  return (connection, values) => {
    if (!queriesByConnection.has(connection)) {
      queriesByConnection.set(connection, buildQuery(connection).prepare(name));
    }
    return queriesByConnection.get(connection).execute(values);
  };
}

/** Applies pending migrations. Concurrent calls run one after another. */
export function migrateDatabase(database) {
  return runOnConnection(database, async connection => {
    await connection.execute(
      sql`select pg_advisory_lock(${MIGRATION_LOCK_KEY})`,
    );
    try {
      await migrate(connection, {migrationsFolder: MIGRATIONS_DIRECTORY});
    } finally {
      await connection.execute(
        sql`select pg_advisory_unlock(${MIGRATION_LOCK_KEY})`,
      );
    }
  });
}
