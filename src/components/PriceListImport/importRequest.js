import {parseNumberText} from 'common/NumberField/parseNumberText';
import {SHAPES} from 'domain/catalogue/shapes';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import strings from 'localization/en';

const MARKUP_RULES = {
  min: 0,
  max: 1000,
  maxDecimals: 2,
  unit: '%',
  isOptional: true,
};
const TAX_RULES = {...NUMBER_RANGES.percentage, maxDecimals: 2, unit: '%'};

const REQUEST_SHAPES = SHAPES.map(
  ({id, category, widthMm, depthMm, heightMm}) => ({
    id,
    category,
    name: strings.shapes[id],
    widthMm,
    depthMm,
    heightMm,
  }),
);

/**
 * `choices` are the PriceListOptions that the user has set, with the two
 * percentages as typed text. The server detects the other options.
 */
export function parsePercentages({markupText, taxRateText}) {
  return {
    markup: parseNumberText(markupText, MARKUP_RULES),
    tax: parseNumberText(taxRateText, TAX_RULES),
  };
}

/** Builds the body of a preview or an import. */
export function buildImportRequest(uploadId, choices) {
  const {markupText, taxRateText, supplier, ...options} = choices;
  const {markup, tax} = parsePercentages(choices);
  return {
    uploadId,
    shapes: REQUEST_SHAPES,
    options: {
      ...options,
      supplier: supplier.trim(),
      markupPct: markup.value ?? null,
      taxRate: tax.value,
    },
  };
}

/** Reads `field` from the column at `columnIndex`. A null `field` ignores that column. */
export function assignColumn(columns, columnIndex, field) {
  const entries = Object.entries(columns).map(([name, index]) => [
    name,
    index === columnIndex ? null : index,
  ]);
  return {...Object.fromEntries(entries), ...(field && {[field]: columnIndex})};
}

export function hasSupplierColumn(options) {
  return Number.isInteger(options.columns.supplier);
}

/** Returns why the import cannot start yet, as a key of the `blockers` strings, or null. */
export function findImportBlocker({questions, counts}, options) {
  const askedOptions = questions.map(question => question.option);
  if (askedOptions.includes('columns')) {
    return 'columns';
  }
  if (
    askedOptions.includes('markupPct') ||
    (options.pricesIncludeTax && parsePercentages(options).tax.errorMessage)
  ) {
    return 'numbers';
  }
  if (askedOptions.length > 0) {
    return 'questions';
  }
  // Products match on supplier and code, so lists without a supplier would overwrite each other.
  if (!hasSupplierColumn(options) && options.supplier.trim() === '') {
    return 'supplier';
  }
  return counts.added + counts.updated === 0 ? 'nothingToImport' : null;
}
