import Scan from 'lucide-react-native/icons/scan';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from 'common/IconButton/IconButton';
import {ElevationDrawing} from 'drawings/elevation/ElevationDrawing';
import {fitElevation} from 'drawings/elevation/elevationLayout';
import {getElevationBounds} from 'drawings/elevation/elevationViewport';
import strings from 'localization/en';
import {MOTION_DURATION_MS} from 'theme';
import {ZoomLayer} from '../Zoom/ZoomLayer';
import {useZoom} from '../Zoom/useZoom';
import {styles} from './styles';

const text = strings.elevations;

const ACTIVATION_DISTANCE_PX = 12;
const SWIPE_DISTANCE_PX = 60;
const SWIPE_VELOCITY_PX_PER_S = 600;

/**
 * The drawing with its gestures: a pinch zooms, and a drag pans while zoomed or
 * else calls onTurn. `translationX` is the shared value that a swipe moves.
 */
export function WallCanvas({
  design,
  elevation,
  selectedItemId,
  size,
  translationX,
  onTurn,
}) {
  const {wall, ceilingHeightMm} = elevation;
  const {viewport, liveViewport, isZoomed, gesture, zoomToFit} = useZoom(
    fitElevation(elevation, size),
    getElevationBounds(wall.lengthMm, ceilingHeightMm),
    size,
  );
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translationX.get()}],
  }));

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onUpdate(event => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const isPinch = liveViewport.get().scale !== viewport.scale;
      const isSwipe =
        Math.abs(event.translationX) > SWIPE_DISTANCE_PX ||
        Math.abs(event.velocityX) > SWIPE_VELOCITY_PX_PER_S;
      if (isCompleted && isSwipe && !isPinch) {
        scheduleOnRN(onTurn, event.translationX < 0 ? 1 : -1);
      } else {
        translationX.set(withTiming(0, {duration: MOTION_DURATION_MS}));
      }
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(swipe, gesture)}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={text.drawing(wall.label)}
          style={styles.fill}>
          <Animated.View style={[styles.fill, swipeStyle]}>
            <ZoomLayer
              viewport={viewport}
              liveViewport={liveViewport}
              size={size}>
              <ElevationDrawing
                design={design}
                elevation={elevation}
                viewport={viewport}
                selectedItemId={selectedItemId}
                {...size}
              />
            </ZoomLayer>
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton
          isOutlined
          icon={Scan}
          label={text.zoomToFit}
          onPress={zoomToFit}
          style={styles.fitButton}
        />
      )}
    </>
  );
}
