import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {colors} from 'theme';
import {KeyboardSafeView} from '../Keyboard/KeyboardSafeView';

/** The root of a screen: keeps content clear of the system bars (`edges`) and the keyboard. */
export function Screen({
  edges = ['top', 'right', 'bottom', 'left'],
  backgroundColor = colors.background,
  isDark = false,
  style,
  children,
}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const uncoveredEdges = edges.filter(
    edge => edge !== 'bottom' || !isKeyboardVisible,
  );
  return (
    <KeyboardSafeView style={{backgroundColor}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView edges={uncoveredEdges} style={[styles.content, style]}>
        {children}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
