import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {LiveView} from 'scene/live/LiveView';
import {undoDesignEdit} from 'store/design/actions';
import {selectCanUndo, selectDesign} from 'store/design/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {CaptureOverlay} from '../Capture/CaptureOverlay';
import {RoomViewScreen} from './RoomViewScreen';

jest.mock('../Capture/CaptureOverlay', () => ({CaptureOverlay: () => null}));

const design = buildDemoDesign('cloakroom');
const {projectId} = design;

async function renderRoomView(options) {
  const {store, services} = await createSignedInStore({
    designs: [design],
    ...options,
  });
  const {navigationRef} = renderScreen(RoomViewScreen, {
    routeName: ROUTES.ROOM_VIEW,
    params: {projectId},
    store,
    services,
  });
  return {store, services, navigationRef};
}

// The test renderer has no GL, so these tests read what the live view is given.
const queryLiveView = () => screen.UNSAFE_queryByType(LiveView.type);
const press = (name, role = 'button') =>
  userEvent.press(screen.getByRole(role, {name}));

test('shows no price', async () => {
  await renderRoomView();
  expect(screen.queryByText(/£/)).toBeNull();
});

test('a viewpoint switches to walking', async () => {
  await renderRoomView();
  await press('WC');
  expect(screen.getByRole('radio', {name: 'Walk'})).toBeChecked();
  expect(
    screen.getByRole('img', {name: 'Plan, looking towards wall A'}),
  ).toBeOnTheScreen();
});

test('a paint colour is an undoable design edit', async () => {
  const {store} = await renderRoomView();
  await press('Light and paint');
  await press('Sage', 'radio');
  expect(selectDesign(store.getState(), projectId).room.paintColour).toBe(
    '#B4C0AA',
  );
  await act(async () => store.dispatch(undoDesignEdit(projectId)));
  expect(screen.getByRole('radio', {name: 'Chalk'})).toBeChecked();
});

test('evening lighting changes the scene but not the design', async () => {
  const {store} = await renderRoomView();
  await press('Light and paint');
  await press('Evening', 'radio');
  expect(queryLiveView().props.description.lighting).toBe('evening');
  expect(selectCanUndo(store.getState(), projectId)).toBe(false);
});

test('switching props off removes them from the scene', async () => {
  await renderRoomView();
  await press('Light and paint');
  fireEvent(
    screen.getByLabelText('Towels and ornaments'),
    'valueChange',
    false,
  );
  expect(
    queryLiveView().props.description.materials.map(material => material.name),
  ).not.toContain('foliage');
});

test('a capture from the orbit is taken inside the room', async () => {
  await renderRoomView();
  await press('Capture image');
  const {camera, sceneDescription} =
    screen.UNSAFE_getByType(CaptureOverlay).props;
  const [x, y, z] = camera.position;
  expect(sceneDescription.bounds.containsPoint({x, y, z})).toBe(true);
});

test('a read-only account can neither paint nor capture', async () => {
  await renderRoomView({isReadOnly: true});
  await press('Light and paint');
  expect(screen.getByRole('radio', {name: 'Sage'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Capture image'})).toBeDisabled();
});

test('the live view pauses in the background', async () => {
  const {services} = await renderRoomView();
  await act(async () => services.appState.setIsActive(false));
  expect(queryLiveView().props.isPaused).toBe(true);
});

test('the live view is released while another screen covers it', async () => {
  const {navigationRef} = await renderRoomView();
  act(() => navigationRef.navigate(ROUTES.PROJECT_DETAILS));
  expect(queryLiveView()).toBeNull();
});

test('a GL failure offers another try', async () => {
  await renderRoomView();
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  act(() =>
    queryLiveView().props.onError(new Error('Context creation failed')),
  );
  consoleError.mockRestore();
  expect(screen.getByText('The 3D view could not start')).toBeOnTheScreen();
  await press('Try again');
  expect(queryLiveView()).not.toBeNull();
});
