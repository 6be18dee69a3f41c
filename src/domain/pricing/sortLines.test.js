import {sortLines} from './sortLines';

function sortValues(values, isDescending = false) {
  const lines = values.map(value => ({value}));
  return sortLines(lines, {field: 'value', isDescending}).map(
    line => line.value,
  );
}

test('numbers inside text sort by value', () => {
  expect(sortValues(['VN-1200', 'VN-600', 'bt-1700'])).toEqual([
    'bt-1700',
    'VN-600',
    'VN-1200',
  ]);
});

test.each([
  [false, [9, 100, null]],
  [true, [100, 9, null]],
])(
  'a missing value comes last when isDescending is %s',
  (isDescending, expectedValues) => {
    expect(sortValues([null, 100, 9], isDescending)).toEqual(expectedValues);
  },
);
