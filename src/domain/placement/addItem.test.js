import {
  OUT_OF_SQUARE,
  addShapes,
  applyProposal,
  buildGenericDesign,
  getGenericProduct,
} from '../../../dev/testing/placementSupport';
import {FIXTURE_SHAPES} from '../catalogue/fixtureShapes';
import {
  OBSTACLE_PRESETS,
  addItem,
  addProduct,
  createObstacle,
  detachItem,
  duplicateItem,
} from './addItem';
import {findDesignConflicts} from './conflicts';
import {getChildOffset} from './moveEdits';
import {findLayoutWarnings} from './warnings';

const OPENINGS = [
  {type: 'door', wall: 2, offsetMm: 738},
  {type: 'window', wall: 0, offsetMm: 600},
];

test('a bath goes into a corner', () => {
  expect(
    addShapes(buildGenericDesign(), ['bathSingleEnded']).items[0].bounds,
  ).toMatchObject({minX: 0, minY: 0});
});

test('a bath, WC and basin go where they cause no warning', () => {
  const design = addShapes(buildGenericDesign({openings: OPENINGS}), [
    'bathSingleEnded',
    'wcCloseCoupled',
    'basinPedestal',
  ]);
  expect(findLayoutWarnings(design)).toEqual([]);
});

test('a mirror goes centrally over the basin', () => {
  const design = buildGenericDesign({
    items: [{shapeId: 'basinPedestal', wall: 1, offsetMm: 325}],
  });
  const [basin, mirror] = addShapes(design, ['mirrorRound']).items;
  expect(mirror).toMatchObject({angleDeg: 90, centre: {y: basin.centre.y}});
});

test('an enclosure stands on its tray', () => {
  const [tray, enclosure] = addShapes(buildGenericDesign(OUT_OF_SQUARE), [
    'traySquare',
    'enclosureSquare',
  ]).items;
  expect(enclosure).toMatchObject({
    parentId: tray.id,
    bottomMm: tray.topMm,
    footprint: tray.footprint,
  });
});

test('a second tap goes on the basin that has none', () => {
  const design = addShapes(buildGenericDesign(), [
    'basinPedestal',
    'basinPedestal',
    'tapBasinMixer',
    'tapBasinMixer',
  ]);
  const [firstBasin, secondBasin, ...taps] = design.items;
  expect(taps.map(tap => tap.parentId)).toEqual([
    firstBasin.id,
    secondBasin.id,
  ]);
});

test('a tap is refused until there is something to put it on', () => {
  expect(
    addProduct(buildGenericDesign(), getGenericProduct('tapBasinMixer')).refusal
      .reason,
  ).toBe('needsParent');
});

test('a bath is refused in a room that is too small for it', () => {
  const design = buildGenericDesign({wallLengthsMm: [1200, 900, 1200, 900]});
  expect(
    addProduct(design, getGenericProduct('bathSingleEnded')).refusal.reason,
  ).toBe('noSpace');
});

test('a pipe box reaches the ceiling', () => {
  const design = buildGenericDesign({ceilingHeightMm: 2550});
  expect(
    addItem(design, createObstacle(design, OBSTACLE_PRESETS[0])).items[0].topMm,
  ).toBe(2550);
});

test.each(FIXTURE_SHAPES.map(shape => shape.id))(
  '%s can be added to a furnished room',
  shapeId => {
    const room = buildGenericDesign({wallLengthsMm: [4000, 3500, 4000, 3500]});
    const design = addShapes(room, [
      'bathSingleEnded',
      'trayWalkIn',
      'basinPedestal',
    ]);
    expect(
      addProduct(design, getGenericProduct(shapeId)).refusal,
    ).toBeUndefined();
  },
);

test('a duplicate has copies of the children, attached to the copy', () => {
  const design = addShapes(buildGenericDesign(), [
    'vanityWallHung',
    'basinCountertop',
    'tapTallMixer',
  ]);
  const [vanity, basin, tap] = duplicateItem(design, design.items[0].id).items;
  expect([basin.parentId, tap.parentId]).toEqual([vanity.id, basin.id]);
  expect(design.items.map(item => item.id)).not.toContain(vanity.id);
});

describe('detaching a basin from its vanity', () => {
  const design = addShapes(buildGenericDesign(), [
    'vanityWallHung',
    'basinCountertop',
    'tapBasinMixer',
  ]);
  const nextDesign = applyProposal(
    design,
    detachItem(design, design.items[1].id),
  );
  const [, basin, tap] = nextDesign.items;

  test('leaves it without a parent', () => {
    expect(basin.parentId).toBeNull();
  });

  test('moves it clear of the vanity', () => {
    expect(findDesignConflicts(nextDesign)).toEqual([]);
  });

  test('takes its tap along', () => {
    expect(getChildOffset(basin, tap)).toBe(
      getChildOffset(design.items[1], design.items[2]),
    );
  });
});
