import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from 'theme';
import {Chip} from './Chip';

/** A horizontally scrolling single choice. `options` is `[{value, label}]`. */
export function ChipRow({
  options,
  value,
  onChange,
  leading,
  style,
  contentStyle,
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={[styles.content, contentStyle]}>
      {leading}
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm, alignItems: 'center'},
});
