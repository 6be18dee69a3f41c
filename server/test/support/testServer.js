import {randomInt, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll, beforeAll, inject, onTestFinished} from 'vitest';
import {createSession} from '../../src/accounts/sessions.js';
import {createLogger} from '../../src/http/logging.js';
import {
  closeDatabase,
  createAccount,
  loadConfig,
  openDatabase,
  startServer,
} from '../../src/index.js';
import {DAY_MS} from '../../src/units.js';
import {createDeviceClient} from './deviceClient.js';
import {startMailInbox} from './mailInbox.js';

export const PASSWORD = 'correct horse battery';

/** A client with its own forwarded address, so that tests do not share rate limits. */
export function createHttpClient(
  url,
  ipAddress = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
) {
  return supertest.agent(url).set('X-Forwarded-For', ipAddress);
}

/** Runs a server, an SMTP inbox and a database pool for the current test file. */
export function useTestServer() {
  const testServer = {
    logLines: [],

    createClient: () => createHttpClient(testServer.url),

    /** Creates a subscribed account and a signed-in device client for it. */
    async createAccount(options) {
      const account = await createAccount(testServer.database, {
        email: `${randomUUID()}@example.com`,
        subscriptionExpiresAt: new Date(Date.now() + 30 * DAY_MS),
        ...options,
      });
      const token = await createSession(testServer.database, account.id, 'app');
      const http = testServer.createClient().auth(token, {type: 'bearer'});
      return {...account, token, ...createDeviceClient(http)};
    },

    /** Starts a second instance on the same database, for the current test. */
    async startInstance(variables) {
      const instance = await startServer(
        loadConfig({...testServer.environment, ...variables}),
      );
      onTestFinished(instance.close);
      return instance;
    },
  };
  let server;

  beforeAll(async () => {
    testServer.inbox = await startMailInbox();
    testServer.environment = {
      NODE_ENV: 'test',
      PORT: '0',
      DATABASE_URL: inject('databaseUrl'),
      DATABASE_POOL_SIZE: '5',
      IMAGE_DIRECTORY: await mkdtemp(
        path.join(os.tmpdir(), '.plumbline-images-'),
      ),
      SMTP_URL: testServer.inbox.url,
      MAIL_FROM: 'plumbline@example.com',
      TLS_PROXY_COUNT: '1',
      LOG_LEVEL: 'silent',
    };
    testServer.config = loadConfig(testServer.environment);
    testServer.database = openDatabase(testServer.config.databaseUrl, {
      poolSize: 3,
    });
    const logger = createLogger('debug', {
      write: line => testServer.logLines.push(line),
    });
    server = await startServer(testServer.config, logger);
    testServer.url = server.url;
  });

  afterAll(async () => {
    await server.close();
    await testServer.inbox.close();
    await closeDatabase(testServer.database);
    await rm(testServer.config.imageDirectory, {recursive: true});
  });

  return testServer;
}
