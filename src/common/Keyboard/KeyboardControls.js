import {StyleSheet, View} from 'react-native';
import {KeyboardToolbar} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import strings from 'localization/en';

/** Previous, next and done controls above the keyboard; iOS number pads have none. */
export function KeyboardControls() {
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  // Stays mounted while hidden, to receive the focus event that precedes the keyboard.
  return (
    <View style={[styles.overlay, !isKeyboardVisible && styles.hidden]}>
      <KeyboardToolbar insets={insets}>
        <KeyboardToolbar.Prev />
        <KeyboardToolbar.Next />
        <KeyboardToolbar.Done text={strings.common.done} />
      </KeyboardToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  hidden: {display: 'none'},
});
