import {ActivityIndicator, StyleSheet, View} from 'react-native';
import strings from 'localization/en';
import {colors, spacing} from 'theme';
import {Text} from '../Text/Text';

export function LoadingState({message = strings.common.loading, style}) {
  return (
    <View style={[styles.container, style]}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
