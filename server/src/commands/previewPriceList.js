import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {InvalidArgumentError, Option, program} from 'commander';
import {ApiError} from '../http/ApiError.js';
import {createTooLargeError, MAXIMUM_FILE_BYTES} from '../priceLists/limits.js';
import {planImport} from '../priceLists/planImport.js';
import {describeRow} from '../priceLists/preview.js';
import {readSheets} from '../priceLists/readSheets.js';
import {MEGABYTE} from '../units.js';
import {runCommand} from './runCommand.js';

const QUESTION_MESSAGES = {
  columns: ({missingFields}) =>
    `No heading was recognised for ${missingFields.join(', ')}; rename the headings or pass --columns`,
  markupPct: () =>
    'The prices are costs; pass --markup-pct, or --price-kind selling',
  decimalSeparator: ({value}) =>
    `The separator in "${value}" can mark decimals or thousands; pass --decimal-separator`,
  lengthUnit: ({value}) =>
    `The size "${value}" can be millimetres or centimetres; pass --length-unit`,
  tilePriceUnit: ({value}) =>
    `The tile price "${value}" can be per tile, m² or box; pass --tile-price-unit`,
};

const SKIP_MESSAGES = {
  missingCode: () => 'The code is empty',
  missingName: () => 'The name is empty',
  damagedCode: ({value}) =>
    `A spreadsheet turned the code into "${value}"; format the column as text`,
  textTooLong: ({value}) => `The text "${value}" is too long`,
  invalidPrice: ({value}) => `"${value}" is not a price from 0 to 9999999.99`,
  invalidSize: ({value}) => `"${value}" is not a size from 1 to 20000 mm`,
  invalidUnit: ({value}) => `The unit "${value}" is not each, m² or box`,
  invalidTilesPerBox: ({value}) =>
    `"${value}" is not a whole number of tiles per box`,
  extraCells: () =>
    'The row has more cells than the headings; quote the values that contain the delimiter',
  conflictingRows: ({code, rowNumbers}) =>
    `Code ${code} has different prices in rows ${rowNumbers.join(', ')}`,
  repeatedRow: ({code, rowNumbers}) =>
    `Code ${code} repeats row ${rowNumbers[0]}`,
  needsAnswer: ({value}) => `"${value}" is ambiguous`,
};

function parseNumber(text) {
  if (!/^\d+(\.\d+)?$/.test(text)) {
    throw new InvalidArgumentError('Expected a non-negative number.');
  }
  return Number(text);
}

async function previewFile(file, options) {
  // npm runs scripts in the package directory; INIT_CWD is where it was called.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  if ((await stat(filePath)).size > MAXIMUM_FILE_BYTES) {
    throw createTooLargeError(`over ${MAXIMUM_FILE_BYTES / MEGABYTE} MB`);
  }
  const plan = planImport(await readSheets(await readFile(filePath)), {
    options,
  });
  const questions = plan.questions.map(question => ({
    reason: 'needsAnswer',
    ...question,
    message: QUESTION_MESSAGES[question.option](question),
  }));
  const skippedRows = plan.skipped.map(row => ({
    ...row,
    message: SKIP_MESSAGES[row.reason](row),
  }));
  process.exitCode = questions.length > 0 ? 1 : 0;
  return {
    products: plan.added
      .map(describeRow)
      .map(({shapeId, previousUnitPrice, ...product}) => product),
    errors: [...questions, ...skippedRows],
  };
}

async function printPreview(file, options) {
  const preview = await previewFile(file, options).catch(error => {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    process.exitCode = 1;
    return {
      products: [],
      errors: [{reason: error.code, message: error.message, ...error.details}],
    };
  });
  console.log(JSON.stringify(preview, null, 2));
}

program
  .description(
    'Print how a CSV or XLSX price list is read, as JSON. Uses no database.',
  )
  .argument('<file>')
  .option('--sheet-name <name>', 'workbook sheet')
  .option(
    '--header-row-number <number>',
    'row of the headings, or 0 for none',
    parseNumber,
  )
  .option(
    '--columns <json>',
    'zero-based columns, such as {"code":0,"name":1,"price":4}',
    text => JSON.parse(text),
  )
  .option('--supplier <name>', 'supplier of rows that name none')
  .option('--prices-include-tax', 'remove tax from the prices')
  .option('--tax-rate <percent>', 'tax to remove (default 20)', parseNumber)
  .addOption(new Option('--price-kind <kind>').choices(['selling', 'cost']))
  .option('--markup-pct <percent>', 'markup on costs', parseNumber)
  .addOption(new Option('--decimal-separator <character>').choices(['.', ',']))
  .addOption(new Option('--length-unit <unit>').choices(['mm', 'cm', 'm']))
  .addOption(
    new Option('--tile-price-unit <unit>').choices(['each', 'm²', 'box']),
  )
  .action(printPreview);

await runCommand(() => program.parseAsync());
