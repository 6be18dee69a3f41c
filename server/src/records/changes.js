import {and, eq, gt, sql} from 'drizzle-orm';
import {definePreparedQuery, runInTransaction} from '../database/connection.js';
import {recordVersions} from '../database/schema/records.js';
import {RECORD_TYPES} from './recordTypes.js';
import {toRecord} from './storage.js';

const SNAPSHOT = {isolationLevel: 'repeatable read', accessMode: 'read only'};

const selectVersionsSince = definePreparedQuery(
  'select_versions_since',
  connection =>
    connection
      .select()
      .from(recordVersions)
      .where(
        and(
          eq(recordVersions.userId, sql.placeholder('userId')),
          gt(recordVersions.serverCommittedAt, sql.placeholder('since')),
          // Matches the predicate of the index record_versions_commit_order.
          sql`${recordVersions.serverCommittedAt} > 0`,
        ),
      )
      .orderBy(recordVersions.serverCommittedAt)
      .limit(sql.placeholder('limit')),
);

/** @returns {Promise<Map<string, object>>} The fields of the live `versions`, by "type:id". */
async function loadFields(connection, userId, versions) {
  const fieldsByKey = new Map();
  for (const {name, table, fieldColumns} of Object.values(RECORD_TYPES)) {
    const ids = versions
      .filter(version => version.type === name && !version.isDeleted)
      .map(version => version.id);
    if (ids.length === 0) {
      continue;
    }
    const rows = await connection
      .select(fieldColumns)
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          sql`${table.id} = any(${sql.param(ids)})`,
        ),
      );
    rows.forEach(row => fieldsByKey.set(`${name}:${row.id}`, row));
  }
  return fieldsByKey;
}

function toChange(version, fieldsByKey) {
  const {type, id} = version;
  return {type, record: toRecord(version, fieldsByKey.get(`${type}:${id}`))};
}

/** Returns one page of the records committed after `since`, read from one snapshot. */
export function getChanges(database, userId, {since, limit}) {
  return runInTransaction(
    database,
    async connection => {
      const candidates = await selectVersionsSince(connection, {
        userId,
        since,
        limit: limit + 1,
      });
      const versions = candidates.slice(0, limit);
      const fieldsByKey = await loadFields(connection, userId, versions);
      return {
        changes: versions.map(version => toChange(version, fieldsByKey)),
        cursor: versions.at(-1)?.serverCommittedAt ?? since,
        hasMore: candidates.length > limit,
        serverTime: Date.now(),
      };
    },
    SNAPSHOT,
  );
}
