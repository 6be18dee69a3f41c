import {StyleSheet, Switch, View} from 'react-native';
import {colors, sizes, spacing} from 'theme';
import {Text} from '../Text/Text';

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{false: colors.border, true: colors.success}}
        thumbColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
});
