import {reportGlError} from '../graphics/restrictWebGl';

const JPEG_QUALITY = 0.92;

/** A software renderer is far slower than a tablet, so the minimum is lower. */
const PREVIEW_STILL_LIMITS = {
  minWidthPx: 480,
  maxWidthPx: 2048,
  minSampleCount: 16,
  maxSampleCount: 256,
  targetDurationMs: 60000,
  tileDurationMs: 30,
  pictureIntervalMs: 4000,
};

async function saveSnapshot(gl, {width, height}) {
  const imageData = new ImageData(width, height);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, imageData.data);
  const bitmap = await createImageBitmap(imageData, {
    imageOrientation: 'flipY',
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return URL.createObjectURL(blob);
}

/** The graphics service on a browser's WebGL. Snapshots are blob: URIs. */
export function createBrowserGraphics(stillLimits = {}) {
  return {
    stillLimits: {...PREVIEW_STILL_LIMITS, ...stillLimits},
    createContext: async () => new OffscreenCanvas(1, 1).getContext('webgl2'),
    async destroyContext(gl) {
      reportGlError(gl);
      gl.getExtension('WEBGL_lose_context')?.loseContext();
    },
    flushCommands: gl => gl.flush(),
    saveSnapshot,
    removeSnapshot: uri => URL.revokeObjectURL(uri),
  };
}
