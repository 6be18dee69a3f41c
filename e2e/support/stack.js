import {spawn} from 'node:child_process';
import {once} from 'node:events';
import axios from 'axios';
import waitOn from 'wait-on';
import {getAddresses} from '../../dev/stack/addresses';
import {dropDatabase, getDatabaseUrl} from '../../dev/stack/database';
import {ROOT_DIRECTORY} from '../../dev/stack/serverModule';

const START_TIMEOUT_MS = 600000;

// With USE_DEV_STACK=1, tests use a running `npm run dev` instead of their own stack.
const usesDevStack = process.env.USE_DEV_STACK === '1';
const portOffset = usesDevStack ? Number(process.env.PORT_OFFSET ?? 0) : 100;

export const TEST_STACK = {
  ...getAddresses(portOffset),
  databaseUrl: getDatabaseUrl(usesDevStack ? null : 'plumbline_e2e'),
};

async function buildPreviewBundle() {
  await waitOn({
    resources: [`tcp:localhost:${TEST_STACK.ports.metro}`],
    timeout: START_TIMEOUT_MS,
  });
  const {status, data} = await axios.get(
    `${TEST_STACK.metroUrl}/dev/preview.bundle?platform=web&dev=true&lazy=false`,
    {validateStatus: null},
  );
  if (status !== 200) {
    throw new Error(
      `The preview bundle failed with status ${status}: ${data.message}`,
    );
  }
}

/** Runs `npm run dev` on a new database and separate ports. Resolves to a function that stops it. */
export async function startTestStack() {
  if (usesDevStack) {
    await buildPreviewBundle();
    return async () => {};
  }
  await dropDatabase(TEST_STACK.databaseUrl);
  const stackProcess = spawn(
    process.execPath,
    ['-r', './dev/registerBabel.js', 'dev/start.js'],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: TEST_STACK.databaseUrl,
        PORT_OFFSET: String(portOffset),
        EXPO_PUBLIC_API_URL: undefined,
      },
    },
  );
  const exitPromise = once(stackProcess, 'exit');
  process.on('exit', () => stackProcess.kill());
  const exitCode = await Promise.race([
    buildPreviewBundle(),
    exitPromise.then(([code]) => code),
  ]);
  if (exitCode !== undefined) {
    throw new Error(
      `dev/start.js exited with code ${exitCode} before the preview was ready`,
    );
  }
  return async () => {
    stackProcess.kill();
    await exitPromise;
    await dropDatabase(TEST_STACK.databaseUrl);
  };
}
