import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/serverModule';

/** Software rendering needs seconds even for this. */
const TINY_STILL = {
  minWidthPx: 96,
  maxWidthPx: 96,
  minSampleCount: 4,
  maxSampleCount: 4,
};
const RENDER_TIMEOUT_MS = 120000;

export const WAIT_FOR_RENDER = {timeout: RENDER_TIMEOUT_MS};

/** Taps "Capture image" in the 3D view. */
export async function startCapture(app, stillLimits = TINY_STILL) {
  await app.page.evaluate(
    limits => Object.assign(window.services.graphics.stillLimits, limits),
    stillLimits,
  );
  await app.tap('Capture image');
}

/** Captures a tiny still in the 3D view, and waits until it is saved. */
export async function captureImage(app) {
  await startCapture(app);
  await app.getText('Saved to the gallery').waitFor(WAIT_FOR_RENDER);
}

/** Stores `count` images for a project on the server, a minute apart. */
export async function seedImages({client}, projectId, count) {
  const filePath = path.join(ROOT_DIRECTORY, 'docs/images/still.jpg');
  for (let index = 0; index < count; index++) {
    await client.putImage(projectId, filePath, {
      createdAtMs: Date.now() - index * 60000,
    });
  }
}
