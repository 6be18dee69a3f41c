import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing, tones} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {TONE_ICONS} from './toneIcons';

/** An inline message, with an optional remedy (`actionLabel`, `onAction`). */
export function Notice({
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  message,
  actionLabel,
  onAction,
  style,
}) {
  const {color, surface} = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[surface]}, style]}>
      <Icon size={18} color={colors[color]} style={styles.icon} />
      <View style={styles.body}>
        <Text variant="label" color={color}>
          {message}
        </Text>
        {Boolean(actionLabel) && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text
              variant="label"
              weight="semiBold"
              color={color}
              style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md - 2,
    padding: spacing.md,
    borderRadius: radii.medium,
  },
  icon: {marginTop: 2},
  body: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
