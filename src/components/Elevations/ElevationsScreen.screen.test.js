import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {ElevationsScreen} from './ElevationsScreen';

async function renderElevations(room = 'family') {
  const design = buildDemoDesign(room);
  const {store, services} = await createSignedInStore({designs: [design]});
  renderScreen(ElevationsScreen, {
    routeName: ROUTES.ELEVATIONS,
    params: {projectId: design.projectId},
    store,
    services,
  });
  return services;
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

async function shareSheet(buttonName) {
  await pressButton(buttonName);
  fireEvent(
    screen.getByTestId('exportSheet', {includeHiddenElements: true}),
    'layout',
  );
  await waitFor(() =>
    expect(screen.getByRole('button', {name: buttonName})).toBeEnabled(),
  );
}

test('tapping the key plan shows that wall with its figures', async () => {
  await renderElevations();
  await pressButton('Show wall B');
  expect(
    screen.getByRole('button', {
      name: /left edge 920, centre 1100, underside 70, top 420$/,
    }),
  ).toBeVisible();
});

test('the wall before the first is the last', async () => {
  await renderElevations();
  await pressButton('Previous wall');
  expect(screen.getByRole('img', {name: 'Elevation of wall D'})).toBeVisible();
});

test('a bare wall says how to fill it', async () => {
  await renderElevations({wallLengthsMm: [2400, 1900, 2400, 1900]});
  expect(screen.getByText(/^Nothing is fitted on this wall yet/)).toBeVisible();
});

test.each([
  ['Share wall', / · Wall A$/],
  ['Share plan', / · Plan$/],
])('%s shares one image', async (buttonName, expectedTitle) => {
  const {share} = await renderElevations();
  await shareSheet(buttonName);
  expect(share.sharedImages).toEqual([
    {
      uri: 'file:///cache/capture.jpg',
      title: expect.stringMatching(expectedTitle),
    },
  ]);
});

test('a failed capture is reported', async () => {
  const {viewCapture, notifier} = await renderElevations();
  viewCapture.captureView = () => Promise.reject(new Error('Capture failed'));
  await shareSheet('Share wall');
  expect(notifier.toasts).toMatchObject([{type: 'error'}]);
});
