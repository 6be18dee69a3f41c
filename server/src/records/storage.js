import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../database/connection.js';
import {recordVersions} from '../database/schema/records.js';
import {RECORD_TYPES} from './recordTypes.js';

/** The `deviceId` of versions that the server writes itself. */
export const SERVER_DEVICE_ID = 'server';

const STAMP_COLUMNS = {
  clientModifiedAt: recordVersions.clientModifiedAt,
  deviceId: recordVersions.deviceId,
  serverCommittedAt: recordVersions.serverCommittedAt,
  isDeleted: recordVersions.isDeleted,
};

function toPlaceholders(columns) {
  return Object.fromEntries(
    Object.keys(columns).map(name => [name, sql.placeholder(name)]),
  );
}

function buildVersionUpsert(connection, type) {
  const {userId, id, projectId} = recordVersions;
  const set = toPlaceholders({projectId, ...STAMP_COLUMNS});
  return connection
    .insert(recordVersions)
    .values({...toPlaceholders({userId, id}), type, ...set})
    .onConflictDoUpdate({target: [userId, id, recordVersions.type], set});
}

/** Writes the version and the fields in one round trip. */
function buildRecordUpsert(connection, {name, table, fieldColumns}) {
  const {id, ...columns} = fieldColumns;
  const set = toPlaceholders(columns);
  return connection
    .with(connection.$with('version').as(buildVersionUpsert(connection, name)))
    .insert(table)
    .values({...toPlaceholders({userId: table.userId, id}), ...set})
    .onConflictDoUpdate({target: [table.userId, id], set})
    .returning(fieldColumns);
}

const upsertVersion = definePreparedQuery('upsert_version', connection =>
  buildVersionUpsert(connection, sql.placeholder('type')),
);

const upsertRecordByType = new Map(
  Object.values(RECORD_TYPES).map(recordType => [
    recordType.name,
    definePreparedQuery(`upsert_${recordType.name}`, connection =>
      buildRecordUpsert(connection, recordType),
    ),
  ]),
);

const selectVersions = definePreparedQuery('select_versions', connection =>
  connection
    .select()
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.userId, sql.placeholder('userId')),
        sql`${recordVersions.id} = any(${sql.placeholder('ids')})`,
      ),
    ),
);

/**
 * Reads the versions of `ids` in one query.
 *
 * @returns {Promise<(typeName: string, id: string) => object | undefined>} A lookup function.
 */
export async function loadVersions(connection, userId, ids) {
  const versions = await selectVersions(connection, {
    userId,
    ids: ids.filter(Boolean),
  });
  return (typeName, id) =>
    versions.find(version => version.type === typeName && version.id === id);
}

export async function saveVersion(connection, version) {
  await upsertVersion(connection, version);
}

/** Writes the fields and the version of a live record, and returns it as stored. */
export async function saveRecord(connection, userId, recordType, record) {
  const {clientModifiedAt, deviceId, serverCommittedAt} = record;
  const stamp = {
    clientModifiedAt,
    deviceId,
    serverCommittedAt,
    isDeleted: false,
  };
  const values = {userId, projectId: null, ...stamp};
  for (const name of Object.keys(recordType.fieldColumns)) {
    values[name] = record[name] ?? null;
  }
  const [fields] = await upsertRecordByType.get(recordType.name)(
    connection,
    values,
  );
  return {...fields, ...stamp};
}

export function matchRecord(table, userId, id) {
  return and(eq(table.userId, userId), eq(table.id, id));
}

export function toTombstone({
  id,
  projectId,
  clientModifiedAt,
  deviceId,
  serverCommittedAt,
}) {
  return {
    id,
    projectId,
    clientModifiedAt,
    deviceId,
    serverCommittedAt,
    isDeleted: true,
  };
}

/** Returns the tombstone of `version`, or the live record with its stamp and `fields`. */
export function toRecord(version, fields) {
  const {clientModifiedAt, deviceId, serverCommittedAt, isDeleted} = version;
  return isDeleted
    ? toTombstone(version)
    : {...fields, clientModifiedAt, deviceId, serverCommittedAt, isDeleted};
}

export async function readVersion(connection, version) {
  const {table, fieldColumns} = RECORD_TYPES[version.type];
  const [fields] = await connection
    .select(fieldColumns)
    .from(table)
    .where(matchRecord(table, version.userId, version.id));
  return toRecord(version, fields);
}

/** Returns all of the account's live records of one type. */
export async function listRecords(
  connection,
  userId,
  {name, table, fieldColumns},
) {
  // Not a join: until the tables are analysed after a large import, PostgreSQL
  // expects one row for the account and chooses a quadratic nested loop.
  const versions = await connection
    .select()
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.userId, userId),
        eq(recordVersions.type, name),
        eq(recordVersions.isDeleted, false),
      ),
    );
  const rows = await connection
    .select(fieldColumns)
    .from(table)
    .where(eq(table.userId, userId));
  const fieldsById = new Map(rows.map(row => [row.id, row]));
  return versions.map(version => toRecord(version, fieldsById.get(version.id)));
}
