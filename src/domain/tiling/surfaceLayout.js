/**
 * The one source of a surface's tile layout, for quantities, drawings and 3D.
 *
 * @typedef {object} Region A connected or scattered part of a face with one tile and pattern.
 * @property {string} id
 * @property {string[]} areaIds Adjoining areas that look alike form one region, with no cuts between them.
 * @property {object} product
 * @property {string} groutColour
 * @property {import('./lattice').Pattern} pattern
 * @property {object[]} polygons
 * @property {object} bounds
 *
 * @typedef {object} Face
 * @property {string} id
 * @property {'floor' | 'wall' | 'front' | 'side' | 'top' | 'underside'} kind The last four belong to obstacles.
 * @property {string | null} placementId
 * @property {object} frame See frames.js.
 * @property {object} bounds
 * @property {Region[]} regions
 * @property {object[]} barePolygons The untiled part, without openings.
 * @property {Record<string, number>} netAreasMm2 By tile area id.
 */
import {getBounds} from 'domain/geometry/polygon';
import {getOpeningBounds, getWallOpenings} from 'domain/room/openings';
import {
  calculatePolygonsArea,
  createBoundsPolygon,
  createPolygon,
  intersectPolygons,
  subtractPolygons,
  unitePolygons,
} from './clipping';
import {createLevelFrame, createUprightFrame} from './frames';
import {
  describeObstacleFaces,
  findHiddenPolygons,
  resolveObstacles,
} from './obstacleFaces';
import {FLOOR, getWallBounds} from './tileAreas';
import {getFloorZones, getZonesByWallId} from './zones';

export {FLOOR, getSurfaceIds} from './tileAreas';

const MAX_CACHED_LAYOUT_COUNT = 200;

function describeFloor(design, obstacles) {
  const frame = createLevelFrame({x: 0, y: 0}, {x: 1, y: 0}, 0, 1);
  return {
    id: FLOOR,
    kind: 'floor',
    placementId: null,
    frame,
    bounds: design.outline.bounds,
    outline: createPolygon(design.outline.vertices),
    openings: [],
    hiddenPolygons: findHiddenPolygons(frame, obstacles),
    zones: getFloorZones(design),
  };
}

function describeWall(design, wall, obstacles, zones) {
  const frame = createUprightFrame(wall.start, wall.direction);
  const bounds = getWallBounds(design, wall);
  return {
    id: wall.id,
    kind: 'wall',
    placementId: null,
    frame,
    bounds,
    outline: createBoundsPolygon(bounds),
    openings: getWallOpenings(design.openings, wall.id)
      .map(getOpeningBounds)
      .map(createBoundsPolygon),
    hiddenPolygons: findHiddenPolygons(frame, obstacles),
    zones,
  };
}

/** Returns a Map from surface id to the plain data that its layout depends on. */
function describeSurfaces(design) {
  const obstacles = resolveObstacles(design);
  const zonesByWallId = getZonesByWallId(design);
  const obstacleFaces = describeObstacleFaces(
    obstacles,
    zonesByWallId,
    design.room.ceilingHeightMm,
  );
  return new Map([
    [FLOOR, [describeFloor(design, obstacles)]],
    ...design.outline.walls.map(wall => [
      wall.id,
      [
        describeWall(design, wall, obstacles, zonesByWallId.get(wall.id)),
        ...obstacleFaces.filter(face => face.wallId === wall.id),
      ],
    ]),
  ]);
}

function layOutFace({
  id,
  kind,
  placementId,
  frame,
  bounds,
  outline,
  openings,
  hiddenPolygons,
  zones,
}) {
  const solidPolygons = subtractPolygons([outline], openings);
  const exposedPolygons = subtractPolygons(solidPolygons, hiddenPolygons);
  const zonePolygons = zones.map(zone => createBoundsPolygon(zone.bounds));
  const netAreasMm2 = {};
  const regionsByAppearance = new Map();

  zones.forEach(({areaId, product, groutColour, pattern}, index) => {
    const polygons = subtractPolygons(
      intersectPolygons(exposedPolygons, [zonePolygons[index]]),
      zonePolygons.slice(index + 1),
    );
    if (polygons.length === 0) {
      return;
    }
    netAreasMm2[areaId] = Math.round(calculatePolygonsArea(polygons));
    const key = JSON.stringify([product.id, groutColour, pattern]);
    const region = regionsByAppearance.get(key);
    if (region) {
      region.areaIds.push(areaId);
      region.polygons = unitePolygons(region.polygons, polygons);
    } else {
      regionsByAppearance.set(key, {
        id: `${id}:${areaId}`,
        areaIds: [areaId],
        product,
        groutColour,
        pattern,
        polygons,
      });
    }
  });

  const regions = [...regionsByAppearance.values()].map(region => ({
    ...region,
    bounds: getBounds(region.polygons.flatMap(polygon => polygon.contour)),
  }));
  const barePolygons = subtractPolygons(
    solidPolygons,
    regions.flatMap(region => region.polygons),
  );
  return {
    id,
    kind,
    placementId,
    frame,
    bounds,
    regions,
    barePolygons,
    netAreasMm2,
  };
}

const layoutsByDescription = new Map();

/** A least-recently-used cache keyed by content, so an edit re-lays only the surfaces that it changes. */
function layOutSurface(surfaceId, faceDescriptions) {
  const key = JSON.stringify(faceDescriptions);
  const layout = layoutsByDescription.get(key) ?? {
    surfaceId,
    faces: faceDescriptions.map(layOutFace),
  };
  layoutsByDescription.delete(key);
  layoutsByDescription.set(key, layout);
  if (layoutsByDescription.size > MAX_CACHED_LAYOUT_COUNT) {
    layoutsByDescription.delete(layoutsByDescription.keys().next().value);
  }
  return layout;
}

const surfacesByDesign = new WeakMap();

/**
 * Returns {surfaceId, faces}. The first face is the floor or wall itself; the
 * others are the obstacle faces that take its tiles. The same object is
 * returned for as long as the surface is unchanged.
 *
 * @returns {{surfaceId: string, faces: Face[]}}
 */
export function getSurfaceLayout(design, surfaceId) {
  if (!surfacesByDesign.has(design)) {
    surfacesByDesign.set(design, {
      descriptions: describeSurfaces(design),
      layouts: new Map(),
    });
  }
  const {descriptions, layouts} = surfacesByDesign.get(design);
  if (!layouts.has(surfaceId)) {
    layouts.set(
      surfaceId,
      layOutSurface(surfaceId, descriptions.get(surfaceId)),
    );
  }
  return layouts.get(surfaceId);
}

/** Returns the regions of all of a layout's faces. */
export function getLayoutRegions(layout) {
  return layout.faces.flatMap(face => face.regions);
}

/** Returns the regions that share the surface's own coordinates: its own and obstacle fronts. */
export function getFrontRegions(layout) {
  return layout.faces
    .filter((face, index) => index === 0 || face.kind === 'front')
    .flatMap(face => face.regions);
}

/** Returns the net area of one tile area, including the obstacle faces that take its tiles. */
export function getNetArea(layout, areaId) {
  return layout.faces.reduce(
    (sum, face) => sum + (face.netAreasMm2[areaId] ?? 0),
    0,
  );
}
