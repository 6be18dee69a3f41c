import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import cookieParser from 'cookie-parser';
import express, {Router} from 'express';
import {z} from 'zod';
import {ApiError} from '../http/ApiError.js';
import {resolveError} from '../http/errors.js';
import {createImageSender} from '../images/imageFiles.js';
import {getSettings} from '../records/settings.js';
import {formatOrderNumber} from './format.js';
import {createOrderCsv, getPriceView, PRICE_VIEWS} from './orders.js';
import {
  findFinalisedProject,
  hasProject,
  searchFinalisedProjects,
} from './projects.js';
import {renderPage} from './render.js';
import {createSignInRouter} from './signInRoutes.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource/poppins'),
);
const PAGE_SIZE = 20;

const SEARCH_QUERY = z.object({
  q: z.string().trim().catch(''),
  page: z.coerce.number().int().min(1).catch(1),
});

const MESSAGES = {
  draft: {
    title: 'This project isn’t ready to print',
    text: 'It is back in draft, or its latest changes are still on the tablet. Open its quote on the tablet and tap “Ready for desktop printing”.',
  },
  notFound: {
    title: 'We can’t find that page',
    text: 'The project may have been deleted, or the address may be incomplete.',
  },
  failure: {
    title: 'Something went wrong',
    text: 'Your projects are safe. Try again in a moment.',
  },
};

function createAssetRouter() {
  const options = {
    setHeaders: response => response.set('Cache-Control', 'no-cache'),
  };
  return Router()
    .use('/fonts', express.static(FONT_DIRECTORY, options))
    .use(express.static(ASSET_DIRECTORY, options));
}

function rejectAsNotFound() {
  throw new ApiError('notFound', 'No such page');
}

function showErrorPage(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status} = resolveError(error, request);
  renderPage(
    response.status(status),
    'message',
    status === 404 ? MESSAGES.notFound : MESSAGES.failure,
  );
}

function getOrder(request) {
  const {quoteNumber, snapshot} = request.project;
  const orderNumber = Number(request.params.orderNumber);
  return {
    order: snapshot.orders[orderNumber - 1] ?? rejectAsNotFound(),
    orderNumber,
    reference: formatOrderNumber(quoteNumber, orderNumber),
    currency: snapshot.currency,
    priceView: getPriceView(request.query.prices),
  };
}

/** The server-rendered pages from which quotes and supplier orders are printed. */
export function createDesktopRouter(dependencies) {
  const {database} = dependencies;
  const router = Router();

  async function loadFinalisedProject(request, response, next) {
    const userId = request.account.id;
    request.project = await findFinalisedProject(
      database,
      userId,
      request.params.id,
    );
    if (request.project) {
      next();
    } else if (await hasProject(database, userId, request.params.id)) {
      renderPage(response.status(409), 'message', MESSAGES.draft);
    } else {
      rejectAsNotFound();
    }
  }

  async function renderDocument(request, response, view, data) {
    const settings = await getSettings(database, request.account.id);
    renderPage(response, view, {project: request.project, settings, ...data});
  }

  router.use('/assets', createAssetRouter());
  router.use(cookieParser(), createSignInRouter(dependencies));
  router.param('id', (request, response, next, id) =>
    z.guid().safeParse(id).success ? next() : rejectAsNotFound(),
  );

  router.get('/', async (request, response) => {
    const {q: query, page: requestedPage} = SEARCH_QUERY.parse(request.query);
    const matches = await searchFinalisedProjects(
      database,
      request.account.id,
      query,
    );
    const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
    const page = Math.min(requestedPage, pageCount);
    const projects = matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
    renderPage(response, 'projects', {projects, query, page, pageCount});
  });

  router.get('/images/:id', createImageSender(dependencies));

  router.get('/projects/:id/quote', loadFinalisedProject, (request, response) =>
    renderDocument(request, response, 'quote'),
  );

  router.get(
    '/projects/:id/orders/:orderNumber',
    loadFinalisedProject,
    (request, response) =>
      renderDocument(request, response, 'order', {
        ...getOrder(request),
        priceViews: PRICE_VIEWS,
      }),
  );

  router.get(
    '/projects/:id/orders/:orderNumber/csv',
    loadFinalisedProject,
    (request, response) => {
      const {order, ...details} = getOrder(request);
      response
        .attachment(`Order ${details.reference}.csv`)
        .send(createOrderCsv(order, details));
    },
  );

  router.use(rejectAsNotFound, showErrorPage);
  return router;
}
