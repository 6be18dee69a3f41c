import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  container: {flex: 1, overflow: 'hidden'},
  cover: {flex: 1, backgroundColor: colors.background},

  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingRight: spacing.lg,
  },
  phoneToolbar: {gap: spacing.sm, paddingTop: spacing.sm},
  surfaceChips: {paddingHorizontal: spacing.lg},
  toolbarLegend: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  legend: {flexDirection: 'row', gap: spacing.md},
  legendEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },

  panelTop: {gap: spacing.md},
  sidePanelTop: {paddingTop: spacing.xs},
  areaChips: {paddingHorizontal: 0},
  tileHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tilePicture: {width: 56, height: 56, borderRadius: radii.medium},
  layoutRow: {flexDirection: 'row', gap: spacing.sm},
  layoutCard: {
    flex: 1,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
  buttons: {gap: spacing.sm},

  tileGrid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tileCard: {width: 140, flexGrow: 1, maxWidth: 180},
});
