import Check from 'lucide-react-native/icons/check';
import Settings from 'lucide-react-native/icons/settings';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Divider} from 'common/Divider/Divider';
import {Notice} from 'common/Notice/Notice';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {selectProjectSummaries} from 'store/records/selectors';
import {
  selectHasLoadFailed,
  selectIsTokenExpired,
  selectUser,
} from 'store/session/selectors';
import {retryLoad} from 'store/session/slice';
import {selectSubscription} from 'store/subscription/selectors';
import {requestSync} from 'store/sync/slice';
import {colors, sizes} from 'theme';
import {AccountLayout} from '../SignIn/AccountLayout';
import {PasswordRenewalForm} from '../SignIn/PasswordRenewalForm';
import {PurchaseButtons} from './PurchaseButtons';
import {styles} from './styles';
import {describeInactiveSubscription} from './subscriptionTexts';

const texts = strings.account.gate;

function BenefitList() {
  return (
    <View style={styles.benefits}>
      {texts.benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Check size={sizes.icon} color={colors.primary} />
          <Text style={styles.fill}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

/** Returns the `title`, `message` and `body` of the gate's current state. */
function useGateContent(email) {
  const dispatch = useDispatch();
  const isTokenExpired = useSelector(selectIsTokenExpired);
  const hasProjects = useSelector(
    state => selectProjectSummaries(state).length > 0,
  );
  const {cached, checkResult, isChecking} = useSelector(selectSubscription);

  if (isTokenExpired) {
    const {renewal} = strings.account;
    return {
      title: renewal.title,
      message: renewal.message(email),
      body: <PasswordRenewalForm />,
    };
  }
  if (cached) {
    return {
      ...describeInactiveSubscription(cached),
      body: (
        <>
          {cached.expiresAt || hasProjects ? (
            <Notice tone="success" message={texts.projectsKept} />
          ) : (
            <BenefitList />
          )}
          <PurchaseButtons />
        </>
      ),
    };
  }
  if (checkResult === 'failed') {
    return {
      title: texts.unknownTitle,
      message: texts.unknownMessage,
      body: (
        <>
          <Button
            label={strings.common.tryAgain}
            isLoading={isChecking}
            onPress={() => dispatch(requestSync())}
          />
          <PurchaseButtons purchaseVariant="secondary" />
        </>
      ),
    };
  }
  return {
    title: texts.checkingTitle,
    message: texts.checkingMessage,
    body: (
      <ActivityIndicator
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    ),
  };
}

export function SubscriptionGateScreen({navigation}) {
  const dispatch = useDispatch();
  const hasLoadFailed = useSelector(selectHasLoadFailed);
  const email = useSelector(selectUser)?.email;
  const {title, message, body} = useGateContent(email);

  if (hasLoadFailed) {
    return (
      <AccountLayout
        title={texts.loadFailedTitle}
        message={texts.loadFailedMessage}>
        <Button
          label={strings.common.tryAgain}
          onPress={() => dispatch(retryLoad())}
        />
      </AccountLayout>
    );
  }

  return (
    <AccountLayout title={title} message={message}>
      {body}
      <Divider />
      <View style={styles.footer}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.fill}>
          {texts.signedInAs(email)}
        </Text>
        <Button
          variant="plain"
          icon={Settings}
          label={texts.settings}
          onPress={() => navigation.navigate(ROUTES.SETTINGS)}
        />
      </View>
    </AccountLayout>
  );
}
