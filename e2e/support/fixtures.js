import {test as baseTest, expect} from '@playwright/test';
import {createTestAccount} from './accounts';
import {createAppDriver} from './appDriver';

export {expect};

// Longer than any of the app's transitions.
const ANIMATION_SETTLE_MS = 400;

export const test = baseTest.extend({
  /** A new account, so that tests share no data. */
  account: async ({}, provide) => provide(await createTestAccount()),

  /** The app's driver. The test fails if the app logs an error. */
  app: async ({page}, provide) => {
    const app = await createAppDriver(page);
    await provide(app);
    expect(app.errors).toEqual([]);
  },

  /** The driver of a second browser profile, which shares no storage with `app`. */
  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    const app = await createAppDriver(await context.newPage());
    await provide(app);
    await context.close();
    expect(app.errors).toEqual([]);
  },

  /** Writes output/screenshots/<window size>/<name>.png. */
  saveScreenshot: async ({page}, provide, testInfo) =>
    provide(async name => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `output/screenshots/${testInfo.project.name}/${name}.png`,
      });
    }),
});
