import {randomInt} from 'node:crypto';
import {and, eq, gt, inArray, sql} from 'drizzle-orm';
import {runInTransaction} from '../database/connection.js';
import {resetCodes, sessions, users} from '../database/schema/accounts.js';
import {DAY_MS, MINUTE_MS} from '../units.js';
import {findAccount, normalizeEmail} from './accounts.js';
import {hashSecret, verifySecret} from './secrets.js';
import {createSession} from './sessions.js';

const CODE_DIGIT_COUNT = 8;
const MAXIMUM_ATTEMPT_COUNT = 5;
const RESET_CODE_LIFETIME_MINUTES = 15;
const WELCOME_CODE_LIFETIME_DAYS = 3;

async function generateCode() {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0',
  );
  return {code, codeHash: await hashSecret(code)};
}

async function storeCode(database, userId, codeHash, lifetimeMs) {
  const values = {
    codeHash,
    remainingAttempts: MAXIMUM_ATTEMPT_COUNT,
    expiresAt: new Date(Date.now() + lifetimeMs),
  };
  await database
    .insert(resetCodes)
    .values({userId, ...values})
    .onConflictDoUpdate({target: resetCodes.userId, set: values});
}

export async function sendWelcomeCode({database, mailer}, account) {
  const {code, codeHash} = await generateCode();
  await storeCode(
    database,
    account.id,
    codeHash,
    WELCOME_CODE_LIFETIME_DAYS * DAY_MS,
  );
  await mailer.sendMail({
    to: account.email,
    subject: 'Welcome to Plumbline',
    text: [
      'Your Plumbline account is ready. Your code is:',
      code,
      'Open Plumbline on your tablet, tap "Set up your account", and choose your password.',
      `The code works for ${WELCOME_CODE_LIFETIME_DAYS} days. After that, ask for a new one on the same screen.`,
    ].join('\n\n'),
  });
}

/**
 * Mails a code if the account exists. The slow steps do not reveal whether it
 * does: the hash is always computed, and the delivery is not awaited.
 */
export async function requestPasswordReset({database, mailer, logger}, email) {
  const {code, codeHash} = await generateCode();
  const account = await findAccount(database, email);
  if (!account) {
    return;
  }
  await storeCode(
    database,
    account.id,
    codeHash,
    RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  mailer
    .sendMail({
      to: account.email,
      subject: 'Reset your Plumbline password',
      text: [
        'Enter this code in Plumbline to choose a new password:',
        code,
        `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this message and your password stays the same.`,
      ].join('\n\n'),
    })
    .catch(error =>
      logger.error({err: error, userId: account.id}, 'Reset mail failed'),
    );
}

/** Counts the attempt before the code is checked, so parallel guesses share the limit. */
async function consumeAttempt(database, email) {
  const userIds = database
    .select({id: users.id})
    .from(users)
    .where(eq(users.email, normalizeEmail(email)));
  const [resetCode] = await database
    .update(resetCodes)
    .set({remainingAttempts: sql`${resetCodes.remainingAttempts} - 1`})
    .where(
      and(
        inArray(resetCodes.userId, userIds),
        gt(resetCodes.remainingAttempts, 0),
        gt(resetCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  return resetCode;
}

/**
 * Sets the password and revokes every session.
 *
 * @returns {Promise<string | null>} A new token, or null for an invalid code.
 */
export async function confirmPasswordReset(database, {email, code, password}) {
  const resetCode = await consumeAttempt(database, email);
  if (!(await verifySecret(resetCode?.codeHash, code.replace(/\s/g, '')))) {
    return null;
  }
  const {userId, codeHash} = resetCode;
  const passwordHash = await hashSecret(password);
  return runInTransaction(database, async connection => {
    const {rowCount} = await connection
      .delete(resetCodes)
      .where(
        and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)),
      );
    if (rowCount === 0) {
      return null;
    }
    await connection
      .update(users)
      .set({passwordHash})
      .where(eq(users.id, userId));
    await connection.delete(sessions).where(eq(sessions.userId, userId));
    return createSession(connection, userId, 'app');
  });
}
