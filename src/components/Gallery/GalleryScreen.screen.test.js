import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {createId} from 'domain/ids';
import {getImagePath} from 'domain/imageFiles';
import {putRecord} from 'domain/recordChanges';
import {ROUTES} from 'navigation/routes';
import {selectRenderImages} from 'store/records/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createMemoryFiles} from '../../../dev/fakes/createMemoryFiles';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {
  layOutMeasuredViews,
  renderScreen,
} from '../../../dev/testing/renderScreen';
import {GalleryScreen} from './GalleryScreen';

const design = buildDemoDesign('cloakroom');
const {projectId} = design;

function buildImage(day, approvedAt = null) {
  const createdAt = new Date(2026, 2, day, 12).toISOString();
  return {
    id: createId(),
    projectId,
    createdAt,
    widthPx: 1280,
    heightPx: 960,
    approvedAt,
    method: 'pathTraced',
  };
}

const approvedImage = buildImage(1, '2026-03-01T13:00:00.000Z');
const newestImage = buildImage(2);

async function renderGallery({
  images = [approvedImage, newestImage],
  hasFiles = true,
  isReadOnly,
  ...serviceOverrides
} = {}) {
  const storedImages = hasFiles ? images : [];
  const files = createMemoryFiles(
    new Map(storedImages.map(({id}) => [getImagePath(id), new Uint8Array(1)])),
  );
  const {store, services} = await createSignedInStore({
    designs: [design],
    changes: images.map(image => putRecord('renderImage', image)),
    services: createFakeServices({files, ...serviceOverrides}),
    isReadOnly,
  });
  const navigation = renderScreen(GalleryScreen, {
    routeName: ROUTES.GALLERY,
    params: {projectId},
    store,
    services,
  });
  return {
    ...navigation,
    services,
    getImages: () => selectRenderImages(store.getState(), projectId),
  };
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

async function openNewestImage() {
  await pressButton(/^Image from 2 Mar 2026/);
  layOutMeasuredViews();
}

test('an empty gallery leads to the 3D view', async () => {
  const {getCurrentRoute} = await renderGallery({images: []});
  await pressButton('Open the 3D view');
  expect(getCurrentRoute().name).toBe(ROUTES.ROOM_VIEW);
});

test('the grid marks the approved image', async () => {
  await renderGallery();
  const card = screen.getByRole('button', {name: /^Image from 1 Mar 2026/});
  expect(within(card).getByText('Approved')).toBeVisible();
});

test('an image that is not on the device says so while offline', async () => {
  await renderGallery({images: [newestImage], hasFiles: false});
  expect(
    screen.getByText('Not on this device yet. Go online to download it.'),
  ).toBeVisible();
});

test('approving an image moves the mark to it', async () => {
  const {getImages} = await renderGallery();
  await openNewestImage();
  await pressButton('Mark as approved');
  expect(getImages().filter(image => image.approvedAt)).toMatchObject([
    {id: newestImage.id},
  ]);
});

test('sharing passes the image file to the share sheet', async () => {
  const {services} = await renderGallery();
  await openNewestImage();
  await pressButton('Share');
  expect(services.share.sharedImages).toMatchObject([
    {uri: services.files.getUri(getImagePath(newestImage.id))},
  ]);
});

test('a failed share is reported', async () => {
  const {services} = await renderGallery({
    share: {shareImage: () => Promise.reject(new Error('No space'))},
  });
  await openNewestImage();
  await pressButton('Share');
  expect(services.notifier.toasts).toMatchObject([{type: 'error'}]);
});

test('cancelling a deletion keeps the image', async () => {
  const {getImages} = await renderGallery();
  await openNewestImage();
  await pressButton('Delete image');
  await pressButton('Cancel');
  expect(getImages()).toHaveLength(2);
});

test('deleting an image shows the next one', async () => {
  await renderGallery();
  await openNewestImage();
  await pressButton('Delete image');
  await pressButton('Delete');
  expect(
    screen.getByRole('img', {name: /^Image from 1 Mar 2026/}),
  ).toBeOnTheScreen();
});

test('deleting the only image closes the question before the viewer', async () => {
  await renderGallery({images: [newestImage]});
  await openNewestImage();
  await pressButton('Delete image');
  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Share'})).toBeOnTheScreen();
  expect(await screen.findByText('No images yet')).toBeOnTheScreen();
});

test('a read-only account can share but not delete or approve', async () => {
  await renderGallery({isReadOnly: true});
  await openNewestImage();
  expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  expect(
    screen.queryByRole('button', {name: /Delete image|Mark as approved/}),
  ).toBeNull();
});
