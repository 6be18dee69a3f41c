import fc from 'fast-check';
import {createApi} from 'api/endpoints';
import {discardRejectedRecords, writeRecords} from 'store/records/actions';
import {getContent} from 'store/records/documents';
import {
  selectPendingVersions,
  selectRejectedVersions,
} from 'store/sync/selectors';
import {createProject, WEIGHTED_EDITS} from './syncSimulationEdits';
import {
  createNetworkError,
  launchTestDevice,
  requestSession,
} from './testDevice';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-5 * HOUR_MS, 0, 3 * HOUR_MS];
const STEP_COUNT = 50;
// Far above the error of a device's clock offset, so that the order of steps is the order of stamps.
const STEP_DURATION_MS = 30000;
const LOST_REQUEST_PCT = 5;
const LOST_RESPONSE_PCT = 10;
const RANDOM_VALUE_COUNT = 2000;

const EDITS = WEIGHTED_EDITS.flatMap(([edit, weight]) =>
  Array(weight).fill(edit),
);

function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), {
    seed,
    numRuns: RANDOM_VALUE_COUNT,
  });
  let index = 0;
  const nextInteger = limit => values[index++ % values.length] % limit;
  return {nextInteger, pick: items => items[nextInteger(items.length)]};
}

function createUnreliableNetwork(random) {
  return async (request, send) => {
    const roll = random.nextInteger(100);
    if (roll < LOST_REQUEST_PCT) {
      throw createNetworkError();
    }
    const response = await send();
    if (roll < LOST_REQUEST_PCT + LOST_RESPONSE_PCT) {
      throw createNetworkError();
    }
    return response;
  };
}

/** Dispatches an edit, and appends the versions that it wrote to `writes`. */
async function applyEdit(device, action, writes) {
  const earlierRecords = new Set(
    device.select(selectPendingVersions).map(version => version.record),
  );
  device.dispatch(action);
  // A product that is stored only because a placement uses it is not a write by the user.
  const isUserWrite = ({type, record}) =>
    !earlierRecords.has(record) &&
    (type !== 'product' || writeRecords.match(action));
  writes.push(...device.select(selectPendingVersions).filter(isUserWrite));
  await device.waitUntilSaved();
}

async function runStep(device, random, writes) {
  const roll = random.nextInteger(100);
  if (roll < 64) {
    const action = device.select(random.pick(EDITS), random);
    return action && applyEdit(device, action, writes);
  }
  if (roll < 76) {
    return device.setIsOnline(!device.isOnline);
  }
  return roll < 84 ? device.restart() : device.sync();
}

async function syncAll(devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Reconnects every device and syncs until nothing is pending. Returns the codes of the rejections. */
async function settleDevices(devices) {
  for (const device of devices) {
    device.interceptRequest = (request, send) => send();
    device.setIsOnline(true);
  }
  await syncAll(devices);
  await syncAll(devices);
  const rejectionCodes = devices.flatMap(device => {
    const versions = device.select(selectRejectedVersions);
    device.dispatch(discardRejectedRecords(versions));
    return versions.map(version => version.rejection.code);
  });
  await syncAll(devices);
  return rejectionCodes;
}

const describeRecord = record => ({
  ...getContent(record),
  clientModifiedAt: record.clientModifiedAt,
});

function getDeviceRecords(device) {
  const records = Object.values(device.store.getState().records)
    .flatMap(Object.values)
    .flatMap(document => Object.values(document.records))
    .flatMap(Object.values);
  return Object.fromEntries(
    records.map(record => [record.id, describeRecord(record)]),
  );
}

async function getServerRecords(server, {token}) {
  const {changes} = await createApi({apiUrl: server.url, token}).getChanges(0);
  return Object.fromEntries(
    changes
      .filter(({record}) => !record.isDeleted)
      .map(({record}) => [record.id, describeRecord(record)]),
  );
}

/**
 * Returns id → the content of the last write, or null for a deleted record. A
 * product that was ever deleted is left out, because a placement can restore it.
 */
function getLastWrites(writes) {
  const deletedIds = new Set(
    writes
      .filter(
        ({type, record}) =>
          record.isDeleted && ['project', 'product'].includes(type),
      )
      .map(({id}) => id),
  );
  return Object.fromEntries(
    writes
      .filter(({type, id}) => type !== 'product' || !deletedIds.has(id))
      .map(({id, projectId, record}) => [
        id,
        record.isDeleted || deletedIds.has(projectId)
          ? null
          : getContent(record),
      ]),
  );
}

/**
 * Runs random edits, disconnects, lost messages and restarts on three devices
 * of one account, lets them settle, and returns what each side then holds. The
 * seed fixes the steps; their interleaving with requests is left to the machine.
 */
export async function runSyncSimulation(server, seed) {
  const random = createRandom(seed);
  const session = await requestSession(server, await server.createAccount());
  const devices = await Promise.all(
    CLOCK_SKEWS_MS.map(clockSkewMs => launchTestDevice(server, {clockSkewMs})),
  );
  const writes = [];
  try {
    await Promise.all(devices.map(device => device.signIn(session)));
    await applyEdit(devices[0], createProject(), writes);
    await syncAll(devices);

    const interceptRequest = createUnreliableNetwork(createRandom(-seed));
    devices.forEach(device => Object.assign(device, {interceptRequest}));
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await server.advanceClock(STEP_DURATION_MS);
      await runStep(random.pick(devices), random, writes);
    }
    const rejectionCodes = await settleDevices(devices);

    // Offline, so that the comparison shows what the devices have stored.
    for (const device of devices) {
      device.setIsOnline(false);
      await device.restart();
    }
    return {
      lastWrites: getLastWrites(writes),
      serverRecords: await getServerRecords(server, session),
      deviceRecords: devices.map(getDeviceRecords),
      pendingVersions: devices.flatMap(device =>
        device.select(selectPendingVersions),
      ),
      rejectionCodes,
    };
  } finally {
    await Promise.all(devices.map(device => device.stop()));
  }
}
