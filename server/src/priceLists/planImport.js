import {createShapeChooser} from './categories.js';
import {RowError, RowQuestion} from './cells.js';
import {getProductKey, getSectionLabel, readEntry} from './entries.js';
import {REQUIRED_FIELDS} from './headings.js';
import {resolveLayout} from './layout.js';
import {buildProduct} from './products.js';

const UPDATED_FIELDS = ['unitPrice', 'costPrice', 'unit', 'tilesPerBox'];
const MAXIMUM_RELATED_ROW_COUNT = 20;
const MAXIMUM_TEXT_LENGTH = 200;

function groupByProduct(items) {
  const groups = new Map();
  for (const item of items) {
    const key = getProductKey(item);
    groups.set(key, groups.get(key) ?? []);
    groups.get(key).push(item);
  }
  return groups;
}

function skipRow(plan, {rowNumber, code, name}, details) {
  const shorten = cell => String(cell).slice(0, MAXIMUM_TEXT_LENGTH);
  plan.skipped.push({
    rowNumber,
    code: shorten(code),
    name: shorten(name),
    ...details,
  });
}

/** Returns the result of `operation`, or records its RowError and returns null. */
function tryRow(plan, source, operation) {
  try {
    return operation();
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const {reason, value, option} = error;
    skipRow(plan, source, {reason, value});
    if (
      error instanceof RowQuestion &&
      !plan.questions.some(question => question.option === option)
    ) {
      plan.questions.push({option, rowNumber: source.rowNumber, value});
    }
    return null;
  }
}

function readEntries(plan, tables) {
  const entries = [];
  let sectionLabel = '';
  for (const table of tables) {
    for (const row of table.rows) {
      const rowLabel = getSectionLabel(row);
      if (rowLabel !== null) {
        sectionLabel = rowLabel;
        continue;
      }
      const source = {
        rowNumber: row.rowNumber,
        code: table.getCell(row, 'code'),
        name: table.getCell(row, 'name'),
      };
      entries.push(
        tryRow(plan, source, () => readEntry(row, table, sectionLabel)),
      );
    }
  }
  return entries.filter(Boolean);
}

/** Keeps the first of a code's rows if they agree on the price, and none if they differ. */
function removeDuplicates(plan, entries) {
  const describePrice = ({price, cost, priceUnit}) =>
    `${price} ${cost} ${priceUnit}`;
  return [...groupByProduct(entries).values()].flatMap(group => {
    if (group.length === 1) {
      return group;
    }
    const rowNumbers = group
      .slice(0, MAXIMUM_RELATED_ROW_COUNT)
      .map(entry => entry.rowNumber);
    const isConflict = new Set(group.map(describePrice)).size > 1;
    const keptCount = isConflict ? 0 : 1;
    for (const entry of group.slice(keptCount)) {
      skipRow(plan, entry, {
        reason: isConflict ? 'conflictingRows' : 'repeatedRow',
        value: String(entry.priceCell),
        rowNumbers,
      });
    }
    return group.slice(0, keptCount);
  });
}

function getAction(product, existingProduct) {
  if (!existingProduct) {
    return 'added';
  }
  return UPDATED_FIELDS.some(field => product[field] !== existingProduct[field])
    ? 'updated'
    : 'unchanged';
}

/** The labels of new products that name no category, and for which nothing else does. */
function listUnknownCategories(addedRows) {
  const rowCountsByLabel = new Map();
  for (const {label, notes} of addedRows) {
    if (label !== '' && notes.includes('defaultCategory')) {
      rowCountsByLabel.set(label, (rowCountsByLabel.get(label) ?? 0) + 1);
    }
  }
  return [...rowCountsByLabel]
    .map(([label, rowCount]) => ({label, rowCount}))
    .sort((a, b) => b.rowCount - a.rowCount);
}

function listOptionQuestions({columns, priceKind, markupPct}) {
  const missingFields = REQUIRED_FIELDS.filter(field => columns[field] == null);
  return [
    missingFields.length > 0 && {option: 'columns', missingFields},
    priceKind === 'cost' && markupPct === null && {option: 'markupPct'},
  ].filter(Boolean);
}

/**
 * Decides what each row of a price list does. Writes nothing.
 *
 * @param {object[]} sheets From `readSheets`.
 * @param {object} request `options` and `shapes` as in `PriceListRequest`, and the account's live products.
 * @returns {object} `added`, `updated` and `unchanged` hold `{rowNumber, product, existingProduct, notes}`.
 */
export function planImport(
  sheets,
  {options = {}, shapes = [], existingProducts = []},
) {
  const layout = resolveLayout(sheets, options);
  const plan = {
    layout,
    questions: listOptionQuestions(layout.options),
    added: [],
    updated: [],
    unchanged: [],
    skipped: [],
  };
  const hasColumns = !plan.questions.some(({option}) => option === 'columns');
  const entries = hasColumns
    ? removeDuplicates(plan, readEntries(plan, layout.tables))
    : [];

  const chooseShape = createShapeChooser(shapes);
  const existingProductsByKey = groupByProduct(existingProducts);
  for (const entry of entries) {
    // Duplicating a product in the app can give several products one code.
    for (const existingProduct of existingProductsByKey.get(
      getProductKey(entry),
    ) ?? [null]) {
      const result = tryRow(plan, entry, () =>
        buildProduct(entry, existingProduct, chooseShape),
      );
      if (result) {
        plan[getAction(result.product, existingProduct)].push({
          product: result.product,
          notes: result.notes,
          existingProduct,
          rowNumber: entry.rowNumber,
          label: entry.label,
        });
      }
    }
  }
  plan.skipped.sort((a, b) => a.rowNumber - b.rowNumber);
  return {...plan, unknownCategories: listUnknownCategories(plan.added)};
}
