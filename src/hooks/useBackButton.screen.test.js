import {act} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {ROUTES} from 'navigation/routes';
import {createSignedInStore} from '../../dev/testing/createSignedInStore';
import {renderScreen} from '../../dev/testing/renderScreen';
import {useBackButton} from './useBackButton';

/** Renders a screen that handles the back button, beneath another. `pressBack` calls the latest listener, as Android does. */
async function renderBackHandler() {
  const listeners = new Set();
  const onBack = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  function HandlerScreen() {
    useBackButton(onBack, true);
    return null;
  }
  const {navigationRef} = renderScreen(HandlerScreen, {
    routeName: ROUTES.PLANNER,
    ...(await createSignedInStore()),
  });
  act(() => navigationRef.navigate(ROUTES.ROOM_WIZARD));
  return {onBack, pressBack: () => act(() => [...listeners].at(-1)())};
}

test('a covered screen ignores the back button', async () => {
  const {onBack, pressBack} = await renderBackHandler();
  pressBack();
  expect(onBack).not.toHaveBeenCalled();
});

test('a screen handles the back button once it is uncovered', async () => {
  const {onBack, pressBack} = await renderBackHandler();
  pressBack();
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});
