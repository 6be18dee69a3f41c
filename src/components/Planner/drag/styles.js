import {StyleSheet} from 'react-native';
import {LABEL_FONT_SIZE, LABEL_HEIGHT_PX} from 'drawings/common/labelLayout';
import {colors, fonts, radii, shadows, spacing} from 'theme';
import {LINE_LENGTH_PX} from './dragStyles';

const GAP_LABEL_WIDTH_PX = 50;
const TILE_GHOST_SIZE_PX = 72;
const SURFACE_LABEL_WIDTH_PX = 160;

/** Lays out a box with its centre at the overlay's origin. */
export function getCentredBox(width, height) {
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
  };
}

export const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    overflow: 'hidden',
  },
  gapLine: {
    ...getCentredBox(LINE_LENGTH_PX, 1.5),
    backgroundColor: colors.selection,
  },
  guideLine: {
    ...getCentredBox(LINE_LENGTH_PX, 1.5),
    backgroundColor: colors.primary,
  },
  gapLabel: {
    ...getCentredBox(GAP_LABEL_WIDTH_PX, LABEL_HEIGHT_PX),
    borderRadius: 6,
    backgroundColor: colors.selection,
  },
  gapText: {
    width: GAP_LABEL_WIDTH_PX,
    height: LABEL_HEIGHT_PX,
    padding: 0,
    includeFontPadding: false,
    textAlign: 'center',
    fontFamily: fonts.medium,
    fontSize: LABEL_FONT_SIZE,
    color: colors.surface,
  },
  tileGhost: {
    ...getCentredBox(SURFACE_LABEL_WIDTH_PX, TILE_GHOST_SIZE_PX),
    alignItems: 'center',
  },
  tilePicture: {
    width: TILE_GHOST_SIZE_PX,
    height: TILE_GHOST_SIZE_PX,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.surface,
    ...shadows.floating,
  },
  surfaceLabel: {
    position: 'absolute',
    bottom: TILE_GHOST_SIZE_PX + spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.selection,
  },
});
