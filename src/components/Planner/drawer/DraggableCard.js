import {useMemo} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  measure,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {opacities} from 'theme';
import {styles} from './styles';

const LIFT_DISTANCE_PX = 6;
const SCROLL_DISTANCE_PX = 20;
const HOLD_DURATION_MS = 400;

/**
 * Lets a drawer card be tapped, or dragged onto the canvas: upwards at once, or in any
 * direction after a hold. A sideways swipe scrolls the drawer. Pass `item` or `tileProductId`.
 */
export function DraggableCard({
  testID,
  item = null,
  tileProductId = null,
  drag,
  canvasRef,
  onTap,
  children,
}) {
  const isPressed = useSharedValue(false);
  const canvasBox = useSharedValue(null);

  const gesture = useMemo(() => {
    const {beginItemDrag, beginTileDrag, updateDrag, endDrag} = drag;

    function followPointer({absoluteX, absoluteY}) {
      'worklet';
      const {pageX, pageY, width, height} = canvasBox.get();
      const point = {x: absoluteX - pageX, y: absoluteY - pageY};
      updateDrag(
        point,
        point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height,
      );
    }

    function startDrag(event) {
      'worklet';
      canvasBox.set(measure(canvasRef));
      if (item === null) {
        beginTileDrag(tileProductId);
      } else {
        beginItemDrag(item, null);
      }
      followPointer(event);
    }

    function finishDrag(_event, isSuccessful) {
      'worklet';
      endDrag(isSuccessful);
    }

    const createPan = () =>
      Gesture.Pan()
        .maxPointers(1)
        .onStart(startDrag)
        .onUpdate(followPointer)
        .onEnd(finishDrag);
    const lift = createPan()
      .withTestId(`${testID}-lift`)
      .activeOffsetY(-LIFT_DISTANCE_PX)
      .failOffsetX([-SCROLL_DISTANCE_PX, SCROLL_DISTANCE_PX]);
    const hold = createPan().activateAfterLongPress(HOLD_DURATION_MS);
    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .maxDistance(SCROLL_DISTANCE_PX / 2)
      .onBegin(() => {
        'worklet';
        isPressed.set(true);
      })
      .onEnd((_event, isSuccessful) => {
        'worklet';
        if (isSuccessful) {
          scheduleOnRN(onTap);
        }
      })
      .onFinalize(() => {
        'worklet';
        isPressed.set(false);
      });
    return Gesture.Race(lift, hold, tap);
  }, [
    testID,
    item,
    tileProductId,
    drag,
    canvasRef,
    onTap,
    isPressed,
    canvasBox,
  ]);

  const pressedOpacity = opacities.pressed;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? pressedOpacity : 1,
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View collapsable={false} style={[styles.card, pressedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
