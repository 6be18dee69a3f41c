import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';
import {ListRow} from '../ListRow/ListRow';
import {Dialog} from './Dialog';

/** A dialog of `actions` (`[{label, icon, onPress, color?, disabled?}]`) that closes on a choice. */
export function ActionMenu({isVisible, title, actions, onClose}) {
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onClose} width={400}>
      <View style={styles.actions}>
        {actions.map(({label, icon, color, disabled, onPress}) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            color={color}
            disabled={disabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({actions: {gap: spacing.sm}});
