import DoorOpen from 'lucide-react-native/icons/door-open';
import WindowIcon from 'lucide-react-native/icons/grid-2x2';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {FieldRow} from 'common/Field/FieldRow';
import {ListRow} from 'common/ListRow/ListRow';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {getOpeningProblem, getOpeningTitle} from './fieldText';
import {styles} from './styles';

const text = strings.roomWizard;

const ICONS_BY_TYPE = {door: DoorOpen, window: WindowIcon};

export function OpeningList({
  evaluation: {openingEntries, outline},
  onSelect,
  onAdd,
}) {
  return (
    <View style={styles.section}>
      <Text role="heading" weight="semiBold">
        {text.openingsTitle}
      </Text>
      {openingEntries.map(entry => {
        const {opening} = entry;
        const problem = getOpeningProblem(entry);
        return (
          <ListRow
            key={opening.id}
            icon={ICONS_BY_TYPE[opening.type]}
            title={getOpeningTitle(opening, outline)}
            subtitle={problem ?? text.openingSummary(opening)}
            color={problem ? 'error' : 'text'}
            onPress={() => onSelect(opening.id)}
          />
        );
      })}
      <FieldRow>
        {['door', 'window'].map(type => (
          <Button
            key={type}
            variant="secondary"
            icon={Plus}
            label={text.openingNames[type]}
            aria-label={text.addOpening[type]}
            onPress={() => onAdd(type)}
          />
        ))}
      </FieldRow>
    </View>
  );
}
