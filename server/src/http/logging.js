import pino from 'pino';
import pinoHttp from 'pino-http';
import {unwrapQueryError} from './errors.js';

// Allow-lists: headers, query strings, bodies and query parameters are never logged.
const serializers = {
  req: ({method, originalUrl}) => ({method, path: originalUrl.split('?')[0]}),
  res: ({statusCode}) => ({statusCode}),
  err: error => {
    const {name, code, message, stack} = unwrapQueryError(error);
    return {name, code, message, stack};
  },
};

/** @param {import('pino').DestinationStream} [destination] Standard output by default. */
export function createLogger(level, destination) {
  return pino({level, serializers}, destination);
}

export function createRequestLogger(logger) {
  return pinoHttp({logger, serializers, wrapSerializers: false});
}
