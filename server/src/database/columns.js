import {sql} from 'drizzle-orm';
import {bigint, check, customType, timestamp} from 'drizzle-orm/pg-core';

// Drizzle passes the null value of a prepared query's placeholder to
// `toDriver`, where its own numeric and jsonb types would stringify it.

export const decimal = customType({
  dataType: () => 'numeric',
  fromDriver: Number,
});

export const jsonDocument = customType({
  dataType: () => 'jsonb',
  toDriver: value => (value === null ? null : JSON.stringify(value)),
});

/** A timestamp that is read and written as an ISO 8601 string. */
export const isoTimestamp = customType({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const bytes = customType({dataType: () => 'bytea'});

export const dateTimestamp = () => timestamp({withTimezone: true});

export const epochMilliseconds = () => bigint({mode: 'number'});

export function checkRange(name, column, minimum, maximum) {
  return check(
    name,
    sql`${column} between ${sql.raw(`${minimum} and ${maximum}`)}`,
  );
}

/** Rejects a fraction of a cent, which numeric(p, 2) would round silently. */
export function checkPrice(name, column) {
  return check(name, sql`${column} >= 0 and ${column} = round(${column}, 2)`);
}
