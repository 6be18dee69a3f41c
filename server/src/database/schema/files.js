import {index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {bytes, dateTimestamp} from '../columns.js';
import {referToRecord} from '../recordTables.js';
import {userReference} from './accounts.js';
import {projects} from './records.js';

/** One row for each file in IMAGE_DIRECTORY. */
export const imageFiles = pgTable(
  'image_files',
  {
    userId: userReference(),
    id: uuid().notNull(),
    // Null for a texture, which several products can share.
    projectId: uuid(),
    createdAt: dateTimestamp().notNull().defaultNow(),
  },
  table => [
    primaryKey({columns: [table.userId, table.id]}),
    referToRecord(
      'image_files_project_fk',
      table,
      table.projectId,
      projects,
    ).onDelete('cascade'),
    index('image_files_project').on(table.projectId, table.userId),
  ],
);

export const priceListUploads = pgTable(
  'price_list_uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    content: bytes().notNull(),
    expiresAt: dateTimestamp().notNull(),
  },
  table => [index('price_list_uploads_user').on(table.userId)],
);
