import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  playSelection: () => selectionAsync(),
  playError: () => notificationAsync(NotificationFeedbackType.Error),
};
