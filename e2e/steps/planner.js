import {expect} from '../support/fixtures';
import {getPoint} from '../support/touch';

export function getPlanItem(app, shapeId) {
  return app.page
    .getByTestId('plan-drawing')
    .getByTestId(`plan-item-${shapeId}`);
}

/** Waits until the plan has stopped zooming, and returns the floor's box in px. */
export async function getFloorBox(app) {
  const floor = app.page.getByTestId('plan-drawing').locator('polygon').first();
  await floor.waitFor();
  let previousBox = null;
  await expect(async () => {
    const lastBox = previousBox;
    previousBox = await floor.boundingBox();
    expect(previousBox).toEqual(lastBox);
    expect(previousBox.width).toBeGreaterThan(1);
  }).toPass({intervals: [100]});
  return previousBox;
}

/** Returns the screen point at fractions of the floor's width and depth. */
export async function getFloorPoint(app, xFraction, yFraction) {
  const {x, y, width, height} = await getFloorBox(app);
  return {x: x + width * xFraction, y: y + height * yFraction};
}

/** Opens a category of the drawer, and returns the card whose name starts with `name`. */
export async function findCard(app, category, name) {
  const drawer = app.page.getByTestId('catalogue-drawer');
  await drawer.getByRole('button', {name: category, exact: true}).tap();
  return drawer.getByRole('button', {name: new RegExp(`^${name}, `)}).first();
}

/** Adds a product at its best free position. */
export async function tapCard(app, category, name) {
  await (await findCard(app, category, name)).tap();
}

/** Lifts a card out of the drawer and drops it at fractions of the floor's width and depth. */
export async function dragCard(
  app,
  {category, name, to: [xFraction, yFraction], beforeRelease},
) {
  const start = await getPoint(await findCard(app, category, name));
  const target = await getFloorPoint(app, xFraction, yFraction);
  // The path starts vertically, since a sideways swipe scrolls the drawer.
  await app.drag(start, target, {
    easeX: fraction => fraction ** 2,
    beforeRelease,
  });
}

export async function selectPlanItem(app, shapeId) {
  await getFloorBox(app);
  const {x, y} = await getPoint(getPlanItem(app, shapeId));
  await app.page.touchscreen.tap(x, y);
}

export async function openPlanner(app, account, room) {
  await account.seedProject(room);
  await app.signIn(account);
  await app.openProject();
}
