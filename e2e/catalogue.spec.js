import {buildXlsxFile, chooseFile, getProductCard} from './steps/catalogue';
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

test('the chosen sheet of a workbook is imported under its own headings', async ({
  app,
  account,
}) => {
  const workbook = await buildXlsxFile({
    Cover: [['Sample Supplies'], ['Prices from January']],
    Baths: [
      ['Code', 'Name', 'Price'],
      ['B1', 'Steel bath', 199],
      ['B2', 'Stone bath', 899],
    ],
    Taps: [
      ['Brassware'],
      ['Price', 'Description', 'Code'],
      [84.5, 'Swan basin tap', 'T1'],
    ],
  });
  await app.signIn(account);
  await app.openView('Catalogue');
  await app.tap('Import a price list');
  await chooseFile(app, 'Choose a file', workbook);
  await app.fill('Supplier', 'Sample Supplies');
  await app.getButton('Import 2 products').waitFor();

  await app.page.getByLabel('Sheet').selectOption('Taps');
  await app.tap('Import 1 product');
  await app.tap('Open the catalogue');
  await app.tap('Tap');

  await expect(getProductCard(app, 'Swan basin tap')).toContainText('£84.50');
});
