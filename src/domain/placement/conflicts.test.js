import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {DEMO_ROOMS} from '../../../dev/demo/rooms';
import {
  L_SHAPE,
  buildGenericDesign,
} from '../../../dev/testing/placementSupport';
import {findDesignConflicts} from './conflicts';

const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};
const TRAY = {shapeId: 'traySquare', wall: 0, offsetMm: 0};
const VANITY = {shapeId: 'vanityWithBasin', wall: 0, offsetMm: 0};

function getConflictTypes(items, roomSpec) {
  return findDesignConflicts(buildGenericDesign({...roomSpec, items})).map(
    conflict => conflict.type,
  );
}

describe('allowed', () => {
  test.each([
    [
      'a 1700 bath in a room 1700 wide',
      [BATH],
      {wallLengthsMm: [1700, 1900, 1700, 1900]},
    ],
    [
      'a mirror at 1100 over a vanity whose top is at 850',
      [VANITY, {shapeId: 'mirrorRectangular', wall: 0, offsetMm: 0}],
    ],
    ['items that overlap by 1 mm', [BATH, {...VANITY, offsetMm: 1699}]],
    [
      'a shower fitting over a bath',
      [BATH, {shapeId: 'showerRiserRail', wall: 0, offsetMm: 200}],
    ],
    [
      'a cabinet at 1250 over a bath',
      [BATH, {shapeId: 'wallCabinet', wall: 0, offsetMm: 200}],
    ],
    [
      'a shower fitting inside an enclosure on its tray',
      [
        TRAY,
        {
          shapeId: 'enclosureSquare',
          wall: 0,
          offsetMm: 0,
          parent: 'traySquare',
        },
        {shapeId: 'showerRainSet', wall: 0, offsetMm: 300},
      ],
    ],
    [
      'a pipe box beyond the curve of a quadrant tray',
      [
        {...TRAY, shapeId: 'trayQuadrant'},
        {
          shapeId: null,
          wall: 0,
          offsetMm: 800,
          gapMm: 800,
          widthMm: 220,
          depthMm: 220,
          heightMm: 2400,
        },
      ],
    ],
  ])('%s', (_title, items, roomSpec = {}) => {
    expect(getConflictTypes(items, roomSpec)).toEqual([]);
  });

  test.each(Object.keys(DEMO_ROOMS))('the %s demo room', name => {
    expect(findDesignConflicts(buildDemoDesign(name))).toEqual([]);
  });
});

describe('both items conflict', () => {
  test.each([
    [
      'a wall-hung basin at 700 over a bath 510 high',
      [BATH, {shapeId: 'basinWallHung', wall: 0, offsetMm: 300}],
    ],
    ['items that overlap by 2 mm', [BATH, {...VANITY, offsetMm: 1698}]],
    [
      'a radiator in the space above a bath',
      [BATH, {shapeId: 'towelRadiatorCompact', wall: 0, offsetMm: 300}],
    ],
    [
      'a bath and an obstacle',
      [
        BATH,
        {
          shapeId: null,
          wall: 0,
          offsetMm: 0,
          widthMm: 220,
          depthMm: 220,
          heightMm: 2400,
        },
      ],
    ],
    [
      'a shower fitting through the glass of an enclosure',
      [
        {shapeId: 'enclosureSquare', wall: 0, offsetMm: 0},
        {shapeId: 'showerRainSet', wall: 0, offsetMm: 750},
      ],
    ],
    [
      'two basins in one position on a vanity',
      [
        {shapeId: 'vanityWallHung', wall: 0, offsetMm: 0},
        {
          shapeId: 'basinCountertop',
          wall: 0,
          offsetMm: 0,
          parent: 'vanityWallHung',
        },
        {
          shapeId: 'basinCountertop',
          wall: 0,
          offsetMm: 100,
          parent: 'vanityWallHung',
        },
      ],
    ],
  ])('%s', (_title, items) => {
    expect(getConflictTypes(items)).toEqual(['item', 'item']);
  });
});

test('an item in the cut-out of an L-shaped room conflicts with the walls', () => {
  expect(
    getConflictTypes([{...VANITY, offsetMm: 2000, gapMm: 2000}], L_SHAPE),
  ).toEqual(['wall']);
});

test('an item that passes through the ceiling conflicts', () => {
  expect(
    getConflictTypes([
      {shapeId: 'tallCabinet', wall: 0, offsetMm: 0, mountingHeightMm: 900},
    ]),
  ).toEqual(['ceiling']);
});

test('a door that is wider than its wall conflicts', () => {
  expect(
    getConflictTypes([], {openings: [{type: 'door', wall: 1, offsetMm: 1500}]}),
  ).toEqual(['opening']);
});
