import axios from 'axios';
import {
  advanceClock,
  getPasswordField,
  goOffline,
  goOnline,
  setSubscription,
} from './steps/account';
import {getPlanItem, selectPlanItem} from './steps/planner';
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

test('11. Offline access', async ({app, account}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.getText('Everything is synced').waitFor();
  await setSubscription(app, 'active', 1);

  await goOffline(app);
  await advanceClock(app, 1 + 80);
  await expect(app.getButton('New project')).toBeDisabled();
  await app.openProject();
  await selectPlanItem(app, 'bathSingleEnded');

  await expect(app.getByRole('alert')).toContainText('Read-only');
  await expect(app.getField('From left wall')).not.toBeEditable();
  await expect(app.page.getByTestId('catalogue-drawer')).toBeHidden();

  const bath = getPlanItem(app, 'bathSingleEnded');
  const initialBox = await bath.boundingBox();
  const initialOffset = await app.getField('From left wall').inputValue();
  await app.drag(bath, {
    x: initialBox.x + initialBox.width,
    y: initialBox.y + initialBox.height,
  });
  await expect(app.getField('From left wall')).toHaveValue(initialOffset);
});

test('12. Offline sync', async ({app, secondApp, account}) => {
  await app.signIn(account);
  await goOffline(app);
  await app.tap('New project');
  await app.fill('Customer name', 'Okafor');
  await app.tap('Create project');
  await app.tap('Close');
  await expect(
    app.getText('Offline · 1 change saved on this device'),
  ).toBeVisible();

  await goOnline(app);
  await app.getText('Everything is synced').waitFor();
  await secondApp.signIn(account);

  await expect(secondApp.getText('Okafor')).toBeVisible();
});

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
