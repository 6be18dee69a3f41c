import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from 'theme';
import {Field} from '../Field/Field';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/** A single choice from a few `options` (`[{value, label, icon?}]`). */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  return (
    <Field label={label} style={style}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(({icon: Icon, ...option}) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              {Icon && <Icon size={16} color={colors[color]} />}
              <Text
                variant="label"
                weight="medium"
                color={color}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const TRACK_PADDING = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.medium,
    backgroundColor: colors.backgroundStrong,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium - TRACK_PADDING,
  },
  selectedSegment: {backgroundColor: colors.surface, ...shadows.raised},
  label: {flexShrink: 1},
});
