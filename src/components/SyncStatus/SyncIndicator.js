import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {needsGraceWarning} from 'domain/subscription';
import strings from 'localization/en';
import {selectAccess, selectSubscription} from 'store/subscription/selectors';
import {
  selectPendingCount,
  selectRejectedCount,
  selectSyncStatus,
} from 'store/sync/selectors';
import {colors} from 'theme';
import {INDICATOR_ICON_SIZE, styles} from './styles';

const APPEARANCES = {
  saveFailed: {Icon: TriangleAlert, color: 'error'},
  saving: {Icon: CloudUpload, color: 'textSecondary'},
  rejected: {Icon: CloudAlert, color: 'warning'},
  offline: {Icon: CloudOff, color: 'textSecondary'},
  syncFailed: {Icon: CloudAlert, color: 'textSecondary'},
  downloading: {Icon: CloudDownload, color: 'textSecondary'},
  uploading: {Icon: CloudUpload, color: 'textSecondary'},
  synced: {Icon: CloudCheck, color: 'textSecondary'},
};

/** The time left of a grace period that AccountBanner does not announce yet. */
function GraceTimeLeft() {
  const access = useSelector(selectAccess);
  const {checkResult} = useSelector(selectSubscription);
  if (
    access.level !== 'grace' ||
    checkResult !== 'failed' ||
    needsGraceWarning(access)
  ) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" style={styles.timeLeft}>
      {strings.account.subscription.graceTimeLeft(access.remainingMs)}
    </Text>
  );
}

/** Whether edits are saved on the device and, unless `isCompact`, how many await upload. */
export function SyncIndicator({isCompact = false}) {
  const status = useSelector(selectSyncStatus);
  const pendingCount = useSelector(selectPendingCount);
  const rejectedCount = useSelector(selectRejectedCount);
  const {Icon, color} = APPEARANCES[status];
  const text = isCompact
    ? strings.sync.shortStatuses[status]
    : strings.sync.detailedStatuses[status]({pendingCount, rejectedCount});

  return (
    <>
      <View style={[styles.indicator, isCompact && styles.shortIndicator]}>
        <Icon
          size={INDICATOR_ICON_SIZE}
          color={colors[color]}
          style={styles.icon}
        />
        <Text
          variant={isCompact ? 'caption' : 'label'}
          color={color}
          numberOfLines={2}
          style={styles.indicatorText}>
          {text}
        </Text>
      </View>
      {!isCompact && <GraceTimeLeft />}
    </>
  );
}
