import {seedImages, startCapture, WAIT_FOR_RENDER} from '../steps/capture';
import {openRoomView} from '../steps/roomView';
import {expect, test} from '../support/fixtures';

test('gallery', async ({app, account, saveScreenshot}) => {
  const {projectId} = await account.seedProject('family');
  await seedImages(account, projectId, 5);
  await app.signIn(account);
  await app.openProject();
  await app.openView('Gallery');
  await app
    .getButton(/^Image from/)
    .nth(1)
    .tap();
  await saveScreenshot('gallery-viewer');
  await app.tap('Mark as approved');
  await saveScreenshot('gallery-approved');
  await app.tap('Delete image');
  await saveScreenshot('gallery-delete');
  await app.tap('Cancel');
  await app.tap('Close');
  await saveScreenshot('gallery');
});

test('capture', async ({app, account, saveScreenshot}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Gallery');
  await saveScreenshot('gallery-empty');
  await app.tap('Open the 3D view');
  await startCapture(app, {});
  await saveScreenshot('capture-preparing');
  await expect(app.getButton('Save now')).toBeEnabled(WAIT_FOR_RENDER);
  await saveScreenshot('capture-refining');
  await app.tap('Save now');
  await app.getButton('Open gallery').waitFor();
  await saveScreenshot('capture-saved');
});

test('capture without a path tracer, on a full disk', async ({
  app,
  account,
  saveScreenshot,
}) => {
  await account.seedProject('cloakroom');
  await app.signIn(account);
  await app.openProject();
  await openRoomView(app);
  await app.page.evaluate(() => {
    const {files, graphics} = window.services;
    const {importFile} = files;
    graphics.createContext = () => Promise.reject(new Error('No GL context'));
    files.importFile = async () => {
      files.importFile = importFile;
      throw new Error('No space left on device');
    };
  });
  await startCapture(app);
  await app.getButton('Try again').waitFor(WAIT_FOR_RENDER);
  await saveScreenshot('capture-save-failed');
  await app.tap('Try again');
  await app.getButton('Open gallery').waitFor();
  await saveScreenshot('capture-fallback');
});
