import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const quantityStyles = StyleSheet.create({
  fill: {flex: 1},

  summary: {gap: spacing.sm},
  canvasSummary: {
    margin: spacing.lg,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  panelSummary: {gap: spacing.xs},
  summaryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  canvasSummaryButton: {paddingHorizontal: spacing.md},
  figures: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  figure: {flex: 1},
  wideFigure: {flex: 1.4},
  consumption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  consumptionText: {flex: 1, paddingVertical: spacing.xs},
  shortfall: {backgroundColor: colors.warningSurface},
  remedy: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  remedyLabel: {textDecorationLine: 'underline'},

  product: {gap: spacing.md},
  productHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  productPicture: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.small,
  },
  working: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  workingRow: {flexDirection: 'row', gap: spacing.md},
  workingLabel: {minWidth: 56},
});
