import {spreadPositions} from './elevationLayout';

test('positions that are far enough apart stay where they are', () => {
  expect(spreadPositions([10, 50], 15, 100)).toEqual([10, 50]);
});

test('close positions are spread without passing the maximum', () => {
  expect(spreadPositions([90, 95, 98], 15, 100)).toEqual([70, 85, 100]);
});
