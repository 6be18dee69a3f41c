import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

const SIDE_COLUMN_WIDTH = 320;
const CONTENT_WIDTH = 1140;
const DRAWING_HEIGHT = 740;

export const EXPORT_SIZES = {
  plan: {width: CONTENT_WIDTH, height: DRAWING_HEIGHT},
  elevation: {
    width: CONTENT_WIDTH - SIDE_COLUMN_WIDTH - spacing.xl,
    height: DRAWING_HEIGHT,
  },
  keyPlan: {width: SIDE_COLUMN_WIDTH, height: 200},
};

export const exportStyles = StyleSheet.create({
  page: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CONTENT_WIDTH + 2 * spacing.xxl,
    gap: spacing.lg,
    padding: spacing.xxl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  body: {flexDirection: 'row', gap: spacing.xl},
  sideColumn: {width: SIDE_COLUMN_WIDTH, gap: spacing.md},
  titleBlock: {
    flexDirection: 'row',
    gap: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 2,
    borderTopColor: colors.wall,
  },
  titleCell: {flex: 1},
});
