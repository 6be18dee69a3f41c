import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {toModelPoint} from 'drawings/common/viewport';
import {fitRoomViewport} from 'drawings/room/roomViewport';
import {MOTION_DURATION_MS} from 'theme';
import {getViewportLimits, zoomViewport} from './viewportMath';

const UNMEASURED_SIZE = {width: 0, height: 0};
const ZOOM_STEP = 1.5;
const MIN_WIDE_CANVAS_PX = 600;
const WIDE_PADDING = {top: 64, right: 76, bottom: 64, left: 76};
const NARROW_PADDING = {top: 44, right: 40, bottom: 40, left: 40};
const MIN_DIMENSIONED_HEIGHT_PX = 280;
const LOW_PADDING = 8;

/** A low canvas, above a keyboard or on a phone in landscape, gives its height to the room, rather than to the dimensions around it. */
function getPadding({width, height}) {
  if (height < MIN_DIMENSIONED_HEIGHT_PX) {
    return LOW_PADDING;
  }
  return width < MIN_WIDE_CANVAS_PX ? NARROW_PADDING : WIDE_PADDING;
}

function getCentre({width, height}) {
  return {x: width / 2, y: height / 2};
}

/** Returns the viewport that has `point`, in mm, at the centre of `size`. */
function centreViewport(scale, point, size) {
  const {x, y} = getCentre(size);
  return {scale, offsetX: x - point.x * scale, offsetY: y - point.y * scale};
}

/**
 * `viewport` is what the plan is drawn at. `liveViewport` follows a pinch or pan on the
 * UI thread, and `commitViewport` redraws the plan when the gesture ends.
 * When a sheet or keyboard resizes the canvas, a zoomed plan keeps its scale and centres
 * on `selectedItem`; any other is fitted again.
 */
export function usePlanViewport({outline, openings}, selectedItem) {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [userViewport, setUserViewport] = useState(null);
  const fittedViewport = useMemo(
    () => fitRoomViewport(outline, openings, size, getPadding(size)),
    [outline, openings, size],
  );
  const limits = useMemo(
    () => getViewportLimits(fittedViewport, outline.bounds, size),
    [fittedViewport, outline, size],
  );
  const viewport = userViewport ?? fittedViewport;
  const liveViewport = useSharedValue(viewport);

  const {scale, offsetX, offsetY} = viewport;
  const isMeasured = size !== UNMEASURED_SIZE;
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

  function handleLayout({nativeEvent: {layout}}) {
    const {width, height} = layout;
    // A screen that is covered by another can report an empty layout.
    const isEmpty = width === 0 || height === 0;
    if (isEmpty || (width === size.width && height === size.height)) {
      return;
    }
    const focus =
      selectedItem?.centre ?? toModelPoint(viewport, getCentre(size));
    setSize({width, height});
    setUserViewport(
      scale > fittedViewport.scale
        ? centreViewport(scale, focus, layout)
        : null,
    );
  }

  function zoomBy(factor) {
    const centre = getCentre(size);
    setUserViewport(zoomViewport(viewport, factor, centre, centre, limits));
  }

  return {
    size,
    isMeasured,
    viewport,
    liveViewport,
    limits,
    isFitted: userViewport === null,
    handleLayout,
    commitViewport: setUserViewport,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    fitRoom: () => setUserViewport(null),
  };
}
