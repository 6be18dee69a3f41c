import fc from 'fast-check';
import {sumDecimals} from './money';
import {calculateQuoteTotals} from './totals';

test.each([
  [1000, 10, 20, 1080],
  [1000.25, 5, 20, 1140.29],
  [1000.03, 10, 20, 1080.03],
  [1000, 100, 20, 0],
  [0, 10, 20, 0],
])(
  'a subtotal of %d with %d%% discount and %d%% tax totals %d',
  (subtotal, discountPct, taxRate, expectedTotal) => {
    const {total} = calculateQuoteTotals({subtotal, discountPct, taxRate});
    expect(total).toBe(expectedTotal);
  },
);

test('a rounding difference goes to the discount, never to a zero tax', () => {
  expect(
    calculateQuoteTotals({subtotal: 1000.05, discountPct: 10, taxRate: 0}),
  ).toEqual({discountAmount: 100, taxAmount: 0, total: 900.05});
});

test('subtotal minus discount plus tax always equals the total', () => {
  const generateHundredths = max =>
    fc.integer({min: 0, max: max * 100}).map(value => value / 100);
  const inputs = fc.record({
    subtotal: generateHundredths(10_000_000),
    discountPct: generateHundredths(100),
    taxRate: generateHundredths(100),
  });
  fc.assert(
    fc.property(inputs, input => {
      const {discountAmount, taxAmount, total} = calculateQuoteTotals(input);
      expect(sumDecimals([input.subtotal, -discountAmount, taxAmount])).toBe(
        total,
      );
    }),
    {seed: 8, numRuns: 1000},
  );
});
