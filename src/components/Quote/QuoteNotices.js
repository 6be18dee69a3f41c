import {addDays} from 'date-fns/addDays';
import Monitor from 'lucide-react-native/icons/monitor';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Notice} from 'common/Notice/Notice';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {
  selectCurrentQuoteDocument,
  selectOrderProblems,
} from 'store/pricing/selectors';
import {selectQuote} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {
  selectPendingVersions,
  selectRejectedVersions,
} from 'store/sync/selectors';
import {styles} from './styles';
import {useQuoteEditing} from './useQuoteEditing';

const labels = strings.quote.summary;

function IssuedNotices({projectId, quote}) {
  const {snapshot, status, finalisedAt} = quote;
  const current = useSelector(state =>
    selectCurrentQuoteDocument(state, projectId),
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const formatPrice = useFormatMoney();
  const {setStatus} = useQuoteEditing(projectId);
  const havePricesChanged =
    current.total !== snapshot.total || current.currency !== snapshot.currency;

  return (
    <>
      {status === 'finalised' ? (
        <Notice tone="success" message={labels.finalised(finalisedAt)} />
      ) : (
        <Notice
          tone="neutral"
          message={labels.quoted(
            snapshot.issuedAt,
            addDays(snapshot.issuedAt, snapshot.validityDays),
          )}
        />
      )}
      {havePricesChanged && (
        <Notice
          tone="warning"
          message={labels.pricesChanged(formatPrice(current.total))}
          actionLabel={isReadOnly ? null : labels.useCurrentPrices}
          onAction={() => setStatus('draft')}
        />
      )}
    </>
  );
}

/** The quote's date and validity, changed prices, and problems to review. */
export function QuoteNotices({projectId, onReview}) {
  const quote = useSelector(state => selectQuote(state, projectId));
  const {count, conflicts} = useSelector(state =>
    selectOrderProblems(state, projectId),
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  if (!quote.snapshot && count === 0) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {quote.snapshot && <IssuedNotices projectId={projectId} quote={quote} />}
      {count > 0 && (
        <Notice
          tone={conflicts.length > 0 ? 'error' : 'warning'}
          message={strings.quote.checks.review(count)}
          actionLabel={isReadOnly ? null : strings.quote.checks.reviewAction}
          onAction={onReview}
        />
      )}
    </View>
  );
}

function getDesktopMessage(state, projectId) {
  if (selectQuote(state, projectId).status !== 'finalised') {
    return labels.desktopNotice;
  }
  const isUploaded = [
    ...selectPendingVersions(state),
    ...selectRejectedVersions(state),
  ].every(
    version =>
      version.projectId !== projectId || version.type === 'renderImage',
  );
  return isUploaded ? labels.desktopReady : labels.desktopPending;
}

/** Gives the address to print from, and says when the quote has not reached it yet. */
export function DesktopNotice({projectId}) {
  const {apiUrl} = useServices().config;
  const message = useSelector(state =>
    getDesktopMessage(state, projectId)(`${apiUrl}/desktop`),
  );
  return <Notice icon={Monitor} message={message} />;
}
