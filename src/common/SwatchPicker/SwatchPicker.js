import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';
import {Field} from '../Field/Field';
import {Touchable} from '../Touchable/Touchable';

/** A single choice of colour. `options` is `[{value, label, colour}]`; the label names the choice. */
export function SwatchPicker({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  const selectedOption = options.find(option => option.value === value);
  return (
    <Field
      label={selectedOption ? `${label} · ${selectedOption.label}` : label}
      style={style}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option === selectedOption}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.ring,
              option === selectedOption && styles.selectedRing,
            ]}>
            <View style={[styles.swatch, {backgroundColor: option.colour}]} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  ring: {
    width: sizes.control + 4,
    height: sizes.control + 4,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.selection},
  swatch: {
    flex: 1,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
