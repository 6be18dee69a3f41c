import {getGenericProductId} from '../ids';
import {SHAPES} from './shapes';

function buildGenericProduct(shape, userId, name) {
  const isTile = shape.category === 'tile';
  return {
    id: getGenericProductId(userId, shape.id),
    // Loses to every edit, so storing a generic product never overwrites a price.
    clientModifiedAt: 0,
    code: '',
    name,
    category: shape.category,
    shapeId: shape.id,
    widthMm: shape.widthMm,
    depthMm: shape.depthMm,
    heightMm: shape.heightMm,
    unitPrice: null,
    costPrice: null,
    unit: isTile ? 'box' : 'each',
    tileWidthMm: isTile ? shape.widthMm : null,
    tileHeightMm: isTile ? shape.heightMm : null,
    tilesPerBox: isTile ? shape.tilesPerBox : null,
    supplier: '',
    colour: null,
    textureUrl: null,
  };
}

/**
 * Builds an account's unpriced product for every shape.
 *
 * @param {string} userId
 * @param {Record<string, string>} namesByShapeId Localised product names.
 */
export function buildGenericProducts(userId, namesByShapeId) {
  return SHAPES.map(shape =>
    buildGenericProduct(shape, userId, namesByShapeId[shape.id]),
  );
}
