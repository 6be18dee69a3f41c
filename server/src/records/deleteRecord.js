import {and, eq, inArray} from 'drizzle-orm';
import {union} from 'drizzle-orm/pg-core';
import {runInTransaction} from '../database/connection.js';
import {imageFiles} from '../database/schema/files.js';
import {
  placements,
  projects,
  recordVersions,
  tileAreas,
} from '../database/schema/records.js';
import {ApiError} from '../http/ApiError.js';
import {deleteImageFiles} from '../images/imageFiles.js';
import {lockAccount} from './accountClock.js';
import {isLaterStamp, rejectFutureStamp} from './stamps.js';
import {
  loadVersions,
  matchRecord,
  readVersion,
  saveVersion,
  toTombstone,
} from './storage.js';

async function rejectProductInUse(connection, {userId, id}) {
  const selectProjectIds = table =>
    connection
      .select({projectId: table.projectId})
      .from(table)
      .where(and(eq(table.userId, userId), eq(table.productId, id)));
  const usingProjects = await connection
    .select({
      id: projects.id,
      customerName: projects.customerName,
      roomName: projects.roomName,
    })
    .from(projects)
    .where(
      and(
        eq(projects.userId, userId),
        inArray(
          projects.id,
          union(selectProjectIds(placements), selectProjectIds(tileAreas)),
        ),
      ),
    )
    .orderBy(projects.customerName);
  if (usingProjects.length > 0) {
    throw new ApiError(
      'productInUse',
      `Product ${id} is used in ${usingProjects.length} project(s)`,
      {projects: usingProjects},
    );
  }
}

/** Foreign keys cascade to the fields of the project's records. */
async function eraseProjectContents(connection, {userId, id}, imageDirectory) {
  await connection
    .delete(recordVersions)
    .where(
      and(eq(recordVersions.userId, userId), eq(recordVersions.projectId, id)),
    );
  await deleteImageFiles(
    connection,
    imageDirectory,
    and(eq(imageFiles.userId, userId), eq(imageFiles.projectId, id)),
  );
}

function eraseImageFile(connection, {userId, id}, imageDirectory) {
  return deleteImageFiles(
    connection,
    imageDirectory,
    matchRecord(imageFiles, userId, id),
  );
}

const BEFORE_DELETION_BY_TYPE = {
  product: rejectProductInUse,
  project: eraseProjectContents,
  renderImage: eraseImageFile,
};

/**
 * Stores a tombstone unless the stored version is later, and returns the winner.
 * An unknown id gets one too, because the request that creates it may be delayed.
 */
export function deleteRecord(
  {config, database},
  userId,
  recordType,
  {id, clientModifiedAt, deviceId},
) {
  const stamp = {clientModifiedAt, deviceId};
  rejectFutureStamp(stamp);
  return runInTransaction(database, async connection => {
    const serverCommittedAt = await lockAccount(connection, userId);
    const getVersion = await loadVersions(connection, userId, [id]);
    const version = getVersion(recordType.name, id);

    if (
      version &&
      (recordType.hasFinalDeletion
        ? version.isDeleted
        : !isLaterStamp(stamp, version))
    ) {
      return readVersion(connection, version);
    }

    const deletedVersion = {
      userId,
      id,
      type: recordType.name,
      projectId: version?.projectId ?? null,
      // A final deletion can be older than the version that it replaces.
      clientModifiedAt:
        version && !isLaterStamp(stamp, version)
          ? version.clientModifiedAt + 1
          : clientModifiedAt,
      deviceId,
      serverCommittedAt,
      isDeleted: true,
    };
    await BEFORE_DELETION_BY_TYPE[recordType.name]?.(
      connection,
      deletedVersion,
      config.imageDirectory,
    );
    if (!recordType.keepsDeletedRow) {
      await connection
        .delete(recordType.table)
        .where(matchRecord(recordType.table, userId, id));
    }
    await saveVersion(connection, deletedVersion);
    return toTombstone(deletedVersion);
  });
}
