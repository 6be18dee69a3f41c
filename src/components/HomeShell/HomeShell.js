import {useRoute} from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import {StyleSheet, View} from 'react-native';
import {Logo} from 'common/Logo/Logo';
import {NavigationFrame} from 'common/Navigation/NavigationFrame';
import {Text} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {spacing} from 'theme';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {SyncIndicator} from '../SyncStatus/SyncIndicator';

const DESTINATIONS = [
  {
    routeName: ROUTES.PROJECTS,
    label: strings.navigation.projects,
    icon: FolderOpen,
  },
  {
    routeName: ROUTES.CATALOGUE,
    label: strings.navigation.catalogue,
    icon: LayoutGrid,
  },
  {
    routeName: ROUTES.SETTINGS,
    label: strings.navigation.settings,
    icon: Settings,
  },
];

/** The frame of the screens outside a project. */
export function HomeShell({children}) {
  const route = useRoute();
  const switchView = useSwitchView();
  const items = DESTINATIONS.map(({routeName, ...item}) => ({
    ...item,
    isActive: routeName === route.name,
    onPress: () => switchView(routeName),
  }));
  return (
    <NavigationFrame
      railHeader={
        <View style={styles.logo}>
          <Logo />
        </View>
      }
      railItems={items}
      barItems={items}>
      <AccountBanner />
      {children}
    </NavigationFrame>
  );
}

/** A home screen's large title, with the sync state below it and `children` as actions. */
export function HomeHeader({title, children}) {
  const {isPhone} = useLayout();
  return (
    <View
      style={[
        styles.header,
        {paddingHorizontal: getHomeGutter(isPhone)},
        isPhone && styles.phoneHeader,
      ]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <SyncIndicator />
      </View>
      {children}
    </View>
  );
}

/** The horizontal padding of a home screen's content. */
export function getHomeGutter(isPhone) {
  return isPhone ? spacing.lg : spacing.xxl;
}

const styles = StyleSheet.create({
  logo: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  phoneHeader: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  titles: {flex: 1, alignItems: 'flex-start'},
});
