import {useNavigation, useRoute} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionMenu} from 'common/Modal/ActionMenu';
import {NavigationFrame} from 'common/Navigation/NavigationFrame';
import {NavigationItem} from 'common/Navigation/NavigationItem';
import strings from 'localization/en';
import {ROUTES} from 'navigation/routes';
import {useSwitchView} from 'navigation/useSwitchView';
import {colors, spacing} from 'theme';
import {AccountBanner} from '../SyncStatus/AccountBanner';
import {ProjectHeader} from './ProjectHeader';
import {getProjectView, PROJECT_VIEWS} from './projectViews';

/** The frame of a project's views: navigation, header and account banner. */
export function ProjectShell({projectId, children}) {
  const navigation = useNavigation();
  const route = useRoute();
  const switchView = useSwitchView();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const activeView = getProjectView(route.name);

  function openView(routeName, params) {
    if (routeName === ROUTES.ROOM_WIZARD) {
      navigation.navigate(routeName, {projectId});
    } else {
      switchView(routeName, {projectId, ...params});
    }
  }

  function buildItem(view) {
    return {
      label: view.label,
      icon: view.icon,
      isActive: view === activeView,
      onPress: () => openView(view.routeName),
    };
  }

  const openProjects = () => switchView(ROUTES.PROJECTS);
  const moreItem = {
    label: strings.navigation.more,
    icon: Ellipsis,
    isActive: !activeView.isInBar,
    onPress: () => setIsMenuVisible(true),
    isMenu: true,
  };
  const detailsItem = {
    label: strings.navigation.projectDetails,
    icon: Pencil,
    onPress: () => navigation.navigate(ROUTES.PROJECT_DETAILS, {projectId}),
  };

  return (
    <NavigationFrame
      railHeader={
        <>
          <NavigationItem
            label={strings.navigation.projects}
            icon={ChevronLeft}
            onPress={openProjects}
          />
          <View style={styles.railDivider} />
        </>
      }
      railItems={PROJECT_VIEWS.map(buildItem)}
      barItems={[
        ...PROJECT_VIEWS.filter(view => view.isInBar).map(buildItem),
        moreItem,
      ]}>
      <ProjectHeader
        projectId={projectId}
        view={activeView}
        onBack={openProjects}
        onOpenView={openView}
        onOpenDetails={detailsItem.onPress}
      />
      <AccountBanner />
      <View style={styles.content}>{children}</View>
      <ActionMenu
        isVisible={isMenuVisible}
        title={strings.navigation.more}
        actions={[
          ...PROJECT_VIEWS.filter(view => !view.isInBar).map(buildItem),
          detailsItem,
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </NavigationFrame>
  );
}

const styles = StyleSheet.create({
  railDivider: {
    height: 1,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.navigationPressed,
  },
  content: {flex: 1},
});
