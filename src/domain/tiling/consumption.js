import {projectPoints} from 'domain/geometry/polygon';
import {getLocalPolygon, getRegionPieces} from './pieces';
import {getLayoutRegions, getSurfaceLayout} from './surfaceLayout';
import {getSurfaceIds} from './tileAreas';

const FRACTION_EPSILON = 1e-4;

/**
 * Normals of the cuts that can divide a tile between two pieces. A square tile
 * can be turned by 90°, so its normals share groups.
 */
const CUT_NORMALS = [
  {x: 1, y: 0, group: 0, squareGroup: 0},
  {x: 0, y: 1, group: 1, squareGroup: 0},
  {x: 1, y: 1, group: 2, squareGroup: 2},
  {x: 1, y: -1, group: 3, squareGroup: 2},
];

/**
 * Returns the smallest fraction of a tile, measured in from one side or corner,
 * that holds the piece with its factory edges, and the group of that direction.
 */
function measurePiece(piece, {lengthMm, widthMm}) {
  const {contour} = getLocalPolygon(piece);
  let best = {fraction: Infinity, group: 0};
  for (const normal of CUT_NORMALS) {
    const extent = Math.abs(normal.x) * lengthMm + Math.abs(normal.y) * widthMm;
    const {min, max} = projectPoints(contour, normal);
    const fraction = 0.5 + Math.min(max, -min) / extent;
    if (fraction < best.fraction - FRACTION_EPSILON) {
      best = {
        fraction,
        group: lengthMm === widthMm ? normal.squareGroup : normal.group,
      };
    }
  }
  return best;
}

const measuresByRegion = new WeakMap();

function measureRegionPieces(region) {
  if (!measuresByRegion.has(region)) {
    measuresByRegion.set(
      region,
      getRegionPieces(region).cutPieces.map(piece =>
        measurePiece(piece, region.pattern),
      ),
    );
  }
  return measuresByRegion.get(region);
}

/** Gives each tile the largest remaining piece, and the smallest as well if both fit. */
function countTilesForFractions(fractions) {
  const sortedFractions = Float64Array.from(fractions).sort();
  let tileCount = 0;
  let smallestIndex = 0;
  for (
    let index = sortedFractions.length - 1;
    index >= smallestIndex;
    index--
  ) {
    if (
      sortedFractions[index] + sortedFractions[smallestIndex] <=
      1 + FRACTION_EPSILON
    ) {
      smallestIndex++;
    }
    tileCount++;
  }
  return tileCount;
}

/**
 * Counts the pieces of regions that share one product, and the tiles that they
 * consume when two cuts that fit one tile are paired.
 */
export function calculateConsumption(regions) {
  const wholeCount = regions.reduce(
    (sum, region) => sum + getRegionPieces(region).wholeCount,
    0,
  );
  const measures = regions.flatMap(measureRegionPieces);
  const fractionsByGroup = CUT_NORMALS.map(() => []);
  measures.forEach(({group, fraction}) =>
    fractionsByGroup[group].push(fraction),
  );
  const cutTileCount = fractionsByGroup.reduce(
    (sum, fractions) => sum + countTilesForFractions(fractions),
    0,
  );
  return {
    wholeCount,
    cutCount: measures.length,
    consumedTileCount: wholeCount + cutTileCount,
  };
}

/** Returns {wholeCount, cutCount, consumedTileCount} over every surface that has the product. */
export function calculateProductConsumption(design, productId) {
  return calculateConsumption(
    getSurfaceIds(design)
      .flatMap(surfaceId =>
        getLayoutRegions(getSurfaceLayout(design, surfaceId)),
      )
      .filter(region => region.product.id === productId),
  );
}
