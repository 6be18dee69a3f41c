import {
  CHAMFERED,
  L_SHAPE,
  OUT_OF_SQUARE,
  applyProposal,
  buildGenericDesign,
  findItemByShape,
  addShapes,
} from '../../../dev/testing/placementSupport';
import {BACK, LEFT, getWallDistances} from './gaps';
import {
  getChildOffset,
  mirrorItem,
  setChildOffset,
  setMountingHeight,
  setRotation,
  setWallDistance,
} from './moveEdits';

const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 300};

describe('setWallDistance', () => {
  function getDistancesAfter(design, direction, distanceMm) {
    const [item] = setWallDistance(
      design,
      design.items[0].id,
      direction,
      distanceMm,
    ).items;
    return getWallDistances(item, design.outline);
  }

  test('0 from the left moves a bath to touch the left wall', () => {
    const design = buildGenericDesign({items: [BATH]});
    expect(
      setWallDistance(design, design.items[0].id, LEFT, 0).items[0].bounds.minX,
    ).toBe(0);
  });

  test('the opposite wall clamps the value', () => {
    expect(
      getDistancesAfter(buildGenericDesign({items: [BATH]}), LEFT, 5000),
    ).toEqual({leftMm: 700, backMm: 0});
  });

  test('the inner corner of an L-shaped room clamps the value', () => {
    const design = buildGenericDesign({...L_SHAPE, items: [BATH]});
    expect(getDistancesAfter(design, BACK, 2000).backMm).toBe(300);
  });

  test('an item slides along an out-of-square wall without leaving it', () => {
    const design = buildGenericDesign({
      ...OUT_OF_SQUARE,
      items: [{shapeId: 'wcCloseCoupled', wall: 3, offsetMm: 200}],
    });
    expect(getDistancesAfter(design, BACK, 400)).toEqual({
      leftMm: 0,
      backMm: 400,
    });
  });

  test('the value is exact when a sloping side wall pushes the item across', () => {
    const design = buildGenericDesign({
      ...OUT_OF_SQUARE,
      items: [{shapeId: 'vanityWallHung', wall: 0, offsetMm: 20}],
    });
    expect(getDistancesAfter(design, BACK, 1000).backMm).toBe(1000);
  });

  test('an item leaves a 45° wall when that is the wall being measured', () => {
    const design = buildGenericDesign({
      ...CHAMFERED,
      items: [{shapeId: 'vanityWallHung', wall: 1, offsetMm: 400}],
    });
    expect(
      Math.abs(getDistancesAfter(design, BACK, 200).backMm - 200),
    ).toBeLessThanOrEqual(1);
  });

  test('another item refuses the value, and is named', () => {
    const design = buildGenericDesign({
      items: [BATH, {shapeId: 'wcCloseCoupled', wall: 0, offsetMm: 2000}],
    });
    const {refusal} = setWallDistance(design, design.items[0].id, LEFT, 500);
    expect(refusal).toMatchObject({
      reason: 'item',
      otherItem: {category: 'wc'},
    });
  });

  test('moving a child moves its parent too', () => {
    const design = addShapes(buildGenericDesign(), [
      'traySquare',
      'enclosureSquare',
    ]);
    const nextDesign = applyProposal(
      design,
      setWallDistance(
        design,
        findItemByShape(design, 'enclosureSquare').id,
        LEFT,
        250,
      ),
    );
    expect(nextDesign.items.map(item => item.bounds.minX)).toEqual([250, 250]);
  });

  test('a bath that is longer than every wall can still be moved', () => {
    const design = buildGenericDesign({
      wallLengthsMm: [1600, 1500, 1600, 1500],
      items: [{...BATH, offsetMm: 0}],
    });
    expect(getDistancesAfter(design, BACK, 800).backMm).toBe(800);
  });
});

describe('setRotation', () => {
  test('a 1700 bath is refused across a room 1500 deep', () => {
    const design = buildGenericDesign({
      wallLengthsMm: [2400, 1500, 2400, 1500],
      items: [BATH],
    });
    expect(setRotation(design, design.items[0].id, 90).refusal.reason).toBe(
      'wall',
    );
  });

  test('a 1700 bath is moved inside a room 1900 deep', () => {
    const design = buildGenericDesign({items: [BATH]});
    expect(
      setRotation(design, design.items[0].id, 90).items[0].bounds,
    ).toMatchObject({minY: 0, maxY: 1700});
  });

  test('an item that turns its back to another wall takes that wall', () => {
    const design = buildGenericDesign({
      items: [{shapeId: 'traySquare', wall: 0, offsetMm: 0}],
    });
    expect(
      setRotation(design, design.items[0].id, 270).items[0].placement.wallId,
    ).toBe(design.room.walls[3].id);
  });
});

describe('setMountingHeight', () => {
  test('a basin and its tap rise with their vanity', () => {
    const design = addShapes(buildGenericDesign(), [
      'vanityWallHung',
      'basinCountertop',
      'tapTallMixer',
    ]);
    const {items} = setMountingHeight(design, design.items[0].id, 300);
    expect(items.map(item => item.bottomMm)).toEqual([300, 800, 800]);
  });

  test('the ceiling clamps the value', () => {
    const design = addShapes(buildGenericDesign(), ['mirrorRectangular']);
    expect(
      setMountingHeight(design, design.items[0].id, 3000).items[0].topMm,
    ).toBe(2400);
  });
});

describe('mirrorItem', () => {
  const design = addShapes(buildGenericDesign({items: [BATH]}), [
    'tapBathFiller',
    'bathScreen',
  ]);

  test('the tap and screen of a bath move to its other end', () => {
    const [, tap, screen] = mirrorItem(design, design.items[0].id).items;
    expect(tap).toMatchObject({angleDeg: 90, bounds: {maxX: 1985}});
    expect(screen.bounds.maxX).toBe(2000);
  });

  test('a screen moves to the other end on its own', () => {
    const {items} = mirrorItem(
      design,
      findItemByShape(design, 'bathScreen').id,
    );
    expect(items.map(item => item.bounds.maxX)).toEqual([2000]);
  });
});

test('setChildOffset keeps a basin on its vanity', () => {
  const design = addShapes(buildGenericDesign(), [
    'vanityWallHungWide',
    'basinCountertop',
  ]);
  const [vanity, basin] = design.items;
  expect(
    getChildOffset(vanity, setChildOffset(design, basin.id, 900).items[0]),
  ).toBe(570);
});
