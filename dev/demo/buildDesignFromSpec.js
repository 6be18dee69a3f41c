import {getShapeById, OBSTACLE_SHAPE} from 'domain/catalogue/shapes';
import {resolveDesign} from 'domain/design';
import {createId, getRoomId} from 'domain/ids';
import {getNearestRotation, getWallAngle} from 'domain/placement/frame';
import {getRoomOutline} from 'domain/room/outline';

const OPENING_DEFAULTS = {
  door: {
    widthMm: 762,
    heightMm: 1981,
    sillMm: 0,
    hingeSide: 'left',
    swing: 'inwards',
  },
  window: {
    widthMm: 900,
    heightMm: 900,
    sillMm: 1100,
    hingeSide: null,
    swing: null,
  },
};

function buildRoom(spec, projectId) {
  return {
    id: getRoomId(projectId),
    projectId,
    shape: spec.shape ?? 'rectangle',
    ceilingHeightMm: spec.ceilingHeightMm ?? 2400,
    closed: true,
    walls: spec.wallLengthsMm.map((lengthMm, index) => ({
      id: createId(),
      index,
      lengthMm,
      angleDeg: spec.wallAnglesDeg?.[index] ?? 90,
      source: 'manual',
    })),
    diagonalMm: null,
    paintColour: spec.paintColour ?? null,
    soilPipe: null,
  };
}

function buildChildFields(room) {
  return {id: createId(), projectId: room.projectId, roomId: room.id};
}

function buildOpening({wall, ...fields}, room) {
  return {
    ...buildChildFields(room),
    wallId: room.walls[wall].id,
    ...OPENING_DEFAULTS[fields.type],
    ...fields,
  };
}

function buildPlacements(itemSpecs, room, findProductId) {
  const {walls} = getRoomOutline(room);
  const ids = itemSpecs.map(() => createId());
  return itemSpecs.map(
    ({shapeId, wall, offsetMm, gapMm = 0, parent, ...fields}, index) => {
      const {id: wallId, start, direction, inwardNormal} = walls[wall];
      return {
        ...buildChildFields(room),
        id: ids[index],
        productId: shapeId && findProductId(shapeId),
        xMm: Math.round(
          start.x + direction.x * offsetMm + inwardNormal.x * gapMm,
        ),
        yMm: Math.round(
          start.y + direction.y * offsetMm + inwardNormal.y * gapMm,
        ),
        rotation: getNearestRotation(getWallAngle(walls[wall])),
        finish: null,
        mountingHeightMm: (getShapeById(shapeId) ?? OBSTACLE_SHAPE)
          .mountingHeightMm,
        wallId,
        parentPlacementId: parent
          ? ids[itemSpecs.findIndex(item => item.shapeId === parent)]
          : null,
        isMirrored: false,
        widthMm: null,
        depthMm: null,
        heightMm: null,
        ...fields,
      };
    },
  );
}

function buildTileAreas(
  {shapeId, walls, ...fields},
  stackIndex,
  room,
  findProductId,
) {
  const surfaces = walls ? walls.map(index => room.walls[index].id) : ['floor'];
  return surfaces.map(surface => ({
    ...buildChildFields(room),
    surface,
    productId: findProductId(shapeId),
    stackIndex,
    fromHeightMm: 0,
    toHeightMm: room.ceilingHeightMm,
    fromOffsetMm: null,
    toOffsetMm: null,
    layout: 'straight',
    orientation: 'horizontal',
    bondOffset: 'half',
    jointMm: 3,
    wastePct: 10,
    groutColour: '#FFFFFF',
    shiftXMm: 0,
    shiftYMm: 0,
    ...fields,
  }));
}

/**
 * Builds a design from a short description; dev/demo/rooms.js has examples.
 * An item with `shapeId: null` is an obstacle, `parent` is the parent's shape
 * id, and tiles with `walls: null` cover the floor. Other fields override the
 * record's. Each shape id resolves to the first of `products` that has it.
 */
export function buildDesignFromSpec(spec, products, projectId = createId()) {
  const {openings = [], items = [], tiles = []} = spec;
  const room = buildRoom(spec, projectId);
  const findProductId = shapeId =>
    products.find(product => product.shapeId === shapeId).id;
  return resolveDesign({
    projectId,
    room,
    openings: openings.map(opening => buildOpening(opening, room)),
    placements: buildPlacements(items, room, findProductId),
    tileAreas: tiles.flatMap((tile, stackIndex) =>
      buildTileAreas(tile, stackIndex, room, findProductId),
    ),
    productsById: Object.fromEntries(
      products.map(product => [product.id, product]),
    ),
  });
}
