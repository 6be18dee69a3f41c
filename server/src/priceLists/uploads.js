import {and, desc, eq, gt, notInArray} from 'drizzle-orm';
import {priceListUploads} from '../database/schema/files.js';
import {ApiError} from '../http/ApiError.js';
import {DAY_MS} from '../units.js';

const RETAINED_UPLOAD_COUNT = 3;

/** Keeps the file in PostgreSQL, so that any instance can serve its preview. Returns its id. */
export async function saveUpload(database, userId, content) {
  const [{id}] = await database
    .insert(priceListUploads)
    .values({userId, content, expiresAt: new Date(Date.now() + DAY_MS)})
    .returning({id: priceListUploads.id});

  const isOwned = eq(priceListUploads.userId, userId);
  const retainedIds = database
    .select({id: priceListUploads.id})
    .from(priceListUploads)
    .where(isOwned)
    .orderBy(desc(priceListUploads.expiresAt))
    .limit(RETAINED_UPLOAD_COUNT);
  await database
    .delete(priceListUploads)
    .where(and(isOwned, notInArray(priceListUploads.id, retainedIds)));
  return id;
}

export async function getUploadContent(database, userId, uploadId) {
  const [upload] = await database
    .select({content: priceListUploads.content})
    .from(priceListUploads)
    .where(
      and(
        eq(priceListUploads.userId, userId),
        eq(priceListUploads.id, uploadId),
        gt(priceListUploads.expiresAt, new Date()),
      ),
    );
  if (!upload) {
    throw new ApiError(
      'notFound',
      `uploadId ${uploadId} is unknown or expired; upload the file again`,
    );
  }
  return upload.content;
}
