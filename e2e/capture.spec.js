import sharp from 'sharp';
import {captureImage, startCapture, WAIT_FOR_RENDER} from './steps/capture';
import {expect, test} from './support/fixtures';

const ENDLESS_STILL = {
  minWidthPx: 96,
  maxWidthPx: 96,
  minSampleCount: 30000,
  maxSampleCount: 30000,
};

const MAX_BLANK_ENTROPY = 1;

const getImageCards = app => app.getButton(/^Image from/);

async function openView(app, account, label) {
  await app.signIn(account);
  await app.openProject();
  await app.openView(label);
}

test.beforeEach(async ({app, account}) => {
  await account.seedProject('cloakroom');
  await openView(app, account, '3D view');
});

test('an image captured offline reaches a second device once', async ({
  app,
  secondApp,
  account,
}) => {
  // The preview loads bundled textures over HTTP, so only the API is cut off.
  await app.page.evaluate(() => window.services.network.setIsOnline(false));
  await captureImage(app);
  await app.tap('Done');
  const upload = app.page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().includes('/images'),
  );
  await app.page.evaluate(() => window.services.network.setIsOnline(true));
  await upload;

  await openView(secondApp, account, 'Gallery');
  await expect(getImageCards(secondApp).locator('img')).toHaveJSProperty(
    'naturalWidth',
    96,
  );
});

test('"Save now" keeps the picture so far', async ({app}) => {
  await startCapture(app, ENDLESS_STILL);
  await app.getButton('Save now').tap(WAIT_FOR_RENDER);
  await app.tap('Open gallery');
  await expect(getImageCards(app)).toHaveCount(1);
});

test('cancelling saves nothing', async ({app}) => {
  await startCapture(app, ENDLESS_STILL);
  await expect(app.getButton('Save now')).toBeEnabled(WAIT_FOR_RENDER);
  await app.tap('Cancel');
  await app.openView('Gallery');
  await expect(app.getText('No images yet')).toBeVisible();
});

test('a GPU that fails the self-test gets a picture of the live view', async ({
  app,
}) => {
  await app.page.evaluate(() => {
    const {graphics} = window.services;
    const {createContext} = graphics;
    // A driver that ignores the blend factor returns the wrong test pixel.
    graphics.createContext = async () =>
      Object.assign(await createContext(), {blendColor() {}});
  });
  await startCapture(app);
  await expect(app.getText('Saved a picture of the 3D view')).toBeVisible(
    WAIT_FOR_RENDER,
  );
  const picture = app.page.getByRole('dialog').locator('img');
  const bytes = await picture.evaluate(async ({src}) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  const {entropy} = await sharp(Buffer.from(bytes)).stats();
  expect(entropy).toBeGreaterThan(MAX_BLANK_ENTROPY);
});
