import {applyChangesToDesign} from 'domain/design';
import {putRecord} from 'domain/recordChanges';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {getWallElevation} from './wallElevation';

const getElevation = (design, wallIndex) =>
  getWallElevation(design, design.outline.walls[wallIndex]);
const listShapeIds = entries => entries.map(({item}) => item.shape.id);
const buildDesign = (items, spec) =>
  buildDemoDesign({wallLengthsMm: [3000, 3000, 3000, 3000], items, ...spec});

describe('in the family bathroom', () => {
  const design = buildDemoDesign('family');

  test('a wall-hung WC is set out by its centre line and heights', () => {
    const {chains, levels} = getElevation(design, 1);
    expect(chains.centres).toEqual([0, 1100, 1900]);
    expect(levels.map(level => level.heightMm)).toEqual([70, 420]);
  });

  test('a bath is seen from the front on its long wall and from the side on its end wall', () => {
    const getBathView = wallIndex =>
      getElevation(design, wallIndex).projections.find(
        ({item}) => item.category === 'bath',
      ).view;
    expect([getBathView(0), getBathView(3)]).toEqual(['front', 'right']);
  });

  test('a bath filler is set out on the wall that it faces out from', () => {
    const hasFiller = wallIndex =>
      listShapeIds(getElevation(design, wallIndex).schedule).includes(
        'tapBathFiller',
      );
    expect([0, 1, 2, 3].filter(hasFiller)).toEqual([3]);
  });

  test('the chains locate the window, and the end of the tiles at the pipe box', () => {
    expect(getElevation(design, 0).chains).toMatchObject({
      surfaceOffsets: [0, 600, 1500, 2180, 2400],
      surfaceHeights: [0, 1100, 2000, 2400],
    });
  });

  test('the height chain includes the top of half-height tiling', () => {
    expect(getElevation(design, 2).chains.surfaceHeights).toEqual([
      0, 1200, 1981, 2400,
    ]);
  });
});

test.each(['family', 'enSuite', 'master', 'cloakroom'])(
  'every item of the %s room is set out on some wall',
  name => {
    const design = buildDemoDesign(name);
    const itemIds = design.outline.walls.flatMap(wall =>
      getWallElevation(design, wall).schedule.map(({item}) => item.id),
    );
    expect(new Set(itemIds).size).toBe(design.items.length);
  },
);

test('a bath in the middle of the room is set out from its nearest wall', () => {
  const design = buildDesign([
    {shapeId: 'bathFreestanding', wall: 0, offsetMm: 650, gapMm: 500},
  ]);
  expect(
    [0, 1, 2, 3].map(index => getElevation(design, index).schedule.length),
  ).toEqual([1, 0, 0, 0]);
});

test('an item on the next wall, near the corner, is drawn but not set out', () => {
  const elevation = getElevation(
    buildDesign([{shapeId: 'wcWallHung', wall: 1, offsetMm: 100}]),
    0,
  );
  expect([elevation.projections.length, elevation.schedule.length]).toEqual([
    1, 0,
  ]);
});

test('an item round the corner of an L-shape is not drawn through the wall', () => {
  const design = buildDesign(
    [{shapeId: 'towelRadiator', wall: 3, offsetMm: 0}],
    {
      wallLengthsMm: [3000, 1000, 2000, 2000, 1000, 3000],
      wallAnglesDeg: [90, 90, 270],
    },
  );
  expect(getElevation(design, 2).projections).toEqual([]);
});

test('a vanity on a 45° wall has its true width there', () => {
  const design = buildDesign(
    [{shapeId: 'vanityWithBasin', wall: 1, offsetMm: 200}],
    {wallLengthsMm: [2000, 1414, 2000, 3000, 3000], wallAnglesDeg: [135, 135]},
  );
  const [{leftMm, rightMm}] = getElevation(design, 1).schedule;
  expect(rightMm - leftMm).toBe(600);
});

test('an item that passes through the ceiling is marked as a conflict', () => {
  const design = buildDesign([
    {shapeId: 'mirrorRound', wall: 0, offsetMm: 500},
  ]);
  const raisedDesign = applyChangesToDesign(design, [
    putRecord('placement', {...design.placements[0], mountingHeightMm: 2000}),
  ]);
  expect(getElevation(raisedDesign, 0).schedule[0].hasConflict).toBe(true);
});
