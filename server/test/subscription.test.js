import {expect, test} from 'vitest';
import {setSubscription} from '../src/index.js';
import {HOUR_MS} from '../src/units.js';
import {buildProject} from './support/builders.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();

const getTimeInHours = hours => new Date(Date.now() + hours * HOUR_MS);

test.each([
  [1, 'active'],
  [-1, 'expired'],
])('a subscription that ends in %i h is %s', async (hours, status) => {
  const expiresAt = getTimeInHours(hours);
  const account = await server.createAccount({
    subscriptionExpiresAt: expiresAt,
  });
  const {body} = await account.http.get('/subscription');
  expect(body).toMatchObject({status, expiresAt: expiresAt.toISOString()});
});

test('an account that never subscribed is expired and cannot write', async () => {
  const account = await server.createAccount({subscriptionExpiresAt: null});
  expect((await account.http.get('/subscription')).body).toMatchObject({
    status: 'expired',
    expiresAt: null,
  });
  await account.putRecord('project', buildProject()).expect(402);
});

test.each([
  [71, 200],
  [73, 402],
])(
  'a write %i h after the end gets status %i',
  async (hours, expectedStatus) => {
    const account = await server.createAccount({
      subscriptionExpiresAt: getTimeInHours(-hours),
    });
    await account.putRecord('project', buildProject()).expect(expectedStatus);
  },
);

test('a write is accepted again after renewal', async () => {
  const account = await server.createAccount({
    subscriptionExpiresAt: getTimeInHours(-80),
  });
  await setSubscription(server.database, account.id, getTimeInHours(1));
  await account.putRecord('project', buildProject()).expect(200);
});

test('an expired account can still read and sign out', async () => {
  const account = await server.createAccount({
    subscriptionExpiresAt: getTimeInHours(-80),
  });
  await account.http.get('/sync').expect(200);
  await account.http.post('/auth/logout').expect(204);
});

test('a client cannot write the subscription', async () => {
  const account = await server.createAccount();
  await account.http
    .put('/subscription')
    .send({expiresAt: '2099-01-01T00:00:00Z'})
    .expect(400);
});
