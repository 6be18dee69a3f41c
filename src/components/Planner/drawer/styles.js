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
  sideDrawer: {width: sizes.panel, paddingVertical: spacing.xs},
  // On iOS, display: 'none' unmounts the native views, with their gestures and scroll offset.
  hidden: {
    height: 0,
    paddingVertical: 0,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  fill: {flex: 1},
  chipRow: {flexShrink: 1},
  chips: {paddingRight: LIST_PADDING},
  list: {height: COMPACT_CARD_SIZE.height, flexGrow: 0},
  listContent: {paddingHorizontal: LIST_PADDING},
  card: {marginRight: CARD_GAP},
  noMatches: {
    height: COMPACT_CARD_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: LIST_PADDING,
  },
  obstaclePicture: {alignItems: 'center', justifyContent: 'center'},
});
