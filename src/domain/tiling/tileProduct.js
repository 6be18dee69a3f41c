const MIN_SHEET_LENGTH_MM = 2000;

/** A product without a tile size, such as a sheet, uses its overall size. */
export function getTileSize(product) {
  return {
    tileWidthMm: product.tileWidthMm ?? product.widthMm,
    tileHeightMm: product.tileHeightMm ?? product.heightMm,
  };
}

/** True for a product that is ordered in m², rather than by the box or singly. */
export function isSoldByArea(product) {
  return product.unit === 'm²' && !product.tilesPerBox;
}

/** True for sheet flooring or wall panels, which have no joints, layout or default waste. */
export function isSheetProduct(product) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  return (
    isSoldByArea(product) &&
    Math.max(tileWidthMm, tileHeightMm) >= MIN_SHEET_LENGTH_MM
  );
}
