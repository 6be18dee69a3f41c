import {eq, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../database/connection.js';
import {accountClocks} from '../database/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';

const advanceClock = definePreparedQuery('advance_clock', connection =>
  connection
    .update(accountClocks)
    .set({
      lastCommittedAt: sql`greatest(${accountClocks.lastCommittedAt} + 1, ${sql.placeholder('now')}) + ${sql.placeholder('count')} - 1`,
    })
    .where(eq(accountClocks.userId, sql.placeholder('userId')))
    .returning({lastCommittedAt: accountClocks.lastCommittedAt}),
);

/**
 * Reserves `count` consecutive values of `serverCommittedAt` and returns the first.
 *
 * The account's clock row stays locked until the transaction ends, so timestamp
 * order equals commit order and a sync cursor never passes an uncommitted record.
 */
export async function reserveTimestamps(connection, userId, count) {
  const [clock] = await advanceClock(connection, {
    userId,
    count,
    now: Date.now(),
  });
  if (!clock) {
    throw new ApiError('unauthorized', `Account ${userId} was deleted`);
  }
  return clock.lastCommittedAt - count + 1;
}

/** Waits for the account's other writers, excludes them, and returns one reserved timestamp. */
export function lockAccount(connection, userId) {
  return reserveTimestamps(connection, userId, 1);
}
