import {AxiosError} from 'axios';
import {createApi} from 'api/endpoints';
import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {setUpSyncScenarios} from '../../../dev/testing/syncScenario';
import {
  createNetworkError,
  requestSession,
} from '../../../dev/testing/testDevice';
import {discardRejectedRecords, writeRecords} from '../records/actions';
import {selectProducts, selectProjectSummaries} from '../records/selectors';
import {
  selectIsTokenExpired,
  selectSessionPhase,
  selectToken,
} from '../session/selectors';
import {renewToken} from '../session/slice';
import {
  selectPendingCount,
  selectRejectedVersions,
  selectSyncStatus,
} from './selectors';

const HOUR_MS = 60 * 60 * 1000;
const INVALID_ROTATION = 45;

const createScenario = setUpSyncScenarios();

function createResponseError(status, data = '') {
  return new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, {}, null, {
    status,
    data,
  });
}

describe('a rejected record', () => {
  test('is listed with its reason and does not block the rest', async () => {
    const {deviceA, deviceB, editBath, editProject, getRecords} =
      await createScenario();

    editBath(deviceA, {rotation: INVALID_ROTATION});
    editProject(deviceA, {notes: 'Still syncs'});
    await deviceA.sync();
    await deviceB.sync();

    expect(deviceA.select(selectRejectedVersions)).toMatchObject([
      {type: 'placement', rejection: {code: 'invalidRequest'}},
    ]);
    expect(getRecords(deviceB).project.notes).toBe('Still syncs');
  });

  test('is replaced by the latest server version when it is discarded', async () => {
    const {deviceA, deviceB, editBath, getBath} = await createScenario();
    editBath(deviceA, {rotation: INVALID_ROTATION});
    editBath(deviceB, {xMm: 250});
    await deviceB.sync();
    await deviceA.sync();

    deviceA.dispatch(
      discardRejectedRecords(deviceA.select(selectRejectedVersions)),
    );

    expect(getBath(deviceA)).toMatchObject({rotation: 0, xMm: 250});
  });

  test('takes the records that waited for it along once it is corrected', async () => {
    const {deviceA, editBath} = await createScenario();
    const product = {...deviceA.select(selectProducts)[0], id: createId()};
    deviceA.dispatch(
      writeRecords([putRecord('product', {...product, widthMm: 0})]),
    );
    editBath(deviceA, {productId: product.id});
    await deviceA.sync();
    const rejectedCount = deviceA.select(selectRejectedVersions).length;

    deviceA.dispatch(writeRecords([putRecord('product', product)]));
    await deviceA.sync();

    expect(rejectedCount).toBe(2);
    expect(deviceA.select(selectSyncStatus)).toBe('synced');
  });

  test('names the projects that use a product whose deletion was refused', async () => {
    const {deviceA, getBath} = await createScenario();

    deviceA.dispatch(
      writeRecords([removeRecord('product', getBath(deviceA).productId)]),
    );
    await deviceA.sync();

    expect(deviceA.select(selectRejectedVersions)).toMatchObject([
      {
        rejection: {
          code: 'productInUse',
          projects: [{customerName: 'Hartley'}],
        },
      },
    ]);
  });
});

test.each([401, 402, 404, 408, 429, 500, 503])(
  'status %i keeps the record pending',
  async status => {
    const {deviceA, editBath} = await createScenario();
    deviceA.interceptRequest = () =>
      Promise.reject(createResponseError(status));

    editBath(deviceA, {xMm: 100});
    await deviceA.sync();

    expect(deviceA.select(selectPendingCount)).toBe(1);
  },
);

test('a server fault on one record keeps it pending and does not block the rest', async () => {
  const {deviceA, deviceB, editBath, editProject, getBath} =
    await createScenario();
  deviceA.interceptRequest = (request, send) =>
    request.path.startsWith('/projects/')
      ? Promise.reject(createResponseError(500, {code: 'internalError'}))
      : send();

  editProject(deviceA, {notes: 'Fails'});
  editBath(deviceA, {xMm: 100});
  await deviceA.sync();
  await deviceB.sync();

  expect(deviceA.select(selectPendingCount)).toBe(1);
  expect(getBath(deviceB).xMm).toBe(100);
});

test('the sign-in page of a captive portal is not taken for an acknowledgement', async () => {
  const {deviceA, editBath} = await createScenario();
  deviceA.interceptRequest = () => ({
    status: 200,
    headers: {'content-type': 'text/html'},
    data: '<h1>Guest Wi-Fi</h1>',
  });

  editBath(deviceA, {xMm: 100});
  await deviceA.sync();

  expect(deviceA.select(selectPendingCount)).toBe(1);
});

test('a write whose response was lost is acknowledged by the retry', async () => {
  const {deviceA, editBath, getBath} = await createScenario();
  deviceA.interceptRequest = async (request, send) => {
    await send();
    throw createNetworkError();
  };
  editBath(deviceA, {xMm: 100});
  await deviceA.sync();

  deviceA.interceptRequest = (request, send) => send();
  await deviceA.sync();

  expect(deviceA.select(selectSyncStatus)).toBe('synced');
  expect(getBath(deviceA).xMm).toBe(100);
});

test('a pull causes no write to the server', async () => {
  const {deviceA, deviceB, editBath} = await createScenario();
  const methods = new Set();
  deviceB.interceptRequest = (request, send) => {
    methods.add(request.method);
    return send();
  };

  editBath(deviceA, {xMm: 100});
  await deviceA.sync();
  await deviceB.sync();
  await deviceB.sync();

  expect([...methods]).toEqual(['GET']);
});

test('an account switch hides pending records, and they upload when their owner returns', async () => {
  const {server, account, deviceA, deviceB, editBath, getBath} =
    await createScenario();
  deviceA.setIsOnline(false);
  editBath(deviceA, {xMm: 600});
  await deviceA.signOut();
  deviceA.setIsOnline(true);

  await deviceA.signIn(
    await requestSession(server, await server.createAccount()),
  );
  const otherAccountView = [
    deviceA.select(selectProjectSummaries),
    deviceA.select(selectPendingCount),
  ];
  await deviceA.signOut();
  await deviceA.signIn(await requestSession(server, account));
  await deviceB.sync();

  expect(otherAccountView).toEqual([[], 0]);
  expect(getBath(deviceB).xMm).toBe(600);
});

test('an expired token keeps local work, which uploads with the next token', async () => {
  const {server, account, deviceA, deviceB, editBath, getBath} =
    await createScenario();
  await createApi({
    apiUrl: server.url,
    token: deviceA.select(selectToken),
  }).signOut();
  editBath(deviceA, {xMm: 700});
  await deviceA.sync();
  const wasTokenExpired = deviceA.select(selectIsTokenExpired);

  deviceA.dispatch(renewToken((await requestSession(server, account)).token));
  await deviceA.sync();
  await deviceB.sync();

  expect(wasTokenExpired).toBe(true);
  expect(getBath(deviceB).xMm).toBe(700);
});

test('edits refused for an ended subscription upload after renewal', async () => {
  const {server, account, deviceA, deviceB, editBath, getBath} =
    await createScenario();
  deviceA.setIsOnline(false);
  editBath(deviceA, {xMm: 800});
  await server.setSubscription(account, server.now() - 80 * HOUR_MS);
  await deviceA.reconnect();
  const endedState = [
    deviceA.select(selectSessionPhase),
    deviceA.select(selectPendingCount),
  ];

  await server.setSubscription(account, server.now() + 1000 * HOUR_MS);
  await deviceA.sync();
  await deviceB.sync();

  expect(endedState).toEqual(['gated', 1]);
  expect(getBath(deviceB).xMm).toBe(800);
});
