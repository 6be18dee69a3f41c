import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  canvas: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  marks: {
    position: 'absolute',
    left: 0,
    top: 0,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: 2,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  promptFrame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  prompt: {
    maxWidth: 280,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  floatingButton: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.sm,
    top: spacing.sm,
  },
  refusal: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
  },
});
