import {applyChangesToDesign} from 'domain/design';
import {putRecord} from 'domain/recordChanges';
import {
  addShapes,
  buildGenericDesign,
  simulateDrag,
} from '../../../dev/testing/placementSupport';
import {findDesignConflicts} from './conflicts';
import {fitPlacementsToRoom} from './followRoom';

function editRoom(design, fields) {
  const room = {...design.room, ...fields};
  return applyChangesToDesign(design, [
    putRecord('room', room),
    ...fitPlacementsToRoom(design, room),
  ]);
}

function setRoomWidth(design, lengthMm) {
  return editRoom(design, {
    walls: design.room.walls.map(wall =>
      wall.index % 2 === 0 ? {...wall, lengthMm} : wall,
    ),
  });
}

describe('a 1700 bath along a 2400 wall that shrinks to 1600', () => {
  const design = setRoomWidth(
    buildGenericDesign({
      items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
    }),
    1600,
  );

  test('is kept as a conflict', () => {
    expect(findDesignConflicts(design)).toMatchObject([
      {type: 'wall', placementId: design.items[0].id},
    ]);
  });

  test('can be dragged to a wall that is long enough', () => {
    const {proposal} = simulateDrag(design, design.items[0], [
      {x: 300, y: 950},
    ]);
    expect(
      findDesignConflicts(applyChangesToDesign(design, proposal.changes)),
    ).toEqual([]);
  });
});

test('a family on the right wall moves with that wall', () => {
  const design = addShapes(
    buildGenericDesign({
      items: [{shapeId: 'vanityWallHung', wall: 1, offsetMm: 500}],
    }),
    ['basinCountertop'],
  );
  const shifts = setRoomWidth(design, 2700).items.map(
    (item, index) => item.centre.x - design.items[index].centre.x,
  );
  expect(shifts).toEqual([300, 300]);
});

test('an item in a right-hand corner stays in it', () => {
  const design = buildGenericDesign({
    items: [{shapeId: 'traySquare', wall: 0, offsetMm: 1500}],
  });
  expect(setRoomWidth(design, 2700).items[0].bounds.maxX).toBe(2700);
});

test('an item slides back onto a wall that has become shorter', () => {
  const design = buildGenericDesign({
    items: [{shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 1900}],
  });
  expect(setRoomWidth(design, 2100).items[0].bounds.maxX).toBe(2100);
});

test('a full-height pipe box follows the ceiling', () => {
  const design = buildGenericDesign({
    items: [
      {
        shapeId: null,
        wall: 0,
        offsetMm: 0,
        widthMm: 220,
        depthMm: 220,
        heightMm: 2400,
      },
    ],
  });
  expect(editRoom(design, {ceilingHeightMm: 2300}).items[0].topMm).toBe(2300);
});

test('an unchanged room changes no placement', () => {
  const design = addShapes(buildGenericDesign(), [
    'bathSingleEnded',
    'tapBathFiller',
    'wcCloseCoupled',
  ]);
  expect(fitPlacementsToRoom(design, design.room)).toEqual([]);
});
