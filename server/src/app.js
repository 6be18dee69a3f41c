import {fileURLToPath} from 'node:url';
import cors from 'cors';
import {sql} from 'drizzle-orm';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import {
  createAuthenticator,
  requireWritableAccount,
} from './accounts/middleware.js';
import {createAccountRouter, createSignInRouter} from './accounts/routes.js';
import {createDesktopRouter} from './desktop/routes.js';
import {ApiError} from './http/ApiError.js';
import {sendError} from './http/errors.js';
import {createRequestLogger} from './http/logging.js';
import {createImageRouter} from './images/routes.js';
import {createPriceListRouter} from './priceLists/routes.js';
import {createRecordRouter} from './records/routes.js';
import {MEGABYTE} from './units.js';

const API_DOCUMENT_PATH = fileURLToPath(
  new URL('../openapi.yaml', import.meta.url),
);
const MAXIMUM_JSON_BYTES = MEGABYTE;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function requireHttps(request, response, next) {
  // Load balancers probe the instance directly, without TLS.
  if (!request.secure && request.path !== '/health') {
    throw new ApiError(
      'httpsRequired',
      'This server accepts only HTTPS requests',
    );
  }
  next();
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function createHealthCheck({database}) {
  return async (request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      request.log.error({err: error}, 'Health check failed');
      throw new ApiError('serviceUnavailable', 'The database is unreachable');
    }
    response.json({status: 'ok'});
  };
}

/**
 * @param {object} dependencies `config`, `database`, `logger`, `mailer` and
 *   `priceListWorkers`; see `startServer`.
 */
export function createApp(dependencies) {
  const {config, logger} = dependencies;
  const app = express();
  app.set('trust proxy', config.tlsProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      strictTransportSecurity: config.isProduction,
      contentSecurityPolicy: {
        directives: {
          styleSrc: ["'self'"],
          fontSrc: ["'self'"],
          upgradeInsecureRequests: config.isProduction ? [] : null,
        },
      },
    }),
  );
  if (config.isProduction) {
    app.use(requireHttps);
  }
  app.use(disableCaching);

  app.get('/', (request, response) => response.redirect('/desktop'));
  app.use('/desktop', createDesktopRouter(dependencies));

  app.use(
    cors({origin: config.corsOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS}),
  );
  app.get('/health', createHealthCheck(dependencies));
  app.use(express.json({limit: MAXIMUM_JSON_BYTES}));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: API_DOCUMENT_PATH,
      validateResponses: config.validatesResponses,
      validateSecurity: false,
      fileUploader: false,
    }),
  );
  app.use(createSignInRouter(dependencies));

  // Every route below needs a token, and every write below needs a subscription.
  app.use(createAuthenticator(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(requireWritableAccount);
  app.use(createRecordRouter(dependencies));
  app.use(createImageRouter(dependencies));
  app.use(createPriceListRouter(dependencies));

  app.use(sendError);
  return app;
}
