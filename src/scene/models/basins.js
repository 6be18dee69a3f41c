import {
  createCircleSection,
  createLoft,
  createSection,
  insetSection,
} from '../geometry/loft';
import {FORWARD, createCylinder, createTube} from '../geometry/sweep';
import {buildOverflowRing, buildWaste, createFlange} from './fittings';
import {mergeParts} from './parts';

const RIM_MM = 18;
const WASTE_RADIUS_MM = 31;
const PEDESTAL_BOWL_HEIGHT_MM = 170;

/** The depth of the ledge behind a bowl, on which the tap stands. */
export function getTapDeckDepth(depth) {
  return Math.min(100, depth * 0.28);
}

/**
 * Returns the sections of a bowl `bowlDepth` deep below `opening`, and the parts
 * of its waste and overflow.
 */
export function buildBowl(opening, bowlDepth) {
  const centreX = (opening.left + opening.right) / 2;
  const wastePosition = [
    centreX,
    opening.y - bowlDepth,
    opening.back + (opening.front - opening.back) * 0.45,
  ];
  const wallRun = bowlDepth * 0.2;
  return {
    wastePosition,
    sections: [
      {...opening, fillet: 7},
      insetSection(opening, wallRun, {
        y: wastePosition[1] + 7,
        fillet: bowlDepth * 0.6,
      }),
      createCircleSection(wastePosition, WASTE_RADIUS_MM - 4),
    ],
    parts: mergeParts(
      buildWaste(wastePosition, WASTE_RADIUS_MM),
      buildOverflowRing(
        [centreX, opening.y - bowlDepth * 0.3, opening.back + wallRun * 0.32],
        [0, 0.2, 1],
      ),
    ),
  };
}

/** A basin against the wall, between the heights `bottom` and `top`. */
function buildWallBasin({width, depth}, [bottom, top], {frontRadius, taper}) {
  const outline = {
    ...createSection(width, depth, [frontRadius, frontRadius, 10, 10]),
    y: top,
  };
  const innerRadius = Math.max(40, frontRadius - RIM_MM);
  const backRadius = Math.min(60, innerRadius);
  const opening = insetSection(outline, RIM_MM, {
    back: getTapDeckDepth(depth),
    radius: [innerRadius, innerRadius, backRadius, backRadius],
  });
  const bowl = buildBowl(opening, (top - bottom) * 0.7);
  const body = createLoft([
    createCircleSection([0, bottom, bowl.wastePosition[2]], 10),
    insetSection(outline, taper, {back: 0, y: bottom, fillet: 16 + taper * 2}),
    {...outline, fillet: 7},
    ...bowl.sections,
  ]);
  return {
    parts: mergeParts({finish: [body]}, bowl.parts),
    wasteZ: bowl.wastePosition[2],
  };
}

/** A bottle trap. It hangs below the basin's own height. */
function buildBottleTrap(z) {
  return {
    trim: [
      createTube(
        [
          [0, 2, z],
          [0, -80, z],
        ],
        16,
      ),
      createCylinder([0, -170, z], [0, -70, z], 29, 5),
      createTube(
        [
          [0, -105, z],
          [0, -105, 0],
        ],
        16,
      ),
      createFlange([0, -105, 0], FORWARD, 34),
    ],
  };
}

export function buildWallHungBasin(size) {
  const frontRadius = Math.min(60, size.depth * 0.2);
  const {parts, wasteZ} = buildWallBasin(size, [0, size.height], {
    frontRadius,
    taper: 8,
  });
  return mergeParts(parts, buildBottleTrap(wasteZ));
}

export function buildPedestalBasin(size) {
  const {width, depth, height} = size;
  const bowlBottom = height - PEDESTAL_BOWL_HEIGHT_MM;
  const {parts} = buildWallBasin(size, [bowlBottom, height], {
    frontRadius: Math.min(width, depth) * 0.42,
    taper: 26,
  });
  const column = {
    left: -95,
    right: 95,
    back: depth * 0.12,
    front: depth * 0.62,
    y: 0,
    radius: [90, 90, 20, 20],
  };
  const pedestal = createLoft([
    column,
    insetSection(column, 14, {y: bowlBottom * 0.45, fillet: 300}),
    insetSection(column, -10, {y: bowlBottom + 12}),
  ]);
  return mergeParts(parts, {finish: [pedestal]});
}

/** A thin-rimmed oval bowl that stands on a worktop. */
export function buildCountertopBasin({width, depth, height}) {
  const corner = [Math.min(width / 2, depth * 0.58), depth / 2];
  const outline = {
    ...createSection(width, depth, [corner, corner, corner, corner]),
    y: height,
  };
  const wastePosition = [0, 16, depth / 2];
  const body = createLoft([
    insetSection(outline, depth * 0.24, {y: 0}),
    insetSection(outline, depth * 0.05, {y: 3, fillet: 70}),
    {...outline, fillet: 4},
    insetSection(outline, 9, {fillet: 4}),
    insetSection(outline, depth * 0.05 + 10, {y: 21, fillet: 70}),
    createCircleSection(wastePosition, WASTE_RADIUS_MM - 4),
  ]);
  return mergeParts(
    {finish: [body]},
    buildWaste(wastePosition, WASTE_RADIUS_MM),
  );
}
