import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Calls `onBack` for Android's back button, instead of leaving the screen,
 * while `isEnabled` and no other screen is above this one.
 */
export function useBackButton(onBack, isEnabled) {
  const isFocused = useIsFocused();
  const isActive = isEnabled && isFocused && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isActive]);
}
