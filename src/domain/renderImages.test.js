import {buildApprovalChanges, findApprovedImage} from './renderImages';

const MONDAY = '2026-03-02T10:00:00.000Z';
const TUESDAY = '2026-03-03T10:00:00.000Z';

const IMAGES = [
  {id: 'a', approvedAt: MONDAY},
  {id: 'b', approvedAt: TUESDAY},
  {id: 'c', approvedAt: null},
  {id: 'd', approvedAt: null},
];

const getApprovals = changes =>
  Object.fromEntries(changes.map(({id, record}) => [id, record.approvedAt]));

test('the later of two approvals holds', () => {
  expect(findApprovedImage(IMAGES).id).toBe('b');
});

test('approving an image withdraws the other approvals', () => {
  expect(getApprovals(buildApprovalChanges(IMAGES, 'c', MONDAY))).toEqual({
    a: null,
    b: null,
    c: MONDAY,
  });
});

test('withdrawing an approval does not reveal an older one', () => {
  expect(getApprovals(buildApprovalChanges(IMAGES, null, TUESDAY))).toEqual({
    a: null,
    b: null,
  });
});
