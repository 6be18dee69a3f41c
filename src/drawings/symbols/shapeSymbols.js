/**
 * A symbol is {plan, front, side}. Each is a function from {width, depth, height}
 * in mm to a list of [style, pathData], drawn in order from the top-left corner.
 * The item's back is at the top of `plan` and at the left of `side`.
 */
import * as baths from './baths';
import * as brassware from './brassware';
import * as fittings from './fittings';
import * as furniture from './furniture';
import {formatHatch, formatInset} from './paths';
import * as sanitaryware from './sanitaryware';
import * as showers from './showers';

const OBSTACLE_HATCH_SPACING_MM = 70;

function drawObstacle(width, height) {
  return [
    ['ceramic', formatInset(width, height, 0)],
    [
      'detail',
      formatHatch(
        {minX: 0, minY: 0, maxX: width, maxY: height},
        OBSTACLE_HATCH_SPACING_MM,
      ),
    ],
  ];
}

export const SYMBOLS_BY_SHAPE_ID = {
  obstacle: {
    plan: ({width, depth}) => drawObstacle(width, depth),
    front: ({width, height}) => drawObstacle(width, height),
    side: ({depth, height}) => drawObstacle(depth, height),
  },
  bathSingleEnded: baths.singleEndedBath,
  bathDoubleEnded: baths.doubleEndedBath,
  bathFreestanding: baths.freestandingBath,
  bathCompact: baths.singleEndedBath,
  bathShower: baths.showerBath,
  traySquare: showers.squareTray,
  trayCompact: showers.squareTray,
  trayRectangular: showers.rectangularTray,
  trayWalkIn: showers.walkInTray,
  trayQuadrant: showers.quadrantTray,
  enclosureSquare: showers.hingedEnclosure,
  enclosureCompact: showers.hingedEnclosure,
  enclosureRectangular: showers.slidingEnclosure,
  enclosureQuadrant: showers.quadrantEnclosure,
  walkInPanel: showers.walkInPanel,
  bathScreen: showers.bathScreen,
  basinPedestal: sanitaryware.pedestalBasin,
  basinWallHung: sanitaryware.wallHungBasin,
  basinCountertop: sanitaryware.countertopBasin,
  basinCloakroom: sanitaryware.cloakroomBasin,
  wcCloseCoupled: sanitaryware.closeCoupledWc,
  wcCompact: sanitaryware.closeCoupledWc,
  wcBackToWall: sanitaryware.backToWallWc,
  wcWallHung: sanitaryware.wallHungWc,
  vanityWallHung: furniture.worktopVanity,
  vanityWallHungWide: furniture.wideWorktopVanity,
  vanityWithBasin: furniture.basinVanity,
  vanityCloakroom: furniture.cloakroomVanity,
  vanityDouble: furniture.doubleVanity,
  tallCabinet: furniture.tallCabinet,
  baseCabinet: furniture.baseCabinet,
  wallCabinet: furniture.wallCabinet,
  wcUnit: furniture.wcUnit,
  wallShelf: furniture.shelf,
  mirrorRectangular: furniture.rectangularMirror,
  mirrorRound: furniture.roundMirror,
  mirrorCabinet: furniture.mirrorCabinet,
  towelRadiator: fittings.towelRadiator,
  towelRadiatorCompact: fittings.towelRadiator,
  tapBasinMixer: brassware.basinMixer,
  tapTallMixer: brassware.basinMixer,
  tapWallMixer: brassware.wallMixer,
  tapBathFiller: brassware.bathFiller,
  showerRainSet: brassware.rainShower,
  showerRiserRail: brassware.riserRail,
  towelRail: fittings.towelRail,
  toiletRollHolder: fittings.toiletRollHolder,
  robeHook: fittings.robeHook,
  showerBasket: fittings.showerBasket,
};
