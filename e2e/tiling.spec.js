import {
  getDrawingPoint,
  layTile,
  openSurface,
  tapDrawing,
} from './steps/tiling';
import {expect, test} from './support/fixtures';

const BARE_ROOM = {
  wallLengthsMm: [2000, 1800, 2000, 1800],
  ceilingHeightMm: 2400,
};

/** Tiles wall A, 2000 × 2400, with upright 300 × 600 tiles sold 8 to a box. */
async function tileWall(app, account) {
  await account.seedProject(BARE_ROOM);
  await app.signIn(account);
  await app.openProject();
  await openSurface(app, 'Wall A');
  await layTile(app, 'White gloss');
  await app.tap('Upright', 'radio');
  await app.fill('Joint', 0);
  await app.fill('Waste', 10);
}

test('7. Tile count', async ({app, account}) => {
  await tileWall(app, account);

  await expect(app.getText('30 tiles')).toBeVisible();
  await expect(app.getText('4 boxes')).toBeVisible();
});

test('dragging the top edge sets the end height, as one undo step', async ({
  app,
  account,
}) => {
  await tileWall(app, account);

  await app.drag(
    app.page.getByLabel('Top edge'),
    await getDrawingPoint(app, 0.5, 0.6),
  );
  await expect(app.getField('End height')).toHaveValue(/^9\d0$/);

  await app.tap('Undo');
  await expect(app.getField('End height')).toHaveValue('2400');
});

test('after a pinch, tapping a cut tile shows its size', async ({
  app,
  account,
}) => {
  await tileWall(app, account);

  await app.pinch(await getDrawingPoint(app, 0.27, 0.35), 2);
  await app.getButton('Zoom to fit').waitFor();
  await tapDrawing(app, 0.27, 0.35);

  await expect(app.getText('250 × 600 mm')).toBeVisible();
});
