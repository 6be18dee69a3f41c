import sharp from 'sharp';
import {
  getRoomPicture,
  openRoomView,
  waitForRoomPicture,
} from './steps/roomView';
import {expect, test} from './support/fixtures';
import {getPoint} from './support/touch';

const SAMPLE_SIZE_PX = 24;

const EMERALD_ROOM = {
  wallLengthsMm: [2000, 1800, 2000, 1800],
  openings: [{type: 'door', wall: 2, offsetMm: 620}],
  items: [
    {shapeId: 'mirrorRound', wall: 1, offsetMm: 600, mountingHeightMm: 720},
  ],
  tiles: [{shapeId: 'tileEmeraldGlaze', walls: [3]}],
};

// Software rendering is faster in a small window.
test.use({viewport: {width: 720, height: 560}});

/** Returns the mean colour around a point of the finished picture. */
async function getColour(app, {x, y}) {
  await waitForRoomPicture(app);
  const clip = {
    x: x - SAMPLE_SIZE_PX / 2,
    y: y - SAMPLE_SIZE_PX / 2,
    width: SAMPLE_SIZE_PX,
    height: SAMPLE_SIZE_PX,
  };
  const {channels} = await sharp(await app.page.screenshot({clip})).stats();
  const [red, green, blue] = channels.map(channel => channel.mean);
  return {red, green, blue};
}

async function getCentreColour(app) {
  return getColour(app, await getPoint(getRoomPicture(app)));
}

async function expectTilesAtCentre(app) {
  const {red, green} = await getCentreColour(app);
  expect(green).toBeGreaterThan(red * 1.3);
}

async function dragPicture(app, changeX) {
  const {x, y} = await getPoint(getRoomPicture(app));
  await app.drag({x: x - changeX / 2, y}, {x: x + changeX / 2, y});
}

/** Taps the plan `offsetX` pixels from its centre. */
async function tapPlan(app, offsetX) {
  const {x, y} = await getPoint(app.getByRole('img', /^Plan, /));
  await app.page.touchscreen.tap(x + offsetX, y);
}

test.beforeEach(async ({app, account}) => {
  await account.seedProject(EMERALD_ROOM);
  await app.signIn(account);
  await app.openProject();
  await openRoomView(app);
});

test('dragging orbits the room', async ({app}) => {
  await expect(
    app.getByRole('img', 'Plan, looking towards wall A'),
  ).toBeVisible();
  await dragPicture(app, 300);
  await expect(
    app.getByRole('img', 'Plan, looking towards wall B'),
  ).toBeVisible();
});

test('pinching magnifies the room', async ({app}) => {
  const {x, y} = await getPoint(getRoomPicture(app));
  const besideRoom = {x: x - 260, y: y - 60};
  const background = await getColour(app, besideRoom);
  await app.pinch(getRoomPicture(app), 3);
  expect((await getColour(app, besideRoom)).red).toBeLessThan(
    background.red - 10,
  );
});

test('dragging up walks into the room', async ({app}) => {
  await app.tap('Walk', 'radio');
  const marker = app.getByRole('img', /^Plan, /).locator('circle');
  await waitForRoomPicture(app);
  const start = await getPoint(marker);
  const {x, y} = await getPoint(getRoomPicture(app));
  await app.drag({x, y: y + 80}, {x, y: y - 80});
  expect((await getPoint(marker)).y).toBeLessThan(start.y - 20);
});

test('a mirror shows the wall behind the viewer', async ({app}) => {
  await tapPlan(app, -25);
  await expect(
    app.getByRole('img', 'Plan, looking towards wall B'),
  ).toBeVisible();
  await expectTilesAtCentre(app);
});

test('the walls take the chosen paint', async ({app}) => {
  await app.tap('Walk', 'radio');
  await app.tap('Light and paint');
  await app.tap('Clay', 'radio');
  await app.tap('Close');
  const {red, blue} = await getCentreColour(app);
  expect(red).toBeGreaterThan(blue * 1.3);
});

test('the view returns from the background on a new context, with the same camera', async ({
  app,
}) => {
  await tapPlan(app, 25);
  const oldCanvas = await app.page.locator('canvas').elementHandle();
  await app.page.evaluate(() => window.services.appState.setIsActive(false));
  await app.page.evaluate(() => window.services.appState.setIsActive(true));
  await expect
    .poll(() => oldCanvas.evaluate(canvas => canvas.isConnected))
    .toBe(false);
  await expectTilesAtCentre(app);
});

test('the view is drawn again after a native resize has cleared it', async ({
  app,
}) => {
  const counter = await app.page.locator('canvas').evaluateHandle(canvas => {
    const result = {frameCount: 0};
    canvas.getContext('webgl2').endFrameEXP = () => result.frameCount++;
    return result;
  });
  await app.page.setViewportSize({width: 720, height: 600});
  await expect
    .poll(() => counter.evaluate(({frameCount}) => frameCount))
    .toBeGreaterThan(1);
});

test('leaving releases the GL context', async ({app}) => {
  const context = await app.page
    .locator('canvas')
    .evaluateHandle(canvas => canvas.getContext('webgl2'));
  await app.openView('Plan');
  await expect
    .poll(() => context.evaluate(gl => gl.isContextLost()))
    .toBe(true);
});
