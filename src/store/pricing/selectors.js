import {createSelector} from '@reduxjs/toolkit';
import {applyChangesToDesign} from 'domain/design';
import {estimateMaterials} from 'domain/pricing/materials';
import {findOrderProblems} from 'domain/pricing/orderProblems';
import {buildPartLines} from 'domain/pricing/partLines';
import {buildQuoteDocument} from 'domain/pricing/quoteDocument';
import strings from 'localization/en';
import {selectDesign} from '../design/selectors';
import {selectPreference} from '../preferences/selectors';
import {
  selectProductsById,
  selectProjectStatus,
  selectQuote,
  selectUserSettings,
} from '../records/selectors';

export const RECENT_LINES_KEY = 'recentQuoteLines';

const NO_LINES = [];

const selectDesignPartLines = createSelector([selectDesign], design =>
  design ? buildPartLines(design) : [],
);

/** (state, projectId): the quote at the current prices, whatever its status. */
export const selectCurrentQuoteDocument = createSelector(
  [selectDesignPartLines, selectQuote, selectProductsById, selectUserSettings],
  (partLines, quote, productsById, settings) =>
    buildQuoteDocument(
      {partLines, quote, productsById, settings},
      strings.parts,
    ),
);

/** The snapshot of a quoted or finalised project, or else the current quote. */
export function selectQuoteDocument(state, projectId) {
  return selectProjectStatus(state, projectId) === 'draft'
    ? selectCurrentQuoteDocument(state, projectId)
    : selectQuote(state, projectId).snapshot;
}

/** (state, projectId): one line per product in the design. */
export const selectPartLines = createSelector(
  [selectQuoteDocument],
  ({lines}) => lines.filter(line => line.kind === 'design'),
);

/** (state, projectId) */
export const selectQuoteTotals = createSelector(
  [selectQuoteDocument],
  ({currency, subtotal, discountAmount, taxAmount, total, lines}) => ({
    currency,
    subtotal,
    discountAmount,
    taxAmount,
    total,
    lineCount: lines.length,
    unpricedCount: lines.filter(line => line.unitPrice === null).length,
  }),
);

/** (state, projectId) */
export const selectMaterialEstimates = createSelector([selectDesign], design =>
  design ? estimateMaterials(design) : [],
);

/** (state, projectId): see findOrderProblems. The project must have a room. */
export const selectOrderProblems = createSelector(
  [selectDesign, selectQuoteDocument],
  (design, {lines}) => findOrderProblems(design, lines),
);

/** (state, projectId): the total once every tile shortfall's remedy is applied. */
export const selectTotalWithoutShortfalls = createSelector(
  [selectDesign, selectOrderProblems, selectQuote, selectUserSettings],
  (design, {shortfalls}, quote, settings) => {
    const changes = shortfalls.flatMap(shortfall => shortfall.changes);
    const partLines = buildPartLines(applyChangesToDesign(design, changes));
    const {productsById} = design;
    return buildQuoteDocument(
      {partLines, quote, productsById, settings},
      strings.parts,
    ).total;
  },
);

/** The wording and rates of the free-text lines last saved on this device, newest first. */
export function selectRecentLines(state) {
  return selectPreference(state, RECENT_LINES_KEY) ?? NO_LINES;
}
