export const MAX_ZOOM = 5;

/** A swipe turns the page once it would coast past this share of the width. */
const PAGE_TURN_SHARE = 0.25;
const COAST_SECONDS = 0.15;

/** The size of an image scaled to fit a viewport. */
export function getFittedSize({widthPx, heightPx}, viewport) {
  const scale = Math.min(viewport.width / widthPx, viewport.height / heightPx);
  return {width: widthPx * scale, height: heightPx * scale};
}

/** Limits a zoomed picture's offset on one axis, so that no gap opens beside it. */
export function clampOffset(offset, pictureLength, viewportLength) {
  'worklet';
  const limit = Math.max(0, (pictureLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** The offset that keeps the point at `focus` (from the centre) still as the zoom changes. */
export function getZoomedOffset(offset, focus, zoomRatio) {
  'worklet';
  return focus + (offset - focus) * zoomRatio;
}

/** The page on which a horizontal swipe ends. */
export function getSwipeIndex({index, count, width}, distance, velocity) {
  'worklet';
  const travel = distance + velocity * COAST_SECONDS;
  const step =
    Math.abs(travel) > width * PAGE_TURN_SHARE ? -Math.sign(travel) : 0;
  return Math.min(count - 1, Math.max(0, index + step));
}
