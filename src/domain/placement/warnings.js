import {
  doBoundsOverlap,
  doConvexPolygonsOverlap,
  getBounds,
} from 'domain/geometry/polygon';
import {getDoorSwingPolygon} from 'domain/room/openings';
import {findWall, getWallPoint} from 'domain/room/outline';
import {getClearanceZone} from './clearance';
import {getChildren, getRootItem} from './family';
import {isGlassPanel} from './slots';

/** An item within this distance of an opening covers it. */
const COVER_DEPTH_MM = {door: 300, window: 150};
/** An item can rise this far above a window's sill without covering it. */
const SILL_TOLERANCE_MM = 50;

function createZone(type, opening, polygon, bottomMm) {
  return {
    type,
    openingId: opening.id,
    polygon,
    bounds: getBounds(polygon),
    bottomMm,
    topMm: opening.sillMm + opening.heightMm,
  };
}

/**
 * Returns the volumes that doors and windows need kept free, each with the type
 * of warning that an item inside it causes.
 */
export function getOpeningZones({openings, outline}) {
  return openings.flatMap(opening => {
    const wall = findWall(outline, opening.wallId);
    if (!wall) {
      return [];
    }
    const {offsetMm, widthMm, sillMm, type} = opening;
    const coverPolygon = [
      getWallPoint(wall, offsetMm),
      getWallPoint(wall, offsetMm + widthMm),
      getWallPoint(wall, offsetMm + widthMm, COVER_DEPTH_MM[type]),
      getWallPoint(wall, offsetMm, COVER_DEPTH_MM[type]),
    ];
    const swingPolygon = getDoorSwingPolygon(opening, outline);
    return [
      type === 'door'
        ? createZone('coversDoor', opening, coverPolygon, sillMm)
        : createZone(
            'coversWindow',
            opening,
            coverPolygon,
            sillMm + SILL_TOLERANCE_MM,
          ),
      ...(swingPolygon
        ? [createZone('doorHitsItem', opening, swingPolygon, sillMm)]
        : []),
    ];
  });
}

function isInZone(item, zone) {
  return (
    doBoundsOverlap(item.bounds, zone.bounds) &&
    item.topMm > zone.bottomMm &&
    item.bottomMm < zone.topMm &&
    // A tap or a clear screen leaves a window usable.
    !(
      zone.type === 'coversWindow' &&
      (item.category === 'tap' || isGlassPanel(item))
    ) &&
    doConvexPolygonsOverlap(item.footprint, zone.polygon)
  );
}

/** Returns the first of `openingZones` that the item is inside, or null. */
export function findOpeningZone(item, openingZones) {
  return openingZones.find(zone => isInZone(item, zone)) ?? null;
}

function findOpeningWarnings(design) {
  const zones = getOpeningZones(design);
  const warningsByRootId = new Map();
  for (const item of design.items) {
    const zone = findOpeningZone(item, zones);
    const rootId = zone && getRootItem(design.items, item).id;
    if (zone && (item.id === rootId || !warningsByRootId.has(rootId))) {
      warningsByRootId.set(rootId, {
        type: zone.type,
        placementId: item.id,
        openingId: zone.openingId,
      });
    }
  }
  return [...warningsByRootId.values()];
}

function findClearanceWarnings(design) {
  return design.items.flatMap(item => {
    const zone = getClearanceZone(item, design);
    return zone?.isBlocked
      ? [
          {
            type: 'clearanceBlocked',
            placementId: item.id,
            otherPlacementId: zone.blockingItemId,
          },
        ]
      : [];
  });
}

/**
 * Returns a door that swings over the clearance zone of a WC, or null. Most small
 * bathrooms have one, so it is not among the design warnings.
 */
export function findDoorOverWcZone(item, design) {
  if (item.category !== 'wc') {
    return null;
  }
  const {polygon} = getClearanceZone(item, design);
  return (
    design.openings.find(opening => {
      const swingPolygon = getDoorSwingPolygon(opening, design.outline);
      return swingPolygon && doConvexPolygonsOverlap(polygon, swingPolygon);
    }) ?? null
  );
}

function needsTap(item) {
  return (
    item.category === 'basin' || item.category === 'bath' || item.shape.hasBasin
  );
}

function findTapWarnings({items}, undrawnTapCount) {
  const looseTapCount = items.filter(
    item => item.category === 'tap' && item.parentId === null,
  ).length;
  return items
    .filter(
      item =>
        needsTap(item) &&
        !getChildren(items, item).some(child => child.category === 'tap'),
    )
    .slice(undrawnTapCount + looseTapCount)
    .map(item => ({type: 'noTap', placementId: item.id}));
}

/** Lists the warnings that depend on where items stand. */
export function findLayoutWarnings(design) {
  return [...findOpeningWarnings(design), ...findClearanceWarnings(design)];
}

/**
 * Lists advice that never refuses an edit: {type, placementId, openingId?, otherPlacementId?}, where
 * type is 'doorHitsItem', 'coversDoor', 'coversWindow', 'clearanceBlocked' or 'noTap'.
 *
 * @param {object} design
 * @param {number} [undrawnTapCount] Taps that are on the quote as additional line items.
 */
export function findDesignWarnings(design, undrawnTapCount = 0) {
  return [
    ...findLayoutWarnings(design),
    ...findTapWarnings(design, undrawnTapCount),
  ];
}
