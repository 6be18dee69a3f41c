import express, {Router} from 'express';
import {z} from 'zod';
import {createRateLimits} from '../accounts/rateLimits.js';
import {
  findSessionAccount,
  revokeSession,
  signIn,
} from '../accounts/sessions.js';
import {ApiError} from '../http/ApiError.js';
import {resolveError} from '../http/errors.js';
import {renderPage} from './render.js';

const COOKIE_NAME = '__Host-plumbline';
const COOKIE_OPTIONS = {secure: true, httpOnly: true, sameSite: 'lax'};

const SIGN_IN_FORM = z.object({
  email: z.string().trim().min(1).max(254),
  password: z.string().min(1).max(128),
});

const SIGN_IN_MESSAGES = {
  invalidRequest: () => 'Enter your e-mail address and password.',
  invalidCredentials: () =>
    'That e-mail address and password don’t match. Check them and try again.',
  rateLimited: ({retryAfterSeconds}) =>
    `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min, or reset your password on your tablet.`,
};

function getSessionToken(request) {
  // cookie-parser turns a value that starts with "j:" into an object.
  return String(request.cookies[COOKIE_NAME] ?? '');
}

/** SameSite protects a session; this also keeps another site from starting one. */
function rejectCrossOriginForm(request, response, next) {
  if (['cross-site', 'same-site'].includes(request.get('Sec-Fetch-Site'))) {
    throw new ApiError(
      'invalidRequest',
      'The form was posted from another origin',
    );
  }
  next();
}

function validateSignInForm(request, response, next) {
  if (!SIGN_IN_FORM.safeParse(request.body).success) {
    throw new ApiError('invalidRequest', 'email and password are required');
  }
  next();
}

// Express recognises an error handler by its four parameters.
function showSignInError(error, request, response, next) {
  const apiError = resolveError(error, request);
  const getMessage = SIGN_IN_MESSAGES[apiError.code];
  if (!getMessage) {
    next(apiError);
    return;
  }
  response.status(apiError.status);
  renderPage(response, 'signIn', {
    email: String(request.body?.email ?? ''),
    error: getMessage(apiError.details),
  });
}

/** Serves sign-in and sign-out, and sets `request.account` for the routes that follow it. */
export function createSignInRouter({database}) {
  const rateLimits = createRateLimits(database);
  const router = Router();

  router.get('/sign-in', (request, response) =>
    renderPage(response, 'signIn', {email: ''}),
  );

  router.post(
    '/sign-in',
    rejectCrossOriginForm,
    express.urlencoded({limit: '4kb'}),
    validateSignInForm,
    rateLimits.limitSignIn,
    async (request, response) => {
      const token = await signIn(database, request.body, 'desktop');
      if (!token) {
        throw new ApiError(
          'invalidCredentials',
          'email and password match no account',
        );
      }
      await rateLimits.recordSuccessfulSignIn(request);
      response
        .cookie(COOKIE_NAME, token, COOKIE_OPTIONS)
        .redirect(303, '/desktop');
    },
    showSignInError,
  );

  router.post('/sign-out', rejectCrossOriginForm, async (request, response) => {
    await revokeSession(database, getSessionToken(request));
    response
      .clearCookie(COOKIE_NAME, COOKIE_OPTIONS)
      .redirect(303, '/desktop/sign-in');
  });

  router.use(async (request, response, next) => {
    request.account = await findSessionAccount(
      database,
      getSessionToken(request),
      'desktop',
    );
    if (request.account) {
      next();
    } else {
      response.redirect('/desktop/sign-in');
    }
  });

  return router;
}
