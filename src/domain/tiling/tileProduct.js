/** True for sheet flooring or wall panels, which are ordered by area. */
export function isSheetProduct(product) {
  return product.unit === 'm²' && !product.tilesPerBox;
}

/** A product without a tile size, such as a sheet, uses its overall size. */
export function getTileSize(product) {
  return {
    tileWidthMm: product.tileWidthMm ?? product.widthMm,
    tileHeightMm: product.tileHeightMm ?? product.heightMm,
  };
}
