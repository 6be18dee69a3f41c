import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing, typography} from 'theme';

export const PANEL_WIDTH = 420;
export const SHEET_HEIGHT = '58%';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  section: {gap: spacing.md - 2},
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  // Two lines are reserved, so the fields stay still when the hint changes.
  hint: {minHeight: 2 * typography.label.lineHeight},
  measureButton: {minWidth: 132},
  wallGroup: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  turnRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  summaryRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},

  sketch: {backgroundColor: colors.background},
  heightCardLayer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  heightCard: {
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },

  shapeContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  phoneShapeContent: {padding: spacing.lg},
  shapeColumn: {width: '100%', maxWidth: 920, gap: spacing.md},
  shapeHeading: {gap: spacing.xs, marginBottom: spacing.md},
  shapeRow: {gap: spacing.md},
  shapeCard: {flexGrow: 1, paddingVertical: spacing.xl},
  phoneShapeCard: {paddingVertical: spacing.sm},
});
