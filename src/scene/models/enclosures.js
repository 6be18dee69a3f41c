import {getQuadrantRadius} from 'domain/placement/items';
import {createBox, getRange} from '../geometry/box';
import {
  createPane,
  createSheet,
  createVerticalSheet,
  getFractions,
} from '../geometry/sheet';
import {createCylinder} from '../geometry/sweep';
import {createPullHandle} from './fittings';

/** The distance from the tray's edge to the glass. */
const GLASS_INSET_MM = 32;
const PROFILE_MM = 24;
const RAIL_HEIGHT_MM = 28;
const GLASS_THICKNESS_MM = 8;
const PROFILE_OPTIONS = {radius: 2.5, maxEdge: 700};

function createPost(x, z, height, size = PROFILE_MM) {
  return createBox(
    getRange(size, x),
    [0, height],
    getRange(size, z),
    PROFILE_OPTIONS,
  );
}

/** A flat band through `[x, z]` points that each have an outward normal `[nx, nz]`. */
function createRail(path, [bottom, top]) {
  const half = PROFILE_MM / 2 - 2;
  const corners = [
    [half, top],
    [half, bottom],
    [-half, bottom],
    [-half, top],
    [half, top],
  ];
  return corners
    .slice(1)
    .map((corner, index) =>
      createSheet(
        path.map(({point, normal}) =>
          [corners[index], corner].map(([offset, y]) => [
            point[0] + normal[0] * offset,
            y,
            point[1] + normal[1] * offset,
          ]),
        ),
      ),
    );
}

function createRails(path, height) {
  return [
    ...createRail(path, [0, RAIL_HEIGHT_MM]),
    ...createRail(path, [height - RAIL_HEIGHT_MM, height - 1]),
  ];
}

function createDoorHandle({point, normal}, height) {
  const getPoint = y => [point[0], height * 0.52 + y, point[1]];
  return createPullHandle(getPoint(-130), getPoint(130), {
    radius: 7,
    reach: 27,
    direction: [normal[0], 0, normal[1]],
  });
}

/** A framed corner enclosure: a fixed side, and a fixed panel and door at the front. */
export function buildCornerEnclosure({width, depth, height}) {
  const left = -width / 2;
  const right = width / 2 - GLASS_INSET_MM;
  const front = depth - GLASS_INSET_MM;
  const doorEdgeX = right - Math.min(620, width * 0.62);
  const frontPath = [left, right].map(x => ({
    point: [x, front],
    normal: [0, 1],
  }));
  const sidePath = [front, 0].map(z => ({point: [right, z], normal: [1, 0]}));
  return {
    glass: [frontPath, sidePath].map(path =>
      createVerticalSheet(
        path.map(({point}) => point),
        [2, height - 2],
      ),
    ),
    finish: [
      createPost(left + PROFILE_MM / 2, front, height),
      createPost(right, front, height),
      createPost(right, PROFILE_MM / 2, height),
      createPost(doorEdgeX, front, height - 2, 12),
      ...createRails(frontPath, height),
      ...createRails(sidePath, height),
      createDoorHandle({point: [right - 75, front], normal: [0, 1]}, height),
    ],
  };
}

/** A framed quadrant with two curved doors that meet in the middle. */
export function buildQuadrantEnclosure({width, depth, height}) {
  const outerRadius = getQuadrantRadius({widthMm: width, depthMm: depth});
  const radius = outerRadius - GLASS_INSET_MM;
  const getArcPoint = fraction => {
    const normal = [
      Math.sin((fraction * Math.PI) / 2),
      Math.cos((fraction * Math.PI) / 2),
    ];
    return {
      point: [
        width / 2 - outerRadius + normal[0] * radius,
        depth - outerRadius + normal[1] * radius,
      ],
      normal,
    };
  };
  const path = [
    {point: [-width / 2, depth - GLASS_INSET_MM], normal: [0, 1]},
    ...getFractions(20).map(getArcPoint),
    {point: [width / 2 - GLASS_INSET_MM, 0], normal: [1, 0]},
  ];
  const createStile = fraction => {
    const [x, z] = getArcPoint(fraction).point;
    return createCylinder([x, 2, z], [x, height - 2, z], 7);
  };
  return {
    glass: [
      createVerticalSheet(
        path.map(({point}) => point),
        [2, height - 2],
      ),
    ],
    finish: [
      createPost(-width / 2 + PROFILE_MM / 2, depth - GLASS_INSET_MM, height),
      createPost(width / 2 - GLASS_INSET_MM, PROFILE_MM / 2, height),
      ...createRails(path, height),
      ...[0, 0.5, 1].map(createStile),
      ...[0.43, 0.57].map(fraction =>
        createDoorHandle(getArcPoint(fraction), height),
      ),
    ],
  };
}

/** The polished edge of a pane, along `[x, y]` points. */
function createGlassEdge(outline, z) {
  return createSheet(
    outline.map(([x, y]) =>
      getRange(GLASS_THICKNESS_MM, z).map(edgeZ => [x, y, edgeZ]),
    ),
  );
}

/** A fixed panel, held in a wall channel and a floor channel. */
export function buildWalkInPanel({width, depth, height}) {
  const [left, right] = getRange(width);
  const z = depth / 2;
  return {
    glass: [createPane([left, right], [0, height], z)],
    glassEdge: [
      createGlassEdge(
        [
          [left, height],
          [right, height],
        ],
        z,
      ),
      createGlassEdge(
        [
          [right, height],
          [right, 0],
        ],
        z,
      ),
    ],
    finish: [
      createPost(left + PROFILE_MM / 2, z, height),
      createBox([left, right], [0, 14], getRange(16, z), PROFILE_OPTIONS),
    ],
  };
}

/** A hinged screen with a rounded top corner. */
export function buildBathScreen({width, depth, height}) {
  const [left, right] = getRange(width);
  const z = depth / 2;
  const radius = Math.min(140, width / 3);
  const topEdge = [
    [left + PROFILE_MM, height],
    ...getFractions(10).map(fraction => [
      right - radius + radius * Math.sin((fraction * 0.98 * Math.PI) / 2),
      height - radius + radius * Math.cos((fraction * 0.98 * Math.PI) / 2),
    ]),
  ];
  return {
    glass: [
      createSheet(
        topEdge.map(([x, y]) => [
          [x, y, z],
          [x, 8, z],
        ]),
      ),
    ],
    glassEdge: [
      createGlassEdge([...topEdge, [right, 8]], z),
      createBox([left, right], [0, 9], getRange(6, z), PROFILE_OPTIONS),
    ],
    finish: [
      createPost(left + PROFILE_MM / 2, z, height),
      createCylinder([left + 30, 2, z], [left + 30, height, z], 10),
    ],
  };
}
