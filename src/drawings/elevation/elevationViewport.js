/** Wall coordinates have y up from the floor, so they are negated on the way to the screen. */
import {fitViewport, toScreenPoint} from 'drawings/common/viewport';

export function getElevationBounds(lengthMm, heightMm) {
  return {minX: 0, minY: -heightMm, maxX: lengthMm, maxY: 0};
}

export function fitElevationViewport(lengthMm, heightMm, size, padding) {
  return fitViewport(getElevationBounds(lengthMm, heightMm), size, padding);
}

export function toElevationPoint(viewport, offsetMm, heightMm) {
  return toScreenPoint(viewport, {x: offsetMm, y: -heightMm});
}

/** Converts bounds in wall coordinates to the props of an SVG Rect. */
export function toScreenRectangle(viewport, {minX, minY, maxX, maxY}) {
  return {
    ...toElevationPoint(viewport, minX, maxY),
    width: (maxX - minX) * viewport.scale,
    height: (maxY - minY) * viewport.scale,
  };
}
