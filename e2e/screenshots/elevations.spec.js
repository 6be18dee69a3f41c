import {test} from '../support/fixtures';

test('elevations', async ({app, account, saveScreenshot}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  await saveScreenshot('elevation-hint');
  await app.tap('Got it');
  for (const label of ['A', 'B', 'C', 'D']) {
    await app.tap(`Show wall ${label}`);
    await saveScreenshot(`elevation-${label}`);
  }
  await app.tap(/mirror: left edge/i);
  await saveScreenshot('elevation-selected');
  await app.pinch(app.getByRole('img', 'Elevation of wall D'), 2);
  await saveScreenshot('elevation-zoomed');
});

test('elevation of a shower wall, and its shared sheets', async ({
  app,
  account,
  saveScreenshot,
}, testInfo) => {
  await account.seedProject('enSuite');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  await app
    .getByRole('img', 'Elevation of wall A')
    .getByText('Centres')
    .waitFor();
  await app.tap('Got it');
  await saveScreenshot('elevation-shower');

  for (const sheet of ['wall', 'plan']) {
    const download = app.page.waitForEvent('download', {timeout: 90000});
    await app.tap(`Share ${sheet}`);
    await (
      await download
    ).saveAs(`output/screenshots/${testInfo.project.name}/shared-${sheet}.jpg`);
  }
});
