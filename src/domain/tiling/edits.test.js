import {applyChangesToDesign} from 'domain/design';
import {
  OTHER_TILE_SHAPE_ID,
  SHEET_FIELDS,
  buildTiledDesign,
  findTileProduct,
  getWallId,
} from '../../../dev/testing/tilingBuilders';
import {
  addTileArea,
  copyToEveryWall,
  fitTileAreasToRoom,
  setTileAreaLayout,
  shiftTileArea,
  tileSurface,
  tileWetWalls,
} from './edits';
import {getHeightPresetFields} from './heightPresets';
import {getSurfaceAreas} from './tileAreas';

function getWallAreas(design, changes, wallIndex) {
  return getSurfaceAreas(
    applyChangesToDesign(design, changes),
    getWallId(design, wallIndex),
  );
}

function getOptions(design, shapeId) {
  return {
    surfaceId: getWallId(design, 0),
    product: findTileProduct(design, shapeId),
    defaultWastePct: 10,
  };
}

describe('tileSurface', () => {
  test('tiles the whole of a bare wall at the default waste', () => {
    const design = buildTiledDesign({});
    expect(
      getWallAreas(design, tileSurface(design, getOptions(design)), 0),
    ).toMatchObject([
      {
        fromHeightMm: 0,
        toHeightMm: 2400,
        fromOffsetMm: null,
        toOffsetMm: null,
        wastePct: 10,
      },
    ]);
  });

  test('swaps the tile of a tiled wall and keeps its height', () => {
    const design = buildTiledDesign({tiles: [{walls: [0], toHeightMm: 1200}]});
    const options = getOptions(design, OTHER_TILE_SHAPE_ID);
    expect(getWallAreas(design, tileSurface(design, options), 0)).toMatchObject(
      [{toHeightMm: 1200, productId: options.product.id}],
    );
  });

  test('a sheet product starts with no waste', () => {
    const design = buildTiledDesign({tile: SHEET_FIELDS});
    expect(tileSurface(design, getOptions(design))[0].record.wastePct).toBe(0);
  });

  test('a tile priced per m² starts with the default waste', () => {
    const design = buildTiledDesign({tile: {unit: 'm²', tilesPerBox: null}});
    expect(tileSurface(design, getOptions(design))[0].record.wastePct).toBe(10);
  });

  test('a sheet that replaces a herringbone is laid straight', () => {
    const design = buildTiledDesign({
      tile: SHEET_FIELDS,
      tiles: [
        {walls: [0], shapeId: OTHER_TILE_SHAPE_ID, layout: 'herringbone'},
      ],
    });
    expect(tileSurface(design, getOptions(design))[0].record.layout).toBe(
      'straight',
    );
  });
});

describe('setTileAreaLayout', () => {
  test.each([
    {wastePct: 10, defaultWastePct: 10, expectedWastePct: 15},
    {wastePct: 20, defaultWastePct: 20, expectedWastePct: 20},
    {wastePct: 12, defaultWastePct: 10, expectedWastePct: 12},
  ])(
    'herringbone turns waste $wastePct into $expectedWastePct when the default is $defaultWastePct',
    ({wastePct, defaultWastePct, expectedWastePct}) => {
      const design = buildTiledDesign({tiles: [{walls: [0], wastePct}]});
      const [change] = setTileAreaLayout(design, design.tileAreas[0].id, {
        layout: 'herringbone',
        defaultWastePct,
      });
      expect(change.record.wastePct).toBe(expectedWastePct);
    },
  );
});

describe('shifting the start', () => {
  test('moves the courses of the other walls, but not their vertical joints', () => {
    const design = buildTiledDesign({tiles: [{walls: [0, 1]}]});
    const changes = shiftTileArea(design, design.tileAreas[0].id, {
      shiftXMm: 30,
      shiftYMm: 40,
    });
    expect(getWallAreas(design, changes, 1)).toMatchObject([
      {shiftXMm: 0, shiftYMm: 40},
    ]);
  });

  test('a new area takes the course shift of the other walls', () => {
    const design = buildTiledDesign({
      tiles: [{walls: [1], jointMm: 3, shiftYMm: 40}],
    });
    expect(addTileArea(design, getOptions(design))[0].record.shiftYMm).toBe(40);
  });
});

describe('copyToEveryWall', () => {
  test('tiles every wall to the same height', () => {
    const design = buildTiledDesign({tiles: [{walls: [0], toHeightMm: 1200}]});
    const {tileAreas} = applyChangesToDesign(
      design,
      copyToEveryWall(design, design.tileAreas[0].id),
    );
    expect(tileAreas.map(area => area.toHeightMm)).toEqual([
      1200, 1200, 1200, 1200,
    ]);
  });

  test('replaces a taller area of the same tile', () => {
    const design = buildTiledDesign({
      tiles: [{walls: [0], toHeightMm: 1200}, {walls: [1]}],
    });
    expect(
      getWallAreas(design, copyToEveryWall(design, design.tileAreas[0].id), 1),
    ).toMatchObject([{toHeightMm: 1200}]);
  });

  test("keeps a shower's full-height area in front", () => {
    const design = buildTiledDesign({
      tiles: [
        {walls: [0], toHeightMm: 1200},
        {walls: [1], shapeId: OTHER_TILE_SHAPE_ID, toOffsetMm: 900},
      ],
    });
    expect(
      getWallAreas(design, copyToEveryWall(design, design.tileAreas[0].id), 1),
    ).toMatchObject([{toHeightMm: 1200}, {toOffsetMm: 900}]);
  });
});

describe('tileWetWalls', () => {
  const design = buildTiledDesign({
    items: [{shapeId: 'bathSingleEnded', wall: 0, offsetMm: 0}],
    tiles: [{walls: [0, 1, 2, 3], toHeightMm: 1200}],
  });
  const areaId = design.tileAreas[0].id;

  test('tiles to the ceiling along the side and the end of a bath', () => {
    expect(
      tileWetWalls(design, areaId).map(change => change.record),
    ).toMatchObject([
      {
        surface: getWallId(design, 0),
        fromOffsetMm: null,
        toOffsetMm: 1700,
        toHeightMm: 2400,
      },
      {
        surface: getWallId(design, 3),
        fromOffsetMm: 1100,
        toOffsetMm: null,
        toHeightMm: 2400,
      },
    ]);
  });

  test('changes nothing the second time', () => {
    expect(
      tileWetWalls(
        applyChangesToDesign(design, tileWetWalls(design, areaId)),
        areaId,
      ),
    ).toEqual([]);
  });
});

test('the splashback preset sits on the vanity', () => {
  const design = buildTiledDesign({
    items: [{shapeId: 'vanityWithBasin', wall: 0, offsetMm: 500}],
    tiles: [{walls: [0]}],
  });
  expect(
    getHeightPresetFields(
      design,
      design.outline.walls[0],
      design.tileAreas[0],
      'splashback',
    ),
  ).toEqual({
    fromOffsetMm: 500,
    toOffsetMm: 1100,
    fromHeightMm: 850,
    toHeightMm: 1150,
  });
});

describe('fitTileAreasToRoom', () => {
  const design = buildTiledDesign({
    tiles: [{walls: [0]}, {walls: [3], toHeightMm: 1200}],
  });

  test('only a full-height area follows a raised ceiling', () => {
    expect(
      fitTileAreasToRoom(design, {...design.room, ceilingHeightMm: 2600}),
    ).toMatchObject([{id: design.tileAreas[0].id, record: {toHeightMm: 2600}}]);
  });

  test("a removed wall's areas are deleted", () => {
    expect(
      fitTileAreasToRoom(design, {
        ...design.room,
        walls: design.room.walls.slice(0, 3),
      }),
    ).toMatchObject([{id: design.tileAreas[1].id, record: null}]);
  });
});
