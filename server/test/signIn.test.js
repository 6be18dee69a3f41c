import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {sessions, users} from '../src/database/schema/accounts.js';
import {DAY_MS} from '../src/units.js';
import {
  createHttpClient,
  PASSWORD,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount({
    password: PASSWORD,
    companyName: 'Harbour Bathrooms',
  });
});

function signIn(credentials, client = server.createClient()) {
  return client
    .post('/auth/login')
    .send({email: account.email, password: PASSWORD, ...credentials});
}

function setSessionExpiry(expiresAt) {
  return server.database
    .update(sessions)
    .set({expiresAt})
    .where(eq(sessions.userId, account.id));
}

describe('sign-in', () => {
  test('returns the user, the subscription and a working token', async () => {
    const {body} = await signIn().expect(200);
    expect(body).toMatchObject({
      user: {
        id: account.id,
        email: account.email,
        settings: {companyName: 'Harbour Bathrooms'},
      },
      subscription: {status: 'active'},
    });
    await server
      .createClient()
      .get('/me')
      .auth(body.token, {type: 'bearer'})
      .expect(200);
  });

  test('ignores case and surrounding spaces in the e-mail address', async () => {
    await signIn({email: `  ${account.email.toUpperCase()} `}).expect(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await signIn({password: 'wrong'}).expect(401);
    const unknownAddress = await signIn({email: 'nobody@example.com'}).expect(
      401,
    );
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('is refused for an account without a password', async () => {
    const {email} = await server.createAccount();
    await signIn({email}).expect(401);
  });

  test('accepts a password whose accents are composed differently', async () => {
    const password = 'crème brûlée';
    const {email} = await server.createAccount({
      password: password.normalize('NFC'),
    });
    await signIn({email, password: password.normalize('NFD')}).expect(200);
  });
});

describe('tokens', () => {
  test('sign-out revokes only its own token', async () => {
    const {body} = await signIn();
    await account.http.post('/auth/logout').expect(204);
    await account.http.get('/me').expect(401);
    await server
      .createClient()
      .get('/me')
      .auth(body.token, {type: 'bearer'})
      .expect(200);
  });

  test('an expired token is unauthorized', async () => {
    await setSessionExpiry(new Date(Date.now() - 1));
    const {body} = await account.http.get('/me').expect(401);
    expect(body.code).toBe('unauthorized');
  });

  test('use extends a token', async () => {
    await setSessionExpiry(new Date(Date.now() + DAY_MS));
    await account.http.get('/me');
    const [session] = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, account.id));
    expect(session.expiresAt.getTime()).toBeGreaterThan(
      Date.now() + 59 * DAY_MS,
    );
  });

  test('a token is stored only as a hash', async () => {
    const rows = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, account.id));
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(account.token);
  });

  test('a password is stored as an Argon2id hash', async () => {
    const [user] = await server.database
      .select()
      .from(users)
      .where(eq(users.id, account.id));
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('rate limits', () => {
  async function failSignIns(count, url = server.url) {
    for (let index = 0; index < count; index++) {
      await signIn({password: 'wrong'}, createHttpClient(url)).expect(401);
    }
  }

  test('ten failures across two instances lock the account', async () => {
    const second = await server.startInstance();
    await failSignIns(5);
    await failSignIns(5, second.url);
    const {body, headers} = await signIn().expect(429);
    expect(body).toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: Number(headers['retry-after']),
    });
  });

  test('a success clears the failures', async () => {
    await failSignIns(9);
    await signIn().expect(200);
    await failSignIns(2);
  });

  test('a password reset unlocks the account', async () => {
    await failSignIns(10);
    await server
      .createClient()
      .post('/auth/reset')
      .send({email: account.email});
    const code = await server.inbox.receiveCode(account.email);
    await server
      .createClient()
      .post('/auth/reset/confirm')
      .send({email: account.email, code, password: PASSWORD});
    await signIn().expect(200);
  });

  test('one IP address is limited to 100 failures', async () => {
    const client = server.createClient();
    for (let index = 0; index < 100; index++) {
      await signIn({password: 'wrong'}, client);
    }
    const other = await server.createAccount({password: PASSWORD});
    await signIn({email: other.email}, client).expect(429);
  });
});
