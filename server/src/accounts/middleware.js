import {ApiError} from '../http/ApiError.js';
import {findSessionAccount} from './sessions.js';
import {canWrite} from './subscriptions.js';

export function getBearerToken(request) {
  return (
    /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? null
  );
}

/** Returns middleware that sets `request.account` from the bearer token. */
export function createAuthenticator({database}) {
  return async (request, response, next) => {
    const token = getBearerToken(request);
    request.account =
      token && (await findSessionAccount(database, token, 'app'));
    if (!request.account) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError(
        'unauthorized',
        'The bearer token is missing, revoked or expired',
      );
    }
    next();
  };
}

export function requireWritableAccount(request, response, next) {
  if (
    request.method !== 'GET' &&
    !canWrite(request.account.subscriptionExpiresAt)
  ) {
    throw new ApiError(
      'subscriptionExpired',
      'The subscription and its grace period have ended',
    );
  }
  next();
}
