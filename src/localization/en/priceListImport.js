const formatNumber = count => count.toLocaleString('en-GB');

const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

const MAX_LISTED_ROW_COUNT = 6;

function formatRowNumbers(rowNumbers) {
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return rowNumbers.length > MAX_LISTED_ROW_COUNT
    ? `${listedRows}…`
    : listedRows;
}

const FIELDS = {
  code: 'Code',
  name: 'Name',
  price: 'Price',
  costPrice: 'Cost price',
  category: 'Category',
  supplier: 'Supplier',
  unit: 'Unit',
  size: 'Size',
  width: 'Width',
  depth: 'Depth',
  height: 'Height',
  tilesPerBox: 'Tiles per box',
};

const CONNECTION_ERROR =
  'The server couldn’t be reached. Check the connection and try again.';

export default {
  title: 'Import a price list',
  offline:
    'Importing needs a connection. Everything else keeps working offline.',
  chooseFile: 'Choose a file',
  changeFile: 'Change file',
  reading: fileName => `Reading ${fileName}…`,

  start: {
    title: 'Bring in a supplier’s whole range',
    message:
      'Choose a CSV or Excel (XLSX) file of up to 20 MB and 50,000 rows.',
    steps: [
      {
        title: 'Any layout',
        message:
          'It needs a code, a name and a price. The columns are found for you.',
      },
      {
        title: 'Check first',
        message:
          'You see what will be added, updated or skipped before anything changes.',
      },
      {
        title: 'Next year’s list',
        message:
          'Matching codes get their new prices and keep their photos and shapes.',
      },
    ],
  },

  columns: {
    title: 'Columns',
    subtitle: 'Check that each column of the file is read as the right thing.',
    fields: FIELDS,
    ignore: 'Don’t import',
    showAll: count => `Show all ${count} columns`,
    unnamed: number => `Column ${number}`,
    missing: fields =>
      `Choose a column for: ${fields.map(field => FIELDS[field]).join(', ')}.`,
  },

  options: {
    title: 'Supplier and prices',
    supplier: 'Supplier',
    supplierRequiredHint: 'Needed to match next year’s list to these products.',
    supplierFallbackHint: 'Used for rows that name no supplier.',
    priceKind: 'The prices are',
    priceKinds: {selling: 'Selling prices', cost: 'My costs'},
    markup: 'Mark-up',
    markupHint: 'Added to each cost to give your selling price.',
    pricesIncludeTax: 'Prices include tax',
    taxRate: 'Tax included',
    taxHint: 'Taken off now, and added again on each quote.',
    sheet: 'Sheet',
    headerRow: 'Headings',
    formatHeaderRow: rowNumber =>
      rowNumber === 0 ? 'The file has none' : `In row ${rowNumber}`,
    unknownCategories: 'Which category are these?',
    chooseCategory: 'Choose…',
    currencyMismatch: (fileCurrency, currency) =>
      `This file is in ${fileCurrency} and your account is in ${currency}. Prices are not converted.`,
  },

  questions: {
    decimalSeparator: {
      label: 'Decimal separator',
      ask: ({value, rowNumber}) =>
        `Row ${rowNumber} has the price “${value}”. What marks the decimals in this file?`,
      answers: {'.': 'Point: 1,234.56', ',': 'Comma: 1.234,56'},
    },
    lengthUnit: {
      label: 'Sizes are in',
      ask: ({value, rowNumber}) =>
        `Row ${rowNumber} has the size “${value}”. Which unit is that?`,
      answers: {mm: 'mm', cm: 'cm', m: 'm'},
    },
    tilePriceUnit: {
      label: 'Tiles are priced per',
      ask: ({rowNumber}) =>
        `Row ${rowNumber} is a tile. What is its price for?`,
      answers: {each: 'Tile', 'm²': 'm²', box: 'Box'},
    },
  },

  rows: {
    title: 'Preview',
    tabs: {
      added: count => `Add ${formatNumber(count)}`,
      updated: count => `Update ${formatNumber(count)}`,
      skipped: count => `Skip ${formatNumber(count)}`,
    },
    empty: {
      added: 'No new products in this file.',
      updated: 'No product in your catalogue changes.',
      skipped: 'No row is skipped.',
    },
    rowNumber: rowNumber => `Row ${rowNumber}`,
    previousPrice: price => `was ${price}`,
    unchanged: count =>
      `${formatCount(count, 'product is', 'products are')} already up to date.`,
    truncated: (shownCount, count) =>
      `Showing the first ${shownCount} of ${formatNumber(count)} rows.`,
    notes: {
      priceKept: 'Keeps its price',
      defaultSize: 'Size from generic shape',
      defaultCategory: 'Category not known',
      boxPrice: 'Converted to a box price',
    },
    noteSummaries: {
      noPrice: count =>
        `${formatCount(count, 'product has', 'products have')} no price.`,
      priceKept: count =>
        `${formatCount(count, 'product keeps its', 'products keep their')} old price.`,
      defaultSize: count =>
        `${formatCount(count, 'product takes', 'products take')} a missing size from the generic shape.`,
      defaultCategory: count =>
        `${formatCount(count, 'product has', 'products have')} no known category and will be under Accessory.`,
      boxPrice: count =>
        `${formatCount(count, 'tile price is', 'tile prices are')} converted to a price per box.`,
    },
    skipReasons: {
      missingCode: () => 'It has no code.',
      missingName: () => 'It has no name.',
      damagedCode: () =>
        'A spreadsheet has turned the code into a number. Format that column as text and save the file again.',
      textTooLong: () => 'The code, name or supplier is too long.',
      invalidPrice: ({value}) => `“${value}” can’t be read as a price.`,
      invalidSize: ({value}) => `“${value}” can’t be read as a size.`,
      invalidUnit: ({value}) => `“${value}” isn’t each, m² or box.`,
      invalidTilesPerBox: ({value}) =>
        value
          ? `“${value}” isn’t a number of tiles per box.`
          : 'The number of tiles per box is missing.',
      extraCells: () => 'It has more cells than there are headings.',
      conflictingRows: ({rowNumbers}) =>
        `Rows ${formatRowNumbers(rowNumbers)} give this code different prices.`,
      repeatedRow: ({rowNumbers}) => `It repeats row ${rowNumbers[0]}.`,
      needsAnswer: () =>
        'It is waiting for your answer about the prices or sizes.',
    },
  },

  importProducts: count =>
    count === 0 ? 'Import' : `Import ${formatCount(count, 'product')}`,
  blockers: {
    questions: 'Answer the question above first.',
    columns: 'Choose the missing columns first.',
    supplier: 'Enter the supplier first.',
    numbers: 'Enter the percentage first.',
    nothingToImport: 'Nothing in this file changes your catalogue.',
  },

  result: {
    title: 'Price list imported',
    message: ({added, updated, unchanged, skipped}) =>
      [
        `${formatCount(added, 'product')} added`,
        `${formatNumber(updated)} updated`,
        unchanged > 0 && `${formatNumber(unchanged)} already up to date`,
        skipped > 0 && `${formatCount(skipped, 'row')} skipped`,
      ]
        .filter(Boolean)
        .join(', ') + '.',
    downloading: 'Downloading the products to this device…',
    done: 'Open the catalogue',
    importAnother: 'Import another',
  },

  errors: {
    payloadTooLarge: () =>
      'This file is over 20 MB. Split it into smaller files and import each one.',
    priceListTooLarge: () =>
      'This file has more than 50,000 rows or 200 columns, or is too big once opened. Split it and import each part.',
    priceListEmpty: () => 'This file has no rows.',
    priceListUnsupported: () =>
      'This isn’t a CSV or XLSX file. Open it in a spreadsheet, remove any password and save it as one of those.',
    priceListUnreadable: ({rowNumber}) =>
      `This file is damaged${rowNumber ? ` at row ${rowNumber}` : ''}. Open it in a spreadsheet and save it again.`,
    fileUnreadable: () =>
      'This file couldn’t be opened. Download it to this device and try again.',
    notFound: () => 'This upload has expired. Choose the file again.',
    subscriptionExpired: () =>
      'Renew your subscription to import a price list.',
    unauthorized: () => 'Sign in again to import a price list.',
    rateLimited: () => 'The server is busy. Try again in a minute.',
    serviceUnavailable: () => 'The server is busy. Try again in a minute.',
    network: () => CONNECTION_ERROR,
    timeout: () => CONNECTION_ERROR,
    unexpectedResponse: () => CONNECTION_ERROR,
    unknown: () => 'Something went wrong on the server. Try again.',
  },
};
