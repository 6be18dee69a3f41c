/**
 * A zone is a tile area resolved for one face: {areaId, product, groutColour,
 * pattern, bounds}. A face's zones run from lowest to highest.
 */
import {doBoundsOverlap, getBounds} from 'domain/geometry/polygon';
import {getOpeningBounds, getWallOpenings} from 'domain/room/openings';
import {findWall, getWallPoint} from 'domain/room/outline';
import {createBoundsPolygon, subtractPolygons} from './clipping';
import {
  findPatternOrigin,
  getBoundsEdges,
  getColumnKey,
  getCourseKey,
  getInnerEdges,
  getPatternShape,
  mergeEdges,
} from './settingOut';
import {
  FLOOR,
  getAreaBounds,
  getSurfaceAreas,
  getWallBounds,
  isEmptyBounds,
} from './tileAreas';
import {findItemsAgainstWall} from './wallItems';

/** The cosine within which a wall counts as parallel to a row of floor tiles. */
const PARALLEL_COSINE = 0.99;
const TAPER_SAMPLE_COUNT = 16;

function createZone({area, product, shape, bounds}, origin) {
  return {
    areaId: area.id,
    product,
    groutColour: area.groutColour,
    pattern: {
      ...shape,
      origin: {x: origin.x + area.shiftXMm, y: origin.y + area.shiftYMm},
    },
    bounds,
  };
}

function resolveArea(design, area, bounds) {
  const product = design.productsById[area.productId];
  return {area, product, bounds, shape: getPatternShape(area, product)};
}

/** The cuts along an out-of-square wall taper, so it is sampled at several points. */
function getWallEdges(wall, axis, crossAxis) {
  const inward = Math.sign(wall.inwardNormal[axis]);
  if (wall.direction[axis] === 0) {
    return [{positionMm: wall.start[axis], inward}];
  }
  return Array.from({length: TAPER_SAMPLE_COUNT}, (_, index) => {
    const point = getWallPoint(
      wall,
      (wall.lengthMm * index) / (TAPER_SAMPLE_COUNT - 1),
    );
    return {positionMm: point[axis], inward, crossMm: point[crossAxis]};
  });
}

/** Returns the walls that run with the rows, and the room's extremes where no such wall faces that way. */
function getFloorEdges(outline) {
  const getEdges = (axis, crossAxis) => {
    const edges = outline.walls
      .filter(wall => Math.abs(wall.inwardNormal[axis]) > PARALLEL_COSINE)
      .flatMap(wall => getWallEdges(wall, axis, crossAxis));
    const extremes = getBoundsEdges(outline.bounds)[axis];
    return [
      ...edges,
      ...extremes.filter(
        ({inward}) => !edges.some(edge => edge.inward === inward),
      ),
    ];
  };
  return {x: getEdges('x', 'y'), y: getEdges('y', 'x')};
}

export function getFloorZones(design) {
  const {outline, items} = design;
  const edges = mergeEdges([
    getFloorEdges(outline),
    ...items
      .filter(item => item.category === 'obstacle' && item.bottomMm === 0)
      .map(item =>
        getInnerEdges(outline.bounds, getBounds(item.footprint), false),
      ),
  ]);
  return getSurfaceAreas(design, FLOOR).map(area => {
    const entry = resolveArea(design, area, outline.bounds);
    return createZone(entry, findPatternOrigin(entry.shape, edges));
  });
}

/**
 * Returns the edges of the part of an area that other tiles leave visible. A
 * wholly covered area keeps its own, since it still needs a pattern.
 */
function getVisibleEdges({area, bounds}, laterEntries) {
  const coveringPolygons = laterEntries
    .filter(
      other =>
        other.area.surface === area.surface &&
        other.area.productId !== area.productId &&
        doBoundsOverlap(other.bounds, bounds),
    )
    .map(other => createBoundsPolygon(other.bounds));
  const polygons = subtractPolygons(
    [createBoundsPolygon(bounds)],
    coveringPolygons,
  );
  const parts =
    polygons.length === 0
      ? [bounds]
      : polygons.map(polygon => getBounds(polygon.contour));
  return mergeEdges(parts.map(getBoundsEdges));
}

/** Returns the edge sets of the openings and obstacles within a wall area. */
function listInnerEdges(design, {area, bounds}) {
  const wall = findWall(design.outline, area.surface);
  const obstacles = design.items.filter(item => item.category === 'obstacle');
  return [
    ...getWallOpenings(design.openings, wall.id).map(opening =>
      getInnerEdges(bounds, getOpeningBounds(opening), false),
    ),
    ...findItemsAgainstWall({items: obstacles}, wall).map(obstacle =>
      getInnerEdges(bounds, obstacle.bounds, true),
    ),
  ];
}

/** Returns a Map from wall id to zones. Walls are set out together, so that courses line up. */
export function getZonesByWallId(design) {
  const wallEntries = design.outline.walls
    .flatMap(wall =>
      getSurfaceAreas(design, wall.id).map(area =>
        resolveArea(
          design,
          area,
          getAreaBounds(area, getWallBounds(design, wall)),
        ),
      ),
    )
    .filter(entry => !isEmptyBounds(entry.bounds))
    .map((entry, index, entries) => ({
      ...entry,
      edges: mergeEdges([
        getVisibleEdges(entry, entries.slice(index + 1)),
        ...listInnerEdges(design, entry),
      ]),
      courseKey: getCourseKey(entry.shape),
      columnKey: entry.area.surface + getColumnKey(entry.shape),
    }));

  const zonesByWallId = new Map(
    design.outline.walls.map(wall => [wall.id, []]),
  );
  for (const entry of wallEntries) {
    const edges = {
      x: wallEntries
        .filter(other => other.columnKey === entry.columnKey)
        .flatMap(other => other.edges.x),
      y: wallEntries
        .filter(other => other.courseKey === entry.courseKey)
        .flatMap(other => other.edges.y),
    };
    const origin = findPatternOrigin(
      entry.shape,
      edges,
      design.room.ceilingHeightMm,
    );
    zonesByWallId.get(entry.area.surface).push(createZone(entry, origin));
  }
  return zonesByWallId;
}

function findCentredOrigin(zone, faceBounds) {
  return findPatternOrigin(zone.pattern, getBoundsEdges(faceBounds));
}

/** Carries the courses found at offsetMm along a wall onto an obstacle's side. */
export function getSideZones(wallZones, offsetMm, faceBounds) {
  return wallZones
    .filter(({bounds}) => bounds.minX <= offsetMm && offsetMm <= bounds.maxX)
    .map(zone => ({
      ...zone,
      pattern: {
        ...zone.pattern,
        origin: {
          x: findCentredOrigin(zone, faceBounds).x,
          y: zone.pattern.origin.y,
        },
      },
      bounds: {...faceBounds, minY: zone.bounds.minY, maxY: zone.bounds.maxY},
    }));
}

/** Spreads one wall zone over the whole of an obstacle's top or underside. */
export function getLevelZone(wallZone, faceBounds) {
  return {
    ...wallZone,
    pattern: {
      ...wallZone.pattern,
      origin: findCentredOrigin(wallZone, faceBounds),
    },
    bounds: faceBounds,
  };
}
