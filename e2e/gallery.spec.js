import {seedImages} from './steps/capture';
import {expect, test} from './support/fixtures';

const getPicture = app => app.getByRole('img', /^Image from/);
const getPictureWidth = async app =>
  (await getPicture(app).boundingBox()).width;

test.beforeEach(async ({app, account}) => {
  const {projectId} = await account.seedProject('cloakroom');
  await seedImages(account, projectId, 2);
  await app.signIn(account);
  await app.openProject();
  await app.openView('Gallery');
  await app
    .getButton(/^Image from/)
    .first()
    .tap();
  await app.getText('1 of 2').waitFor();
});

test('swiping shows the next image', async ({app}) => {
  await app.drag({x: 900, y: 400}, {x: 300, y: 400});
  await expect(app.getText('2 of 2')).toBeVisible();
});

test('pinching zooms in, and a drag then moves the picture instead of turning the page', async ({
  app,
}) => {
  const initialWidth = await getPictureWidth(app);
  await app.pinch(getPicture(app), 3);
  await expect
    .poll(() => getPictureWidth(app))
    .toBeGreaterThan(initialWidth * 1.5);
  const {x: initialX} = await getPicture(app).boundingBox();
  await app.drag({x: 900, y: 400}, {x: 300, y: 400});
  await expect
    .poll(async () => (await getPicture(app).boundingBox()).x)
    .toBeLessThan(initialX - 100);
  await expect(app.getText('1 of 2')).toBeVisible();
});
