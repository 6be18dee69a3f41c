import {MathUtils} from 'three';
import {
  createCircleSection,
  createLoft,
  createSection,
  insetSection,
} from '../geometry/loft';
import {buildWaste, createFlange} from './fittings';
import {mergeParts} from './parts';

const RIM_MM = 55;
const TAP_DECK_MM = 105;
const RIM_THICKNESS_MM = 36;
const PLINTH_HEIGHT_MM = 70;
const WASTE_RADIUS_MM = 35;
const SHOWER_BATH_NARROWING = 0.17;

/** The plinth, the panels and the rim, up to the outer edge of the deck. */
function getPanelSections({width, depth, height}) {
  const outline = createSection(width, depth, 8);
  const rimBottom = height - RIM_THICKNESS_MM;
  return [
    insetSection(outline, 22),
    insetSection(outline, 22, {y: PLINTH_HEIGHT_MM}),
    insetSection(outline, 5, {y: PLINTH_HEIGHT_MM, fillet: 2}),
    insetSection(outline, 5, {y: rimBottom - 3, fillet: 2}),
    insetSection(outline, 14, {y: rimBottom - 3}),
    insetSection(outline, 14, {y: rimBottom}),
    {...outline, y: rimBottom, fillet: 2},
    {...outline, y: height, fillet: 10},
  ];
}

function getFloorHeight(height) {
  return Math.max(height * 0.18, height - 430);
}

/** The hollow below `opening`. `slopes` are the horizontal runs of its left and right ends. */
function getHollowSections(opening, slopes, wastePosition) {
  const floor = insetSection(opening, 55, {
    left: opening.left + slopes[0],
    right: opening.right - slopes[1],
    y: wastePosition[1] + 6,
    fillet: 130,
  });
  return [
    opening,
    floor,
    createCircleSection(wastePosition, WASTE_RADIUS_MM - 4),
  ];
}

function buildPanelledBath(
  size,
  {opening, slopes, wastePosition, overflow},
  maxEdge,
) {
  const sections = [
    ...getPanelSections(size),
    ...getHollowSections(
      {...opening, y: size.height, fillet: 18},
      slopes,
      wastePosition,
    ),
  ];
  return mergeParts(
    {
      finish: [createLoft(sections, maxEdge)],
      trim: [createFlange(overflow.position, overflow.direction, 34, 14)],
    },
    buildWaste(wastePosition, WASTE_RADIUS_MM),
  );
}

export function buildSingleEndedBath(size, maxEdge) {
  const {width, depth, height} = size;
  const left = -width / 2 + TAP_DECK_MM;
  const backrestRadius = Math.min(250, depth / 2 - RIM_MM);
  const layout = {
    opening: {
      left,
      right: width / 2 - RIM_MM,
      back: RIM_MM,
      front: depth - RIM_MM,
      radius: [backrestRadius, 130, 130, backrestRadius],
    },
    slopes: [45, width * 0.2],
    wastePosition: [left + 220, getFloorHeight(height), depth / 2],
    overflow: {
      position: [left + 6, height - 95, depth / 2],
      direction: [1, 0.11, 0],
    },
  };
  return buildPanelledBath(size, layout, maxEdge);
}

export function buildDoubleEndedBath(size) {
  const {width, depth, height} = size;
  return buildPanelledBath(size, {
    opening: {
      left: -width / 2 + RIM_MM,
      right: width / 2 - RIM_MM,
      back: TAP_DECK_MM,
      front: depth - RIM_MM,
      radius: 220,
    },
    slopes: [width * 0.16, width * 0.16],
    wastePosition: [
      0,
      getFloorHeight(height),
      (depth + TAP_DECK_MM - RIM_MM) / 2,
    ],
    overflow: {
      position: [0, height - 95, TAP_DECK_MM + 8],
      direction: [0, 0.13, 1],
    },
  });
}

/** Scales z by a factor that falls smoothly between `startX` and `endX`. */
function narrowPatch({positions, normals}, startX, endX) {
  const getScale = x =>
    1 - SHOWER_BATH_NARROWING * MathUtils.smoothstep(x, startX, endX);
  for (let i = 0; i < positions.length; i += 3) {
    const scale = getScale(positions[i]);
    const slope = getScale(positions[i] + 0.5) - getScale(positions[i] - 0.5);
    const nz = normals[i + 2] / scale;
    const nx = normals[i] - nz * positions[i + 2] * slope;
    const length = Math.hypot(nx, normals[i + 1], nz);
    positions[i + 2] *= scale;
    normals[i] = nx / length;
    normals[i + 1] /= length;
    normals[i + 2] = nz / length;
  }
}

/** A single-ended bath that keeps its full depth only at the showering end. */
export function buildShowerBath(size) {
  const parts = buildSingleEndedBath(
    size,
    Math.max(size.width, size.depth) / 26,
  );
  narrowPatch(parts.finish[0], 0, size.width * 0.22);
  return parts;
}

export function buildFreestandingBath({width, depth, height}) {
  const corner = [Math.min(depth * 0.68, width / 2), depth / 2];
  const outline = {
    ...createSection(width, depth, [corner, corner, corner, corner]),
    y: height,
  };
  const taper = (side, end, overrides) =>
    insetSection(outline, side, {
      left: outline.left + end,
      right: outline.right - end,
      ...overrides,
    });
  const wastePosition = [0, getFloorHeight(height), depth / 2];
  const shell = createLoft([
    taper(depth * 0.17, width * 0.155, {y: 0}),
    taper(depth * 0.17, width * 0.155, {y: 8}),
    taper(depth * 0.155, width * 0.145, {y: 8, fillet: 2}),
    taper(depth * 0.05, width * 0.065, {y: height * 0.22, fillet: 300}),
    {...outline, fillet: 9},
    insetSection(outline, 24, {fillet: 9}),
    taper(depth * 0.12, width * 0.125, {y: wastePosition[1] + 6, fillet: 210}),
    createCircleSection(wastePosition, WASTE_RADIUS_MM - 4),
  ]);
  return mergeParts(
    {finish: [shell]},
    buildWaste(wastePosition, WASTE_RADIUS_MM),
  );
}
