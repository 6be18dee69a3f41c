import {CATEGORIES, QUADRANT_SHAPE_IDS} from '../catalogue/shapes';
import {isSpecialSize} from '../placement/items';
import {calculateTileUsage} from '../tiling/usage';
import {multiplyPrice, sumDecimals} from './money';
import {getSalesUnit, roundUpAreaM2} from './salesUnit';

/**
 * @typedef {object} Variant The part of a line that is ordered alike.
 * @property {string | null} finish Null when the product is ordered as listed.
 * @property {{widthMm, depthMm, heightMm} | null} specialSize
 * @property {'left' | 'right' | null} hand Null when the item fits either way round.
 * @property {number} quantity
 *
 * @typedef {object} PartLine
 * @property {string} productId
 * @property {object} product
 * @property {number} quantity
 * @property {string} unit
 * @property {number | null} unitPrice
 * @property {number | null} lineTotal
 * @property {Variant[]} variants
 */

/** Returns the variant of a product that is ordered as its supplier lists it. */
export function createStandardVariant(quantity) {
  return {finish: null, specialSize: null, hand: null, quantity};
}

function getSpecialSize(item) {
  const {widthMm, depthMm, heightMm} = item;
  return isSpecialSize(item) ? {widthMm, depthMm, heightMm} : null;
}

/**
 * Facing its long wall, returns the side of a shower bath's shower end or of an
 * offset quadrant's square corner.
 */
function getHand({shape, widthMm, depthMm, isMirrored}) {
  if (shape.id === 'bathShower') {
    return isMirrored ? 'right' : 'left';
  }
  if (QUADRANT_SHAPE_IDS.includes(shape.id) && widthMm !== depthMm) {
    const isLongWallAtBack = widthMm > depthMm;
    return isMirrored === isLongWallAtBack ? 'right' : 'left';
  }
  return null;
}

/** An item priced per m², such as a glass panel, is measured on its largest face. */
function getItemQuantity({product, widthMm, depthMm, heightMm}) {
  if (product.unit !== 'm²') {
    return 1;
  }
  return roundUpAreaM2(
    Math.max(widthMm * depthMm, widthMm * heightMm, depthMm * heightMm),
  );
}

function getTileQuantity(product, usage) {
  const quantityByUnit = {
    box: usage.boxCount,
    each: usage.tileCount,
    'm²': roundUpAreaM2(usage.grossAreaMm2),
  };
  return quantityByUnit[getSalesUnit(product).unit];
}

/** Sums the quantities of variants that have the same finish, size and hand. */
export function mergeVariants(variants) {
  const variantsByKey = new Map();
  for (const variant of variants) {
    const key = JSON.stringify([
      variant.finish,
      variant.specialSize,
      variant.hand,
    ]);
    const quantity = sumDecimals([
      variantsByKey.get(key)?.quantity,
      variant.quantity,
    ]);
    variantsByKey.set(key, {...variant, quantity});
  }
  return [...variantsByKey.values()];
}

function buildPartLine(product, variants) {
  const {unit, unitPrice} = getSalesUnit(product);
  const quantity = sumDecimals(variants.map(variant => variant.quantity));
  return {
    productId: product.id,
    product,
    quantity,
    unit,
    unitPrice,
    lineTotal: multiplyPrice(unitPrice, quantity),
    variants: mergeVariants(variants),
  };
}

const LINE_ORDER = [...CATEGORIES.filter(name => name !== 'tile'), 'tile'];

function comparePartLines({product: first}, {product: second}) {
  return (
    LINE_ORDER.indexOf(first.category) - LINE_ORDER.indexOf(second.category) ||
    first.name.localeCompare(second.name) ||
    first.id.localeCompare(second.id)
  );
}

/**
 * Lists every product in the design once: fixtures by category, then tiles.
 *
 * @returns {PartLine[]}
 */
export function buildPartLines(design) {
  const variantsByProduct = new Map();
  function addVariant(product, variant) {
    const variants = variantsByProduct.get(product) ?? [];
    variantsByProduct.set(product, [...variants, variant]);
  }

  for (const item of design.items.filter(({product}) => product)) {
    addVariant(item.product, {
      finish: item.placement.finish,
      specialSize: getSpecialSize(item),
      hand: getHand(item),
      quantity: getItemQuantity(item),
    });
  }
  for (const usage of calculateTileUsage(design)) {
    const {product} = usage;
    const quantity = getTileQuantity(product, usage);
    if (quantity > 0) {
      addVariant(product, createStandardVariant(quantity));
    }
  }
  return [...variantsByProduct]
    .map(([product, variants]) => buildPartLine(product, variants))
    .sort(comparePartLines);
}
