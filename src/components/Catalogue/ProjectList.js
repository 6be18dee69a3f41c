import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {styles} from './styles';

const MAX_PROJECT_COUNT = 20;

/** Renders the first of `items`, one per project, and counts the rest. */
export function ProjectList({items, renderItem}) {
  const hiddenCount = items.length - MAX_PROJECT_COUNT;
  return (
    <View style={styles.list}>
      {items.slice(0, MAX_PROJECT_COUNT).map(renderItem)}
      {hiddenCount > 0 && (
        <Text variant="label" color="textSecondary">
          {strings.catalogue.formatMoreProjects(hiddenCount)}
        </Text>
      )}
    </View>
  );
}
