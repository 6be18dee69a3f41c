import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const MARKER_SIZE = 20;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  container: {flex: 1, overflow: 'hidden'},
  cover: {flex: 1, backgroundColor: colors.background},

  sheet: {flex: 1, overflow: 'hidden', backgroundColor: colors.surface},
  framedSheet: {
    margin: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  phoneSheetHeader: {paddingTop: spacing.sm, paddingBottom: 0},

  fitButton: {position: 'absolute', top: spacing.sm, right: spacing.lg},
  details: {gap: spacing.sm},
  wideDetails: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xxl,
  },
  keyPlan: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shareButtons: {flexShrink: 1, gap: spacing.sm},

  table: {gap: spacing.md},
  columnHeadings: {paddingBottom: spacing.xs},
  cells: {flexDirection: 'row', gap: spacing.xs},
  itemRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  selectedItemRow: {backgroundColor: colors.selectionSurface},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.navigation,
  },
  selectedMarker: {backgroundColor: colors.selection},
  swatch: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
