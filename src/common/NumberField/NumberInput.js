import {Platform} from 'react-native';
import MaskInput from 'react-native-mask-input';
import {styles} from '../TextField/styles';
import {TextField} from '../TextField/TextField';

const MAX_CHARACTER_COUNT = 12;

// The mask keeps separators, signs and letters so that the parser can refuse
// them: dropping the point from "2.4" would silently give 24.
const NUMBER_MASK = Array(MAX_CHARACTER_COUNT).fill(/\S/);

// iOS has no number pad with a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** A TextField with a numeric keypad. Its `value` is the typed text. */
export function NumberInput({
  isDecimal = false,
  isSigned = false,
  onChangeText,
  ...fieldProps
}) {
  const unsignedKeyboardType = isDecimal ? 'decimal-pad' : 'number-pad';
  return (
    <TextField
      inputComponent={MaskInput}
      inputStyle={styles.numberInput}
      mask={NUMBER_MASK}
      placeholder=""
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      selectTextOnFocus
      autoCorrect={false}
      {...fieldProps}
      onChangeText={maskedText => onChangeText(maskedText)}
    />
  );
}
