import {applyChangesToDesign} from 'domain/design';
import {
  OTHER_TILE_SHAPE_ID,
  SHEET_FIELDS,
  buildTiledDesign,
  describeBoxing,
} from '../../../dev/testing/tilingBuilders';
import {findTileShortfalls} from './shortfalls';
import {calculateTileCount} from './tileCount';
import {calculateTileUsage} from './usage';

const SQUARE_300 = {tileWidthMm: 300, tileHeightMm: 300};
const SQUARE_600 = {tileWidthMm: 600, tileHeightMm: 600, tilesPerBox: 3};

function getUsage(spec) {
  return calculateTileUsage(buildTiledDesign(spec))[0];
}

describe('calculateTileCount', () => {
  const input = {
    netAreaMm2: 4_800_000,
    tileWidthMm: 300,
    tileHeightMm: 600,
    jointMm: 0,
    wastePct: 10,
  };

  test('a 2000 × 2400 wall takes 30 tiles of 300 × 600', () => {
    expect(calculateTileCount(input)).toBe(30);
  });

  test('the joint enlarges each tile', () => {
    expect(calculateTileCount({...input, jointMm: 10})).toBe(28);
  });

  test('a tile size of zero is rejected', () => {
    expect(() => calculateTileCount({...input, tileWidthMm: 0})).toThrow(
      'tileWidthMm must be positive, received 0',
    );
  });
});

describe('calculateTileUsage', () => {
  test('an exact count is not rounded up by binary arithmetic', () => {
    expect(
      getUsage({
        wallLengthsMm: [2500, 1800, 2500, 1800],
        tile: {...SQUARE_300, tilesPerBox: 11},
        tiles: [{walls: null}],
      }),
    ).toMatchObject({tileCount: 55, boxCount: 5});
  });

  test('only the part of a door inside the area is subtracted', () => {
    expect(
      getUsage({
        openings: [{type: 'door', wall: 0, offsetMm: 100}],
        tiles: [{walls: [0], toHeightMm: 1200}],
      }),
    ).toMatchObject({netAreaMm2: (2400 - 762) * 1200, tileCount: 13});
  });

  test('boxes are rounded up once per product', () => {
    const tileCounts = [18, 12, 9, 14, 12, 8];
    const usage = getUsage({
      wallLengthsMm: [12000, 1800, 12000, 1800],
      tiles: tileCounts.map((tileCount, row) => ({
        walls: [0],
        wastePct: 0,
        fromHeightMm: row * 300,
        toHeightMm: (row + 1) * 300,
        toOffsetMm: tileCount * 600,
      })),
    });
    expect(usage.areas.map(area => area.tileCount)).toEqual(tileCounts);
    expect(usage.boxCount).toBe(10);
  });

  test('a later area covers an earlier one', () => {
    const design = buildTiledDesign({
      tiles: [
        {walls: [0]},
        {walls: [0], shapeId: OTHER_TILE_SHAPE_ID, toOffsetMm: 900},
      ],
    });
    expect(calculateTileUsage(design).map(usage => usage.netAreaMm2)).toEqual([
      1500 * 2400,
      900 * 2400,
    ]);
  });

  test('a wholly covered area orders nothing', () => {
    const design = buildTiledDesign({
      tiles: [{walls: [0]}, {walls: [0], shapeId: OTHER_TILE_SHAPE_ID}],
    });
    expect(
      calculateTileUsage(design).map(usage => usage.product.shapeId),
    ).toEqual([OTHER_TILE_SHAPE_ID]);
  });

  test('an area on a wall that the room lacks orders nothing', () => {
    expect(
      getUsage({tiles: [{walls: [0], surface: 'removed-wall'}]}),
    ).toBeUndefined();
  });

  test('an L-shaped floor excludes its cut-out', () => {
    expect(
      getUsage({
        wallLengthsMm: [3000, 1000, 2000, 2000, 1000, 3000],
        wallAnglesDeg: [90, 90, 270, 90, 90, 90],
        tiles: [{walls: null}],
      }).netAreaMm2,
    ).toBe(5_000_000);
  });

  test('a product without a box size has no box count', () => {
    expect(
      getUsage({tile: {tilesPerBox: null}, tiles: [{walls: [0]}]}).boxCount,
    ).toBeNull();
  });
});

describe('obstacles', () => {
  const wallAreaMm2 = 2400 * 2400;

  test('a full-height box adds its two sides to the wall', () => {
    expect(
      getUsage({items: [describeBoxing()], tiles: [{walls: [0]}]}).netAreaMm2,
    ).toBe(wallAreaMm2 + 2 * 150 * 2400);
  });

  test('a low box also adds its top', () => {
    expect(
      getUsage({
        items: [describeBoxing({heightMm: 1000})],
        tiles: [{walls: [0]}],
      }).netAreaMm2,
    ).toBe(wallAreaMm2 + 2 * 150 * 1000 + 200 * 150);
  });

  test('a box is tiled only as high as its wall', () => {
    expect(
      getUsage({
        items: [describeBoxing()],
        tiles: [{walls: [0], toHeightMm: 1200}],
      }).netAreaMm2,
    ).toBe((2400 + 2 * 150) * 1200);
  });

  test('a full-height box in a corner adds nothing, since each face hides as much wall', () => {
    expect(
      getUsage({
        items: [describeBoxing({offsetMm: 2200})],
        tiles: [{walls: [0, 1]}],
      }).netAreaMm2,
    ).toBe(wallAreaMm2 + 1800 * 2400);
  });

  test('the faces between two adjoining boxes are not tiled', () => {
    const items = [describeBoxing(), describeBoxing({offsetMm: 1200})];
    expect(getUsage({items, tiles: [{walls: [0]}]}).netAreaMm2).toBe(
      wallAreaMm2 + 2 * 150 * 2400,
    );
  });

  test('the floor under a box is not tiled', () => {
    expect(
      getUsage({items: [describeBoxing()], tiles: [{walls: null}]}).netAreaMm2,
    ).toBe(2400 * 1800 - 200 * 150);
  });
});

describe('findTileShortfalls', () => {
  const shortFloor = {
    wallLengthsMm: [2200, 2200, 2200, 2200],
    tile: SQUARE_600,
    tiles: [{walls: null}],
  };

  test('reports a layout that consumes more tiles than are ordered', () => {
    expect(findTileShortfalls(buildTiledDesign(shortFloor))).toMatchObject([
      {orderedTileCount: 15, consumedTileCount: 16, wastePct: 12},
    ]);
  });

  test('the remedy covers the layout', () => {
    const design = buildTiledDesign(shortFloor);
    const [{changes}] = findTileShortfalls(design);
    expect(findTileShortfalls(applyChangesToDesign(design, changes))).toEqual(
      [],
    );
  });

  test('a tile ordered by area counts the whole tiles that the area holds', () => {
    // 4.84 m² + 10% is ordered as 5.4 m², or 15 tiles; 16 tiles need 5.8 m².
    const design = buildTiledDesign({
      ...shortFloor,
      tile: {...SQUARE_600, unit: 'm²', tilesPerBox: null},
    });
    expect(findTileShortfalls(design)).toMatchObject([
      {orderedTileCount: 15, consumedTileCount: 16, wastePct: 18},
    ]);
  });

  test('a sheet product is never short', () => {
    expect(
      findTileShortfalls(
        buildTiledDesign({
          ...shortFloor,
          tile: SHEET_FIELDS,
        }),
      ),
    ).toEqual([]);
  });
});
