import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clampValue} from 'domain/geometry/vector';

const NO_ZOOM = {factor: 1, x: 0, y: 0};
const MAX_SCALE_PX_PER_MM = 1.5;
const BUTTON_ZOOM_FACTOR = 2;

/** Scales about focus and pans by shift, keeping the drawing over the whole view. */
function changeZoom(
  zoom,
  {factorChange, focus, shift},
  {width, height, maxFactor},
) {
  'worklet';
  const factor = clampValue(zoom.factor * factorChange, 1, maxFactor);
  const ratio = factor / zoom.factor;
  return {
    factor,
    x: clampValue(
      focus.x + (zoom.x - focus.x) * ratio + shift.x,
      width * (1 - factor),
      0,
    ),
    y: clampValue(
      focus.y + (zoom.y - focus.y) * ratio + shift.y,
      height * (1 - factor),
      0,
    ),
  };
}

/**
 * Pinch and pan over a fitted viewport. During a gesture `layerStyle` stretches
 * the last drawing; `viewport` changes, and the drawing is redone, when it ends.
 */
export function useZoom({scale, offsetX, offsetY}, {width, height}) {
  const [zoom, setZoom] = useState(NO_ZOOM);
  const liveZoom = useSharedValue(NO_ZOOM);
  const limits = {
    width,
    height,
    maxFactor: Math.max(1, MAX_SCALE_PX_PER_MM / scale),
  };

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      liveZoom.set(
        changeZoom(
          liveZoom.get(),
          {
            factorChange: scaleChange,
            focus: {x: focalX, y: focalY},
            shift: NO_ZOOM,
          },
          limits,
        ),
      );
    })
    .onEnd(() => scheduleOnRN(setZoom, liveZoom.get()));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      liveZoom.set(
        changeZoom(
          liveZoom.get(),
          {factorChange: 1, focus: NO_ZOOM, shift: {x: changeX, y: changeY}},
          limits,
        ),
      );
    })
    .onEnd(() => scheduleOnRN(setZoom, liveZoom.get()));

  const layerStyle = useAnimatedStyle(() => {
    const {factor, x, y} = liveZoom.get();
    const ratio = factor / zoom.factor;
    // A view scales about its centre, and the zoom about its top-left corner.
    return {
      transform: [
        {translateX: x - zoom.x * ratio + ((ratio - 1) * width) / 2},
        {translateY: y - zoom.y * ratio + ((ratio - 1) * height) / 2},
        {scale: ratio},
      ],
    };
  });

  const viewport = useMemo(
    () => ({
      scale: scale * zoom.factor,
      offsetX: offsetX * zoom.factor + zoom.x,
      offsetY: offsetY * zoom.factor + zoom.y,
    }),
    [scale, offsetX, offsetY, zoom],
  );

  function applyZoom(nextZoom) {
    liveZoom.set(nextZoom);
    setZoom(nextZoom);
  }

  return {
    viewport,
    layerStyle,
    gesture: Gesture.Simultaneous(pinch, pan),
    isZoomed: zoom.factor > 1,
    zoomIn: () =>
      applyZoom(
        changeZoom(
          zoom,
          {
            factorChange: BUTTON_ZOOM_FACTOR,
            focus: {x: width / 2, y: height / 2},
            shift: NO_ZOOM,
          },
          limits,
        ),
      ),
    zoomToFit: () => applyZoom(NO_ZOOM),
  };
}
