import {subscriptions} from '../database/schema/accounts.js';
import {HOUR_MS} from '../units.js';

const GRACE_PERIOD_MS = 72 * HOUR_MS;

/** @param {Date} expiresAt */
export async function setSubscription(database, userId, expiresAt) {
  await database
    .insert(subscriptions)
    .values({userId, expiresAt})
    .onConflictDoUpdate({target: subscriptions.userId, set: {expiresAt}});
}

/** @param {Date | null} expiresAt Null for an account that never subscribed. */
export function describeSubscription(expiresAt) {
  const serverTime = Date.now();
  return {
    status:
      expiresAt !== null && serverTime < expiresAt.getTime()
        ? 'active'
        : 'expired',
    expiresAt: expiresAt?.toISOString() ?? null,
    serverTime,
  };
}

/** @param {Date | null} expiresAt */
export function canWrite(expiresAt) {
  return (
    expiresAt !== null && Date.now() <= expiresAt.getTime() + GRACE_PERIOD_MS
  );
}
