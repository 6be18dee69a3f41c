import {getSalesUnit, roundUpAreaM2} from './salesUnit';

const TILE = {
  category: 'tile',
  tileWidthMm: 600,
  tileHeightMm: 600,
  tilesPerBox: 3,
  costPrice: null,
};

test.each([
  ['m²', 47.5, 51.3],
  ['each', 17.1, 51.3],
  ['box', 51.3, 51.3],
])(
  'a boxed tile priced per %s is sold by the box',
  (unit, unitPrice, expectedPrice) => {
    expect(getSalesUnit({...TILE, unit, unitPrice})).toEqual({
      unit: 'box',
      unitPrice: expectedPrice,
      costPrice: null,
    });
  },
);

test('a boxed tile without a tile size is measured by its overall size', () => {
  const product = {
    ...TILE,
    tileWidthMm: null,
    tileHeightMm: null,
    widthMm: 600,
    heightMm: 600,
    unit: 'm²',
    unitPrice: 47.5,
  };
  expect(getSalesUnit(product).unitPrice).toBe(51.3);
});

test('the cost price is converted like the selling price', () => {
  const product = {...TILE, unit: 'm²', unitPrice: null, costPrice: 25};
  expect(getSalesUnit(product).costPrice).toBe(27);
});

test('a box price without tilesPerBox is not used as a tile price', () => {
  const product = {...TILE, tilesPerBox: null, unit: 'box', unitPrice: 50};
  expect(getSalesUnit(product)).toMatchObject({unit: 'each', unitPrice: null});
});

test.each([
  [4_500_000, 4.5],
  [4_500_001, 4.6],
])('%d mm² rounds up to %d m²', (areaMm2, expectedAreaM2) => {
  expect(roundUpAreaM2(areaMm2)).toBe(expectedAreaM2);
});
