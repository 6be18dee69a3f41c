import {CATEGORIES} from '../catalogue/shapes';
import {calculateTileUsage} from '../tiling/usage';
import {multiplyPrice, sumDecimals} from './money';
import {getSalesUnit, roundUpAreaM2} from './salesUnit';

/**
 * @typedef {object} Variant The part of a line that is ordered alike.
 * @property {string | null} finish Null when the product is ordered as listed.
 * @property {{widthMm, depthMm, heightMm} | null} specialSize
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

function getSpecialSize({product, widthMm, depthMm, heightMm}) {
  const isStandardSize =
    widthMm === product.widthMm &&
    depthMm === product.depthMm &&
    heightMm === product.heightMm;
  return isStandardSize ? null : {widthMm, depthMm, heightMm};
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

/** Sums the quantities of variants that have the same finish and size. */
export function mergeVariants(variants) {
  const variantsByKey = new Map();
  for (const variant of variants) {
    const key = JSON.stringify([variant.finish, variant.specialSize]);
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
      quantity: getItemQuantity(item),
    });
  }
  for (const usage of calculateTileUsage(design)) {
    const {product} = usage;
    const quantity = getTileQuantity(product, usage);
    if (quantity > 0) {
      addVariant(product, {finish: null, specialSize: null, quantity});
    }
  }
  return [...variantsByProduct]
    .map(([product, variants]) => buildPartLine(product, variants))
    .sort(comparePartLines);
}
