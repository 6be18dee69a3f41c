const MAXIMUM_LISTED_ROW_COUNT = 500;
const MAXIMUM_LISTED_LABEL_COUNT = 100;

/** @returns {object} A `PriceListRow`. */
export function describeRow({rowNumber, product, existingProduct, notes}) {
  return {
    rowNumber,
    code: product.code,
    name: product.name,
    category: product.category,
    supplier: product.supplier,
    shapeId: product.shapeId,
    widthMm: product.widthMm,
    depthMm: product.depthMm,
    heightMm: product.heightMm,
    tilesPerBox: product.tilesPerBox,
    unit: product.unit,
    unitPrice: product.unitPrice,
    costPrice: product.costPrice,
    previousUnitPrice: existingProduct?.unitPrice ?? null,
    notes,
  };
}

/** @returns {object} `PriceListCounts`. */
export function countRows({added, updated, unchanged, skipped}) {
  return {
    added: added.length,
    updated: updated.length,
    unchanged: unchanged.length,
    skipped: skipped.length,
  };
}

function countNotes({added, updated, unchanged}) {
  const noteCounts = {};
  for (const note of [...added, ...updated, ...unchanged].flatMap(
    row => row.notes,
  )) {
    noteCounts[note] = (noteCounts[note] ?? 0) + 1;
  }
  return noteCounts;
}

/** @returns {object} A `PriceListPreview`. */
export function describePlan(sheets, plan) {
  const {fileColumns, fileCurrency, options} = plan.layout;
  return {
    sheetNames: sheets.map(sheet => sheet.name).filter(name => name !== null),
    fileColumns,
    fileCurrency,
    options,
    questions: plan.questions,
    unknownCategories: plan.unknownCategories.slice(
      0,
      MAXIMUM_LISTED_LABEL_COUNT,
    ),
    counts: countRows(plan),
    noteCounts: countNotes(plan),
    added: plan.added.slice(0, MAXIMUM_LISTED_ROW_COUNT).map(describeRow),
    updated: plan.updated.slice(0, MAXIMUM_LISTED_ROW_COUNT).map(describeRow),
    skipped: plan.skipped.slice(0, MAXIMUM_LISTED_ROW_COUNT),
  };
}
