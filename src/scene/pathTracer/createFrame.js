import {MIX} from './createGpu';
import {BYTE_FORMAT, HALF_FORMAT, INTEGER_FORMAT} from './dataTextures';
import {DENOISE_SHADER} from './passes/denoiseShader';
import {
  GUIDE_SHADER,
  LIGHTING_SCALE,
  LIGHTING_SHADER,
} from './passes/lightingShaders';
import {METER_SHADER, METER_SIZE} from './passes/meterShader';
import {RESOLVE_SHADER} from './passes/resolveShader';
import {SHADING_SHADER} from './passes/shadingShader';

/** The denoiser's widest step, as a share of the image's width. */
const MAX_STEP_SHARE = 1 / 40;

const getBitCount = count => Math.ceil(Math.log2(count));

/** The passes of a frame. The draft and the still share them, to compile once. */
export function createFramePasses(gpu) {
  return {
    guide: gpu.createPass(GUIDE_SHADER),
    lighting: gpu.createPass(LIGHTING_SHADER, MIX),
    denoise: gpu.createPass(DENOISE_SHADER),
    meter: gpu.createPass(METER_SHADER),
    shading: gpu.createPass(SHADING_SHADER, MIX),
    resolve: gpu.createPass(RESOLVE_SHADER),
  };
}

/** The buffers of one image, and the steps that refine them. One exists at a time. */
export async function createFrame({gpu, scheduler, passes}, plan) {
  const size = {width: plan.widthPx, height: plan.heightPx};
  const lightingSize = {
    width: size.width / LIGHTING_SCALE,
    height: size.height / LIGHTING_SCALE,
  };
  const guide = gpu.allocateTarget(lightingSize, INTEGER_FORMAT);
  const lighting = gpu.allocateTarget(lightingSize, HALF_FORMAT, 2);
  const denoised = [0, 1].map(() =>
    gpu.allocateTarget(lightingSize, HALF_FORMAT),
  );
  const shading = gpu.allocateTarget(size, HALF_FORMAT, 2);
  const output = gpu.allocateTarget(size, BYTE_FORMAT);
  const sampleCounts = {lighting: 0, shading: 0};

  gpu.setUniforms({
    imageSize: [size.width, size.height],
    guidePoints: guide.texture,
    illuminationGradients: lighting.textures[1],
    diffuseImage: shading.textures[0],
    specularImage: shading.textures[1],
    toneMappingExposure: 1,
  });
  await scheduler.drawTiled(passes.guide, guide);

  async function addSample(name, target, plannedCount) {
    gpu.setUniforms({
      sampleIndex: sampleCounts[name],
      sampleBits: getBitCount(plannedCount),
    });
    passes[name].material.blendAlpha = 1 / (sampleCounts[name] + 1);
    await scheduler.drawTiled(passes[name], target);
    sampleCounts[name]++;
  }

  async function denoiseLighting() {
    const maxStepSize = Math.max(4, lightingSize.width * MAX_STEP_SHARE);
    let source = lighting.textures[0];
    for (let stepSize = 1; stepSize <= maxStepSize; stepSize *= 2) {
      const [target] = denoised.reverse();
      gpu.setUniforms({
        noisyIllumination: source,
        stepSize,
        lightingSampleCount: sampleCounts.lighting,
      });
      await scheduler.drawTiled(passes.denoise, target);
      source = target.texture;
    }
    gpu.setUniforms({denoisedIllumination: source});
  }

  function readMeter() {
    const target = gpu.allocateTarget(METER_SIZE, BYTE_FORMAT);
    gpu.draw(passes.meter, target);
    return gpu.readBytes(target);
  }

  /** Tone-maps the samples so far, and returns the target that holds the image. */
  async function resolveImage() {
    gpu.setUniforms({shadingSampleCount: sampleCounts.shading});
    await scheduler.drawTiled(passes.resolve, output);
    await scheduler.finishBatch();
    return output;
  }

  return {
    plan,
    sampleCounts,
    addLightingSample: () =>
      addSample('lighting', lighting, plan.lightingSampleCount),
    addShadingSample: () =>
      addSample('shading', shading, plan.shadingSampleCount),
    denoiseLighting,
    readMeter,
    resolveImage,
    dispose: () =>
      [guide, lighting, ...denoised, shading, output].forEach(target =>
        target.dispose(),
      ),
  };
}
