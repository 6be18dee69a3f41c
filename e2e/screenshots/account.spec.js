import {
  advanceClock,
  getPasswordField,
  setSubscription,
} from '../steps/account';
import {test} from '../support/fixtures';

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

function refuseWrites(app, status, code) {
  return app.page.route('**/me', route =>
    route.fulfill({status, headers: CORS_HEADERS, json: {code, message: code}}),
  );
}

test('sign-in and password reset', async ({app, account, saveScreenshot}) => {
  await app.launch();
  await app.getButton('Sign in').waitFor();
  await saveScreenshot('sign-in');
  await app.fill('E-mail', account.email);
  await getPasswordField(app).fill('not the password');
  await app.tap('Sign in');
  await app.page.getByRole('alert').waitFor();
  await saveScreenshot('sign-in-error');
  await app.tap('Forgot your password?');
  await saveScreenshot('reset-request');
  await app.tap('Send code');
  await app.getField('Code').waitFor();
  await saveScreenshot('reset-confirm');
  await app.tap('Back to sign in');
  await app.tap('Set up your account');
  await app.tap('Save password and sign in');
  await saveScreenshot('account-setup');
});

test('subscription gate', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await setSubscription(app, 'expired', -100);
  await app.getButton('Subscribe').waitFor();
  await saveScreenshot('gate-expired');
  await app.page.evaluate(() =>
    window.services.subscription.setPurchaseOutcome('refused'),
  );
  await app.tap('Subscribe');
  await saveScreenshot('gate-refused');
  await app.tap('Settings');
  await saveScreenshot('gate-settings');
});

test('unknown subscription', async ({app, account, saveScreenshot}) => {
  await app.launch();
  await app.getButton('Sign in').waitFor();
  await app.page.evaluate(() =>
    window.services.subscription.setIsTimingOut(true),
  );
  await app.fill('E-mail', account.email);
  await getPasswordField(app).fill(account.password);
  await app.tap('Sign in');
  await app.getButton('Try again').waitFor();
  await saveScreenshot('gate-unknown');
});

test('settings and banners', async ({app, account, saveScreenshot}) => {
  await account.seedDemo();
  await app.signIn(account);
  await app.openView('Settings');
  await app.getText('Everything is synced').waitFor();
  await saveScreenshot('settings');

  await refuseWrites(app, 400, 'invalidRequest');
  await app.fill('Default tax rate', 21);
  await app.getButton('Discard').waitFor();
  await saveScreenshot('settings-rejected');

  await refuseWrites(app, 401, 'unauthorized');
  await app.tap('Try again');
  await app.tap('Enter password');
  await saveScreenshot('password-prompt');
  await app.tap('Close');

  await app.tap('Sign out');
  await saveScreenshot('sign-out');
  await app.tap('Cancel');

  // The browser stays online, because the preview loads its textures from Metro.
  await app.page.evaluate(() => window.services.network.setIsOnline(false));
  await app.openView('Projects');
  await saveScreenshot('projects-grace');
  await advanceClock(app, 30);
  await saveScreenshot('banner-grace');
  await advanceClock(app, 50);
  await app.openProject();
  await saveScreenshot('banner-read-only');
});

test('device storage failures', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await app.openView('Settings');
  await app.page.evaluate(() => {
    const {network, storage} = window.services;
    network.setIsOnline(false);
    storage.setItem = () => Promise.reject(new Error('Disk full'));
  });
  await app.fill(
    'Company name',
    '株式会社さくら浴室 Ванные комнаты '.repeat(4),
  );
  await app.getText('Changes not saved').waitFor();
  await saveScreenshot('banner-save-failed');

  await app.tap('Sign out');
  await saveScreenshot('sign-out-unsaved');
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .tap();
  await app.page.evaluate(() => {
    const {network, storage} = window.services;
    network.setIsOnline(true);
    storage.getAllKeys = () => Promise.reject(new Error('I/O error'));
  });
  await app.fill('E-mail', account.email);
  await getPasswordField(app).fill(account.password);
  await app.tap('Sign in');
  await app.getButton('Try again').waitFor();
  await saveScreenshot('load-failed');
});
