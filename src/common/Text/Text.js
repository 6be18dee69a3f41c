import {StyleSheet, Text as NativeText} from 'react-native';
import {colors, fonts, MAX_FONT_SCALE, typography} from 'theme';

/**
 * `variant`, `weight` and `color` are keys of the theme's `typography`, `fonts`
 * and `colors`.
 */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        weight && {fontFamily: fonts[weight]},
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({text: {includeFontPadding: false}});
