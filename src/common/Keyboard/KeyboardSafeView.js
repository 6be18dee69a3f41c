import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {sizes} from 'theme';

/** Fills the window, less the keyboard and its toolbar. */
export function KeyboardSafeView({style, ...viewProps}) {
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const marginBottom =
    keyboardHeight > 0 ? keyboardHeight + sizes.keyboardToolbar : 0;
  return <View {...viewProps} style={[styles.view, style, {marginBottom}]} />;
}

const styles = StyleSheet.create({view: {flex: 1}});
