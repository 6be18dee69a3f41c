import {getWallCoordinates, getWallPoint} from 'domain/room/outline';
import {
  CHAMFERED,
  L_SHAPE,
  OUT_OF_SQUARE,
  addShapes,
  buildGenericDesign,
  getGenericProduct,
  simulateDrag,
} from '../../../../dev/testing/placementSupport';
import {createItem} from '../items';

const BATH = {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0};

function dragNewItem(design, shapeId, ...points) {
  const {step, proposal} = simulateDrag(
    design,
    createItem(design, getGenericProduct(shapeId)),
    points,
  );
  return {step, proposal, item: proposal.items?.[0]};
}

test.each([
  [0, {x: 1000, y: 400}],
  [90, {x: 2000, y: 900}],
  [180, {x: 1000, y: 1500}],
  [270, {x: 400, y: 900}],
])('a WC near a wall turns to rotation %d', (rotation, point) => {
  expect(
    dragNewItem(buildGenericDesign(), 'wcCloseCoupled', point).item.placement
      .rotation,
  ).toBe(rotation);
});

test('a vanity on a 45° wall has its back on the wall and faces the room', () => {
  const design = buildGenericDesign(CHAMFERED);
  const wall = design.outline.walls[1];
  const {item, step} = dragNewItem(
    design,
    'vanityWallHung',
    getWallPoint(wall, 700, 250),
  );
  expect(
    item.footprint.map(point =>
      Math.abs(Math.round(getWallCoordinates(wall, point).insetMm / 2) * 2),
    ),
  ).toEqual([0, 0, 450, 450]);
  expect(step.frame).toEqual(item.frame);
});

test('an item snaps into a corner', () => {
  expect(
    dragNewItem(buildGenericDesign(), 'bathSingleEnded', {x: 880, y: 380}).item
      .bounds,
  ).toMatchObject({minX: 0, minY: 0});
});

test('an item slides into a corner without turning to the other wall', () => {
  const {item} = dragNewItem(
    buildGenericDesign(),
    'wcCloseCoupled',
    {x: 900, y: 350},
    {x: 150, y: 350},
  );
  expect(item.placement).toMatchObject({xMm: 0, rotation: 0});
});

test('an item that passes one wall on its way to another turns to the second', () => {
  const {item} = dragNewItem(
    buildGenericDesign(),
    'wcWallHung',
    {x: 1500, y: 1800},
    {x: 2130, y: 1480},
  );
  expect(item.placement.rotation).toBe(90);
});

test('a tray fits into each corner of an out-of-square room', () => {
  const design = buildGenericDesign(OUT_OF_SQUARE);
  const refusals = design.outline.walls.map(
    wall =>
      dragNewItem(design, 'traySquare', getWallPoint(wall, 440, 400)).proposal
        .refusal,
  );
  expect(refusals).toEqual(Array(4).fill(undefined));
});

test('a tray in a right-hand corner is mirrored', () => {
  expect(
    dragNewItem(buildGenericDesign(), 'trayQuadrant', {x: 1940, y: 400}).item
      .isMirrored,
  ).toBe(true);
});

test('an item that slightly overlaps a neighbour snaps to its side', () => {
  expect(
    dragNewItem(buildGenericDesign({items: [BATH]}), 'basinPedestal', {
      x: 1945,
      y: 220,
    }).item.bounds.minX,
  ).toBe(1700);
});

test('a mirror snaps to the centre line of the vanity below it', () => {
  const design = buildGenericDesign({
    items: [{shapeId: 'vanityWithBasin', wall: 0, offsetMm: 333}],
  });
  const {item, step} = dragNewItem(design, 'mirrorRound', {x: 650, y: 100});
  expect([item.centre.x, step.guide.start.x]).toEqual([633, 633]);
});

test('a WC snaps to the front of cistern boxing', () => {
  const design = buildGenericDesign({
    items: [
      {
        shapeId: null,
        wall: 0,
        offsetMm: 600,
        widthMm: 900,
        depthMm: 200,
        heightMm: 1100,
      },
    ],
  });
  expect(
    dragNewItem(design, 'wcWallHung', {x: 1060, y: 500}).item.centre,
  ).toEqual({x: 1050, y: 470});
});

test('a countertop basin over a vanity becomes its child', () => {
  const design = addShapes(buildGenericDesign(), ['vanityWallHung']);
  const [vanity] = design.items;
  expect(
    dragNewItem(design, 'basinCountertop', vanity.centre).item,
  ).toMatchObject({parentId: vanity.id, bottomMm: vanity.topMm});
});

test('a basin over a bath is blocked and refused', () => {
  const {step, proposal} = dragNewItem(
    buildGenericDesign({items: [BATH]}),
    'basinPedestal',
    {x: 850, y: 350},
  );
  expect(step.isBlocked).toBe(true);
  expect(proposal.refusal.otherItem.category).toBe('bath');
});

test('an item dragged into the cut-out of an L-shaped room stays against the nearest wall', () => {
  expect(
    dragNewItem(buildGenericDesign(L_SHAPE), 'basinPedestal', {
      x: 2300,
      y: 1500,
    }).item.bounds.maxY,
  ).toBe(1000);
});

test('gap lines run to the nearest item and wall', () => {
  const {step} = dragNewItem(
    buildGenericDesign({items: [BATH]}),
    'vanityWallHung',
    {x: 225, y: 1400},
  );
  expect(step.gapLines.map(line => line.lengthMm)).toEqual([200, 400]);
});
