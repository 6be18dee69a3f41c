import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

const FORM_WIDTH = 380;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  picture: {overflow: 'hidden', backgroundColor: colors.navigation},
  sidePicture: {flex: 1.15, justifyContent: 'flex-end'},
  image: {position: 'absolute', width: '100%', height: '100%'},
  tagline: {
    alignSelf: 'flex-start',
    maxWidth: 360,
    margin: spacing.xxl,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.medium,
    backgroundColor: colors.navigation,
  },
  scrollContent: {flexGrow: 1},
  formArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  phoneFormArea: {justifyContent: 'flex-start', padding: spacing.xl},
  form: {width: '100%', maxWidth: FORM_WIDTH, gap: spacing.lg},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.sm,
  },
  titles: {gap: spacing.xs, marginBottom: spacing.xs},
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  passwordToggle: {marginRight: -spacing.sm},
});
