import {existsSync} from 'node:fs';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {getImagePath} from '../src/images/fileStore.js';
import {RECORD_TYPES} from '../src/records/recordTypes.js';
import {HOUR_MS} from '../src/units.js';
import {buildDesign, buildProduct} from './support/builders.js';
import {createJpeg} from './support/images.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let account;
let design;

beforeEach(async () => {
  account = await server.createAccount();
  design = await account.putDesign();
});

const deleteAt = (type, id, clientModifiedAt) =>
  account.deleteRecord(type, id, {clientModifiedAt});

describe('tombstones', () => {
  test.each([
    'room',
    'opening',
    'placement',
    'tileArea',
    'quote',
    'renderImage',
  ])('a deleted %s is pulled as a tombstone', async type => {
    await deleteAt(type, design[type].id, 2000).expect(200);
    expect(await account.pullRecord(type, design[type].id)).toEqual({
      id: design[type].id,
      projectId: design.project.id,
      clientModifiedAt: 2000,
      deviceId: 'tablet-a',
      serverCommittedAt: expect.any(Number),
      isDeleted: true,
    });
  });

  test('a later edit beats a tombstone', async () => {
    await deleteAt('placement', design.placement.id, 2000);
    const {body} = await account.putRecord('placement', {
      ...design.placement,
      clientModifiedAt: 3000,
    });
    expect(body.isDeleted).toBe(false);
  });

  test('an earlier edit loses to a tombstone', async () => {
    await deleteAt('placement', design.placement.id, 2000);
    const {body} = await account.putRecord('placement', {
      ...design.placement,
      clientModifiedAt: 1500,
    });
    expect(body.isDeleted).toBe(true);
  });

  test('an earlier deletion is answered with the live record', async () => {
    const {body} = await deleteAt('placement', design.placement.id, 500);
    expect(body).toMatchObject(design.placement);
  });

  test('a deletion that overtakes the creation still wins', async () => {
    const product = buildProduct();
    await deleteAt('product', product.id, 2000);
    const {body} = await account.putRecord('product', product);
    expect(body.isDeleted).toBe(true);
  });

  test('a deletion stamped in the future is refused', async () => {
    const {body} = await deleteAt(
      'placement',
      design.placement.id,
      Date.now() + HOUR_MS,
    );
    expect(body.code).toBe('clockAhead');
  });

  test('a deleted room still accepts its openings', async () => {
    await deleteAt('room', design.room.id, 2000);
    await account
      .putRecord('opening', {...design.opening, clientModifiedAt: 3000})
      .expect(200);
  });

  test('a room deleted before its first write accepts the openings that follow that write', async () => {
    const {project, room, opening} = buildDesign();
    await account.putRecord('project', project);
    await deleteAt('room', room.id, 2000);
    await account.putRecord('room', room);
    await account.putRecord('opening', opening).expect(200);
  });
});

describe('deleting a project', () => {
  test('wins against a later edit', async () => {
    const {body} = await deleteAt('project', design.project.id, 1);
    expect(body.isDeleted).toBe(true);
  });

  test('is idempotent', async () => {
    const first = await deleteAt('project', design.project.id, 2000);
    const second = await deleteAt('project', design.project.id, 3000);
    expect(second.body).toEqual(first.body);
  });

  test.each(['project', 'room', 'placement', 'quote'])(
    'refuses a later offline edit of its %s',
    async type => {
      await deleteAt('project', design.project.id, 2000);
      const {status, body} = await account.putRecord(type, {
        ...design[type],
        clientModifiedAt: 3000,
      });
      expect({status, code: body.code}).toEqual({
        status: 410,
        code: 'projectDeleted',
      });
    },
  );

  test('is pulled as one tombstone', async () => {
    await deleteAt('project', design.project.id, 2000);
    const {changes} = await account.pullPage({since: 0});
    expect(changes.map(({type, record}) => [type, record.isDeleted])).toEqual([
      ['userSettings', false],
      ['product', false],
      ['project', true],
    ]);
  });

  test.each([
    'project',
    'room',
    'opening',
    'placement',
    'tileArea',
    'quote',
    'renderImage',
  ])('erases its %s row', async type => {
    await deleteAt('project', design.project.id, 2000);
    expect(
      await server.database.$count(
        RECORD_TYPES[type].table,
        sql`user_id = ${account.id}`,
      ),
    ).toBe(0);
  });

  test('erases its image files', async () => {
    const {id} = design.renderImage;
    const imagePath = getImagePath(server.config.imageDirectory, {
      userId: account.id,
      id,
    });
    await account.uploadImage(
      `/projects/${design.project.id}/images`,
      id,
      await createJpeg(),
    );
    expect(existsSync(imagePath)).toBe(true);
    await deleteAt('project', design.project.id, 2000);
    expect(existsSync(imagePath)).toBe(false);
  });

  test('leaves other projects alone', async () => {
    const other = await account.putDesign();
    await deleteAt('project', design.project.id, 2000);
    expect(
      await account.pullRecord('placement', other.placement.id),
    ).toMatchObject(other.placement);
  });
});

describe('deleting a product', () => {
  async function deleteUnusedProduct() {
    await deleteAt('placement', design.placement.id, 2000);
    await deleteAt('tileArea', design.tileArea.id, 2000);
    await deleteAt('product', design.product.id, 2000).expect(200);
  }

  test.each(['placement', 'tileArea'])(
    'is refused with the projects that use it after only its %s is deleted',
    async type => {
      await deleteAt(type, design[type].id, 2000);
      const {status, body} = await deleteAt('product', design.product.id, 2000);
      expect(status).toBe(409);
      expect(body).toMatchObject({
        code: 'productInUse',
        projects: [
          {
            id: design.project.id,
            customerName: 'Hartley',
            roomName: 'Family bathroom',
          },
        ],
      });
    },
  );

  test('succeeds once nothing uses it', async () => {
    await deleteUnusedProduct();
    expect(
      (await account.pullRecord('product', design.product.id)).isDeleted,
    ).toBe(true);
  });

  test.each(['placement', 'tileArea'])(
    'is undone by a %s that arrives for it',
    async type => {
      await deleteUnusedProduct();
      const {cursor} = await account.pullPage({since: 0});
      await account
        .putRecord(type, {...design[type], clientModifiedAt: 3000})
        .expect(200);
      const {changes} = await account.pullPage({since: cursor});
      expect(
        changes.find(change => change.type === 'product').record,
      ).toMatchObject({name: design.product.name, isDeleted: false});
    },
  );

  test('loses when it is retried after the product was restored', async () => {
    await deleteUnusedProduct();
    await account.putRecord('placement', {
      ...design.placement,
      clientModifiedAt: 3000,
    });
    const {body} = await deleteAt('product', design.product.id, 2000).expect(
      200,
    );
    expect(body.isDeleted).toBe(false);
  });

  test('is undone by a placement even when the deletion preceded the first write', async () => {
    const product = buildProduct({clientModifiedAt: 0});
    await deleteAt('product', product.id, 2000);
    await account.putRecord('product', product);
    await account.putRecord('placement', {
      ...design.placement,
      productId: product.id,
      clientModifiedAt: 3000,
    });
    expect((await account.pullRecord('product', product.id)).isDeleted).toBe(
      false,
    );
  });
});
