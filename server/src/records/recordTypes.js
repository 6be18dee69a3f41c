import {getTableColumns} from 'drizzle-orm';
import {
  openings,
  placements,
  products,
  projects,
  quotes,
  renderImages,
  rooms,
  tileAreas,
  userSettings,
} from '../database/schema/records.js';

/**
 * - `fieldColumns`: the table's columns that appear in the API.
 * - `keepsDeletedRow`: a deleted record keeps its fields, because other records
 *   can still arrive for it.
 * - `hasFinalDeletion`: no edit beats its tombstone, because deleting it erases files.
 */
function defineRecordType(name, path, table, options) {
  const {userId, ...fieldColumns} = getTableColumns(table);
  return {
    name,
    path,
    table,
    fieldColumns,
    keepsDeletedRow: false,
    hasFinalDeletion: false,
    ...options,
  };
}

export const RECORD_TYPES = {
  userSettings: defineRecordType('userSettings', null, userSettings),
  product: defineRecordType('product', '/products', products, {
    keepsDeletedRow: true,
  }),
  project: defineRecordType('project', '/projects', projects, {
    hasFinalDeletion: true,
  }),
  room: defineRecordType('room', '/rooms', rooms, {keepsDeletedRow: true}),
  opening: defineRecordType('opening', '/openings', openings),
  placement: defineRecordType('placement', '/placements', placements),
  tileArea: defineRecordType('tileArea', '/tile-areas', tileAreas),
  quote: defineRecordType('quote', '/quotes', quotes),
  renderImage: defineRecordType('renderImage', '/images', renderImages, {
    hasFinalDeletion: true,
  }),
};
