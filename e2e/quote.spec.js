import {choosePriceList, getProductCard} from './steps/catalogue';
import {tapCard} from './steps/planner';
import {finaliseQuote, getAmount} from './steps/quote';
import {expect, test} from './support/fixtures';
import {TEST_STACK} from './support/stack';

const EMPTY_ROOM = {wallLengthsMm: [2500, 1800, 2500, 1800]};

test('an imported price reaches the printed quote to the penny', async ({
  app,
  account,
  context,
}) => {
  await account.seedProject(EMPTY_ROOM);
  await app.signIn(account);
  await app.openView('Catalogue');
  await choosePriceList(app, [
    'Item No.;Description;Group;Price',
    '00123;Café steel bath;Baths;800,20',
  ]);
  await app.fill('Supplier', 'Sample Supplies');
  await app.tap('My costs', 'radio');
  await app.fill('Mark-up', 25);
  await app.tap('Import 1 product');
  await app.tap('Open the catalogue');
  await expect(getProductCard(app, 'Café steel bath')).toContainText(
    '£1,000.25',
  );

  await app.openView('Projects');
  await app.openProject();
  await tapCard(app, 'Bath', 'Café steel bath');
  await app.openView('Quote');
  await app.fill('Discount', 5);
  await finaliseQuote(app);
  await expect(getAmount(app, 'Total', '£1,140.29')).toBeVisible();

  const desktop = await context.newPage();
  await desktop.goto(`${TEST_STACK.apiUrl}/desktop`);
  await desktop.getByLabel('E-mail').fill(account.email);
  await desktop.getByLabel('Password').fill(account.password);
  await desktop.getByRole('button', {name: 'Sign in'}).click();
  await desktop.getByRole('link', {name: /Hartley/}).click();
  await desktop.emulateMedia({media: 'print'});
  await expect(
    desktop.getByRole('row', {name: /^Café steel bath 00123/}),
  ).toBeVisible();
  await expect(
    desktop.getByRole('row', {name: 'Total £1,140.29', exact: true}),
  ).toBeVisible();
});
