import {v4 as createRandomUuid, v5 as createNameBasedUuid} from 'uuid';

// Part of the stored data format: a different namespace changes every derived id.
const ID_NAMESPACE = '6f1d0c52-8a47-4b0e-9d53-3c1f7be2a914';

export function createId() {
  return createRandomUuid();
}

/** Derived from projectId, so that two devices cannot create two rooms. */
export function getRoomId(projectId) {
  return createNameBasedUuid(`room:${projectId}`, ID_NAMESPACE);
}

/** Derived from projectId, so that two devices cannot create two quotes. */
export function getQuoteId(projectId) {
  return createNameBasedUuid(`quote:${projectId}`, ID_NAMESPACE);
}

/** The id of the product that an account's generic shape is stored as. */
export function getGenericProductId(userId, shapeId) {
  return createNameBasedUuid(`product:${userId}:${shapeId}`, ID_NAMESPACE);
}
