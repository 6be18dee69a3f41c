/**
 * @typedef {object} RecordChange
 * @property {string} type The record type, such as 'placement'.
 * @property {string} id
 * @property {object | null} record The whole new record, or null to delete it.
 */

/** @returns {RecordChange} */
export function putRecord(type, record) {
  return {type, id: record.id, record};
}

/** @returns {RecordChange} */
export function removeRecord(type, id) {
  return {type, id, record: null};
}
