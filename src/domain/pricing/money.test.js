import {
  formatMoney,
  getCurrencySymbol,
  multiplyPrice,
  sumDecimals,
} from './money';

test('multiplyPrice rounds an exact half up', () => {
  // In binary floating point, 10.05 × 0.5 is just under 5.025.
  expect(multiplyPrice(10.05, 0.5)).toBe(5.03);
});

test('multiplyPrice keeps a missing price missing', () => {
  expect(multiplyPrice(null, 2)).toBeNull();
});

test('sumDecimals is exact and skips null', () => {
  expect(sumDecimals([0.1, null, 0.2])).toBe(0.3);
});

test.each([
  [2964.6, 'GBP', {}, '£2,964.60'],
  [329, 'EUR', {}, '€329.00'],
  [329, 'GBP', {isCompact: true}, '£329'],
  [51.5, 'GBP', {isCompact: true}, '£51.50'],
])('formats %d %s with %j as %s', (amount, currency, options, expectedText) => {
  expect(formatMoney(amount, currency, options)).toBe(expectedText);
});

test.each([
  ['GBP', '£'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s', (currency, expectedSymbol) => {
  expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
});
