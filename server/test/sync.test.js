import {beforeEach, expect, test} from 'vitest';
import {lockAccount} from '../src/records/accountClock.js';
import {RECORD_TYPES} from '../src/records/recordTypes.js';
import {saveRecord} from '../src/records/storage.js';
import {MINUTE_MS} from '../src/units.js';
import {buildProduct, buildProject} from './support/builders.js';
import {useTestServer} from './support/testServer.js';
import {holdTransaction} from './support/transactions.js';

const server = useTestServer();
let account;
let cursor;

beforeEach(async () => {
  account = await server.createAccount();
  ({cursor} = await account.pullPage({since: 0}));
});

const getIds = page => page.changes.map(change => change.record.id);

test('a new account has only its default settings', async () => {
  const {changes} = await account.pullPage({});
  expect(changes).toEqual([
    {
      type: 'userSettings',
      record: expect.objectContaining({
        id: account.id,
        currency: 'GBP',
        defaultTaxRate: 20,
        clientModifiedAt: 0,
      }),
    },
  ]);
});

test('a pull without changes returns the same cursor', async () => {
  expect(await account.pullPage({since: cursor})).toMatchObject({
    changes: [],
    cursor,
    hasMore: false,
  });
});

test('pages return every record once, in commit order', async () => {
  const products = Array.from({length: 4}, () => buildProduct());
  for (const product of products) {
    await account.putRecord('product', product);
  }
  const first = await account.pullPage({since: cursor, limit: 2});
  const second = await account.pullPage({since: first.cursor, limit: 2});
  expect([...getIds(first), ...getIds(second)]).toEqual(
    products.map(({id}) => id),
  );
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test('a losing write is not pulled again', async () => {
  const project = buildProject();
  const {body} = await account.putRecord('project', project);
  await account.putRecord('project', {...project, clientModifiedAt: 1});
  expect(
    getIds(await account.pullPage({since: body.serverCommittedAt})),
  ).toEqual([]);
});

test('an offline edit is pulled although it is stamped before the last sync', async () => {
  const project = buildProject({
    deviceId: 'tablet-b',
    clientModifiedAt: Date.now() - 10 * MINUTE_MS,
  });
  await account.putRecord('project', project);
  expect(getIds(await account.pullPage({since: cursor}))).toEqual([project.id]);
});

test('a pull during an open transaction skips neither its record nor a later write', async () => {
  const earlier = buildProject();
  const later = buildProject();
  const transaction = await holdTransaction(
    server.database,
    async connection => {
      const serverCommittedAt = await lockAccount(connection, account.id);
      await saveRecord(connection, account.id, RECORD_TYPES.project, {
        ...earlier,
        serverCommittedAt,
      });
    },
  );
  const laterWrite = account.putRecord('project', later).then();
  await transaction.waitUntilBlocking();

  const pageDuring = await account.pullPage({since: cursor});
  await transaction.commit();
  await laterWrite;
  const pageAfter = await account.pullPage({since: pageDuring.cursor});

  expect([getIds(pageDuring), getIds(pageAfter)]).toEqual([
    [],
    [earlier.id, later.id],
  ]);
});

test("an open transaction does not delay another account's write", async () => {
  const other = await server.createAccount();
  const transaction = await holdTransaction(server.database, connection =>
    lockAccount(connection, account.id),
  );
  await other.putRecord('project', buildProject()).expect(200);
  await transaction.commit();
});

test('a device that pulls during concurrent writes receives all of them', async () => {
  const products = Array.from({length: 80}, () => buildProduct());
  let isWriting = true;
  const writes = Promise.all(
    products.map(product => account.putRecord('product', product).expect(200)),
  ).finally(() => {
    isWriting = false;
  });

  const pulledIds = [];
  async function pullChanges() {
    const page = await account.pullPage({since: cursor});
    pulledIds.push(...getIds(page));
    cursor = page.cursor;
  }
  while (isWriting) {
    await pullChanges();
  }
  await writes;
  await pullChanges();

  expect(pulledIds.toSorted()).toEqual(products.map(({id}) => id).toSorted());
});
