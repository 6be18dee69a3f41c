import {test} from '../support/fixtures';
import {TEST_STACK} from '../support/stack';

test('desktop pages', async ({page, account, saveScreenshot}) => {
  const clickLink = name => page.getByRole('link', {name}).first().click();
  await account.seedDemo();
  await page.goto(`${TEST_STACK.apiUrl}/desktop`);
  await saveScreenshot('desktop-sign-in');

  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await saveScreenshot('desktop-projects');

  await clickLink('Q-0001');
  await saveScreenshot('desktop-quote');
  await clickLink(/\d+ lines?$/);
  await saveScreenshot('desktop-order');

  await page.goto(`${TEST_STACK.apiUrl}/desktop?q=nobody`);
  await saveScreenshot('desktop-no-match');
  await page.goto(`${TEST_STACK.apiUrl}/desktop/missing`);
  await saveScreenshot('desktop-not-found');
});
