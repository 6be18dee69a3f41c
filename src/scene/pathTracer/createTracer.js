import {STILL_ASPECT} from 'scene/camera/poses';
import {createSurfaceResources} from 'scene/surface/createSurfaceResources';
import {createFramePasses} from './createFrame';
import {createGpu} from './createGpu';
import {createIlluminationCache} from './createIlluminationCache';
import {createScheduler} from './createScheduler';
import {packGeometry} from './geometry/packGeometry';
import {runSelfTest} from './runSelfTest';
import {
  getCameraUniforms,
  getGeometryUniforms,
  getLightUniforms,
} from './sceneUniforms';

/** Tests a headless context and loads a scene and a camera into it. */
export async function createTracer({
  gl,
  graphics,
  description,
  camera,
  waitForTurn,
}) {
  await waitForTurn();
  const gpu = createGpu(gl);
  runSelfTest(gpu);
  const scheduler = createScheduler({
    gpu,
    waitForTurn,
    flushCommands: () => graphics.flushCommands(gl),
    tileDurationMs: graphics.stillLimits.tileDurationMs,
  });

  const surfaces = createSurfaceResources(
    gpu.renderer,
    description,
    waitForTurn,
  );
  const [geometry] = await Promise.all([
    scheduler.runSteps(packGeometry(description)),
    surfaces.loaded,
  ]);
  await waitForTurn();
  Object.assign(gpu.uniforms, surfaces.uniforms);
  gpu.setUniforms({
    ...getGeometryUniforms(geometry),
    ...getLightUniforms(description),
    ...getCameraUniforms(camera, STILL_ASPECT),
  });

  return {
    gpu,
    scheduler,
    passes: createFramePasses(gpu),
    cache: createIlluminationCache({gpu, scheduler}, geometry.bounds),
  };
}
