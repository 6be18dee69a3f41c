import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Notice} from 'common/Notice/Notice';
import {Screen} from 'common/Screen/Screen';
import {ScreenHeader} from 'common/Screen/ScreenHeader';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {selectSessionPhase} from 'store/session/selectors';
import {selectRejectedCount} from 'store/sync/selectors';
import {getHomeGutter, HomeHeader, HomeShell} from '../HomeShell/HomeShell';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {AccountCard} from './AccountCard';
import {CompanyCard, QuoteDefaultsCard} from './BusinessCards';
import {RangefinderCard} from './RangefinderCard';
import {styles} from './styles';
import {SubscriptionCard} from './SubscriptionCard';
import {SyncCard} from './SyncCard';

function SettingsCards({isGated}) {
  const {isPhone, hasSidePanel} = useLayout();
  const rejectedCount = useSelector(selectRejectedCount);
  // Fixed at mount, so that the cards never move under the user's finger.
  const [needsAttention] = useState(isGated || rejectedCount > 0);

  const businessColumn = (
    <View
      key="business"
      style={[styles.column, hasSidePanel && styles.mainColumn]}>
      {isGated && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={strings.settings.lockedNotice}
        />
      )}
      <CompanyCard />
      <QuoteDefaultsCard />
    </View>
  );
  const accountColumn = (
    <View
      key="account"
      style={[styles.column, hasSidePanel && styles.sideColumn]}>
      <SyncCard />
      <SubscriptionCard />
      <RangefinderCard />
      <AccountCard />
    </View>
  );
  // In a single column, whatever sent the user here comes first.
  const isAccountFirst = !hasSidePanel && needsAttention;

  return (
    <FormScrollView
      contentContainerStyle={[
        styles.content,
        {paddingHorizontal: getHomeGutter(isPhone)},
        hasSidePanel && styles.columns,
        isGated && styles.contentBelowBar,
      ]}>
      {isAccountFirst
        ? [accountColumn, businessColumn]
        : [businessColumn, accountColumn]}
    </FormScrollView>
  );
}

export function SettingsScreen({navigation}) {
  const isGated = useSelector(selectSessionPhase) === 'gated';

  if (isGated) {
    return (
      <Screen>
        <ScreenHeader
          title={strings.settings.title}
          onBack={() => navigation.goBack()}
        />
        <AccountBanner />
        <SettingsCards isGated />
      </Screen>
    );
  }
  return (
    <HomeShell>
      <HomeHeader title={strings.settings.title} />
      <SettingsCards isGated={false} />
    </HomeShell>
  );
}
