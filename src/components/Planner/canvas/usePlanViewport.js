import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import {MOTION_DURATION_MS} from 'theme';
import {getViewportLimits, zoomViewport} from './viewportMath';

const ZOOM_STEP = 1.5;
const MIN_WIDE_CANVAS_PX = 600;
const WIDE_PADDING = {top: 64, right: 76, bottom: 64, left: 76};
const NARROW_PADDING = {top: 44, right: 40, bottom: 40, left: 40};
const MIN_DIMENSIONED_HEIGHT_PX = 240;
const LOW_PADDING = 8;

/** A canvas that a keyboard has shrunk gives its height to the room, rather than to the dimensions around it. */
function getPadding({width, height}) {
  if (height < MIN_DIMENSIONED_HEIGHT_PX) {
    return LOW_PADDING;
  }
  return width < MIN_WIDE_CANVAS_PX ? NARROW_PADDING : WIDE_PADDING;
}

/**
 * `viewport` is what the plan is drawn at. `liveViewport` follows a pinch or pan on the
 * UI thread, and `commitViewport` redraws the plan when the gesture ends. The room is
 * fitted again when the canvas changes size, so that a sheet or keyboard hides none of it.
 */
export function usePlanViewport({outline, openings}, size) {
  const [userView, setUserView] = useState(null);
  const fittedViewport = useMemo(
    () => fitRoomViewport(outline, openings, size, getPadding(size)),
    [outline, openings, size],
  );
  const limits = useMemo(
    () => getViewportLimits(fittedViewport, outline.bounds, size),
    [fittedViewport, outline, size],
  );
  const isFitted = userView?.size !== size;
  const viewport = isFitted ? fittedViewport : userView.viewport;
  const liveViewport = useSharedValue(viewport);

  const {scale, offsetX, offsetY} = viewport;
  const isMeasured = size.width > 0;
  const wasMeasuredRef = useRef(false);
  useLayoutEffect(() => {
    const target = {scale, offsetX, offsetY};
    liveViewport.set(
      wasMeasuredRef.current
        ? withTiming(target, {duration: MOTION_DURATION_MS})
        : target,
    );
    wasMeasuredRef.current = isMeasured;
  }, [liveViewport, scale, offsetX, offsetY, isMeasured]);

  const commitViewport = useCallback(
    nextViewport => setUserView({viewport: nextViewport, size}),
    [size],
  );

  function zoomBy(factor) {
    const centre = {x: size.width / 2, y: size.height / 2};
    commitViewport(zoomViewport(viewport, factor, centre, centre, limits));
  }

  return {
    viewport,
    liveViewport,
    limits,
    isFitted,
    commitViewport,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    fitRoom: () => setUserView(null),
  };
}
