import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  browser: {flex: 1, overflow: 'hidden'},
  chips: {marginVertical: spacing.md},
  actions: {flexDirection: 'row', gap: spacing.sm},
  actionButton: {width: sizes.control, height: sizes.control},
  list: {gap: spacing.sm},
  count: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.background,
  },
  affectedProject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  previewPicture: {width: 92, height: 72, borderRadius: radii.medium},
  shapeOptions: {gap: spacing.sm, padding: 1},
  shapeOption: {width: 112},
  shapePicture: {width: '100%', height: 64, borderRadius: radii.small},
});
