import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

const NO_RECORDS = {};

const listValues = weakMapMemoize(Object.values);

function listRecords(recordsById = NO_RECORDS) {
  return listValues(recordsById);
}

/**
 * Unpacks the `records` of a project's document. Each array keeps its identity
 * until a record of its type changes.
 */
export const getProjectRecords = weakMapMemoize(records => ({
  project: listRecords(records.project)[0] ?? null,
  room: listRecords(records.room)[0] ?? null,
  openings: listRecords(records.opening),
  placements: listRecords(records.placement),
  tileAreas: listRecords(records.tileArea),
  quote: listRecords(records.quote)[0] ?? null,
  renderImages: listRecords(records.renderImage),
}));

/** Returns record id → clientModifiedAt for the records that make up the design. */
export const getDesignRevisions = weakMapMemoize(records => {
  const {room, opening, placement, tileArea} = records;
  return Object.fromEntries(
    Object.values({...room, ...opening, ...placement, ...tileArea}).map(
      record => [record.id, record.clientModifiedAt],
    ),
  );
});

/** A quote's status holds only while the design is the one that was quoted. */
export function getProjectStatus(records) {
  const [quote] = Object.values(records.quote ?? NO_RECORDS);
  if (!quote || quote.status === 'draft') {
    return 'draft';
  }
  return shallowEqual(quote.designRevisions, getDesignRevisions(records))
    ? quote.status
    : 'draft';
}

export function buildDraftQuote(quote) {
  return {
    ...quote,
    status: 'draft',
    finalisedAt: null,
    designRevisions: null,
    snapshot: null,
  };
}
