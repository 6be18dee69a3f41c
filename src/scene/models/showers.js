import {Vector3} from 'three';
import {
  DOWN,
  FORWARD,
  createCylinder,
  createLathe,
  createTube,
} from '../geometry/sweep';
import {createFlange} from './fittings';
import {mergeParts} from './parts';

const RISER_Z_MM = 55;
const RISER_RADIUS_MM = 10;
const VALVE_RADIUS_MM = 21;

/** The valve's height leaves room for the loop of the hose. */
const VALVE_Y_MM = 130;

function buildBarValve(width) {
  const half = Math.min(width, 300) / 2;
  const getPoint = (x, z = RISER_Z_MM) => [x, VALVE_Y_MM, z];
  const createSide = sign => [
    createCylinder(
      getPoint(sign * (half - 46)),
      getPoint(sign * half),
      VALVE_RADIUS_MM + 1.5,
      3,
    ),
    createTube(
      [getPoint(sign * half * 0.5, 0), getPoint(sign * half * 0.5)],
      14,
    ),
    createFlange(getPoint(sign * half * 0.5, 0), FORWARD, 32, 12),
  ];
  return {
    finish: [
      createCylinder(getPoint(48 - half), getPoint(half - 48), VALVE_RADIUS_MM),
      ...createSide(-1),
      ...createSide(1),
    ],
  };
}

function createWallBracket(y) {
  return [
    createCylinder([0, y, 0], [0, y, RISER_Z_MM + 16], 13),
    createFlange([0, y, 0], FORWARD, 24),
  ];
}

/** A spray head whose face is at `position` and looks along `direction`. */
function buildSprayHead(position, direction, radius, thickness) {
  const backwards = direction.map(value => -value);
  const ringCount = Math.round(radius / 22);
  const nozzleRings = Array.from({length: ringCount}, (_, index) => {
    const ringRadius = ((index + 0.6) / ringCount) * (radius - 8);
    return createLathe(position, direction, [
      [ringRadius + 2, 0.5],
      [ringRadius - 2, 0.5],
    ]);
  });
  return {
    finish: [
      createLathe(position, backwards, [
        [0, 0],
        [radius, 0, 2],
        [radius, thickness * 0.6, 3],
        [16, thickness, 6],
        [0, thickness + 8],
      ]),
    ],
    rubber: nozzleRings,
  };
}

/** A hand shower on a slider at `y`, and its hose back to the valve. */
function buildHandShower(y, offsetX) {
  const grip = new Vector3(offsetX, y, RISER_Z_MM + 34);
  const axis = new Vector3(0, 1, 0.26).normalize();
  const getPoint = distance =>
    grip.clone().addScaledVector(axis, distance).toArray();
  const [headX, headY, headZ] = getPoint(150);
  const hoseStart = getPoint(-50);
  const hose = createTube(
    [
      hoseStart,
      getPoint(-120),
      [offsetX + 62, VALVE_Y_MM + 90, 104],
      [offsetX + 40, -25, 96],
      [0, -25, RISER_Z_MM + 6],
      [0, VALVE_Y_MM - 10, RISER_Z_MM],
    ],
    6.5,
    160,
  );
  return mergeParts(
    buildSprayHead([headX, headY, headZ + 14], [0, -0.5, 1], 52, 16),
    {
      finish: [
        createCylinder([0, y - 22, RISER_Z_MM], [0, y + 22, RISER_Z_MM], 17),
        createCylinder([0, y, RISER_Z_MM], grip.toArray(), 12),
        createCylinder(getPoint(-55), getPoint(125), 11.5, 3),
        hose,
      ],
    },
  );
}

export function buildRainShower({width, depth, height}) {
  const headRadius = Math.min(width * 0.43, depth * 0.3);
  const headZ = depth - headRadius;
  const top = height - RISER_RADIUS_MM;
  const headY = height - 92;
  const riser = createTube(
    [
      [0, VALVE_Y_MM, RISER_Z_MM],
      [0, top, RISER_Z_MM],
      [0, top, headZ],
      [0, headY + 10, headZ],
    ],
    RISER_RADIUS_MM,
    60,
  );
  return mergeParts(
    buildBarValve(width),
    {finish: [riser, ...createWallBracket(height - 170)]},
    buildSprayHead([0, headY, headZ], DOWN, headRadius, 12),
    buildHandShower(height * 0.52, 42),
  );
}

export function buildRiserRailShower({width, height}) {
  const railBottom = VALVE_Y_MM + height * 0.16;
  return mergeParts(
    buildBarValve(width),
    {
      finish: [
        createCylinder(
          [0, railBottom, RISER_Z_MM],
          [0, height, RISER_Z_MM],
          RISER_RADIUS_MM,
        ),
        ...createWallBracket(railBottom + 30),
        ...createWallBracket(height - 30),
      ],
    },
    buildHandShower(height - 250, 36),
  );
}
