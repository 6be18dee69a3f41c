import {getUnitVector} from 'domain/geometry/vector';
import {ORBIT, panOrbit, rotateOrbit, turnWalker} from './poses';
import {walkFrom} from './walking';

const ORBIT_DEGREES_PER_PX = 0.3;
const WALK_MM_PER_PX = 5;
const TILT_PER_PX = 1 / 350;

/** The number of pixels that pans across the room, or turns through the field of view. */
const REFERENCE_LENGTH_PX = 550;

/**
 * Returns the pose after a drag of `changeX` and `changeY` pixels.
 *
 * - Orbit: one finger rotates the room; two move it.
 * - Walk: one finger turns (sideways) and walks (up and down); two look around.
 */
export function applyDrag(pose, {changeX, changeY, numberOfPointers}, design) {
  const isOneFinger = numberOfPointers < 2;
  if (pose.mode === ORBIT) {
    const {bounds} = design.outline;
    const mmPerPx =
      Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) /
      REFERENCE_LENGTH_PX /
      pose.zoom;
    return isOneFinger
      ? rotateOrbit(
          pose,
          changeX * ORBIT_DEGREES_PER_PX,
          changeY * ORBIT_DEGREES_PER_PX,
        )
      : panOrbit(pose, -changeX * mmPerPx, changeY * mmPerPx, bounds);
  }
  const turned = turnWalker(
    pose,
    (-changeX * pose.verticalFovDeg) / REFERENCE_LENGTH_PX,
    isOneFinger ? 0 : changeY * TILT_PER_PX,
  );
  // A mostly sideways drag only turns, so that looking around does not drift.
  const isWalking = isOneFinger && Math.abs(changeY) > Math.abs(changeX) / 2;
  return isWalking
    ? {
        ...turned,
        position: walkFrom(
          pose.position,
          getUnitVector(turned.headingDeg),
          -changeY * WALK_MM_PER_PX,
          design,
        ),
      }
    : turned;
}
