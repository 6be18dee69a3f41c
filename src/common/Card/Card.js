import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';

export function Card({isPadded = true, style, ...viewProps}) {
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: {padding: spacing.xl, gap: spacing.lg},
});
