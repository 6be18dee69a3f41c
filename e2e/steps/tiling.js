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

const BARE_ROOM = {
  wallLengthsMm: [2000, 1800, 2000, 1800],
  ceilingHeightMm: 2400,
};

/** Tiles wall A, 2000 × 2400, with upright 300 × 600 tiles sold 8 to a box. */
export async function tileWall(app, account) {
  await account.seedProject(BARE_ROOM);
  await app.signIn(account);
  await app.openProject();
  await openSurface(app, 'Wall A');
  await layTile(app, 'White gloss');
  await app.tap('Upright', 'radio');
  await app.fill('Joint', 0);
  await app.fill('Waste', 10);
}
