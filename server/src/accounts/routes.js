import {Router} from 'express';
import {ApiError} from '../http/ApiError.js';
import {getSettings} from '../records/settings.js';
import {getBearerToken} from './middleware.js';
import {confirmPasswordReset, requestPasswordReset} from './passwordReset.js';
import {createRateLimits} from './rateLimits.js';
import {findSessionAccount, revokeSession, signIn} from './sessions.js';
import {describeSubscription} from './subscriptions.js';

async function describeUser(database, {id, email}) {
  return {id, email, settings: await getSettings(database, id)};
}

async function describeSession(database, token) {
  const account = await findSessionAccount(database, token, 'app');
  return {
    token,
    user: await describeUser(database, account),
    subscription: describeSubscription(account.subscriptionExpiresAt),
  };
}

/** The routes that need no token. */
export function createSignInRouter(dependencies) {
  const {database} = dependencies;
  const rateLimits = createRateLimits(database);
  const router = Router();

  router.post(
    '/auth/login',
    rateLimits.limitSignIn,
    async (request, response) => {
      const token = await signIn(database, request.body, 'app');
      if (!token) {
        throw new ApiError(
          'invalidCredentials',
          'email and password match no account',
        );
      }
      await rateLimits.recordSuccessfulSignIn(request);
      response.json(await describeSession(database, token));
    },
  );

  router.post(
    '/auth/reset',
    rateLimits.limitResetRequest,
    async (request, response) => {
      await requestPasswordReset(dependencies, request.body.email);
      response.status(204).end();
    },
  );

  router.post(
    '/auth/reset/confirm',
    rateLimits.limitResetConfirmation,
    async (request, response) => {
      const token = await confirmPasswordReset(database, request.body);
      if (!token) {
        throw new ApiError(
          'invalidResetCode',
          'code is wrong, used, expired or out of attempts',
        );
      }
      await rateLimits.recordSuccessfulSignIn(request);
      response.json(await describeSession(database, token));
    },
  );

  return router;
}

/** The routes that need a token but no subscription. */
export function createAccountRouter({database}) {
  const router = Router();

  router.post('/auth/logout', async (request, response) => {
    await revokeSession(database, getBearerToken(request));
    response.status(204).end();
  });

  router.get('/me', async (request, response) => {
    response.json(await describeUser(database, request.account));
  });

  router.get('/subscription', (request, response) => {
    response.json(describeSubscription(request.account.subscriptionExpiresAt));
  });

  return router;
}
