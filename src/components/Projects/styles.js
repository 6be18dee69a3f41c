import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  search: {flexBasis: 300, flexShrink: 1},
  filters: {gap: spacing.md, paddingBottom: spacing.lg},
  body: {flex: 1},
  list: {flexGrow: 1, gap: spacing.md, paddingBottom: 80},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md - 2,
  },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  names: {flex: 1},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  timeColumn: {width: 140},
  statusColumn: {width: 100, alignItems: 'flex-start'},
  totalColumn: {width: 140},
  deleteAction: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colors.error,
  },
});
