import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';
import {ApiError} from './ApiError.js';

const UNIQUE_VIOLATION = '23505';
const CHECK_VIOLATION = '23514';
const DATA_EXCEPTION_CLASS = '22';

/** Drizzle's wrapper quotes the query's parameters, which must reach no log or response. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Rejections that a retry cannot fix get a 4xx status, so that a device stops resending. */
function convertDatabaseError({code, constraint, message}) {
  if (code === UNIQUE_VIOLATION && constraint.endsWith('_one_per_project')) {
    return new ApiError('recordConflict', message);
  }
  if (code === CHECK_VIOLATION || code.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError('invalidRequest', message);
  }
  return null;
}

/** Converts the errors of Express, its body parsers and the OpenAPI validator. */
function convertClientError({status, message, errors}) {
  if (status === 404) {
    return new ApiError('notFound', 'No such route or file');
  }
  if (status === 413) {
    return new ApiError('payloadTooLarge', message);
  }
  const fields = errors?.map(({path}) => path.split('/').slice(2).join('.'));
  return new ApiError('invalidRequest', message, {fields});
}

/** Returns the ApiError that answers `thrownError`, and logs an unexpected one. */
export function resolveError(thrownError, request) {
  const error = unwrapQueryError(thrownError);
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status >= 400 && error.status < 500) {
    return convertClientError(error);
  }
  const rejection =
    error instanceof pg.DatabaseError && convertDatabaseError(error);
  if (rejection) {
    return rejection;
  }
  request.log.error({err: error}, 'Request failed');
  return new ApiError('internalError', 'Internal server error');
}

export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = resolveError(error, request);
  response.status(apiError.status).json(apiError.toJSON());
}
