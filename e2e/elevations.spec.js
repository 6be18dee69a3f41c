import {expect, test} from './support/fixtures';

test('swiping left shows the next wall, with its setting-out figures', async ({
  app,
  account,
}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  await app.getByRole('img', 'Elevation of wall A').waitFor();

  await app.drag({x: 600, y: 400}, {x: 300, y: 400});

  await expect(app.getByRole('img', 'Elevation of wall B')).toBeVisible();
  await expect(
    app.getButton(/left edge 920, centre 1100, underside 70, top 420$/),
  ).toBeVisible();
});
