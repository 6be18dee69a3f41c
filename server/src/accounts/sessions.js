import {randomBytes} from 'node:crypto';
import {and, eq, sql} from 'drizzle-orm';
import {definePreparedQuery, runInTransaction} from '../database/connection.js';
import {sessions, subscriptions, users} from '../database/schema/accounts.js';
import {DAY_MS, HOUR_MS} from '../units.js';
import {normalizeEmail} from './accounts.js';
import {hashKey, verifySecret} from './secrets.js';

/** How long a session lasts without use, by kind. */
const IDLE_TIMEOUT_MS = {app: 60 * DAY_MS, desktop: 12 * HOUR_MS};
const RENEWAL_INTERVAL_MS = HOUR_MS;

const selectSession = definePreparedQuery('select_session', connection =>
  connection
    .select({
      id: users.id,
      email: users.email,
      subscriptionExpiresAt: subscriptions.expiresAt,
      kind: sessions.kind,
      sessionExpiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(subscriptions, eq(subscriptions.userId, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

function getExpiry(kind) {
  return new Date(Date.now() + IDLE_TIMEOUT_MS[kind]);
}

/** @returns {Promise<string>} The token, of which only a hash is stored. */
export async function createSession(database, userId, kind) {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashKey(token),
    userId,
    kind,
    expiresAt: getExpiry(kind),
  });
  return token;
}

/** @returns {Promise<string | null>} A new token, or null for wrong credentials. */
export async function signIn(database, {email, password}, kind) {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, normalizeEmail(email)));
  if (!(await verifySecret(user?.passwordHash, password))) {
    return null;
  }
  return runInTransaction(database, async connection => {
    // A reset during the verification must not leave a session of the old password.
    const [unchangedUser] = await connection
      .select({id: users.id})
      .from(users)
      .where(
        and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)),
      )
      .for('share');
    return unchangedUser ? createSession(connection, user.id, kind) : null;
  });
}

/**
 * Resolves a token and extends its session.
 *
 * @returns {Promise<{id: string, email: string, subscriptionExpiresAt: Date | null} | null>}
 */
export async function findSessionAccount(database, token, expectedKind) {
  const tokenHash = hashKey(token);
  const [session] = await selectSession(database, {tokenHash});
  if (
    session?.kind !== expectedKind ||
    session.sessionExpiresAt <= new Date()
  ) {
    return null;
  }
  const {kind, sessionExpiresAt, ...account} = session;
  const expiresAt = getExpiry(kind);
  if (expiresAt - sessionExpiresAt > RENEWAL_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({expiresAt})
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return account;
}

export async function revokeSession(database, token) {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashKey(token)));
}
