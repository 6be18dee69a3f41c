import {fireEvent, screen} from '@testing-library/react-native';
import {toScreenPoint} from 'drawings/common/viewport';
import {
  getPlanViewport,
  pressButton,
  renderPlanner,
  resizeCanvas,
  settleAnimations,
} from '../../../../dev/testing/renderPlanner';

jest.useFakeTimers({advanceTimers: true});

const SPEC = {
  items: [
    {shapeId: 'wcCloseCoupled', wall: 2, offsetMm: 200},
    {shapeId: null, wall: 0, offsetMm: 0},
  ],
};
const SMALLER_SIZE = {width: 750, height: 300};

describe('when the canvas shrinks', () => {
  test('a fitted plan is fitted again', async () => {
    const {getDesign} = await renderPlanner(SPEC);
    await resizeCanvas(SMALLER_SIZE);
    const {maxX: x, maxY: y} = getDesign().outline.bounds;
    expect(toScreenPoint(getPlanViewport(), {x, y}).y).toBeLessThan(
      SMALLER_SIZE.height,
    );
  });

  test('a zoomed plan keeps its scale', async () => {
    await renderPlanner(SPEC);
    await pressButton('Zoom in');
    const {scale} = getPlanViewport();
    await resizeCanvas(SMALLER_SIZE);
    expect(getPlanViewport().scale).toBe(scale);
  });

  test('a zoomed plan centres on the selected item', async () => {
    const {getItem} = await renderPlanner(SPEC, {
      selectedShapeId: 'wcCloseCoupled',
    });
    await pressButton('Zoom in');
    await resizeCanvas(SMALLER_SIZE);
    expect(
      toScreenPoint(getPlanViewport(), getItem('wcCloseCoupled').centre),
    ).toEqual({x: expect.closeTo(375), y: expect.closeTo(150)});
  });
});

test('a screen reader can step from a product to boxing', async () => {
  await renderPlanner(SPEC, {selectedShapeId: 'wcCloseCoupled'});
  fireEvent(screen.getByLabelText('Plan of the room'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  await settleAnimations();
  expect(screen.getByRole('heading', {name: 'Boxing'})).toBeVisible();
});
