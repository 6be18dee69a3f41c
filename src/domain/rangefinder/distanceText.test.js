import {parseDistanceText} from './distanceText';

test.each([
  ['2450mm', 2450],
  ['2.450m', 2450],
  ['2,450m', 2450],
  ['2.45 m', 2450],
  ['3m', 3000],
  ['1.0005m', 1001],
  [' 0.123m\r\n\0', 123],
])('%j is %i mm', (text, expectedMm) => {
  expect(parseDistanceText(text)).toBe(expectedMm);
});

test.each([
  '',
  '2450',
  '2.450mm',
  '-2.450m',
  '8.04ft',
  '4.56m2',
  '4.56m²',
  '1,234.5m',
  '1e3mm',
  'Err 255',
  '2.450m2.451m',
])('%j is not a distance', text => {
  expect(parseDistanceText(text)).toBeNull();
});
