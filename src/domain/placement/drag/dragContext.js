/** Everything that stays the same during one drag, computed once when it starts. */
import {TOLERANCE_MM} from 'domain/geometry/vector';
import {getWallPoint} from 'domain/room/outline';
import {getFamily, getFamilyBounds} from '../family';
import {
  getPoseFrame,
  toLocalPoint,
  toLocalPolygon,
  toPlanPoint,
} from '../frame';
import {findItem} from '../items';
import {canAttach, getSlots} from '../slots';
import {findBlockingItems, subtractSpans} from '../spans';
import {
  createObstacleTrack,
  createWallTrack,
  findOccupiedSpans,
} from '../tracks';

/** An item whose back is within this distance of a track offers its centre line. */
const CENTRE_LINE_REACH_MM = 350;

/** Returns an item without its product, which a drag does not read and need not copy to the UI thread. */
export function toDragItem(item) {
  return {...item, product: null};
}

/** Returns the part of a design that a drag reads. */
export function createDragScene({items, outline, room, openings}) {
  const windowCentres = outline.walls.flatMap(wall =>
    openings
      .filter(
        opening => opening.wallId === wall.id && opening.type === 'window',
      )
      .map(opening =>
        getWallPoint(wall, opening.offsetMm + opening.widthMm / 2),
      ),
  );
  return {
    items: items.map(toDragItem),
    outline,
    room: {ceilingHeightMm: room.ceilingHeightMm},
    windowCentres,
  };
}

/** A stop is an offset that the item's left side snaps to. */
function findStops(track, size, {blockingItems, alignmentPoints}) {
  'worklet';
  const {widthMm, depthMm} = size;
  const freeSpans = subtractSpans(
    track.spans,
    findOccupiedSpans(track, depthMm, blockingItems),
    widthMm - TOLERANCE_MM,
  );
  const centres = [
    ...alignmentPoints
      .map(point => toLocalPoint(track.frame, point))
      .filter(({y}) => Math.abs(y) < CENTRE_LINE_REACH_MM)
      .map(({x}) => x),
    track.lengthMm / 2,
    ...freeSpans.map(({min, max}) => (min + max) / 2),
  ];
  return [
    ...freeSpans.flatMap(({min, max}) => [
      {offsetMm: min, isCentred: false},
      {offsetMm: max - widthMm, isCentred: false},
    ]),
    ...centres
      .map(centreMm => ({offsetMm: centreMm - widthMm / 2, isCentred: true}))
      .filter(({offsetMm}) =>
        freeSpans.some(
          ({min, max}) => offsetMm >= min && offsetMm + widthMm <= max,
        ),
      ),
  ];
}

function createTracks(scene, size, otherItems, blockingItems) {
  'worklet';
  const alignmentPoints = [
    ...otherItems.map(item =>
      toPlanPoint(item.frame, {x: item.widthMm / 2, y: 0}),
    ),
    ...scene.windowCentres,
  ];
  return [
    ...scene.outline.walls.map(wall =>
      createWallTrack(wall, size, scene.outline),
    ),
    ...blockingItems
      .filter(item => item.category === 'obstacle')
      .map(obstacle => createObstacleTrack(obstacle, size, scene.outline)),
  ]
    .filter(track => track.spans.length > 0)
    .map(track => ({
      ...track,
      stops: findStops(track, size, {blockingItems, alignmentPoints}),
    }));
}

function createSlots(root, otherItems, outline) {
  'worklet';
  return otherItems
    .filter(parent => canAttach(root, parent))
    .flatMap(parent =>
      getSlots(root, parent, findItem(otherItems, parent.parentId)).map(
        fields => ({
          fields,
          parentFootprint: parent.footprint,
          centre: toPlanPoint(getPoseFrame(fields, outline), {
            x: root.widthMm / 2,
            y: root.depthMm / 2,
          }),
        }),
      ),
    );
}

/** Returns the x and y coordinates that a free-standing item's sides and centre snap to. */
function createGridLines({outline}, blockingItems) {
  'worklet';
  const {vertices, bounds} = outline;
  return {
    x: {
      edges: [
        ...vertices.map(({x}) => x),
        ...blockingItems.flatMap(item => [item.bounds.minX, item.bounds.maxX]),
      ],
      centres: [
        (bounds.minX + bounds.maxX) / 2,
        ...blockingItems.map(item => item.centre.x),
      ],
    },
    y: {
      edges: [
        ...vertices.map(({y}) => y),
        ...blockingItems.flatMap(item => [item.bounds.minY, item.bounds.maxY]),
      ],
      centres: [
        (bounds.minY + bounds.maxY) / 2,
        ...blockingItems.map(item => item.centre.y),
      ],
    },
  };
}

/**
 * @param {object} scene From createDragScene.
 * @param {object} root The root of the family to move, or a new item that is not in the scene.
 */
export function createDragContext(scene, root) {
  'worklet';
  const family = getFamily(scene.items, root);
  const otherItems = scene.items.filter(
    item => findItem(family, item.id) === null,
  );
  const blockingItems = findBlockingItems(family, otherItems);
  const familyBounds = getFamilyBounds(family);
  return {
    outline: scene.outline,
    room: scene.room,
    root,
    members: family.map(member => ({
      id: member.id,
      parentId: member.parentId,
      category: member.category,
      bottomMm: member.bottomMm,
      topMm: member.topMm,
      localPolygon: toLocalPolygon(root.frame, member.collisionPolygon),
    })),
    familyBounds,
    otherItems,
    blockingItems,
    tracks: createTracks(
      scene,
      {widthMm: root.widthMm, depthMm: familyBounds.maxY},
      otherItems,
      blockingItems,
    ),
    slots: createSlots(root, otherItems, scene.outline),
    gridLines: createGridLines(scene, blockingItems),
  };
}
