import {once} from 'node:events';
import {mkdir, readFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import {createMailer} from './accounts/mailer.js';
import {createApp} from './app.js';
import {closeDatabase, openDatabase} from './database/connection.js';
import {createLogger} from './http/logging.js';
import {scheduleMaintenance} from './maintenance.js';
import {createPriceListWorkers} from './priceLists/workerPool.js';

// Longer than the 60 s idle timeout of common load balancers.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function createHttpServer(app, tls) {
  const options = {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS};
  if (!tls) {
    return http.createServer(options, app);
  }
  const cert = await readFile(tls.certFile);
  const key = await readFile(tls.keyFile);
  return https.createServer({...options, cert, key}, app);
}

/** Stops accepting connections and waits for the requests in progress. */
async function drainHttpServer(httpServer) {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  httpServer.close();
  await once(httpServer, 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Starts one instance on a migrated database.
 *
 * @param {object} config From `loadConfig`.
 * @returns {Promise<{url: string, port: number, close: () => Promise<void>}>}
 */
export async function startServer(
  config,
  logger = createLogger(config.logLevel),
) {
  await mkdir(config.imageDirectory, {recursive: true});
  const database = openDatabase(config.databaseUrl, {
    poolSize: config.databasePoolSize,
    logger,
  });
  const mailer = createMailer(config);
  const priceListWorkers = createPriceListWorkers(config);
  const app = createApp({config, database, logger, mailer, priceListWorkers});

  const httpServer = await createHttpServer(app, config.tls);
  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const stopMaintenance = scheduleMaintenance({config, database, logger});

  const {port} = httpServer.address();
  const url = `${config.tls ? 'https' : 'http'}://localhost:${port}`;
  logger.info({url}, 'Server listening');

  async function close() {
    await drainHttpServer(httpServer);
    await stopMaintenance();
    await priceListWorkers.close();
    await mailer.close();
    await closeDatabase(database);
    logger.info('Server stopped');
  }

  return {url, port, close};
}
