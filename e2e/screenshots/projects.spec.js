import {test} from '../support/fixtures';

test('projects', async ({app, account, saveScreenshot}) => {
  await account.seedDemo();
  await app.signIn(account);
  await app.getText('Brennan').waitFor();
  await saveScreenshot('projects');
  await app.tap('Actions for Hartley, Family bathroom');
  await saveScreenshot('projects-menu');
  await app.tap('Delete project');
  await saveScreenshot('projects-delete');
  await app.tap('Cancel');
  await app.getByRole('searchbox', 'Search customer or room').fill('Zola');
  await saveScreenshot('projects-no-matches');
});

test('first project', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await app.getButton('New project').waitFor();
  await saveScreenshot('projects-empty');
  await app.tap('New project');
  await saveScreenshot('project-new');
  await app.tap('En suite');
  await app.tap('Create project');
  await saveScreenshot('project-new-error');
  await app.tap('Close');
  await saveScreenshot('project-new-discard');
});

test('long names, offline', async ({app, account, saveScreenshot}) => {
  await account.seedProject('cloakroom', {
    project: {
      customerName: '山田太郎 · Αλεξανδρόπουλος · عبد الرحمن',
      roomName: 'Ванная комната',
    },
  });
  await account.seedProject('family', {
    project: {
      customerName:
        'Featherstonehaugh-Cholmondeley Property Developments Limited',
      roomName: 'Second-floor guest bathroom beside the back staircase',
      siteRef: 'Plot 114, The Old Brewery Yard, Kingston upon Thames',
    },
  });
  await app.signIn(account);
  await app.getButton(/^Featherstonehaugh/).waitFor();
  await app.page.evaluate(() => window.services.network.setIsOnline(false));
  await saveScreenshot('projects-long-names');
  await app.tap(/^Actions for Featherstonehaugh/);
  await app.tap('Edit details');
  await saveScreenshot('project-details');
  await app.tap('Close');
  await app.tap(/^Featherstonehaugh/);
  await saveScreenshot('project-header-offline');
});

test('recovery', async ({app, account, saveScreenshot}) => {
  await app.signIn(account);
  await app.page.evaluate(() =>
    window.services.uncaughtErrors.report(new Error('Event handler failed')),
  );
  await saveScreenshot('recovery');
});

test('a project deleted on another device', async ({
  app,
  secondApp,
  account,
  saveScreenshot,
}) => {
  await account.seedProject('cloakroom');
  await app.signIn(account);
  await app.openProject();
  await secondApp.signIn(account);
  await secondApp.tap(/^Actions for Hartley/);
  await secondApp.tap('Delete project');
  const deletion = secondApp.page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await secondApp.tap('Delete');
  await deletion;
  await app.page.evaluate(() => window.services.appState.setIsActive(true));
  await app.getText('This project has been deleted').waitFor();
  await saveScreenshot('project-deleted');
});
