const STEP_COUNT = 12;
const RELEASE_DELAY_MS = 150;

/** Returns a locator's centre, or a point unchanged. */
export async function getPoint(target) {
  if (!target.boundingBox) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await target.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

function interpolatePoint({from, to}, fraction, easeX) {
  return {
    x: from.x + (to.x - from.x) * easeX(fraction),
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Moves one finger along each of `paths` (`[{from, to}]`) at once, with real touch events. `easeX` curves the paths. */
export async function moveTouches(
  page,
  paths,
  {beforeRelease, easeX = fraction => fraction} = {},
) {
  const session = await page.context().newCDPSession(page);
  async function sendTouches(type, fraction) {
    const touchPoints = paths.map((path, id) => ({
      id,
      ...interpolatePoint(path, fraction, easeX),
    }));
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await sendTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouches('touchMove', step / STEP_COUNT);
  }
  // A release in motion is a fling, after which Chromium can discard the next tap.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
