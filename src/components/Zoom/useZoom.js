import {useLayoutEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  getViewportLimits,
  panViewport,
  zoomViewport,
} from 'components/Planner/canvas/viewportMath';

const BUTTON_ZOOM_FACTOR = 2;

/**
 * Pinch and pan over a drawing of `bounds`. `liveViewport` follows the fingers
 * on the UI thread; `viewport`, at which it is drawn, changes when they lift.
 */
export function useZoom(fittedViewport, bounds, size) {
  const [userViewport, setUserViewport] = useState(null);
  const limits = {
    ...getViewportLimits(fittedViewport, bounds, size),
    minScale: fittedViewport.scale,
  };
  const isZoomed =
    userViewport !== null && userViewport.scale > fittedViewport.scale;
  const {scale, offsetX, offsetY} = isZoomed ? userViewport : fittedViewport;
  const viewport = useMemo(
    () => ({scale, offsetX, offsetY}),
    [scale, offsetX, offsetY],
  );
  const liveViewport = useSharedValue(viewport);

  // userViewport is a dependency because a gesture can end without changing the viewport.
  useLayoutEffect(() => {
    liveViewport.set(viewport);
  }, [liveViewport, viewport, userViewport]);

  const pinch = Gesture.Pinch()
    .withTestId('zoomPinch')
    .onChange(({scaleChange, focalX, focalY}) => {
      const focus = {x: focalX, y: focalY};
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, focus, focus, limits),
      );
    })
    .onEnd(() => scheduleOnRN(setUserViewport, liveViewport.get()));
  const pan = Gesture.Pan()
    .withTestId('zoomPan')
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      if (liveViewport.get().scale > limits.minScale) {
        liveViewport.set(
          panViewport(liveViewport.get(), {x: changeX, y: changeY}, limits),
        );
      }
    })
    .onEnd(() => scheduleOnRN(setUserViewport, liveViewport.get()));

  const centre = {x: size.width / 2, y: size.height / 2};
  return {
    viewport,
    liveViewport,
    isZoomed,
    gesture: Gesture.Simultaneous(pinch, pan),
    zoomIn: () =>
      setUserViewport(
        zoomViewport(viewport, BUTTON_ZOOM_FACTOR, centre, centre, limits),
      ),
    zoomToFit: () => setUserViewport(null),
  };
}
