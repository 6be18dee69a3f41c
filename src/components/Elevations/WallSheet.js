import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from 'common/IconButton/IconButton';
import {MeasuredView} from 'common/MeasuredView/MeasuredView';
import {Text} from 'common/Text/Text';
import {ElevationDrawing} from 'drawings/elevation/ElevationDrawing';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {MOTION_DURATION_MS} from 'theme';
import {styles} from './styles';

const text = strings.elevations;

const ACTIVATION_DISTANCE_PX = 12;
const SWIPE_DISTANCE_PX = 60;
const SWIPE_VELOCITY_PX_PER_S = 600;
const ENTRY_DISTANCE_PX = 120;
// An expanded bottom sheet leaves less than this, in which the dimensions would overlap.
const MIN_DRAWING_HEIGHT_PX = 180;

/** One wall's drawing. onTurn receives 1 for the next wall to the right, or -1. */
export function WallSheet({design, elevation, selectedItemId, onTurn}) {
  const {isPhone} = useLayout();
  const {wall, ceilingHeightMm} = elevation;
  const translationX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translationX.get()}],
  }));

  function turn(step) {
    onTurn(step);
    translationX.set(
      withSequence(
        withTiming(step * ENTRY_DISTANCE_PX, {duration: 0}),
        withTiming(0, {duration: MOTION_DURATION_MS}),
      ),
    );
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onUpdate(event => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const isSwipe =
        Math.abs(event.translationX) > SWIPE_DISTANCE_PX ||
        Math.abs(event.velocityX) > SWIPE_VELOCITY_PX_PER_S;
      if (isCompleted && isSwipe) {
        scheduleOnRN(turn, event.translationX < 0 ? 1 : -1);
      } else {
        translationX.set(withTiming(0, {duration: MOTION_DURATION_MS}));
      }
    });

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
      <GestureDetector gesture={swipe}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={text.drawing(wall.label)}
          style={styles.fill}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <MeasuredView>
              {size =>
                size.height >= MIN_DRAWING_HEIGHT_PX && (
                  <ElevationDrawing
                    design={design}
                    elevation={elevation}
                    selectedItemId={selectedItemId}
                    {...size}
                  />
                )
              }
            </MeasuredView>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}
