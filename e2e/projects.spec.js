import {expect, test} from './support/fixtures';

const ROOM = {wallLengthsMm: [2400, 1900, 2400, 1900]};

test('swiping a project deletes it after a confirmation', async ({
  app,
  account,
}) => {
  await account.seedProject(ROOM);
  await app.signIn(account);
  const {x, y, width, height} = await app.getButton(/^Hartley, /).boundingBox();
  const start = {x: x + width - 40, y: y + height / 2};

  await app.drag(start, {...start, x: start.x - 300});
  await app.tap('Delete');

  await expect(
    app.getText('No projects yet. Start your first design.'),
  ).toBeVisible();
});

test('the list keeps its scroll position while a project is open', async ({
  app,
  account,
}) => {
  for (let index = 0; index < 8; index++) {
    await account.seedProject(ROOM, {project: {customerName: `Plot ${index}`}});
  }
  await app.signIn(account);
  await app
    .getButton(/^Plot \d, /)
    .nth(7)
    .tap();

  await app.tap('Projects', 'tab');

  await expect(app.getButton(/^Plot \d, /).nth(7)).toBeInViewport();
});

test('a toast outlives the dialog that caused it', async ({app, account}) => {
  await account.seedProject(ROOM);
  await app.signIn(account);
  await app.tap(/^Actions for Hartley/);

  await app.tap('Duplicate project');

  await expect(
    app.getText('Created Family bathroom (option B).'),
  ).toBeVisible();
});
