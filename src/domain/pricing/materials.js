import Big from 'big.js';
import {normalizeSearchText} from '../catalogue/search';
import {FLOOR} from '../tiling/tileAreas';
import {getTileSize, isSheetProduct} from '../tiling/tileProduct';
import {calculateTileUsage} from '../tiling/usage';

const MM2_PER_M2 = 1_000_000;
const ADHESIVE_BAG_KG = 20;
const SMALL_TILE_MAX_MM = 300;
const SMALL_WALL_TILE_ADHESIVE_KG_PER_M2 = 3;
const DEFAULT_ADHESIVE_KG_PER_M2 = 6;
const GROUT_KG_PER_LITRE = 1.6;

function getAdhesiveKgPerM2(product, area) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  const isSmallTile = Math.max(tileWidthMm, tileHeightMm) <= SMALL_TILE_MAX_MM;
  return area.surface !== FLOOR && isSmallTile
    ? SMALL_WALL_TILE_ADHESIVE_KG_PER_M2
    : DEFAULT_ADHESIVE_KG_PER_M2;
}

function getGroutKgPerM2(product, area) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  return new Big(tileWidthMm + tileHeightMm)
    .times(product.depthMm)
    .times(area.jointMm)
    .times(GROUT_KG_PER_LITRE)
    .div(tileWidthMm * tileHeightMm);
}

function sumMassKg(tileUsages, getKgPerM2) {
  let massKg = new Big(0);
  for (const {product, areas} of tileUsages) {
    for (const {area, netAreaMm2} of areas) {
      const netAreaM2 = new Big(netAreaMm2).div(MM2_PER_M2);
      massKg = massKg.plus(netAreaM2.times(getKgPerM2(product, area)));
    }
  }
  // The division in getGroutKgPerM2 is inexact; a gram is precise enough.
  return massKg.round(3);
}

function roundUp(quantity) {
  return quantity.round(0, Big.roundUp).toNumber();
}

/**
 * Estimates the adhesive (20 kg bags) and grout (kg) for the design's tiles.
 *
 * @returns {{material: 'adhesive' | 'grout', quantity: number, unit: string}[]}
 */
export function estimateMaterials(design) {
  const tileUsages = calculateTileUsage(design).filter(
    usage => !isSheetProduct(usage.product),
  );
  const adhesiveKg = sumMassKg(tileUsages, getAdhesiveKgPerM2);
  const groutKg = sumMassKg(tileUsages, getGroutKgPerM2);
  return [
    {
      material: 'adhesive',
      quantity: roundUp(adhesiveKg.div(ADHESIVE_BAG_KG)),
      unit: 'bag',
    },
    {material: 'grout', quantity: roundUp(groutKg), unit: 'kg'},
  ].filter(estimate => estimate.quantity > 0);
}

/**
 * Returns the estimates that the quote does not cover yet. `lineItem` is the
 * existing line to increase, or null when the quote has none for the material.
 *
 * @param {Record<string, string>} namesByMaterial The word that identifies a
 *   material in a line's description.
 */
export function findMaterialSuggestions(estimates, lineItems, namesByMaterial) {
  return estimates.flatMap(estimate => {
    const name = normalizeSearchText(namesByMaterial[estimate.material]);
    const matches = lineItems.filter(({description}) =>
      normalizeSearchText(description).includes(name),
    );
    if (matches.length === 0) {
      return [{...estimate, lineItem: null}];
    }
    const [lineItem] = matches;
    const isShort =
      matches.length === 1 &&
      lineItem.unit === estimate.unit &&
      lineItem.quantity < estimate.quantity;
    return isShort ? [{...estimate, lineItem}] : [];
  });
}
