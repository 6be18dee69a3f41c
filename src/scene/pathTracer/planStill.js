import {MathUtils} from 'three';
import {STILL_ASPECT} from 'scene/camera/poses';
import {LIGHTING_SCALE} from './passes/lightingShaders';

/** Keeps both sides even, and whole at half resolution. */
const WIDTH_STEP_PX = 8;
/** The image grows only while this many samples still fit the time. */
const PREFERRED_SAMPLE_COUNT = 64;
const DRAFT_SAMPLE_COUNT = 4;
const FIRST_LIGHTING_COUNT = 16;

/**
 * A sample is one path for each pixel. Half of the paths gather light, at a
 * quarter of the pixels; the others start at the camera.
 */
function createPlan(widthPx, sampleCount) {
  const roundedWidthPx = Math.floor(widthPx / WIDTH_STEP_PX) * WIDTH_STEP_PX;
  const shadingSampleCount = Math.ceil(sampleCount / 2);
  return {
    widthPx: roundedWidthPx,
    heightPx: Math.round(roundedWidthPx / STILL_ASPECT),
    sampleCount: shadingSampleCount * 2,
    shadingSampleCount,
    lightingSampleCount: shadingSampleCount * LIGHTING_SCALE ** 2,
  };
}

/** The small first picture, which also measures the GPU's throughput. */
export function planDraft({minWidthPx}) {
  return createPlan(
    MathUtils.clamp(minWidthPx / 2, 32, 640),
    DRAFT_SAMPLE_COUNT,
  );
}

/** The largest still within `limits` that needs at most `pathCount` paths. */
export function planStill(limits, pathCount) {
  const widthPx = MathUtils.clamp(
    Math.sqrt((Math.max(pathCount, 0) / PREFERRED_SAMPLE_COUNT) * STILL_ASPECT),
    limits.minWidthPx,
    limits.maxWidthPx,
  );
  const sampleCount = Math.floor((pathCount * STILL_ASPECT) / widthPx ** 2);
  return createPlan(
    widthPx,
    MathUtils.clamp(sampleCount, limits.minSampleCount, limits.maxSampleCount),
  );
}

/**
 * The lighting samples that must exist before a shading sample. They double
 * every two shading samples, so that the full-size picture appears early.
 */
export function getRequiredLightingCount(plan, shadingIndex) {
  return Math.min(
    plan.lightingSampleCount,
    FIRST_LIGHTING_COUNT * 2 ** Math.floor(shadingIndex / 2),
  );
}
