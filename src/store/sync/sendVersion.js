import {getImagePath, getTextureImageId} from 'domain/imageFiles';

async function uploadFile(files, imageId, upload) {
  const path = getImagePath(imageId);
  // An image from another device may never have been downloaded.
  if (files.exists(path)) {
    await upload(await files.readBytes(path));
  }
}

/**
 * Sends one pending version with its image file, and returns the server's
 * winning record. The record stays pending until its file is uploaded too.
 */
export async function sendVersion({api, files}, version) {
  const {type, id, projectId, record, serverRecord} = version;
  if (record.isDeleted) {
    return api.deleteRecord(type, record);
  }
  if (type === 'renderImage' && !serverRecord) {
    await uploadFile(files, id, bytes =>
      api.uploadRenderImage(projectId, id, bytes),
    );
  }
  const winner = await api.putRecord(type, record);
  if (winner.textureUrl && winner.textureUrl === record.textureUrl) {
    const imageId = getTextureImageId(record);
    await uploadFile(files, imageId, bytes =>
      api.uploadTexture(id, imageId, bytes),
    );
  }
  return winner;
}
