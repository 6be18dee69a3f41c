import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import NativeModal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {colors, MOTION_DURATION_MS} from 'theme';
import {KeyboardControls} from '../Keyboard/KeyboardControls';
import {KeyboardSafeView} from '../Keyboard/KeyboardSafeView';
import {ToastHost} from '../Toast/ToastHost';

// The default omits 'portrait-upside-down', so opening a modal would rotate an iPad.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A full-window layer over a dimmed backdrop. A modal is a separate native
 * window, so it mounts its own gesture root, keyboard controls and toast host.
 */
export function Modal({isVisible, onClose, children}) {
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  if (!isVisible) {
    return null;
  }
  return (
    <NativeModal
      isVisible
      animationIn="fadeIn"
      animationInTiming={durationMs}
      hasBackdrop={false}
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={onClose}
      style={styles.modal}>
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardSafeView style={styles.content}>{children}</KeyboardSafeView>
        <KeyboardControls />
        <ToastHost />
      </GestureHandlerRootView>
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {backgroundColor: colors.navigation, opacity: 0.5},
  fill: {flex: 1},
  content: {pointerEvents: 'box-none'},
});
