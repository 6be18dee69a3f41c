import {getDrawingPoint, tapDrawing, tileWall} from './steps/tiling';
import {expect, test} from './support/fixtures';

test('dragging the top edge sets the end height, as one undo step', async ({
  app,
  account,
}) => {
  await tileWall(app, account);

  // The side handles are at half of the area's height.
  await app.drag(
    app.page.getByLabel('Top edge'),
    app.page.getByLabel('Left edge'),
  );
  await expect(app.getField('End height')).toHaveValue('1200');

  await app.tap('Undo');
  await expect(app.getField('End height')).toHaveValue('2400');
});

test('after a pinch, tapping a cut tile shows its size', async ({
  app,
  account,
}) => {
  await tileWall(app, account);

  await app.pinch(await getDrawingPoint(app, 0.27, 0.35), 2);
  await app.getButton('Zoom to fit').waitFor();
  await tapDrawing(app, 0.27, 0.35);

  await expect(app.getText('250 × 600 mm')).toBeVisible();
});
