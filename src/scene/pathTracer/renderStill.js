/* global performance */
import {calculateExposure} from './calculateExposure';
import {createFrame} from './createFrame';
import {DRAFT_STEP_COUNT, FINAL_STEP_COUNT} from './createIlluminationCache';
import {createTracer} from './createTracer';
import {createTurnGate} from './createTurnGate';
import {getRequiredLightingCount, planDraft, planStill} from './planStill';

/** The share of the remaining time that is planned; the rest is for pictures. */
const PLANNED_TIME_SHARE = 0.85;

async function addLighting(frame, sampleCount, onSample) {
  if (frame.sampleCounts.lighting < sampleCount) {
    while (frame.sampleCounts.lighting < sampleCount) {
      await frame.addLightingSample();
      onSample?.();
    }
    await frame.denoiseLighting();
  }
}

function meterExposure({gpu}, frame, description) {
  const exposure = calculateExposure(frame.readMeter(), description.lighting);
  gpu.setUniforms({exposure});
  return exposure;
}

/** Shows a small picture, and returns the GPU's paths per millisecond. */
async function renderDraft({tracer, description, limits, publishPicture}) {
  const {cache, scheduler} = tracer;
  await cache.refineTo(DRAFT_STEP_COUNT);
  const frame = await createFrame(tracer, planDraft(limits));
  await addLighting(frame, frame.plan.lightingSampleCount);
  meterExposure(tracer, frame, description);
  while (frame.sampleCounts.shading < frame.plan.shadingSampleCount) {
    await frame.addShadingSample();
  }
  await publishPicture(frame, {isDraft: true});

  // Timed separately, now that the shaders are compiled and the tiles are sized.
  const startMs = scheduler.getBusyMs();
  const {lightingSampleCount, shadingSampleCount} = frame.plan;
  for (
    let index = 0;
    index < lightingSampleCount / shadingSampleCount;
    index++
  ) {
    await frame.addLightingSample();
  }
  await frame.addShadingSample();
  await scheduler.finishBatch();
  frame.dispose();
  return (
    (2 * frame.plan.widthPx * frame.plan.heightPx) /
    (scheduler.getBusyMs() - startMs)
  );
}

async function renderFinal(
  {tracer, description, limits, publishPicture, getElapsedMs, onProgress},
  plan,
) {
  const frame = await createFrame(tracer, plan);
  const {sampleCounts} = frame;
  const reportProgress = () =>
    onProgress?.(
      (sampleCounts.lighting / plan.lightingSampleCount +
        sampleCounts.shading / plan.shadingSampleCount) /
        2,
    );
  // A GPU that slows as it heats gives up samples, down to the minimum.
  const isOverdue = () =>
    getElapsedMs() > limits.targetDurationMs &&
    sampleCounts.shading * 2 >= limits.minSampleCount;
  let exposure = null;
  let pictureTimeMs = -Infinity;

  while (sampleCounts.shading < plan.shadingSampleCount && !isOverdue()) {
    const isPictureDue =
      sampleCounts.shading % 2 === 0 &&
      sampleCounts.shading > 0 &&
      getElapsedMs() - pictureTimeMs > limits.pictureIntervalMs;
    if (isPictureDue) {
      await publishPicture(frame);
      pictureTimeMs = getElapsedMs();
    }
    await addLighting(
      frame,
      getRequiredLightingCount(plan, sampleCounts.shading),
      reportProgress,
    );
    exposure ??= meterExposure(tracer, frame, description);
    await frame.addShadingSample();
    reportProgress();
  }
  return {...(await publishPicture(frame)), exposure};
}

/**
 * Path-traces a scene description to a JPEG, within `graphics.stillLimits`.
 *
 * `onPicture({uri, widthPx, heightPx, isDraft})` receives each refinement,
 * the last included, and owns its file. `onProgress` receives 0 to 1.
 * Resolves with the last picture and its `exposure`. Rejects with
 * RenderStoppedError after `signal` aborts, and with another error if the
 * device cannot run the path tracer.
 */
export async function renderStill({
  graphics,
  appState,
  description,
  camera,
  signal,
  onPicture,
  onProgress,
}) {
  const limits = graphics.stillLimits;
  const startMs = performance.now();
  let totalPausedMs = 0;
  const getElapsedMs = () => performance.now() - startMs - totalPausedMs;
  const gate = createTurnGate({appState, signal});
  let gl = null;

  async function waitForTurn() {
    const pausedMs = await gate.waitForTurn();
    totalPausedMs += pausedMs;
    return pausedMs;
  }

  try {
    gl = await graphics.createContext();
    const tracer = await createTracer({
      gl,
      graphics,
      description,
      camera,
      waitForTurn,
    });

    async function publishPicture(frame, {isDraft = false} = {}) {
      const output = await frame.resolveImage();
      tracer.gpu.bindTarget(output);
      const uri = await graphics.saveSnapshot(gl, output);
      // saveSnapshot invalidated the renderer's cached framebuffer binding.
      tracer.gpu.renderer.setRenderTarget(null);
      const picture = {
        uri,
        widthPx: output.width,
        heightPx: output.height,
        isDraft,
      };
      onPicture?.(picture);
      await waitForTurn();
      return picture;
    }

    const job = {
      tracer,
      description,
      limits,
      publishPicture,
      getElapsedMs,
      onProgress,
    };
    const pathsPerMs = await renderDraft(job);
    await tracer.cache.refineTo(FINAL_STEP_COUNT);
    const plannedMs =
      (limits.targetDurationMs - getElapsedMs()) * PLANNED_TIME_SHARE;
    return await renderFinal(job, planStill(limits, pathsPerMs * plannedMs));
  } finally {
    gate.dispose();
    if (gl) {
      await graphics.destroyContext(gl);
    }
  }
}
