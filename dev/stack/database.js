import {Client, escapeIdentifier} from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/plumbline_dev';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL or its local default, optionally for another database on that server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

async function runQuery(connectionString, sql) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, buildSql) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return runQuery(url.href, buildSql(escapeIdentifier(databaseName)));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await runMaintenanceQuery(databaseUrl, name => `create database ${name}`);
  }
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceQuery(
    databaseUrl,
    name => `drop database if exists ${name} with (force)`,
  );
}
