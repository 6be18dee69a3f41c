import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import strings from 'localization/en';
import {colors, sizes, spacing} from 'theme';
import {IconButton} from '../IconButton/IconButton';
import {Text} from '../Text/Text';

/** A white title bar. `badge` follows the title; `children` are aligned right. */
export function ScreenHeader({
  title,
  subtitle,
  badge,
  onBack,
  onClose,
  children,
}) {
  return (
    <View
      style={[
        styles.header,
        Boolean(onBack ?? onClose) && styles.headerWithButton,
      ]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={strings.common.back}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon={X} label={strings.common.close} onPress={onClose} />
      )}
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" weight="semiBold" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  headerWithButton: {paddingLeft: spacing.sm},
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flexShrink: 1},
});
