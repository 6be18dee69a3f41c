import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {styles} from './styles';

export function AmountRow({label, value, isTotal = false}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.amountRow}>
      <Text
        weight={isTotal ? 'semiBold' : 'regular'}
        color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'title' : 'body'}
        weight={isTotal ? 'semiBold' : 'medium'}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.fill}>
        {value}
      </Text>
    </View>
  );
}
