import {useRoute} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Dialog} from 'common/Modal/Dialog';
import {Text} from 'common/Text/Text';
import {needsGraceWarning} from 'domain/subscription';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {selectHasSaveFailed} from 'store/persistence/selectors';
import {retrySave} from 'store/persistence/slice';
import {selectIsTokenExpired, selectUser} from 'store/session/selectors';
import {selectAccess, selectSubscription} from 'store/subscription/selectors';
import {selectIsOnline, selectRejectedCount} from 'store/sync/selectors';
import {requestSync} from 'store/sync/slice';
import {PasswordRenewalForm} from '../SignIn/PasswordRenewalForm';
import {describeGracePeriod} from '../SubscriptionGate/subscriptionTexts';
import {BannerRow} from './BannerRow';

function SaveFailureBanner() {
  const dispatch = useDispatch();
  return (
    <BannerRow
      tone="error"
      icon={TriangleAlert}
      message={strings.sync.saveFailedBanner}
      actionLabel={strings.common.tryAgain}
      onAction={() => dispatch(retrySave())}
    />
  );
}

/** The dialog opens on request, so that it never interrupts a design in front of a customer. */
function ExpiredTokenBanner() {
  const texts = strings.account.renewal;
  const {email} = useSelector(selectUser);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <BannerRow
        tone="info"
        icon={KeyRound}
        message={texts.banner}
        actionLabel={texts.action}
        onAction={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={texts.title}
        width={440}
        onClose={() => setIsDialogVisible(false)}>
        <Text color="textSecondary">{texts.message(email)}</Text>
        <PasswordRenewalForm autoFocus />
      </Dialog>
    </>
  );
}

function SubscriptionBanner() {
  const texts = strings.account.subscription;
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);
  const {checkResult} = useSelector(selectSubscription);
  const isOnline = useSelector(selectIsOnline);
  const isReadOnly = access.level === 'readOnly';
  const isAwaitingFirstCheck = checkResult === 'none';

  if (isReadOnly && isAwaitingFirstCheck) {
    return <BannerRow tone="neutral" icon={Clock} message={texts.checking} />;
  }
  if (!isReadOnly && (isAwaitingFirstCheck || !needsGraceWarning(access))) {
    return null;
  }
  return (
    <BannerRow
      tone="warning"
      icon={isReadOnly ? Lock : Clock}
      message={isReadOnly ? texts.readOnly : describeGracePeriod(access)}
      actionLabel={isOnline ? texts.checkNow : null}
      onAction={() => dispatch(requestSync())}
    />
  );
}

function RejectionBanner({rejectedCount}) {
  const switchView = useSwitchView();
  const route = useRoute();
  if (route.name === ROUTES.SETTINGS) {
    return null;
  }
  return (
    <BannerRow
      tone="warning"
      icon={CloudAlert}
      message={strings.sync.rejectedBanner(rejectedCount)}
      actionLabel={strings.sync.review}
      onAction={() => switchView(ROUTES.SETTINGS)}
    />
  );
}

/** A full-width row for each account problem that needs the user, or nothing. */
export function AccountBanner() {
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const isTokenExpired = useSelector(selectIsTokenExpired);
  const isOnline = useSelector(selectIsOnline);
  const rejectedCount = useSelector(selectRejectedCount);
  return (
    <>
      {hasSaveFailed && <SaveFailureBanner />}
      {isTokenExpired && isOnline && <ExpiredTokenBanner />}
      <SubscriptionBanner />
      {rejectedCount > 0 && <RejectionBanner rejectedCount={rejectedCount} />}
    </>
  );
}
