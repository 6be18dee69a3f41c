import {readFileSync} from 'node:fs';
import writeExcelFile from 'write-excel-file/node';
import {productCategory} from '../../src/database/schema/records.js';
import {planImport} from '../../src/priceLists/planImport.js';
import {describePlan} from '../../src/priceLists/preview.js';
import {readSheets} from '../../src/priceLists/readSheets.js';

const buildShape = (id, category, name, [widthMm, depthMm, heightMm]) => ({
  id,
  category,
  name,
  widthMm,
  depthMm,
  heightMm,
});

export const SHAPES = [
  buildShape('bathSingleEnded', 'bath', 'Single-ended bath', [1700, 700, 510]),
  buildShape('basinPedestal', 'basin', 'Pedestal basin', [550, 440, 850]),
  buildShape('basinCountertop', 'basin', 'Countertop basin', [430, 300, 120]),
  buildShape('towelRadiator', 'radiator', 'Towel radiator', [500, 100, 1200]),
  buildShape('tileWhiteGloss', 'tile', 'White gloss', [600, 9, 300]),
  ...productCategory.enumValues.map(category =>
    buildShape(category, category, 'Generic', [400, 400, 400]),
  ),
];

export function readFixture(name) {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
}

/** @param {Record<string, any[][]>} rowsBySheetName */
export function createWorkbook(rowsBySheetName) {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({sheet, data})),
  ).toBuffer();
}

/** Previews bytes or CSV text without a server. */
export async function previewContent(content, options, existingProducts) {
  const sheets = await readSheets(Buffer.from(content));
  return describePlan(
    sheets,
    planImport(sheets, {options, shapes: SHAPES, existingProducts}),
  );
}

/** Previews a file with one product, whose cells are given by heading. */
export function previewRow(cellsByHeading, options, existingProducts) {
  const cells = {Code: 'A1', Name: 'Bath', ...cellsByHeading};
  const formatLine = values =>
    values.map(value => `"${String(value).replaceAll('"', '""')}"`).join(',');
  return previewContent(
    `${formatLine(Object.keys(cells))}\n${formatLine(Object.values(cells))}`,
    options,
    existingProducts,
  );
}
