import {act, screen, userEvent} from '@testing-library/react-native';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {selectPreference} from 'store/preferences/selectors';
import {setPreference} from 'store/preferences/slice';
import {writeRecords} from 'store/records/actions';
import {
  selectProjectRecords,
  selectProjectSummaries,
} from 'store/records/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {buildProject} from '../../../dev/testing/recordBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ProjectsScreen} from './ProjectsScreen';

async function renderProjects(storeOptions) {
  const {store, services} = await createSignedInStore({
    designs: [buildDemoDesign('family')],
    changes: [
      putRecord(
        'project',
        buildProject({customerName: 'Müller', roomName: 'En suite'}),
      ),
    ],
    ...storeOptions,
  });
  return {
    store,
    ...renderScreen(ProjectsScreen, {
      routeName: ROUTES.PROJECTS,
      store,
      services,
    }),
  };
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

test('an account without projects sees the empty message', async () => {
  await renderProjects({designs: [], changes: []});
  expect(
    screen.getByText('No projects yet. Start your first design.'),
  ).toBeVisible();
});

test('search ignores case and accents', async () => {
  await renderProjects();
  await userEvent.type(
    screen.getByLabelText('Search customer or room'),
    'MULLER',
  );
  expect(screen.getByText('Müller')).toBeVisible();
  expect(screen.queryByText('Hartley')).toBeNull();
});

test('a status filter hides projects with another status', async () => {
  await renderProjects();
  await pressButton('Finalised');
  expect(screen.getByText('No projects match')).toBeVisible();
});

test('a measured project opens in the Planner', async () => {
  const {getCurrentRoute} = await renderProjects();
  await pressButton(/^Hartley, /);
  expect(getCurrentRoute().name).toBe(ROUTES.PLANNER);
});

test('a project without a room opens in the Room wizard', async () => {
  const {getCurrentRoute} = await renderProjects();
  await pressButton(/^Müller, /);
  expect(getCurrentRoute().name).toBe(ROUTES.ROOM_WIZARD);
});

test.each([
  ['Delete', 1],
  ['Cancel', 2],
])(
  'answering %s to the delete confirmation leaves %i projects',
  async (answer, expectedCount) => {
    const {store} = await renderProjects();
    await pressButton(/^Actions for Hartley/);
    await pressButton('Delete project');
    await pressButton(answer);
    expect(selectProjectSummaries(store.getState())).toHaveLength(
      expectedCount,
    );
  },
);

test('a duplicate is option B, with every placement', async () => {
  const design = buildDemoDesign('family');
  const {store} = await renderProjects({designs: [design]});
  await pressButton(/^Actions for Hartley/);
  await pressButton('Duplicate project');
  const copy = selectProjectSummaries(store.getState()).find(summary =>
    summary.roomName.endsWith('(option B)'),
  );
  expect(
    selectProjectRecords(store.getState(), copy.id).placements,
  ).toHaveLength(design.placements.length);
});

test('a read-only account cannot start a project', async () => {
  await renderProjects({isReadOnly: true});
  expect(screen.getByRole('button', {name: 'New project'})).toBeDisabled();
});

function deleteProject(store, projectId) {
  return act(async () =>
    store.dispatch(writeRecords([removeRecord('project', projectId)])),
  );
}

test('the menu closes when its project is deleted behind it', async () => {
  const design = buildDemoDesign('family');
  const {store} = await renderProjects({designs: [design]});
  await pressButton(/^Actions for Hartley/);
  await deleteProject(store, design.projectId);
  expect(screen.queryByText('Duplicate project')).toBeNull();
});

test('deleting a project removes its Room wizard draft', async () => {
  const design = buildDemoDesign('family');
  const {store} = await renderProjects({designs: [design]});
  const key = `roomDraft:${design.projectId}`;
  await act(async () => store.dispatch(setPreference({key, value: {}})));
  await deleteProject(store, design.projectId);
  expect(selectPreference(store.getState(), key)).toBeNull();
});

test('a change made while a project is open is listed on return', async () => {
  const project = buildProject({customerName: 'Okafor'});
  const {store, navigationRef} = await renderProjects({
    changes: [putRecord('project', project)],
  });
  await pressButton(/^Okafor, /);
  await act(async () =>
    store.dispatch(
      writeRecords([
        putRecord('project', {...project, customerName: 'Adeyemi'}),
      ]),
    ),
  );
  act(() => navigationRef.goBack());
  expect(screen.getByText('Adeyemi')).toBeOnTheScreen();
});

test.each([
  [1, /From £/],
  [2, /No price/],
])(
  'a total with %i of 2 products unpriced reads %s',
  async (unpricedCount, expectedText) => {
    const design = buildDemoDesign({
      wallLengthsMm: [2400, 1900, 2400, 1900],
      items: [
        {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
        {shapeId: 'wcCloseCoupled', wall: 2, offsetMm: 200},
      ],
    });
    await renderProjects({
      designs: [design],
      changes: design.items
        .slice(0, unpricedCount)
        .map(({product}) =>
          putRecord('product', {...product, unitPrice: null}),
        ),
    });
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('a design that cannot be resolved leaves the list usable', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const design = buildDemoDesign('family');
  await renderProjects({
    designs: [{...design, room: {...design.room, walls: null}}],
  });
  consoleError.mockRestore();
  expect(
    screen.getByRole('button', {name: /^Actions for Hartley/}),
  ).toBeVisible();
});
