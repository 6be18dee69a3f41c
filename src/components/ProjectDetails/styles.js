import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  scroll: {backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  card: {width: '100%', maxWidth: 560},
  roomName: {gap: spacing.sm},
});
