import {RowError, RowQuestion, toWords} from './cells.js';
import {parseDecimal} from './prices.js';

const MAXIMUM_LENGTH_MM = 20_000;
const MILLIMETRES_PER_UNIT = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  inch: 25.4,
  inches: 25.4,
  '"': 25.4,
};
const AXIS_BY_LETTER = {w: 'width', d: 'depth', h: 'height'};
const SMALL_CATEGORIES = ['tap', 'showerFitting', 'accessory'];

// No bathroom product measures over 3 m, so a larger number is millimetres.
const LARGEST_CENTIMETRE_VALUE = 300;
const SMALLEST_EVIDENT_MILLIMETRE_VALUE = 100;

// Such as "600", "60 cm", "W600", "600mm (w)", or the range "760-800".
const MEASUREMENT =
  /^(?:\(?([wdhl])\)?:? ?|[ø⌀] ?)?(?:\d+ ?[-–] ?)?(\d[\d.,' ]*?) ?(mm|cm|m|in|")? ?(?:\(?([wdhl])\)?)?$/;
const SIZE_IN_NAME =
  /(?<![\d.,])\d{2,4} ?(?:mm|cm)?(?: ?[x×] ?\d{2,4} ?(?:mm|cm)?){1,2}(?![\d.,]\d|\d)/i;

/** Reads the unit and the axis order from a heading such as "Size H x W x D (cm)". */
export function parseSizeHeading(heading) {
  const words = toWords(String(heading).replace(/×/g, 'x').toLowerCase());
  const letters =
    /\b[wdh](?: ?x ?[wdh]){1,2}\b/.exec(words)?.[0].match(/[wdh]/g) ?? [];
  return {
    unit: /\b(mm|cm|m|in|inch|inches)$|\b(mm|cm)\b/.exec(words)?.[0] ?? null,
    isLength: /^l\b|\blength\b/.test(words),
    axes: letters.map(letter => AXIS_BY_LETTER[letter]),
  };
}

/** Splits a cell into `{number, unit, axis}` parts. Text without digits, such as "n/a", has none. */
function splitMeasurements(cell, heading) {
  if (!/[1-9]/.test(cell)) {
    return [];
  }
  const matches = String(cell)
    .toLowerCase()
    .split(/[x×*]/)
    .map(part => MEASUREMENT.exec(part.trim()));
  if (matches.includes(null) || matches.length > 3) {
    throw new RowError('invalidSize', cell);
  }
  // In "60 x 60 cm", the last unit applies to every number.
  const sharedUnit = matches.at(-1)[3] ?? heading.unit;
  return matches.map(([, prefix, number, unit, suffix], index) => ({
    cell,
    number,
    unit: unit ?? sharedUnit,
    axis: AXIS_BY_LETTER[prefix ?? suffix] ?? heading.axes[index] ?? null,
  }));
}

/** "1,700" is 1700 in millimetres and 1.7 in any other unit; the other reading is no product's size. */
function getValue({cell, number}, unit) {
  const separator = /[.,]/.exec(number)?.[0] ?? '.';
  const isGrouped = unit === 'mm' && typeof cell === 'string';
  const otherSeparator = separator === '.' ? ',' : '.';
  const value = parseDecimal(number, isGrouped ? otherSeparator : separator);
  if (!value) {
    throw new RowError('invalidSize', cell);
  }
  return value.toNumber();
}

/** Whether a cell shows that the file's numbers without a unit are millimetres. */
export function isMillimetreEvidence(cell) {
  return (
    !/[cm]m/i.test(cell) &&
    (String(cell).match(/(?<![\d.,])\d+/g) ?? []).some(
      value => value > LARGEST_CENTIMETRE_VALUE,
    )
  );
}

/** @returns {string | null} The unit of `measurements`, which name none; null when it is uncertain. */
function inferUnit(measurements, category, table) {
  if (measurements.some(({number}) => isMillimetreEvidence(number))) {
    return 'mm';
  }
  const isPlausibleInMillimetres =
    measurements.length === 1 ||
    SMALL_CATEGORIES.includes(category) ||
    measurements.some(
      measurement =>
        getValue(measurement, 'mm') >= SMALLEST_EVIDENT_MILLIMETRE_VALUE,
    );
  return table.hasMillimetreEvidence && isPlausibleInMillimetres
    ? 'mm'
    : table.lengthUnit;
}

function convertToMillimetres(measurement, defaultUnit) {
  const unit = measurement.unit ?? defaultUnit;
  const lengthMm = Math.round(
    getValue(measurement, unit) * MILLIMETRES_PER_UNIT[unit],
  );
  if (lengthMm < 1 || lengthMm > MAXIMUM_LENGTH_MM) {
    throw new RowError('invalidSize', measurement.cell);
  }
  return {axis: measurement.axis, lengthMm};
}

/** A size in a name, such as "Bath 1700 x 700", counts only when its unit is certain. */
function readNameMeasurements(name) {
  const size = SIZE_IN_NAME.exec(name)?.[0] ?? '';
  const hasUnit = /m$/i.test(size.trim());
  const measurements =
    hasUnit || isMillimetreEvidence(size)
      ? splitMeasurements(size, {unit: 'mm', axes: []})
      : [];
  return measurements.map(measurement => convertToMillimetres(measurement));
}

/**
 * With length, width and depth columns, a row that has a length is described
 * by its length and width, and its depth is vertical, as a bath's is.
 */
function arrangeSizeCells({size, width, depth, height}, sizeHeadings) {
  const pair = (cell, field) => ({cell, heading: sizeHeadings[field]});
  const hasNumber = cell => /[1-9]/.test(cell);
  if (!sizeHeadings.size.isLength || !hasNumber(size) || /[x×*]/i.test(size)) {
    return {
      size: pair(size, 'size'),
      width: pair(width, 'width'),
      depth: pair(depth, 'depth'),
      height: pair(height, 'height'),
    };
  }
  const hasVerticalDepth = hasNumber(width) && !hasNumber(height);
  return {
    size: pair('', 'size'),
    width: pair(size, 'size'),
    depth: hasNumber(width) ? pair(width, 'width') : pair(depth, 'depth'),
    height: hasVerticalDepth ? pair(depth, 'depth') : pair(height, 'height'),
  };
}

/**
 * Reads a row's dimensions from its size columns, or else from its name.
 *
 * @returns {{axis: 'width' | 'depth' | 'height' | null, lengthMm: number}[]}
 */
export function readMeasurements({name, sizeCells, table}, category) {
  const {size, ...axisCells} = arrangeSizeCells(sizeCells, table.sizeHeadings);
  // A bath's length runs along the wall and a WC's away from it, so it names no axis.
  const hasLength = axisCells.width.heading.isLength;
  let measurements = Object.entries(axisCells).flatMap(
    ([axis, {cell, heading}]) =>
      splitMeasurements(cell, {
        unit: heading.unit,
        axes: hasLength && axis !== 'height' ? [] : [axis],
      }),
  );
  if (measurements.length < 2) {
    measurements = [
      ...splitMeasurements(size.cell, size.heading),
      ...measurements,
    ];
  }
  if (measurements.length === 0) {
    return readNameMeasurements(name);
  }

  const withoutUnit = measurements.filter(({unit}) => !unit);
  const defaultUnit =
    withoutUnit.length > 0 ? inferUnit(withoutUnit, category, table) : 'mm';
  if (!defaultUnit) {
    throw new RowQuestion('lengthUnit', withoutUnit[0].cell);
  }
  return measurements.map(measurement =>
    convertToMillimetres(measurement, defaultUnit),
  );
}
