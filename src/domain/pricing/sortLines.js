import {normalizeSearchText} from '../catalogue/search';

const DIGITS_PATTERN = /\d+/g;
const PADDED_DIGIT_COUNT = 12;

/** Pads numbers inside text, so that "VN-600" sorts before "VN-1200". */
function getSortKey(value) {
  return typeof value === 'string'
    ? normalizeSearchText(value).replace(DIGITS_PATTERN, digits =>
        digits.padStart(PADDED_DIGIT_COUNT, '0'),
      )
    : value;
}

/** Sorts a copy of `lines` by one field. Lines without a value come last in both directions. */
export function sortLines(lines, {field, isDescending}) {
  const hasValue = line => line[field] !== null && line[field] !== '';
  const direction = isDescending ? -1 : 1;
  const sortedLines = lines.filter(hasValue).sort((first, second) => {
    const firstKey = getSortKey(first[field]);
    const secondKey = getSortKey(second[field]);
    return (
      direction * (Number(firstKey > secondKey) - Number(firstKey < secondKey))
    );
  });
  return sortedLines.concat(lines.filter(line => !hasValue(line)));
}
