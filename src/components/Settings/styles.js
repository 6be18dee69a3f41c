import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingBottom: spacing.xxl},
  contentBelowBar: {paddingTop: spacing.lg},
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {gap: spacing.lg},
  mainColumn: {flex: 1},
  sideColumn: {width: sizes.panel + spacing.xxl},
  cardHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  lines: {gap: spacing.xs},
  rejectedRecord: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.warningSurface,
  },
});
