import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

// A toast goes to the topmost modal's host. The delay lets a modal that is
// closing unmount first, since it would take the toast with it.
const SHOW_DELAY_MS = 100;
const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

export const notifier = {
  /** @param {{type?: 'info' | 'success' | 'error', text: string}} message */
  showToast({type = 'info', text}) {
    const visibilityTime = Math.max(
      MIN_DURATION_MS,
      text.length * DURATION_PER_CHARACTER_MS,
    );
    setTimeout(() => {
      Toast.show({type, text1: text, visibilityTime});
      AccessibilityInfo.announceForAccessibility(text);
    }, SHOW_DELAY_MS);
  },
};
