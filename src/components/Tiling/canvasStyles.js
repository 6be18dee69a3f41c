import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from 'theme';

export const canvasStyles = StyleSheet.create({
  fill: {flex: 1},
  canvas: {flex: 1, overflow: 'hidden'},
  zoomControls: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.xs,
    borderRadius: radii.medium,
  },
  raisedZoomControls: {backgroundColor: colors.surface, ...shadows.raised},

  edgeLine: {
    position: 'absolute',
    backgroundColor: colors.selection,
    pointerEvents: 'none',
  },
  handleTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  horizontalHandle: {width: 34, height: 12},
  verticalHandle: {width: 12, height: 34},
  handleBadge: {
    position: 'absolute',
    bottom: sizes.touchTarget,
    width: 64,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.selection,
  },

  pieceCard: {
    position: 'absolute',
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  topCard: {top: spacing.sm},
  bottomCard: {bottom: spacing.sm},
  leftCard: {left: spacing.lg},
  rightCard: {right: spacing.lg},
  pieceHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingTop: spacing.sm,
    paddingRight: spacing.xs,
  },
});
