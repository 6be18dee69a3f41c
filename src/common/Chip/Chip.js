import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

export function Chip({
  label,
  icon: Icon,
  isSelected = false,
  ...touchableProps
}) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.chip, isSelected && styles.selected]}>
      {Icon && <Icon size={16} color={colors[color]} />}
      <Text variant="label" weight="medium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    backgroundColor: colors.navigation,
    borderColor: colors.navigation,
  },
});
