import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';
import {Text} from '../Text/Text';

/** A centred empty or error state. `picture` replaces the icon; `children` are its actions. */
export function EmptyState({
  icon: Icon,
  picture,
  title,
  message,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      {picture}
      {Icon && (
        <View style={styles.iconCircle}>
          <Icon size={32} strokeWidth={1.5} color={colors.primary} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.backgroundStrong,
  },
  text: {maxWidth: 440, gap: spacing.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
