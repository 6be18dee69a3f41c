import {createSelector} from '@reduxjs/toolkit';
import {getQuoteId} from 'domain/ids';
import {selectUserId} from '../session/selectors';
import {EMPTY_DOCUMENT, SETTINGS_KEY} from './documents';
import {
  buildDraftQuote,
  getProjectRecords,
  getProjectStatus,
} from './projectRecords';

export {selectProducts, selectProductsById} from './productSelectors';

const DEFAULT_USER_SETTINGS = {
  companyName: '',
  companyAddress: '',
  companyContact: '',
  currency: 'GBP',
  defaultTaxRate: 20,
  defaultWastePct: 10,
  quoteTerms: '',
  quoteValidityDays: 30,
  units: 'mm',
};

const selectProjectDocuments = state => state.records.projects;

export function selectProjectDocument(state, projectId) {
  return state.records.projects[projectId] ?? EMPTY_DOCUMENT;
}

export const selectUserSettings = createSelector(
  [state => state.records.settings[SETTINGS_KEY]?.records, selectUserId],
  (records, userId) =>
    records?.userSettings?.[userId] ?? {id: userId, ...DEFAULT_USER_SETTINGS},
);

/** Returns {project, room, openings, placements, tileAreas, quote, renderImages}. */
export function selectProjectRecords(state, projectId) {
  return getProjectRecords(selectProjectDocument(state, projectId).records);
}

/** Returns null for a project that is unknown or deleted. */
export function selectProject(state, projectId) {
  return selectProjectRecords(state, projectId).project;
}

export const selectProjectStatus = createSelector(
  [(state, projectId) => selectProjectDocument(state, projectId).records],
  getProjectStatus,
);

/** The quote as it applies now: a draft when none is stored or the design has changed. */
export const selectQuote = createSelector(
  [
    // The first input ties the cached result's lifetime to the project record.
    selectProject,
    (state, projectId) => selectProjectRecords(state, projectId).quote,
    selectProjectStatus,
    state => selectUserSettings(state).defaultTaxRate,
    (state, projectId) => projectId,
  ],
  (project, quote, status, defaultTaxRate, projectId) => {
    if (quote) {
      return quote.status === status ? quote : buildDraftQuote(quote);
    }
    return buildDraftQuote({
      id: getQuoteId(projectId),
      projectId,
      discountPct: 0,
      taxRate: defaultTaxRate,
      additionalLineItems: [],
    });
  },
);

/** Newest first. */
export const selectRenderImages = createSelector(
  [(state, projectId) => selectProjectRecords(state, projectId).renderImages],
  images =>
    [...images].sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
);

function getLastEditedAt(records, tombstones) {
  let lastEditedAt = 0;
  for (const recordsById of [...Object.values(records), tombstones]) {
    for (const id in recordsById) {
      lastEditedAt = Math.max(lastEditedAt, recordsById[id].clientModifiedAt);
    }
  }
  return lastEditedAt;
}

// Cached by `records` alone: a document's tombstones never change without it.
const summariesByRecords = new WeakMap();

function getProjectSummary({records, tombstones}) {
  if (!summariesByRecords.has(records)) {
    const [project] = Object.values(records.project ?? {});
    summariesByRecords.set(
      records,
      project && {
        id: project.id,
        customerName: project.customerName,
        roomName: project.roomName,
        siteRef: project.siteRef,
        status: getProjectStatus(records),
        updatedAt: getLastEditedAt(records, tombstones),
      },
    );
  }
  return summariesByRecords.get(records);
}

/** Returns [{id, customerName, roomName, siteRef, status, updatedAt (ms)}], newest first. */
export const selectProjectSummaries = createSelector(
  [selectProjectDocuments],
  documents =>
    Object.values(documents)
      .map(getProjectSummary)
      .filter(Boolean)
      .sort((first, second) => second.updatedAt - first.updatedAt),
);

function usesProduct({placement = {}, tileArea = {}, quote = {}}, productId) {
  const hasProduct = item => item.productId === productId;
  return (
    Object.values(placement).some(hasProduct) ||
    Object.values(tileArea).some(hasProduct) ||
    Object.values(quote).some(({additionalLineItems}) =>
      additionalLineItems.some(hasProduct),
    )
  );
}

/** Returns the summaries of the projects that place, tile with or quote a product. */
export const selectProjectsUsingProduct = createSelector(
  [selectProjectDocuments, (state, productId) => productId],
  (documents, productId) =>
    Object.values(documents)
      .filter(document => usesProduct(document.records, productId))
      .map(getProjectSummary)
      .filter(Boolean),
);
