require('./dev/registerBabel');
const {defineConfig} = require('@playwright/test');
const {getBrowserOptions} = require('./e2e/support/browser');
const {TEST_STACK} = require('./e2e/support/stack');

const WINDOW_SIZES = {
  tablet: {width: 1180, height: 820},
  portrait: {width: 820, height: 1180},
  phone: {width: 390, height: 844},
};

module.exports = defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'output/e2e',
  // Playwright's own compiler does not resolve the app's aliases or assets; @babel/register does.
  build: {external: ['**/*.js']},
  timeout: 180000,
  expect: {timeout: 20000},
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.js',
  use: {
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    baseURL: TEST_STACK.metroUrl,
    launchOptions: getBrowserOptions(),
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: {viewport: WINDOW_SIZES.tablet},
    },
    ...Object.entries(WINDOW_SIZES).map(([name, viewport]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: {viewport},
    })),
  ],
});
