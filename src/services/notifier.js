import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export const notifier = {
  /** @param {{type?: 'info' | 'success' | 'error', text: string}} message */
  showToast({type = 'info', text}) {
    Toast.show({type, text1: text});
    AccessibilityInfo.announceForAccessibility(text);
  },
};
