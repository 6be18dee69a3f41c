import {foreignKey, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {userReference} from './schema/accounts.js';

/** The key includes user_id, so a row cannot refer to another account's row. */
export function defineRecordTable(name, columns, getConstraints = () => []) {
  return pgTable(
    name,
    {userId: userReference(), id: uuid().notNull(), ...columns},
    table => [
      primaryKey({columns: [table.userId, table.id]}),
      ...getConstraints(table),
    ],
  );
}

/** A foreign key from `column` to a record of the same account. */
export function referToRecord(name, table, column, parentTable) {
  return foreignKey({
    name,
    columns: [table.userId, column],
    foreignColumns: [parentTable.userId, parentTable.id],
  });
}
