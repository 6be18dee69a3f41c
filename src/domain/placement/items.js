import {
  OBSTACLE_SHAPE,
  QUADRANT_SHAPE_IDS,
  getShape,
} from 'domain/catalogue/shapes';
import {getFinishIds} from 'domain/catalogue/finishes';
import {getBounds, offsetPolygon} from 'domain/geometry/polygon';
import {TOLERANCE_MM, getUnitVector} from 'domain/geometry/vector';
import {createId} from 'domain/ids';
import {
  getBoundsCorners,
  getPoseFrame,
  toPlanPoint,
  toPlanPolygon,
} from './frame';

const QUADRANT_RADIUS_RATIO = 0.6;
const QUADRANT_SEGMENT_COUNT = 4;

/** Returns the radius of the curved corner of a quadrant tray or enclosure. */
export function getQuadrantRadius({widthMm, depthMm}) {
  return Math.min(widthMm, depthMm) * QUADRANT_RADIUS_RATIO;
}

function createQuadrant(widthMm, depthMm) {
  const radiusMm = getQuadrantRadius({widthMm, depthMm});
  const arc = Array.from({length: QUADRANT_SEGMENT_COUNT + 1}, (_, index) => {
    const {x, y} = getUnitVector((90 * index) / QUADRANT_SEGMENT_COUNT);
    return {x: widthMm - radiusMm * (1 - x), y: depthMm - radiusMm * (1 - y)};
  });
  return [{x: 0, y: 0}, {x: widthMm, y: 0}, ...arc, {x: 0, y: depthMm}];
}

/** Returns the clockwise footprint in the item's own frame. */
function getLocalFootprint(shape, widthMm, depthMm, isMirrored) {
  if (!QUADRANT_SHAPE_IDS.includes(shape.id)) {
    return getBoundsCorners({minX: 0, minY: 0, maxX: widthMm, maxY: depthMm});
  }
  const quadrant = createQuadrant(widthMm, depthMm);
  return isMirrored
    ? quadrant.map(({x, y}) => ({x: widthMm - x, y})).reverse()
    : quadrant;
}

/**
 * Combines a placement with its product (null for an obstacle) and the room's
 * outline. The plan, elevations, collision test and 3D scene all read the result.
 */
export function resolveItem(placement, product, outline) {
  const shape = product ? getShape(product) : OBSTACLE_SHAPE;
  const defaultSize = product ?? shape;
  const widthMm = placement.widthMm ?? defaultSize.widthMm;
  const depthMm = placement.depthMm ?? defaultSize.depthMm;
  const heightMm = placement.heightMm ?? defaultSize.heightMm;
  const frame = getPoseFrame(placement, outline);
  const footprint = toPlanPolygon(
    frame,
    getLocalFootprint(shape, widthMm, depthMm, placement.isMirrored),
  );
  // A skewed child's position is rounded twice, once with its parent's.
  const hasDoubleRounding =
    placement.parentPlacementId !== null && frame.angleDeg % 90 !== 0;
  const finishIds = getFinishIds(shape);
  return {
    id: placement.id,
    parentId: placement.parentPlacementId,
    placement,
    product,
    shape,
    category: shape.category,
    frame,
    centre: toPlanPoint(frame, {x: widthMm / 2, y: depthMm / 2}),
    angleDeg: frame.angleDeg,
    widthMm,
    depthMm,
    heightMm,
    bottomMm: placement.mountingHeightMm,
    topMm: placement.mountingHeightMm + heightMm,
    isMirrored: placement.isMirrored,
    finish: finishIds.includes(placement.finish)
      ? placement.finish
      : (finishIds[0] ?? null),
    footprint,
    collisionPolygon: hasDoubleRounding
      ? offsetPolygon(footprint, -TOLERANCE_MM)
      : footprint,
    bounds: getBounds(footprint),
  };
}

/** Returns the item with some placement fields replaced. */
export function updateItem(item, fields, outline) {
  return resolveItem({...item.placement, ...fields}, item.product, outline);
}

/**
 * Returns a new item for `product` (null for an obstacle), at the origin until
 * it is positioned. `fields` overrides the placement's defaults.
 */
export function createItem(design, product, fields = {}) {
  const shape = product ? getShape(product) : OBSTACLE_SHAPE;
  const placement = {
    id: fields.id ?? createId(),
    projectId: design.projectId,
    roomId: design.room.id,
    productId: product?.id ?? null,
    xMm: 0,
    yMm: 0,
    rotation: 0,
    finish: null,
    mountingHeightMm: shape.mountingHeightMm,
    wallId: null,
    parentPlacementId: null,
    isMirrored: false,
    widthMm: product ? null : shape.widthMm,
    depthMm: product ? null : shape.depthMm,
    heightMm: product ? null : shape.heightMm,
    ...fields,
  };
  return resolveItem(placement, product, design.outline);
}

/** @returns {object | null} */
export function findItem(items, itemId) {
  'worklet';
  return items.find(item => item.id === itemId) ?? null;
}

/** True when the placement overrides a dimension of its product. */
export function isSpecialSize({product, widthMm, depthMm, heightMm}) {
  return (
    product !== null &&
    (widthMm !== product.widthMm ||
      depthMm !== product.depthMm ||
      heightMm !== product.heightMm)
  );
}
