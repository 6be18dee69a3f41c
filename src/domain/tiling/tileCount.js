import Big from 'big.js';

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
  return new Big(netAreaMm2)
    .times(new Big(wastePct).plus(100))
    .div(cellAreaMm2.times(100))
    .round(0, Big.roundUp)
    .toNumber();
}

/** Returns null for a product that is not sold in boxes. */
export function calculateBoxCount(tileCount, tilesPerBox) {
  return tilesPerBox ? Math.ceil(tileCount / tilesPerBox) : null;
}
