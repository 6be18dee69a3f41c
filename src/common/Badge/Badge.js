import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from 'theme';
import {Text} from '../Text/Text';

export function Badge({label, tone = 'neutral', icon: Icon, style}) {
  const {color, surface} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[surface]}, style]}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <Text variant="caption" weight="medium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
