import fc from 'fast-check';
import {createScheduler} from './createScheduler';

const TILE_DURATION_MS = 30;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Draws one pass on a simulated GPU, and returns its tiles and batch durations. */
async function simulatePass(size, msPerPixel, pausedMs = 0) {
  const tiles = [];
  const batchDurationsMs = [];
  let queuedMs = 0;
  const gpu = {
    draw(pass, target, tile) {
      tiles.push(tile);
      queuedMs += tile.width * tile.height * msPerPixel;
    },
    waitUntilIdle() {
      jest.advanceTimersByTime(queuedMs);
      batchDurationsMs.push(queuedMs);
      queuedMs = 0;
    },
  };
  async function waitForTurn() {
    jest.advanceTimersByTime(pausedMs);
    return pausedMs;
  }
  const scheduler = createScheduler({
    gpu,
    waitForTurn,
    flushCommands() {},
    tileDurationMs: TILE_DURATION_MS,
  });
  await scheduler.drawTiled('pass', size);
  await scheduler.finishBatch();
  return {tiles, batchDurationsMs, busyMs: scheduler.getBusyMs()};
}

test('tiles cover every pixel exactly once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 300}),
      fc.integer({min: 1, max: 200}),
      fc.constantFrom(0.1, 0.01, 0.001),
      async (width, height, msPerPixel) => {
        const drawCounts = new Uint8Array(width * height);
        const {tiles} = await simulatePass({width, height}, msPerPixel);
        for (const tile of tiles) {
          for (let y = tile.y; y < tile.y + tile.height; y++) {
            for (let x = tile.x; x < tile.x + tile.width; x++) {
              drawCounts[y * width + x]++;
            }
          }
        }
        expect(new Set(drawCounts)).toEqual(new Set([1]));
      },
    ),
    {seed: 1, numRuns: 40},
  ));

test.each([0.01, 0.0002])(
  'no batch exceeds 50 ms at %f ms a pixel',
  async msPerPixel => {
    const {batchDurationsMs} = await simulatePass(
      {width: 2048, height: 1536},
      msPerPixel,
    );
    expect(Math.max(...batchDurationsMs)).toBeLessThan(50);
  },
);

test('tiles grow until a fast GPU needs few batches', async () => {
  const {batchDurationsMs} = await simulatePass(
    {width: 2048, height: 1536},
    0.0001,
  );
  expect(batchDurationsMs.length).toBeLessThan(25);
});

test('time in the background does not count as GPU time', async () => {
  const {busyMs} = await simulatePass({width: 100, height: 100}, 0.01, 5000);
  expect(busyMs).toBeCloseTo(100, -1);
});
