import {useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {spacing} from 'theme';

/** A ScrollView that keeps the focused field visible when the keyboard shrinks it. */
export function FormScrollView({ref, ...scrollViewProps}) {
  const defaultRef = useRef(null);
  const scrollViewRef = ref ?? defaultRef;
  const contentRef = useRef(null);

  function revealFocusedInput({nativeEvent: {layout}}) {
    if (!KeyboardController.isVisible()) {
      return;
    }
    // The callback does not run for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + spacing.xxl - layout.height);
        scrollViewRef.current?.scrollTo({y});
      },
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={revealFocusedInput}
    />
  );
}
