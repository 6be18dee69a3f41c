import {roundUpAreaM2} from 'domain/pricing/salesUnit';
import {putRecord} from 'domain/recordChanges';
import {calculateProductConsumption} from './consumption';
import {WASTE_LIMITS_PCT} from './limits';
import {getTileSize, isSheetProduct, isSoldByArea} from './tileProduct';
import {calculateTileUsage, summariseProductUsage} from './usage';

const MM2_PER_M2 = 1_000_000;

export function getOrderedTileCount({
  product,
  tileCount,
  boxCount,
  grossAreaMm2,
}) {
  if (isSoldByArea(product)) {
    const {tileWidthMm, tileHeightMm} = getTileSize(product);
    const orderedAreaMm2 = Math.round(roundUpAreaM2(grossAreaMm2) * MM2_PER_M2);
    return Math.floor(orderedAreaMm2 / (tileWidthMm * tileHeightMm));
  }
  return boxCount === null ? tileCount : boxCount * product.tilesPerBox;
}

function raiseWaste(usage, wastePct) {
  const areas = usage.areas.map(entry => ({
    ...entry,
    area:
      entry.area.wastePct < wastePct ? {...entry.area, wastePct} : entry.area,
  }));
  return summariseProductUsage(usage.product, areas);
}

/** Bisects for the smallest whole percentage that orders tileCount tiles, up to the limit. */
function findCoveringWastePct(usage, tileCount) {
  let lowPct = WASTE_LIMITS_PCT.min;
  let highPct = WASTE_LIMITS_PCT.max;
  while (lowPct < highPct) {
    const middlePct = Math.floor((lowPct + highPct) / 2);
    if (getOrderedTileCount(raiseWaste(usage, middlePct)) >= tileCount) {
      highPct = middlePct;
    } else {
      lowPct = middlePct + 1;
    }
  }
  return highPct;
}

/**
 * Returns null when the order for one entry of calculateTileUsage holds the
 * tiles that its layout consumes. Otherwise `changes` raise the waste of the
 * product's areas to `wastePct`.
 */
export function findProductShortfall(design, usage) {
  if (isSheetProduct(usage.product)) {
    return null;
  }
  const {consumedTileCount} = calculateProductConsumption(
    design,
    usage.productId,
  );
  const orderedTileCount = getOrderedTileCount(usage);
  if (orderedTileCount >= consumedTileCount) {
    return null;
  }
  const wastePct = findCoveringWastePct(usage, consumedTileCount);
  const changes = usage.areas
    .filter(({area}) => area.wastePct < wastePct)
    .map(({area}) => putRecord('tileArea', {...area, wastePct}));
  return {
    productId: usage.productId,
    product: usage.product,
    orderedTileCount,
    consumedTileCount,
    wastePct,
    changes,
  };
}

export function findTileShortfalls(design) {
  return calculateTileUsage(design)
    .map(usage => findProductShortfall(design, usage))
    .filter(Boolean);
}
