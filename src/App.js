import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {KeyboardControls} from 'common/Keyboard/KeyboardControls';
import {ToastHost} from 'common/Toast/ToastHost';
import {RecoveryBoundary} from 'components/Recovery/RecoveryBoundary';
import {ServicesContext} from 'hooks/useServices';
import {AppNavigation} from 'navigation/AppNavigation';
import {createAppStore} from 'store';
import {colors} from 'theme';

/** `services` holds the device adapters; see docs/architecture.md. */
export function App({services}) {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <RecoveryBoundary>
                <AppNavigation />
              </RecoveryBoundary>
              <KeyboardControls />
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
