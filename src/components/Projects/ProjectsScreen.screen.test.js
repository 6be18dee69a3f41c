import {screen, userEvent} from '@testing-library/react-native';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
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
