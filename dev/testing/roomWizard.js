import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {RoomWizardScreen} from 'components/RoomWizard/RoomWizardScreen';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {selectDesign} from 'store/design/selectors';
import {pairDevice} from 'store/rangefinder/slice';
import {createSignedInStore} from './createSignedInStore';
import {buildProject} from './recordBuilders';
import {layOutMeasuredViews, renderScreen} from './renderScreen';

/** Renders the wizard for `design`, or for a new project without a room. */
export async function renderWizard({
  design,
  isPaired = false,
  isReadOnly,
} = {}) {
  const project = buildProject();
  const projectId = design?.projectId ?? project.id;
  const {store, services} = await createSignedInStore(
    design
      ? {designs: [design], isReadOnly}
      : {changes: [putRecord('project', project)]},
  );
  if (isPaired) {
    await act(async () => store.dispatch(pairDevice({deviceId: 'fake-disto'})));
  }
  const render = () =>
    renderScreen(RoomWizardScreen, {
      routeName: ROUTES.ROOM_WIZARD,
      params: {projectId},
      store,
      services,
    });
  return {
    ...render(),
    store,
    services,
    projectId,
    getDesign: () => selectDesign(store.getState(), projectId),
    sendReading: text => act(() => services.rangefinder.sendReading(text)),
    reopen() {
      screen.unmount();
      render();
    },
  };
}

export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, {name}));
  layOutMeasuredViews();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), String(text));
}

export function enterWallLengths(lengthsMm) {
  lengthsMm.forEach((lengthMm, index) =>
    enterText(`Wall ${'ABCDEF'[index]}`, lengthMm),
  );
}
