import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  overlay: {flex: 1, alignItems: 'center', gap: spacing.lg},
  opaque: {backgroundColor: colors.navigation},
  stage: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  card: {
    width: '100%',
    maxWidth: 880,
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  cardRow: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
  },
  status: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
  statusHeading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.backgroundStrong,
    overflow: 'hidden',
  },
  bar: {
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  actions: {flexDirection: 'row', gap: spacing.sm},
  button: {minWidth: 112},
});
