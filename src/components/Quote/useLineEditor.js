import {useState} from 'react';
import {useSelector} from 'react-redux';
import {createLineItem} from 'domain/pricing/lineItems';
import {selectQuoteDocument} from 'store/pricing/selectors';
import {selectQuote} from 'store/records/selectors';
import {LineItemDialog} from './LineItemDialog';
import {PriceDialog} from './PriceDialog';

/** Returns the functions that open a line's dialog, and the `dialog` element to render. */
export function useLineEditor(projectId) {
  const lineItems = useSelector(
    state => selectQuote(state, projectId).additionalLineItems,
  );
  const {lines} = useSelector(state => selectQuoteDocument(state, projectId));
  const [target, setTarget] = useState(null);
  const dialogProps = {...target, projectId, onClose: () => setTarget(null)};

  /** `line` is an additional line of the quote document, whose order is that of the line items. */
  function editLine(line) {
    const index = lines.filter(({kind}) => kind === 'additional').indexOf(line);
    setTarget({lineItem: lineItems[index], isNew: false});
  }

  function editPrice(line) {
    if (line.productId) {
      setTarget({productId: line.productId});
    } else {
      editLine(line);
    }
  }

  const EditorDialog = target?.productId ? PriceDialog : LineItemDialog;
  return {
    addLine: () => setTarget({lineItem: createLineItem(), isNew: true}),
    editLine,
    editPrice,
    dialog: target && <EditorDialog {...dialogProps} />,
  };
}
