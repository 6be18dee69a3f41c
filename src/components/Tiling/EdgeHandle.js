import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from 'common/Text/Text';
import {snapEdge} from 'domain/tiling/areaEdges';
import {toScreenRectangle} from 'drawings/elevation/elevationViewport';
import {useServices} from 'hooks/useServices';
import strings from 'localization/en';
import {sizes} from 'theme';
import {canvasStyles as styles} from './canvasStyles';

const SNAP_THRESHOLD_PX = 9;
/** The bottom handle is off centre, where the start point would be beneath it. */
const POSITION_ALONG_EDGE = {minX: 0.5, maxX: 0.5, minY: 0.15, maxY: 0.5};

/** A handle that drags one edge of a wall area along its `track`. onMove is called once, on release. */
export function EdgeHandle({edge, bounds, track, viewport, style, onMove}) {
  const {haptics} = useServices();
  const [draggedMm, setDraggedMm] = useState(null);
  const touchStartPx = useSharedValue(0);
  const shiftMm = useSharedValue(0);
  const isVertical = edge.endsWith('X');
  const startMm = bounds[edge];
  const pxPerMm = isVertical ? viewport.scale : -viewport.scale;

  function showPosition(positionMm) {
    setDraggedMm(positionMm);
    if (track.targets.includes(positionMm)) {
      haptics.playSelection();
    }
  }

  function finishDrag(positionMm) {
    if (positionMm !== startMm) {
      onMove(positionMm);
    }
    setDraggedMm(null);
    shiftMm.set(0);
  }

  const pan = Gesture.Pan()
    .withTestId(`tileAreaEdge.${edge}`)
    .minDistance(1)
    .onBegin(({absoluteX, absoluteY}) => {
      touchStartPx.set(isVertical ? absoluteX : absoluteY);
    })
    .onUpdate(({absoluteX, absoluteY}) => {
      const distancePx =
        (isVertical ? absoluteX : absoluteY) - touchStartPx.get();
      const positionMm = snapEdge(
        startMm + distancePx / pxPerMm,
        track,
        SNAP_THRESHOLD_PX / Math.abs(pxPerMm),
      );
      if (positionMm - startMm !== shiftMm.get()) {
        shiftMm.set(positionMm - startMm);
        scheduleOnRN(showPosition, positionMm);
      }
    })
    .onEnd((event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? startMm + shiftMm.get() : startMm);
    });

  const dragStyle = useAnimatedStyle(() => {
    const shiftPx = shiftMm.get() * pxPerMm;
    return {
      transform: [
        {translateX: isVertical ? shiftPx : 0},
        {translateY: isVertical ? 0 : shiftPx},
      ],
    };
  });

  const {x, y, width, height} = toScreenRectangle(viewport, bounds);
  const line = isVertical
    ? {left: (edge === 'minX' ? x : x + width) - 1, top: y, width: 2, height}
    : {left: x, top: (edge === 'maxY' ? y : y + height) - 1, width, height: 2};
  const handlePosition = {
    left:
      line.left +
      line.width * POSITION_ALONG_EDGE[edge] -
      sizes.touchTarget / 2,
    top:
      line.top +
      line.height * (isVertical ? POSITION_ALONG_EDGE[edge] : 0.5) -
      sizes.touchTarget / 2,
  };

  return (
    <>
      <Animated.View style={[styles.edgeLine, line, dragStyle, style]} />
      <GestureDetector gesture={pan}>
        <Animated.View
          aria-label={strings.tiling.edges[edge]}
          style={[styles.handleTarget, handlePosition, dragStyle, style]}>
          <View
            style={[
              styles.handle,
              isVertical ? styles.verticalHandle : styles.horizontalHandle,
            ]}
          />
          {draggedMm !== null && (
            <View style={styles.handleBadge}>
              <Text
                variant="label"
                weight="medium"
                color="onPrimary"
                align="center"
                numberOfLines={1}>
                {draggedMm}
              </Text>
            </View>
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
