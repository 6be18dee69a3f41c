import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';
import {Touchable} from '../Touchable/Touchable';

/** `label` is the accessible name; `color` is a key of the theme's colours. */
export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  size = sizes.icon,
  isOutlined = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isOutlined && styles.outlined, style]}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
