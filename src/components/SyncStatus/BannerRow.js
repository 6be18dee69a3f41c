import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {colors, tones} from 'theme';
import {styles} from './styles';

export function BannerRow({tone, icon: Icon, message, actionLabel, onAction}) {
  const {color, surface} = tones[tone];
  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors[surface]}]}>
      <Icon size={18} color={colors[color]} />
      <Text variant="label" color={color} style={styles.bannerText}>
        {message}
      </Text>
      {Boolean(actionLabel) && (
        <Touchable onPress={onAction} style={styles.bannerAction}>
          <Text
            variant="label"
            weight="semiBold"
            color={color}
            style={styles.bannerActionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
