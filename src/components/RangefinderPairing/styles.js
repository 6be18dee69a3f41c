import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollView: {backgroundColor: colors.background},
  content: {flexGrow: 1, alignItems: 'center', padding: spacing.xl},
  column: {width: '100%', maxWidth: 560, flexGrow: 1, gap: spacing.lg},
  heading: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
  list: {gap: spacing.sm},
  listHeading: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  deviceRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  signal: {
    width: 24,
    height: 18,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  signalBar: {width: 6, borderRadius: 2, backgroundColor: colors.border},
  activeSignalBar: {backgroundColor: colors.text},
  reading: {
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.background,
  },
  footnote: {marginTop: 'auto', paddingTop: spacing.lg},
});
