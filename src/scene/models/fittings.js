import {FORWARD, UP, createLathe, createTube} from '../geometry/sweep';

/** A waste: a flange, a dark gap and a domed plug. */
export function buildWaste(position, radius) {
  const plugRadius = radius - 8;
  return {
    trim: [
      createLathe(position, UP, [
        [radius, -2],
        [radius - 1, 2, 2],
        [radius - 5, 2],
      ]),
      createLathe(position, UP, [
        [plugRadius, 2],
        [plugRadius, 6, 2],
        [plugRadius / 2, 8, 6],
        [0, 8],
      ]),
    ],
    recess: [
      createLathe(position, UP, [
        [radius - 5, 1.8],
        [0, 1.8],
      ]),
    ],
  };
}

/** A round cover plate that stands `thickness` off the surface at `position`. */
export function createFlange(position, direction, radius, thickness = 8) {
  return createLathe(position, direction, [
    [radius, 0],
    [radius, thickness, 2],
    [0, thickness],
  ]);
}

/** A basin's overflow: a metal ring around a dark hole. */
export function buildOverflowRing(position, direction) {
  return {
    trim: [
      createLathe(position, direction, [
        [12, -6],
        [12, 3, 2],
        [7.5, 3],
      ]),
    ],
    recess: [
      createLathe(position, direction, [
        [7.5, 2.8],
        [0, 2.8],
      ]),
    ],
  };
}

/** A D-shaped pull between two points of a face that looks along `direction`. */
export function createPullHandle(
  start,
  end,
  {radius = 5, reach = 24, direction = FORWARD} = {},
) {
  const offset = point =>
    point.map((value, axis) => value + direction[axis] * reach);
  return createTube(
    [start, offset(start), offset(end), end],
    radius,
    radius * 2.2,
  );
}
