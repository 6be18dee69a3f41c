import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {MINUTE_MS} from '../src/units.js';
import {
  buildDesign,
  buildFinalisedDesign,
  buildProduct,
  buildProject,
  buildUserSettings,
  RECORD_TYPE_NAMES,
} from './support/builders.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

const asStored = record => ({
  ...record,
  serverCommittedAt: expect.any(Number),
  isDeleted: false,
});

describe('storage', () => {
  test.each(RECORD_TYPE_NAMES)(
    'a %s is pulled exactly as it was written',
    async type => {
      const design = await account.putDesign(buildFinalisedDesign());
      expect(await account.pullRecord(type, design[type].id)).toEqual(
        asStored(design[type]),
      );
    },
  );

  test('settings written by PUT /me are returned by GET /me', async () => {
    const settings = buildUserSettings(account.id);
    await account.putRecord('userSettings', settings).expect(200);
    const {body} = await account.http.get('/me');
    expect(body.settings).toEqual(asStored(settings));
  });

  test('an absent optional field replaces the stored value with null', async () => {
    const {siteRef, ...project} = buildProject();
    await account.putRecord('project', {...project, siteRef});
    const {body} = await account.putRecord('project', {
      ...project,
      clientModifiedAt: 2000,
    });
    expect(body.siteRef).toBeNull();
  });

  test('a pulled record can be sent back with its server fields', async () => {
    const {body: stored} = await account.putRecord('project', buildProject());
    await account
      .putRecord('project', {...stored, clientModifiedAt: 2000})
      .expect(200);
  });

  test('an opening may name a wall that the room lacks', async () => {
    const {opening} = await account.putDesign();
    await account
      .putRecord('opening', {
        ...opening,
        wallId: randomUUID(),
        clientModifiedAt: 2000,
      })
      .expect(200);
  });
});

describe('last write wins', () => {
  async function putTwice(firstStamp, secondStamp) {
    const project = buildProject();
    await account.putRecord('project', {
      ...project,
      ...firstStamp,
      notes: 'first',
    });
    return (
      await account.putRecord('project', {
        ...project,
        ...secondStamp,
        notes: 'second',
      })
    ).body;
  }

  test('a later write replaces the stored version', async () => {
    expect(
      (await putTwice({clientModifiedAt: 1}, {clientModifiedAt: 2})).notes,
    ).toBe('second');
  });

  test('an earlier write is answered with the stored version', async () => {
    expect(
      (await putTwice({clientModifiedAt: 2}, {clientModifiedAt: 1})).notes,
    ).toBe('first');
  });

  test('the greater device id wins a tie, in either order', async () => {
    expect((await putTwice({deviceId: 'a'}, {deviceId: 'b'})).deviceId).toBe(
      'b',
    );
    expect((await putTwice({deviceId: 'b'}, {deviceId: 'a'})).deviceId).toBe(
      'b',
    );
  });

  test('a repeated write changes nothing', async () => {
    const project = buildProject();
    const first = await account.putRecord('project', project);
    const second = await account.putRecord('project', project);
    expect(second.body).toEqual(first.body);
  });

  test('an unedited generic product does not overwrite a price', async () => {
    const product = buildProduct({unitPrice: 99});
    await account.putRecord('product', product);
    const {body} = await account.putRecord('product', {
      ...product,
      unitPrice: null,
      clientModifiedAt: 0,
    });
    expect(body.unitPrice).toBe(99);
  });

  test('concurrent writes leave the latest one', async () => {
    const project = buildProject();
    const stamps = [5, 9, 1, 7, 3, 8, 2];
    await Promise.all(
      stamps.map(clientModifiedAt =>
        account
          .putRecord('project', {...project, clientModifiedAt})
          .expect(200),
      ),
    );
    expect(
      (await account.pullRecord('project', project.id)).clientModifiedAt,
    ).toBe(9);
  });

  test('a stamp over five minutes ahead is answered with the server time', async () => {
    const {status, body} = await account.putRecord(
      'project',
      buildProject({clientModifiedAt: Date.now() + 10 * MINUTE_MS}),
    );
    expect(status).toBe(409);
    expect(body).toMatchObject({
      code: 'clockAhead',
      serverTime: expect.any(Number),
    });
  });

  test('a stamp four minutes ahead is accepted', async () => {
    await account
      .putRecord(
        'project',
        buildProject({clientModifiedAt: Date.now() + 4 * MINUTE_MS}),
      )
      .expect(200);
  });
});

describe('rejections', () => {
  test.each([
    ['an overlong name', {name: 'x'.repeat(201)}],
    ['an unknown property', {weightKg: 30}],
    ['a negative price', {unitPrice: -1}],
    ['a price with three decimals', {unitPrice: 1.005}],
    ['a NUL character', {name: 'Bath\u0000'}],
    ['a fractional size', {widthMm: 1700.5}],
  ])(
    'a product with %s is an invalid request',
    async (description, overrides) => {
      const {status, body} = await account.putRecord(
        'product',
        buildProduct(overrides),
      );
      expect({status, code: body.code}).toEqual({
        status: 400,
        code: 'invalidRequest',
      });
    },
  );

  test('a schema violation names its field', async () => {
    const {room} = buildDesign();
    room.walls[1].lengthMm = 299;
    const {body} = await account.putRecord('room', room);
    expect(body.fields).toEqual(['walls.1.lengthMm']);
  });

  test('an obstacle needs its three dimensions', async () => {
    const {placement} = await account.putDesign();
    await account
      .putRecord('placement', {
        ...placement,
        productId: null,
        clientModifiedAt: 2000,
      })
      .expect(400);
  });

  test('the id in the body must equal the id in the path', async () => {
    await account.http
      .put(`/projects/${randomUUID()}`)
      .send(buildProject())
      .expect(400);
  });

  test('malformed JSON is an invalid request', async () => {
    await account.http
      .put(`/projects/${randomUUID()}`)
      .type('json')
      .send('{"id":')
      .expect(400);
  });

  test('a body over 1 MB is refused', async () => {
    const {body} = await account.putRecord(
      'project',
      buildProject({notes: 'x'.repeat(1_100_000)}),
    );
    expect(body.code).toBe('payloadTooLarge');
  });

  test('a room that arrives before its project names the missing parent', async () => {
    const {body} = await account.putRecord('room', buildDesign().room);
    expect(body).toMatchObject({code: 'parentNotFound', fields: ['projectId']});
  });

  test("a placement cannot use another project's room", async () => {
    const first = await account.putDesign();
    const second = await account.putDesign();
    const {body} = await account.putRecord('placement', {
      ...first.placement,
      roomId: second.room.id,
    });
    expect(body).toMatchObject({code: 'parentNotFound', fields: ['roomId']});
  });

  test('a record cannot move to another project', async () => {
    const first = await account.putDesign();
    const second = await account.putDesign();
    const {body} = await account.putRecord('renderImage', {
      ...first.renderImage,
      projectId: second.project.id,
      clientModifiedAt: 2000,
    });
    expect(body.code).toBe('recordConflict');
  });

  test.each(['room', 'quote'])(
    'a project cannot have a second %s',
    async type => {
      const design = await account.putDesign();
      const {body} = await account.putRecord(type, {
        ...design[type],
        id: randomUUID(),
      });
      expect(body.code).toBe('recordConflict');
    },
  );
});
