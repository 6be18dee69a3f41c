import Big from 'big.js';
import {inferCategory} from './categories.js';
import {RowError, RowQuestion} from './cells.js';
import {assignFixtureAxes, assignTileAxes} from './dimensions.js';
import {parseTilesPerBox} from './entries.js';
import {roundPrice} from './prices.js';
import {readMeasurements} from './sizes.js';

const SQUARE_MILLIMETRES_PER_SQUARE_METRE = 1_000_000;

const toFactor = percentage => Big(percentage).div(100).plus(1);

/** A new product, without its prices. Dimensions that the row lacks come from its generic shape. */
function createProduct(entry, chooseShape, notes) {
  const inferredCategory = inferCategory(entry, entry.table.categoriesByLabel);
  const category = inferredCategory ?? 'accessory';
  if (!inferredCategory) {
    notes.push('defaultCategory');
  }

  const shape = chooseShape(category, entry.name);
  const measurements = readMeasurements(entry, category);
  const isTile = category === 'tile';
  const {width, depth, height} = isTile
    ? assignTileAxes(measurements)
    : assignFixtureAxes(measurements, shape);
  if (!width || !height || !(depth || isTile)) {
    notes.push('defaultSize');
  }
  const widthMm = width ?? shape?.widthMm ?? null;
  const heightMm = height ?? shape?.heightMm ?? null;

  return {
    code: entry.code,
    name: entry.name,
    category,
    supplier: entry.supplier,
    shapeId: shape?.id ?? null,
    widthMm,
    depthMm: depth ?? shape?.depthMm ?? null,
    heightMm,
    tileWidthMm: isTile ? widthMm : null,
    tileHeightMm: isTile ? heightMm : null,
    tilesPerBox: null,
    unit: 'each',
    unitPrice: null,
    costPrice: null,
  };
}

/** @returns {{unitPrice: Big | null, costPrice: Big | null}} Without tax, per the row's unit. */
function getNetPrices({price, cost, table}) {
  const removeTax = (amount, includesTax) =>
    amount && includesTax ? amount.div(toFactor(table.taxRate)) : amount;
  const netPrice = removeTax(price, table.pricesIncludeTax);
  if (table.priceKind === 'selling') {
    return {
      unitPrice: netPrice,
      costPrice: removeTax(cost, table.costsIncludeTax),
    };
  }
  // Until the markupPct question is answered, the preview shows costs alone.
  return {
    unitPrice:
      table.markupPct === null
        ? null
        : (netPrice?.times(toFactor(table.markupPct)) ?? null),
    costPrice: netPrice,
  };
}

function getUnitAreaMm2(unit, {tileWidthMm, tileHeightMm, tilesPerBox}) {
  const tileAreaMm2 = tileWidthMm * tileHeightMm;
  return {
    each: tileAreaMm2,
    box: tileAreaMm2 * tilesPerBox,
    'm²': SQUARE_MILLIMETRES_PER_SQUARE_METRE,
  }[unit];
}

function convertTilePrice(price, fromUnit, toUnit, tile) {
  if (price === null || fromUnit === toUnit) {
    return price;
  }
  return price
    .times(getUnitAreaMm2(toUnit, tile))
    .div(getUnitAreaMm2(fromUnit, tile));
}

/** A tile of known size and box count is priced per box, unless it is stored in the row's unit. */
function priceTile(product, entry, notes) {
  const {table} = entry;
  const priceUnit = entry.priceUnit ?? table.tilePriceUnit;
  if (!priceUnit) {
    throw new RowQuestion('tilePriceUnit', entry.priceCell);
  }
  const costUnit =
    table.priceKind === 'selling'
      ? (table.costHeadingPriceUnit ?? priceUnit)
      : priceUnit;
  if ([priceUnit, costUnit].includes('box') && !product.tilesPerBox) {
    throw new RowError('invalidTilesPerBox', entry.tilesPerBoxCell);
  }
  const hasKnownSize =
    Boolean(product.tileWidthMm && product.tileHeightMm) &&
    !notes.includes('defaultSize');
  if (costUnit !== priceUnit && !hasKnownSize) {
    throw new RowError('invalidSize', '');
  }

  // A stored tile's size may be its generic shape's, assumed by an earlier import.
  const keepsUnit = product.unitPrice !== null && product.unit === priceUnit;
  const unit =
    product.tilesPerBox && hasKnownSize && !keepsUnit ? 'box' : priceUnit;
  if (unit !== priceUnit) {
    notes.push('boxPrice');
  }
  const {unitPrice, costPrice} = getNetPrices(entry);
  return {
    unit,
    unitPrice: convertTilePrice(unitPrice, priceUnit, unit, product),
    costPrice: convertTilePrice(costPrice, costUnit, unit, product),
  };
}

/** The row's own unit comes first: a tile list prices its adhesive by the bag under "Price per m²". */
function getFixtureUnit({cellUnit, priceUnit}, {unit}) {
  const rowUnit = cellUnit ?? priceUnit ?? unit;
  return rowUnit === 'box' && unit !== 'box' ? 'each' : rowUnit;
}

/**
 * Returns the product that a row adds, or `existingProduct` with the row's prices.
 * An update leaves the name, category, shape, size, colour and photo alone.
 *
 * @returns {{product: object, notes: string[]}}
 * @throws {RowError}
 */
export function buildProduct(entry, existingProduct, chooseShape) {
  const notes = [];
  const base = existingProduct ?? createProduct(entry, chooseShape, notes);
  if (entry.price === null && existingProduct) {
    return {
      product: existingProduct,
      notes: [existingProduct.unitPrice === null ? 'noPrice' : 'priceKept'],
    };
  }

  const isTile = base.category === 'tile';
  const tilesPerBox =
    (isTile ? parseTilesPerBox(entry.tilesPerBoxCell) : null) ??
    base.tilesPerBox;
  const product = {...base, tilesPerBox};
  if (entry.price === null) {
    const unit = tilesPerBox ? 'box' : 'each';
    return {product: {...product, unit}, notes: [...notes, 'noPrice']};
  }

  const {unit, unitPrice, costPrice} = isTile
    ? priceTile(product, entry, notes)
    : {unit: getFixtureUnit(entry, base), ...getNetPrices(entry)};
  // An earlier cost stays only while it is a price for the same quantity.
  const keptCostPrice =
    unit === base.unit && tilesPerBox === base.tilesPerBox
      ? base.costPrice
      : null;
  return {
    product: {
      ...product,
      unit,
      unitPrice: roundPrice(unitPrice),
      costPrice: roundPrice(costPrice) ?? keptCostPrice,
    },
    notes,
  };
}
