import {MathUtils, Matrix4} from 'three';
import * as accessories from './accessories';
import * as basins from './basins';
import * as baths from './baths';
import * as enclosures from './enclosures';
import * as furniture from './furniture';
import * as mirrors from './mirrors';
import {getCachedModel} from './modelCache';
import {transformParts} from './parts';
import {buildTowelRadiator} from './radiators';
import * as showers from './showers';
import * as taps from './taps';
import * as trays from './trays';
import * as wcs from './wcs';

/** Below this share of a shape's standard size its fixed details no longer fit, so the model is scaled. */
const MIN_PARAMETRIC_SHARE = 0.65;

/** A longer model is scaled too, which bounds its triangle count. */
const MAX_PARAMETRIC_MM = 2600;

const BUILDERS_BY_SHAPE_ID = {
  bathSingleEnded: baths.buildSingleEndedBath,
  bathDoubleEnded: baths.buildDoubleEndedBath,
  bathFreestanding: baths.buildFreestandingBath,
  bathCompact: baths.buildSingleEndedBath,
  bathShower: baths.buildShowerBath,
  traySquare: trays.buildTray,
  trayCompact: trays.buildTray,
  trayRectangular: trays.buildTray,
  trayWalkIn: trays.buildWalkInTray,
  trayQuadrant: trays.buildQuadrantTray,
  enclosureSquare: enclosures.buildCornerEnclosure,
  enclosureCompact: enclosures.buildCornerEnclosure,
  enclosureRectangular: enclosures.buildCornerEnclosure,
  enclosureQuadrant: enclosures.buildQuadrantEnclosure,
  walkInPanel: enclosures.buildWalkInPanel,
  bathScreen: enclosures.buildBathScreen,
  basinPedestal: basins.buildPedestalBasin,
  basinWallHung: basins.buildWallHungBasin,
  basinCountertop: basins.buildCountertopBasin,
  basinCloakroom: basins.buildWallHungBasin,
  wcCloseCoupled: wcs.buildCloseCoupledWc,
  wcCompact: wcs.buildCloseCoupledWc,
  wcBackToWall: wcs.buildBackToWallWc,
  wcWallHung: wcs.buildWallHungWc,
  vanityWallHung: furniture.buildWorktopVanity,
  vanityWallHungWide: furniture.buildWorktopVanity,
  vanityWithBasin: furniture.buildFloorStandingVanity,
  vanityCloakroom: furniture.buildCloakroomVanity,
  vanityDouble: furniture.buildDoubleVanity,
  tallCabinet: furniture.buildTallCabinet,
  baseCabinet: furniture.buildBaseCabinet,
  wallCabinet: furniture.buildWallCabinet,
  wcUnit: furniture.buildWcUnit,
  wallShelf: furniture.buildShelf,
  mirrorRectangular: mirrors.buildRectangularMirror,
  mirrorRound: mirrors.buildRoundMirror,
  mirrorCabinet: mirrors.buildMirrorCabinet,
  towelRadiator: buildTowelRadiator,
  towelRadiatorCompact: buildTowelRadiator,
  tapBasinMixer: taps.buildMonoMixer,
  tapTallMixer: taps.buildMonoMixer,
  tapWallMixer: taps.buildWallMixer,
  tapBathFiller: taps.buildBathFiller,
  showerRainSet: showers.buildRainShower,
  showerRiserRail: showers.buildRiserRailShower,
  towelRail: accessories.buildTowelRail,
  toiletRollHolder: accessories.buildToiletRollHolder,
  robeHook: accessories.buildRobeHook,
  showerBasket: accessories.buildShowerBasket,
};

function getParametricLength(lengthMm, standardMm) {
  return MathUtils.clamp(
    lengthMm,
    standardMm * MIN_PARAMETRIC_SHARE,
    MAX_PARAMETRIC_MM,
  );
}

function buildItemParts({shape, widthMm, depthMm, heightMm, isMirrored}) {
  const size = {
    width: getParametricLength(widthMm, shape.widthMm),
    depth: getParametricLength(depthMm, shape.depthMm),
    height: getParametricLength(heightMm, shape.heightMm),
  };
  const parts = BUILDERS_BY_SHAPE_ID[shape.id](size);
  const scale = [
    (isMirrored ? -widthMm : widthMm) / size.width,
    heightMm / size.height,
    depthMm / size.depth,
  ];
  return scale.every(factor => factor === 1)
    ? parts
    : transformParts(parts, new Matrix4().makeScale(...scale));
}

/**
 * Returns the cached `{slot, geometry}` list of an item. The origin is the middle
 * of the item's lower back edge, and the item faces +z.
 */
export function getItemModel(item) {
  const {shape, widthMm, depthMm, heightMm, isMirrored} = item;
  return getCachedModel(buildItemParts, {
    shape,
    widthMm,
    depthMm,
    heightMm,
    isMirrored,
  });
}
