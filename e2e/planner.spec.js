import {OUT_OF_SQUARE} from '../dev/testing/placementSupport';
import {
  dragCard,
  findCard,
  getFloorBox,
  getFloorPoint,
  getPlanItem,
  openPlanner,
  selectPlanItem,
  tapCard,
} from './steps/planner';
import {expect, test} from './support/fixtures';
import {getPoint} from './support/touch';

const ROOM = {wallLengthsMm: [2500, 1800, 2500, 1800]};
const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};

test('a shower room with out-of-square walls is designed by touch', async ({
  app,
  account,
}) => {
  test.slow();
  await openPlanner(app, account, {
    ...OUT_OF_SQUARE,
    openings: [{type: 'door', wall: 2, offsetMm: 820, swing: 'outwards'}],
  });
  const addByDrag = async (category, name, to) => {
    await dragCard(app, {category, name, to});
    await expect(app.getField('Width')).toBeVisible();
    await app.tap('Close');
  };

  await addByDrag('Boxing', 'Pipe box', [0.95, 0.04]);
  await addByDrag('Shower tray', 'Square tray', [0.18, 0.2]);
  await addByDrag('Enclosure', 'Square enclosure', [0.2, 0.25]);
  await addByDrag('Vanity', 'Wall-hung vanity', [0.64, 0.12]);
  await addByDrag('Basin', 'Countertop basin', [0.64, 0.14]);
  await tapCard(app, 'Mirror', 'Round mirror');
  await app.tap('Close');
  await addByDrag('WC', 'Wall-hung WC', [0.89, 0.72]);
  await addByDrag('Radiator', 'Towel radiator', [0.02, 0.78]);
  await app.tap('Add a tap');

  await expect(
    app.getText('Everything fits, with room to use it.'),
  ).toBeVisible();
  await expect(app.page.getByTestId('part-row')).toHaveCount(8);
  await expect(getPlanItem(app, 'obstacle')).toBeVisible();
  await app.page
    .getByTestId('part-row')
    .filter({hasText: 'Countertop basin'})
    .tap();
  await expect(app.getField('Above floor')).toHaveValue('750');
  await expect(app.getField('Along the vanity')).toHaveValue('85');
});

test('dragging a vanity takes its basin along, and one undo returns both', async ({
  app,
  account,
}) => {
  const vanity = {shapeId: 'vanityWallHung', wall: 0, offsetMm: 300};
  const basinOnVanity = {
    shapeId: 'basinCountertop',
    wall: 0,
    offsetMm: 385,
    gapMm: 120,
    mountingHeightMm: 750,
    parent: 'vanityWallHung',
  };
  await openPlanner(app, account, {...ROOM, items: [vanity, basinOnVanity]});
  const rightWallPoint = await getFloorPoint(app, 0.92, 0.5);

  await app.drag(getPlanItem(app, 'vanityWallHung'), rightWallPoint);
  await expect(app.getByRole('radio', '90°')).toBeChecked();
  await selectPlanItem(app, 'basinCountertop');
  await expect(app.getByRole('heading', 'Countertop basin')).toBeVisible();
  await expect(app.getField('From left wall')).toHaveValue('2080');

  await app.tap('Undo');
  await expect(app.getField('From left wall')).toHaveValue('385');
});

test('a tile dragged onto a wall tiles that wall', async ({app, account}) => {
  await openPlanner(app, account, ROOM);
  await dragCard(app, {
    category: 'Tiles',
    name: 'Carrara marble',
    to: [0.5, 0.01],
  });
  await expect(app.getText('Wall A tiled in Carrara marble.')).toBeVisible();
  await expect(app.page.getByTestId('part-row')).toContainText(
    'Carrara marble',
  );
});

test('a pinch zooms the plan, and Fit the room restores it', async ({
  app,
  account,
}) => {
  await openPlanner(app, account, {...ROOM, items: [BATH]});
  const fittedBox = await getFloorBox(app);
  await app.pinch(await getFloorPoint(app, 0.5, 0.7), 3);
  expect((await getFloorBox(app)).width).toBeGreaterThan(fittedBox.width * 1.4);
  await app.tap('Fit the room');
  await expect
    .poll(async () => (await getFloorBox(app)).width)
    .toBeCloseTo(fittedBox.width, 0);
});

test('on a phone in landscape, a card is dragged sideways into the room', async ({
  app,
  account,
}) => {
  await openPlanner(app, account, ROOM);
  await app.page.setViewportSize({width: 844, height: 390});
  const target = await getFloorPoint(app, 0.5, 0.2);
  await app.drag(await findCard(app, 'WC', 'Close-coupled WC'), target);
  await expect(app.getField('From back wall')).toHaveValue('0');
});

test('a card released outside the plan adds nothing', async ({
  app,
  account,
}) => {
  await openPlanner(app, account, ROOM);
  const card = await getPoint(await findCard(app, 'WC', 'Close-coupled WC'));
  const ghost = app.page.getByTestId('drag-ghost');
  await app.drag(
    card,
    {x: card.x, y: 20},
    {beforeRelease: () => expect(ghost).toBeVisible()},
  );
  await expect(ghost).toBeHidden();
  await expect(app.getButton('Undo')).toBeDisabled();
});
