import {StyleSheet} from 'react-native';
import {COMPACT_CARD_SIZE} from 'components/ProductCard/ProductCard';
import {colors, sizes, spacing} from 'theme';

export const CARD_GAP = spacing.md;
export const LIST_PADDING = spacing.lg;

export const styles = StyleSheet.create({
  drawer: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: LIST_PADDING,
  },
  searchHeader: {paddingRight: LIST_PADDING},
  sideDrawer: {
    width: sizes.panel,
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    borderTopWidth: 0,
  },
  // On iOS, display: 'none' unmounts the native views, with their gestures and scroll offset.
  hidden: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 0,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
  fill: {flex: 1},
  chipRow: {flexShrink: 1},
  chips: {paddingRight: LIST_PADDING},
  list: {height: COMPACT_CARD_SIZE.height, flexGrow: 0},
  listContent: {paddingHorizontal: LIST_PADDING},
  gridContent: {
    gap: CARD_GAP,
    paddingLeft: LIST_PADDING,
    paddingBottom: CARD_GAP,
  },
  card: {marginRight: CARD_GAP},
  noMatches: {
    height: COMPACT_CARD_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: LIST_PADDING,
  },
  obstaclePicture: {alignItems: 'center', justifyContent: 'center'},
});
