import express, {Router} from 'express';
import {runInTransaction} from '../database/connection.js';
import {lockAccount} from '../records/accountClock.js';
import {requireLiveProject, requireProduct} from '../records/putRecord.js';
import {loadVersions} from '../records/storage.js';
import {MEGABYTE} from '../units.js';
import {encodeImage} from './encodeImage.js';
import {addImageFile, createImageSender} from './imageFiles.js';

const MAXIMUM_IMAGE_BYTES = 10 * MEGABYTE;

const RENDER_IMAGE = {
  maximumSidePx: 4096,
  getProjectId: parentId => parentId,
  requireParent: (connection, getVersion, parentId) =>
    requireLiveProject(getVersion, parentId),
};

const TEXTURE = {
  maximumSidePx: 1024,
  getProjectId: () => null,
  requireParent: requireProduct,
};

function createUploadHandler({config, database}, imageKind) {
  return async (request, response) => {
    const userId = request.account.id;
    const parentId = request.params.id;
    const {imageId: id} = request.query;
    const content = await encodeImage(request.body, imageKind.maximumSidePx);

    await runInTransaction(database, async connection => {
      // The lock excludes a concurrent deletion, which would miss the new file.
      await lockAccount(connection, userId);
      const getVersion = await loadVersions(connection, userId, [parentId, id]);
      await imageKind.requireParent(connection, getVersion, parentId);
      if (!getVersion('renderImage', id)?.isDeleted) {
        const imageFile = {
          userId,
          id,
          projectId: imageKind.getProjectId(parentId),
        };
        await addImageFile(
          connection,
          config.imageDirectory,
          imageFile,
          content,
        );
      }
    });
    response.json({id, url: `/images/${id}`});
  };
}

export function createImageRouter(dependencies) {
  const readBody = express.raw({
    type: 'image/jpeg',
    limit: MAXIMUM_IMAGE_BYTES,
  });
  const router = Router();
  router.post(
    '/projects/:id/images',
    readBody,
    createUploadHandler(dependencies, RENDER_IMAGE),
  );
  router.post(
    '/products/:id/texture',
    readBody,
    createUploadHandler(dependencies, TEXTURE),
  );
  router.get('/images/:id', createImageSender(dependencies));
  return router;
}
