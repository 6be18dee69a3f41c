import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {
  selectCanReachServer,
  selectIsOnline,
  selectIsSyncing,
  selectLastSyncedAtMs,
  selectRejectedVersions,
  selectSyncFailureCode,
} from 'store/sync/selectors';
import {requestSync} from 'store/sync/slice';
import {formatDateTime} from './formatDateTime';
import {RejectedRecord} from './RejectedRecord';
import {SettingsCard} from './SettingsCard';

const MAX_LISTED_REJECTION_COUNT = 10;

const texts = strings.sync;

function selectExplanation(state) {
  const failureCode = selectSyncFailureCode(state);
  if (!selectIsOnline(state)) {
    return texts.offlineExplanation;
  }
  return (
    failureCode &&
    (texts.failureExplanations[failureCode] ??
      texts.failureExplanations.unexpected)
  );
}

export function SyncCard() {
  const dispatch = useDispatch();
  const explanation = useSelector(selectExplanation);
  const lastSyncedAtMs = useSelector(selectLastSyncedAtMs);
  const isSyncing = useSelector(selectIsSyncing);
  const canReachServer = useSelector(selectCanReachServer);
  const rejectedVersions = useSelector(selectRejectedVersions);
  const [isRequested, setIsRequested] = useState(false);
  const unlistedCount = rejectedVersions.length - MAX_LISTED_REJECTION_COUNT;

  // Only a sync that the user asked for shows the spinner; every edit starts one too.
  if (isRequested && !isSyncing) {
    setIsRequested(false);
  }

  function startSync() {
    dispatch(requestSync());
    setIsRequested(true);
  }

  return (
    <SettingsCard
      title={strings.settings.syncTitle}
      description={
        lastSyncedAtMs === null
          ? texts.neverSynced
          : texts.lastSynced(formatDateTime(lastSyncedAtMs))
      }>
      {Boolean(explanation) && <Text variant="label">{explanation}</Text>}
      {rejectedVersions.slice(0, MAX_LISTED_REJECTION_COUNT).map(version => (
        <RejectedRecord key={version.id} version={version} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="label" color="textSecondary">
          {texts.moreRejected(unlistedCount)}
        </Text>
      )}
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={texts.syncNow}
        isLoading={isRequested}
        disabled={!canReachServer}
        onPress={startSync}
      />
    </SettingsCard>
  );
}
