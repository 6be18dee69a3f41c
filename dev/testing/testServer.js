import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../stack/database';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Starts the real server in a child process, on a new database and with a clock that tests can advance. */
export async function startTestServer() {
  const databaseUrl = getDatabaseUrl(
    `plumbline_test_${randomUUID().slice(0, 8)}`,
  );
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'plumbline-'));
  await createDatabaseIfMissing(databaseUrl);
  const child = fork(path.join(__dirname, 'testServerProcess.mjs'), {
    execArgv: [],
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      IMAGE_DIRECTORY: imageDirectory,
      LOG_LEVEL: 'warn',
      MAIL_FROM: 'plumbline@example.com',
      NODE_ENV: 'test',
      PORT: '0',
      SMTP_URL: 'smtp://localhost:1025',
    },
  });
  const exitPromise = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exitPromise]);
    if (!child.connected) {
      throw new Error(`The test server exited with code ${child.exitCode}`);
    }
    return message;
  }

  function runCommand(command, parameters) {
    child.send({command, parameters});
    return receiveMessage();
  }

  const {port} = await receiveMessage();
  let clockOffsetMs = 0;
  let clockChange = null;
  const now = () => Date.now() + clockOffsetMs;

  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    now,
    /** Resolves when the server and `now` agree again after advanceClock. */
    waitForClock: () => clockChange,
    advanceClock(durationMs) {
      const offsetMs = clockOffsetMs + durationMs;
      clockChange = runCommand('setClockOffset', {offsetMs}).then(() => {
        clockOffsetMs = offsetMs;
      });
      return clockChange;
    },
    /** Returns `{id, email, password}` of a new, subscribed account. */
    async createAccount() {
      const id = randomUUID();
      const account = {id, email: `${id}@example.com`, password: randomUUID()};
      await runCommand('createAccount', {
        ...account,
        expiresAtMs: now() + YEAR_MS,
      });
      return account;
    },
    setSubscription: (account, expiresAtMs) =>
      runCommand('setSubscription', {userId: account.id, expiresAtMs}),
    async stop() {
      child.disconnect();
      await exitPromise;
      await dropDatabase(databaseUrl);
      await rm(imageDirectory, {recursive: true});
    },
  };
}
