import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import strings from 'localization/en';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createProjectStore} from '../../../dev/testing/createProjectStore';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {markAsQuoted} from '../../../dev/testing/markAsQuoted';
import {
  BATH_ROOM_SPEC,
  buildProject,
} from '../../../dev/testing/recordBuilders';
import {writeRecords} from '../records/actions';
import {
  selectProject,
  selectProjectRecords,
  selectProjectStatus,
  selectQuote,
} from '../records/selectors';
import {selectPendingVersions} from '../sync/selectors';
import {applyDesignEdit, redoDesignEdit, undoDesignEdit} from './actions';
import {selectCanRedo, selectCanUndo, selectDesign} from './selectors';

describe('undo', () => {
  test('reverses all changes of an edit in one step', async () => {
    const {store, projectId, select, getBath, editDesign} =
      await createProjectStore();
    const bath = getBath();
    editDesign([
      removeRecord('placement', bath.id),
      putRecord('placement', {...bath, id: createId()}),
    ]);

    store.dispatch(undoDesignEdit(projectId));

    expect(select(selectDesign, projectId).placements).toMatchObject([
      {id: bath.id},
    ]);
  });

  test('is reversed by redo', async () => {
    const {store, projectId, getBath, editBath} = await createProjectStore();
    editBath({xMm: 100});
    store.dispatch(undoDesignEdit(projectId));

    store.dispatch(redoDesignEdit(projectId));

    expect(getBath().xMm).toBe(100);
  });

  test('cannot be redone after a new edit', async () => {
    const {store, projectId, select, editBath} = await createProjectStore();
    editBath({xMm: 100});
    store.dispatch(undoDesignEdit(projectId));

    editBath({xMm: 200});

    expect(select(selectCanRedo, projectId)).toBe(false);
  });

  test('reverses consecutive edits with one mergeKey together', async () => {
    const {store, projectId, getBath, editBath} = await createProjectStore();
    editBath({xMm: 1}, 'left');
    editBath({xMm: 12}, 'left');

    store.dispatch(undoDesignEdit(projectId));

    expect(getBath().xMm).toBe(0);
  });

  test('stamps a restored record later than its deletion, although the clock went back', async () => {
    const {store, services, projectId, select, getBath, editDesign} =
      await createProjectStore();
    editDesign([removeRecord('placement', getBath().id)]);
    const [{record: tombstone}] = select(selectPendingVersions);
    services.clock.advance(-60000);

    store.dispatch(undoDesignEdit(projectId));

    expect(getBath().clientModifiedAt).toBe(tombstone.clientModifiedAt + 1);
  });

  test('has no step for an edit that changes nothing', async () => {
    const {projectId, select, editBath} = await createProjectStore();

    editBath({xMm: 0});

    expect(select(selectCanUndo, projectId)).toBe(false);
  });

  test('has no step for the creation of the room', async () => {
    const {projectId, room} = buildDemoDesign(BATH_ROOM_SPEC);
    const {store} = await createSignedInStore({
      changes: [putRecord('project', buildProject({id: projectId}))],
    });

    store.dispatch(
      applyDesignEdit({projectId, changes: [putRecord('room', room)]}),
    );

    expect(selectDesign(store.getState(), projectId).room.id).toBe(room.id);
    expect(selectCanUndo(store.getState(), projectId)).toBe(false);
  });
});

describe('an issued quote', () => {
  test('returns to draft on a design edit, and the user is told', async () => {
    const {store, services, projectId, select, editBath} =
      await createProjectStore();
    store.dispatch(markAsQuoted(projectId));

    editBath({xMm: 100});

    expect(select(selectProjectRecords, projectId).quote).toMatchObject({
      status: 'draft',
      finalisedAt: null,
      snapshot: null,
    });
    expect(services.notifier.toasts).toEqual([
      {type: 'info', text: strings.sync.returnedToDraft},
    ]);
  });

  test('returns to draft on a quote edit, and undo does not restore the status', async () => {
    const {store, projectId, select, editDesign} = await createProjectStore();
    store.dispatch(markAsQuoted(projectId));
    editDesign([
      putRecord('quote', {...select(selectQuote, projectId), discountPct: 5}),
    ]);

    store.dispatch(undoDesignEdit(projectId));

    expect(select(selectQuote, projectId)).toMatchObject({
      status: 'draft',
      discountPct: 0,
    });
  });

  test('stays issued when the project details change', async () => {
    const {store, projectId, select} = await createProjectStore();
    store.dispatch(markAsQuoted(projectId));

    store.dispatch(
      writeRecords([
        putRecord('project', {
          ...select(selectProject, projectId),
          notes: 'Call first',
        }),
      ]),
    );

    expect(select(selectProjectStatus, projectId)).toBe('quoted');
  });
});

test('a design edit does not write the project record', async () => {
  const {select, editBath} = await createProjectStore();

  editBath({xMm: 100});

  expect(select(selectPendingVersions)).toMatchObject([{type: 'placement'}]);
});

test('a quote edit keeps the identity of the design', async () => {
  const {projectId, select, editDesign} = await createProjectStore();
  const design = select(selectDesign, projectId);

  editDesign([
    putRecord('quote', {...select(selectQuote, projectId), discountPct: 5}),
  ]);

  expect(select(selectDesign, projectId)).toBe(design);
});
