import Big from 'big.js';
import {getTileSize} from '../tiling/tileProduct';
import {multiplyPrice} from './money';

const MM2_PER_M2 = 1_000_000;

function getPricedUnitsPerBox(product) {
  const {unit, tilesPerBox} = product;
  if (unit === 'm²') {
    const {tileWidthMm, tileHeightMm} = getTileSize(product);
    return new Big(tileWidthMm * tileHeightMm * tilesPerBox).div(MM2_PER_M2);
  }
  return unit === 'each' ? tilesPerBox : 1;
}

/**
 * Returns the unit in which a product is listed and ordered, and its prices per
 * that unit. A tile with `tilesPerBox` is sold by the box, whichever unit its
 * prices were entered in.
 *
 * @returns {{unit: string, unitPrice: number | null, costPrice: number | null}}
 */
export function getSalesUnit(product) {
  const {category, tilesPerBox, unit, unitPrice, costPrice} = product;
  if (category !== 'tile') {
    return {unit, unitPrice, costPrice};
  }
  if (tilesPerBox) {
    const factor = getPricedUnitsPerBox(product);
    return {
      unit: 'box',
      unitPrice: multiplyPrice(unitPrice, factor),
      costPrice: multiplyPrice(costPrice, factor),
    };
  }
  // A box price says nothing about a tile's price while tilesPerBox is unknown.
  return unit === 'box'
    ? {unit: 'each', unitPrice: null, costPrice: null}
    : {unit, unitPrice, costPrice};
}

/** Converts mm² to m², rounded up to 0.1. */
export function roundUpAreaM2(areaMm2) {
  return new Big(areaMm2).div(MM2_PER_M2).round(1, Big.roundUp).toNumber();
}
