/**
 * Parsers for typed numbers. Each returns `{value}` or `{error}`, where error is
 * 'required', 'notWholeNumber', 'notNumber', 'ambiguous', 'tooManyDecimals' or
 * 'outOfRange'.
 */

const INTEGER_PATTERN = /^-?\d+$/;
const DECIMAL_PATTERN = /^-?(?:\d+[.,]?|\d*[.,](\d+))$/;
// "1,250" is 1250 in Britain and 1.25 in Germany.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function checkRange(value, {min = 0, max = Infinity}) {
  return value < min || value > max ? {error: 'outOfRange'} : {value};
}

/** Parses a whole number. A separator is an error, so "2.4" never becomes 24. */
export function parseIntegerInput(text, limits = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {error: 'required'};
  }
  if (!INTEGER_PATTERN.test(trimmedText)) {
    return {error: 'notWholeNumber'};
  }
  return checkRange(Number(trimmedText), limits);
}

/** Parses a number whose decimal separator is a comma or a point. */
export function parseDecimalInput(text, {maxDecimals = 2, ...limits} = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {error: 'required'};
  }
  const match = DECIMAL_PATTERN.exec(trimmedText);
  if (!match) {
    return {error: 'notNumber'};
  }
  if (AMBIGUOUS_PATTERN.test(trimmedText)) {
    return {error: 'ambiguous'};
  }
  const decimalDigits = match[1] ?? '';
  if (decimalDigits.length > maxDecimals) {
    return {error: 'tooManyDecimals'};
  }
  return checkRange(Number(trimmedText.replace(',', '.')), limits);
}
