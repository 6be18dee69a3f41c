import {chromium} from '@playwright/test';
import {getBrowserOptions} from '../../e2e/support/browser';

const BUNDLE_TIMEOUT_MS = 300000;

/** Returns `callPage(name, argument)`, which runs a function of page.js in `page`. */
export async function loadStillsPage(page, metroUrl) {
  await page.goto(`${metroUrl}/stills.html`, {timeout: BUNDLE_TIMEOUT_MS});
  return (name, argument) =>
    page.evaluate(call => window.stills[call.name](call.argument), {
      name,
      argument,
    });
}

/** Opens stills.html from a running Metro in a new Chromium, and prints its errors. */
export async function openStillsPage(metroUrl) {
  const browser = await chromium.launch(getBrowserOptions());
  const page = await browser.newPage();
  page.on('pageerror', error => console.error(error));
  page.on(
    'console',
    message => message.type() === 'error' && console.error(message.text()),
  );
  return {
    page,
    callPage: await loadStillsPage(page, metroUrl),
    close: () => browser.close(),
  };
}
