import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, TextInput, View} from 'react-native';
import strings from 'localization/en';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing} from 'theme';
import {IconButton} from '../IconButton/IconButton';
import {styles as textFieldStyles} from '../TextField/styles';

/** `placeholder` is also the accessible name. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.box, style]}>
      <Search size={sizes.icon} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        value={value}
        onChangeText={onChangeText}
        style={textFieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={strings.common.clearSearch}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
