import {chooseFile, getProductCard} from './steps/catalogue';
import {expect, test} from './support/fixtures';

test('a product photo taken offline reaches a second device', async ({
  app,
  secondApp,
  account,
  context,
}) => {
  await app.signIn(account);
  await app.openView('Catalogue');
  await context.setOffline(true);
  await app.tap('Tiles');
  await app.tap('Add product');
  await app.fill('Name', 'Handmade green');
  await chooseFile(app, 'Library', 'src/assets/textures/tileEmeraldGlaze.jpg');
  await app.getButton('Remove photo').waitFor();
  await app.tap('Save product');
  await app.page
    .getByText(/1 change saved/)
    .filter({visible: true})
    .waitFor();
  await context.setOffline(false);
  await app.getText('Everything is synced').waitFor();

  await secondApp.signIn(account);
  await secondApp.openView('Catalogue');
  await secondApp.tap('Tiles');

  await expect(
    getProductCard(secondApp, 'Handmade green').locator('img'),
  ).toHaveAttribute('src', /^blob:/);
});
