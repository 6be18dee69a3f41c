import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  benefits: {gap: spacing.sm, marginBottom: spacing.xs},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  spinner: {alignSelf: 'flex-start'},
});
