import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  body: {flex: 1, backgroundColor: colors.background},
  fixtureGrid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  fixtureCard: {width: 104, flexGrow: 1, maxWidth: 120},
  phoneFixtureCard: {width: '23%', flexGrow: 0, paddingHorizontal: spacing.xs},
  fixturePicture: {width: '100%', height: 64, borderRadius: radii.small},
  fixtureCheck: {position: 'absolute', top: spacing.xs, right: spacing.xs},
  soilPipeCaption: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  shrink: {flexShrink: 1},
  fill: {flex: 1},
  results: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  layoutGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  layoutCard: {flexBasis: 280, flexGrow: 1, maxWidth: 480},
  halfWidthCard: {maxWidth: '49%'},
  layoutPlan: {
    flex: 0,
    flexBasis: 'auto',
    height: 340,
    backgroundColor: colors.surface,
  },
  layoutDetails: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  layoutTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  layoutFixtures: {flexGrow: 1},
});
