import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

const TOP_RULE = {borderTopWidth: 1, borderTopColor: colors.divider};

export const styles = StyleSheet.create({
  fill: {flex: 1},
  statusButton: {flexGrow: 1},
  tabs: {width: 340},
  tableNote: {...TOP_RULE, padding: spacing.lg},
  addButtons: {
    ...TOP_RULE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  supplier: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  stackedSupplier: {paddingBottom: spacing.md},
  switchCard: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  amounts: {gap: spacing.sm},
  amountRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  notices: {gap: spacing.sm},
});
