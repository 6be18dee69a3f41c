import {buildDemoDesign} from '../../dev/demo/buildDemoDesign';
import {listChecklistSteps} from './checklist';

const WALLS = {wallLengthsMm: [1600, 1600, 1600, 1600]};

function listRemainingIds(room, fields) {
  const steps = listChecklistSteps({
    design: buildDemoDesign(room),
    unpricedCount: 0,
    imageCount: 0,
    status: 'draft',
    ...fields,
  });
  return steps.filter(step => !step.isDone).map(step => step.id);
}

test('an empty room lacks every step', () => {
  expect(listRemainingIds(WALLS)).toEqual([
    'fixtures',
    'floor',
    'walls',
    'image',
    'prices',
    'quote',
  ]);
});

test('a finalised design with an image lacks none', () => {
  expect(
    listRemainingIds('family', {imageCount: 1, status: 'finalised'}),
  ).toEqual([]);
});

test('an item that does not fit adds a step', () => {
  expect(
    listRemainingIds({
      ...WALLS,
      items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
    }),
  ).toContain('conflicts');
});
