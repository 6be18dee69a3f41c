import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {resetCodes} from '../src/database/schema/accounts.js';
import {
  createHttpClient,
  PASSWORD,
  useTestServer,
} from './support/testServer.js';

const NEW_PASSWORD = 'a different password';

const server = useTestServer();
let account;
let client;

beforeEach(async () => {
  account = await server.createAccount({password: PASSWORD});
  client = server.createClient();
});

const requestReset = email => client.post('/auth/reset').send({email});

const confirmReset = (code, overrides) =>
  client
    .post('/auth/reset/confirm')
    .send({email: account.email, code, password: NEW_PASSWORD, ...overrides});

const signIn = password =>
  client.post('/auth/login').send({email: account.email, password});

async function requestCode() {
  await requestReset(account.email).expect(204);
  return server.inbox.receiveCode(account.email);
}

test('a mailed code replaces the password', async () => {
  await confirmReset(await requestCode()).expect(200);
  await signIn(NEW_PASSWORD).expect(200);
  await signIn(PASSWORD).expect(401);
});

test('a reset revokes existing tokens and returns a new one', async () => {
  const {body} = await confirmReset(await requestCode());
  await account.http.get('/me').expect(401);
  await client.get('/me').auth(body.token, {type: 'bearer'}).expect(200);
});

test('spaces in the code are ignored', async () => {
  const code = await requestCode();
  await confirmReset(` ${code.slice(0, 4)} ${code.slice(4)}`).expect(200);
});

test('a code works once, also when two requests race', async () => {
  const code = await requestCode();
  const responses = await Promise.all([confirmReset(code), confirmReset(code)]);
  expect(responses.map(({status}) => status).toSorted()).toEqual([200, 400]);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await server.database
    .update(resetCodes)
    .set({expiresAt: new Date(Date.now() - 1)})
    .where(eq(resetCodes.userId, account.id));
  await confirmReset(code).expect(400);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts the right code gets status %i',
  async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    for (let index = 0; index < attemptCount; index++) {
      await confirmReset('wrong').expect(400);
    }
    await confirmReset(code).expect(expectedStatus);
  },
);

test('a new code replaces the previous one', async () => {
  const firstCode = await requestCode();
  await requestCode();
  await confirmReset(firstCode).expect(400);
});

test('a code does not work for another account', async () => {
  const other = await server.createAccount();
  await confirmReset(await requestCode(), {email: other.email}).expect(400);
});

test('a short password is refused without using up the code', async () => {
  const code = await requestCode();
  const {body} = await confirmReset(code, {password: 'short'});
  expect(body.fields).toEqual(['password']);
  await confirmReset(code).expect(200);
});

test('an unknown address gets the same response and no mail', async () => {
  const unknownEmail = `${randomUUID()}@example.com`;
  await requestReset(unknownEmail).expect(204);
  await requestCode();
  expect(server.inbox.hasMessage(unknownEmail)).toBe(false);
});

test('a wrong code and an unknown address are answered alike', async () => {
  await requestCode();
  const wrongCode = await confirmReset('wrong');
  const unknownAddress = await confirmReset('wrong', {
    email: 'nobody@example.com',
  });
  expect(unknownAddress.body).toEqual(wrongCode.body);
});

test('a failing mail server does not change the response', async () => {
  // The inbox offers no STARTTLS, so this delivery fails.
  const {url} = await server.startInstance({
    SMTP_URL: `${server.inbox.url}?requireTLS=true`,
  });
  await createHttpClient(url)
    .post('/auth/reset')
    .send({email: account.email})
    .expect(204);
});

test('the sixth request in an hour is limited, also for an unknown address', async () => {
  const unknownEmail = `${randomUUID()}@example.com`;
  for (let index = 0; index < 5; index++) {
    await requestReset(unknownEmail).expect(204);
  }
  await requestReset(unknownEmail).expect(429);
});

test('a code is stored only as a hash', async () => {
  await requestCode();
  const [{codeHash}] = await server.database
    .select()
    .from(resetCodes)
    .where(eq(resetCodes.userId, account.id));
  expect(codeHash).toMatch(/^\$argon2id\$/);
});

test('logs hold no password, token or code', async () => {
  const code = await requestCode();
  const {body} = await confirmReset(code);
  await signIn(PASSWORD);
  await client
    .post('/auth/login')
    .type('json')
    .send(`{"password": "${NEW_PASSWORD}"`);
  await client.get('/me').auth(body.token, {type: 'bearer'});

  const log = server.logLines.join('');
  expect(log).toContain('/auth/reset/confirm');
  for (const secret of [PASSWORD, NEW_PASSWORD, `"${code}"`, body.token]) {
    expect(log).not.toContain(secret);
  }
});
