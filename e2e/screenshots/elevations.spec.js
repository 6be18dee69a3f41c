import {test} from '../support/fixtures';

test('elevations', async ({app, account, saveScreenshot}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  for (const label of ['A', 'B', 'C', 'D']) {
    await app.tap(`Show wall ${label}`);
    await saveScreenshot(`elevation-${label}`);
  }
  await app.tap(/mirror: left edge/i);
  await saveScreenshot('elevation-selected');
});

test('elevation of a shower wall', async ({app, account, saveScreenshot}) => {
  await account.seedProject('enSuite');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  await saveScreenshot('elevation-shower');
});
