import {sql} from 'drizzle-orm';
import {vi} from 'vitest';
import {runInTransaction} from '../../src/database/connection.js';

/**
 * Runs `operation` in a transaction that stays open until `commit` is called.
 * `waitUntilBlocking` resolves once another connection waits for its locks.
 */
export async function holdTransaction(database, operation) {
  let release;
  let completion;
  const backendPid = await new Promise((resolve, reject) => {
    completion = runInTransaction(database, async connection => {
      await operation(connection);
      const {rows} = await connection.execute(
        sql`select pg_backend_pid() as pid`,
      );
      await new Promise(resolveRelease => {
        release = resolveRelease;
        resolve(rows[0].pid);
      });
    }).catch(reject);
  });

  async function isBlocking() {
    const {rowCount} = await database.execute(
      sql`select 1 from pg_stat_activity where ${backendPid} = any(pg_blocking_pids(pid))`,
    );
    return rowCount > 0;
  }

  return {
    waitUntilBlocking: () => vi.waitUntil(isBlocking, {timeout: 20_000}),
    commit() {
      release();
      return completion;
    },
  };
}
