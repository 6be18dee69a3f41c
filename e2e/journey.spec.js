import {captureImage} from './steps/capture';
import {dragCard, getPlanItem} from './steps/planner';
import {measureRectangle, startProject} from './steps/room';
import {openRoomView, waitForRoomPicture} from './steps/roomView';
import {layTile, openSurface} from './steps/tiling';
import {expect, test} from './support/fixtures';

const MAX_TAP_COUNT = 25;

// Both tests draw the 3D view in software.
test.slow();

function getProjectRow(app, total) {
  return app.getButton(new RegExp(`^Hartley, Bathroom, Draft, ${total}`));
}

test('a room designed by hand is priced, survives a reload and reaches a second device', async ({
  app,
  secondApp,
  account,
}) => {
  // Bath 329 + WC 249 + basin 135 + 4 boxes at 36 (wall A less its window) + 5 at 51.50 = 1114.50; less 10%, plus 20%.
  const expectedTotal = '£1,203.66';
  await account.seedCatalogue();
  await app.signIn(account);
  await startProject(app);
  await measureRectangle(app, [2400, 1900], ['door', 'window']);
  await dragCard(app, {
    category: 'Bath',
    name: 'Single-ended bath',
    to: [0.37, 0.2],
  });
  await dragCard(app, {
    category: 'WC',
    name: 'Close-coupled WC',
    to: [0.87, 0.6],
  });
  await dragCard(app, {
    category: 'Basin',
    name: 'Pedestal basin',
    to: [0.1, 0.7],
  });
  await expect(getPlanItem(app, 'basinPedestal')).toBeVisible();
  await openSurface(app, 'Wall A');
  await layTile(app, 'Sage gloss');
  await app.tap('Floor');
  await layTile(app, 'Limestone');
  await openRoomView(app);
  await app.openView('Quote');
  await app.fill('Discount', 10);
  await expect(app.getText(expectedTotal)).toBeVisible();
  await expect(app.getText('Saved')).toBeVisible();

  await app.launch();
  await expect(getProjectRow(app, expectedTotal)).toBeVisible();
  await app.getText('Everything is synced').waitFor();
  await secondApp.signIn(account);
  await expect(getProjectRow(secondApp, expectedTotal)).toBeVisible();
});

test(`a guided design is furnished, tiled, priced and pictured within ${MAX_TAP_COUNT} taps`, async ({
  app,
  account,
  page,
}) => {
  await account.seedCatalogue();
  await app.signIn(account);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => window.tapCount++, {
      capture: true,
    });
  });

  await startProject(app);
  await measureRectangle(app, [2700, 2200], ['door', 'window']);
  await app.getButton('Suggest a layout').first().tap();
  await app.tap('Show layouts');
  await app.tap('Use layout 1');
  await app
    .getButton(/^Choose a look/)
    .first()
    .tap();
  await app.tap(/^Spa: /);
  await app.openView('3D view');
  await waitForRoomPicture(app);
  await captureImage(app);

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(
    MAX_TAP_COUNT,
  );
  // Only finalising the quote remains on the checklist.
  await expect(page.getByLabel('1 to do')).toBeAttached();
});
