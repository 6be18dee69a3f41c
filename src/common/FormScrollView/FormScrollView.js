import {useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {revealInput} from './revealInput';

/** A ScrollView that keeps the focused field visible when the keyboard shrinks it. */
export function FormScrollView({ref, ...scrollViewProps}) {
  const defaultRef = useRef(null);
  const scrollViewRef = ref ?? defaultRef;

  function revealFocusedInput() {
    if (KeyboardController.isVisible()) {
      revealInput(
        TextInput.State.currentlyFocusedInput(),
        scrollViewRef.current,
      );
    }
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      onLayout={revealFocusedInput}
    />
  );
}
