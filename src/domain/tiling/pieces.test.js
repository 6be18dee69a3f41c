import fc from 'fast-check';
import {getVertexMean} from 'domain/geometry/polygon';
import {
  buildTiledDesign,
  describeBoxing,
} from '../../../dev/testing/tilingBuilders';
import {
  calculatePolygonsArea,
  mapPolygon,
  subtractPolygons,
  unitePolygons,
} from './clipping';
import {calculateConsumption} from './consumption';
import {
  getTilePolygon,
  listTiles,
  locateTile,
  toFacePoint,
  toPatternPoint,
} from './lattice';
import {getRegionPieces, isPointInPolygons} from './pieces';
import {
  getLayoutRegions,
  getSurfaceIds,
  getSurfaceLayout,
} from './surfaceLayout';
import {calculateTileUsage} from './usage';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 25};
// Clipping rounds to 0.01 mm, and a boundary within 0.05 mm of a tile's edge does not cut it.
const RELATIVE_AREA_TOLERANCE = 2e-4;

const buildIntegerArbitrary = (min, max) => fc.integer({min, max});

const roomArbitrary = fc.oneof(
  fc
    .tuple(buildIntegerArbitrary(1500, 2600), buildIntegerArbitrary(1200, 2200))
    .map(([width, depth]) => ({wallLengthsMm: [width, depth, width, depth]})),
  fc
    .tuple(buildIntegerArbitrary(1800, 2600), buildIntegerArbitrary(500, 1100))
    .map(([side, arm]) => ({
      wallLengthsMm: [side, arm, side - arm, side - arm, arm, side],
      wallAnglesDeg: [90, 90, 270, 90, 90, 90],
    })),
  fc
    .tuple(
      buildIntegerArbitrary(1500, 2600),
      buildIntegerArbitrary(84, 96),
      buildIntegerArbitrary(84, 96),
    )
    .map(([width, firstDeg, secondDeg]) => ({
      wallLengthsMm: [width, 1700, width, 1700],
      wallAnglesDeg: [firstDeg, secondDeg, 90, 90],
    })),
);

function createDesignArbitrary(layout, jointArbitrary) {
  return fc
    .record({
      room: roomArbitrary,
      tile: fc.record({
        tileWidthMm: buildIntegerArbitrary(120, 1200),
        tileHeightMm: buildIntegerArbitrary(120, 600),
      }),
      area: fc.record({
        jointMm: jointArbitrary,
        orientation: fc.constantFrom('horizontal', 'vertical'),
        bondOffset: fc.constantFrom('half', 'third'),
        shiftXMm: buildIntegerArbitrary(-300, 300),
        toHeightMm: buildIntegerArbitrary(900, 2400),
      }),
      window: fc.record({
        offsetMm: buildIntegerArbitrary(0, 400),
        widthMm: buildIntegerArbitrary(100, 600),
        sillMm: buildIntegerArbitrary(0, 1400),
      }),
      boxing: fc.record({
        offsetMm: buildIntegerArbitrary(1000, 1250),
        heightMm: buildIntegerArbitrary(300, 2400),
      }),
    })
    .map(({room, tile, area, window, boxing}) =>
      buildTiledDesign({
        ...room,
        tile,
        openings: [{type: 'window', wall: 0, ...window}],
        items: [describeBoxing(boxing)],
        tiles: [null, [0]].map(walls => ({...area, walls, layout})),
      }),
    );
}

function getRegions(design) {
  return getSurfaceIds(design).flatMap(surfaceId =>
    getLayoutRegions(getSurfaceLayout(design, surfaceId)),
  );
}

/** Lists every piece in pattern coordinates, finding whole tiles by enumeration. */
function listPieces(region) {
  const {cutPieces} = getRegionPieces(region);
  const getKey = tile => `${tile.i},${tile.j},${tile.isRotated}`;
  const cutKeys = new Set(cutPieces.map(piece => getKey(piece.tile)));
  const wholeTiles = listTiles(region.pattern, region.bounds).filter(
    tile =>
      !cutKeys.has(getKey(tile)) &&
      isPointInPolygons(toFacePoint(region.pattern, tile), region.polygons),
  );
  return {
    wholeTiles,
    polygons: [
      ...wholeTiles.map(getTilePolygon),
      ...cutPieces.map(piece => piece.polygon),
    ],
  };
}

function expectSameArea(actualMm2, expectedMm2) {
  expect(Math.abs(actualMm2 - expectedMm2)).toBeLessThan(
    100 + expectedMm2 * RELATIVE_AREA_TOLERANCE,
  );
}

describe.each(['straight', 'brickBond', 'herringbone'])('%s', layout => {
  const designArbitrary = createDesignArbitrary(
    layout,
    fc.constantFrom(0, 1.5, 3, 10),
  );

  function assertForEveryRegion(checkRegion) {
    fc.assert(
      fc.property(designArbitrary, design =>
        getRegions(design).forEach(checkRegion),
      ),
      PROPERTY_OPTIONS,
    );
  }

  test('pieces never overlap', () => {
    assertForEveryRegion(region => {
      const {polygons} = listPieces(region);
      expectSameArea(
        calculatePolygonsArea(unitePolygons(polygons, [])),
        calculatePolygonsArea(polygons),
      );
    });
  });

  test('pieces stay inside their area', () => {
    assertForEveryRegion(region => {
      const boundary = region.polygons.map(polygon =>
        mapPolygon(polygon, point => toPatternPoint(region.pattern, point)),
      );
      const {polygons} = listPieces(region);
      const outsideMm2 = calculatePolygonsArea(
        subtractPolygons(polygons, boundary),
      );
      expectSameArea(
        calculatePolygonsArea(boundary) + outsideMm2,
        calculatePolygonsArea(boundary),
      );
    });
  });

  test('with joint 0 the pieces add up to the net area', () => {
    fc.assert(
      fc.property(createDesignArbitrary(layout, fc.constant(0)), design => {
        const polygons = getRegions(design).flatMap(
          region => listPieces(region).polygons,
        );
        expectSameArea(
          calculatePolygonsArea(polygons),
          calculateTileUsage(design)[0].netAreaMm2,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('counting whole tiles by rows agrees with listing them', () => {
    assertForEveryRegion(region => {
      expect(getRegionPieces(region).wholeCount).toBe(
        listPieces(region).wholeTiles.length,
      );
    });
  });

  test('the tiles consumed have at least the area of their pieces', () => {
    assertForEveryRegion(region => {
      const consumedMm2 =
        calculateConsumption([region]).consumedTileCount *
        region.pattern.lengthMm *
        region.pattern.widthMm;
      expect(consumedMm2 * (1 + RELATIVE_AREA_TOLERANCE)).toBeGreaterThan(
        calculatePolygonsArea(listPieces(region).polygons),
      );
    });
  });

  test('locateTile finds the tile that a point lies on', () => {
    assertForEveryRegion(({pattern, bounds}) => {
      for (const tile of listTiles(pattern, bounds).slice(0, 4)) {
        for (const corner of getTilePolygon(tile).contour) {
          const point = toFacePoint(
            pattern,
            getVertexMean([corner, corner, corner, tile]),
          );
          expect(locateTile(pattern, point)).toMatchObject({
            x: tile.x,
            y: tile.y,
          });
        }
      }
    });
  });
});
