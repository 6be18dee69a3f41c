import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {createMailer} from '../src/accounts/mailer.js';
import {loadConfig} from '../src/index.js';
import {runScript} from './support/commands.js';
import {createHttpClient, useTestServer} from './support/testServer.js';

const server = useTestServer();

describe('configuration', () => {
  test('a start without variables names every required one', async () => {
    const {exitCode, stderr} = await runScript(['src/main.js']);
    expect(exitCode).toBe(1);
    expect(stderr.match(/^\w+/gm)).toEqual([
      'DATABASE_URL',
      'IMAGE_DIRECTORY',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  test('production is the default, and needs TLS or a declared proxy', () => {
    expect(() =>
      loadConfig({...server.environment, NODE_ENV: '', TLS_PROXY_COUNT: ''}),
    ).toThrow('Production requires TLS');
  });

  test('a certificate needs its key', () => {
    expect(() =>
      loadConfig({...server.environment, TLS_CERT_FILE: 'cert.pem'}),
    ).toThrow('TLS_KEY_FILE');
  });
});

describe('production', () => {
  async function createProxiedClient(protocol) {
    const {url} = await server.startInstance({NODE_ENV: 'production'});
    return createHttpClient(url).set('X-Forwarded-Proto', protocol);
  }

  test('serves HTTPS with its own certificate', async () => {
    const certFile = path.join(server.config.imageDirectory, 'cert.pem');
    const keyFile = path.join(server.config.imageDirectory, 'key.pem');
    const request =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost';
    execFileSync(
      'openssl',
      [...request.split(' '), '-keyout', keyFile, '-out', certFile],
      {stdio: 'pipe'},
    );
    const {url} = await server.startInstance({
      NODE_ENV: 'production',
      TLS_PROXY_COUNT: '',
      TLS_CERT_FILE: certFile,
      TLS_KEY_FILE: keyFile,
    });
    await createHttpClient(url)
      .get('/me')
      .ca(readFileSync(certFile))
      .expect(401);
  });

  test('sends no mail to an SMTP server without TLS', async () => {
    const mailer = createMailer({...server.config, isProduction: true});
    await expect(
      mailer.sendMail({to: 'owner@example.com', text: 'code'}),
    ).rejects.toMatchObject({code: 'ETLS'});
  });

  test('sends HSTS', async () => {
    const client = await createProxiedClient('https');
    await client
      .get('/health')
      .expect('Strict-Transport-Security', /max-age=31536000/);
  });

  test('refuses a request that reached the proxy in cleartext', async () => {
    const client = await createProxiedClient('http');
    const {body} = await client.get('/me').expect(403);
    expect(body.code).toBe('httpsRequired');
  });

  test('answers a cleartext health check', async () => {
    const client = await createProxiedClient('http');
    await client.get('/health').expect(200);
  });
});

describe('CORS', () => {
  const ORIGIN = 'https://preview.example';

  async function getAllowedOrigin(variables) {
    const {url} = await server.startInstance(variables);
    const {headers} = await createHttpClient(url)
      .options('/sync')
      .set('Origin', ORIGIN);
    return headers['access-control-allow-origin'];
  }

  test('no origin is allowed by default', async () => {
    expect(await getAllowedOrigin({})).toBeUndefined();
  });

  test('a listed origin is allowed', async () => {
    expect(
      await getAllowedOrigin({
        CORS_ORIGINS: `https://other.example, ${ORIGIN}`,
      }),
    ).toBe(ORIGIN);
  });
});
