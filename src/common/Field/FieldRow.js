import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';

/** Lays out fields or buttons side by side, in equal widths. */
export function FieldRow({style, children}) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1, minWidth: 0},
});
