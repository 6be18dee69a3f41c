import {test} from '../support/fixtures';

function buildEmptyRoom(widthMm, depthMm) {
  return {
    wallLengthsMm: [widthMm, depthMm, widthMm, depthMm],
    openings: [
      {type: 'door', wall: 2, offsetMm: 100},
      {type: 'window', wall: 1, offsetMm: 500, widthMm: 600},
    ],
  };
}

async function openSuggestions({app, account}, room) {
  await account.seedCatalogue();
  await account.seedProject(room);
  await app.signIn(account);
  await app.openProject();
  await app.getButton('Suggest a layout').first().tap();
}

test('suggested layouts, looks and the checklist', async ({
  app,
  account,
  saveScreenshot,
}) => {
  await openSuggestions({app, account}, buildEmptyRoom(2700, 2200));
  await app
    .getByRole('img', /Tap where the soil pipe is/)
    .tap({position: {x: 60, y: 120}});
  await saveScreenshot('suggestions-request');
  await app.tap('Show layouts');
  await app.getButton('Use layout 1').waitFor();
  await saveScreenshot('suggestions-results');
  await app.tap('Use layout 1');
  await app.tap(/ to do$/);
  await saveScreenshot('checklist');
  await app.tap('Choose the floor');
  await app.getButton('Choose a look').first().tap();
  await saveScreenshot('looks');
});

test('a request that does not fit', async ({app, account, saveScreenshot}) => {
  await openSuggestions({app, account}, buildEmptyRoom(2300, 1900));
  await app.tap('Shower', 'checkbox');
  await app.tap('Show layouts');
  await app.getButton('Use layout 1').waitFor();
  await saveScreenshot('suggestions-omitted');
});

test('a room where nothing fits', async ({app, account, saveScreenshot}) => {
  await openSuggestions({app, account}, buildEmptyRoom(900, 1100));
  await app.tap('Show layouts');
  await app.getButton('Change the list').waitFor();
  await saveScreenshot('suggestions-nothing-fits');
});
