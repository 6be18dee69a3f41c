import sharp from 'sharp';
import {createId} from 'domain/ids';
import {getImagePath, getTextureUrl} from 'domain/imageFiles';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {setUpSyncScenarios} from '../../../dev/testing/syncScenario';
import {createNetworkError} from '../../../dev/testing/testDevice';
import {writeRecords} from '../records/actions';
import {
  selectProducts,
  selectProjectSummaries,
  selectRenderImages,
} from '../records/selectors';
import {selectPendingCount} from '../sync/selectors';

const IMAGE_SIZE = {width: 64, height: 48};

const createScenario = setUpSyncScenarios();

async function storeImageFile(device) {
  const imageId = createId();
  const bytes = await sharp({
    create: {...IMAGE_SIZE, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  await device.services.files.writeBytes(getImagePath(imageId), bytes);
  return imageId;
}

async function addRenderImage(device, projectId) {
  const image = {
    id: await storeImageFile(device),
    projectId,
    createdAt: '2026-03-02T09:00:00.000Z',
    widthPx: IMAGE_SIZE.width,
    heightPx: IMAGE_SIZE.height,
    approvedAt: null,
    method: 'pathTraced',
  };
  device.dispatch(writeRecords([putRecord('renderImage', image)]));
  return image.id;
}

function addProduct(device, imageId) {
  const product = {
    ...device.select(selectProducts)[0],
    id: createId(),
    textureUrl: getTextureUrl(imageId),
  };
  device.dispatch(writeRecords([putRecord('product', product)]));
  return product;
}

const hasImageFile = (device, imageId) =>
  device.services.files.exists(getImagePath(imageId));

async function readImageMetadata(device, imageId) {
  const bytes = await device.services.files.readBytes(getImagePath(imageId));
  return sharp(Buffer.from(bytes)).metadata();
}

test('a render image captured offline reaches another device as a file', async () => {
  const {projectId, deviceA, deviceB} = await createScenario();
  deviceA.setIsOnline(false);
  const imageId = await addRenderImage(deviceA, projectId);

  await deviceA.reconnect();
  await deviceB.sync();

  expect(await readImageMetadata(deviceB, imageId)).toMatchObject(IMAGE_SIZE);
});

test('a product texture reaches another device as a file', async () => {
  const {deviceA, deviceB} = await createScenario();
  const imageId = await storeImageFile(deviceA);

  addProduct(deviceA, imageId);
  await deviceA.sync();
  await deviceB.sync();

  expect(await readImageMetadata(deviceB, imageId)).toMatchObject(IMAGE_SIZE);
});

test('a failing render upload stays pending and holds up no design edit', async () => {
  const {projectId, deviceA, deviceB, editBath, getBath} =
    await createScenario();
  deviceA.interceptRequest = (request, send) =>
    request.method === 'POST' ? Promise.reject(createNetworkError()) : send();

  await addRenderImage(deviceA, projectId);
  editBath(deviceA, {xMm: 100});
  await deviceA.sync();
  await deviceB.sync();

  expect(deviceA.select(selectPendingCount)).toBe(1);
  expect(getBath(deviceB).xMm).toBe(100);
});

test('deleting a project removes its image files from every device', async () => {
  const {projectId, deviceA, deviceB} = await createScenario();
  const imageId = await addRenderImage(deviceA, projectId);
  await deviceA.sync();
  await deviceB.sync();

  deviceA.dispatch(writeRecords([removeRecord('project', projectId)]));
  await deviceA.sync();
  await deviceB.sync();

  expect([
    hasImageFile(deviceA, imageId),
    hasImageFile(deviceB, imageId),
  ]).toEqual([false, false]);
});

test('the copy of a deleted project keeps an image that was never uploaded', async () => {
  const {projectId, deviceA, deviceB} = await createScenario();
  deviceB.setIsOnline(false);
  await addRenderImage(deviceB, projectId);
  deviceA.dispatch(writeRecords([removeRecord('project', projectId)]));
  await deviceA.sync();

  await deviceB.reconnect();
  await deviceA.sync();

  const [copy] = deviceA.select(selectProjectSummaries);
  const [image] = deviceA.select(selectRenderImages, copy.id);
  expect(await readImageMetadata(deviceA, image.id)).toMatchObject(IMAGE_SIZE);
});

test('a shared texture file is removed with the last product that uses it', async () => {
  const {deviceA} = await createScenario();
  const imageId = await storeImageFile(deviceA);
  const products = [addProduct(deviceA, imageId), addProduct(deviceA, imageId)];
  await deviceA.sync();

  const fileStates = [];
  for (const {id} of products) {
    deviceA.dispatch(writeRecords([removeRecord('product', id)]));
    await deviceA.sync();
    fileStates.push(hasImageFile(deviceA, imageId));
  }

  expect(fileStates).toEqual([true, false]);
});
