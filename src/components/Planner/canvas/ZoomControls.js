import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {IconButton} from 'common/IconButton/IconButton';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {styles} from './styles';

/** A phone has room only for "fit", and shows it once the plan has been zoomed or panned. */
export function ZoomControls({view: {zoomIn, zoomOut, fitRoom, isFitted}}) {
  const {isPhone} = useLayout();
  if (isPhone && isFitted) {
    return null;
  }
  return (
    <View style={styles.controls}>
      {!isPhone && (
        <IconButton
          icon={Plus}
          label={strings.planner.zoomIn}
          onPress={zoomIn}
        />
      )}
      {!isPhone && (
        <IconButton
          icon={Minus}
          label={strings.planner.zoomOut}
          onPress={zoomOut}
        />
      )}
      <IconButton
        icon={Maximize}
        label={strings.planner.fitRoom}
        onPress={fitRoom}
      />
    </View>
  );
}
