import {StyleSheet} from 'react-native';
import {colors, opacities, radii, spacing} from 'theme';

export const PICTURE_ASPECT_RATIO = 1.6;

export const styles = StyleSheet.create({
  card: {
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedCard: {borderWidth: 2, borderColor: colors.selection},
  disabledCard: {opacity: opacities.disabled},
  cardPicture: {width: '100%', aspectRatio: PICTURE_ASPECT_RATIO},
  compactPicture: {flex: 1},
  details: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compactDetails: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 2,
  },
  priceRow: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  size: {flex: 1},
  picture: {
    backgroundColor: colors.backgroundStrong,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  pictureLayer: {position: 'absolute', width: '100%', height: '100%'},
  missingPhoto: {backgroundColor: colors.border},
  colourDot: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  gridContent: {flexGrow: 1},
});
