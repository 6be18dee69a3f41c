import {unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {MEGABYTE} from '../../src/units.js';
import {createWorkbook, previewContent} from '../support/priceLists.js';

const HEADINGS = ['Code', 'Name', 'Price'];

async function editSheet(editXml) {
  const parts = unzipSync(
    await createWorkbook({Prices: [HEADINGS, ['A1', 'Bath', 20]]}),
  );
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync(
    {
      ...parts,
      [name]: Buffer.from(editXml(Buffer.from(parts[name]).toString())),
    },
    {level: 1},
  );
}

test('a numeric cell is never ambiguous', async () => {
  const {added} = await previewContent(
    await createWorkbook({Prices: [HEADINGS, [1001, 'Bath', 1.255]]}),
  );
  expect(added).toMatchObject([{code: '1001', unitPrice: 1.26}]);
});

test('row numbers count empty rows', async () => {
  const {added} = await previewContent(
    await createWorkbook({
      Prices: [[], [], HEADINGS, [], ['A1', 'Bath', 20]],
    }),
  );
  expect(added[0].rowNumber).toBe(5);
});

test('the sheet with headings is chosen over a cover sheet', async () => {
  const preview = await previewContent(
    await createWorkbook({
      Cover: [['Welcome']],
      Prices: [HEADINGS, ['A1', 'Bath', 20]],
    }),
  );
  expect(preview).toMatchObject({
    sheetNames: ['Cover', 'Prices'],
    options: {sheetName: 'Prices'},
    counts: {added: 1},
  });
});

test('sheetName selects another sheet', async () => {
  const workbook = await createWorkbook({
    Baths: [HEADINGS, ['A1', 'Bath', 20]],
    Taps: [HEADINGS, ['T1', 'Tap', 5]],
  });
  expect(
    (await previewContent(workbook, {sheetName: 'Taps'})).added[0].code,
  ).toBe('T1');
});

test('a truncated workbook is unreadable', async () => {
  const workbook = await createWorkbook({Prices: [HEADINGS]});
  await expect(previewContent(workbook.subarray(0, 600))).rejects.toMatchObject(
    {code: 'priceListUnreadable'},
  );
});

test('a workbook that expands beyond 100 MB is too large', async () => {
  const workbook = await editSheet(xml => xml + ' '.repeat(101 * MEGABYTE));
  await expect(previewContent(workbook)).rejects.toMatchObject({
    code: 'priceListTooLarge',
  });
});

test('a value in the last cell of a sheet is too large', async () => {
  const workbook = await editSheet(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    ),
  );
  await expect(previewContent(workbook)).rejects.toMatchObject({
    code: 'priceListTooLarge',
  });
});

test('a formatted empty cell far outside the table is ignored', async () => {
  const workbook = await editSheet(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="60000"><c r="XFD60000" s="0"/></row></sheetData>',
    ),
  );
  expect((await previewContent(workbook)).counts.added).toBe(1);
});
