import {FORWARD, createCylinder, createTube} from '../geometry/sweep';
import {createFlange} from './fittings';

const UPRIGHT_RADIUS_MM = 15;
const RUNG_RADIUS_MM = 10;
const RUNG_PITCH_MM = 52;
const VALVE_HEIGHT_MM = 60;
const RUNGS_PER_GROUP = 4;

/** Returns the rung heights from the top down. Every fifth position stays open for a towel. */
function getRungHeights(height) {
  const positionCount =
    Math.floor((height - VALVE_HEIGHT_MM - 70) / RUNG_PITCH_MM) + 1;
  return Array.from({length: positionCount}, (_, index) => index)
    .filter(index => index % (RUNGS_PER_GROUP + 1) !== RUNGS_PER_GROUP)
    .map(index => height - 40 - index * RUNG_PITCH_MM);
}

/** Returns the `{y, z, radius}` of the rung that a towel hangs on. */
export function getTowelRung({depth, height}) {
  const heights = getRungHeights(height);
  return {
    y: heights[heights.length > 12 ? RUNGS_PER_GROUP : 0],
    z: depth - UPRIGHT_RADIUS_MM,
    radius: RUNG_RADIUS_MM,
  };
}

export function buildTowelRadiator({width, depth, height}) {
  const z = depth - UPRIGHT_RADIUS_MM;
  const uprightX = width / 2 - 24;
  const createUpright = x => [
    createCylinder(
      [x, VALVE_HEIGHT_MM, z],
      [x, height, z],
      UPRIGHT_RADIUS_MM,
      4,
    ),
    createTube(
      [
        [x, VALVE_HEIGHT_MM, z],
        [x, 24, z],
        [x, 24, 0],
      ],
      8,
      14,
    ),
    createCylinder([x, 2, z], [x, 46, z], 14),
    createFlange([x, 24, 0], FORWARD, 22),
    ...[VALVE_HEIGHT_MM + 110, height - 120].map(y =>
      createTube(
        [
          [x, y, 0],
          [x, y, z],
        ],
        9,
      ),
    ),
  ];
  const rungs = getRungHeights(height).map(y =>
    createTube(
      [
        [-uprightX, y, z],
        [uprightX, y, z],
      ],
      RUNG_RADIUS_MM,
    ),
  );
  return {
    finish: [...createUpright(-uprightX), ...createUpright(uprightX), ...rungs],
  };
}
