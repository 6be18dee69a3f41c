import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const OUTLINED = {backgroundColor: colors.surface, borderColor: colors.border};

const VARIANTS = {
  primary: {color: 'onPrimary', style: {backgroundColor: colors.primary}},
  secondary: {color: 'text', style: OUTLINED},
  destructive: {color: 'error', style: OUTLINED},
  destructiveFilled: {
    color: 'onPrimary',
    style: {backgroundColor: colors.error},
  },
  selected: {
    color: 'selection',
    style: {backgroundColor: colors.selectionSurface},
  },
  dashed: {color: 'textSecondary', style: {...OUTLINED, borderStyle: 'dashed'}},
  plain: {color: 'primary', style: {paddingHorizontal: spacing.sm}},
};

/** `icon` and `trailingIcon` are Lucide components. */
export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}) {
  const {color, style: variantStyle} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyle, style]}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {Icon && !isLoading && <Icon size={18} color={colors[color]} />}
      <Text weight="medium" color={color} align="center" style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={18} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: {flexShrink: 1},
});
