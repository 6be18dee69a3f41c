import {advanceClock} from '../steps/account';
import {test} from '../support/fixtures';

const ROOM_WITH_PROBLEMS = {
  wallLengthsMm: [2200, 2200, 2200, 2200],
  items: [
    {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
    {shapeId: 'basinPedestal', wall: 0, offsetMm: 1400},
    {
      shapeId: 'vanityWithBasin',
      wall: 2,
      offsetMm: 0,
      finish: 'walnut',
      widthMm: 650,
    },
    {shapeId: 'vanityWithBasin', wall: 2, offsetMm: 800},
  ],
  tiles: [{shapeId: 'tileLimestone', walls: null, jointMm: 0}],
};

test('parts and quote', async ({app, account, saveScreenshot}) => {
  await account.seedDemo();
  await app.signIn(account);
  await app.openProject();
  await app.openView('Parts');
  await app.tap('Sort by line total');
  await saveScreenshot('parts');
  await app.openView('Quote');
  await saveScreenshot('quote');
  await app.tap(/^Adhesive, /);
  await saveScreenshot('quote-materials');
  await app.tap('Add a line');
  await app.tap('Tiling');
  await app.fill('Unit price', '1,250');
  await app.tap('Add to quote');
  await saveScreenshot('quote-line');
  await app.tap('Close');
  await saveScreenshot('quote-line-discard');
  await app.tap('Keep editing');
  await app.fill('Unit price', '45');
  await app.tap('Add to quote');
  await app.tap('From the catalogue');
  await saveScreenshot('quote-product-picker');
  await app.tap('Close');
  await app.tap('Order list', 'radio');
  await saveScreenshot('quote-orders');
  await app.tap('Ready for desktop printing');
  await saveScreenshot('quote-check');
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Set price'})
    .tap();
  await saveScreenshot('quote-price');
  await app.getButton('Close').last().tap();
  await app.tap(/^(Add the tiles and finalise|Finalise without these prices)$/);
  await app.tap('Customer quote', 'radio');
  await saveScreenshot('quote-finalised');
  await app.tap('Return to draft');
  await saveScreenshot('quote-reopen');
});

test('quote with problems', async ({app, account, saveScreenshot}) => {
  await account.seedProject(ROOM_WITH_PROBLEMS);
  await app.signIn(account);
  await app.openProject();
  await app.openView('Quote');
  await app.tap('Mark as quoted');
  await saveScreenshot('quote-quoted');
  await app.tap('Ready for desktop printing');
  await saveScreenshot('quote-check-blocked');
});

test('empty parts and quote', async ({app, account, saveScreenshot}) => {
  await account.seedProject({wallLengthsMm: [2400, 1900, 2400, 1900]});
  await app.signIn(account);
  await app.openProject();
  await app.openView('Parts');
  await saveScreenshot('parts-empty');
  await app.openView('Quote');
  await saveScreenshot('quote-empty');
});

test('long names and large amounts', async ({app, account, saveScreenshot}) => {
  const design = await account.seedProject({
    wallLengthsMm: [2400, 1900, 2400, 1900],
    items: [{shapeId: 'bathShower', wall: 0, offsetMm: 700, isMirrored: true}],
    tiles: [{shapeId: 'tileLimestone', walls: [0]}],
  });
  const supplier =
    'Featherstonehaugh-Cholmondeley Bathroom and Tile Distribution Limited';
  await account.client.putRecords('product', [
    {
      ...design.items[0].product,
      name: 'Hand-finished reinforced acrylic P-shaped shower bath with front panel and adjustable legs',
      code: 'FCB-2027-SHOWERBATH-1700X850-WHT',
      supplier,
      unitPrice: 128450.5,
    },
    {
      ...design.productsById[design.tileAreas[0].productId],
      name: 'Керамогранит матовый · 磁器質タイル · بلاط بورسلين',
      supplier,
      unit: 'm²',
      tilesPerBox: null,
    },
  ]);
  await app.signIn(account);
  await app.openProject();
  await app.openView('Tiling');
  await app.tap('Got it');
  await saveScreenshot('tiling-long-names');
  await app.openView('Quote');
  await app.tap('Order list', 'radio');
  await saveScreenshot('quote-long-names');
  await app.tap('Show cost prices', 'switch');
  await saveScreenshot('quote-costs');
  await app.page.evaluate(() => window.services.network.setIsOnline(false));
  await advanceClock(app, 80);
  await app.tap('Customer quote', 'radio');
  await saveScreenshot('quote-read-only');
});
