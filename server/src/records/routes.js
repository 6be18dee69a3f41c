import compression from 'compression';
import {Router} from 'express';
import {ApiError} from '../http/ApiError.js';
import {getChanges} from './changes.js';
import {deleteRecord} from './deleteRecord.js';
import {putRecord} from './putRecord.js';
import {RECORD_TYPES} from './recordTypes.js';

export function createRecordRouter(dependencies) {
  const {database} = dependencies;
  const router = Router();

  function createPutHandler(recordType, getExpectedId) {
    return async (request, response) => {
      const expectedId = getExpectedId(request);
      if (request.body.id !== expectedId) {
        throw new ApiError(
          'invalidRequest',
          `id must be ${expectedId}, received ${request.body.id}`,
          {fields: ['id']},
        );
      }
      response.json(
        await putRecord(database, request.account.id, recordType, request.body),
      );
    };
  }

  function createDeleteHandler(recordType) {
    return async (request, response) => {
      const deletion = {id: request.params.id, ...request.query};
      response.json(
        await deleteRecord(
          dependencies,
          request.account.id,
          recordType,
          deletion,
        ),
      );
    };
  }

  router.get('/sync', compression(), async (request, response) => {
    response.json(
      await getChanges(database, request.account.id, request.query),
    );
  });

  router.put(
    '/me',
    createPutHandler(RECORD_TYPES.userSettings, request => request.account.id),
  );

  for (const recordType of Object.values(RECORD_TYPES).filter(
    ({path}) => path,
  )) {
    router
      .route(`${recordType.path}/:id`)
      .put(createPutHandler(recordType, request => request.params.id))
      .delete(createDeleteHandler(recordType));
  }

  return router;
}
