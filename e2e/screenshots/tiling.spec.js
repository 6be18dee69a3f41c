import {readFile} from 'node:fs/promises';
import {createId} from 'domain/ids';
import {getTextureUrl} from 'domain/imageFiles';
import {DEMO_ROOMS} from '../../dev/demo/rooms';
import {layTile, openSurface, tapDrawing} from '../steps/tiling';
import {test} from '../support/fixtures';

async function openRoom(app, account, room, surfaceName) {
  await account.seedProject(room);
  await app.signIn(account);
  await app.openProject();
  await openSurface(app, surfaceName);
}

test('tiling a family bathroom', async ({app, account, saveScreenshot}) => {
  await openRoom(app, account, 'family', 'Wall A');
  await saveScreenshot('tiling-hint');
  await app.tap('Got it');
  await saveScreenshot('tiling-wall');
  await tapDrawing(app, 0.4, 0.15);
  await saveScreenshot('tiling-piece');
  await app.tap('Zoom in');
  await saveScreenshot('tiling-zoomed');
  await app.tap('Floor');
  await saveScreenshot('tiling-floor');
  await app.tap(/This floor/);
  await app.getButton('Show working').last().tap();
  await saveScreenshot('tiling-quantities');
});

test('tiling with several areas', async ({app, account, saveScreenshot}) => {
  await openRoom(app, account, 'enSuite', 'Wall A');
  await app.tap('Got it');
  await saveScreenshot('tiling-areas');
  await app.tap('Area 1');
  await app.fill('Start height', 1500);
  await saveScreenshot('tiling-error');
  await app.getButton('Remove these tiles').scrollIntoViewIfNeeded();
  await saveScreenshot('tiling-panel-end');
});

test('tiling a bare L-shaped room', async ({app, account, saveScreenshot}) => {
  const room = {
    shape: 'L',
    wallLengthsMm: [3000, 1700, 1200, 900, 1800, 2600],
    wallAnglesDeg: [90, 90, 270, 90, 90, 90],
    openings: [{type: 'door', wall: 4, offsetMm: 300}],
    items: [
      DEMO_ROOMS.family.items[0],
      {
        shapeId: null,
        wall: 0,
        offsetMm: 2000,
        widthMm: 700,
        depthMm: 200,
        heightMm: 1100,
      },
    ],
  };
  await openRoom(app, account, room, 'Wall A');
  await saveScreenshot('tiling-empty');
  await layTile(app, 'Carrara');
  await app.tap('Got it');
  await saveScreenshot('tiling-boxing');
  const download = app.page.waitForEvent('download');
  await app.tap('Share tiling plan');
  await (await download).saveAs('output/screenshots/tiling-sheet.jpg');
  await app.tap('Floor');
  await layTile(app, 'Oak');
  await app.tap('Herringbone', 'radio');
  await saveScreenshot('tiling-herringbone');
});

test('tiling an out-of-square room with a photographed tile', async ({
  app,
  account,
  saveScreenshot,
}) => {
  const design = await account.seedProject({
    shape: 'custom',
    wallLengthsMm: [2400, 1900, 2560, 1896],
    wallAnglesDeg: [94, 86, 89, 91],
    tiles: [
      {
        shapeId: 'tileSlate',
        walls: null,
        layout: 'brickBond',
        bondOffset: 'third',
      },
      {shapeId: 'tileWhiteGloss', walls: [0], orientation: 'vertical'},
    ],
  });
  const product = design.productsById[design.tileAreas[1].productId];
  const imageId = createId();
  await account.client.http.post(
    `/products/${product.id}/texture`,
    await readFile('src/assets/textures/tileCalacatta.jpg'),
    {
      params: {imageId},
      headers: {'Content-Type': 'image/jpeg'},
    },
  );
  await account.client.putRecords('product', [
    {...product, textureUrl: getTextureUrl(imageId)},
  ]);
  await app.signIn(account);
  await app.openProject();
  await openSurface(app, 'Floor');
  await app.tap('Got it');
  await saveScreenshot('tiling-out-of-square');
  await app.tap('Wall A');
  await saveScreenshot('tiling-photo');
});
