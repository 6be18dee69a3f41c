import {applyChangesToDesign} from 'domain/design';
import {putRecord} from 'domain/recordChanges';
import {
  buildTiledDesign,
  describeBoxing,
  getWallId,
} from '../../../dev/testing/tilingBuilders';
import {calculateConsumption} from './consumption';
import {getTilePolygon, locateTile, toFacePoint} from './lattice';
import {describePiece} from './pieceShape';
import {findCutPiece, getRegionPieces} from './pieces';
import {getSettingOutMarks} from './settingOutMarks';
import {FLOOR, getSurfaceLayout} from './surfaceLayout';

const CHECK_7_WALL = {
  wallLengthsMm: [2000, 1800, 2000, 1800],
  tiles: [{walls: [0], orientation: 'vertical'}],
};

function getRegions(design, wallIndex = 0) {
  return getSurfaceLayout(
    design,
    wallIndex === null ? FLOOR : getWallId(design, wallIndex),
  ).faces[0].regions;
}

function getRegion(spec, wallIndex) {
  return getRegions(buildTiledDesign(spec), wallIndex)[0];
}

function getLengths(segments) {
  return segments.map(({fromMm, toMm}) => toMm - fromMm);
}

describe('setting out', () => {
  test('centres a tile when that leaves the larger edge pieces', () => {
    expect(getLengths(getSettingOutMarks(getRegion(CHECK_7_WALL)).x)).toEqual([
      250, 1500, 250,
    ]);
  });

  test('centres a joint when that needs no cuts', () => {
    expect(getSettingOutMarks(getRegion({tiles: [{walls: [0]}]})).x).toEqual([
      {fromMm: 0, toMm: 2400, tileCount: 4},
    ]);
  });

  test('moves a half bond by a quarter tile to avoid slivers in alternate rows', () => {
    const region = getRegion({
      wallLengthsMm: [2440, 1800, 2440, 1800],
      tiles: [{walls: [0], layout: 'brickBond'}],
    });
    const lengths = getLengths(getSettingOutMarks(region).x);
    expect([lengths[0], lengths[2]].sort()).toEqual([170, 470]);
  });

  test('avoids a sliver at the ceiling', () => {
    const region = getRegion({ceilingHeightMm: 2430, tiles: [{walls: [0]}]});
    expect(getLengths(getSettingOutMarks(region).y)).toEqual([165, 2100, 165]);
  });

  test('finishes half-height tiling on a whole tile', () => {
    const region = getRegion({tiles: [{walls: [0], toHeightMm: 1100}]});
    expect(getLengths(getSettingOutMarks(region).y)).toEqual([200, 900]);
  });

  test('courses line up between walls of different tiled heights', () => {
    const design = buildTiledDesign({
      tiles: [{walls: [0]}, {walls: [1], toHeightMm: 1100}],
    });
    expect(getRegions(design, 0)[0].pattern.origin.y).toBe(
      getRegions(design, 1)[0].pattern.origin.y,
    );
  });

  test('centres on the part of a wall that a tile of another size leaves visible', () => {
    const region = getRegion({
      tiles: [
        {walls: [0]},
        {walls: [0], shapeId: 'tileMetroWhite', toOffsetMm: 1100},
      ],
    });
    expect(getLengths(getSettingOutMarks(region).x)).toEqual([350, 600, 350]);
  });

  test('follows a tapering wall row by row to avoid slivers', () => {
    const region = getRegion(
      {
        wallLengthsMm: [2400, 1900, 2560, 1896],
        wallAnglesDeg: [94, 86, 89, 91],
        tiles: [
          {walls: null, layout: 'brickBond', bondOffset: 'third', jointMm: 3},
        ],
      },
      null,
    );
    const pieceWidths = getRegionPieces(region).cutPieces.map(
      piece => describePiece(piece, region.pattern).widthMm,
    );
    expect(Math.min(...pieceWidths)).toBeGreaterThan(50);
  });

  test('changes the centre line to avoid a sliver beside a door', () => {
    const region = getRegion({
      openings: [{type: 'door', wall: 0, offsetMm: 610}],
      tiles: [{walls: [0]}],
    });
    expect(getLengths(getSettingOutMarks(region).x)).toEqual([
      300, 310, 128, 600, 300,
    ]);
  });

  test('avoids a sliver beside boxing on a wall', () => {
    const region = getRegion({
      items: [describeBoxing({offsetMm: 1210})],
      tiles: [{walls: [0]}],
    });
    expect(getLengths(getSettingOutMarks(region).x)).toEqual([
      300, 600, 310, 90, 600, 300,
    ]);
  });

  test('avoids a sliver beside boxing on a floor', () => {
    const region = getRegion(
      {items: [describeBoxing({offsetMm: 1210})], tiles: [{walls: null}]},
      null,
    );
    expect(Math.abs(region.pattern.origin.x % 600)).toBe(300);
  });

  test('moves the courses to avoid a sliver under a window', () => {
    const region = getRegion({
      openings: [
        {
          type: 'window',
          wall: 0,
          offsetMm: 600,
          widthMm: 1200,
          sillMm: 910,
          heightMm: 800,
        },
      ],
      tiles: [{walls: [0]}],
    });
    expect(getLengths(getSettingOutMarks(region).y)).toEqual([
      150, 600, 160, 240, 300, 150,
    ]);
  });

  test('keeps a whole tile at an exposed top edge despite a window', () => {
    const region = getRegion({
      openings: [
        {
          type: 'window',
          wall: 0,
          offsetMm: 0,
          widthMm: 600,
          sillMm: 910,
          heightMm: 800,
        },
      ],
      tiles: [{walls: [0], toHeightMm: 1200}],
    });
    expect(getLengths(getSettingOutMarks(region).y)).toEqual([1200]);
  });

  test('starts beside a central door rather than in it', () => {
    const region = getRegion({
      openings: [{type: 'door', wall: 0, offsetMm: 700}],
      tiles: [{walls: [0]}],
    });
    expect(getSettingOutMarks(region).start).toEqual({x: 1800, y: 0});
  });

  test('dimensions a herringbone from each edge to its nearest point', () => {
    const region = getRegion({tiles: [{walls: [0], layout: 'herringbone'}]});
    const {start, x: segments} = getSettingOutMarks(region);
    const periodMm = 600 * Math.SQRT2;
    expect(getLengths(segments)).toEqual([
      expect.closeTo(start.x % periodMm),
      expect.closeTo(2 * periodMm),
      expect.closeTo((2400 - start.x) % periodMm),
    ]);
  });

  test('a shift moves the edge cuts', () => {
    const region = getRegion({tiles: [{walls: [0], shiftXMm: 100}]});
    expect(getLengths(getSettingOutMarks(region).x)).toEqual([100, 1800, 500]);
  });

  test.each(
    ['straight', 'brickBond', 'herringbone'].flatMap(layout =>
      ['horizontal', 'vertical'].map(orientation => [layout, orientation]),
    ),
  )(
    'the start point of a %s, %s floor is a corner of a tile',
    (layout, orientation) => {
      const region = getRegion(
        {
          tiles: [
            {walls: null, layout, orientation, bondOffset: 'third', jointMm: 4},
          ],
        },
        null,
      );
      const {start} = getSettingOutMarks(region, {x: 1500, y: 400});
      const distances = getTilePolygon(locateTile(region.pattern, start))
        .contour.map(corner => toFacePoint(region.pattern, corner))
        .map(corner => Math.hypot(corner.x - start.x, corner.y - start.y));
      expect(Math.min(...distances)).toBeCloseTo(0);
    },
  );
});

describe('pieces', () => {
  test('upright tiles on a 2000 × 2400 wall give 20 whole and 8 cut pieces', () => {
    expect(calculateConsumption([getRegion(CHECK_7_WALL)])).toEqual({
      wholeCount: 20,
      cutCount: 8,
      consumedTileCount: 28,
    });
  });

  test('two halves of a brick bond come from one tile', () => {
    const region = getRegion({tiles: [{walls: [0], layout: 'brickBond'}]});
    expect(calculateConsumption([region])).toEqual({
      wholeCount: 28,
      cutCount: 8,
      consumedTileCount: 32,
    });
  });

  test('adjoining areas of one tile have no cuts between them', () => {
    const design = buildTiledDesign({
      tiles: [
        {walls: [0], toOffsetMm: 1000},
        {walls: [0], fromOffsetMm: 1000},
      ],
    });
    expect(calculateConsumption(getRegions(design)).cutCount).toBe(0);
  });

  test('a tile at the corner of a door is notched', () => {
    const region = getRegion({
      openings: [{type: 'door', wall: 0, offsetMm: 100}],
      tiles: [{walls: [0]}],
    });
    expect(
      describePiece(findCutPiece(region, {x: 50, y: 2000}), region.pattern)
        .kind,
    ).toBe('notched');
  });

  test('a whole tile is not a cut piece', () => {
    expect(findCutPiece(getRegion(CHECK_7_WALL), {x: 1000, y: 300})).toBeNull();
  });
});

describe('getSurfaceLayout', () => {
  test('an edit to one wall keeps the layouts of the others', () => {
    const design = buildTiledDesign({tiles: [{walls: [0, 1]}]});
    const edited = applyChangesToDesign(design, [
      putRecord('tileArea', {...design.tileAreas[0], layout: 'herringbone'}),
    ]);
    expect(getSurfaceLayout(edited, getWallId(design, 1))).toBe(
      getSurfaceLayout(design, getWallId(design, 1)),
    );
  });

  test('removing a door restores the solid wall', () => {
    const design = buildTiledDesign({
      ...CHECK_7_WALL,
      openings: [{type: 'door', wall: 0, offsetMm: 100}],
    });
    getRegions(design);
    const solid = applyChangesToDesign(design, [
      {type: 'opening', id: design.openings[0].id, record: null},
    ]);
    expect(getRegions(solid)[0].polygons).toMatchObject([
      {contour: {length: 4}, holes: []},
    ]);
  });
});
