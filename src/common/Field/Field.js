import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';
import {Text} from '../Text/Text';

/** Puts a label above a control, and its error or hint below. */
export function Field({label, error, hint, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.xs}});
