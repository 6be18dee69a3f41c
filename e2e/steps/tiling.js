/** Opens the Tiling view on a surface, such as 'Floor' or 'Wall A'. */
export async function openSurface(app, surfaceName) {
  await app.openView('Tiling');
  await app.tap(surfaceName);
}

/** Tiles the selected bare surface with the product whose name starts with tileName. */
export async function layTile(app, tileName) {
  await app.tap(new RegExp(`^${tileName}`));
  await app.getField('Joint').waitFor();
}

/** Returns the page point at fractions of the tiling plan's width and height. */
export async function getDrawingPoint(app, fractionX, fractionY) {
  const {x, y, width, height} = await app.page
    .getByLabel(/^Tiling plan, /)
    .boundingBox();
  return {x: x + width * fractionX, y: y + height * fractionY};
}

export async function tapDrawing(app, fractionX, fractionY) {
  const {x, y} = await getDrawingPoint(app, fractionX, fractionY);
  await app.page.touchscreen.tap(x, y);
}
