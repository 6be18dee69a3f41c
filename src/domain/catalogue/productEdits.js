import {resolveDesign} from '../design';
import {createId, getGenericProductId} from '../ids';
import {findDistinctConflicts} from '../pricing/orderProblems';
import {getCategoryShapes, getShape} from './shapes';

/** The fields of a product that follow from its shape. */
export function getShapeDefaults(shape) {
  const isTile = shape.category === 'tile';
  return {
    category: shape.category,
    shapeId: shape.id,
    widthMm: shape.widthMm,
    depthMm: shape.depthMm,
    heightMm: shape.heightMm,
    unit: isTile ? 'box' : 'each',
    tileWidthMm: isTile ? shape.widthMm : null,
    tileHeightMm: isTile ? shape.heightMm : null,
    tilesPerBox: isTile ? shape.tilesPerBox : null,
  };
}

/** Builds an unnamed product in the default shape of `category`. */
export function createProduct(category) {
  return {
    id: createId(),
    code: '',
    name: '',
    unitPrice: null,
    costPrice: null,
    supplier: '',
    colour: null,
    textureUrl: null,
    ...getShapeDefaults(getCategoryShapes(category)[0]),
  };
}

/** The copy has no code, because a supplier's code identifies one product. */
export function duplicateProduct(product, name) {
  const {clientModifiedAt, deviceId, serverCommittedAt, ...fields} = product;
  return {...fields, id: createId(), name, code: ''};
}

/** True for the product that stands for a generic shape, edited or not. */
export function isGenericProduct(product, userId) {
  return product.id === getGenericProductId(userId, product.shapeId);
}

/**
 * Returns another product with the same supplier and code, or null. A price-list
 * import matches on that pair, so it must be unique.
 */
export function findProductWithSameCode(products, {id, code, supplier}) {
  const lowerCaseCode = code.toLowerCase();
  const lowerCaseSupplier = supplier.toLowerCase();
  const isMatch = other =>
    other.id !== id &&
    other.code.toLowerCase() === lowerCaseCode &&
    other.supplier.toLowerCase() === lowerCaseSupplier;
  return code === '' ? null : (products.find(isMatch) ?? null);
}

/** True when an edit changes the space that the product's placements occupy. */
export function isResized(product, editedProduct) {
  return (
    product.category !== 'tile' &&
    (getShape(product) !== getShape(editedProduct) ||
      ['widthMm', 'depthMm', 'heightMm'].some(
        name => product[name] !== editedProduct[name],
      ))
  );
}

/** Returns the design with `product` edited, and the conflicts that the edit adds to it. */
export function previewProductEdit(design, product) {
  const editedDesign = resolveDesign({
    ...design,
    // Inherits the other products; copying up to 50,000 for each design is slow.
    productsById: Object.create(design.productsById, {
      [product.id]: {value: product},
    }),
  });
  const conflicts = findDistinctConflicts(editedDesign);
  const knownKeys = new Set(
    (conflicts.length > 0 ? findDistinctConflicts(design) : []).map(conflict =>
      JSON.stringify(conflict),
    ),
  );
  return {
    design: editedDesign,
    conflicts: conflicts.filter(
      conflict => !knownKeys.has(JSON.stringify(conflict)),
    ),
  };
}
