import {X_AXIS, Y_AXIS, Z_AXIS, createBox, getRange} from '../geometry/box';
import {createLoft, createSection, insetSection} from '../geometry/loft';
import {createPane} from '../geometry/sheet';
import {buildBowl, getTapDeckDepth} from './basins';
import {createPullHandle} from './fittings';
import {mergeParts} from './parts';

const BOARD_MM = 18;
const GAP_MM = 4;
const WORKTOP_MM = 20;
const BASIN_TOP_MM = 28;
const PLINTH_HEIGHT_MM = 100;
const PLINTH_RECESS_MM = 50;

/** The distance from the fronts to the item's depth. As in a catalogue, that depth excludes the handles. */
const FRONT_INSET_MM = 6;
const HANDLE_LENGTH_MM = 160;
const WORKTOP_OPTIONS = {radius: 3, maxEdge: 45};

/** Splits `range` into `count` equal ranges with a gap between them. */
function splitRange([min, max], count) {
  const pitch = (max - min + GAP_MM) / count;
  return Array.from({length: count}, (_, index) => [
    min + index * pitch,
    min + (index + 1) * pitch - GAP_MM,
  ]);
}

function getCarcassDepth(depth) {
  return depth - FRONT_INSET_MM - BOARD_MM - 2;
}

/** Sides, bottom and back, open at the top, with a dark sheet that shows in the gaps of the fronts. */
function buildCarcass({width, depth}, yRange, grainAxis) {
  const [left, right] = getRange(width - 4);
  const zRange = [0, getCarcassDepth(depth)];
  const innerRange = [left + BOARD_MM, right - BOARD_MM];
  const options = {
    radius: 1,
    grainAxis: grainAxis === X_AXIS ? Z_AXIS : Y_AXIS,
  };
  return {
    finish: [
      createBox([left, innerRange[0]], yRange, zRange, options),
      createBox([innerRange[1], right], yRange, zRange, options),
      createBox(innerRange, [yRange[0], yRange[0] + BOARD_MM], zRange, {
        radius: 1,
        maxEdge: 400,
      }),
      createBox(innerRange, yRange, [0, 8], {
        radius: 1,
        grainAxis,
        maxEdge: 400,
      }),
    ],
    recess: [
      createPane(
        [left + 2, right - 2],
        [yRange[0] + 2, yRange[1]],
        depth - FRONT_INSET_MM - GAP_MM,
      ),
    ],
  };
}

function createFront(depth, xRange, yRange, grainAxis) {
  const face = depth - FRONT_INSET_MM;
  return createBox(xRange, yRange, [face - BOARD_MM, face], {
    radius: 1.5,
    grainAxis,
  });
}

function buildDrawers(size, yRange, columnCount = 1) {
  const z = size.depth - FRONT_INSET_MM;
  const drawers = splitRange(getRange(size.width - 4), columnCount).flatMap(
    xRange =>
      splitRange([yRange[0], yRange[1] - GAP_MM], 2).map(drawerYRange => {
        const handleLength = Math.min(
          2 * HANDLE_LENGTH_MM,
          (xRange[1] - xRange[0]) * 0.6,
        );
        const [start, end] = getRange(
          handleLength,
          (xRange[0] + xRange[1]) / 2,
        ).map(x => [x, drawerYRange[1] - 48, z]);
        return {
          finish: [createFront(size.depth, xRange, drawerYRange, X_AXIS)],
          trim: [createPullHandle(start, end)],
        };
      }),
  );
  return mergeParts(buildCarcass(size, yRange, X_AXIS), ...drawers);
}

/** One door, or a pair on a wide cabinet. `handleEnd` is 'top' or 'bottom'. */
function buildDoors({width, depth}, yRange, handleEnd) {
  const handleCentre =
    handleEnd === 'top'
      ? yRange[1] - 45 - HANDLE_LENGTH_MM / 2
      : yRange[0] + 45 + HANDLE_LENGTH_MM / 2;
  const doors = splitRange(getRange(width - 4), width > 520 ? 2 : 1).map(
    (xRange, index) => {
      const handleX = index === 0 ? xRange[1] - 38 : xRange[0] + 38;
      const [start, end] = getRange(HANDLE_LENGTH_MM, handleCentre).map(y => [
        handleX,
        y,
        depth - FRONT_INSET_MM,
      ]);
      return {
        finish: [createFront(depth, xRange, yRange, Y_AXIS)],
        trim: [createPullHandle(start, end)],
      };
    },
  );
  return mergeParts(...doors);
}

function buildCupboard(size, yRange, handleEnd) {
  return mergeParts(
    buildCarcass(size, yRange, Y_AXIS),
    buildDoors(size, [yRange[0], yRange[1] - GAP_MM], handleEnd),
  );
}

function buildPlinth({width, depth}) {
  return {
    finish: [
      createBox(
        getRange(width - 8),
        [0, PLINTH_HEIGHT_MM],
        [0, depth - PLINTH_RECESS_MM],
      ),
    ],
  };
}

function buildWorktop({width, depth, height}) {
  return {
    worktop: [
      createBox(
        getRange(width),
        [height - WORKTOP_MM, height],
        [0, depth],
        WORKTOP_OPTIONS,
      ),
    ],
  };
}

function buildTopBoard({width, depth, height}) {
  return {
    finish: [
      createBox(
        getRange(width - 4),
        [height - BOARD_MM, height],
        [0, depth - FRONT_INSET_MM],
        {radius: 1.5},
      ),
    ],
  };
}

/** A one-piece ceramic top with `bowlCount` bowls. */
function buildBasinTop({width, depth, height}, bowlCount) {
  const outline = createSection(width, depth, 5);
  const deck = insetSection(outline, 8, {y: height, radius: 0});
  const edge = createLoft([
    insetSection(outline, 30, {y: height - BASIN_TOP_MM}),
    {...outline, y: height - BASIN_TOP_MM, fillet: 2},
    {...outline, y: height, fillet: 5},
    deck,
  ]);
  const pitch = (deck.right - deck.left) / bowlCount;
  const bowls = Array.from({length: bowlCount}, (_, index) => {
    const centreX = deck.left + pitch * (index + 0.5);
    const [left, right] = getRange(Math.min(520, pitch * 0.78), centreX);
    const opening = {
      left,
      right,
      back: getTapDeckDepth(depth),
      front: depth - 36,
      y: height,
      radius: 55,
    };
    const bowl = buildBowl(opening, Math.min(105, depth * 0.36));
    const deckShare = {
      ...deck,
      left: centreX - pitch / 2,
      right: centreX + pitch / 2,
    };
    return mergeParts(
      {ceramic: [createLoft([deckShare, ...bowl.sections])]},
      bowl.parts,
    );
  });
  return mergeParts({ceramic: [edge]}, ...bowls);
}

export function buildWorktopVanity(size) {
  return mergeParts(
    buildDrawers(size, [0, size.height - WORKTOP_MM]),
    buildWorktop(size),
  );
}

export function buildFloorStandingVanity(size) {
  return mergeParts(
    buildPlinth(size),
    buildCupboard(size, [PLINTH_HEIGHT_MM, size.height - BASIN_TOP_MM], 'top'),
    buildBasinTop(size, 1),
  );
}

export function buildCloakroomVanity(size) {
  return mergeParts(
    buildCupboard(size, [0, size.height - BASIN_TOP_MM], 'top'),
    buildBasinTop(size, 1),
  );
}

export function buildDoubleVanity(size) {
  return mergeParts(
    buildDrawers(size, [0, size.height - BASIN_TOP_MM], 2),
    buildBasinTop(size, 2),
  );
}

export function buildTallCabinet(size) {
  const top = size.height - BOARD_MM;
  const [lowerRange, upperRange] = splitRange([0, top - GAP_MM], 2);
  return mergeParts(
    buildCarcass(size, [0, top], Y_AXIS),
    buildDoors(size, lowerRange, 'top'),
    buildDoors(size, upperRange, 'bottom'),
    buildTopBoard(size),
  );
}

export function buildBaseCabinet(size) {
  return mergeParts(
    buildPlinth(size),
    buildCupboard(size, [PLINTH_HEIGHT_MM, size.height - WORKTOP_MM], 'top'),
    buildWorktop(size),
  );
}

export function buildWallCabinet(size) {
  return mergeParts(
    buildCupboard(size, [0, size.height - BOARD_MM], 'bottom'),
    buildTopBoard(size),
  );
}

/** A cistern housing with an access panel and a dual flush plate. */
export function buildWcUnit(size) {
  const {width, depth, height} = size;
  const top = height - WORKTOP_MM;
  const face = depth - FRONT_INSET_MM;
  const panelSplit = top * 0.62;
  const plateY = (panelSplit + top) / 2 + 20;
  const createFlushPart = (xRange, partHeight, thickness) =>
    createBox(xRange, getRange(partHeight, plateY), [face, face + thickness]);
  return mergeParts(buildCarcass(size, [0, top], X_AXIS), buildWorktop(size), {
    finish: [
      [0, panelSplit],
      [panelSplit + GAP_MM, top - GAP_MM],
    ].map(yRange => createFront(depth, getRange(width - 4), yRange, X_AXIS)),
    trim: [
      createFlushPart([-100, 100], 120, 3),
      createFlushPart([-86, 18], 92, 6),
      createFlushPart([23, 86], 92, 6),
    ],
  });
}

export function buildShelf({width, depth, height}) {
  return {
    finish: [
      createBox(getRange(width), [0, height], [0, depth], WORKTOP_OPTIONS),
    ],
  };
}
