/** Tiling edits. Each returns record changes for applyDesignEdit. */
import {createId} from 'domain/ids';
import {putRecord, removeRecord} from 'domain/recordChanges';
import {adoptShifts, findAlignedAreas} from './alignedAreas';
import {
  GROUT_COLOURS,
  findNearestGroutColour,
  getTileAppearance,
} from './appearance';
import {getNetArea, getSurfaceLayout} from './surfaceLayout';
import {
  FLOOR,
  containsBounds,
  getAreaBounds,
  getAreaExtentFields,
  getSurfaceAreas,
  getWallBounds,
} from './tileAreas';
import {getTileSize, isSheetProduct} from './tileProduct';
import {findWetSpans} from './wallItems';

const DEFAULT_JOINT_MM = 3;
const HERRINGBONE_WASTE_PCT = 15;

const putArea = area => putRecord('tileArea', area);
const removeArea = area => removeRecord('tileArea', area.id);

function findArea(design, areaId) {
  return design.tileAreas.find(area => area.id === areaId);
}

function getNextStackIndex(areas) {
  return Math.max(-1, ...areas.map(area => area.stackIndex)) + 1;
}

function getInitialWastePct(product, layout, defaultWastePct) {
  if (isSheetProduct(product)) {
    return 0;
  }
  return layout === 'herringbone'
    ? Math.max(HERRINGBONE_WASTE_PCT, defaultWastePct)
    : defaultWastePct;
}

function getProductFields(product, layout, defaultWastePct) {
  const {tileWidthMm, tileHeightMm} = getTileSize(product);
  return {
    productId: product.id,
    orientation: tileHeightMm > tileWidthMm ? 'vertical' : 'horizontal',
    jointMm: isSheetProduct(product) ? 0 : DEFAULT_JOINT_MM,
    wastePct: getInitialWastePct(product, layout, defaultWastePct),
  };
}

/** Adds an area over the whole surface, above the others. `overrides` are tile area fields. */
export function addTileArea(
  design,
  {surfaceId, product, defaultWastePct, overrides = {}},
) {
  const layout = overrides.layout ?? 'straight';
  const area = {
    id: createId(),
    projectId: design.projectId,
    roomId: design.room.id,
    surface: surfaceId,
    stackIndex: getNextStackIndex(getSurfaceAreas(design, surfaceId)),
    fromHeightMm: 0,
    toHeightMm: design.room.ceilingHeightMm,
    fromOffsetMm: null,
    toOffsetMm: null,
    layout,
    bondOffset: 'half',
    groutColour:
      surfaceId === FLOOR
        ? findNearestGroutColour(getTileAppearance(product).colour)
        : GROUT_COLOURS.white,
    shiftXMm: 0,
    shiftYMm: 0,
    ...getProductFields(product, layout, defaultWastePct),
    ...overrides,
  };
  return [putArea(adoptShifts(design, area, product))];
}

export function updateTileArea(design, areaId, fields) {
  return [
    putArea(adoptShifts(design, {...findArea(design, areaId), ...fields})),
  ];
}

export function removeTileArea(design, areaId) {
  return [removeArea(findArea(design, areaId))];
}

/** Swaps an area's tile. Its layout, joint and waste stay, except between a tile and a sheet. */
export function setTileAreaProduct(
  design,
  areaId,
  {product, defaultWastePct, overrides = {}},
) {
  const area = findArea(design, areaId);
  const layout = isSheetProduct(product) ? 'straight' : area.layout;
  const fields = getProductFields(product, layout, defaultWastePct);
  const isSameKind =
    isSheetProduct(product) ===
    isSheetProduct(design.productsById[area.productId]);
  const keptFields = isSameKind
    ? {jointMm: area.jointMm, wastePct: area.wastePct}
    : {};
  return [
    putArea(
      adoptShifts(
        design,
        {...area, layout, ...fields, ...keptFields, ...overrides},
        product,
      ),
    ),
  ];
}

/** Changes the layout. The waste follows it, unless the user has set a different one. */
export function setTileAreaLayout(design, areaId, {layout, defaultWastePct}) {
  const area = findArea(design, areaId);
  const getWastePct = name =>
    getInitialWastePct(
      design.productsById[area.productId],
      name,
      defaultWastePct,
    );
  const isInitialWaste = area.wastePct === getWastePct(area.layout);
  return updateTileArea(design, areaId, {
    layout,
    wastePct: isInitialWaste ? getWastePct(layout) : area.wastePct,
  });
}

/** Shifts the area's start, and that of every area that lines up with it. */
export function shiftTileArea(design, areaId, shifts) {
  const area = {...findArea(design, areaId), ...shifts};
  const {courseAreas, columnAreas} = findAlignedAreas(
    design,
    area,
    design.productsById[area.productId],
  );
  const alignedAreas = [...new Set([...courseAreas, ...columnAreas])].map(
    other => ({
      ...other,
      shiftXMm: (columnAreas.includes(other) ? area : other).shiftXMm,
      shiftYMm: (courseAreas.includes(other) ? area : other).shiftYMm,
    }),
  );
  return [area, ...alignedAreas].map(putArea);
}

/** Returns the surface's area with the largest net area, or null when it is bare. */
export function findMainArea(design, surfaceId) {
  const layout = getSurfaceLayout(design, surfaceId);
  return (
    getSurfaceAreas(design, surfaceId).sort(
      (a, b) => getNetArea(layout, b.id) - getNetArea(layout, a.id),
    )[0] ?? null
  );
}

/** Tiles a bare surface all over, or swaps the tile of its main area. */
export function tileSurface(design, options) {
  const mainArea = findMainArea(design, options.surfaceId);
  return mainArea
    ? setTileAreaProduct(design, mainArea.id, options)
    : addTileArea(design, options);
}

function isFullWidth(area) {
  return area.fromOffsetMm === null && area.toOffsetMm === null;
}

function copyToWall(design, source, wall) {
  const wallBounds = getWallBounds(design, wall);
  const isSourceWall = wall.id === source.surface;
  const copy = {...source, fromOffsetMm: null, toOffsetMm: null};
  if (isSourceWall) {
    return isFullWidth(source) ? [] : [putArea(copy)];
  }
  const areas = getSurfaceAreas(design, wall.id);
  const replacedAreas = areas.filter(
    area =>
      containsBounds(
        getAreaBounds(copy, wallBounds),
        getAreaBounds(area, wallBounds),
      ) ||
      (isFullWidth(area) && area.productId === source.productId),
  );
  const featureAreas = areas.filter(
    area => !isFullWidth(area) && !replacedAreas.includes(area),
  );
  const stackIndex = getNextStackIndex(areas);
  return [
    ...replacedAreas.map(removeArea),
    putArea({
      ...copy,
      id: createId(),
      surface: wall.id,
      stackIndex,
      shiftXMm: 0,
    }),
    ...featureAreas.map((area, index) =>
      putArea({...area, stackIndex: stackIndex + 1 + index}),
    ),
  ];
}

/**
 * Runs the area around the room at its own heights. On other walls it replaces
 * the areas that it covers and earlier full-width areas of the same tile; a
 * taller part-width area, such as a shower's, stays in front.
 */
export function copyToEveryWall(design, areaId) {
  const source = findArea(design, areaId);
  return design.outline.walls.flatMap(wall => copyToWall(design, source, wall));
}

function tileWetSpan(design, source, wall, span) {
  const wallBounds = getWallBounds(design, wall);
  const bounds = {...wallBounds, ...span};
  const areas = getSurfaceAreas(design, wall.id);
  const coveringArea = areas
    .filter(area => containsBounds(getAreaBounds(area, wallBounds), bounds))
    .pop();
  if (coveringArea?.productId === source.productId) {
    return [];
  }
  const area = {
    ...source,
    ...getAreaExtentFields(bounds, wallBounds),
    id: createId(),
    surface: wall.id,
    stackIndex: getNextStackIndex(areas),
    shiftXMm: 0,
  };
  const coveredAreas = areas.filter(other =>
    containsBounds(bounds, getAreaBounds(other, wallBounds)),
  );
  return [...coveredAreas.map(removeArea), putArea(adoptShifts(design, area))];
}

/** Tiles to the ceiling, in the area's style, wherever a bath or shower meets a wall. */
export function tileWetWalls(design, areaId) {
  const source = findArea(design, areaId);
  return design.outline.walls.flatMap(wall =>
    findWetSpans(design, wall).flatMap(span =>
      tileWetSpan(design, source, wall, span),
    ),
  );
}

/** After a room edit: removes the areas of removed walls, and keeps full-height areas at the ceiling. */
export function fitTileAreasToRoom(previousDesign, nextRoom) {
  const surfaceIds = [FLOOR, ...nextRoom.walls.map(wall => wall.id)];
  const {ceilingHeightMm} = nextRoom;
  return previousDesign.tileAreas.flatMap(area => {
    if (
      !surfaceIds.includes(area.surface) ||
      area.fromHeightMm >= ceilingHeightMm
    ) {
      return [removeArea(area)];
    }
    const reachesCeiling =
      area.toHeightMm >=
      Math.min(previousDesign.room.ceilingHeightMm, ceilingHeightMm);
    return reachesCeiling && area.toHeightMm !== ceilingHeightMm
      ? [putArea({...area, toHeightMm: ceilingHeightMm})]
      : [];
  });
}
