/** Companions are the items that complete a fixture: its enclosure, basin, taps, mirror or shower fitting. */
import {createItem} from 'domain/placement/items';
import {attachItem} from 'domain/placement/slots';
import {placeAgainstWall} from 'domain/placement/tracks';
import {findWall, getWallCoordinates} from 'domain/room/outline';
import {chooseProduct} from './productChoice';

const MIRROR_GAP_ABOVE_TAP_MM = 60;
const MAX_MIRROR_OVERHANG_MM = 50;
const MAX_ENCLOSURE_UNDERSIZE_MM = 30;
const SHOWER_FITTING_INSET_MM = 450;
const MAX_BATH_END_GAP_MM = 50;

const ENCLOSURE_SHAPE_IDS = {
  trayRectangular: ['enclosureRectangular'],
  trayQuadrant: ['enclosureQuadrant'],
  traySquare: ['enclosureSquare', 'enclosureCompact'],
  trayCompact: ['enclosureCompact', 'enclosureSquare'],
};

/** Returns `product` as a new item. `context.createItemId` gives temporary ids, since a UUID is slow. */
export function createSearchItem(context, product, fields) {
  return createItem(context.design, product, {
    id: context.createItemId(),
    ...fields,
  });
}

/** chooseProduct, once per search for each `key`. */
function chooseCachedProduct(context, key, shapeIds, isSuitable) {
  if (!context.productsByKey.has(key)) {
    context.productsByKey.set(
      key,
      chooseProduct(context.catalogue, shapeIds, isSuitable),
    );
  }
  return context.productsByKey.get(key);
}

function createCompanion(context, shapeIds) {
  return createSearchItem(
    context,
    chooseCachedProduct(context, shapeIds[0], shapeIds),
  );
}

function attachToParent(context, child, parent, ancestors = []) {
  return attachItem(child, parent, {
    items: ancestors,
    outline: context.design.outline,
  });
}

/** Places `item` against `wall`, centred on the foot of the perpendicular from `point`. */
function centreOnWall(context, item, wall, point, shiftMm = 0) {
  const offsetMm =
    getWallCoordinates(wall, point).offsetMm + shiftMm - item.widthMm / 2;
  return placeAgainstWall(item, wall, offsetMm, context.design.outline);
}

function getBackWall(context, item) {
  return findWall(context.design.outline, item.placement.wallId);
}

function createMirror(context, washbasin, tap) {
  const isSuitable = product =>
    product.widthMm <= washbasin.widthMm + MAX_MIRROR_OVERHANG_MM;
  const product = chooseCachedProduct(
    context,
    `mirror:${washbasin.widthMm}`,
    ['mirrorRectangular', 'mirrorRound', 'mirrorCabinet'],
    isSuitable,
  );
  const {mountingHeightMm} = createSearchItem(context, product).placement;
  const mirror = createSearchItem(context, product, {
    widthMm: isSuitable(product) ? null : washbasin.widthMm,
    mountingHeightMm: Math.max(
      mountingHeightMm,
      tap.topMm + MIRROR_GAP_ABOVE_TAP_MM,
    ),
  });
  return centreOnWall(
    context,
    mirror,
    getBackWall(context, washbasin),
    washbasin.centre,
  );
}

function listWashbasinCompanions(context, washbasin) {
  const needsCountertopBasin =
    washbasin.category === 'vanity' && !washbasin.shape.hasBasin;
  const basins = needsCountertopBasin
    ? attachToParent(
        context,
        createCompanion(context, ['basinCountertop']),
        washbasin,
      ).slice(0, 1)
    : [];
  const tap = createCompanion(context, [
    needsCountertopBasin ? 'tapTallMixer' : 'tapBasinMixer',
  ]);
  // A double vanity has two slots, and each tap needs its own id.
  const taps = attachToParent(context, tap, basins[0] ?? washbasin, [
    washbasin,
  ]).map(slot =>
    createSearchItem(context, slot.product, {
      ...slot.placement,
      id: context.createItemId(),
    }),
  );
  return [...basins, ...taps, createMirror(context, washbasin, taps[0])];
}

function createEnclosure(context, tray) {
  const fitsSide = (enclosureMm, trayMm) =>
    enclosureMm <= trayMm && enclosureMm >= trayMm - MAX_ENCLOSURE_UNDERSIZE_MM;
  const isSuitable = product =>
    fitsSide(product.widthMm, tray.widthMm) &&
    fitsSide(product.depthMm, tray.depthMm);
  const product = chooseCachedProduct(
    context,
    `enclosure:${tray.product.id}`,
    ENCLOSURE_SHAPE_IDS[tray.shape.id],
    isSuitable,
  );
  const size = isSuitable(product)
    ? {}
    : {widthMm: tray.widthMm, depthMm: tray.depthMm};
  return attachToParent(
    context,
    createSearchItem(context, product, size),
    tray,
  )[0];
}

function createShowerFitting(context) {
  return createCompanion(context, ['showerRainSet', 'showerRiserRail']);
}

function listTrayCompanions(context, tray) {
  const shiftMm =
    Math.max(0, tray.widthMm / 2 - SHOWER_FITTING_INSET_MM) *
    (tray.isMirrored ? 1 : -1);
  return [
    createEnclosure(context, tray),
    centreOnWall(
      context,
      createShowerFitting(context),
      getBackWall(context, tray),
      tray.centre,
      shiftMm,
    ),
  ];
}

/** Returns the companions of an item that stands against a wall. Collisions are not checked. */
export function listCompanions(context, item) {
  switch (item.category) {
    case 'bath':
      return attachToParent(
        context,
        createCompanion(context, ['tapBathFiller']),
        item,
      );
    case 'showerTray':
      return listTrayCompanions(context, item);
    case 'basin':
    case 'vanity':
      return listWashbasinCompanions(context, item);
    default:
      return [];
  }
}

/** Returns a shower fitting on the wall at the bath's tap end, and a screen; or null for a bath away from the walls. */
export function createShowerOverBath(context, bath) {
  const backWall = getBackWall(context, bath);
  if (!backWall) {
    return null;
  }
  const {walls} = context.design.outline;
  const endWall =
    walls[
      (backWall.index + (bath.isMirrored ? 1 : walls.length - 1)) % walls.length
    ];
  const endGapMm =
    getWallCoordinates(endWall, bath.centre).insetMm - bath.widthMm / 2;
  if (Math.abs(endGapMm) > MAX_BATH_END_GAP_MM) {
    return null;
  }
  return [
    centreOnWall(context, createShowerFitting(context), endWall, bath.centre),
    attachToParent(context, createCompanion(context, ['bathScreen']), bath)[0],
  ];
}
