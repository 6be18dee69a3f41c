import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {MEGABYTE} from '../src/units.js';
import {createImage, createJpeg} from './support/images.js';
import {useTestServer} from './support/testServer.js';

const server = useTestServer();
let account;
let design;
let imageId;

beforeEach(async () => {
  account = await server.createAccount();
  design = await account.putDesign();
  imageId = design.renderImage.id;
});

const uploadRenderImage = content =>
  account.uploadImage(
    `/projects/${design.project.id}/images`,
    imageId,
    content,
  );

async function downloadMetadata(id) {
  const {body} = await account.http
    .get(`/images/${id}`)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

async function storeTexture(content) {
  const id = randomUUID();
  await account
    .uploadImage(`/products/${design.product.id}/texture`, id, content)
    .expect(200, {id, url: `/images/${id}`});
  return downloadMetadata(id);
}

test('a render image is served at its size', async () => {
  await uploadRenderImage(await createJpeg({width: 1600, height: 1200})).expect(
    200,
  );
  expect(await downloadMetadata(imageId)).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('a repeated upload keeps the first file', async () => {
  await uploadRenderImage(await createJpeg({width: 40}));
  await uploadRenderImage(await createJpeg({width: 80})).expect(200);
  expect((await downloadMetadata(imageId)).width).toBe(40);
});

test('an image is not found before its upload', async () => {
  await account.http.get(`/images/${imageId}`).expect(404);
});

test('a texture loses its location data', async () => {
  const photo = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '54/1 29/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await storeTexture(photo)).exif).toBeUndefined();
});

test('a texture is turned upright', async () => {
  const photo = await createImage({width: 40, height: 30})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  expect(await storeTexture(photo)).toMatchObject({width: 30, height: 40});
});

test('a texture is reduced to 1024 pixels', async () => {
  expect(
    await storeTexture(await createJpeg({width: 2048, height: 1024})),
  ).toMatchObject({width: 1024, height: 512});
});

test('a PNG is stored as JPEG', async () => {
  expect(
    (await storeTexture(await createImage().png().toBuffer())).format,
  ).toBe('jpeg');
});

test.each([
  ['text', async () => Buffer.from('not an image')],
  [
    'an SVG',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a truncated JPEG',
    async () => (await createJpeg({width: 800, height: 800})).subarray(0, 1500),
  ],
  ['a JPEG over 25 megapixels', () => createJpeg({width: 5100, height: 5000})],
])('%s is an invalid image', async (description, createContent) => {
  const {status, body} = await uploadRenderImage(await createContent());
  expect({status, code: body.code}).toEqual({
    status: 422,
    code: 'invalidImage',
  });
});

test('a file over 10 MB is refused', async () => {
  await uploadRenderImage(Buffer.alloc(10 * MEGABYTE + 1)).expect(413);
});

test('an image id must be a UUID', async () => {
  await account
    .uploadImage(
      `/projects/${design.project.id}/images`,
      '../image',
      await createJpeg(),
    )
    .expect(400);
});

test('an upload to a deleted project is refused', async () => {
  await account.deleteRecord('project', design.project.id);
  await uploadRenderImage(await createJpeg()).expect(410);
});

test('deleting an image erases its file', async () => {
  await uploadRenderImage(await createJpeg());
  await account.deleteRecord('renderImage', imageId);
  await account.http.get(`/images/${imageId}`).expect(404);
});

test('a delayed upload does not bring back the file of a deleted image', async () => {
  await account.deleteRecord('renderImage', imageId);
  await uploadRenderImage(await createJpeg()).expect(200);
  await account.http.get(`/images/${imageId}`).expect(404);
});

test('a later edit does not bring back a deleted image', async () => {
  await account.deleteRecord('renderImage', imageId, {clientModifiedAt: 2000});
  const {body} = await account.putRecord('renderImage', {
    ...design.renderImage,
    clientModifiedAt: 3000,
  });
  expect(body.isDeleted).toBe(true);
});
