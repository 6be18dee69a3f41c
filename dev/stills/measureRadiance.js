import {Color, SRGBColorSpace} from 'three';
import {createFrame} from 'scene/pathTracer/createFrame';
import {FINAL_STEP_COUNT} from 'scene/pathTracer/createIlluminationCache';
import {createTracer} from 'scene/pathTracer/createTracer';
import {createBrowserGraphics} from '../fakes/createBrowserGraphics';
import {ANALYTIC_SCENES} from './analyticScenes';

const PLAN = {
  widthPx: 32,
  heightPx: 24,
  lightingSampleCount: 32,
  shadingSampleCount: 16,
};
/** From 0.08 to 0.8, neutral tone mapping only subtracts this from a grey. */
const TONE_MAPPING_OFFSET = 0.04;

function getMeanRadiance(bytes) {
  const greens = bytes.filter((_, index) => index % 4 === 1);
  const mean =
    greens.reduce((sum, value) => sum + value, 0) / greens.length / 255;
  return (
    new Color().setRGB(mean, mean, mean, SRGBColorSpace).g + TONE_MAPPING_OFFSET
  );
}

/** The mean radiance in a view of an analytic scene, through every pass at an exposure of 1. */
export async function measureRadiance({sceneName, ...parameters}) {
  const graphics = createBrowserGraphics();
  const gl = await graphics.createContext();
  const tracer = await createTracer({
    ...ANALYTIC_SCENES[sceneName](parameters),
    gl,
    graphics,
    waitForTurn: async () => 0,
  });
  tracer.gpu.setUniforms({exposure: 1});
  await tracer.cache.refineTo(FINAL_STEP_COUNT);
  const frame = await createFrame(tracer, PLAN);
  while (frame.sampleCounts.lighting < PLAN.lightingSampleCount) {
    await frame.addLightingSample();
  }
  await frame.denoiseLighting();
  while (frame.sampleCounts.shading < PLAN.shadingSampleCount) {
    await frame.addShadingSample();
  }
  const bytes = tracer.gpu.readBytes(await frame.resolveImage());
  await graphics.destroyContext(gl);
  return getMeanRadiance(bytes);
}
