/* global performance */
/** Tiles are multiples of this many pixels a side, so that no GPU lanes idle. */
const TILE_STEP = 16;
const MIN_TILE_AREA = 1024;
/** A cheap part of the image says little about the next, so tiles grow gradually. */
const MAX_TILE_GROWTH = 2;

const roundDown = length =>
  Math.max(TILE_STEP, Math.floor(length / TILE_STEP) * TILE_STEP);

/** The tile of about `area` pixels that follows `previous`, or null at the end. */
export function getNextTile(size, previous, area) {
  const isRowFinished = !previous || previous.x + previous.width >= size.width;
  const x = isRowFinished ? 0 : previous.x + previous.width;
  const y = !previous ? 0 : previous.y + (isRowFinished ? previous.height : 0);
  if (y >= size.height) {
    return null;
  }
  const height = isRowFinished
    ? Math.min(roundDown(area / size.width), size.height - y)
    : previous.height;
  const isFullRow = x === 0 && area >= size.width * height;
  const width = isFullRow
    ? size.width
    : Math.min(roundDown(area / height), size.width - x);
  return {x, y, width, height};
}

/**
 * Paces GPU work in batches of about `tileDurationMs`, and yields to the
 * interface after each.
 *
 * `waitForTurn` resolves when work may continue, and rejects to end it.
 */
export function createScheduler({
  gpu,
  flushCommands,
  waitForTurn,
  tileDurationMs,
}) {
  /** For each pass, the pixels that it draws in `tileDurationMs`. */
  const tileAreas = new Map();
  const batchPasses = new Set();
  let batchLoad = 0;
  let batchStartMs = 0;
  let busyMs = 0;

  async function finishBatch() {
    if (batchPasses.size === 0) {
      return;
    }
    flushCommands();
    const pausedMs = await waitForTurn();
    gpu.waitUntilIdle();
    const durationMs = performance.now() - batchStartMs - pausedMs;
    const growth = Math.min(
      MAX_TILE_GROWTH,
      (batchLoad * tileDurationMs) / durationMs,
    );
    // A short batch mostly measures the wait for a turn.
    if (growth > 1 || durationMs > tileDurationMs) {
      for (const pass of batchPasses) {
        tileAreas.set(
          pass,
          Math.max(MIN_TILE_AREA, tileAreas.get(pass) * growth),
        );
      }
    }
    busyMs += durationMs;
    batchPasses.clear();
    batchLoad = 0;
  }

  async function drawTiled(pass, target) {
    if (!tileAreas.has(pass)) {
      tileAreas.set(pass, MIN_TILE_AREA);
    }
    let tile = null;
    while (
      (tile = getNextTile(target, tile, tileAreas.get(pass) * (1 - batchLoad)))
    ) {
      if (batchPasses.size === 0) {
        batchStartMs = performance.now();
      }
      gpu.draw(pass, target, tile);
      batchPasses.add(pass);
      batchLoad += (tile.width * tile.height) / tileAreas.get(pass);
      if (batchLoad > 0.5) {
        await finishBatch();
      }
    }
  }

  /** Runs a generator to its result, yielding to the interface at intervals. */
  async function runSteps(steps) {
    let sliceStartMs = performance.now();
    let step = steps.next();
    while (!step.done) {
      if (performance.now() - sliceStartMs > tileDurationMs) {
        await waitForTurn();
        sliceStartMs = performance.now();
      }
      step = steps.next();
    }
    return step.value;
  }

  return {drawTiled, finishBatch, runSteps, getBusyMs: () => busyMs};
}
