import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  fields: {gap: spacing.md},
  fill: {flex: 1},
  stepCard: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.background,
  },
  stepAction: {marginTop: spacing.sm},
  partRow: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  partPicture: {width: 48, height: 40, borderRadius: radii.small},
  subtotalRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
