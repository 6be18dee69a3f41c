import {useNavigation} from '@react-navigation/native';
import {Fragment, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Divider} from 'common/Divider/Divider';
import {FieldRow} from 'common/Field/FieldRow';
import {ConfirmDialog} from 'common/Modal/ConfirmDialog';
import {Panel} from 'common/Panel/Panel';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {selectOrderProblems, selectQuoteTotals} from 'store/pricing/selectors';
import {selectQuote} from 'store/records/selectors';
import {selectIsReadOnly} from 'store/session/selectors';
import {AmountRow} from './AmountRow';
import {OrderCheckDialog} from './OrderCheckDialog';
import {DesktopNotice, QuoteNotices} from './QuoteNotices';
import {QuoteBreakdown} from './QuoteBreakdown';
import {styles} from './styles';
import {usePercentageInput} from './usePercentageInput';
import {useQuoteEditing} from './useQuoteEditing';

const labels = strings.quote.summary;

function StatusButtons({status, canIssue, onQuote, onReopen, onFinalise}) {
  const {hasSidePanel} = useLayout();
  const Container = hasSidePanel ? Fragment : FieldRow;
  return (
    <Container>
      {status === 'draft' ? (
        <Button
          variant="secondary"
          label={labels.markQuoted}
          disabled={!canIssue}
          onPress={onQuote}
          style={styles.statusButton}
        />
      ) : (
        <Button
          variant="secondary"
          label={labels.reopen}
          onPress={onReopen}
          style={styles.statusButton}
        />
      )}
      {status !== 'finalised' && (
        <Button
          label={labels.finalise}
          disabled={!canIssue}
          onPress={onFinalise}
        />
      )}
    </Container>
  );
}

/** The totals and the status buttons. A bottom sheet has the total as its title, so that it stays in view. */
export function QuoteSummary({projectId}) {
  const {hasSidePanel} = useLayout();
  const navigation = useNavigation();
  const switchView = useSwitchView();
  const {status, discountPct, taxRate} = useSelector(state =>
    selectQuote(state, projectId),
  );
  const {lineCount, total, currency} = useSelector(state =>
    selectQuoteTotals(state, projectId),
  );
  const formatPrice = useFormatMoney(currency);
  const problemCount = useSelector(
    state => selectOrderProblems(state, projectId).count,
  );
  const isReadOnly = useSelector(selectIsReadOnly);
  const {updateQuote, setStatus} = useQuoteEditing(projectId);
  const discountInput = usePercentageInput(discountPct, (value, mergeKey) =>
    updateQuote({discountPct: value}, mergeKey),
  );
  const taxInput = usePercentageInput(taxRate, (value, mergeKey) =>
    updateQuote({taxRate: value}, mergeKey),
  );
  /** Null while the check dialog is closed, and otherwise 'review' or 'finalise'. */
  const [checkPurpose, setCheckPurpose] = useState(null);
  const [isReopening, setIsReopening] = useState(false);

  function changeStatus(nextStatus) {
    Keyboard.dismiss();
    setCheckPurpose(null);
    setIsReopening(false);
    setStatus(nextStatus);
  }

  function requestFinalise() {
    if (problemCount > 0) {
      Keyboard.dismiss();
      setCheckPurpose('finalise');
    } else {
      changeStatus('finalised');
    }
  }

  function openView(routeName, params) {
    setCheckPurpose(null);
    const openRoute =
      routeName === ROUTES.ROOM_WIZARD ? navigation.navigate : switchView;
    openRoute(routeName, {projectId, ...params});
  }

  const desktopNotice = <DesktopNotice projectId={projectId} />;
  const statusButtons = !isReadOnly && (
    <StatusButtons
      status={status}
      canIssue={lineCount > 0 && !discountInput.error && !taxInput.error}
      onQuote={() => changeStatus('quoted')}
      onReopen={() => setIsReopening(true)}
      onFinalise={requestFinalise}
    />
  );

  return (
    <Panel
      isFooterPinned
      title={
        hasSidePanel
          ? labels.title
          : labels.formatSheetTitle(formatPrice(total))
      }
      footer={
        hasSidePanel ? (
          <>
            {desktopNotice}
            {statusButtons}
          </>
        ) : (
          statusButtons
        )
      }>
      {!hasSidePanel && status === 'finalised' && desktopNotice}
      <QuoteBreakdown
        projectId={projectId}
        discountInput={discountInput}
        taxInput={taxInput}
      />
      {hasSidePanel && (
        <>
          <Divider />
          <AmountRow isTotal label={labels.total} value={formatPrice(total)} />
        </>
      )}
      <QuoteNotices
        projectId={projectId}
        onReview={() => setCheckPurpose('review')}
      />
      {!hasSidePanel && status !== 'finalised' && desktopNotice}
      <ConfirmDialog
        isVisible={isReopening}
        title={labels.reopenTitle}
        message={labels.reopenMessage}
        confirmLabel={labels.reopen}
        onConfirm={() => changeStatus('draft')}
        onCancel={() => setIsReopening(false)}
      />
      {checkPurpose && (
        <OrderCheckDialog
          projectId={projectId}
          onFinalise={
            checkPurpose === 'finalise' ? () => changeStatus('finalised') : null
          }
          onOpenView={openView}
          onClose={() => setCheckPurpose(null)}
        />
      )}
    </Panel>
  );
}
