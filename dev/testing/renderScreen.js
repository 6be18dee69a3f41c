import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {ServicesContext} from 'hooks/useServices';
import {ROUTES} from 'navigation/routes';

export const WINDOW_SIZES = {
  tablet: {width: 1180, height: 820},
  phone: {width: 390, height: 844},
};

const MEASURED_LAYOUT = {x: 0, y: 0, width: 750, height: 560};

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Gives every mounted MeasuredView a size; the test renderer has no layout. */
export function layOutMeasuredViews() {
  for (const view of screen.UNSAFE_queryAllByType(MeasuredView)) {
    fireEvent(view.children[0], 'layout', {
      nativeEvent: {layout: MEASURED_LAYOUT},
    });
  }
}

/** Renders `element` with a store and services, such as those of createSignedInStore. */
export function renderWithProviders(
  element,
  {store, services, windowSize = WINDOW_SIZES.tablet},
) {
  act(() => Dimensions.set({window: {...windowSize, scale: 2, fontScale: 1}}));
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>{element}</GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
  layOutMeasuredViews();
}

/**
 * Renders `component` as the route `routeName`, above Projects. Every other
 * route is empty; `getCurrentRoute` tells where the screen has navigated.
 */
export function renderScreen(
  component,
  {routeName, params, ...providerOptions},
) {
  const navigationRef = createNavigationContainerRef();
  const parentRoutes =
    routeName === ROUTES.PROJECTS ? [] : [{name: ROUTES.PROJECTS}];
  renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{routes: [...parentRoutes, {name: routeName, params}]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.values(ROUTES).map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={name === routeName ? component : EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    providerOptions,
  );
  return {
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    navigationRef,
  };
}
