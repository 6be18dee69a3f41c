import {getRequiredLightingCount, planStill} from './planStill';

const LIMITS = {
  minWidthPx: 1280,
  maxWidthPx: 2048,
  minSampleCount: 32,
  maxSampleCount: 256,
};

test('a slow GPU still gets the minimum size and sample count', () => {
  expect(planStill(LIMITS, 1000)).toMatchObject({
    widthPx: 1280,
    heightPx: 960,
    sampleCount: 32,
  });
});

test('a render that is already overdue gets the minimum', () => {
  expect(planStill(LIMITS, -1000)).toMatchObject({
    widthPx: 1280,
    sampleCount: 32,
  });
});

test('a fast GPU stops at the maximum size and sample count', () => {
  expect(planStill(LIMITS, 1e12)).toMatchObject({
    widthPx: 2048,
    heightPx: 1536,
    sampleCount: 256,
  });
});

test('samples are added before pixels', () => {
  expect(planStill(LIMITS, 1280 * 960 * 48)).toMatchObject({
    widthPx: 1280,
    sampleCount: 48,
  });
});

test('the image grows once 64 samples fit', () => {
  expect(planStill(LIMITS, 1600 * 1200 * 64)).toMatchObject({
    widthPx: 1600,
    heightPx: 1200,
    sampleCount: 64,
  });
});

test('lighting doubles every two shading samples until it is complete', () => {
  const counts = [0, 1, 2, 3, 4, 5, 6].map(index =>
    getRequiredLightingCount({lightingSampleCount: 48}, index),
  );
  expect(counts).toEqual([16, 16, 32, 32, 48, 48, 48]);
});
