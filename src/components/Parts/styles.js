import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
};

export const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl},
  phonePage: {gap: spacing.md, padding: spacing.md},
  header: {...ROW, minHeight: sizes.touchTarget},
  sortButton: {minHeight: sizes.touchTarget, gap: spacing.xs},
  sortChips: {gap: spacing.sm, padding: spacing.md},
  row: {
    ...ROW,
    minHeight: sizes.control + spacing.xs,
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  description: {flex: 1},
  code: {maxWidth: '100%'},
  picture: {width: 48, height: 38, borderRadius: radii.small},
  placeholderPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
