import {Pressable, StyleSheet} from 'react-native';
import {opacities} from 'theme';

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
