import Big from 'big.js';
import {getNetArea, getSurfaceLayout} from './surfaceLayout';
import {getSurfaceAreas, getSurfaceIds} from './tileAreas';
import {calculateBoxCount, calculateTileCount} from './tileCount';
import {getTileSize} from './tileProduct';

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Counts each area's tiles, then rounds the boxes up once. */
export function summariseProductUsage(product, netAreas) {
  const areas = netAreas.map(({area, netAreaMm2}) => ({
    area,
    netAreaMm2,
    tileCount: calculateTileCount({
      netAreaMm2,
      ...getTileSize(product),
      jointMm: area.jointMm,
      wastePct: area.wastePct,
    }),
  }));
  const tileCount = sumValues(areas.map(entry => entry.tileCount));
  const grossAreaMm2 = areas
    .reduce(
      (sum, {area, netAreaMm2}) =>
        sum.plus(new Big(area.wastePct).plus(100).times(netAreaMm2)),
      new Big(0),
    )
    .times(0.01)
    .toNumber();
  return {
    productId: product.id,
    product,
    netAreaMm2: sumValues(areas.map(entry => entry.netAreaMm2)),
    grossAreaMm2,
    tileCount,
    boxCount: calculateBoxCount(tileCount, product.tilesPerBox),
    areas,
  };
}

/**
 * Returns the quantities of each tile product in the design. `grossAreaMm2`
 * includes waste. Areas that are wholly covered are left out.
 *
 * @returns {{productId, product, netAreaMm2, grossAreaMm2, tileCount, boxCount, areas}[]}
 */
export function calculateTileUsage(design) {
  const netAreas = getSurfaceIds(design)
    .flatMap(surfaceId => getSurfaceAreas(design, surfaceId))
    .map(area => ({
      area,
      netAreaMm2: getNetArea(getSurfaceLayout(design, area.surface), area.id),
    }))
    .filter(entry => entry.netAreaMm2 > 0);
  const productIds = new Set(netAreas.map(entry => entry.area.productId));
  return [...productIds].map(productId =>
    summariseProductUsage(
      design.productsById[productId],
      netAreas.filter(entry => entry.area.productId === productId),
    ),
  );
}
