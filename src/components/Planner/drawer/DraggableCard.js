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

// Below the distance at which a native list starts to scroll: 8 on Android, 10 on iOS.
const LIFT_DISTANCE_PX = 6;
const SCROLL_DISTANCE_PX = 20;
const HOLD_DURATION_MS = 400;

/**
 * Lets a drawer card be tapped, or dragged onto the canvas: towards it at once, or in any
 * direction after a hold. A swipe along the drawer scrolls it. Pass `item` or `tileProductId`.
 */
export function DraggableCard({
  testID,
  item = null,
  tileProductId = null,
  drag,
  canvasRef,
  isBesideCanvas,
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
    const scrollRange = [-SCROLL_DISTANCE_PX, SCROLL_DISTANCE_PX];
    const lift = isBesideCanvas
      ? createPan().activeOffsetX(-LIFT_DISTANCE_PX).failOffsetY(scrollRange)
      : createPan().activeOffsetY(-LIFT_DISTANCE_PX).failOffsetX(scrollRange);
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
    return Gesture.Race(lift.withTestId(`${testID}-lift`), hold, tap);
  }, [
    testID,
    item,
    tileProductId,
    drag,
    canvasRef,
    isBesideCanvas,
    onTap,
    isPressed,
    canvasBox,
  ]);

  const pressedOpacity = opacities.pressed;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? pressedOpacity : 1,
  }));

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isBesideCanvas ? 'pan-y' : 'pan-x'}>
      <Animated.View collapsable={false} style={[styles.card, pressedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
