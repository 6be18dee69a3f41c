import {
  createRectangle,
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getBounds,
} from 'domain/geometry/polygon';
import {
  getDirection,
  getDistance,
  getMidpoint,
  getPerpendicular,
  getVectorAngle,
  movePoint,
} from 'domain/geometry/vector';

export const LABEL_FONT_SIZE = 13;
export const LABEL_HEIGHT_PX = 20;

// SVG text cannot be measured before it is drawn; this is Poppins's widest digit.
const CHARACTER_WIDTH_EM = 0.62;
const LABEL_PADDING_PX = 4;
const TEXT_HEIGHT_PX = 15;

export function getLabelWidth(text) {
  return (
    String(text).length * LABEL_FONT_SIZE * CHARACTER_WIDTH_EM +
    2 * LABEL_PADDING_PX
  );
}

/** Returns the angle at which text along the line reads from the bottom or the right. */
export function getLabelAngle(start, end) {
  const angleDeg = getVectorAngle(getDirection(start, end)) % 180;
  // Nearly vertical lines all read upwards, whichever way they lean.
  return angleDeg > 80 ? angleDeg - 180 : angleDeg;
}

function getLabelCandidates({start, end, label}) {
  const direction = getDirection(start, end);
  const outward = getPerpendicular(getDirection(end, start));
  const midpoint = getMidpoint(start, end);
  const widthPx = getLabelWidth(label);
  const beside = [0.8, -0.8].map(rowCount =>
    movePoint(midpoint, outward, rowCount * TEXT_HEIGHT_PX),
  );
  const shifted = [0.5, -0.5].flatMap(fraction =>
    beside.map(point => movePoint(point, direction, fraction * widthPx)),
  );
  const isInline = getDistance(start, end) >= widthPx;
  return [...(isInline ? [midpoint] : []), ...beside, ...shifted];
}

/**
 * Adds `labelCentre` to each dimension {start, end, label}, in px, so that no
 * labels overlap. A label that is longer than its line goes beside it, first to
 * the left of the line's direction. Earlier dimensions have priority, and
 * labelCentre is null when every candidate position is occupied.
 */
export function layOutDimensions(dimensions) {
  const occupiedBoxes = [];
  return dimensions.map(dimension => {
    const angleDeg = getLabelAngle(dimension.start, dimension.end);
    for (const labelCentre of getLabelCandidates(dimension)) {
      const corners = createRectangle(
        labelCentre,
        getLabelWidth(dimension.label),
        TEXT_HEIGHT_PX - 3,
        angleDeg,
      );
      const bounds = getBounds(corners);
      const isOccupied = occupiedBoxes.some(
        box =>
          doBoundsOverlap(box.bounds, bounds) &&
          doConvexPolygonsOverlap(box.corners, corners),
      );
      if (!isOccupied) {
        occupiedBoxes.push({corners, bounds});
        return {...dimension, labelCentre};
      }
    }
    return {...dimension, labelCentre: null};
  });
}
