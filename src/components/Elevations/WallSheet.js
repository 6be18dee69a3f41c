import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {GestureHint} from 'common/GestureHint/GestureHint';
import {IconButton} from 'common/IconButton/IconButton';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Text} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {MOTION_DURATION_MS} from 'theme';
import {WallCanvas} from './WallCanvas';
import {styles} from './styles';

const text = strings.elevations;

const ENTRY_DISTANCE_PX = 120;
// An expanded bottom sheet leaves less than this, in which the dimensions would overlap.
const MIN_DRAWING_HEIGHT_PX = 180;

/** One wall's drawing. onTurn receives 1 for the next wall to the right, or -1. */
export function WallSheet({design, elevation, selectedItemId, onTurn}) {
  const {isPhone} = useLayout();
  const {wall, ceilingHeightMm} = elevation;
  const translationX = useSharedValue(0);

  function turn(step) {
    onTurn(step);
    translationX.set(
      withSequence(
        withTiming(step * ENTRY_DISTANCE_PX, {duration: 0}),
        withTiming(0, {duration: MOTION_DURATION_MS}),
      ),
    );
  }

  return (
    <View style={[styles.sheet, !isPhone && styles.framedSheet]}>
      <View style={[styles.sheetHeader, isPhone && styles.phoneSheetHeader]}>
        <IconButton
          icon={ChevronLeft}
          label={text.previousWall}
          isOutlined
          onPress={() => turn(-1)}
        />
        <View style={styles.fill}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            aria-live="polite">
            {text.wall(wall.label)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {text.wallSize(wall.lengthMm, ceilingHeightMm)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={text.nextWall}
          isOutlined
          onPress={() => turn(1)}
        />
      </View>
      <MeasuredView>
        {size =>
          size.height >= MIN_DRAWING_HEIGHT_PX && (
            <WallCanvas
              key={wall.id}
              design={design}
              elevation={elevation}
              selectedItemId={selectedItemId}
              size={size}
              translationX={translationX}
              onTurn={turn}
            />
          )
        }
      </MeasuredView>
      <GestureHint hintId="swipeWall" text={text.gestureHint} />
    </View>
  );
}
