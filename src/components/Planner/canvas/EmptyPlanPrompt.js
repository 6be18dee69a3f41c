import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import strings from 'localization/en';
import {useDragOpacity} from '../drag/useDragOpacity';
import {styles} from './styles';

/** Offers a suggested layout over an empty room, and gets out of the way of a drag. */
export function EmptyPlanPrompt({drag, isReadOnly, onSuggestLayout}) {
  const opacityStyle = useDragOpacity(drag, {isVisibleDuringDrag: false});
  return (
    <Animated.View style={[styles.promptFrame, opacityStyle]}>
      <View style={styles.prompt}>
        <Text weight="semiBold" align="center">
          {isReadOnly
            ? strings.planner.emptyReadOnly
            : strings.planner.emptyTitle}
        </Text>
        {!isReadOnly && (
          <>
            <Button
              icon={Sparkles}
              label={strings.planner.suggestLayout}
              onPress={onSuggestLayout}
            />
            <Text variant="caption" color="textSecondary" align="center">
              {strings.planner.emptyMessage}
            </Text>
          </>
        )}
      </View>
    </Animated.View>
  );
}
