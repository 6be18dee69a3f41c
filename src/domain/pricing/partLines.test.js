import {
  buildPricedDesign,
  buildTwoBasinSpec,
} from '../../../dev/testing/pricingBuilders';
import {buildPartLines} from './partLines';

const FLOOR_SPEC = {
  tiles: [{shapeId: 'tileLimestone', walls: null, jointMm: 0}],
};
const SMALL_TILE = {tileWidthMm: 300, tileHeightMm: 300};

function buildFloorLines(productFields, spec = FLOOR_SPEC) {
  return buildPartLines(
    buildPricedDesign(spec, {tileLimestone: {...SMALL_TILE, ...productFields}}),
  );
}

test('two basins priced 100.00 are one line of 200.00', () => {
  const design = buildPricedDesign(buildTwoBasinSpec(), {
    basinPedestal: {unitPrice: 100},
  });
  expect(buildPartLines(design)).toMatchObject([
    {quantity: 2, unit: 'each', lineTotal: 200},
  ]);
});

test('different finishes and sizes are variants of one line', () => {
  const design = buildPricedDesign(
    buildTwoBasinSpec({finish: 'anthracite', widthMm: 600}),
  );
  expect(buildPartLines(design)).toMatchObject([
    {
      quantity: 2,
      variants: [
        {finish: null, specialSize: null, quantity: 1},
        {
          finish: 'anthracite',
          specialSize: {widthMm: 600, depthMm: 440, heightMm: 850},
          quantity: 1,
        },
      ],
    },
  ]);
});

test.each([
  ['bathShower', {isMirrored: false}, 'left'],
  ['bathShower', {isMirrored: true}, 'right'],
  ['bathSingleEnded', {isMirrored: true}, null],
  ['trayQuadrant', {isMirrored: true}, null],
  ['trayQuadrant', {widthMm: 1200, isMirrored: false}, 'left'],
  ['trayQuadrant', {widthMm: 1200, isMirrored: true}, 'right'],
  ['trayQuadrant', {depthMm: 1200, isMirrored: false}, 'right'],
  ['trayQuadrant', {depthMm: 1200, isMirrored: true}, 'left'],
])('%s with %j has the hand %s', (shapeId, fields, expectedHand) => {
  const design = buildPricedDesign({
    items: [{shapeId, wall: 0, offsetMm: 0, ...fields}],
  });
  expect(buildPartLines(design)[0].variants[0].hand).toBe(expectedHand);
});

test('a product without a price has no line total', () => {
  const design = buildPricedDesign(buildTwoBasinSpec(), {
    basinPedestal: {unitPrice: null},
  });
  expect(buildPartLines(design)).toMatchObject([
    {unitPrice: null, lineTotal: null},
  ]);
});

test('an obstacle is not a part', () => {
  const obstacle = {
    shapeId: null,
    wall: 0,
    offsetMm: 0,
    widthMm: 220,
    depthMm: 220,
    heightMm: 2400,
  };
  expect(buildPartLines(buildPricedDesign({items: [obstacle]}))).toEqual([]);
});

test('tiles are listed in boxes', () => {
  expect(buildFloorLines({tilesPerBox: 11, unitPrice: 20})).toMatchObject([
    {quantity: 5, unit: 'box', lineTotal: 100},
  ]);
});

test('tiles without tilesPerBox are listed singly', () => {
  expect(
    buildFloorLines({tilesPerBox: null, unit: 'each', unitPrice: 2}),
  ).toMatchObject([{quantity: 55, unit: 'each', lineTotal: 110}]);
});

test('sheet flooring is its area rounded up to 0.1 m²', () => {
  const spec = {
    wallLengthsMm: [2510, 1800, 2510, 1800],
    tiles: [{shapeId: 'tileLimestone', walls: null, wastePct: 0}],
  };
  expect(
    buildFloorLines({tilesPerBox: null, unit: 'm²', unitPrice: 30}, spec),
  ).toMatchObject([{quantity: 4.6, unit: 'm²', lineTotal: 138}]);
});

test('a placed item priced per m² is measured on its largest face', () => {
  const design = buildPricedDesign(
    {items: [{shapeId: 'walkInPanel', wall: 0, offsetMm: 0}]},
    {walkInPanel: {unit: 'm²', unitPrice: 100}},
  );
  expect(buildPartLines(design)).toMatchObject([
    {quantity: 1.8, lineTotal: 180},
  ]);
});

test('fixtures come in category order, before tiles', () => {
  const design = buildPricedDesign({
    ...FLOOR_SPEC,
    items: [
      {shapeId: 'towelRadiator', wall: 2, offsetMm: 0},
      {shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0},
    ],
  });
  expect(buildPartLines(design).map(line => line.product.category)).toEqual([
    'bath',
    'radiator',
    'tile',
  ]);
});
