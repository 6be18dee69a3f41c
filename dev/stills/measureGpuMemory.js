import {RenderStoppedError} from 'scene/pathTracer/createTurnGate';
import {renderStill} from 'scene/pathTracer/renderStill';
import {createBrowserGraphics} from '../fakes/createBrowserGraphics';
import {createFakeAppState} from '../fakes/deviceState';
import {buildScene} from './traceDesign';

const BYTES_PER_TEXEL = {
  RGBA8: 4,
  SRGB8_ALPHA8: 4,
  RGBA16F: 8,
  RGBA32F: 16,
  RGBA32UI: 16,
};
const MIPMAP_OVERHEAD = 4 / 3;

/** Counts the bytes of the textures that exist in `gl`, and returns `getPeakBytes`. */
function trackTextureMemory(gl) {
  const bytesByTexture = new Map();
  const texturesByBinding = new Map();
  let activeUnit = gl.TEXTURE0;
  let peakBytes = 0;

  function observeCalls(name, listener) {
    const original = gl[name].bind(gl);
    gl[name] = (...args) => {
      listener(...args);
      return original(...args);
    };
  }

  function recordStorage(target, format, texelCount) {
    const formatName =
      Object.keys(BYTES_PER_TEXEL).find(name => gl[name] === format) ?? 'RGBA8';
    // The array of surface textures is the only one with mipmaps.
    const overhead = target === gl.TEXTURE_2D_ARRAY ? MIPMAP_OVERHEAD : 1;
    bytesByTexture.set(
      texturesByBinding.get(`${activeUnit} ${target}`),
      texelCount * overhead * BYTES_PER_TEXEL[formatName],
    );
    peakBytes = Math.max(
      peakBytes,
      [...bytesByTexture.values()].reduce((sum, bytes) => sum + bytes),
    );
  }

  observeCalls('activeTexture', unit => (activeUnit = unit));
  observeCalls('bindTexture', (target, texture) =>
    texturesByBinding.set(`${activeUnit} ${target}`, texture),
  );
  observeCalls('deleteTexture', texture => bytesByTexture.delete(texture));
  for (const name of ['texImage2D', 'texStorage2D']) {
    observeCalls(name, (target, _, format, width, height) =>
      recordStorage(target, format, width * height),
    );
  }
  for (const name of ['texImage3D', 'texStorage3D']) {
    observeCalls(name, (target, _, format, width, height, depth) =>
      recordStorage(target, format, width * height * depth),
    );
  }
  return () => peakBytes;
}

/** The peak GPU memory of a full-size still, in bytes. Stops once its buffers exist. */
export async function measureGpuMemory(sceneOptions) {
  const graphics = createBrowserGraphics({
    targetDurationMs: Number.MAX_SAFE_INTEGER,
  });
  const gl = await graphics.createContext();
  const getPeakBytes = trackTextureMemory(gl);
  const controller = new AbortController();
  await renderStill({
    ...buildScene(sceneOptions),
    graphics: {...graphics, createContext: async () => gl},
    appState: createFakeAppState(),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  }).catch(error => {
    if (!(error instanceof RenderStoppedError)) {
      throw error;
    }
  });
  // On a device, saving a snapshot copies the image once more.
  const snapshotBytes =
    graphics.stillLimits.maxWidthPx ** 2 * (3 / 4) * BYTES_PER_TEXEL.RGBA8;
  return getPeakBytes() + snapshotBytes;
}
