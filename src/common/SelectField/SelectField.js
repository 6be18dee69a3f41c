import {Picker} from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {colors, sizes, typography} from 'theme';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';
import {styles as textFieldStyles} from '../TextField/styles';
import {Touchable} from '../Touchable/Touchable';

/**
 * A single choice from `options` (`[{value, label}]`) in the platform's picker.
 * iOS shows an inline wheel below the field; elsewhere a transparent picker
 * covers the field and opens its own menu.
 */
export function SelectField({
  label,
  options,
  value,
  onChange,
  disabled = false,
  error,
  hint,
  style,
}) {
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(option => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
      itemStyle={styles.wheelItem}
      style={hasWheel ? undefined : styles.transparentPicker}>
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  const summary = (
    <View
      aria-hidden
      style={[
        textFieldStyles.box,
        isWheelVisible && textFieldStyles.focusedBox,
        Boolean(error) && textFieldStyles.invalidBox,
      ]}>
      <Text
        numberOfLines={1}
        color={disabled ? 'textSecondary' : 'text'}
        style={styles.value}>
        {selectedLabel}
      </Text>
      <ChevronDown size={sizes.icon} color={colors.textSecondary} />
    </View>
  );

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      {hasWheel ? (
        <>
          <Touchable
            aria-label={label}
            aria-valuetext={selectedLabel}
            aria-expanded={isWheelVisible}
            disabled={disabled}
            onPress={() => setIsWheelVisible(!isWheelVisible)}
            style={textFieldStyles.row}>
            {summary}
          </Touchable>
          {isWheelVisible && picker}
        </>
      ) : (
        <View style={textFieldStyles.row}>
          {summary}
          {picker}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1},
  wheelItem: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
  },
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});
