/**
 * The ways to enter a room. The user measures the first `measuredWallCount`
 * walls, and `derivations` gives each remaining wall as a signed sum of them.
 * `sampleLengthsMm` stand in for lengths that have not been entered yet.
 */

function defineLShape(angles, [a, b, c, d], sampleLengthsMm) {
  return {
    shape: 'L',
    angles,
    measuredWallCount: 4,
    derivations: [
      [a, 0, c, 0],
      [0, b, 0, d],
    ],
    sampleLengthsMm,
  };
}

const RIGHT_ANGLES = [90, 90, 90, 90];

/** An L-shape is named after the corner that is cut out. */
export const ROOM_LAYOUTS = {
  rectangle: {
    shape: 'rectangle',
    angles: RIGHT_ANGLES,
    measuredWallCount: 2,
    derivations: [
      [1, 0],
      [0, 1],
    ],
    sampleLengthsMm: [2400, 1900],
  },
  outOfSquare: {
    shape: 'rectangle',
    angles: RIGHT_ANGLES,
    measuredWallCount: 4,
    derivations: [],
    sampleLengthsMm: [2400, 1900, 2400, 1900],
  },
  lFrontRight: defineLShape(
    [90, 90, 270, 90, 90, 90],
    [1, 1, -1, 1],
    [3000, 1400, 1200, 1100],
  ),
  lFrontLeft: defineLShape(
    [90, 90, 90, 270, 90, 90],
    [1, 1, -1, -1],
    [3000, 2500, 1800, 1100],
  ),
  lBackRight: defineLShape(
    [90, 270, 90, 90, 90, 90],
    [1, 1, 1, 1],
    [1800, 1100, 1200, 1400],
  ),
  lBackLeft: defineLShape(
    [90, 90, 90, 90, 270, 90],
    [-1, 1, 1, -1],
    [1800, 2500, 3000, 1400],
  ),
  custom: {
    shape: 'custom',
    angles: RIGHT_ANGLES,
    derivations: [],
    sampleLengthsMm: [2400, 1900],
  },
};

/** Returns measuredLengthsMm followed by the lengths that the layout derives from them. */
export function deriveWallLengths(layout, measuredLengthsMm) {
  const derivedLengthsMm = layout.derivations.map(signs =>
    signs.reduce(
      (sum, sign, index) => sum + sign * measuredLengthsMm[index],
      0,
    ),
  );
  return [...measuredLengthsMm, ...derivedLengthsMm];
}

/** Returns the id of the layout that reproduces a stored room. */
export function findRoomLayoutId(room) {
  if (room.shape === 'rectangle' && room.diagonalMm !== null) {
    return 'outOfSquare';
  }
  const lengthsMm = room.walls.map(wall => wall.lengthMm);
  const match = Object.entries(ROOM_LAYOUTS).find(
    ([, layout]) =>
      layout.shape === room.shape &&
      layout.derivations.length > 0 &&
      layout.angles.length === room.walls.length &&
      layout.angles.every(
        (angleDeg, index) => angleDeg === room.walls[index].angleDeg,
      ) &&
      deriveWallLengths(
        layout,
        lengthsMm.slice(0, layout.measuredWallCount),
      ).every((lengthMm, index) => lengthMm === lengthsMm[index]),
  );
  return match?.[0] ?? 'custom';
}
