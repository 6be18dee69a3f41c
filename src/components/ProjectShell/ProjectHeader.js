import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {StatusBadge} from 'common/Badge/StatusBadge';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {Text} from 'common/Text/Text';
import {useFormatMoney} from 'hooks/useFormatMoney';
import {useLayout} from 'hooks/useLayout';
import {useTotalText} from 'hooks/useTotalText';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {redoDesignEdit, undoDesignEdit} from 'store/design/actions';
import {selectCanRedo, selectCanUndo} from 'store/design/selectors';
import {selectQuoteTotals} from 'store/pricing/selectors';
import {selectProject, selectProjectStatus} from 'store/records/selectors';
import {spacing} from 'theme';
import {ChecklistButton} from '../Checklist/ChecklistButton';
import {SyncIndicator} from '../SyncStatus/SyncIndicator';
import {OfflineIcon} from './OfflineIcon';
import {getProjectView} from './projectViews';

function HistoryButtons({projectId}) {
  const dispatch = useDispatch();
  const canUndo = useSelector(state => selectCanUndo(state, projectId));
  const canRedo = useSelector(state => selectCanRedo(state, projectId));
  return (
    <>
      <IconButton
        icon={Undo2}
        label={strings.navigation.undo}
        disabled={!canUndo}
        onPress={() => dispatch(undoDesignEdit(projectId))}
      />
      <IconButton
        icon={Redo2}
        label={strings.navigation.redo}
        disabled={!canRedo}
        onPress={() => dispatch(redoDesignEdit(projectId))}
      />
    </>
  );
}

export function ProjectHeader({
  projectId,
  view,
  onBack,
  onOpenView,
  onOpenDetails,
}) {
  const {isPhone, hasSidePanel} = useLayout();
  const {customerName, roomName, siteRef} = useSelector(state =>
    selectProject(state, projectId),
  );
  const status = useSelector(state => selectProjectStatus(state, projectId));
  const totals = useSelector(state => selectQuoteTotals(state, projectId));
  const formatMoney = useFormatMoney(totals.currency);
  const totalText = useTotalText(totals);
  const hasTotal = !view.isCustomerView && view.routeName !== ROUTES.QUOTE;
  const nextView = getProjectView(view.nextRouteName);

  if (isPhone) {
    const details = [
      strings.common.statuses[status],
      hasTotal ? totalText : customerName,
    ];
    return (
      <ScreenHeader
        title={roomName}
        subtitle={details.join(' · ')}
        onBack={onBack}>
        <OfflineIcon />
        <ChecklistButton projectId={projectId} onOpenView={onOpenView} />
        <HistoryButtons projectId={projectId} />
      </ScreenHeader>
    );
  }

  return (
    <ScreenHeader
      title={roomName}
      subtitle={[customerName, siteRef].filter(Boolean).join(' · ')}
      badge={
        <View style={styles.status}>
          <StatusBadge status={status} />
          <IconButton
            icon={Pencil}
            size={16}
            color="textSecondary"
            label={strings.navigation.projectDetails}
            onPress={onOpenDetails}
          />
        </View>
      }>
      {hasSidePanel ? <SyncIndicator isCompact /> : <OfflineIcon />}
      <ChecklistButton projectId={projectId} onOpenView={onOpenView} />
      <HistoryButtons projectId={projectId} />
      {hasTotal && (
        <View style={styles.total}>
          <Text
            variant="caption"
            color={totals.unpricedCount > 0 ? 'warning' : 'textSecondary'}>
            {totals.unpricedCount > 0
              ? strings.navigation.totalWithUnpriced(totals.unpricedCount)
              : strings.navigation.total}
          </Text>
          <Text weight="semiBold">{formatMoney(totals.total)}</Text>
        </View>
      )}
      {nextView && (
        <Button
          variant={view.isCustomerView ? 'secondary' : 'primary'}
          label={nextView.label}
          aria-label={strings.navigation.nextStep(nextView.label)}
          trailingIcon={ArrowRight}
          onPress={() => onOpenView(nextView.routeName)}
          style={styles.nextButton}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center'},
  total: {alignItems: 'flex-end', marginLeft: spacing.sm},
  nextButton: {marginLeft: spacing.md},
});
