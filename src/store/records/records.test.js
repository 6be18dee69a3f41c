import {MAX_LENGTHS} from 'domain/fieldLimits';
import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import strings from 'localization/en';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {buildProject} from '../../../dev/testing/recordBuilders';
import {undoDesignEdit} from '../design/actions';
import {selectPendingCount, selectPendingVersions} from '../sync/selectors';
import {setServerOffset} from '../sync/slice';
import {storeServerVersions, writeRecords} from './actions';
import {addRoomNameSuffix, buildProjectCopy} from './copyProject';
import {
  selectProducts,
  selectProductsById,
  selectProjectRecords,
  selectProjectSummaries,
  selectProjectsUsingProduct,
  selectQuote,
} from './selectors';
import {updateUserSettings} from './updateUserSettings';

const HOUR_MS = 60 * 60 * 1000;

const findUnpricedProduct = state =>
  selectProducts(state).find(product => product.unitPrice === null);

describe('a read-only account', () => {
  test.each([
    ['a design edit', ({editBath}) => editBath({xMm: 100})],
    [
      'a new project',
      ({store}) =>
        store.dispatch(writeRecords([putRecord('project', buildProject())])),
    ],
    [
      'a deletion',
      ({store, projectId}) =>
        store.dispatch(writeRecords([removeRecord('project', projectId)])),
    ],
    [
      'a setting',
      ({store}) => store.dispatch(updateUserSettings({currency: 'EUR'})),
    ],
  ])('refuses %s and says why', async (description, write) => {
    const context = await createProjectStore({isReadOnly: true});

    expect(write(context)).toBe(false);
    expect(context.select(selectPendingCount)).toBe(0);
    expect(context.services.notifier.toasts).toEqual([
      {type: 'error', text: strings.sync.readOnlyRefusal},
    ]);
  });
});

test('a write is stamped with the device time corrected by the server offset', async () => {
  const {store, services, getBath, editBath} = await createProjectStore();
  const deviceTimeMs = services.clock.now();
  services.clock.now = () => deviceTimeMs;
  store.dispatch(setServerOffset(HOUR_MS));

  editBath({xMm: 100});

  expect(getBath().clientModifiedAt).toBe(deviceTimeMs + HOUR_MS);
});

test('a write to a deleted project is refused', async () => {
  const {store, projectId, getBath, editDesign} = await createProjectStore();
  const bath = getBath();
  store.dispatch(writeRecords([removeRecord('project', projectId)]));

  expect(editDesign([putRecord('placement', bath)])).toBe(false);
});

test('a pull does not overwrite a pending record', async () => {
  const {store, projectId, getBath, editBath} = await createProjectStore();
  editBath({xMm: 100});
  const record = {
    ...getBath(),
    xMm: 200,
    clientModifiedAt: getBath().clientModifiedAt + 1,
  };

  store.dispatch(
    storeServerVersions({
      versions: [{type: 'placement', id: record.id, projectId, record}],
    }),
  );

  expect(getBath().xMm).toBe(100);
});

test('a winner with the sent stamp but other fields replaces the local record', async () => {
  const {store, select, getBath, editBath} = await createProjectStore();
  editBath({xMm: 100});
  const [version] = select(selectPendingVersions);
  const answer = {
    ...version,
    sentRecord: version.record,
    record: {...version.record, xMm: 200},
  };

  store.dispatch(storeServerVersions({versions: [answer]}));

  expect(getBath().xMm).toBe(200);
});

test('an acknowledgement keeps the identity of the record', async () => {
  const {store, select, getBath, editBath} = await createProjectStore();
  editBath({xMm: 100});
  const [version] = select(selectPendingVersions);
  const answer = {
    ...version,
    sentRecord: version.record,
    record: {...version.record, serverCommittedAt: 1, isDeleted: false},
  };

  store.dispatch(storeServerVersions({versions: [answer]}));

  expect(getBath()).toBe(version.record);
});

describe('a generic product', () => {
  test('is stored with stamp 0 when it is placed', async () => {
    const {select, editBath} = await createProjectStore();
    const {id} = select(findUnpricedProduct);

    editBath({productId: id});

    expect(select(selectPendingVersions)).toContainEqual(
      expect.objectContaining({
        id,
        record: expect.objectContaining({clientModifiedAt: 0}),
      }),
    );
  });

  test('gets an ordinary stamp when it is edited', async () => {
    const {store, select} = await createProjectStore();
    const product = select(findUnpricedProduct);

    store.dispatch(
      writeRecords([putRecord('product', {...product, unitPrice: 99})]),
    );

    expect(
      select(selectProductsById)[product.id].clientModifiedAt,
    ).toBeGreaterThan(0);
  });
});

test('undoing the removal of a placement restores its deleted product', async () => {
  const {store, projectId, select, getBath, editBath, editDesign} =
    await createProjectStore();
  const product = {
    ...select(findUnpricedProduct),
    id: createId(),
    name: 'Own bath',
  };
  store.dispatch(writeRecords([putRecord('product', product)]));
  editBath({productId: product.id});
  editDesign([removeRecord('placement', getBath().id)]);
  store.dispatch(writeRecords([removeRecord('product', product.id)]));

  store.dispatch(undoDesignEdit(projectId));

  expect(select(selectProducts)).toContainEqual(
    expect.objectContaining({name: 'Own bath'}),
  );
});

test('a product counts as used by a project that only quotes it', async () => {
  const {projectId, select, editDesign} = await createProjectStore();
  const productId = select(findUnpricedProduct).id;

  editDesign([
    putRecord('quote', {
      ...select(selectQuote, projectId),
      additionalLineItems: [{id: 'line', productId}],
    }),
  ]);

  expect(select(selectProjectsUsingProduct, productId)).toMatchObject([
    {id: projectId},
  ]);
});

test('the catalogue keeps its identity across a design edit', async () => {
  const {select, editBath} = await createProjectStore();
  const products = select(selectProducts);

  editBath({xMm: 100});

  expect(select(selectProducts)).toBe(products);
});

test('deleting an item moves its project to the top of the list', async () => {
  const {store, services, projectId, select, getBath, editDesign} =
    await createProjectStore();
  services.clock.advance(HOUR_MS);
  store.dispatch(writeRecords([putRecord('project', buildProject())]));
  services.clock.advance(HOUR_MS);

  editDesign([removeRecord('placement', getBath().id)]);

  expect(select(selectProjectSummaries)[0].id).toBe(projectId);
});

test('in a project copy, children refer to the copied parents', async () => {
  const design = buildDemoDesign('family');
  const {store} = await createSignedInStore({designs: [design]});
  const id = createId();

  store.dispatch(
    writeRecords(
      buildProjectCopy(
        selectProjectRecords(store.getState(), design.projectId),
        {id},
      ),
    ),
  );

  const {placements} = selectProjectRecords(store.getState(), id);
  const parentIds = placements
    .map(placement => placement.parentPlacementId)
    .filter(Boolean);
  expect(parentIds).toHaveLength(
    design.placements.filter(placement => placement.parentPlacementId).length,
  );
  expect(placements.map(placement => placement.id)).toEqual(
    expect.arrayContaining(parentIds),
  );
});

test('a suffix shortens a room name that would exceed its limit', () => {
  const roomName = addRoomNameSuffix(
    'x'.repeat(MAX_LENGTHS.project.roomName),
    ' (copy)',
  );

  expect(roomName).toBe(`${'x'.repeat(73)} (copy)`);
});
