import {WALL_THICKNESS_MM} from 'domain/room/outline';
import {createBox, getRange} from '../geometry/box';
import {createPane} from '../geometry/sheet';
import {FORWARD, createCylinder, createTube} from '../geometry/sweep';
import {createFlange} from './fittings';
import {mergeParts} from './parts';

const ARCHITRAVE_WIDTH_MM = 68;
const ARCHITRAVE_DEPTH_MM = 19;
const LINING_MM = 4;
const LEAF_GAP_MM = 3;
const STILE_MM = 105;
const PANEL_RECESS_MM = 10;
const HANDLE_HEIGHT_MM = 1000;
const JOINERY_OPTIONS = {radius: 3, maxEdge: 260};

function buildFrame(width, height) {
  const inner = width / 2 - LINING_MM;
  const top = height - LINING_MM;
  const outer = inner + ARCHITRAVE_WIDTH_MM;
  const zRange = [-WALL_THICKNESS_MM + 2, ARCHITRAVE_DEPTH_MM];
  return {
    joinery: [
      createBox([-outer, -inner], [-3, top + 2], zRange, JOINERY_OPTIONS),
      createBox([inner, outer], [-3, top + 2], zRange, JOINERY_OPTIONS),
      createBox(
        [-outer, outer],
        [top, top + ARCHITRAVE_WIDTH_MM],
        zRange,
        JOINERY_OPTIONS,
      ),
    ],
    trim: [
      createBox(
        getRange(width),
        [-10, 3],
        [-WALL_THICKNESS_MM + 2, 6],
        JOINERY_OPTIONS,
      ),
    ],
    recess: [createPane(getRange(width), [-3, height], -WALL_THICKNESS_MM + 8)],
  };
}

/** A two-panel leaf whose face is at `z`. */
function buildLeaf(width, height, z) {
  const [left, right] = getRange(width - 2 * (LINING_MM + LEAF_GAP_MM));
  const yRange = [8, height - LINING_MM - LEAF_GAP_MM];
  const stile = Math.min(STILE_MM, width / 5);
  const zRange = [z - 24, z];
  const createRail = railRange =>
    createBox(
      [left + stile - 3, right - stile + 3],
      railRange,
      zRange,
      JOINERY_OPTIONS,
    );
  return {
    joinery: [
      createBox(
        [left + stile - 6, right - stile + 6],
        [yRange[0] + 6, yRange[1] - 6],
        [z - 22, z - PANEL_RECESS_MM],
        {maxEdge: 200},
      ),
      createBox([left, left + stile], yRange, zRange, JOINERY_OPTIONS),
      createBox([right - stile, right], yRange, zRange, JOINERY_OPTIONS),
      createRail([yRange[0], yRange[0] + stile * 1.9]),
      createRail(getRange(stile * 1.5, height * 0.42)),
      createRail([yRange[1] - stile, yRange[1]]),
    ],
  };
}

/** `side` is -1 for a handle on the left and 1 for one on the right. */
function buildLever([x, y, z], side) {
  return {
    trim: [
      createFlange([x, y, z], FORWARD, 26),
      createTube(
        [
          [x, y, z],
          [x, y, z + 50],
          [x - side * 40, y, z + 50],
        ],
        9,
        14,
      ),
      createCylinder(
        [x - side * 38, y, z + 50],
        [x - side * 125, y, z + 50],
        9,
      ),
      createFlange([x, y - 75, z], FORWARD, 26),
      createBox(getRange(8, x), getRange(30, y - 75), [z, z + 26]),
    ],
  };
}

function buildFlushPull([x, y, z]) {
  return {
    trim: [createBox(getRange(44, x), getRange(130, y), [z - 2, z + 2])],
    recess: [createPane(getRange(26, x), getRange(110, y), z + 2.3)],
  };
}

function buildHinges(x, height, z) {
  return {
    trim: [0.12, 0.5, 0.9].map(share =>
      createCylinder(
        [x, height * share - 38, z],
        [x, height * share + 38, z],
        5.5,
      ),
    ),
  };
}

/** A shut door. The origin is the middle of the opening's lower edge, on the wall's inner face. */
export function buildDoor({
  widthMm: width,
  heightMm: height,
  hingeSide,
  swing,
}) {
  const handleSide = hingeSide === 'left' ? 1 : -1;
  const leafZ = swing === 'inwards' ? 4 : -55;
  const handlePosition = [
    handleSide * (width / 2 - 62),
    Math.min(HANDLE_HEIGHT_MM, height / 2),
    leafZ,
  ];
  return mergeParts(
    buildFrame(width, height),
    buildLeaf(width, height, leafZ),
    swing === 'sliding'
      ? buildFlushPull(handlePosition)
      : buildLever(handlePosition, handleSide),
    swing === 'inwards'
      ? buildHinges(
          -handleSide * (width / 2 - LINING_MM - 4),
          height,
          leafZ + 4,
        )
      : {},
  );
}
