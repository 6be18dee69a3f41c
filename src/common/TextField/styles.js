import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes, spacing, typography} from 'theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focusedBox: {borderColor: colors.selection, backgroundColor: colors.surface},
  invalidBox: {borderColor: colors.error, backgroundColor: colors.surface},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numberInput: {fontFamily: fonts.medium},
  multilineInput: {
    minHeight: 96,
    paddingVertical: spacing.sm,
    verticalAlign: 'top',
  },
  disabledInput: {color: colors.textSecondary},
});
