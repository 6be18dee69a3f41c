import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {styles} from './styles';

export function SummaryRow({label, value, children}) {
  return (
    <View style={styles.summaryRow}>
      <Text variant="label" color="textSecondary" style={styles.fill}>
        {label}
      </Text>
      {children}
      <Text variant="label" weight="medium">
        {value}
      </Text>
    </View>
  );
}
