import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {MEGABYTE} from '../../src/units.js';
import {buildProduct, buildUserSettings} from '../support/builders.js';
import {readFixture, SHAPES} from '../support/priceLists.js';
import {createHttpClient, useTestServer} from '../support/testServer.js';

const CLEAN_FILE = readFixture('clean.csv');

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

const upload = content =>
  account.http
    .post('/price-lists')
    .type('application/octet-stream')
    .send(Buffer.from(content));

async function runOperation(operation, content, options) {
  const {body} = await upload(content).expect(201);
  return account.http
    .post(`/price-lists/${operation}`)
    .send({...body, shapes: SHAPES, options});
}

async function pullProducts(since = 0) {
  const {changes} = await account.pullPage({since});
  return changes
    .filter(({type}) => type === 'product')
    .map(({record}) => record);
}

test('a preview writes nothing', async () => {
  const {body} = await runOperation('preview', CLEAN_FILE);
  expect(body.counts.added).toBe(4);
  expect(await pullProducts()).toEqual([]);
});

test('imported products reach devices through sync', async () => {
  await runOperation('import', readFixture('tiles-with-errors.csv'), {
    supplier: 'Tile Depot',
  });
  expect(await pullProducts()).toMatchObject([
    {
      code: 'TL-LS66',
      supplier: 'Tile Depot',
      unitPrice: 51.3,
      tileWidthMm: 600,
      tileHeightMm: 600,
      depthMm: 9,
      tilesPerBox: 3,
    },
    {code: 'TL-MT21', unitPrice: null},
  ]);
});

test("a preview's options can be sent back", async () => {
  const {body: first} = await runOperation(
    'preview',
    readFixture('semicolon-windows-1252.csv'),
  );
  const {body: second} = await runOperation(
    'preview',
    readFixture('semicolon-windows-1252.csv'),
    first.options,
  );
  expect(second).toEqual(first);
});

test('a repeated import changes nothing', async () => {
  await runOperation('import', CLEAN_FILE);
  const {cursor} = await account.pullPage({since: 0});
  const {body} = await runOperation('import', CLEAN_FILE);
  expect(body).toEqual({added: 0, updated: 0, unchanged: 4, skipped: 0});
  expect(await pullProducts(cursor)).toEqual([]);
});

test("next year's list updates the price and keeps the photo, shape and name", async () => {
  const product = buildProduct({
    name: 'My bath',
    shapeId: 'bathFreestanding',
    textureUrl: `/images/${randomUUID()}`,
    clientModifiedAt: Date.now() + 60_000,
  });
  await account.putRecord('product', product);
  await runOperation('import', CLEAN_FILE);
  expect(await account.pullRecord('product', product.id)).toMatchObject({
    ...product,
    unitPrice: 329,
    clientModifiedAt: product.clientModifiedAt + 1,
    deviceId: 'server',
  });
});

test('a deleted product is added again, not updated', async () => {
  const product = buildProduct();
  await account.putRecord('product', product);
  await account.deleteRecord('product', product.id);
  expect((await runOperation('import', CLEAN_FILE)).body.added).toBe(4);
});

test('an import with an open question writes nothing', async () => {
  const {body} = await runOperation(
    'import',
    'Code;Name;Price\nA1;Bath;10\nA2;Bath;1,250',
  );
  expect(body).toMatchObject({
    code: 'priceListHasQuestions',
    fields: ['options.decimalSeparator'],
  });
  expect(await pullProducts()).toEqual([]);
});

test("the account's tax rate is the default", async () => {
  await account.putRecord(
    'userSettings',
    buildUserSettings(account.id, {defaultTaxRate: 25}),
  );
  const {body} = await runOperation(
    'preview',
    'Code,Name,Price inc VAT\nA1,Bath,125',
  );
  expect(body.added[0].unitPrice).toBe(100);
});

test('another instance can preview the upload', async () => {
  const {body} = await upload(CLEAN_FILE);
  const {url} = await server.startInstance();
  await createHttpClient(url)
    .post('/price-lists/preview')
    .auth(account.token, {type: 'bearer'})
    .send({...body, shapes: SHAPES})
    .expect(200);
});

test('an unreadable file is answered with its row', async () => {
  const {status, body} = await runOperation(
    'preview',
    'Code,Name,Price\nA1,"Bath,10',
  );
  expect({status, ...body}).toMatchObject({
    status: 422,
    code: 'priceListUnreadable',
    rowNumber: 2,
  });
});

test('an empty file is answered as empty', async () => {
  expect((await upload('')).body.code).toBe('priceListEmpty');
});

test('a file over 20 MB is refused', async () => {
  await upload(Buffer.alloc(20 * MEGABYTE + 1)).expect(413);
});

test('only the three latest uploads are kept', async () => {
  const {body} = await upload(CLEAN_FILE);
  for (let index = 0; index < 3; index++) {
    await upload(CLEAN_FILE);
  }
  await account.http
    .post('/price-lists/preview')
    .send({...body, shapes: SHAPES})
    .expect(404);
});

test('shapes must cover every category', async () => {
  const {body} = await upload(CLEAN_FILE);
  await account.http
    .post('/price-lists/preview')
    .send({...body, shapes: SHAPES.slice(0, 2)})
    .expect(400);
});
