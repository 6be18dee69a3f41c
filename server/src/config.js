import path from 'node:path';
import {z} from 'zod';

const requiredText = z.string({error: 'must be set'});

const urlWithScheme = (protocol, example) =>
  z.url({protocol, error: `must be a URL such as ${example}`});

/** The environment variables that the server and its commands read. */
const VARIABLES = z.object({
  NODE_ENV: z.enum(['production', 'development', 'test']).default('production'),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATABASE_URL: requiredText,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  IMAGE_DIRECTORY: requiredText.transform(value => path.resolve(value)),
  SMTP_URL: urlWithScheme(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: requiredText,
  CORS_ORIGINS: z
    .string()
    .transform(value => value.split(',').map(origin => origin.trim()))
    .default([]),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export class ConfigError extends Error {
  name = 'ConfigError';
}

/**
 * Validates the named variables of `environment`. An empty value counts as unset.
 *
 * @throws {ConfigError} Naming every invalid variable, but no value.
 */
export function readVariables(environment, names) {
  const values = Object.fromEntries(
    names.map(name => [name, environment[name] || undefined]),
  );
  const mask = Object.fromEntries(names.map(name => [name, true]));
  const {data, error} = VARIABLES.pick(mask).safeParse(values);
  if (error) {
    throw new ConfigError(
      error.issues
        .map(issue => `${issue.path[0]}: ${issue.message}`)
        .join('\n'),
    );
  }
  return data;
}

/** Validates everything that `startServer` needs. */
export function loadConfig(environment) {
  const variables = readVariables(environment, Object.keys(VARIABLES.shape));
  const {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile} = variables;
  const isProduction = variables.NODE_ENV === 'production';
  if (Boolean(certFile) !== Boolean(keyFile)) {
    throw new ConfigError(
      'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    );
  }
  if (isProduction && !certFile && variables.TLS_PROXY_COUNT === 0) {
    throw new ConfigError(
      'Production requires TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_COUNT behind a TLS proxy. For local work, set NODE_ENV=development.',
    );
  }
  return {
    isProduction,
    validatesResponses: variables.NODE_ENV === 'test',
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    imageDirectory: variables.IMAGE_DIRECTORY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
    tls: certFile ? {certFile, keyFile} : null,
    tlsProxyCount: variables.TLS_PROXY_COUNT,
  };
}
