import {createRequire} from 'node:module';
import path from 'node:path';

const requireFromServer = createRequire(path.resolve('server/package.json'));

/** Adds a product from the Catalogue screen. `fields` maps field labels to text. */
export async function addProduct(app, category, fields) {
  await app.tap(category);
  await app.tap('Add product');
  for (const [label, text] of Object.entries(fields)) {
    await app.fill(label, text);
  }
  await app.tap('Save product');
}

export function getProductCard(app, name) {
  return app.getButton(new RegExp(`^${name}, `));
}

/** Taps `buttonName` and answers the file chooser with a path or `{name, mimeType, buffer}`. */
export async function chooseFile(app, buttonName, file) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.tap(buttonName);
  await (await chooserPromise).setFiles(file);
}

/** Opens the import screen from the Catalogue, and chooses a CSV file made of `lines`. */
export async function choosePriceList(app, lines) {
  await app.tap('Import a price list');
  await chooseFile(app, 'Choose a file', buildCsvFile(lines));
}

export function buildCsvFile(lines) {
  return {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

/** `rowsBySheetName` maps each sheet's name to its rows of cell values. */
export async function buildXlsxFile(rowsBySheetName) {
  const writeExcelFile = requireFromServer('write-excel-file/node');
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  return {
    name: 'prices.xlsx',
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    buffer: await writeExcelFile(sheets).toBuffer(),
  };
}
