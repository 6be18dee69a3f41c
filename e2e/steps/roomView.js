import {expect} from '@playwright/test';

// Software rendering on a slow machine needs this long for the shadows.
const REFINE_TIMEOUT_MS = 120000;

export function getRoomPicture(app) {
  return app.getByRole('img', '3D view of the room');
}

/** Waits until the 3D view has drawn its final frame for the current camera and design. */
export async function waitForRoomPicture(app) {
  await app.page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
  await expect(getRoomPicture(app)).toHaveAttribute('aria-busy', 'false', {
    timeout: REFINE_TIMEOUT_MS,
  });
}

export async function openRoomView(app) {
  await app.openView('3D view');
  await waitForRoomPicture(app);
}
