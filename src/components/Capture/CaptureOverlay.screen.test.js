import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Image} from 'react-native';
import {getImagePath} from 'domain/imageFiles';
import {ROUTES} from 'navigation/routes';
import {selectRenderImages} from 'store/records/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {CaptureOverlay} from './CaptureOverlay';

// The fake graphics service has no GL context, so these tests take the fallback.
const FALLBACK_TITLE = 'Saved a picture of the 3D view';

const design = buildDemoDesign('cloakroom');
const {projectId} = design;

function CaptureScreen() {
  return (
    <CaptureOverlay
      projectId={projectId}
      liveViewRef={{current: null}}
      onClose={() => {}}
    />
  );
}

async function renderCapture(prepareServices) {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((uri, onSize) => onSize(800, 600));
  const {store, services} = await createSignedInStore({designs: [design]});
  prepareServices?.(services);
  const navigation = renderScreen(CaptureScreen, {
    routeName: ROUTES.ROOM_VIEW,
    store,
    services,
  });
  return {
    ...navigation,
    services,
    getImages: () => selectRenderImages(store.getState(), projectId),
  };
}

const failOnce = (service, method) =>
  jest
    .spyOn(service, method)
    .mockRejectedValueOnce(new Error(`${method} failed`));
const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

test('without a GL context the live view is saved, and the overlay says so', async () => {
  const {getImages, services} = await renderCapture();
  await screen.findByText(FALLBACK_TITLE);
  expect(getImages()).toMatchObject([
    {method: 'liveCapture', widthPx: 800, heightPx: 600},
  ]);
  expect(services.files.exists(getImagePath(getImages()[0].id))).toBe(true);
});

test('a saved image leads to the gallery', async () => {
  const {getCurrentRoute} = await renderCapture();
  await pressButton('Open gallery');
  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.GALLERY,
    params: {projectId},
  });
});

test('a failed save stores no record', async () => {
  const {getImages} = await renderCapture(({files}) =>
    failOnce(files, 'importFile'),
  );
  await screen.findByText('The image wasn’t saved');
  expect(getImages()).toEqual([]);
});

test('retrying a failed save stores the picture once', async () => {
  const {getImages} = await renderCapture(({files}) =>
    failOnce(files, 'importFile'),
  );
  await pressButton('Try again');
  await screen.findByText(FALLBACK_TITLE);
  expect(getImages()).toHaveLength(1);
});

test('a double tap stores the picture once', async () => {
  const {getImages} = await renderCapture(({files}) =>
    failOnce(files, 'importFile'),
  );
  const button = await screen.findByRole('button', {name: 'Try again'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(FALLBACK_TITLE);
  expect(getImages()).toHaveLength(1);
});

test('a capture that failed altogether can be tried again', async () => {
  const {getImages} = await renderCapture(({viewCapture}) =>
    failOnce(viewCapture, 'captureView'),
  );
  await screen.findByText('The image couldn’t be made');
  await pressButton('Try again');
  await screen.findByText(FALLBACK_TITLE);
  expect(getImages()).toHaveLength(1);
});
