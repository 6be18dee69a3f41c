import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

/** An option shown as a picture (`children`) over its label. */
export function OptionCard({
  label,
  description,
  isSelected = false,
  labelVariant = 'label',
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.card, isSelected && styles.selectedCard, style]}>
      {children}
      <Text variant={labelVariant} weight="medium" align="center">
        {label}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="textSecondary" align="center">
          {description}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.selection,
    boxShadow: `0 0 0 1px ${colors.selection}`,
  },
});
