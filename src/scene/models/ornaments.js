import {Vector3} from 'three';
import {X_AXIS, Z_AXIS, createBox, getRange} from '../geometry/box';
import {createSheet} from '../geometry/sheet';
import {UP, createCylinder, createLathe, createTube} from '../geometry/sweep';
import {mergeParts, moveParts} from './parts';
import {buildFoldedTowel} from './textiles';

const ORIGIN = [0, 0, 0];
const GOLDEN_ANGLE = 2.39996;
const LEAF_WIDTH_PROFILE = [0.08, 0.72, 1, 0.78, 0.04];

/** A pump bottle with a paper label. */
export function buildBottle(radius = 28, height = 118) {
  const pumpTop = height + 40;
  return {
    amberGlass: [
      createLathe(ORIGIN, UP, [
        [radius - 4, 0],
        [radius, 0, 3],
        [radius, height - 8, 18],
        [11, height - 4, 2],
        [11, height + 2],
      ]),
    ],
    paper: [
      createLathe(ORIGIN, UP, [
        [radius + 0.5, height * 0.2],
        [radius + 0.5, height * 0.62],
      ]),
    ],
    rubber: [
      createCylinder([0, height, 0], [0, height + 16, 0], 13),
      createTube(
        [
          [0, height, 0],
          [0, pumpTop, 0],
        ],
        4,
      ),
      createCylinder([6, pumpTop, -4], [-26, pumpTop - 2, 18], 5),
    ],
  };
}

export function buildCandle() {
  return {
    stoneware: [
      createLathe(ORIGIN, UP, [
        [30, 0],
        [34, 0, 3],
        [34, 66, 2],
        [30, 66, 2],
        [30, 54],
      ]),
    ],
    paper: [
      createLathe(ORIGIN, UP, [
        [30, 55],
        [0, 54],
      ]),
    ],
    rubber: [
      createTube(
        [
          [0, 54, 0],
          [1, 63, 0],
        ],
        0.8,
      ),
    ],
  };
}

/** A leaf from `base` along `direction`, folded along its midrib and drooping at its tip. */
function createLeaf(base, direction, length, width) {
  const across = new Vector3(
    direction.z,
    0.25 * direction.x,
    -direction.x,
  ).normalize();
  return createSheet(
    LEAF_WIDTH_PROFILE.map((share, index) => {
      const fraction = index / (LEAF_WIDTH_PROFILE.length - 1);
      const midrib = base.clone().addScaledVector(direction, length * fraction);
      midrib.y -= length * 0.25 * fraction * fraction;
      return [1, 0, -1].map(side => {
        const reach = (side * share * width) / 2;
        return [
          midrib.x + across.x * reach,
          midrib.y + across.y * reach + Math.abs(reach) * 0.3,
          midrib.z + across.z * reach,
        ];
      });
    }),
  );
}

/** Leafy stems that fan out from `baseY`, less along z so that they clear the wall. */
function buildFoliage({
  baseY,
  stemCount,
  height,
  spread,
  leafCount,
  leafLength,
}) {
  const stems = Array.from({length: stemCount}, (_, stemIndex) => {
    const angle = stemIndex * GOLDEN_ANGLE;
    const lean = Math.sqrt((stemIndex + 0.4) / stemCount);
    const getPoint = fraction =>
      new Vector3(
        Math.cos(angle) * spread * lean * fraction ** 1.7,
        baseY + height * (1 - 0.45 * lean) * fraction,
        Math.sin(angle) * spread * 0.3 * lean * fraction ** 1.7,
      );
    const leaves = Array.from({length: leafCount}, (__, leafIndex) => {
      const fraction = 0.36 + (0.64 * leafIndex) / (leafCount - 1);
      const turn = angle + leafIndex * GOLDEN_ANGLE;
      const direction = new Vector3(
        Math.cos(turn),
        0.35 + fraction * 0.7,
        Math.sin(turn) * 0.8,
      ).normalize();
      const length = leafLength * (1.2 - 0.45 * fraction);
      return createLeaf(getPoint(fraction), direction, length, length * 0.56);
    });
    return {
      foliage: [
        createTube(
          [0, 0.35, 0.7, 1].map(fraction => getPoint(fraction).toArray()),
          1.2,
        ),
        ...leaves,
      ],
    };
  });
  return mergeParts(...stems);
}

export function buildVaseWithSprigs() {
  const vase = createLathe(ORIGIN, UP, [
    [22, 0],
    [44, 46, 50],
    [15, 100, 20],
    [16, 128, 2],
    [12, 128, 2],
    [11, 100],
  ]);
  return mergeParts(
    {stoneware: [vase]},
    buildFoliage({
      baseY: 90,
      stemCount: 4,
      height: 290,
      spread: 85,
      leafCount: 9,
      leafLength: 40,
    }),
  );
}

export function buildPottedPlant() {
  return mergeParts(
    {
      stoneware: [
        createLathe(ORIGIN, UP, [
          [32, 0],
          [38, 0, 5],
          [46, 88, 2],
          [41, 88, 2],
          [40, 76],
        ]),
      ],
      recess: [
        createLathe(ORIGIN, UP, [
          [41, 78],
          [0, 78],
        ]),
      ],
    },
    buildFoliage({
      baseY: 60,
      stemCount: 9,
      height: 190,
      spread: 105,
      leafCount: 6,
      leafLength: 46,
    }),
  );
}

/** A slatted rack that spans `length` along z, with a towel and a candle. */
export function buildBathRack(length) {
  const zRange = [0, length];
  const slats = [-72, -24, 24, 72].map(x =>
    createBox(getRange(40, x), [0, 14], zRange, {
      grainAxis: Z_AXIS,
      maxEdge: 90,
    }),
  );
  const battens = [0.2, 0.8].map(share =>
    createBox(getRange(184), [-12, 0], getRange(26, length * share), {
      grainAxis: X_AXIS,
    }),
  );
  return mergeParts(
    {timber: [...slats, ...battens]},
    moveParts(
      buildFoldedTowel(210, 150),
      [0, 14, length * 0.62],
      Math.PI / 2 + 0.05,
    ),
    moveParts(buildCandle(), [10, 14, length * 0.3]),
  );
}
