import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    // Tests mock no module, so the files of one worker can share their imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
    // Each worker opens its own pool; this keeps a run within PostgreSQL's default limit.
    maxWorkers: 3,
  },
});
