import {parseDecimalInput, parseIntegerInput} from './numberInput';

test.each([
  ['2450', {value: 2450}],
  [' 2450 ', {value: 2450}],
  ['', {error: 'required'}],
  ['2.4', {error: 'notWholeNumber'}],
  ['2,450', {error: 'notWholeNumber'}],
  ['299', {error: 'outOfRange'}],
  ['20001', {error: 'outOfRange'}],
])('the length "%s" parses to %j', (text, expected) => {
  expect(parseIntegerInput(text, {min: 300, max: 20000})).toEqual(expected);
});

test.each([
  ['12,50', {value: 12.5}],
  ['12.50', {value: 12.5}],
  [',5', {value: 0.5}],
  ['12.', {value: 12}],
  ['1,250', {error: 'ambiguous'}],
  ['1.250', {error: 'ambiguous'}],
  ['0.125', {error: 'tooManyDecimals'}],
  ['1,250.00', {error: 'notNumber'}],
  ['1e3', {error: 'notNumber'}],
  ['-1', {error: 'outOfRange'}],
])('the price "%s" parses to %j', (text, expected) => {
  expect(parseDecimalInput(text)).toEqual(expected);
});
