import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from 'theme';

const cover = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0};

export const styles = StyleSheet.create({
  fill: {flex: 1},
  loading: {...cover, backgroundColor: colors.background},
  overlay: {
    ...cover,
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  middle: {flex: 1, pointerEvents: 'box-none'},
  hint: {left: 0, right: 0, bottom: spacing.xs},
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  inlineChips: {flexShrink: 1},
  stackedChips: {marginHorizontal: -spacing.lg},
  stackedChipContent: {paddingHorizontal: spacing.lg},
  actions: {flexDirection: 'row', gap: spacing.sm},
  squareButton: {width: sizes.control, height: sizes.control},
  floating: {
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  panelFrame: {
    ...cover,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  raisedPanelFrame: {bottom: sizes.control + spacing.md},
  panel: {width: 320, maxHeight: '100%'},
  stackedPanel: {width: '100%', maxHeight: '56%'},
  panelHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  panelContent: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
