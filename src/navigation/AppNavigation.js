import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {selectSessionPhase, selectUserId} from 'store/session/selectors';
import {colors} from 'theme';
import {RootNavigator} from './RootNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

const DOCUMENT_TITLE = {formatter: () => strings.common.appName};

/** Mounts the screens once storage has loaded, keyed by account so that no screen state crosses accounts. */
export function AppNavigation() {
  const {launchScreen} = useServices();
  const isLoading = useSelector(
    state => selectSessionPhase(state) === 'loading',
  );
  const userId = useSelector(selectUserId);

  useEffect(() => {
    if (!isLoading) {
      launchScreen.hide();
    }
  }, [isLoading, launchScreen]);

  if (isLoading) {
    return null;
  }
  return (
    <NavigationContainer
      key={userId}
      theme={NAVIGATION_THEME}
      documentTitle={DOCUMENT_TITLE}>
      <RootNavigator />
    </NavigationContainer>
  );
}
