import {and, eq, isNull, lt, notExists, sql} from 'drizzle-orm';
import {imageFiles} from '../database/schema/files.js';
import {products} from '../database/schema/records.js';
import {ApiError} from '../http/ApiError.js';
import {matchRecord} from '../records/storage.js';
import {DAY_MS} from '../units.js';
import {getImagePath, removeImageFile, writeImageFile} from './fileStore.js';

// A device may upload a texture long before it sends the product that uses it.
const UNUSED_TEXTURE_RETENTION_MS = 30 * DAY_MS;

/**
 * Stores `content` unless the id has a file. Call it in a transaction: a file is
 * served only once its row is committed, so a partly written one is never read.
 */
export async function addImageFile(
  connection,
  imageDirectory,
  imageFile,
  content,
) {
  const {rowCount} = await connection
    .insert(imageFiles)
    .values(imageFile)
    .onConflictDoNothing();
  if (rowCount > 0) {
    await writeImageFile(imageDirectory, imageFile, content);
  }
}

/** Deletes the rows that satisfy `condition`, and their files. */
export async function deleteImageFiles(connection, imageDirectory, condition) {
  const deletedFiles = await connection
    .delete(imageFiles)
    .where(condition)
    .returning();
  await Promise.all(
    deletedFiles.map(imageFile => removeImageFile(imageDirectory, imageFile)),
  );
}

export function deleteUnusedTextures(database, imageDirectory) {
  const usingProducts = database
    .select({id: products.id})
    .from(products)
    .where(
      and(
        eq(products.userId, imageFiles.userId),
        eq(products.textureUrl, sql`'/images/' || ${imageFiles.id}`),
      ),
    );
  return deleteImageFiles(
    database,
    imageDirectory,
    and(
      isNull(imageFiles.projectId),
      lt(
        imageFiles.createdAt,
        new Date(Date.now() - UNUSED_TEXTURE_RETENTION_MS),
      ),
      notExists(usingProducts),
    ),
  );
}

/** Returns the handler that sends the image file `request.params.id` of `request.account`. */
export function createImageSender({config, database}) {
  return async (request, response) => {
    const {id} = request.params;
    const [imageFile] = await database
      .select()
      .from(imageFiles)
      .where(matchRecord(imageFiles, request.account.id, id));
    if (!imageFile) {
      throw new ApiError('notFound', `Image ${id} has no file`);
    }
    // IMAGE_DIRECTORY may lie inside a directory whose name starts with a dot.
    response.sendFile(getImagePath(config.imageDirectory, imageFile), {
      dotfiles: 'allow',
    });
  };
}
