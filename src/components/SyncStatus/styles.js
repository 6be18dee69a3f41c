import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme';

export const INDICATOR_ICON_SIZE = 16;

const INDICATOR_GAP = spacing.sm - 2;

export const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INDICATOR_GAP,
    maxWidth: '100%',
  },
  // Wide enough for "Saving…", so that the header does not shift with each edit.
  shortIndicator: {minWidth: 84, marginHorizontal: spacing.sm},
  icon: {flexShrink: 0},
  indicatorText: {flexShrink: 1},
  timeLeft: {marginLeft: INDICATOR_ICON_SIZE + INDICATOR_GAP},
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  bannerText: {flex: 1, paddingVertical: spacing.sm},
  bannerAction: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  bannerActionLabel: {textDecorationLine: 'underline'},
});
