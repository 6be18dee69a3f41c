import {
  addShapes,
  buildGenericDesign,
} from '../../../dev/testing/placementSupport';
import {findItemsAtPoint, getNextSelectedId} from './hitTest';

const TOUCH_SIZE_MM = 160;
const {items} = addShapes(buildGenericDesign(), [
  'vanityWallHung',
  'basinCountertop',
  'mirrorRound',
]);
const [vanity, basin, mirror] = items;

test('a root comes before its children', () => {
  expect(findItemsAtPoint(items, basin.centre, TOUCH_SIZE_MM)).toEqual([
    vanity,
    basin,
  ]);
});

test('of unrelated items, the smallest comes first', () => {
  expect(findItemsAtPoint(items, mirror.centre, TOUCH_SIZE_MM)).toEqual([
    mirror,
    vanity,
  ]);
});

test('a thin mirror is hit from beside it', () => {
  expect(
    findItemsAtPoint(items, {x: mirror.centre.x, y: -50}, TOUCH_SIZE_MM),
  ).toEqual([mirror]);
});

test('repeated taps step through a stack', () => {
  expect(getNextSelectedId([basin.id, vanity.id], basin.id)).toBe(vanity.id);
  expect(getNextSelectedId([basin.id, vanity.id], vanity.id)).toBe(basin.id);
});

test('a tap on the floor selects nothing', () => {
  expect(getNextSelectedId([], basin.id)).toBeNull();
});
