import {clampOffset, getSwipeIndex, getZoomedOffset} from './pagerMotion';

const PAGER = {index: 1, count: 3, width: 1000};

test('a short, slow swipe stays on the page', () => {
  expect(getSwipeIndex(PAGER, -100, 0)).toBe(1);
});

test('a short flick to the left turns to the next page', () => {
  expect(getSwipeIndex(PAGER, -100, -2000)).toBe(2);
});

test('a swipe cannot pass the first page', () => {
  expect(getSwipeIndex({...PAGER, index: 0}, 600, 0)).toBe(0);
});

test('a zoomed picture stops at its edge', () => {
  expect(clampOffset(900, 2000, 1000)).toBe(500);
});

test('a picture narrower than the screen stays centred', () => {
  expect(clampOffset(50, 800, 1000)).toBe(0);
});

test('zooming keeps the point under the fingers still', () => {
  expect(getZoomedOffset(0, 200, 2)).toBe(-200);
});
