export const WALL_LENGTH_LIMITS = {min: 300, max: 20000};
export const WALL_ANGLE_LIMITS = {min: 1, max: 359};
export const WALL_COUNT_LIMITS = {min: 3, max: 24};
export const CEILING_HEIGHT_LIMITS = {min: 1800, max: 4000};
export const MIN_OPENING_SIZE_MM = 100;
export const CLOSURE_TOLERANCE_MM = 10;

export function isWithinLimits(value, {min, max}) {
  return value >= min && value <= max;
}
