import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const headerStyles = StyleSheet.create({
  steps: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stepLine: {
    width: 40,
    height: 2,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.divider,
  },
  stepCircle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.backgroundStrong,
  },
  currentStepCircle: {backgroundColor: colors.primary},
  doneStepCircle: {backgroundColor: colors.successSurface},
  trailing: {flex: 1, alignItems: 'flex-end', marginLeft: sizes.touchTarget},
  rangefinder: {
    minHeight: sizes.touchTarget,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
  },
  rangefinderLabel: {flexShrink: 1},
});
