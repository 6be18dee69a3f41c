import {useStore} from 'react-redux';
import {issueQuote} from 'domain/pricing/issueQuote';
import {addRecentLine, putLineItem} from 'domain/pricing/lineItems';
import {putRecord} from 'domain/recordChanges';
import {useServices} from 'hooks/useServices';
import {applyDesignEdit} from 'store/design/actions';
import {selectDesignRevisions} from 'store/design/selectors';
import {setPreference} from 'store/preferences/slice';
import {
  RECENT_LINES_KEY,
  selectCurrentQuoteDocument,
  selectRecentLines,
} from 'store/pricing/selectors';
import {writeRecords} from 'store/records/actions';
import {buildDraftQuote} from 'store/records/projectRecords';
import {selectQuote} from 'store/records/selectors';

/**
 * Returns the functions that edit a project's quote. Each reads the store when
 * it is called, so several can run in one event; those with the same
 * `mergeKey` are one undo step.
 */
export function useQuoteEditing(projectId) {
  const {dispatch, getState} = useStore();
  const {clock} = useServices();
  const getQuote = () => selectQuote(getState(), projectId);

  function applyChanges(changes, mergeKey) {
    return dispatch(applyDesignEdit({projectId, changes, mergeKey}));
  }

  function updateQuote(fields, mergeKey) {
    return applyChanges(
      [putRecord('quote', {...getQuote(), ...fields})],
      mergeKey,
    );
  }

  function saveLineItem(lineItem, mergeKey) {
    if (lineItem.productId === null) {
      const value = addRecentLine(selectRecentLines(getState()), lineItem);
      dispatch(setPreference({key: RECENT_LINES_KEY, value}));
    }
    return updateQuote(
      {
        additionalLineItems: putLineItem(
          getQuote().additionalLineItems,
          lineItem,
        ),
      },
      mergeKey,
    );
  }

  function removeLineItem(lineItemId) {
    return updateQuote({
      additionalLineItems: getQuote().additionalLineItems.filter(
        ({id}) => id !== lineItemId,
      ),
    });
  }

  /** Also returns an issued quote to draft, even when the catalogue has this price already. */
  function saveProductPrice(product, unitPrice, mergeKey) {
    return applyChanges(
      [
        putRecord('product', {...product, unitPrice}),
        putRecord('quote', buildDraftQuote(getQuote())),
      ],
      mergeKey,
    );
  }

  function setStatus(status) {
    const state = getState();
    const quote =
      status === 'draft'
        ? buildDraftQuote(getQuote())
        : issueQuote(getQuote(), {
            status,
            document: selectCurrentQuoteDocument(state, projectId),
            designRevisions: selectDesignRevisions(state, projectId),
            timeMs: clock.now(),
          });
    return dispatch(writeRecords([putRecord('quote', quote)]));
  }

  return {
    applyChanges,
    updateQuote,
    saveLineItem,
    removeLineItem,
    saveProductPrice,
    setStatus,
  };
}
