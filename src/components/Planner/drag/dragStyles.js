/** Worklets that position the parts of the drag overlay. Each part is laid out at the overlay's origin. */
import {
  addVectors,
  getDistance,
  getMidpoint,
  getVectorAngle,
  normaliseAngle,
  scaleVector,
  subtractVectors,
} from 'domain/geometry/vector';
import {toScreenPoint} from 'drawings/common/viewport';

/** Lines are laid out at this length, and scaled to their own. */
export const LINE_LENGTH_PX = 100;

function getTransform(point, angleDeg, scaleX, scaleY) {
  'worklet';
  return [
    {translateX: point.x},
    {translateY: point.y},
    {rotate: `${angleDeg}deg`},
    {scaleX},
    {scaleY},
  ];
}

/** Centres a view on `point`, which is in px. */
export function getPointStyle(point, isVisible) {
  'worklet';
  return {opacity: isVisible ? 1 : 0, transform: getTransform(point, 0, 1, 1)};
}

/** Stretches a view along `line`, which is {start, end} in mm, or hides it when there is none. */
export function getLineStyle(line, viewport) {
  'worklet';
  if (!line) {
    return getPointStyle({x: 0, y: 0}, false);
  }
  const lengthPx = getDistance(line.start, line.end) * viewport.scale;
  const midpoint = toScreenPoint(viewport, getMidpoint(line.start, line.end));
  return {
    opacity: 1,
    transform: getTransform(
      midpoint,
      getVectorAngle(subtractVectors(line.end, line.start)),
      lengthPx / LINE_LENGTH_PX,
      1,
    ),
  };
}

export function getLineLabelStyle(line, viewport) {
  'worklet';
  return line
    ? getPointStyle(
        toScreenPoint(viewport, getMidpoint(line.start, line.end)),
        true,
      )
    : getPointStyle({x: 0, y: 0}, false);
}

/**
 * Positions the picture of the dragged item. After a refusal, an item of the design
 * returns to `start` ({centre, angleDeg, isMirrored, isNew}) and a new item fades out.
 */
export function getGhostStyle({
  step,
  pointer,
  returnProgress,
  viewport,
  start,
  drawingScale,
}) {
  'worklet';
  const zoom = viewport.scale / drawingScale;
  if (step === null) {
    return {
      opacity: start.isNew ? 1 : 0,
      transform: getTransform(pointer, 0, zoom, zoom),
    };
  }
  const travel = start.isNew ? 0 : returnProgress;
  const centre = addVectors(
    step.centre,
    scaleVector(subtractVectors(start.centre, step.centre), travel),
  );
  const turnDeg =
    normaliseAngle(start.angleDeg - step.frame.angleDeg + 180) - 180;
  const flip = step.fields.isMirrored === start.isMirrored ? 1 : -1;
  return {
    opacity: start.isNew ? 1 - returnProgress : 1,
    transform: getTransform(
      toScreenPoint(viewport, centre),
      step.frame.angleDeg + turnDeg * travel,
      zoom * flip,
      zoom,
    ),
  };
}
