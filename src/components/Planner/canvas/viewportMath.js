import {clampValue} from 'domain/geometry/vector';

const MIN_ZOOM = 0.7;
/** In px per mm. */
const MAX_SCALE = 1.2;

/** Returns the limits of zooming and panning: {minScale, maxScale, bounds, size}. */
export function getViewportLimits(fittedViewport, bounds, size) {
  return {
    minScale: fittedViewport.scale * MIN_ZOOM,
    maxScale: Math.max(MAX_SCALE, fittedViewport.scale * 2),
    bounds,
    size,
  };
}

/** Moves the viewport by `delta` px, as far as keeps the centre of the canvas within the room's bounds. */
export function panViewport({scale, offsetX, offsetY}, delta, {bounds, size}) {
  'worklet';
  return {
    scale,
    offsetX: clampValue(
      offsetX + delta.x,
      size.width / 2 - bounds.maxX * scale,
      size.width / 2 - bounds.minX * scale,
    ),
    offsetY: clampValue(
      offsetY + delta.y,
      size.height / 2 - bounds.maxY * scale,
      size.height / 2 - bounds.minY * scale,
    ),
  };
}

/** Zooms by `factor` about `focus`, and moves that point to `nextFocus`. Both are in px. */
export function zoomViewport(viewport, factor, focus, nextFocus, limits) {
  'worklet';
  const scale = clampValue(
    viewport.scale * factor,
    limits.minScale,
    limits.maxScale,
  );
  const ratio = scale / viewport.scale;
  const zoomedViewport = {
    scale,
    offsetX: (viewport.offsetX - focus.x) * ratio,
    offsetY: (viewport.offsetY - focus.y) * ratio,
  };
  return panViewport(zoomedViewport, nextFocus, limits);
}
