import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {afterEach, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import YAML from 'yaml';
import {
  buildFinalisedDesign,
  buildUserSettings,
  RECORD_TYPE_NAMES,
} from './support/builders.js';
import {signInToDesktop} from './support/desktop.js';
import {createJpeg} from './support/images.js';
import {readFixture, SHAPES} from './support/priceLists.js';
import {PASSWORD, useTestServer} from './support/testServer.js';

const server = useTestServer();
let owner;
let design;
let uploadId;
let expectedOwnerState;
let other;

const uploadPriceList = account =>
  account.http
    .post('/price-lists')
    .type('application/octet-stream')
    .send(readFixture('clean.csv'));

async function readOwnerState() {
  return {
    changes: (await owner.pullPage({since: 0})).changes,
    image: (
      await owner.http.get(`/images/${design.renderImage.id}`).expect(200)
    ).body,
  };
}

beforeAll(async () => {
  owner = await server.createAccount();
  design = await owner.putDesign(buildFinalisedDesign());
  await owner.uploadImage(
    `/projects/${design.project.id}/images`,
    design.renderImage.id,
    await createJpeg(),
  );
  ({uploadId} = (await uploadPriceList(owner)).body);
  expectedOwnerState = await readOwnerState();
});

beforeEach(async () => {
  other = await server.createAccount({
    password: PASSWORD,
    subscriptionExpiresAt: new Date('2099-01-01'),
  });
});

// Every test also asserts that the owner's records and image are unchanged.
afterEach(async () => {
  expect(await readOwnerState()).toEqual(expectedOwnerState);
});

async function expectMissingParent(request, field) {
  expect((await request).body).toMatchObject({
    code: 'parentNotFound',
    fields: [field],
  });
}

/** A write with the owner's id creates a separate record, and cannot use the owner's parents. */
async function checkPut(type) {
  const ownDesign = await other.putDesign();
  for (const field of ['projectId', 'roomId', 'productId'].filter(
    name => name in design[type],
  )) {
    await expectMissingParent(
      other.putRecord(type, {
        ...ownDesign[type],
        id: randomUUID(),
        [field]: design[type][field],
      }),
      field,
    );
  }
  await other.putDesign(
    Object.fromEntries(
      Object.entries(design).map(([name, record]) => [
        name,
        {...record, clientModifiedAt: 1},
      ]),
    ),
  );
  const {body} = await other.putRecord(type, {
    ...design[type],
    clientModifiedAt: 2,
  });
  expect(body.clientModifiedAt).toBe(2);
  await other
    .putRecord(type, {...design[type], clientModifiedAt: Date.now()})
    .expect(200);
}

/** A deletion reveals nothing: an earlier stamp would otherwise return the stored record. */
async function checkDelete(type) {
  for (const clientModifiedAt of [1, Date.now()]) {
    const {body} = await other.deleteRecord(type, design[type].id, {
      clientModifiedAt,
    });
    expect(body).toMatchObject({isDeleted: true, projectId: null});
  }
}

async function checkPriceListOperation(operation) {
  const runOperation = body =>
    other.http
      .post(`/price-lists/${operation}`)
      .send({...body, shapes: SHAPES});
  await runOperation({uploadId}).expect(404);
  // The file holds the code and supplier of the owner's product.
  const {body} = await runOperation((await uploadPriceList(other)).body);
  expect(body.counts ?? body).toMatchObject({added: 4, updated: 0});
}

const capitalize = text => text[0].toUpperCase() + text.slice(1);

const CHECKS_BY_OPERATION = {
  ...Object.fromEntries(
    RECORD_TYPE_NAMES.flatMap(type => [
      [`put${capitalize(type)}`, () => checkPut(type)],
      [`delete${capitalize(type)}`, () => checkDelete(type)],
    ]),
  ),
  signOut: () => other.http.post('/auth/logout').expect(204),
  getUser: async () =>
    expect((await other.http.get('/me')).body).toMatchObject({
      id: other.id,
      settings: {id: other.id},
    }),
  putUserSettings: () =>
    other.putRecord('userSettings', buildUserSettings(owner.id)).expect(400),
  getSubscription: async () =>
    expect((await other.http.get('/subscription')).body.expiresAt).toBe(
      '2099-01-01T00:00:00.000Z',
    ),
  getChanges: async () =>
    expect(
      (await other.pullPage({since: 0})).changes.map(({record}) => record.id),
    ).toEqual([other.id]),
  getImageFile: () =>
    other.http.get(`/images/${design.renderImage.id}`).expect(404),
  async uploadRenderImage() {
    const jpeg = await createJpeg({background: 'red'});
    await expectMissingParent(
      other.uploadImage(
        `/projects/${design.project.id}/images`,
        randomUUID(),
        jpeg,
      ),
      'projectId',
    );
    const {project} = await other.putDesign();
    await other
      .uploadImage(
        `/projects/${project.id}/images`,
        design.renderImage.id,
        jpeg,
      )
      .expect(200);
  },
  uploadTexture: async () =>
    expectMissingParent(
      other.uploadImage(
        `/products/${design.product.id}/texture`,
        randomUUID(),
        await createJpeg(),
      ),
      'productId',
    ),
  async uploadPriceList() {
    for (let index = 0; index < 4; index++) {
      await uploadPriceList(other);
    }
    await owner.http
      .post('/price-lists/preview')
      .send({uploadId, shapes: SHAPES})
      .expect(200);
  },
  previewPriceList: () => checkPriceListOperation('preview'),
  importPriceList: () => checkPriceListOperation('import'),
};

describe('API', () => {
  const {paths} = YAML.parse(
    readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'),
  );
  // A new operation fails here until it has a check.
  const protectedOperationIds = Object.values(paths)
    .flatMap(Object.values)
    .filter(({operationId, security}) => operationId && !security)
    .map(({operationId}) => operationId);

  test.each(protectedOperationIds)(
    '%s neither reads nor changes another account',
    operationId => CHECKS_BY_OPERATION[operationId](),
  );

  test.each([
    ['a read', client => client.get('/sync')],
    [
      'a write',
      client =>
        client.put(`/projects/${design.project.id}`).send(design.project),
    ],
    ['an image', client => client.get(`/images/${design.renderImage.id}`)],
    ['a price list', client => uploadPriceList({http: client})],
  ])('%s needs a token', (description, sendRequest) =>
    sendRequest(server.createClient()).expect(401),
  );
});

describe('desktop', () => {
  const PATHS = [
    'projects/:project/quote',
    'projects/:project/orders/1',
    'projects/:project/orders/1/csv',
    'images/:image',
  ];
  const resolvePath = path =>
    `/desktop/${path.replace(':project', design.project.id).replace(':image', design.renderImage.id)}`;

  test.each(PATHS)('%s of another account is not found', async path => {
    const browser = await signInToDesktop(server, other);
    await browser.get(resolvePath(path)).expect(404);
  });

  test.each(['', ...PATHS])('"/%s" needs a session', path =>
    server
      .createClient()
      .get(resolvePath(path))
      .expect('Location', '/desktop/sign-in'),
  );

  test("the list omits another account's projects", async () => {
    const browser = await signInToDesktop(server, other);
    expect((await browser.get('/desktop')).text).toContain(
      'Nothing to print yet',
    );
  });
});
