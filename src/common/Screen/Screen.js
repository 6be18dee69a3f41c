import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors} from 'theme';
import {KeyboardSafeView} from '../Keyboard/KeyboardSafeView';

/** The root of a screen: keeps content clear of the system bars (`edges`) and the keyboard. */
export function Screen({
  edges,
  backgroundColor = colors.background,
  isDark = false,
  style,
  children,
}) {
  return (
    <KeyboardSafeView style={{backgroundColor}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView edges={edges} style={[styles.content, style]}>
        {children}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
