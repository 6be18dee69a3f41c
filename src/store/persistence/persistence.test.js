import {setImmediate as waitForWrites} from 'node:timers/promises';
import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {launchStore, TEST_USER} from '../../../dev/testing/createSignedInStore';
import {buildProject} from '../../../dev/testing/recordBuilders';
import {waitForState} from '../../../dev/testing/waitForState';
import {selectPreference} from '../preferences/selectors';
import {setPreference} from '../preferences/slice';
import {storeServerVersions, writeRecords} from '../records/actions';
import {selectProject, selectProjectRecords} from '../records/selectors';
import {selectHasLoadFailed, selectSessionPhase} from '../session/selectors';
import {retryLoad, signOut} from '../session/slice';
import {selectPendingCount, selectSyncStatus} from '../sync/selectors';
import {retrySave} from './slice';

async function createSavedStore() {
  const context = await createProjectStore();
  await waitForWrites();

  /** Returns the state of the app after it is closed and launched again. */
  async function restartApp() {
    await waitForWrites();
    context.store.stop();
    return (await launchStore(context.services)).getState();
  }

  return {...context, storage: context.services.storage, restartApp};
}

function failWrites(storage, keyPart = '') {
  const {setItem} = storage;
  return jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      key.includes(keyPart)
        ? Promise.reject(new Error('Disk full'))
        : setItem(key, value),
    );
}

test('an offline edit and its pending flag survive a restart', async () => {
  const {projectId, editBath, restartApp} = await createSavedStore();
  editBath({xMm: 100});

  const state = await restartApp();

  expect(selectProjectRecords(state, projectId).placements).toMatchObject([
    {xMm: 100},
  ]);
  expect(selectPendingCount(state)).toBe(1);
});

test('a cached session opens offline', async () => {
  const {restartApp} = await createSavedStore();

  expect(selectSessionPhase(await restartApp())).toBe('ready');
});

test('a preference survives a restart', async () => {
  const {store, restartApp} = await createSavedStore();
  store.dispatch(setPreference({key: 'hint', value: 'seen'}));

  expect(selectPreference(await restartApp(), 'hint')).toBe('seen');
});

test('a design edit is one write, started at once', async () => {
  const {storage, projectId, editBath} = await createSavedStore();
  const setItem = jest.spyOn(storage, 'setItem');

  editBath({xMm: 100});
  const immediateCallCount = setItem.mock.calls.length;
  await waitForWrites();

  expect(immediateCallCount).toBe(1);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    `${TEST_USER.id}/projects/${projectId}`,
  ]);
});

test('an edit counts as saved only after its write has succeeded', async () => {
  const {storage, select, editBath} = await createSavedStore();
  let finishWrite;
  storage.setItem = () => new Promise(resolve => (finishWrite = resolve));

  editBath({xMm: 100});
  await waitForWrites();
  const statusDuringWrite = select(selectSyncStatus);
  finishWrite();
  await waitForWrites();

  expect([statusDuringWrite, select(selectSyncStatus)]).toEqual([
    'saving',
    'offline',
  ]);
});

describe('a failed device write', () => {
  test('is shown, and the retry stores the edit', async () => {
    const {store, storage, projectId, select, editBath, restartApp} =
      await createSavedStore();
    const setItem = failWrites(storage);
    editBath({xMm: 100});
    await waitForWrites();
    const failedStatus = select(selectSyncStatus);

    setItem.mockRestore();
    store.dispatch(retrySave());

    expect(failedStatus).toBe('saveFailed');
    expect(
      selectProjectRecords(await restartApp(), projectId).placements,
    ).toMatchObject([{xMm: 100}]);
  });

  test('leaves the cursor before the records that were not stored', async () => {
    const {store, storage, projectId, getBath, restartApp} =
      await createSavedStore();
    failWrites(storage, '/projects/');
    const record = {
      ...getBath(),
      clientModifiedAt: getBath().clientModifiedAt + 1,
    };

    store.dispatch(
      storeServerVersions({
        versions: [{type: 'placement', id: record.id, projectId, record}],
        cursor: 500,
      }),
    );

    expect((await restartApp()).sync.cursor).toBe(0);
  });

  test('does not leave behind a project that was removed meanwhile', async () => {
    const {store, storage, projectId, editBath, restartApp} =
      await createSavedStore();
    const setItem = failWrites(storage, projectId);
    const {id} = buildProject();
    editBath({xMm: 100});
    store.dispatch(writeRecords([putRecord('project', buildProject({id}))]));
    await waitForWrites();
    store.dispatch(retrySave());
    await waitForWrites();

    store.dispatch(
      storeServerVersions({
        versions: [
          {type: 'project', id, projectId: id, record: {id, isDeleted: true}},
        ],
      }),
    );
    setItem.mockRestore();
    store.dispatch(retrySave());

    expect(selectProject(await restartApp(), id)).toBeNull();
  });
});

test('deleting a project erases its customer details from the device at once', async () => {
  const {store, storage, projectId} = await createSavedStore();

  store.dispatch(writeRecords([removeRecord('project', projectId)]));
  await waitForWrites();

  expect(
    String(await storage.multiGet(await storage.getAllKeys())),
  ).not.toContain('Hartley');
});

test('a failing file system does not stop later writes', async () => {
  const {store, services, projectId, editBath, restartApp} =
    await createSavedStore();
  const image = {id: createId(), projectId};
  store.dispatch(writeRecords([putRecord('renderImage', image)]));
  await waitForWrites();
  services.files.exists = () => {
    throw new Error('I/O error');
  };
  services.files.remove = () => Promise.reject(new Error('I/O error'));
  store.dispatch(writeRecords([removeRecord('renderImage', image.id)]));
  await waitForWrites();

  editBath({xMm: 100});

  expect(
    selectProjectRecords(await restartApp(), projectId).placements,
  ).toMatchObject([{xMm: 100}]);
});

test('signing out waits for the write of the last edit', async () => {
  const {store, storage, projectId, editBath} = await createSavedStore();
  editBath({xMm: 100});
  editBath({xMm: 200});

  store.dispatch(signOut());
  await waitForState(store, state => selectSessionPhase(state) === 'signedOut');

  expect(
    await storage.getItem(`${TEST_USER.id}/projects/${projectId}`),
  ).toContain('"xMm":200');
});

test('a failed read opens nothing until a retry succeeds', async () => {
  const {store, services, storage, projectId} = await createSavedStore();
  store.stop();
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  const nextStore = await launchStore(services);
  const hasLoadFailed = selectHasLoadFailed(nextStore.getState());

  nextStore.dispatch(retryLoad());
  await waitForState(nextStore, state => selectSessionPhase(state) === 'ready');

  expect(hasLoadFailed).toBe(true);
  expect(selectProject(nextStore.getState(), projectId)).not.toBeNull();
});

test('data in a newer format is not opened', async () => {
  const {storage, restartApp} = await createSavedStore();
  await storage.setItem('device', JSON.stringify({formatVersion: 2}));

  expect(selectHasLoadFailed(await restartApp())).toBe(true);
});

test('a corrupt value resets the cursor, so that the next pull restores its records', async () => {
  const {store, storage, projectId, restartApp} = await createSavedStore();
  store.dispatch(storeServerVersions({versions: [], cursor: 500}));
  await storage.setItem(`${TEST_USER.id}/projects/${projectId}`, '{"records":');

  expect((await restartApp()).sync.cursor).toBe(0);
});
