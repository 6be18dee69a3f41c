import {expect, test} from './support/fixtures';

/** Returns the drawing of wall A. */
async function openElevations(app, account) {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Elevations');
  const drawing = app.getByRole('img', 'Elevation of wall A');
  await drawing.waitFor();
  return drawing;
}

test('swiping left shows the next wall, with its setting-out figures', async ({
  app,
  account,
}) => {
  await openElevations(app, account);

  await app.drag({x: 600, y: 400}, {x: 300, y: 400});

  await expect(app.getByRole('img', 'Elevation of wall B')).toBeVisible();
  await expect(
    app.getButton(/left edge 920, centre 1100, underside 70, top 420$/),
  ).toBeVisible();
});

test('a drag pans a zoomed wall instead of turning to the next', async ({
  app,
  account,
}) => {
  const drawing = await openElevations(app, account);
  await app.pinch(drawing, 2.5);
  await app.getButton('Show the whole wall').waitFor();

  await app.drag({x: 600, y: 400}, {x: 300, y: 400});
  await app.tap('Show the whole wall');

  await expect(drawing).toBeVisible();
});
