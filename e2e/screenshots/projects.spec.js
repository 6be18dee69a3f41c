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
