import {sql} from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {dateTimestamp, epochMilliseconds} from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  // Null until the owner sets a password from the welcome mail.
  passwordHash: text(),
  lastQuoteNumber: integer().notNull().default(0),
  createdAt: dateTimestamp().notNull().defaultNow(),
});

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const subscriptions = pgTable('subscriptions', {
  userId: userReference().primaryKey(),
  expiresAt: dateTimestamp().notNull(),
});

export const accountClocks = pgTable('account_clocks', {
  userId: userReference().primaryKey(),
  lastCommittedAt: epochMilliseconds().notNull().default(0),
});

export const sessionKind = pgEnum('session_kind', ['app', 'desktop']);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    kind: sessionKind().notNull(),
    expiresAt: dateTimestamp().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const resetCodes = pgTable(
  'reset_codes',
  {
    userId: userReference().primaryKey(),
    codeHash: text().notNull(),
    remainingAttempts: integer().notNull(),
    expiresAt: dateTimestamp().notNull(),
  },
  table => [
    check(
      'reset_codes_remaining_attempts',
      sql`${table.remainingAttempts} >= 0`,
    ),
  ],
);

export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: dateTimestamp().notNull(),
});
