import {
  advanceClock,
  goOffline,
  goOnline,
  setSubscription,
} from './steps/account';
import {addProduct} from './steps/catalogue';
import {
  dragCard,
  getFloorBox,
  getFloorPoint,
  getPlanItem,
  openPlanner,
  selectPlanItem,
  tapCard,
} from './steps/planner';
import {addQuoteLine, finaliseQuote, getAmount} from './steps/quote';
import {
  chooseShape,
  enterWallLengths,
  pairRangefinder,
  sendReading,
  startProject,
} from './steps/room';
import {tileWall} from './steps/tiling';
import {expect, test} from './support/fixtures';

const EMPTY_ROOM = {wallLengthsMm: [2500, 1800, 2500, 1800]};
const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};
const BASIN = {shapeId: 'basinPedestal', wall: 2, offsetMm: 500};
// Allows for the width of an item's outline.
const STROKE_TOLERANCE_PX = 2;

test('1. Empty project list', async ({app, account}) => {
  await app.signIn(account);

  await expect(
    app.getText('No projects yet. Start your first design.'),
  ).toBeVisible();
  await expect(app.getButton('New project')).toBeEnabled();
});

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

test('5. Placement and panel', async ({app, account}) => {
  await openPlanner(app, account, EMPTY_ROOM);
  await dragCard(app, {
    category: 'Bath',
    name: 'Single-ended bath',
    to: [0.5, 0.2],
  });
  await expect(app.getField('From left wall')).toHaveValue('400');

  await app.fill('From left wall', 0);

  await expect(app.getField('From left wall')).toHaveValue('0');
  const floorBox = await getFloorBox(app);
  const bathBox = await getPlanItem(app, 'bathSingleEnded').boundingBox();
  expect(Math.abs(bathBox.x - floorBox.x)).toBeLessThan(STROKE_TOLERANCE_PX);
});

test('6. Overlap', async ({app, account}) => {
  await openPlanner(app, account, {...EMPTY_ROOM, items: [BATH, BASIN]});
  await getFloorBox(app);
  const basin = getPlanItem(app, 'basinPedestal');
  const expectedBox = await basin.boundingBox();
  const redOutline = app.page
    .getByTestId('drag-ghost')
    .getByTestId('conflict-outline');

  await app.drag(basin, getPlanItem(app, 'bathSingleEnded'), {
    beforeRelease: () =>
      expect(redOutline).toHaveAttribute('stroke', '#C81E36'),
  });

  await expect(
    app.getText('The basin can’t go there: the bath is in the way.'),
  ).toBeVisible();
  await expect(redOutline).toBeHidden();
  expect(await basin.boundingBox()).toEqual(expectedBox);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('7. Tile count', async ({app, account}) => {
  await tileWall(app, account);

  await expect(app.getText('30 tiles')).toBeVisible();
  await expect(app.getText('4 boxes')).toBeVisible();
});

test('8. Parts list', async ({app, account}) => {
  await account.seedProject(EMPTY_ROOM);
  await app.signIn(account);
  await app.openView('Catalogue');
  await addProduct(app, 'Basin', {
    Name: 'Oval basin',
    Code: 'OV-1',
    'Price before tax': '100.00',
  });
  await app.openView('Projects');
  await app.openProject();
  await tapCard(app, 'Basin', 'Oval basin');
  await app.tap('Close');
  await tapCard(app, 'Basin', 'Oval basin');
  await app.openView('Parts');

  await expect(app.page.getByRole('cell')).toHaveText([
    'OV-1',
    'Oval basin',
    '2',
    'each',
    '£100.00',
    '£200.00',
  ]);
});

test('9. Quote total', async ({app, account}) => {
  await account.seedProject(EMPTY_ROOM);
  await app.signIn(account);
  await app.openProject();
  await app.openView('Quote');
  await addQuoteLine(app, {
    description: 'Fitting',
    quantity: 4,
    unit: 'day',
    unitPrice: 250,
  });
  await app.fill('Discount', 10);
  await app.fill('Tax', 20);

  await expect(getAmount(app, 'Subtotal', '£1,000.00')).toBeVisible();
  await expect(getAmount(app, 'Total', '£1,080.00')).toBeVisible();
});

test('10. Edit after finalising', async ({app, account}) => {
  await account.seedProject({
    ...EMPTY_ROOM,
    items: [{shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 300}],
  });
  await app.signIn(account);
  await app.openProject();
  await app.openView('Quote');
  await finaliseQuote(app);
  await app.openView('Plan');
  await expect(app.getText('Finalised')).toBeVisible();

  const target = await getFloorPoint(app, 0.7, 0.2);
  await app.drag(getPlanItem(app, 'wcCloseCoupled'), target);

  await expect(app.getText('Draft')).toBeVisible();
});

test('11. Offline access', async ({app, account}) => {
  await account.seedProject('family');
  await app.signIn(account);
  await app.getText('Everything is synced').waitFor();
  await setSubscription(app, 'active', 1);

  await goOffline(app);
  await advanceClock(app, 1 + 80);
  await expect(app.getButton('New project')).toBeDisabled();
  await app.openProject();
  await selectPlanItem(app, 'bathSingleEnded');

  await expect(app.getByRole('alert')).toContainText('Read-only');
  await expect(app.getField('From left wall')).not.toBeEditable();
  await expect(app.page.getByTestId('catalogue-drawer')).toBeHidden();

  const bath = getPlanItem(app, 'bathSingleEnded');
  const initialBox = await bath.boundingBox();
  const initialOffset = await app.getField('From left wall').inputValue();
  await app.drag(bath, {
    x: initialBox.x + initialBox.width,
    y: initialBox.y + initialBox.height,
  });
  await expect(app.getField('From left wall')).toHaveValue(initialOffset);
});

test('12. Offline sync', async ({app, secondApp, account}) => {
  await app.signIn(account);
  await goOffline(app);
  await app.tap('New project');
  await app.fill('Customer name', 'Okafor');
  await app.tap('Create project');
  await app.tap('Close');
  await expect(
    app.getText('Offline · 1 change saved on this device'),
  ).toBeVisible();

  await goOnline(app);
  await app.getText('Everything is synced').waitFor();
  await secondApp.signIn(account);

  await expect(secondApp.getText('Okafor')).toBeVisible();
});
