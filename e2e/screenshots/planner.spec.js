import {CHAMFERED} from '../../dev/testing/placementSupport';
import {advanceClock} from '../steps/account';
import {
  dragCard,
  findCard,
  getFloorPoint,
  getPlanItem,
  openPlanner,
  selectPlanItem,
  tapCard,
} from '../steps/planner';
import {test} from '../support/fixtures';

const EMPTY_ROOM = {
  wallLengthsMm: [2400, 1900, 2400, 1900],
  openings: [
    {type: 'door', wall: 2, offsetMm: 738},
    {type: 'window', wall: 0, offsetMm: 600},
  ],
};

/** A regular polygon of 24 walls, with 60 items along them. */
const LARGE_ROOM = {
  shape: 'custom',
  wallLengthsMm: Array(24).fill(1200),
  wallAnglesDeg: Array(24).fill(165),
  items: Array.from({length: 12}, (_, index) => [
    {shapeId: 'vanityWithBasin', wall: 2 * index, offsetMm: 300},
    {shapeId: 'mirrorRound', wall: 2 * index, offsetMm: 300},
    {shapeId: 'wcCloseCoupled', wall: 2 * index + 1, offsetMm: 400},
    {shapeId: 'toiletRollHolder', wall: 2 * index + 1, offsetMm: 900},
    {shapeId: 'baseCabinet', wall: 2 * index, offsetMm: 300, gapMm: 900},
  ]).flat(),
};

test('furnished plan', async ({app, account, saveScreenshot}) => {
  await openPlanner(app, account, 'family');
  await getPlanItem(app, 'wcWallHung').waitFor();
  await saveScreenshot('planner');
  await selectPlanItem(app, 'vanityWallHung');
  await app.getField('Width').waitFor();
  await saveScreenshot('planner-product');
  await app.getField('From back wall').fill('300');
  await saveScreenshot('planner-refused-value');
  await app.getField('From back wall').blur();
  await app.getButton('Basin').last().tap();
  await app.getButton('Separate from the vanity').scrollIntoViewIfNeeded();
  await saveScreenshot('planner-child');
  await app.tap('Close');
  await selectPlanItem(app, 'wcWallHung');
  await saveScreenshot('planner-door-swing');
  await app.tap('Close');
  await app.drag(
    await getFloorPoint(app, 0.9, 0.58),
    await getFloorPoint(app, 0.4, 0.2),
    {beforeRelease: () => saveScreenshot('planner-drag-blocked')},
  );
  await app.pinch(await getFloorPoint(app, 0.3, 0.6), 2);
  await saveScreenshot('planner-zoomed');
});

test('empty plan', async ({app, account, saveScreenshot}) => {
  await account.seedCatalogue();
  await openPlanner(app, account, EMPTY_ROOM);
  await app.getButton('Suggest a layout').waitFor();
  await saveScreenshot('planner-empty');
  await dragCard(app, {
    category: 'Bath',
    name: 'Single-ended bath',
    to: [0.5, 0.2],
    beforeRelease: () => saveScreenshot('planner-drag'),
  });
  await app.tap('Close');
  await dragCard(app, {
    category: 'WC',
    name: 'Close-coupled WC',
    to: [0.6, 0.8],
  });
  await saveScreenshot('planner-warning');
  await app.tap('Close');
  await dragCard(app, {
    category: 'Tiles',
    name: '[^,]+',
    to: [0.01, 0.6],
    beforeRelease: () => saveScreenshot('planner-drag-tile'),
  });
  await findCard(app, 'Boxing', 'Pipe box');
  await saveScreenshot('planner-boxing');
  await tapCard(app, 'Boxing', 'Pipe box');
  await saveScreenshot('planner-obstacle');
});

test('conflicts and search', async ({app, account, saveScreenshot}) => {
  await openPlanner(app, account, {
    ...CHAMFERED,
    openings: [{type: 'door', wall: 3, offsetMm: 400}],
    items: [
      {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
      {shapeId: 'wcCloseCoupled', wall: 4, offsetMm: 2100},
      {shapeId: 'vanityWithBasin', wall: 1, offsetMm: 400},
      {shapeId: 'trayQuadrant', wall: 4, offsetMm: 0},
      {
        shapeId: 'enclosureQuadrant',
        wall: 4,
        offsetMm: 0,
        parent: 'trayQuadrant',
      },
    ],
  });
  await app.tap('Search products');
  await app.getByRole('searchbox', 'Search products').fill('wall hung');
  await saveScreenshot('planner-search');
  await app.getByRole('searchbox', 'Search products').fill('bidet');
  await saveScreenshot('planner-no-matches');
  await app.tap('Close search');
  const overviewButton = app.getButton(/to check$/);
  if (await overviewButton.isVisible()) {
    await overviewButton.tap();
  }
  await saveScreenshot('planner-conflicts');
  await selectPlanItem(app, 'vanityWithBasin');
  await saveScreenshot('planner-angled-wall');
  await app.tap('Swap product');
  await saveScreenshot('planner-swap');
});

test('plan in a low window', async ({app, account, saveScreenshot}) => {
  await openPlanner(app, account, 'enSuite');
  await app.page.setViewportSize({width: 844, height: 390});
  await getPlanItem(app, 'trayRectangular').waitFor();
  await saveScreenshot('planner-low-window');
  await selectPlanItem(app, 'trayRectangular');
  await saveScreenshot('planner-low-window-product');
});

test('read-only plan', async ({app, account, saveScreenshot}) => {
  await openPlanner(app, account, 'family');
  await getPlanItem(app, 'wcWallHung').waitFor();
  await app.page.evaluate(() => window.services.network.setIsOnline(false));
  await advanceClock(app, 80);
  await app.page.getByTestId('catalogue-drawer').waitFor({state: 'detached'});
  await selectPlanItem(app, 'vanityWallHung');
  await saveScreenshot('planner-read-only');
});

test('plan of a large room', async ({app, account, saveScreenshot}) => {
  await openPlanner(app, account, LARGE_ROOM);
  await getPlanItem(app, 'baseCabinet').first().waitFor();
  await saveScreenshot('planner-large-room');
});
