import {BufferGeometry, Points, Vector3} from 'three';
import {ADD, MIX} from './createGpu';
import {HALF_FORMAT, INTEGER_FORMAT, ROW_LENGTH} from './dataTextures';
import {
  SCATTER_SHADER,
  SCATTER_VERTEX_SHADER,
  WALK_SHADER,
} from './passes/cacheShaders';
import {FILL_SHADER} from './passes/fillShader';

const WALK_GRID = {width: 64, height: 64};
const WALK_COUNT = WALK_GRID.width * WALK_GRID.height;
/** The cells that cover the scene's bounding box: about 13 cm in a bathroom. */
const SURFACE_CELL_COUNT = 2000;
const FACING_COUNT = 6;
/** The lights are scaled so that illumination is near 1; the cache starts there. */
const INITIAL_ESTIMATE = [1, 1, 1, 1];

/** The steps after which the cache is good enough for a draft, and for a still. */
export const DRAFT_STEP_COUNT = 16;
export const FINAL_STEP_COUNT = 96;

/**
 * Light spreads by one bounce a step, so early steps forget quickly. Later
 * ones keep more, to average out the noise.
 */
const getFadeRate = stepIndex =>
  1 / Math.max(2, (stepIndex - DRAFT_STEP_COUNT) / 3);

function planGrid(bounds) {
  const extent = bounds.getSize(new Vector3());
  const area =
    2 * (extent.x * extent.y + extent.y * extent.z + extent.z * extent.x);
  const cellSize = Math.sqrt(area / SURFACE_CELL_COUNT);
  const cacheSize = extent
    .toArray()
    .map(length => Math.ceil(length / cellSize) + 1);
  const texelCount = cacheSize.reduce(
    (product, count) => product * count,
    FACING_COUNT,
  );
  return {
    cellSize,
    cacheSize,
    cacheOrigin: bounds.min.clone().subScalar(cellSize / 2),
    cacheTextureSize: [ROW_LENGTH, Math.ceil(texelCount / ROW_LENGTH)],
  };
}

/**
 * A coarse record of the light on every surface that can be reached from the
 * camera. Paths end in it after one bounce, and still carry all later bounces.
 */
export function createIlluminationCache({gpu, scheduler}, bounds) {
  const grid = planGrid(bounds);
  const [width, height] = grid.cacheTextureSize;
  const cache = gpu.allocateTarget({width, height}, HALF_FORMAT);
  const walks = [0, 1].map(() =>
    gpu.allocateTarget(WALK_GRID, INTEGER_FORMAT, 2),
  );

  const walkPass = gpu.createPass(WALK_SHADER);
  const fadePass = gpu.createPass(FILL_SHADER, MIX);
  const pointGeometry = new BufferGeometry();
  pointGeometry.setDrawRange(0, WALK_COUNT);
  const scatterPass = new Points(
    pointGeometry,
    gpu.createMaterial(SCATTER_SHADER, ADD, SCATTER_VERTEX_SHADER),
  );

  function fadeCache(fillValue, rate) {
    gpu.setUniforms({fillValue});
    fadePass.material.blendAlpha = rate;
    gpu.draw(fadePass, cache);
  }

  gpu.setUniforms({...grid, illuminationCache: cache.texture});
  fadeCache(INITIAL_ESTIMATE, 1);
  let stepIndex = 0;

  return {
    async refineTo(stepCount) {
      for (; stepIndex < stepCount; stepIndex++) {
        const [previous, next] = walks.reverse();
        gpu.setUniforms({
          walkPoints: previous.textures[0],
          cacheSamples: next.textures[1],
          sampleIndex: stepIndex,
          sampleBits: 8,
        });
        await scheduler.drawTiled(walkPass, next);
        fadeCache([0, 0, 0, 0], getFadeRate(stepIndex));
        gpu.draw(scatterPass, cache);
      }
    },
  };
}
