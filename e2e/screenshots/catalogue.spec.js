import {buildCsvFile, chooseFile, getProductCard} from '../steps/catalogue';
import {test} from '../support/fixtures';

const PRICE_LIST = [
  'Item;Description;Group;Size;Tiles per box;Price',
  'BT-1700;Single-ended bath;Baths;1700 x 700 x 510;;349.00',
  'BT-1600;Steel bath 1600;Baths;;;199.00',
  'VN-1400;Double vanity, smoked oak;Vanity units;1400 x 460 x 500;;1,250',
  'WS-40;Click-clack waste;Wastes;;;POA',
  'TL-ZG10;Zellige, bottle green;Tiles;100 x 100;100;62.00',
  ';Basin without a code;Basins;;;89.00',
];

test('catalogue', async ({app, account, saveScreenshot}) => {
  await account.seedDemo();
  await app.signIn(account);
  await app.getText('Brennan').waitFor();
  await app.openView('Catalogue');
  await saveScreenshot('catalogue');
  await app.tap('Bath');
  await getProductCard(app, 'Single-ended bath').tap();
  await saveScreenshot('catalogue-product');
  await app.tap('Reset');
  await saveScreenshot('catalogue-in-use');
  await app.page.getByRole('dialog').getByRole('button', {name: 'Close'}).tap();
  await app.fill('Width', 2300);
  await app.tap('Save product');
  await saveScreenshot('catalogue-size-conflict');
  await app.tap('Save anyway');
  await app.tap('Tiles');
  await saveScreenshot('catalogue-tiles');
  const search = app.getByRole('searchbox', 'Search name, code or supplier');
  await search.fill('Bidet');
  await saveScreenshot('catalogue-no-matches');
  await search.fill('');
  await app.tap('Add product');
  await app.tap('Save product');
  await saveScreenshot('catalogue-new');
  await app.tap('Navy', 'radio');
  await app.getField('Colour code').scrollIntoViewIfNeeded();
  await saveScreenshot('catalogue-new-colour');
});

test('price-list import', async ({app, account, saveScreenshot}) => {
  await account.seedCatalogue();
  await app.signIn(account);
  await app.openView('Catalogue');
  await app.tap('Import a price list');
  await saveScreenshot('import');
  await chooseFile(app, 'Choose a file', 'src/assets/brand/signIn.jpg');
  await app.page.getByRole('alert').waitFor();
  await saveScreenshot('import-refused');
  await chooseFile(app, 'Choose a file', buildCsvFile(PRICE_LIST));
  await app.getByRole('heading', 'Columns').waitFor();
  await saveScreenshot('import-questions');
  await app.tap('Point: 1,234.56', 'radio');
  await app.tap('Box', 'radio');
  await app.tap('Northgate Bathrooms');
  await app.getByRole('radio', 'Update 1').waitFor();
  await saveScreenshot('import-preview');
  await app.tap(/^Skip /, 'radio');
  await saveScreenshot('import-skipped');
  await app.tap(/^Import \d+ products$/);
  await app.getButton('Import another').waitFor();
  await saveScreenshot('import-done');
  await app.tap('Import another');
  await app.page.context().setOffline(true);
  await saveScreenshot('import-offline');
});
