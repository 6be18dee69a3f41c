import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const MAX_LABEL_FONT_SCALE = 1.15;

/** The active item ignores presses, unless it opens a menu. */
export function NavigationItem({
  label,
  icon: Icon,
  isActive = false,
  isMenu = false,
  onPress,
  style,
}) {
  const color = isActive ? 'onPrimary' : 'onNavigation';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={isActive && !isMenu ? undefined : onPress}
      pressedStyle={isActive ? null : styles.pressed}
      style={[styles.item, isActive && styles.active, style]}>
      <Icon size={22} strokeWidth={1.75} color={colors[color]} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.medium,
  },
  active: {backgroundColor: colors.primary},
  pressed: {backgroundColor: colors.navigationPressed},
});
