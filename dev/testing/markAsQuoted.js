import {putRecord} from 'domain/recordChanges';
import {selectDesignRevisions} from 'store/design/selectors';
import {writeRecords} from 'store/records/actions';
import {selectQuote} from 'store/records/selectors';

const EMPTY_SNAPSHOT = {
  issuedAt: '2026-03-02T09:00:00.000Z',
  currency: 'GBP',
  discountPct: 0,
  taxRate: 20,
  subtotal: 0,
  discountAmount: 0,
  taxAmount: 0,
  total: 0,
  terms: '',
  validityDays: 30,
  lines: [],
  orders: [],
};

/** A thunk that issues a project's quote without pricing it. */
export function markAsQuoted(projectId) {
  return (dispatch, getState) => {
    const quote = {
      ...selectQuote(getState(), projectId),
      status: 'quoted',
      designRevisions: selectDesignRevisions(getState(), projectId),
      snapshot: EMPTY_SNAPSHOT,
    };
    dispatch(writeRecords([putRecord('quote', quote)]));
  };
}
