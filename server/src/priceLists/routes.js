import compression from 'compression';
import express, {Router} from 'express';
import {productCategory} from '../database/schema/records.js';
import {ApiError} from '../http/ApiError.js';
import {MAXIMUM_FILE_BYTES} from './limits.js';
import {saveUpload} from './uploads.js';

function checkShapes(shapes) {
  const missingCategory = productCategory.enumValues.find(
    category => !shapes.some(shape => shape.category === category),
  );
  if (missingCategory) {
    throw new ApiError(
      'invalidRequest',
      `shapes has no shape of category ${missingCategory}`,
      {fields: ['shapes']},
    );
  }
}

export function createPriceListRouter({database, priceListWorkers}) {
  const router = Router();

  router.post(
    '/price-lists',
    express.raw({limit: MAXIMUM_FILE_BYTES}),
    async (request, response) => {
      if (!request.body?.length) {
        throw new ApiError('priceListEmpty', 'The file has no bytes');
      }
      response.status(201).json({
        uploadId: await saveUpload(database, request.account.id, request.body),
      });
    },
  );

  for (const operation of ['preview', 'import']) {
    router.post(
      `/price-lists/${operation}`,
      compression(),
      async (request, response) => {
        checkShapes(request.body.shapes);
        response.json(
          await priceListWorkers.runOperation(
            operation,
            request.account.id,
            request.body,
          ),
        );
      },
    );
  }

  return router;
}
