import {buildDesignFromSpec} from '../demo/buildDesignFromSpec';
import {DEMO_USER_ID} from '../demo/buildDemoDesign';
import {buildDemoProducts} from '../demo/catalogue';

/**
 * Builds a design on the demo catalogue, in a 2500 × 1800 room unless `spec`
 * says otherwise. `fieldsByShapeId` overrides product fields.
 */
export function buildPricedDesign(spec, fieldsByShapeId = {}) {
  const products = buildDemoProducts(DEMO_USER_ID).map(product => ({
    ...product,
    clientModifiedAt: 1,
    ...fieldsByShapeId[product.shapeId],
  }));
  return buildDesignFromSpec(
    {wallLengthsMm: [2500, 1800, 2500, 1800], ...spec},
    products,
  );
}

export function findProduct(design, shapeId) {
  return Object.values(design.productsById).find(
    product => product.shapeId === shapeId,
  );
}

/** Two pedestal basins side by side, with `secondFields` overriding the second placement. */
export function buildTwoBasinSpec(secondFields) {
  return {
    items: [
      {shapeId: 'basinPedestal', wall: 0, offsetMm: 0},
      {shapeId: 'basinPedestal', wall: 0, offsetMm: 900, ...secondFields},
    ],
  };
}

/** 15 tiles in 5 boxes are ordered, and the layout uses 16. */
export const SHORTFALL_SPEC = {
  wallLengthsMm: [2200, 2200, 2200, 2200],
  tiles: [{shapeId: 'tileLimestone', walls: null, jointMm: 0}],
};
