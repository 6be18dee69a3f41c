import {
  addOpening,
  chooseShape,
  finishRoom,
  enterWallLengths,
  startProject,
} from './steps/room';
import {expect, test} from './support/fixtures';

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
