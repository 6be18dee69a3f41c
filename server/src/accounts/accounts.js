import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {runInTransaction} from '../database/connection.js';
import {accountClocks, users} from '../database/schema/accounts.js';
import {projects} from '../database/schema/records.js';
import {removeAccountFiles} from '../images/fileStore.js';
import {lockAccount} from '../records/accountClock.js';
import {RECORD_TYPES} from '../records/recordTypes.js';
import {saveRecord, SERVER_DEVICE_ID} from '../records/storage.js';
import {hashSecret} from './secrets.js';
import {setSubscription} from './subscriptions.js';

const DEFAULT_SETTINGS = {
  companyAddress: '',
  companyContact: '',
  currency: 'GBP',
  defaultTaxRate: 20,
  defaultWastePct: 10,
  quoteTerms: '',
  quoteValidityDays: 30,
  units: 'mm',
};

const MAXIMUM_COMPANY_NAME_LENGTH = 120;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** @returns {Promise<{id: string, email: string} | null>} */
export async function findAccount(database, email) {
  const [account] = await database
    .select({id: users.id, email: users.email})
    .from(users)
    .where(eq(users.email, normalizeEmail(email)));
  return account ?? null;
}

/** Creates an account with default settings. Without `password`, its owner sets one by reset. */
export async function createAccount(
  database,
  {id, email, password, companyName = '', subscriptionExpiresAt},
) {
  const normalizedEmail = normalizeEmail(email);
  if (
    !z.email({pattern: z.regexes.html5Email}).safeParse(normalizedEmail).success
  ) {
    throw new Error(`email must be an e-mail address, received "${email}"`);
  }
  if (companyName.length > MAXIMUM_COMPANY_NAME_LENGTH) {
    throw new Error(
      `companyName must be at most ${MAXIMUM_COMPANY_NAME_LENGTH} characters, received ${companyName.length}`,
    );
  }
  const passwordHash = password ? await hashSecret(password) : null;
  return runInTransaction(database, async connection => {
    const [account] = await connection
      .insert(users)
      .values({id, email: normalizedEmail, passwordHash})
      .onConflictDoNothing({target: users.email})
      .returning({id: users.id, email: users.email});
    if (!account) {
      throw new Error(
        `An account with the e-mail address ${normalizedEmail} exists`,
      );
    }
    await connection.insert(accountClocks).values({userId: account.id});
    await saveRecord(connection, account.id, RECORD_TYPES.userSettings, {
      ...DEFAULT_SETTINGS,
      id: account.id,
      companyName,
      clientModifiedAt: 0,
      deviceId: SERVER_DEVICE_ID,
      serverCommittedAt: await lockAccount(connection, account.id),
    });
    if (subscriptionExpiresAt) {
      await setSubscription(connection, account.id, subscriptionExpiresAt);
    }
    return account;
  });
}

export async function deleteAccount(database, imageDirectory, userId) {
  await runInTransaction(database, async connection => {
    await lockAccount(connection, userId);
    // Projects go first, because their placements refer to products.
    await connection.delete(projects).where(eq(projects.userId, userId));
    await connection.delete(users).where(eq(users.id, userId));
    await removeAccountFiles(imageDirectory, userId);
  });
}
