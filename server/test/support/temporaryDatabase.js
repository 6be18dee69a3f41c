import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {closeDatabase, migrateDatabase, openDatabase} from '../../src/index.js';

const ADMINISTRATION_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/postgres';

async function runAdministrationQuery(query) {
  const client = new pg.Client(ADMINISTRATION_URL);
  await client.connect();
  await client.query(query).finally(() => client.end());
}

/** Creates a migrated database beside the one in DATABASE_URL, which it leaves unchanged. */
export async function createTemporaryDatabase() {
  const name = `plumbline_server_${randomBytes(6).toString('hex')}`;
  await runAdministrationQuery(`create database ${name}`);
  const url = new URL(ADMINISTRATION_URL);
  url.pathname = name;
  const database = openDatabase(url.href);
  await migrateDatabase(database).finally(() => closeDatabase(database));
  return {
    url: url.href,
    drop: () => runAdministrationQuery(`drop database ${name} with (force)`),
  };
}
