import {expect, test} from 'vitest';
import {buildProduct} from '../support/builders.js';
import {previewContent, previewRow} from '../support/priceLists.js';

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

test('a tile priced per m² is not converted with its assumed size next time', async () => {
  const tile = {
    ...existingProduct,
    category: 'tile',
    unit: 'm²',
    tileWidthMm: 600,
    tileHeightMm: 300,
    tilesPerBox: 8,
  };
  expect(
    (await previewUpdate({'Price per m²': '100'}, [tile])).counts.unchanged,
  ).toBe(1);
});

test('a product stored per m² takes the unit of a row that says each', async () => {
  const products = [{...existingProduct, unit: 'm²'}];
  expect(
    (await previewUpdate({Price: '110', Unit: 'each'}, products)).updated,
  ).toMatchObject([{unit: 'each', unitPrice: 110}]);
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
