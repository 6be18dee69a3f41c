import {act, screen, userEvent} from '@testing-library/react-native';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {writeRecords} from 'store/records/actions';
import {selectProject, selectProjectSummaries} from 'store/records/selectors';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {buildProject} from '../../../dev/testing/recordBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ProjectDetailsScreen} from './ProjectDetailsScreen';

async function renderDetails(project) {
  const {store, services} = await createSignedInStore({
    changes: project ? [putRecord('project', project)] : [],
  });
  const params = project && {projectId: project.id};
  return {
    store,
    ...renderScreen(ProjectDetailsScreen, {
      routeName: ROUTES.PROJECT_DETAILS,
      params,
      store,
      services,
    }),
  };
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

test('a customer name of spaces is refused beside its field', async () => {
  await renderDetails();
  await userEvent.type(screen.getByLabelText('Customer name'), '  ');
  await pressButton('Create project');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the customer’s name.',
  );
});

test('a name alone creates a project with the default room name', async () => {
  const {store} = await renderDetails();
  await userEvent.type(screen.getByLabelText('Customer name'), ' Okafor ');
  await pressButton('Create project');
  expect(selectProjectSummaries(store.getState())).toMatchObject([
    {customerName: 'Okafor', roomName: 'Bathroom', siteRef: null},
  ]);
});

test('creating a project opens the Room wizard', async () => {
  const {getCurrentRoute} = await renderDetails();
  await userEvent.type(screen.getByLabelText('Customer name'), 'Okafor');
  await pressButton('Create project');
  expect(getCurrentRoute().name).toBe(ROUTES.ROOM_WIZARD);
});

test('closing with typed text asks first', async () => {
  await renderDetails();
  await userEvent.type(screen.getByLabelText('Notes'), 'Dog');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving an edit changes only the edited field', async () => {
  const project = buildProject();
  const {store} = await renderDetails(project);
  await userEvent.type(screen.getByLabelText('Notes'), 'Dog');
  await pressButton('Save');
  expect(selectProject(store.getState(), project.id)).toMatchObject({
    customerName: project.customerName,
    createdAt: project.createdAt,
    notes: 'Dog',
  });
});

test('saving keeps a field that changed while the form was open', async () => {
  const project = buildProject();
  const {store} = await renderDetails(project);
  await userEvent.type(screen.getByLabelText('Notes'), 'Dog');
  await act(async () =>
    store.dispatch(
      writeRecords([putRecord('project', {...project, siteRef: 'Plot 9'})]),
    ),
  );
  await pressButton('Save');
  expect(selectProject(store.getState(), project.id)).toMatchObject({
    siteRef: 'Plot 9',
    notes: 'Dog',
  });
});
