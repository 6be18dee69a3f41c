/**
 * A viewport {scale, offsetX, offsetY} maps mm to px. Drawings compute their
 * geometry in px, so that strokes and labels keep their size at any zoom.
 */

/** Centres bounds in size. padding is px: a number or {top, right, bottom, left}. */
export function fitViewport(bounds, size, padding = 0) {
  const {top, right, bottom, left} =
    typeof padding === 'number'
      ? {top: padding, right: padding, bottom: padding, left: padding}
      : padding;
  const widthPx = Math.max(size.width - left - right, 1);
  const heightPx = Math.max(size.height - top - bottom, 1);
  const scale = Math.min(
    widthPx / Math.max(bounds.maxX - bounds.minX, 1),
    heightPx / Math.max(bounds.maxY - bounds.minY, 1),
  );
  return {
    scale,
    offsetX: left + (widthPx - (bounds.minX + bounds.maxX) * scale) / 2,
    offsetY: top + (heightPx - (bounds.minY + bounds.maxY) * scale) / 2,
  };
}

export function toScreenPoint(viewport, point) {
  'worklet';
  return {
    x: point.x * viewport.scale + viewport.offsetX,
    y: point.y * viewport.scale + viewport.offsetY,
  };
}

export function toScreenPoints(viewport, points) {
  return points.map(point => toScreenPoint(viewport, point));
}

export function toModelPoint(viewport, point) {
  'worklet';
  return {
    x: (point.x - viewport.offsetX) / viewport.scale,
    y: (point.y - viewport.offsetY) / viewport.scale,
  };
}

/** Returns the SVG transform of a group whose children are in mm. */
export function getViewportTransform({scale, offsetX, offsetY}) {
  return `translate(${offsetX} ${offsetY}) scale(${scale})`;
}

/** Formats points for the `points` prop of Polygon and Polyline. */
export function formatPoints(points) {
  return points.map(({x, y}) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}

/** Formats an open subpath for the `d` prop of Path. */
export function formatPolylinePath(points) {
  return `M${formatPoints(points)}`;
}

/** Formats a closed subpath for the `d` prop of Path. */
export function formatPolygonPath(points) {
  return `${formatPolylinePath(points)}Z`;
}
