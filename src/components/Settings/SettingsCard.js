import {View} from 'react-native';
import {Card} from 'common/Card/Card';
import {Text} from 'common/Text/Text';
import {styles} from './styles';

export function SettingsCard({title, description, badge, children}) {
  return (
    <Card>
      <View style={styles.cardHeader}>
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="label" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {badge}
      </View>
      {children}
    </Card>
  );
}
