import {createBox, getRange} from '../geometry/box';
import {
  createLoft,
  createPointSection,
  createSection,
  insetSection,
} from '../geometry/loft';
import {
  FORWARD,
  createCylinder,
  createLathe,
  createTube,
} from '../geometry/sweep';
import {createFlange} from './fittings';

const BAR_RADIUS_MM = 8;
const ROLL_SAG_MM = 13;
export const BASKET_FLOOR_MM = 4;

/** Returns the `{y, z, radius}` of a towel rail's bar. */
export function getTowelBar({depth, height}) {
  return {y: height / 2, z: depth - BAR_RADIUS_MM - 3, radius: BAR_RADIUS_MM};
}

export function buildTowelRail(size) {
  const {y, z} = getTowelBar(size);
  const [left, right] = getRange(size.width);
  const createPost = x => [
    createFlange([x, y, 0], FORWARD, Math.min(22, y)),
    createCylinder([x, y, 0], [x, y, size.depth], 10),
  ];
  return {
    finish: [
      createCylinder([left, y, z], [right, y, z], BAR_RADIUS_MM),
      ...createPost(left + 30),
      ...createPost(right - 30),
    ],
  };
}

export function buildToiletRollHolder({width, depth, height}) {
  const rollRadius = Math.min(depth, height) * 0.45;
  const y = Math.min(height - 22, height - rollRadius + ROLL_SAG_MM);
  const z = depth - rollRadius;
  const postX = -width / 2 + 22;
  const rollLength = Math.min(100, width - 52);
  const rollStart = [postX + 22, y - ROLL_SAG_MM, z];
  return {
    finish: [
      createFlange([postX, y, 0], FORWARD, 22),
      createTube(
        [
          [postX, y, 0],
          [postX, y, z],
          [width / 2 - 6, y, z],
        ],
        7,
        14,
      ),
      createCylinder([width / 2 - 6, y, z], [width / 2, y, z], 10),
    ],
    paper: [
      createLathe(
        rollStart,
        [1, 0, 0],
        [
          [20, rollLength],
          [20, 0],
          [rollRadius, 0, 2],
          [rollRadius, rollLength, 2],
          [20, rollLength],
        ],
      ),
      createBox(
        [rollStart[0] + 1, rollStart[0] + rollLength - 1],
        [0, rollStart[1]],
        [depth - 1.2, depth],
      ),
    ],
  };
}

export function buildRobeHook({width, depth, height}) {
  const radius = Math.min(width, height) / 2;
  const profile = [
    [radius, 0],
    [radius, 7, 2],
    [7, 7, 2],
    [7, depth - 9, 2],
    [radius * 0.62, depth - 9, 2],
    [radius * 0.62, depth, 2],
    [0, depth],
  ];
  return {finish: [createLathe([0, height / 2, 0], FORWARD, profile)]};
}

export function buildShowerBasket({width, depth, height}) {
  const outline = createSection(width, depth, [24, 24, 3, 3]);
  const wallHeight = height * 0.35;
  const railY = height - 4;
  const [left, right] = getRange(width - 8);
  return {
    finish: [
      createLoft([
        createPointSection([0, 0, depth / 2]),
        {...outline, fillet: 2},
        {...outline, y: wallHeight, fillet: 1},
        insetSection(outline, 3, {y: wallHeight, fillet: 1}),
        insetSection(outline, 3, {y: BASKET_FLOOR_MM, fillet: 2}),
        createPointSection([0, BASKET_FLOOR_MM, depth / 2]),
      ]),
      createBox(getRange(width), [0, height], [0, 3], {radius: 1}),
      createTube(
        [
          [left, railY, 0],
          [left, railY, depth - 4],
          [right, railY, depth - 4],
          [right, railY, 0],
        ],
        4,
        22,
      ),
    ],
  };
}
