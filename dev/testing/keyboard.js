import {act} from '@testing-library/react-native';
import {useSyncExternalStore} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {createListenerSet} from 'services/rangefinder/listenerSet';

const listeners = createListenerSet();
let keyboardState;

beforeEach(() => {
  keyboardState = {isVisible: false, height: 0};
  useKeyboardState.mockImplementation(function useFakeKeyboardState(selector) {
    return selector(useSyncExternalStore(listeners.add, () => keyboardState));
  });
});

/** Opens the keyboard in a screen test, or closes it when `height` is 0. */
export function setKeyboardHeight(height) {
  keyboardState = {isVisible: height > 0, height};
  act(() => listeners.emit());
}
