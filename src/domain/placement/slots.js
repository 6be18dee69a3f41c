/** A slot is a position on a parent that a child can take. */
import {getBoundsPose} from './frame';
import {updateItem} from './items';

const TAP_INSET_MM = 25;
const BATH_TAP_INSET_MM = 15;
const BASIN_FRONT_INSET_MM = 30;
// From the back of a countertop basin to the back of a tall tap behind it.
const TALL_TAP_SETBACK_MM = 70;
const WALL_TAP_RISE_MM = 130;
const WALL_TAP_END_OFFSET_MM = 350;
const TWIN_BASIN_MIN_WIDTH_MM = 1100;
const TWIN_BASIN_SPACING_MM = 60;
const MAX_PANEL_DEPTH_MM = 100;
const CENTRE_TAP_BATH_SHAPE_IDS = ['bathDoubleEnded', 'bathFreestanding'];

/** True for a walk-in panel or bath screen, as opposed to a full enclosure. */
export function isGlassPanel(item) {
  'worklet';
  return item.category === 'enclosure' && item.depthMm <= MAX_PANEL_DEPTH_MM;
}

export function canAttach(child, parent) {
  'worklet';
  if (!child.shape.parentCategories.includes(parent.category)) {
    return false;
  }
  if (parent.category === 'vanity') {
    return parent.shape.hasBasin === (child.category === 'tap');
  }
  return parent.category !== 'furniture' || parent.shape.id === 'wcUnit';
}

/** Describes a slot in the unmirrored parent's frame, by its centre x and its back y. */
function createSlot(centreX, minY, bottomMm) {
  'worklet';
  return {centreX, minY, bottomMm, turnDeg: 0};
}

function getTwinCentres({widthMm}) {
  'worklet';
  return [widthMm / 4, (widthMm * 3) / 4];
}

function getBathTapSlot(tap, bath) {
  'worklet';
  const hasCentreTaps = CENTRE_TAP_BATH_SHAPE_IDS.includes(bath.shape.id);
  if (tap.shape.id === 'tapWallMixer') {
    return createSlot(
      hasCentreTaps ? bath.widthMm / 2 : WALL_TAP_END_OFFSET_MM,
      0,
      bath.topMm + WALL_TAP_RISE_MM,
    );
  }
  if (hasCentreTaps) {
    return createSlot(bath.widthMm / 2, BATH_TAP_INSET_MM, bath.topMm);
  }
  return {
    centreX: BATH_TAP_INSET_MM + tap.depthMm / 2,
    minY: (bath.depthMm - tap.widthMm) / 2,
    bottomMm: bath.topMm,
    turnDeg: 270,
  };
}

function getBasinTapSlots(tap, basin, vanity) {
  'worklet';
  const centres =
    basin.category === 'vanity' && basin.widthMm >= TWIN_BASIN_MIN_WIDTH_MM
      ? getTwinCentres(basin)
      : [basin.widthMm / 2];
  const spaceBehindMm = vanity
    ? Math.max(0, vanity.depthMm - basin.depthMm - BASIN_FRONT_INSET_MM)
    : 0;
  return centres.map(centreX => {
    if (tap.shape.id === 'tapWallMixer') {
      return createSlot(
        centreX,
        -spaceBehindMm,
        basin.topMm + WALL_TAP_RISE_MM,
      );
    }
    if (
      tap.shape.id === 'tapTallMixer' &&
      spaceBehindMm >= TALL_TAP_SETBACK_MM
    ) {
      return createSlot(centreX, -TALL_TAP_SETBACK_MM, basin.bottomMm);
    }
    return createSlot(centreX, TAP_INSET_MM, basin.topMm);
  });
}

function getLocalSlots(child, parent, grandparent) {
  'worklet';
  switch (child.category) {
    case 'tap':
      return parent.category === 'bath'
        ? [getBathTapSlot(child, parent)]
        : getBasinTapSlots(child, parent, grandparent);
    case 'basin': {
      const fitsTwo =
        parent.widthMm >= 2 * (child.widthMm + TWIN_BASIN_SPACING_MM);
      const minY = Math.max(
        0,
        parent.depthMm - child.depthMm - BASIN_FRONT_INSET_MM,
      );
      return [
        parent.widthMm / 2,
        ...(fitsTwo ? getTwinCentres(parent) : []),
      ].map(centreX => createSlot(centreX, minY, parent.topMm));
    }
    case 'wc':
      return [createSlot(parent.widthMm / 2, parent.depthMm, child.bottomMm)];
    default:
      return [
        createSlot(
          child.widthMm / 2,
          isGlassPanel(child) ? parent.depthMm - child.depthMm : 0,
          parent.topMm,
        ),
      ];
  }
}

/**
 * Returns the placement fields of each slot that `parent` offers `child`, best first.
 * `grandparent` is the vanity under a countertop basin, or null.
 */
export function getSlots(child, parent, grandparent) {
  'worklet';
  return getLocalSlots(child, parent, grandparent).map(slot => {
    const sizeX = slot.turnDeg === 0 ? child.widthMm : child.depthMm;
    const sizeY = slot.turnDeg === 0 ? child.depthMm : child.widthMm;
    const centreX = parent.isMirrored
      ? parent.widthMm - slot.centreX
      : slot.centreX;
    const turnDeg = parent.isMirrored
      ? (360 - slot.turnDeg) % 360
      : slot.turnDeg;
    const bounds = {
      minX: centreX - sizeX / 2,
      minY: slot.minY,
      maxX: centreX + sizeX / 2,
      maxY: slot.minY + sizeY,
    };
    return {
      ...getBoundsPose(parent.frame, bounds, turnDeg, parent.placement.wallId),
      mountingHeightMm: slot.bottomMm,
      parentPlacementId: parent.id,
      isMirrored: parent.isMirrored,
    };
  });
}

/** Returns `child` in each slot of `parent`, best first. Collisions are not checked. */
export function attachItem(child, parent, {items, outline}) {
  const grandparent = items.find(item => item.id === parent.parentId) ?? null;
  return getSlots(child, parent, grandparent).map(slot =>
    updateItem(child, slot, outline),
  );
}
