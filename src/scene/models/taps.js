import {
  FORWARD,
  UP,
  createCylinder,
  createLathe,
  createTube,
} from '../geometry/sweep';
import {createFlange} from './fittings';

const SPOUT_RADIUS_MM = 11;
const CARTRIDGE_MM = 34;

/** A spout along `points`, which must end pointing down, with a dark outlet. */
function buildSpout(points, bend, radius = SPOUT_RADIUS_MM) {
  const [x, y, z] = points[points.length - 1];
  return {
    finish: [createTube(points, radius, bend)],
    recess: [
      createLathe([x, y + 1, z], UP, [
        [0, 0],
        [radius - 0.5, 0],
      ]),
    ],
  };
}

/** A single-lever mixer. Its body stands at the back of the footprint. */
export function buildMonoMixer({width, depth, height}) {
  const baseRadius = Math.min(width, depth * 0.4) / 2;
  const radius = baseRadius - 4;
  const z = baseRadius;
  const bodyTop = height - CARTRIDGE_MM - 8;
  const spoutY = bodyTop - 24;
  const outletZ = depth - SPOUT_RADIUS_MM;
  const spout = buildSpout(
    [
      [0, spoutY, z],
      [0, spoutY, outletZ],
      [0, spoutY - 28, outletZ],
    ],
    22,
  );
  return {
    ...spout,
    finish: [
      ...spout.finish,
      createFlange([0, 0, z], UP, baseRadius, 5),
      createCylinder([0, 0, z], [0, bodyTop, z], radius),
      createCylinder([0, bodyTop + 1, z], [0, height - 8, z], radius, 3),
      createCylinder(
        [0, height - 20, z],
        [0, height - 5, z + radius + 62],
        4.5,
      ),
    ],
  };
}

/** A wall spout with a separate lever to its right. */
export function buildWallMixer({width, depth, height}) {
  const flangeRadius = Math.min(height / 2, width / 5);
  const y = height / 2;
  const spoutX = -width / 2 + flangeRadius * 1.6;
  const leverX = width / 2 - flangeRadius;
  const outletZ = depth - SPOUT_RADIUS_MM;
  const spout = buildSpout(
    [
      [spoutX, y, 0],
      [spoutX, y, outletZ],
      [spoutX, 0, outletZ],
    ],
    30,
  );
  return {
    ...spout,
    finish: [
      ...spout.finish,
      createFlange([spoutX, y, 0], FORWARD, flangeRadius, 6),
      createFlange([leverX, y, 0], FORWARD, flangeRadius, 6),
      createCylinder([leverX, y, 0], [leverX, y, 58], 20, 3),
      createCylinder([leverX, y, 46], [leverX, y - 72, 52], 4.5),
    ],
  };
}

/** A two-hole bridge filler with an arched spout. */
export function buildBathFiller({width, depth, height}) {
  const z = 28;
  const bridgeY = height * 0.32;
  const pillarX = width / 2 - 26;
  const archY = height - 13;
  const outletZ = depth - 13;
  const spout = buildSpout(
    [
      [0, bridgeY, z],
      [0, archY, z],
      [0, archY, outletZ],
      [0, height * 0.5, outletZ],
    ],
    58,
    13,
  );
  const createPillar = x => [
    createFlange([x, 0, z], UP, 26, 6),
    createCylinder([x, 0, z], [x, bridgeY + 22, z], 19),
    createCylinder([x, bridgeY + 23, z], [x, bridgeY + 54, z], 19, 3),
    createCylinder([x, bridgeY + 42, z], [x, bridgeY + 46, z + 66], 4.5),
  ];
  return {
    ...spout,
    finish: [
      ...spout.finish,
      ...createPillar(-pillarX),
      ...createPillar(pillarX),
      createTube(
        [
          [-pillarX, bridgeY, z],
          [pillarX, bridgeY, z],
        ],
        15,
      ),
    ],
  };
}
