import {Box3, Matrix4, Vector3} from 'three';
import {getMidpoint} from 'domain/geometry/vector';
import {toPlanPoint} from 'domain/placement/frame';
import {getOpeningSegment} from 'domain/room/openings';
import {calculatePolygonsArea, createPolygon} from 'domain/tiling/clipping';
import {createLevelFrame} from 'domain/tiling/frames';
import {getSurfaceIds, getSurfaceLayout} from 'domain/tiling/surfaceLayout';
import {METRES_PER_MM} from '../geometry/patch';
import {buildDoor} from '../models/door';
import {buildDownlight} from '../models/downlight';
import {getItemModel} from '../models/itemModels';
import {getCachedModel} from '../models/modelCache';
import {buildWindow} from '../models/window';
import {createModelMatrix, toScenePoint} from './coordinates';
import {getFaceModel} from './faces';
import {LIGHTING_PRESETS, createLighting, findDownlightPoints} from './lights';
import {
  createEmissiveMaterial,
  createItemMaterial,
  createPaintMaterial,
  createTileMaterial,
  getNamedMaterial,
} from './materials';
import {findItemProps, findWindowProps} from './props';

/** The `wallId` of the ceiling and its downlights. */
export const CEILING = 'ceiling';

/** An item that reaches above this height is cut away with its wall. */
const CUTAWAY_HEIGHT_MM = 1000;

const LENS_BRIGHTNESS = 9;
const IDENTITY = new Matrix4();

/** Collects meshes, and gives each material name one index. */
function createCollector(slotMaterials) {
  const meshes = [];
  const materials = [];
  const addMesh = (
    geometry,
    material,
    {matrix = IDENTITY, wallId = null, plane = null, isContent = false},
  ) => {
    const index = materials.findIndex(({name}) => name === material.name);
    meshes.push({
      geometry,
      matrix,
      materialId: index >= 0 ? index : materials.push(material) - 1,
      wallId,
      plane,
      isContent,
    });
  };
  const addModel = (model, placement, overrides = {}) => {
    for (const {slot, geometry} of model) {
      addMesh(
        geometry,
        overrides[slot] ?? slotMaterials[slot] ?? getNamedMaterial(slot),
        placement,
      );
    }
  };
  const addProps = (props, {matrix, wallId}) => {
    for (const {model, position} of props) {
      const offset = new Matrix4().makeTranslation(
        new Vector3(...position).multiplyScalar(METRES_PER_MM),
      );
      addModel(model, {
        matrix: offset.premultiply(matrix),
        wallId,
        isContent: true,
      });
    }
  };
  return {meshes, materials, addMesh, addModel, addProps};
}

/** Wastes, handles and hinges match the taps. */
function findTrimFinish(items) {
  return (
    items.find(
      item => item.category === 'tap' || item.category === 'showerFitting',
    )?.finish ?? 'chrome'
  );
}

/** Returns the id of the wall that hides `item` when it is cut away, or null. */
export function getCutawayWallId(item) {
  const staysVisible =
    item.topMm <= CUTAWAY_HEIGHT_MM ||
    item.category === 'enclosure' ||
    item.category === 'tap';
  return staysVisible && item.category !== 'accessory'
    ? null
    : item.placement.wallId;
}

function createCeilingFace({outline, room}) {
  return {
    kind: CEILING,
    placementId: null,
    frame: createLevelFrame(
      {x: 0, y: 0},
      {x: 1, y: 0},
      room.ceilingHeightMm,
      -1,
    ),
    bounds: outline.bounds,
    regions: [],
    barePolygons: [createPolygon(outline.vertices)],
  };
}

/** Adds the floor, walls, obstacles and ceiling. Returns the `{area, colour}` of each part, in m². */
function addFaces(collector, design, textureUris) {
  const paint = createPaintMaterial(design.room.paintColour);
  const bareMaterials = {
    floor: getNamedMaterial('screed'),
    [CEILING]: getNamedMaterial('ceiling'),
  };
  const layouts = [
    ...getSurfaceIds(design).map(id => getSurfaceLayout(design, id)),
    {surfaceId: CEILING, faces: [createCeilingFace(design)]},
  ];
  const surfaces = [];
  for (const {surfaceId, faces} of layouts) {
    for (const face of faces) {
      const {plane, tiledParts, bareGeometry, mouldings} = getFaceModel(face);
      const obstacle = design.items.find(item => item.id === face.placementId);
      const ownWallId = face.kind === 'floor' ? null : surfaceId;
      const wallId = obstacle ? getCutawayWallId(obstacle) : ownWallId;
      const addPart = (geometry, material, polygons) => {
        surfaces.push({
          area: calculatePolygonsArea(polygons) * METRES_PER_MM ** 2,
          colour: material.colour,
        });
        collector.addMesh(geometry, material, {
          wallId,
          plane,
          isContent: Boolean(obstacle),
        });
      };
      for (const {region, geometry, axes} of tiledParts) {
        addPart(
          geometry,
          createTileMaterial(region, axes, textureUris),
          region.polygons,
        );
      }
      if (bareGeometry) {
        addPart(
          bareGeometry,
          bareMaterials[face.kind] ?? paint,
          face.barePolygons,
        );
      }
      collector.addModel(mouldings, {wallId});
    }
  }
  return surfaces;
}

/** Returns `{opening, matrix, wallId}` for each opening whose wall exists. */
function placeOpenings({openings, outline}) {
  return openings.flatMap(opening => {
    const segment = getOpeningSegment(opening, outline);
    return segment
      ? [
          {
            opening,
            wallId: opening.wallId,
            matrix: createModelMatrix(
              getMidpoint(segment.start, segment.end),
              opening.sillMm,
              segment.wall.direction,
            ),
          },
        ]
      : [];
  });
}

function addOpening(collector, placement, {preset, hasProps}) {
  const {id, type, widthMm, heightMm, hingeSide, swing} = placement.opening;
  if (type === 'door') {
    collector.addModel(
      getCachedModel(buildDoor, {widthMm, heightMm, hingeSide, swing}),
      placement,
    );
    return;
  }
  const windowGlass = createEmissiveMaterial(
    `window ${id}`,
    preset.windowEmission,
    {viewHeight: heightMm * METRES_PER_MM},
  );
  collector.addModel(
    getCachedModel(buildWindow, {widthMm, heightMm}),
    placement,
    {windowGlass},
  );
  collector.addProps(
    hasProps ? findWindowProps(placement.opening) : [],
    placement,
  );
}

function addItem(collector, item, design, {hasProps, textureUris}) {
  const backCentre = toPlanPoint(item.frame, {x: item.widthMm / 2, y: 0});
  const placement = {
    matrix: createModelMatrix(backCentre, item.bottomMm, item.frame.xAxis),
    wallId: getCutawayWallId(item),
    isContent: true,
  };
  collector.addModel(getItemModel(item), placement, {
    finish: createItemMaterial(item, textureUris),
  });
  collector.addProps(hasProps ? findItemProps(item, design) : [], placement);
}

/**
 * Describes a design as meshes, materials and lights, for the live view and the
 * path tracer. docs/scene.md defines the result.
 *
 * @param {'daylight' | 'evening'} [options.lighting]
 * @param {Record<string, string>} [options.textureUris] The texture photos on the device, by product id.
 */
export function buildSceneDescription(
  design,
  {lighting = 'daylight', hasProps = true, textureUris = {}} = {},
) {
  const preset = LIGHTING_PRESETS[lighting];
  const {ceilingHeightMm} = design.room;
  const collector = createCollector({
    trim: getNamedMaterial(findTrimFinish(design.items)),
    lens: createEmissiveMaterial(
      'lens',
      preset.lampColour.map(channel => channel * LENS_BRIGHTNESS),
    ),
  });

  const surfaces = addFaces(collector, design, textureUris);
  const openings = placeOpenings(design);
  openings.forEach(placement =>
    addOpening(collector, placement, {preset, hasProps}),
  );
  design.items
    .filter(item => item.category !== 'obstacle')
    .forEach(item => addItem(collector, item, design, {hasProps, textureUris}));
  const downlightPoints = findDownlightPoints(design);
  for (const point of downlightPoints) {
    collector.addModel(getCachedModel(buildDownlight), {
      matrix: createModelMatrix(point, ceilingHeightMm),
      wallId: CEILING,
    });
  }

  const {minX, minY, maxX, maxY} = design.outline.bounds;
  const windows = openings.filter(({opening}) => opening.type === 'window');
  return {
    meshes: collector.meshes,
    materials: collector.materials,
    ...createLighting({
      preset,
      windows,
      downlightPoints,
      ceilingHeightMm,
      surfaces,
    }),
    bounds: new Box3(
      toScenePoint({x: minX, y: minY}, 0),
      toScenePoint({x: maxX, y: maxY}, ceilingHeightMm),
    ),
    lighting,
    exposure: 1,
  };
}
