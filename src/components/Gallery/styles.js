import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const GRID_GAP = spacing.lg;
export const GRID_PADDING = spacing.xl;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  grid: {gap: GRID_GAP, padding: GRID_PADDING},
  gridRow: {gap: GRID_GAP},
  gridHeader: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  card: {
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  approvedCard: {borderColor: colors.success},
  cardPicture: {aspectRatio: 4 / 3, backgroundColor: colors.backgroundStrong},
  cardFooter: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  viewer: {flex: 1, backgroundColor: colors.black},
  page: {overflow: 'hidden'},
  controls: {
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topControls: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controlGroup: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.navigationPressed,
  },
  approvedButton: {
    borderColor: colors.success,
    backgroundColor: colors.successSurface,
  },
});
