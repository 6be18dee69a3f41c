import {runInTransaction} from '../database/connection.js';
import {products, rooms} from '../database/schema/records.js';
import {ApiError} from '../http/ApiError.js';
import {lockAccount, reserveTimestamps} from './accountClock.js';
import {assignQuoteNumber} from './quoteNumbers.js';
import {isLaterStamp, rejectFutureStamp} from './stamps.js';
import {
  loadVersions,
  matchRecord,
  readVersion,
  saveRecord,
  saveVersion,
} from './storage.js';

function createParentError(field, id) {
  return new ApiError(
    'parentNotFound',
    `${field} ${id} names no record of this account`,
    {fields: [field]},
  );
}

function rejectDeletedProject(projectVersion) {
  if (projectVersion?.isDeleted) {
    throw new ApiError(
      'projectDeleted',
      `Project ${projectVersion.id} was deleted`,
    );
  }
}

export function requireLiveProject(getVersion, projectId) {
  const projectVersion = getVersion('project', projectId);
  if (!projectVersion) {
    throw createParentError('projectId', projectId);
  }
  rejectDeletedProject(projectVersion);
}

/** A deleted room or product still counts, provided that its fields were ever written. */
async function hasRow(connection, table, version) {
  if (!version?.isDeleted) {
    return Boolean(version);
  }
  return (
    (await connection.$count(
      table,
      matchRecord(table, version.userId, version.id),
    )) > 0
  );
}

export async function requireProduct(connection, getVersion, productId) {
  if (!(await hasRow(connection, products, getVersion('product', productId)))) {
    throw createParentError('productId', productId);
  }
}

async function requireParents(
  connection,
  getVersion,
  {projectId, roomId, productId},
) {
  if (projectId) {
    requireLiveProject(getVersion, projectId);
  }
  if (roomId) {
    const roomVersion = getVersion('room', roomId);
    if (
      !(await hasRow(connection, rooms, roomVersion)) ||
      roomVersion.projectId !== projectId
    ) {
      throw createParentError('roomId', roomId);
    }
  }
  if (productId) {
    await requireProduct(connection, getVersion, productId);
  }
}

/**
 * A room or product can be deleted before the server has seen its fields. A
 * write that loses to that tombstone supplies them, for the records that follow it.
 */
async function keepFieldsOfDeletedRecord(
  connection,
  recordType,
  record,
  version,
) {
  if (
    recordType.keepsDeletedRow &&
    !(await hasRow(connection, recordType.table, version))
  ) {
    await saveRecord(connection, version.userId, recordType, {
      ...record,
      serverCommittedAt: version.serverCommittedAt,
    });
    await saveVersion(connection, {
      ...version,
      projectId: record.projectId ?? null,
    });
  }
}

async function restoreProduct(connection, version) {
  await saveVersion(connection, {
    ...version,
    isDeleted: false,
    // Later than the tombstone, so that a retry of the deletion loses.
    clientModifiedAt: version.clientModifiedAt + 1,
    serverCommittedAt: await reserveTimestamps(connection, version.userId, 1),
  });
}

/** Writes `record` unless the stored version is later, and returns the winner. */
export function putRecord(database, userId, recordType, record) {
  rejectFutureStamp(record);
  const {id, projectId, roomId, productId} = record;
  return runInTransaction(database, async connection => {
    const serverCommittedAt = await lockAccount(connection, userId);
    const getVersion = await loadVersions(connection, userId, [
      id,
      projectId,
      roomId,
      productId,
    ]);
    const version = getVersion(recordType.name, id);

    if (recordType.name === 'project') {
      rejectDeletedProject(version);
    }
    await requireParents(connection, getVersion, record);
    if (version?.projectId && version.projectId !== projectId) {
      throw new ApiError(
        'recordConflict',
        `${recordType.name} ${id} belongs to project ${version.projectId}`,
        {fields: ['projectId']},
      );
    }

    const isFinallyDeleted = version?.isDeleted && recordType.hasFinalDeletion;
    if (version && (isFinallyDeleted || !isLaterStamp(record, version))) {
      await keepFieldsOfDeletedRecord(connection, recordType, record, version);
      return readVersion(connection, version);
    }

    const productVersion = getVersion('product', productId);
    if (productVersion?.isDeleted) {
      await restoreProduct(connection, productVersion);
    }
    if (recordType.name === 'quote' && record.status === 'finalised') {
      await assignQuoteNumber(connection, userId, projectId);
    }
    return saveRecord(connection, userId, recordType, {
      ...record,
      serverCommittedAt,
    });
  });
}
