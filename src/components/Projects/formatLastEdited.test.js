import {formatLastEdited} from './formatLastEdited';

const NOW = new Date(2027, 0, 10, 14, 0);

test.each([
  [new Date(2027, 0, 10, 14, 5), 'Just now'],
  [new Date(2027, 0, 10, 13, 55), '5 minutes ago'],
  [new Date(2027, 0, 10, 9, 30), 'Today, 09:30'],
  [new Date(2027, 0, 9, 23, 0), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tuesday'],
  [new Date(2027, 0, 2), '2 January'],
  [new Date(2026, 11, 18), '18 Dec 2026'],
])('%p is shown as "%s"', (editedAt, expected) => {
  expect(formatLastEdited(editedAt.getTime(), NOW.getTime())).toBe(expected);
});
