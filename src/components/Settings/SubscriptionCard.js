import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {selectAccess, selectSubscription} from 'store/subscription/selectors';
import {selectIsOnline} from 'store/sync/selectors';
import {requestSync} from 'store/sync/slice';
import {PurchaseButtons} from '../SubscriptionGate/PurchaseButtons';
import {
  describeGracePeriod,
  describeInactiveSubscription,
  formatExpiryDate,
} from '../SubscriptionGate/subscriptionTexts';
import {formatDateTime} from './formatDateTime';
import {SettingsCard} from './SettingsCard';
import {styles} from './styles';

const texts = strings.account.subscription;

const TONES = {
  active: 'success',
  grace: 'warning',
  readOnly: 'warning',
  expired: 'error',
  unknown: 'neutral',
};

function describeAccess(access, cached) {
  switch (access.level) {
    case 'active':
      return cached.expiresAt
        ? texts.activeUntil(formatExpiryDate(cached.expiresAt))
        : texts.active;
    case 'grace':
      return describeGracePeriod(access);
    case 'readOnly':
      return texts.readOnly;
    case 'expired':
      return describeInactiveSubscription(cached).message;
    default:
      return strings.account.gate.unknownMessage;
  }
}

export function SubscriptionCard() {
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);
  const {cached, checkResult, isChecking} = useSelector(selectSubscription);
  const isOnline = useSelector(selectIsOnline);
  const hasCheckFailed = checkResult === 'failed';
  return (
    <SettingsCard
      title={strings.settings.subscriptionTitle}
      badge={
        <Badge label={texts.levels[access.level]} tone={TONES[access.level]} />
      }>
      <View style={styles.lines}>
        <Text variant="label">{describeAccess(access, cached)}</Text>
        {hasCheckFailed && cached !== null && (
          <Text variant="caption" color="textSecondary">
            {texts.lastChecked(formatDateTime(cached.lastCheckedAt))}
          </Text>
        )}
      </View>
      {hasCheckFailed && isOnline && (
        <Button
          variant="secondary"
          label={texts.checkNow}
          isLoading={isChecking}
          onPress={() => dispatch(requestSync())}
        />
      )}
      {!hasCheckFailed && access.isPastExpiry && <PurchaseButtons />}
    </SettingsCard>
  );
}
