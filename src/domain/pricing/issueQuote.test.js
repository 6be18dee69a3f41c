import {issueQuote} from './issueQuote';

test.each([
  [0, 5],
  [23, 55],
])('a snapshot issued at %i:%i carries the local date', (hour, minute) => {
  const timeMs = new Date(2027, 0, 10, hour, minute).getTime();
  const {snapshot} = issueQuote(
    {snapshot: null},
    {status: 'quoted', document: {}, designRevisions: {}, timeMs},
  );
  expect(snapshot.issuedAt).toMatch(/^2027-01-10T/);
});
