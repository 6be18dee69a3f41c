import {randomUUID} from 'node:crypto';
import {parse} from 'csv-parse/sync';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildDesign,
  buildFinalisedDesign,
  buildSnapshot,
  buildSnapshotWithText,
  buildUserSettings,
} from './support/builders.js';
import {signInToDesktop} from './support/desktop.js';
import {createJpeg} from './support/images.js';
import {PASSWORD, useTestServer} from './support/testServer.js';

const MARKUP = '<script>alert("x")</script>';

const server = useTestServer();
let account;
let browser;

beforeEach(async () => {
  account = await server.createAccount({password: PASSWORD});
  browser = await signInToDesktop(server, account);
});

const putFinalisedDesign = overrides =>
  account.putDesign(buildFinalisedDesign(overrides));
const getDocument = ({project}, path) =>
  browser.get(`/desktop/projects/${project.id}/${path}`);
const readDocument = async (design, path) =>
  (await getDocument(design, path).expect(200)).text;
const readList = async query =>
  (await browser.get('/desktop').query(query).expect(200)).text;

describe('project list', () => {
  test('omits a draft', async () => {
    await account.putDesign(buildDesign());
    expect(await readList()).toContain('Nothing to print yet');
  });

  test.each(['muller', 'MILL müller', 'q-0001'])(
    'finds a project by "%s"',
    async q => {
      await putFinalisedDesign({project: {customerName: 'Müller'}});
      await putFinalisedDesign({project: {customerName: 'Okafor'}});
      const html = await readList({q});
      expect(html).toContain('Müller');
      expect(html).not.toContain('Okafor');
    },
  );

  test('shows 20 projects a page', async () => {
    await Promise.all(Array.from({length: 21}, () => putFinalisedDesign()));
    const countProjects = async page =>
      (await readList({page})).match(/<li>/g).length;
    expect([await countProjects(1), await countProjects(2)]).toEqual([20, 1]);
  });
});

describe('quote', () => {
  test("shows the company, the customer, the dates and the snapshot's figures", async () => {
    await account.putRecord('userSettings', buildUserSettings(account.id));
    const html = await readDocument(
      await putFinalisedDesign({
        snapshot: {issuedAt: '2027-01-10T12:00:00Z'},
      }),
      'quote',
    );
    const expectedTexts = [
      'Harbour Bathrooms',
      '3 Quay Street',
      'Hartley',
      '14 Mill Lane',
      '10 January 2027',
      '9 February 2027',
      '£1,000.25',
      '−£50.01',
      '£190.05',
      '£1,140.29',
      '30% deposit',
      'Signature',
    ];
    expect(expectedTexts.filter(text => !html.includes(text))).toEqual([]);
  });

  test.each(['2027-01-10T07:00:00+11:00', '2027-01-10T21:00:00-08:00'])(
    "issued at %s has the tablet's date",
    async issuedAt => {
      const design = await putFinalisedDesign({snapshot: {issuedAt}});
      expect(await readDocument(design, 'quote')).toContain('10 January 2027');
    },
  );

  test('never shows a cost', async () => {
    expect(
      await readDocument(await putFinalisedDesign(), 'quote'),
    ).not.toContain('612.4');
  });

  test('is unchanged by a later price or currency', async () => {
    const design = await putFinalisedDesign();
    await account.putRecord('product', {
      ...design.product,
      unitPrice: 5,
      clientModifiedAt: 2000,
    });
    await account.putRecord(
      'userSettings',
      buildUserSettings(account.id, {currency: 'EUR'}),
    );
    expect(await readDocument(design, 'quote')).toContain('£1,140.29');
  });

  test('shows a missing price as "No price"', async () => {
    const lines = [
      {...buildSnapshot().lines[0], unitPrice: null, lineTotal: null},
    ];
    expect(
      await readDocument(
        await putFinalisedDesign({snapshot: {lines}}),
        'quote',
      ),
    ).toContain('>No price<');
  });

  test('keeps its number when it is finalised again', async () => {
    const design = await putFinalisedDesign();
    await account.putRecord('quote', {
      ...design.quote,
      status: 'draft',
      clientModifiedAt: 2000,
    });
    await putFinalisedDesign();
    await account.putRecord('quote', {...design.quote, clientModifiedAt: 3000});
    expect(await readDocument(design, 'quote')).toContain('Q-0001');
  });

  test("does not reuse a deleted project's number", async () => {
    await account.deleteRecord(
      'project',
      (await putFinalisedDesign()).project.id,
    );
    expect(await readDocument(await putFinalisedDesign(), 'quote')).toContain(
      'Q-0002',
    );
  });

  test('shows the image that was approved last', async () => {
    const design = await putFinalisedDesign();
    const images = ['2027-01-02T00:00:00Z', '2027-01-01T00:00:00Z', null].map(
      approvedAt => ({...design.renderImage, id: randomUUID(), approvedAt}),
    );
    for (const image of images) {
      await account.uploadImage(
        `/projects/${design.project.id}/images`,
        image.id,
        await createJpeg(),
      );
      await account.putRecord('renderImage', image);
    }
    const imagePaths = (await readDocument(design, 'quote')).match(
      /\/desktop\/images\/[\w-]+/g,
    );
    expect(imagePaths).toEqual([`/desktop/images/${images[0].id}`]);
    await browser.get(imagePaths[0]).expect('Content-Type', 'image/jpeg');
  });
});

describe('a project back in draft cannot be printed', () => {
  test.each([
    [
      'its quote is a draft',
      ({quote}) =>
        account.putRecord('quote', {
          ...quote,
          status: 'draft',
          clientModifiedAt: 2000,
        }),
    ],
    [
      'an item moved on another device',
      ({placement}) =>
        account.putRecord('placement', {
          ...placement,
          xMm: 5,
          clientModifiedAt: 2000,
        }),
    ],
    [
      'an item was added',
      ({placement}) =>
        account.putRecord('placement', {...placement, id: randomUUID()}),
    ],
    [
      'an opening was deleted',
      ({opening}) => account.deleteRecord('opening', opening.id),
    ],
  ])('when %s', async (description, editDesign) => {
    const design = await putFinalisedDesign();
    await editDesign(design).expect(200);
    for (const path of ['quote', 'orders/1', 'orders/1/csv']) {
      await getDocument(design, path).expect(409);
    }
  });
});

describe('supplier order', () => {
  const readCsvRows = async (design, query = '') =>
    parse(await readDocument(design, `orders/1/csv${query}`), {bom: true});

  test.each([
    ['', []],
    ['?prices=cost', ['£612.40']],
    ['?prices=selling', ['£1,000.25']],
  ])('with query "%s" shows the amounts %j', async (query, expectedAmounts) => {
    const html = await readDocument(
      await putFinalisedDesign(),
      `orders/1${query}`,
    );
    expect([...new Set(html.match(/£[\d,.]+/g))]).toEqual(expectedAmounts);
  });

  test('downloads as CSV', async () => {
    expect(
      await readCsvRows(await putFinalisedDesign(), '?prices=cost'),
    ).toEqual([
      [
        'Order',
        'Supplier',
        'Code',
        'Description',
        'Finish',
        'Special size',
        'Quantity',
        'Unit',
        'Unit cost (GBP)',
        'Total (GBP)',
      ],
      [
        'Q-0001-1',
        'Sample Supplies',
        'BT-1700',
        'Single-ended bath',
        'White',
        '',
        '1',
        'each',
        '612.40',
        '612.40',
      ],
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps "%s" as text in CSV',
    async text => {
      const [, row] = await readCsvRows(
        await putFinalisedDesign({snapshot: buildSnapshotWithText(text)}),
      );
      expect(row.slice(1, 6)).toEqual(Array(5).fill(`'${text}`));
    },
  );

  test.each(['0', '2', 'first'])(
    'number "%s" is not found',
    async orderNumber => {
      await getDocument(
        await putFinalisedDesign(),
        `orders/${orderNumber}`,
      ).expect(404);
    },
  );
});

test("users' text is escaped on every page", async () => {
  await account.putRecord(
    'userSettings',
    buildUserSettings(account.id, {
      companyName: MARKUP,
      companyAddress: MARKUP,
      companyContact: MARKUP,
    }),
  );
  const design = await putFinalisedDesign({
    project: {customerName: MARKUP, siteRef: MARKUP, roomName: MARKUP},
    snapshot: buildSnapshotWithText(MARKUP),
  });
  const pages = [
    await readList(),
    await readList({q: `${MARKUP} nothing`}),
    await readDocument(design, 'quote'),
    await readDocument(design, 'orders/1'),
  ];
  for (const html of pages) {
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script>alert');
  }
});
