import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/** An outlined row that opens something. `trailing` replaces the chevron. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  color = 'text',
  style,
  ...touchableProps
}) {
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {Icon && <Icon size={sizes.icon} color={colors[color]} />}
      {leading}
      <View style={styles.text}>
        <Text variant="label" weight="medium" color={color} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? <ChevronRight size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  text: {flex: 1},
});
