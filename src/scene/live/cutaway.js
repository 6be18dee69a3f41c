/** The orbit view hides the walls between the camera and the room, and shows the rest as cut solids. */
import {Color, Matrix4, ShapeUtils, Vector2} from 'three';
import {isPointInPolygon, offsetPolygon} from 'domain/geometry/polygon';
import {getWallCoordinates} from 'domain/room/outline';
import {CEILING, getCutawayWallId} from '../description/buildSceneDescription';
import {toPlanPoint} from '../description/coordinates';
import {createEmissiveMaterial} from '../description/materials';
import {
  METRES_PER_MM,
  addVertex,
  createGeometry,
  createPatch,
} from '../geometry/patch';
import {WINDOW_DEPTH_MM} from '../models/window';

const SLAB_THICKNESS_MM = 70;

/** Keeps cut faces just behind the room's own. */
const SURFACE_GAP_MM = 3;

/** Neutral tone mapping subtracts this from mid tones. */
const TONE_MAPPING_OFFSET = 0.035;

/** Returns the bit of `wallId` in a mask of hidden walls; 0 for a mesh that is never hidden. */
export function getCutawayBit(wallId, {walls}) {
  const index = [CEILING, ...walls.map(wall => wall.id)].indexOf(wallId);
  return index < 0 ? 0 : 1 << index;
}

/** Returns the mask of what a camera at `position` must not draw. Nothing is hidden from inside the room. */
export function getHiddenMask(position, {outline, room}) {
  const point = toPlanPoint(position);
  if (
    position.y < room.ceilingHeightMm * METRES_PER_MM &&
    isPointInPolygon(point, outline.vertices)
  ) {
    return 0;
  }
  return outline.walls
    .filter(wall => getWallCoordinates(wall, point).insetMm < 0)
    .reduce(
      (mask, wall) => mask | getCutawayBit(wall.id, outline),
      getCutawayBit(CEILING, outline),
    );
}

function createCap(polygon, y) {
  const patch = createPatch();
  polygon.forEach(point => addVertex(patch, point.x, y, point.y, 0, 1, 0));
  patch.indices = ShapeUtils.triangulateShape(
    polygon.map(point => new Vector2(point.x, point.y)),
    [],
  ).flat();
  return patch;
}

function createSide(start, end, [bottom, top]) {
  const patch = createPatch();
  for (const [point, y] of [
    [start, bottom],
    [end, bottom],
    [end, top],
    [start, top],
  ]) {
    addVertex(patch, point.x, y, point.y, 0, 1, 0);
  }
  patch.indices = [0, 1, 2, 0, 2, 3];
  return patch;
}

function buildPrism(polygon, yRange) {
  return {
    cap: createCap(polygon, yRange[1]),
    sides: polygon.map((start, index) =>
      createSide(start, polygon[(index + 1) % polygon.length], yRange),
    ),
  };
}

/** Returns `description` with unlit wall tops, wall ends, obstacle backs and a floor slab. */
export function addCutFaces(
  description,
  {outline, room, items},
  {capColour, sideColour},
) {
  const inner = outline.vertices;
  const behindFace = offsetPolygon(inner, SURFACE_GAP_MM);
  const outer = offsetPolygon(inner, WINDOW_DEPTH_MM);
  const wallRange = [-SURFACE_GAP_MM, room.ceilingHeightMm];
  const walls = outline.walls.map(({id}, index) => {
    const next = (index + 1) % inner.length;
    return {
      wallId: id,
      cap: createCap(
        [outer[index], outer[next], inner[next], inner[index]],
        room.ceilingHeightMm,
      ),
      sides: [index, next].map(corner =>
        createSide(behindFace[corner], outer[corner], wallRange),
      ),
    };
  });
  const obstacles = items
    .filter(item => item.category === 'obstacle')
    .map(item => ({
      wallId: getCutawayWallId(item),
      ...buildPrism(offsetPolygon(item.footprint, -SURFACE_GAP_MM), [
        item.bottomMm + SURFACE_GAP_MM,
        item.topMm - SURFACE_GAP_MM,
      ]),
    }));
  const slab = {
    wallId: null,
    ...buildPrism(outer, [-SLAB_THICKNESS_MM, -SURFACE_GAP_MM]),
  };

  const cutMaterials = [capColour, sideColour].map(colour => ({
    ...createEmissiveMaterial(
      colour,
      new Color(colour).addScalar(TONE_MAPPING_OFFSET).toArray(),
    ),
    isTwoSided: true,
  }));
  const cutMeshes = [...walls, ...obstacles, slab].flatMap(
    ({wallId, cap, sides}) =>
      [[cap], sides].map((patches, index) => ({
        geometry: createGeometry(patches),
        matrix: new Matrix4(),
        materialId: description.materials.length + index,
        wallId,
        plane: null,
        isContent: false,
        isCutFace: true,
      })),
  );
  return {
    ...description,
    meshes: [...description.meshes, ...cutMeshes],
    materials: [...description.materials, ...cutMaterials],
  };
}
