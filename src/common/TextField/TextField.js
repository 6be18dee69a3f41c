import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {colors, MAX_FONT_SCALE} from 'theme';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';
import {styles} from './styles';

/**
 * A labelled text input. `unit` and `trailing` are shown inside the box, and
 * `accessory` beside it. Remaining props, including `ref`, go to the input.
 */
export function TextField({
  label,
  error,
  hint,
  unit,
  trailing,
  accessory,
  disabled = false,
  isHighlighted = false,
  inputComponent: Input = TextInput,
  inputStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            (isFocused || isHighlighted) && styles.focusedBox,
            Boolean(error) && styles.invalidBox,
          ]}>
          <Input
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            readOnly={disabled}
            {...inputProps}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              disabled && styles.disabledInput,
              inputStyle,
            ]}
          />
          {Boolean(unit) && (
            <Text variant="caption" color="textSecondary">
              {unit}
            </Text>
          )}
          {trailing}
        </View>
        {accessory}
      </View>
    </Field>
  );
}
