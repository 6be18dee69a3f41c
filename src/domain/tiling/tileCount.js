import Big from 'big.js';

// Its division stops at the integer part and rounds up, which is exact and fast.
const CeilingBig = Big();
CeilingBig.DP = 0;
CeilingBig.RM = Big.roundUp;

function assertPositive(name, value) {
  if (!(value > 0)) {
    throw new RangeError(`${name} must be positive, received ${value}`);
  }
}

/**
 * Returns ceil(net area ÷ ((width + joint) × (height + joint)) × (1 + waste)).
 * The arithmetic is decimal: in binary floating point 50 × 1.1 exceeds 55.
 */
export function calculateTileCount({
  netAreaMm2,
  tileWidthMm,
  tileHeightMm,
  jointMm,
  wastePct,
}) {
  assertPositive('tileWidthMm', tileWidthMm);
  assertPositive('tileHeightMm', tileHeightMm);
  const cellAreaMm2 = new Big(tileWidthMm)
    .plus(jointMm)
    .times(new Big(tileHeightMm).plus(jointMm));
  return new CeilingBig(netAreaMm2)
    .times(new Big(wastePct).plus(100))
    .div(cellAreaMm2.times(100))
    .toNumber();
}

/** Returns null for a product that is not sold in boxes. */
export function calculateBoxCount(tileCount, tilesPerBox) {
  return tilesPerBox ? Math.ceil(tileCount / tilesPerBox) : null;
}
