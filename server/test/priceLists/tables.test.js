import {expect, test} from 'vitest';
import {previewContent} from '../support/priceLists.js';

const previewLines = (lines, options) =>
  previewContent(lines.join('\n'), options);

async function readPrices(lines, options) {
  const {added} = await previewLines(lines, options);
  return added.map(product => product.unitPrice);
}

test("a second table's prices have the unit of its own heading", async () => {
  expect(
    await readPrices([
      'Code,Name,Size,Tiles per box,Price per m²',
      'A1,Slate tile,600x300,8,25',
      'Code,Name,Size,Tiles per box,Price per box',
      'A2,Marble tile,600x300,8,40',
    ]),
  ).toEqual([36, 40]);
});

test('a second table can order its columns differently', async () => {
  expect(
    await readPrices([
      'Code,Name,Width,Price',
      'A1,Bath,1700,300',
      'SKU,Description,Price,Width',
      'A2,Basin,90,550',
    ]),
  ).toEqual([300, 90]);
});

test('a table above one with more columns is read too', async () => {
  expect(
    await readPrices([
      'Code,Name,Price',
      'A1,Bath,300',
      'Code,Name,Price,Width',
      'A2,Basin,90,550',
    ]),
  ).toEqual([300, 90]);
});

test('tax is removed only in the table whose heading includes it', async () => {
  expect(
    await readPrices([
      'Code,Name,Price',
      'A1,Bath,120',
      'Code,Name,Price inc VAT',
      'A2,Basin,120',
    ]),
  ).toEqual([120, 100]);
});

test('the price column that the user chose applies to a second table', async () => {
  expect(
    await readPrices(
      [
        'Code,Name,Price 2026,Price 2027',
        'A1,Bath,300,310',
        'Code,Name,Width,Price 2026,Price 2027',
        'A2,Basin,550,90,95',
      ],
      {columns: {code: 0, name: 1, price: 3}},
    ),
  ).toEqual([310, 95]);
});

test('a table of costs after one of selling prices is skipped', async () => {
  const {skipped} = await previewLines([
    'Code,Name,RRP',
    'A1,Bath,300',
    'Code,Name,Trade price',
    'A2,Basin,50',
  ]);
  expect(skipped).toMatchObject([{code: 'A2', reason: 'invalidPrice'}]);
});
