import {and, eq, sql} from 'drizzle-orm';
import {users} from '../database/schema/accounts.js';
import {quoteNumbers} from '../database/schema/records.js';

/**
 * Gives a project the account's next quote number, unless it has one. Numbers
 * are never reused. The caller holds the account's lock.
 */
export async function assignQuoteNumber(connection, userId, projectId) {
  const isProjectRow = and(
    eq(quoteNumbers.userId, userId),
    eq(quoteNumbers.projectId, projectId),
  );
  if ((await connection.$count(quoteNumbers, isProjectRow)) > 0) {
    return;
  }
  const [{quoteNumber}] = await connection
    .update(users)
    .set({lastQuoteNumber: sql`${users.lastQuoteNumber} + 1`})
    .where(eq(users.id, userId))
    .returning({quoteNumber: users.lastQuoteNumber});
  await connection
    .insert(quoteNumbers)
    .values({userId, projectId, quoteNumber});
}
