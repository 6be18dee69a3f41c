import {beforeEach, expect, test} from 'vitest';
import {postSignInForm, signInToDesktop} from './support/desktop.js';
import {PASSWORD, useTestServer} from './support/testServer.js';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount({password: PASSWORD});
});

test('the cookie is Secure, HttpOnly and SameSite', async () => {
  const {headers} = await postSignInForm(server, {email: account.email});
  expect(headers['set-cookie'][0]).toMatch(/; HttpOnly; Secure; SameSite=Lax$/);
});

test('a wrong password shows a message and keeps the address', async () => {
  const {text} = await postSignInForm(server, {
    email: account.email,
    password: 'wrong',
  }).expect(401);
  expect(text).toContain('don’t match');
  expect(text).toContain(`value="${account.email}"`);
});

test('a form without an address shows a message', async () => {
  expect((await postSignInForm(server, {}).expect(400)).text).toContain(
    'Enter your e-mail address',
  );
});

test("failures share the app's rate limit", async () => {
  for (let index = 0; index < 10; index++) {
    await server
      .createClient()
      .post('/auth/login')
      .send({email: account.email, password: 'wrong'});
  }
  expect(
    (await postSignInForm(server, {email: account.email}).expect(429)).text,
  ).toContain('Too many attempts');
});

test('a form from another site is refused', async () => {
  await postSignInForm(server, {email: account.email})
    .set('Sec-Fetch-Site', 'cross-site')
    .expect(400);
});

test('sign-out revokes the cookie', async () => {
  const browser = await signInToDesktop(server, account);
  await browser.post('/desktop/sign-out').expect(303);
  await browser.get('/desktop').expect('Location', '/desktop/sign-in');
});

test('a password reset revokes the cookie', async () => {
  const browser = await signInToDesktop(server, account);
  await server.createClient().post('/auth/reset').send({email: account.email});
  const code = await server.inbox.receiveCode(account.email);
  await server
    .createClient()
    .post('/auth/reset/confirm')
    .send({email: account.email, code, password: PASSWORD});
  await browser.get('/desktop').expect('Location', '/desktop/sign-in');
});

test("the cookie's token does not work in the API", async () => {
  const {headers} = await postSignInForm(server, {email: account.email});
  const [, token] = /=([^;]+)/.exec(headers['set-cookie'][0]);
  await server
    .createClient()
    .get('/me')
    .auth(token, {type: 'bearer'})
    .expect(401);
});

test('an expired account can still sign in to print', async () => {
  const expired = await server.createAccount({
    password: PASSWORD,
    subscriptionExpiresAt: new Date(0),
  });
  const browser = await signInToDesktop(server, expired);
  await browser.get('/desktop').expect(200);
});

test('every asset of the sign-in page loads without a session', async () => {
  const client = server.createClient();
  const {text} = await client.get('/desktop/sign-in');
  const paths = text.match(/\/desktop\/assets\/[^"]+/g);
  expect(paths.length).toBeGreaterThan(0);
  await Promise.all(paths.map(path => client.get(path).expect(200)));
});
