import {
  addOpening,
  chooseShape,
  enterWallLengths,
  sendReading,
  startProject,
} from '../steps/room';
import {test} from '../support/fixtures';

const setFault = (app, fault) =>
  app.page.evaluate(code => window.services.rangefinder.setFault(code), fault);

test('room wizard', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await startProject(app);
  await saveScreenshot('wizard-shape');
  await chooseShape(app, 'Rectangle');
  await saveScreenshot('wizard-empty');

  await app.tap('Connect laser');
  await app.tap('Show 1 other device');
  await app.tap(/^Pair Site radio/);
  await saveScreenshot('pairing-devices');
  await app.tap(/^Pair DISTO D2/);
  await app.getText('Press the laser’s measure button to try it.').waitFor();
  await sendReading(app, '2.450m');
  await saveScreenshot('pairing-connected');
  await app.tap('Done');

  await enterWallLengths(app, [2400, 1900]);
  await addOpening(app, 'window');
  await app.tap('Add a door');
  await sendReading(app, '738mm');
  await saveScreenshot('wizard-door');
  await sendReading(app, '762mm');
  await sendReading(app, '3.1m');
  await saveScreenshot('wizard-out-of-range');
  await app.tap('Done');
  await app.tap('Wall B on the plan');
  await saveScreenshot('wizard-measure');

  await app.tap('Walls aren’t square', 'switch');
  await enterWallLengths(app, [2400, 1900, 2412, 1885]);
  await app.fill('Diagonal', 3075);
  await saveScreenshot('wizard-out-of-square');
  await app.tap('Next');
  await saveScreenshot('wizard-review');
});

test('room wizard shapes', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await startProject(app);
  await chooseShape(app, 'L-shape. Back left');
  await enterWallLengths(app, [1000, 3000, 3000, 1000]);
  await saveScreenshot('wizard-l-shape');
  await app.tap('Back');
  await chooseShape(app, 'Custom shape');
  await app.fill('Wall F', 1950);
  await saveScreenshot('wizard-open');
  await app.tap('Auto-adjust wall F');
  await saveScreenshot('wizard-adjust');
  await app.tap('Adjust wall');
  await app
    .getByRole('radiogroup', 'Turn after wall A')
    .getByRole('radio', {name: 'Other'})
    .tap();
  await app.getField('Inside angle after wall A').tap();
  await saveScreenshot('wizard-custom-angle');
});

test('rangefinder problems', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await startProject(app);
  await setFault(app, 'permissionDenied');
  await app.tap('Connect laser');
  await saveScreenshot('pairing-permission');
  await setFault(app, 'bluetoothOff');
  await app.tap('Try again');
  await saveScreenshot('pairing-bluetooth-off');
  await setFault(app, 'nothingFound');
  await app.tap('Try again');
  await app.getText('No laser found').waitFor();
  await saveScreenshot('pairing-nothing-found');
  await setFault(app, null);
  await app.tap('Try again');
  await app.tap(/^Pair DISTO D2/);
  await app.getButton('Done').waitFor();
  await setFault(app, 'connectionFailed');
  await app.page.evaluate(() =>
    window.services.rangefinder.simulateDisconnect(),
  );
  await saveScreenshot('pairing-reconnecting');
});

test('room edit', async ({app, account, saveScreenshot}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.openProject();
  await app.openView('Room');
  await app.fill('Wall A', 1400);
  await saveScreenshot('wizard-edit');
  await app.tap('Next');
  await saveScreenshot('wizard-edit-review');
  await app.tap('Save room');
  await saveScreenshot('wizard-edit-saved');
});
