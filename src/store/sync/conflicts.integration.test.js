import {setImmediate} from 'node:timers/promises';
import {Client} from 'pg';
import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {markAsQuoted} from '../../../dev/testing/markAsQuoted';
import {setUpSyncScenarios} from '../../../dev/testing/syncScenario';
import {applyDesignEdit} from '../design/actions';
import {writeRecords} from '../records/actions';
import {
  selectProducts,
  selectProjectRecords,
  selectProjectStatus,
  selectProjectSummaries,
} from '../records/selectors';
import {selectPendingCount} from './selectors';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

const createScenario = setUpSyncScenarios();

test('an edit made during its own push is pushed afterwards', async () => {
  const {deviceA, deviceB, editBath, getBath} = await createScenario();
  deviceA.interceptRequest = async (request, send) => {
    const response = await send();
    if (request.method === 'PUT' && getBath(deviceA).xMm === 100) {
      editBath(deviceA, {xMm: 200});
    }
    return response;
  };

  editBath(deviceA, {xMm: 100});
  await deviceA.sync();
  await deviceB.sync();

  expect([getBath(deviceA).xMm, getBath(deviceB).xMm]).toEqual([200, 200]);
});

test('a pull while an earlier transaction is still open skips no record', async () => {
  const {
    server,
    account,
    deviceA,
    deviceB,
    addDevice,
    editBath,
    editProject,
    getRecords,
  } = await createScenario();
  const deviceC = await addDevice(account);
  const database = new Client(server.databaseUrl);
  await database.connect();
  async function waitForBlockedTransactions(expectedCount) {
    const sql = `select distinct pid from pg_locks where not granted and pid in
      (select pid from pg_locks where database = (select oid from pg_database where datname = current_database()))`;
    while ((await database.query(sql)).rowCount < expectedCount) {
      await setImmediate();
    }
  }

  // A's write takes its timestamp and then waits for the row. B's write starts later.
  await database.query('begin; select 1 from placements for update');
  editBath(deviceA, {xMm: 300});
  await waitForBlockedTransactions(1);
  editProject(deviceB, {notes: 'Later write'});
  await waitForBlockedTransactions(2);
  await deviceC.sync();
  await database.end();
  await Promise.all([deviceA.sync(), deviceB.sync()]);
  await deviceC.sync();

  expect(getRecords(deviceC)).toMatchObject({
    placements: [{xMm: 300}],
    project: {notes: 'Later write'},
  });
});

test('B edits offline at 10:00, A syncs at 10:05, B uploads at 10:10, and A receives it', async () => {
  const {server, deviceA, deviceB, editBath, editProject, getBath} =
    await createScenario();
  deviceB.setIsOnline(false);
  editBath(deviceB, {xMm: 400});

  await server.advanceClock(5 * MINUTE_MS);
  editProject(deviceA, {notes: 'Moves the cursor past 10:00'});
  await deviceA.sync();
  await server.advanceClock(5 * MINUTE_MS);
  await deviceB.reconnect();
  await deviceA.sync();

  expect(getBath(deviceA).xMm).toBe(400);
});

test('an earlier edit loses although it is uploaded last', async () => {
  const {server, deviceA, deviceB, editBath, getBath} = await createScenario();
  deviceB.setIsOnline(false);
  editBath(deviceB, {xMm: 100});
  await server.advanceClock(MINUTE_MS);
  editBath(deviceA, {xMm: 200});
  await deviceA.sync();

  await deviceB.reconnect();

  expect(getBath(deviceB).xMm).toBe(200);
});

test('a design edit leaves the notes that another device wrote', async () => {
  const {deviceA, deviceB, editBath, editProject, getRecords} =
    await createScenario();
  deviceB.setIsOnline(false);
  editProject(deviceA, {notes: 'Key under the mat'});
  await deviceA.sync();
  editBath(deviceB, {xMm: 100});

  await deviceB.reconnect();

  expect(getRecords(deviceB).project.notes).toBe('Key under the mat');
});

test('an offline edit returns a quote issued on another device to draft', async () => {
  const {projectId, deviceA, deviceB, editBath} = await createScenario();
  deviceB.setIsOnline(false);
  editBath(deviceB, {xMm: 100});
  deviceA.dispatch(markAsQuoted(projectId));
  await deviceA.sync();

  await deviceB.reconnect();
  await deviceA.sync();

  expect(deviceA.select(selectProjectStatus, projectId)).toBe('draft');
});

test('returning a quote to draft leaves the discount that another device set', async () => {
  const {server, projectId, deviceA, deviceB, editBath, getRecords} =
    await createScenario();
  deviceA.dispatch(markAsQuoted(projectId));
  await deviceA.sync();
  await deviceB.sync();
  deviceB.setIsOnline(false);
  await server.advanceClock(MINUTE_MS);
  const quote = {...getRecords(deviceA).quote, discountPct: 5};
  deviceA.dispatch(
    applyDesignEdit({projectId, changes: [putRecord('quote', quote)]}),
  );
  await deviceA.sync();
  await server.advanceClock(MINUTE_MS);
  editBath(deviceB, {xMm: 100});

  await deviceB.reconnect();

  expect(getRecords(deviceB).quote.discountPct).toBe(5);
});

describe('after the clock jumps three hours ahead offline', () => {
  test('an edit is restamped, so a later edit elsewhere still wins', async () => {
    const {server, deviceA, deviceB, editBath, getBath} =
      await createScenario();
    deviceB.setIsOnline(false);
    deviceA.setIsOnline(false);
    deviceA.clockSkewMs = 3 * HOUR_MS;
    editBath(deviceA, {xMm: 100});
    await deviceA.reconnect();
    const pendingCount = deviceA.select(selectPendingCount);

    await server.advanceClock(MINUTE_MS);
    editBath(deviceB, {xMm: 200});
    await deviceB.reconnect();
    await deviceA.sync();

    expect(pendingCount).toBe(0);
    expect(getBath(deviceA).xMm).toBe(200);
  });

  test('a quote stays issued although its design is restamped', async () => {
    const {projectId, deviceA, deviceB, editBath} = await createScenario();
    deviceA.setIsOnline(false);
    deviceA.clockSkewMs = 3 * HOUR_MS;
    editBath(deviceA, {xMm: 100});
    deviceA.dispatch(markAsQuoted(projectId));

    await deviceA.reconnect();
    await deviceB.sync();

    expect(deviceB.select(selectProjectStatus, projectId)).toBe('quoted');
  });
});

describe('a project deleted on one device', () => {
  test('disappears from a device that has not edited it', async () => {
    const {projectId, deviceA, deviceB} = await createScenario();

    deviceA.dispatch(writeRecords([removeRecord('project', projectId)]));
    await deviceA.sync();
    await deviceB.sync();

    expect(deviceB.select(selectProjectSummaries)).toEqual([]);
    expect((await deviceB.services.storage.getAllKeys()).join()).not.toContain(
      projectId,
    );
  });

  test('is kept as a copy by a device that edited it offline, which says so', async () => {
    const {projectId, deviceA, deviceB, editBath} = await createScenario();
    deviceB.setIsOnline(false);
    editBath(deviceB, {xMm: 500});
    deviceA.dispatch(writeRecords([removeRecord('project', projectId)]));
    await deviceA.sync();

    await deviceB.reconnect();
    await deviceA.sync();

    const summaries = deviceA.select(selectProjectSummaries);
    expect(summaries).toMatchObject([{roomName: 'Family bathroom (copy)'}]);
    expect(
      deviceA.select(selectProjectRecords, summaries[0].id).placements,
    ).toMatchObject([{xMm: 500}]);
    expect(deviceB.services.notifier.toasts).toMatchObject([
      {text: expect.stringContaining('kept in a copy')},
    ]);
  });
});

test('a placement made offline restores the product that another device deleted', async () => {
  const {deviceA, deviceB, editBath} = await createScenario();
  const ownProduct = {
    ...deviceA.select(selectProducts)[0],
    id: createId(),
    name: 'Own bath',
  };
  deviceA.dispatch(writeRecords([putRecord('product', ownProduct)]));
  await deviceA.sync();
  await deviceB.sync();
  deviceB.setIsOnline(false);
  editBath(deviceB, {productId: ownProduct.id});
  deviceA.dispatch(writeRecords([removeRecord('product', ownProduct.id)]));
  await deviceA.sync();

  await deviceB.reconnect();
  await deviceA.sync();

  expect(deviceA.select(selectProducts)).toContainEqual(
    expect.objectContaining({name: 'Own bath'}),
  );
});
