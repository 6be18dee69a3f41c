import {zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {runScript} from '../support/commands.js';
import {previewContent, readFixture} from '../support/priceLists.js';

const CLEAN_TEXT = readFixture('clean.csv').toString();
const HEADINGS = ['Code', 'Name', 'Price'];

async function readProducts(content) {
  const {added, skipped} = await previewContent(content);
  return {products: added.map(({rowNumber, ...product}) => product), skipped};
}

function replaceDelimiter(delimiter) {
  return CLEAN_TEXT.replace(/,(?! 1700)/g, delimiter);
}

describe('sample price lists', () => {
  test('clean.csv has four products, and a code keeps its zeros', async () => {
    const {products} = await readProducts(CLEAN_TEXT);
    expect(
      products.map(({code, name, category, unitPrice}) => [
        code,
        name,
        category,
        unitPrice,
      ]),
    ).toEqual([
      ['00123', 'Countertop basin 430', 'basin', 119],
      ['BT-1700', 'Single-ended bath, 1700', 'bath', 329],
      ['VN-1200', 'Double vanity Café oak', 'vanity', 1234.56],
      ['WC-540', 'Wall-hung WC', 'wc', 310.5],
    ]);
  });

  test('semicolon-windows-1252.csv has the same products', async () => {
    expect(
      await readProducts(readFixture('semicolon-windows-1252.csv')),
    ).toEqual(await readProducts(CLEAN_TEXT));
  });

  test('semicolon-windows-1252.csv reports its currency', async () => {
    expect(
      (await previewContent(readFixture('semicolon-windows-1252.csv')))
        .fileCurrency,
    ).toBe('EUR');
  });

  test('tiles-with-errors.csv prices Limestone by the box and leaves Metro white unpriced', async () => {
    expect(
      (await previewContent(readFixture('tiles-with-errors.csv'))).added,
    ).toMatchObject([
      {
        name: 'Limestone',
        category: 'tile',
        widthMm: 600,
        heightMm: 600,
        unit: 'box',
        unitPrice: 51.3,
      },
      {
        name: 'Metro white',
        widthMm: 200,
        heightMm: 100,
        unitPrice: null,
        notes: ['noPrice'],
      },
    ]);
  });

  test('tiles-with-errors.csv reports both rows of a code with two prices', async () => {
    const conflict = {
      code: 'TL-SG63',
      reason: 'conflictingRows',
      rowNumbers: [2, 5],
    };
    expect(
      (await previewContent(readFixture('tiles-with-errors.csv'))).skipped,
    ).toMatchObject([
      {...conflict, rowNumber: 2},
      {...conflict, rowNumber: 5},
    ]);
  });

  test('the preview command prints the same parse as JSON', async () => {
    const {stdout} = await runScript([
      'src/commands/previewPriceList.js',
      'test/fixtures/tiles-with-errors.csv',
    ]);
    expect(JSON.parse(stdout)).toMatchObject({
      products: [{code: 'TL-LS66', unitPrice: 51.3}, {code: 'TL-MT21'}],
      errors: [
        {message: 'Code TL-SG63 has different prices in rows 2, 5'},
        {rowNumber: 5},
      ],
    });
  });
});

describe('CSV', () => {
  test.each([
    ['tabs', replaceDelimiter('\t')],
    ['pipes', replaceDelimiter('|')],
    ['spaces around commas', replaceDelimiter(', ')],
    ['a sep= line', `sep=;\r\n${replaceDelimiter(';')}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['UTF-16', iconv.encode(CLEAN_TEXT, 'utf16le', {addBOM: true})],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['title rows', `Prices; spring; 2027\n\nValid from January\n${CLEAN_TEXT}`],
    [
      'upper-case headings',
      CLEAN_TEXT.replace(/.+/, headings => headings.toUpperCase()),
    ],
    ['a row of units', CLEAN_TEXT.replace('\n', '\n,,,mm,mm,mm,£ ex VAT,,\n')],
    ['repeated headings', `${CLEAN_TEXT}\n${CLEAN_TEXT.split('\n')[0]}`],
    ['section rows', CLEAN_TEXT.replace('BT-1700', 'BATHS\nBT-1700')],
    ['a code protected from Excel', CLEAN_TEXT.replace('00123', '="00123"')],
  ])('a file with %s has the same products', async (description, content) => {
    expect(await readProducts(content)).toEqual(await readProducts(CLEAN_TEXT));
  });

  test('a short Windows-1252 file with pound signs is read', async () => {
    const content = iconv.encode(
      'SKU,Name,Price\r\nA1,WC,£10.00\r\n',
      'win1252',
    );
    expect(await previewContent(content)).toMatchObject({
      added: [{unitPrice: 10}],
      fileCurrency: 'GBP',
    });
  });

  test('an inch mark in a name is text', async () => {
    expect(
      (await previewContent('Code,Name,Price\nA1,8" shower head,20')).added[0]
        .name,
    ).toBe('8" shower head');
  });

  test('a row number counts a cell with a line break once', async () => {
    expect(
      (
        await previewContent(
          'Code,Name,Price\nA1,"Bath\nwhite",20\n\nA2,Bath,30',
        )
      ).added[1].rowNumber,
    ).toBe(4);
  });

  test('a row with an unquoted comma is skipped, not shifted', async () => {
    expect(
      (await previewContent('Code,Name,Price\nA1,Bath,329,50')).skipped,
    ).toMatchObject([{rowNumber: 2, reason: 'extraCells'}]);
  });

  test('an unquoted comma is noticed although the last column is empty', async () => {
    const {skipped} = await previewContent(
      'Code,Name,Price,Notes\nA1,Bath,1,250.00,\nA2,Basin,90,\nA3,WC,80,',
    );
    expect(skipped).toMatchObject([{rowNumber: 2, reason: 'extraCells'}]);
  });

  test('one accent in a long English UTF-8 file is kept', async () => {
    const rows = Array.from(
      {length: 60},
      (unused, index) =>
        `A${index},The basin with the pedestal and an overflow,10`,
    );
    const {added} = await previewContent(
      [HEADINGS, 'B1,Café basin,10', ...rows].join('\n'),
    );
    expect(added[0].name).toBe('Café basin');
  });

  test('an unclosed quote does not take the price of a later row', async () => {
    await expect(
      previewContent('Code,Name,Price\nA1,"Bath,1\nA2,"Luna" basin,2'),
    ).rejects.toMatchObject({details: {rowNumber: 2}});
  });

  test('an unclosed quote names its row', async () => {
    await expect(
      previewContent('Code,Name,Price\nA1,Bath,1\nA2,"Bath,2\nA3,Bath,3'),
    ).rejects.toMatchObject({
      code: 'priceListUnreadable',
      details: {rowNumber: 3},
    });
  });

  test('a file without headings asks for its columns', async () => {
    expect((await previewContent('A1,Bath,20')).questions).toEqual([
      {option: 'columns', missingFields: ['code', 'name', 'price']},
    ]);
  });

  test('a file without headings is read with the given columns', async () => {
    const {added} = await previewContent('20,Bath,A1', {
      columns: {code: 2, name: 1, price: 0},
    });
    expect(added).toMatchObject([{rowNumber: 1, code: 'A1', unitPrice: 20}]);
  });
});

describe('refusals', () => {
  const createCsv = rowCount =>
    `${HEADINGS}\n${Array.from({length: rowCount}, (unused, index) => `${index},Tap,1`).join('\n')}`;

  test('50,000 rows are accepted', async () => {
    expect((await previewContent(createCsv(50_000))).counts.added).toBe(50_000);
  });

  test.each([
    ['50,001 rows', createCsv(50_001), 'priceListTooLarge'],
    ['201 columns', 'a,'.repeat(201), 'priceListTooLarge'],
    ['no bytes', '', 'priceListEmpty'],
    ['only empty rows', ',,,\n\n', 'priceListEmpty'],
    ['a PDF', '%PDF-1.7\n\0', 'priceListUnsupported'],
    ['an HTML table', '<html><table></table></html>', 'priceListUnsupported'],
    [
      'an XLS workbook',
      Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(504)}`, 'hex'),
      'priceListUnsupported',
    ],
    [
      'another kind of archive',
      zipSync({'content.xml': Buffer.from('<a/>')}),
      'priceListUnsupported',
    ],
  ])('%s', async (description, content, code) => {
    await expect(previewContent(content)).rejects.toMatchObject({code});
  });
});
