import {buildDesignFromSpec} from '../demo/buildDesignFromSpec';
import {buildDemoProducts} from '../demo/catalogue';
import {DEMO_USER_ID} from '../demo/buildDemoDesign';

export const TILE_SHAPE_ID = 'tileWhiteGloss';
export const OTHER_TILE_SHAPE_ID = 'tileSageGloss';

/** The product fields of sheet flooring. */
export const SHEET_FIELDS = {
  unit: 'm²',
  tilesPerBox: null,
  tileWidthMm: 3000,
  tileHeightMm: 2000,
};

const DEMO_PRODUCTS = buildDemoProducts(DEMO_USER_ID);

/**
 * Builds a design from a buildDesignFromSpec description. Its `tiles` default to
 * one product with joint 0 and waste 10; `tile` overrides that product's fields.
 */
export function buildTiledDesign({tile = {}, tiles = [], ...spec}) {
  const products = DEMO_PRODUCTS.map(product =>
    product.shapeId === TILE_SHAPE_ID ? {...product, ...tile} : product,
  );
  return buildDesignFromSpec(
    {
      wallLengthsMm: [2400, 1800, 2400, 1800],
      ...spec,
      tiles: tiles.map(area => ({shapeId: TILE_SHAPE_ID, jointMm: 0, ...area})),
    },
    products,
  );
}

export function findTileProduct(design, shapeId = TILE_SHAPE_ID) {
  return Object.values(design.productsById).find(
    product => product.shapeId === shapeId,
  );
}

export function getWallId(design, wallIndex) {
  return design.room.walls[wallIndex].id;
}

/** The description of a boxed-in pipe on wall A. */
export function describeBoxing(fields) {
  return {
    shapeId: null,
    wall: 0,
    offsetMm: 1000,
    widthMm: 200,
    depthMm: 150,
    heightMm: 2400,
    ...fields,
  };
}
