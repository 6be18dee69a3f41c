import {DOWN, createLathe} from '../geometry/sweep';

export const LENS_RADIUS_MM = 36;

/** The distance of the lens below the ceiling. */
export const LENS_DROP_MM = 3;

/** A recessed downlight, with its origin on the ceiling. */
export function buildDownlight() {
  const origin = [0, 0, 0];
  return {
    joinery: [
      createLathe(origin, DOWN, [
        [LENS_RADIUS_MM + 14, 0],
        [LENS_RADIUS_MM + 12, LENS_DROP_MM + 1, 2],
        [LENS_RADIUS_MM, LENS_DROP_MM],
      ]),
    ],
    lens: [
      createLathe(origin, DOWN, [
        [LENS_RADIUS_MM, LENS_DROP_MM],
        [0, LENS_DROP_MM],
      ]),
    ],
  };
}
