import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {stubApi} from '../../../dev/testing/stubApi';
import {PriceListImportScreen} from './PriceListImportScreen';

const WAIT_OPTIONS = {timeout: 20000};
const IMPORT_BUTTON = {name: 'Import 1 product'};

const PREVIEW = {
  sheetNames: [],
  fileColumns: ['SKU', 'Product', 'Price', 'Brand'].map((heading, index) => ({
    index,
    heading,
    samples: [],
  })),
  fileCurrency: null,
  options: {
    headerRowNumber: 1,
    columns: {code: 0, name: 1, price: 2, supplier: 3},
    priceKind: 'selling',
    pricesIncludeTax: false,
  },
  questions: [],
  unknownCategories: [],
  counts: {added: 1, updated: 0, unchanged: 0, skipped: 0},
  noteCounts: {defaultSize: 1},
  added: [
    {
      rowNumber: 2,
      code: 'BT-1',
      name: 'Steel bath',
      category: 'bath',
      supplier: 'Acme',
      widthMm: 1700,
      depthMm: 700,
      heightMm: 510,
      unit: 'each',
      unitPrice: 199,
      previousUnitPrice: null,
      notes: ['defaultSize'],
    },
  ],
  updated: [],
  skipped: [],
};

async function renderImport({isOnline = true, sizeBytes = 100, handlers} = {}) {
  const requests = stubApi({
    'POST /price-lists': () => ({status: 201, data: {uploadId: 'upload'}}),
    'POST /price-lists/preview': () => ({data: PREVIEW}),
    'POST /price-lists/import': () => ({data: PREVIEW.counts}),
    ...handlers,
  });
  const file = {
    name: 'prices.csv',
    sizeBytes,
    readBytes: async () => new Uint8Array(1),
  };
  const services = createFakeServices({
    documentPicker: {pickDocument: async () => file},
  });
  const {store} = await createSignedInStore({services});
  renderScreen(PriceListImportScreen, {
    store,
    services,
    routeName: ROUTES.PRICE_LIST_IMPORT,
  });
  await act(async () => services.network.setIsOnline(isOnline));
  return {
    findRequests: route => requests.filter(request => request.route === route),
  };
}

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

async function openPreview(previewFields, handlers) {
  const context = await renderImport({
    handlers: {
      'POST /price-lists/preview': () => ({
        data: {...PREVIEW, ...previewFields},
      }),
      ...handlers,
    },
  });
  await pressButton('Choose a file');
  await screen.findByText('Steel bath', {}, WAIT_OPTIONS);
  return context;
}

async function importWhenEnabled() {
  await waitFor(
    () => expect(screen.getByRole('button', IMPORT_BUTTON)).toBeEnabled(),
    WAIT_OPTIONS,
  );
  await pressButton(IMPORT_BUTTON.name);
}

test('offline, the screen says that importing needs a connection', async () => {
  await renderImport({isOnline: false});
  expect(screen.getByText(/^Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose a file'})).toBeDisabled();
});

test('a file over 20 MB is refused without uploading it', async () => {
  const {findRequests} = await renderImport({sizeBytes: 21 * 1024 * 1024});
  await pressButton('Choose a file');
  expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen();
  expect(findRequests('POST /price-lists')).toEqual([]);
});

test('a damaged file is refused with its row number', async () => {
  const data = {
    code: 'priceListUnreadable',
    message: 'Unclosed quote',
    rowNumber: 7,
  };
  await renderImport({
    handlers: {'POST /price-lists/preview': () => ({status: 422, data})},
  });
  await pressButton('Choose a file');
  expect(
    await screen.findByText(/damaged at row 7/, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});

test('the preview says when a size comes from the generic shape', async () => {
  await openPreview();
  expect(screen.getByText('Size from generic shape')).toBeOnTheScreen();
});

test('skipped rows show their row numbers and reason', async () => {
  await openPreview({
    counts: {...PREVIEW.counts, skipped: 1},
    skipped: [
      {
        rowNumber: 3,
        code: 'TL-1',
        name: '',
        reason: 'conflictingRows',
        rowNumbers: [3, 5],
      },
    ],
  });
  fireEvent.press(screen.getByRole('radio', {name: 'Skip 1'}));
  expect(
    screen.getByText('Rows 3, 5 give this code different prices.'),
  ).toBeOnTheScreen();
});

test('an ambiguous price is asked about, and blocks the import', async () => {
  await openPreview({
    questions: [{option: 'decimalSeparator', rowNumber: 4, value: '1,250'}],
  });
  expect(screen.getByText(/^Row 4 has the price “1,250”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', IMPORT_BUTTON)).toBeDisabled();
});

test('a file without a supplier column needs a supplier', async () => {
  await openPreview({
    options: {...PREVIEW.options, columns: {code: 0, name: 1, price: 2}},
  });
  expect(screen.getByText('Enter the supplier first.')).toBeOnTheScreen();
});

test('a changed option cannot be imported until it has been previewed', async () => {
  await openPreview();
  fireEvent(screen.getByLabelText('Prices include tax'), 'valueChange', true);
  expect(screen.getByRole('button', IMPORT_BUTTON)).toBeDisabled();
});

test('the import sends the chosen mark-up', async () => {
  const {findRequests} = await openPreview();
  fireEvent.press(screen.getByRole('radio', {name: 'My costs'}));
  fireEvent.changeText(screen.getByLabelText('Mark-up'), '37,5');
  await importWhenEnabled();
  expect(
    findRequests('POST /price-lists/import')[0].body.options,
  ).toMatchObject({priceKind: 'cost', markupPct: 37.5});
});

test('a failed import keeps the preview and says why', async () => {
  await openPreview(
    {},
    {'POST /price-lists/import': () => ({isTimeout: true})},
  );
  await importWhenEnabled();
  expect(screen.getByText(/server couldn’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('button', IMPORT_BUTTON)).toBeEnabled();
});
