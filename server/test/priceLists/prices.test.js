import {describe, expect, test} from 'vitest';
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
    ['0,125', 0.13],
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

test('a price in another currency than the rest is skipped', async () => {
  expect(
    await previewContent('Code,Name,Price\nA1,Bath,£120\nA2,Basin,€100'),
  ).toMatchObject({
    added: [{code: 'A1'}],
    skipped: [{code: 'A2', reason: 'invalidPrice'}],
  });
});

test('a price for a hundred is not taken for the price of one', async () => {
  expect((await previewRow({'Price per 100': '12'})).skipped).toMatchObject([
    {reason: 'invalidUnit', value: 'Price per 100'},
  ]);
});

test.each(['Price (pence)', 'Price (p)', 'Price in cents'])(
  'a price under "%s" is not taken for whole pounds or euros',
  async heading => {
    expect((await previewRow({[heading]: '11900'})).skipped).toMatchObject([
      {reason: 'invalidPrice', value: `${heading}: 11900`},
    ]);
  },
);

describe('tax and markup', () => {
  test.each([
    [{'Price incl. 20% VAT': '120'}, true],
    [{'Price (VAT inclusive)': '120'}, true],
    [{'Price not including VAT': '120'}, false],
    [{'Gross price': '120', VAT: '20'}, true],
    [{'Gross price': '120', 'Nett price': '70'}, false],
  ])('for %j, pricesIncludeTax is %s', async (cells, expectedValue) => {
    expect((await previewRow(cells)).options.pricesIncludeTax).toBe(
      expectedValue,
    );
  });

  test.each([
    ['All prices include VAT', true],
    ['Prices do not include VAT', false],
  ])(
    'under the title "%s", pricesIncludeTax is %s',
    async (title, expectedValue) => {
      const {options} = await previewContent(
        `${title}\nCode,Name,Price\nA1,Bath,120`,
      );
      expect(options.pricesIncludeTax).toBe(expectedValue);
    },
  );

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

  test.each([
    {'Price per unit': '25', Unit: 'm2'},
    {'Price each': '25', UOM: 'm2'},
    {'Price per m²': '25', 'Sold by': 'box'},
    {'Price per tile': '4.50', 'Sold by': 'box'},
    {'Price per box (1.44 m²)': '36'},
    {'Price per m²/box': '36', Unit: 'box'},
    {Price: '36', Unit: 'Box (1.44 m²)'},
    {Price: '36', Unit: '8 pcs/box'},
  ])('%j is 36 a box', async cells => {
    expect((await readProduct({...TILE, ...cells})).unitPrice).toBe(36);
  });

  test('adhesive by the bag is not priced per m² like the tiles above it', async () => {
    expect(
      (await readProduct({Name: 'Adhesive', 'Price per m²': '18', Unit: 'bag'}))
        .unit,
    ).toBe('each');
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
