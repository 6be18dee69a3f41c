import {
  addOpening,
  chooseShape,
  finishRoom,
  enterWallLengths,
  pairRangefinder,
  sendReading,
  startProject,
} from './steps/room';
import {expect, test} from './support/fixtures';

test('2. Rectangle room', async ({app, account}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'Rectangle');
  await enterWallLengths(app, [2500, 1800]);
  await app.fill('Ceiling height', 2400);
  await app.tap('Next');

  await expect(
    app.getByRole('img', 'Plan of the room, with 4 walls'),
  ).toContainText('4.50 m²');
  await expect(
    app.getText('The room is closed: all 4 walls meet.'),
  ).toBeVisible();
  await app.tap('Start planning');
  await expect(app.getByRole('tab', 'Plan')).toBeVisible();
});

test('3. Open room', async ({app, account}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'Custom shape');
  await enterWallLengths(app, [2500, 1800, 2500, 1750]);

  await expect(
    app.getText('The room doesn’t close. Wall D misses the start by 50 mm.'),
  ).toBeVisible();
  await expect(app.getButton(/^Wall D on the plan, highlighted/)).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
});

test('4. Rangefinder reading', async ({app, account}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'Rectangle');
  await pairRangefinder(app);
  await app.getField('Wall B').tap();

  await sendReading(app, '2.450m');

  await expect(app.getField('Wall B')).toHaveValue('2450');
});

test('a half-measured room survives a restart', async ({app, account}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'Rectangle');
  await enterWallLengths(app, [2500]);
  await app.tap('Close');
  await app.getText('Not measured').waitFor();

  await app.launch();
  await app.openProject();

  await expect(app.getField('Wall A')).toHaveValue('2500');
});

test('an out-of-square room and its door reach a second device unchanged', async ({
  app,
  secondApp,
  account,
}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'Walls aren’t square');
  await enterWallLengths(app, [2400, 1900, 2412, 1885]);
  await app.fill('Diagonal', 3075);
  await addOpening(app, 'door');
  const upload = app.page.waitForResponse(
    response =>
      response.request().method() === 'PUT' &&
      response.url().includes('/openings/'),
  );
  await finishRoom(app);
  await upload;

  await secondApp.signIn(account);
  await secondApp.openProject();
  await secondApp.openView('Room');

  await expect(secondApp.getField('Diagonal')).toHaveValue('3075');
  await expect(secondApp.getText('Door on wall C')).toBeVisible();
});
