import {File} from 'expo-file-system';
import {GLView} from 'expo-gl';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

const JPEG_QUALITY = 0.92;

const STILL_LIMITS = {
  minWidthPx: 1280,
  maxWidthPx: 2048,
  minSampleCount: 32,
  maxSampleCount: 256,
  targetDurationMs: 60000,
  tileDurationMs: 30,
  pictureIntervalMs: 4000,
};

/**
 * Writes the bound framebuffer to a JPEG in the cache directory. expo-gl needs
 * the framebuffer object and cannot report the bound one, so this copies it.
 */
async function saveSnapshot(gl, {width, height}) {
  const renderbuffer = gl.createRenderbuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(
    gl.DRAW_FRAMEBUFFER,
    gl.COLOR_ATTACHMENT0,
    gl.RENDERBUFFER,
    renderbuffer,
  );
  const corners = [0, 0, width, height];
  gl.blitFramebuffer(...corners, ...corners, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  // takeSnapshotAsync runs only the batches of GL calls that have been closed.
  gl.endFrameEXP();
  try {
    const {uri} = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: {x: 0, y: 0, width, height},
      format: 'jpeg',
      compress: JPEG_QUALITY,
    });
    // On iOS, takeSnapshotAsync resolves even if the disk is full.
    if (!new File(uri).exists) {
      throw new Error(`The snapshot ${uri} was not written`);
    }
    return uri;
  } finally {
    gl.deleteFramebuffer(framebuffer);
    gl.deleteRenderbuffer(renderbuffer);
  }
}

const getKeepAwakeTag = gl => `still-${gl.contextId}`;

/** The screen stays on while the context exists, since a screen lock pauses the still. */
async function createContext() {
  const gl = await GLView.createContextAsync();
  await activateKeepAwakeAsync(getKeepAwakeTag(gl));
  return gl;
}

async function destroyContext(gl) {
  await Promise.all([
    deactivateKeepAwake(getKeepAwakeTag(gl)),
    GLView.destroyContextAsync(gl),
  ]);
}

/** Headless GL contexts for stills. `saveSnapshot` changes the framebuffer binding. */
export function createGraphics() {
  return {
    stillLimits: STILL_LIMITS,
    createContext,
    destroyContext,
    flushCommands: gl => gl.endFrameEXP(),
    saveSnapshot,
    removeSnapshot: uri => new File(uri).delete(),
  };
}
