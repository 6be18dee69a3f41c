import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, shadows, sizes, spacing, tones} from 'theme';
import {TONE_ICONS} from '../Notice/toneIcons';
import {Text} from '../Text/Text';

function renderToast({type, text1, isVisible}) {
  const Icon = TONE_ICONS[type];
  return (
    Boolean(text1) && (
      <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
        <Icon size={sizes.icon} color={colors[tones[type].surface]} />
        <Text variant="label" color="onPrimary" style={styles.text}>
          {text1}
        </Text>
      </View>
    )
  );
}

const TOAST_RENDERERS = {
  info: renderToast,
  success: renderToast,
  error: renderToast,
};

/** Shows the messages of `services.notifier`. The most recently mounted host receives them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + sizes.header + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.navigation,
    ...shadows.floating,
  },
  text: {flexShrink: 1},
});
