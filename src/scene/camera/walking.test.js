import fc from 'fast-check';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {applyDrag} from './applyDrag';
import {
  WALKER_RADIUS_MM,
  getClearance,
  getEntrancePose,
  walkFrom,
} from './walking';

const NORTH = {x: 0, y: -1};
const family = buildDemoDesign('family');

test('the walk starts at eye height just inside the door, facing the room', () => {
  expect(getEntrancePose(family)).toMatchObject({
    position: {x: 1281, y: 1775},
    heightMm: 1600,
    headingDeg: expect.closeTo(264, 0),
  });
});

test.each([
  ['without a door', []],
  ['with a door beside the cut-out', [{type: 'door', wall: 2, offsetMm: 600}]],
])('the walk starts inside an L-shaped room %s', (_, openings) => {
  const design = buildDemoDesign({
    wallLengthsMm: [3000, 1000, 2000, 2000, 1000, 3000],
    wallAnglesDeg: [90, 90, 270, 90, 90, 90],
    openings,
  });
  expect(
    getClearance(getEntrancePose(design).position, design),
  ).toBeGreaterThanOrEqual(WALKER_RADIUS_MM);
});

test('the walk starts beside an item that blocks the door', () => {
  const design = buildDemoDesign({
    wallLengthsMm: [2400, 1800, 2400, 1800],
    openings: [{type: 'door', wall: 0, offsetMm: 400}],
    items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
  });
  expect(getEntrancePose(design).position.y).toBeGreaterThan(700);
});

test('a long step stops in front of the bath', () => {
  const {y} = walkFrom({x: 1200, y: 1700}, NORTH, 5000, family);
  expect(y).toBeGreaterThanOrEqual(700 + WALKER_RADIUS_MM);
  expect(y).toBeLessThan(700 + WALKER_RADIUS_MM + 25);
});

test('walking obliquely into the bath slides along it', () => {
  expect(
    walkFrom({x: 1000, y: 830}, {x: 0.6, y: -0.8}, 600, family).x,
  ).toBeGreaterThan(1150);
});

test('no sequence of drags passes into a wall or an item', () => {
  const change = fc.integer({min: -200, max: 200});
  const drag = fc.record({
    changeX: change,
    changeY: change,
    numberOfPointers: fc.constant(1),
  });
  fc.assert(
    fc.property(fc.array(drag, {maxLength: 12}), drags => {
      const pose = drags.reduce(
        (current, event) => applyDrag(current, event, family),
        getEntrancePose(family),
      );
      expect(getClearance(pose.position, family)).toBeGreaterThanOrEqual(
        WALKER_RADIUS_MM,
      );
    }),
    {seed: 3, numRuns: 40},
  );
});

test('a sideways drag turns without walking', () => {
  const start = getEntrancePose(family);
  const pose = applyDrag(
    start,
    {changeX: -60, changeY: 8, numberOfPointers: 1},
    family,
  );
  expect(pose.position).toEqual(start.position);
  expect(pose.headingDeg).toBeGreaterThan(start.headingDeg);
});
