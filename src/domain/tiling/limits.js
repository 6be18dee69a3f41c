export const JOINT_LIMITS_MM = {min: 0, max: 20};
export const WASTE_LIMITS_PCT = {min: 0, max: 1000};
export const SHIFT_LIMITS_MM = {min: -3000, max: 3000};
