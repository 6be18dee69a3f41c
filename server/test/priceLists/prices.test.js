import {describe, expect, test} from 'vitest';
import {buildProduct} from '../support/builders.js';
import {previewContent, previewRow} from '../support/priceLists.js';

const readProduct = async (...previewArguments) =>
  (await previewRow(...previewArguments)).added[0];

describe('spellings', () => {
  test.each([
    ['1234.5', 1234.5],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1 234,50 €', 1234.5],
    ['1\u202f234,50', 1234.5],
    ["CHF 1'234.50", 1234.5],
    ['£1,234,567', 1234567],
    ['12,5', 12.5],
    ['119,-', 119],
    ['.95', 0.95],
    ['0.125', 0.13],
    ['10.0050', 10.01],
    ['1.19E+02', 119],
    ['１１９', 119],
  ])('"%s" is %d', async (Price, expectedPrice) => {
    expect((await readProduct({Price})).unitPrice).toBe(expectedPrice);
  });

  test.each(['', 'POA', 'P.O.A.', 'n/a', '-', 'Price on request', '0.00'])(
    '"%s" is no price',
    async Price => {
      expect(await readProduct({Price})).toMatchObject({
        unitPrice: null,
        notes: expect.arrayContaining(['noPrice']),
      });
    },
  );

  test.each([
    '-5.00',
    '(5.00)',
    '12.3.4',
    '10-20',
    'from 99',
    '12 50',
    '#REF!',
    '10000000',
  ])('"%s" is an invalid price', async Price => {
    expect((await previewRow({Price})).skipped).toMatchObject([
      {rowNumber: 2, reason: 'invalidPrice', value: Price},
    ]);
  });

  test.each(['1,250', '1.250'])('"%s" is asked about', async Price => {
    expect(await previewRow({Price})).toMatchObject({
      added: [],
      questions: [{option: 'decimalSeparator', rowNumber: 2, value: Price}],
    });
  });

  test.each([
    ['.', 1250],
    [',', 1.25],
  ])(
    'with decimal separator "%s", "1,250" is %d',
    async (decimalSeparator, expectedPrice) => {
      expect(
        (await readProduct({Price: '1,250'}, {decimalSeparator})).unitPrice,
      ).toBe(expectedPrice);
    },
  );
});

describe('tax and markup', () => {
  test('tax is removed from prices that include it', async () => {
    expect(
      (await readProduct({Price: '120'}, {pricesIncludeTax: true, taxRate: 20}))
        .unitPrice,
    ).toBe(100);
  });

  test('a heading that mentions included VAT sets the option', async () => {
    expect(
      (await previewRow({'RRP inc. VAT': '120'})).options.pricesIncludeTax,
    ).toBe(true);
  });

  test('the column without VAT is preferred', async () => {
    expect(
      (await previewRow({'Price inc VAT': '120', 'Price ex VAT': '100'}))
        .options.columns.price,
    ).toBe(3);
  });

  test('a trade price asks for the markup', async () => {
    expect((await previewRow({'Trade price': '100'})).questions).toEqual([
      {option: 'markupPct'},
    ]);
  });

  test('a cost is marked up in exact decimals', async () => {
    expect(
      await readProduct({Price: '10.05'}, {priceKind: 'cost', markupPct: 50}),
    ).toMatchObject({costPrice: 10.05, unitPrice: 15.08});
  });

  test('a list with both prices fills both', async () => {
    expect(
      await readProduct({Trade: '60', 'RRP inc VAT': '120'}),
    ).toMatchObject({costPrice: 60, unitPrice: 100});
  });
});

describe('tiles', () => {
  const TILE = {Name: 'Slate tile', Size: '600x300', 'Tiles per box': 8};

  test.each([
    ['m2', 36],
    ['each', 200],
    ['Box', 25],
  ])('a price of 25 per %s is %d a box', async (Unit, unitPrice) => {
    expect(await readProduct({...TILE, Price: '25', Unit})).toMatchObject({
      unit: 'box',
      unitPrice,
    });
  });

  test('the heading "£/m²" names the price and its unit', async () => {
    expect((await readProduct({...TILE, '£/m²': '25'})).unitPrice).toBe(36);
  });

  test('a price without a unit is asked about', async () => {
    expect((await previewRow({...TILE, Price: '25'})).questions).toMatchObject([
      {option: 'tilePriceUnit'},
    ]);
  });

  test('tilePriceUnit answers that question', async () => {
    expect(
      (await readProduct({...TILE, Price: '25'}, {tilePriceUnit: 'm²'}))
        .unitPrice,
    ).toBe(36);
  });

  test('a price per m² is not converted with an assumed size', async () => {
    expect(
      await readProduct({...TILE, Size: '', 'Price per m²': '25'}),
    ).toMatchObject({unit: 'm²', unitPrice: 25});
  });

  test('a price per box needs the number of tiles', async () => {
    expect(
      (await previewRow({...TILE, 'Tiles per box': '', 'Price per box': '25'}))
        .skipped[0].reason,
    ).toBe('invalidTilesPerBox');
  });

  test('a cost column can have another unit than the price', async () => {
    expect(
      await readProduct({...TILE, 'Price per m²': '25', 'Cost per box': '20'}),
    ).toMatchObject({unitPrice: 36, costPrice: 20});
  });
});

describe('matching', () => {
  const existingProduct = buildProduct({
    code: 'A1',
    supplier: 'Acme',
    unitPrice: 100,
    costPrice: 60,
  });
  const previewUpdate = (cells, products = [existingProduct]) =>
    previewRow({Supplier: 'Acme', ...cells}, {}, products);

  test('supplier and code match in any letter case', async () => {
    const {updated} = await previewUpdate({
      Code: 'a1',
      Supplier: 'ACME',
      Price: '110',
    });
    expect(updated).toMatchObject([
      {unitPrice: 110, previousUnitPrice: 100, costPrice: 60},
    ]);
  });

  test("another supplier's code is a new product", async () => {
    expect(
      (await previewUpdate({Supplier: 'Other', Price: '110'})).counts,
    ).toMatchObject({added: 1, updated: 0});
  });

  test('the same price is unchanged', async () => {
    expect((await previewUpdate({Price: '100.00'})).counts.unchanged).toBe(1);
  });

  test('POA keeps the stored price', async () => {
    expect(await previewUpdate({Price: 'POA'})).toMatchObject({
      counts: {unchanged: 1},
      noteCounts: {priceKept: 1},
    });
  });

  test('every product with the code is updated', async () => {
    expect(
      (await previewUpdate({Price: '110'}, [existingProduct, existingProduct]))
        .counts.updated,
    ).toBe(2);
  });

  test('a stored tile supplies the size that the list lacks', async () => {
    const tile = {
      ...existingProduct,
      category: 'tile',
      unit: 'box',
      tileWidthMm: 600,
      tileHeightMm: 600,
      tilesPerBox: 3,
    };
    expect(
      (await previewUpdate({'Price per m²': '47.50'}, [tile])).updated[0]
        .unitPrice,
    ).toBe(51.3);
  });

  test('a repeated row with the same price is imported once', async () => {
    expect(
      await previewContent('Code,Name,Price\nA1,Bath,10\nA1,Bath,10.00'),
    ).toMatchObject({
      added: [{rowNumber: 2}],
      skipped: [{rowNumber: 3, reason: 'repeatedRow'}],
    });
  });

  test.each([
    [{Code: ''}, 'missingCode'],
    [{Name: ''}, 'missingName'],
    [{Code: '5.01235E+12'}, 'damagedCode'],
    [{Name: 'x'.repeat(201)}, 'textTooLong'],
    [{Unit: 'per 100'}, 'invalidUnit'],
  ])('a row with %j is skipped as %s', async (cells, reason) => {
    expect((await previewRow({Price: '10', ...cells})).skipped).toMatchObject([
      {reason},
    ]);
  });
});
