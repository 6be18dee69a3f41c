import {parseDecimalInput, parseIntegerInput} from 'domain/numberInput';
import strings from 'localization/en';

/**
 * Parses typed text under `rules` ({min, max, maxDecimals, unit, isOptional}).
 *
 * @returns {{value?: number | null, errorMessage?: string}}
 */
export function parseNumberText(text, rules) {
  if (rules.isOptional && text.trim() === '') {
    return {value: null};
  }
  const parseInput =
    rules.maxDecimals > 0 ? parseDecimalInput : parseIntegerInput;
  const {value, error} = parseInput(text, rules);
  return error
    ? {errorMessage: strings.common.numberErrors[error](rules)}
    : {value};
}
