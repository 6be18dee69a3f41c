import {and, eq, gt, sql} from 'drizzle-orm';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {rateLimitCounters} from '../database/schema/accounts.js';
import {ApiError} from '../http/ApiError.js';
import {HOUR_MS, MINUTE_MS} from '../units.js';
import {normalizeEmail} from './accounts.js';
import {hashKey} from './secrets.js';

/** An express-rate-limit store in PostgreSQL, so that all instances share its counters. */
function createCounterStore(database, prefix, windowMs) {
  const {keyHash, hitCount, expiresAt} = rateLimitCounters;
  const getKeyHash = key => hashKey(`${prefix}:${key}`);
  return {
    prefix,

    async increment(key) {
      const isExpired = sql`${expiresAt} <= ${new Date()}`;
      const [counter] = await database
        .insert(rateLimitCounters)
        .values({
          keyHash: getKeyHash(key),
          hitCount: 1,
          expiresAt: new Date(Date.now() + windowMs),
        })
        .onConflictDoUpdate({
          target: keyHash,
          set: {
            hitCount: sql`case when ${isExpired} then 1 else ${hitCount} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
          },
        })
        .returning({totalHits: hitCount, resetTime: expiresAt});
      return counter;
    },

    async decrement(key) {
      await database
        .update(rateLimitCounters)
        .set({hitCount: sql`${hitCount} - 1`})
        .where(and(eq(keyHash, getKeyHash(key)), gt(hitCount, 0)));
    },

    async resetKey(key) {
      await database
        .delete(rateLimitCounters)
        .where(eq(keyHash, getKeyHash(key)));
    },
  };
}

function rejectRequest(request, response, next) {
  const retryAfterSeconds = Math.max(
    1,
    Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000),
  );
  response.set('Retry-After', String(retryAfterSeconds));
  next(new ApiError('rateLimited', 'Too many attempts', {retryAfterSeconds}));
}

const getEmailKey = request => normalizeEmail(request.body.email);
const getIpKey = request => ipKeyGenerator(request.ip);

/** Returns the middleware that limits sign-in and password reset, by IP address and by e-mail address. */
export function createRateLimits(database) {
  function createLimit(prefix, limit, windowMs, keyGenerator) {
    const store = createCounterStore(database, prefix, windowMs);
    const middleware = rateLimit({
      limit,
      windowMs,
      keyGenerator,
      store,
      legacyHeaders: false,
      handler: rejectRequest,
    });
    return {store, middleware};
  }

  const signInByIp = createLimit('signInByIp', 100, 15 * MINUTE_MS, getIpKey);
  const signInByEmail = createLimit(
    'signInByEmail',
    10,
    15 * MINUTE_MS,
    getEmailKey,
  );
  const resetByIp = createLimit('resetByIp', 50, HOUR_MS, getIpKey);
  const resetByEmail = createLimit('resetByEmail', 5, HOUR_MS, getEmailKey);

  return {
    limitSignIn: [signInByIp.middleware, signInByEmail.middleware],
    limitResetRequest: [resetByIp.middleware, resetByEmail.middleware],
    limitResetConfirmation: [signInByIp.middleware],

    /** Only failures count: a success refunds its attempt and unlocks the account. */
    async recordSuccessfulSignIn(request) {
      await signInByIp.store.decrement(getIpKey(request));
      await signInByEmail.store.resetKey(getEmailKey(request));
    },
  };
}
