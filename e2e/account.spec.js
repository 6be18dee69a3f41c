import axios from 'axios';
import {getPasswordField} from './steps/account';
import {expect, test} from './support/fixtures';
import {TEST_STACK} from './support/stack';

async function waitForResetCode(email) {
  let message;
  await expect(async () => {
    const {data: messages} = await axios.get(`${TEST_STACK.inboxUrl}/messages`);
    message = messages.find(({to}) => to === email);
    expect(message).toBeDefined();
  }).toPass();
  return message.text.match(/\d{4} ?\d{4}/)[0];
}

test('a mailed code sets a new password and signs in', async ({
  app,
  account,
}) => {
  await app.launch();
  await app.fill('E-mail', ` ${account.email.toUpperCase()} `);
  await app.tap('Forgot your password?');
  await app.tap('Send code');

  await app.fill('Code', await waitForResetCode(account.email));
  await getPasswordField(app, 'New password').fill('a new long password');
  await app.tap('Save password and sign in');

  await expect(app.getByRole('heading', 'Projects')).toBeVisible();
});

test('a sign-in that gets no answer times out with a retry message', async ({
  app,
  account,
}) => {
  await app.page.route('**/auth/login', () => {});
  await app.launch();
  await app.fill('E-mail', account.email);
  await getPasswordField(app).fill(account.password);

  await app.tap('Sign in');

  await expect(app.getByRole('alert')).toContainText('Please try again');
});
