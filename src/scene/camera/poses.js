/**
 * A pose places the camera in plan millimetres. `headingDeg` is the direction of
 * view on the plan, clockwise from +x.
 *
 * - orbit: `{mode, headingDeg, elevationDeg, zoom, target {x, y}}`
 * - walk: `{mode, position {x, y}, heightMm, headingDeg, tilt, verticalFovDeg}`;
 *   `tilt` is how far the view looks up, in half-heights of the picture.
 *
 * A camera is `{position, target, verticalFovDeg, shiftY}` in scene metres.
 */
import {MathUtils, Vector3} from 'three';
import {
  clampValue,
  getPerpendicular,
  getUnitVector,
  getVectorAngle,
  movePoint,
} from 'domain/geometry/vector';
import {getOpeningSegment} from 'domain/room/openings';
import {toScenePoint} from '../description/coordinates';
import {METRES_PER_MM} from '../geometry/patch';

export const ORBIT = 'orbit';
export const WALK = 'walk';

/** The width of a still divided by its height. */
export const STILL_ASPECT = 4 / 3;

const ORBIT_FOV_DEG = 30;
const ORBIT_MARGIN = 1.12;

/** Raises the room clear of the controls along the bottom. */
const ORBIT_SHIFT_Y = -0.08;
const ELEVATION_LIMITS_DEG = [4, 88];
const ZOOM_LIMITS = [0.7, 3];
const WALK_FOV_LIMITS_DEG = [30, 90];
const TILT_LIMITS = [-1.6, 1.2];

/** Up to this tilt the lens shifts instead of the camera pitching, so verticals stay upright. */
export const MAX_LENS_SHIFT = 0.6;

/** On a narrow screen the view widens to show at least this aspect's width. */
const MIN_VISIBLE_ASPECT = 0.95;
const MAX_SCREEN_FOV_DEG = 102;

export function getHalfTangent(fovDeg) {
  return Math.tan(MathUtils.degToRad(fovDeg / 2));
}

function getFovDeg(halfTangent) {
  return MathUtils.radToDeg(2 * Math.atan(halfTangent));
}

/** Looks at the room from the corner that leaves most items against the visible walls. */
export function getInitialOrbitPose({outline, items, openings}) {
  const {minX, minY, maxX, maxY} = outline.bounds;
  const windowWalls = openings
    .filter(opening => opening.type === 'window')
    .flatMap(opening => getOpeningSegment(opening, outline)?.wall ?? []);
  const facingsDeg = [
    ...items.map(item => item.angleDeg),
    ...windowWalls.map(wall => getVectorAngle(wall.direction)),
  ].map(angleDeg => angleDeg + 90);
  const countFacing = headingDeg =>
    facingsDeg.filter(
      facingDeg => getUnitVector(facingDeg - headingDeg).x < -0.2,
    ).length;
  const headingDeg = [235, 305, 125, 55].reduce((best, candidate) =>
    countFacing(candidate) > countFacing(best) ? candidate : best,
  );
  return {
    mode: ORBIT,
    headingDeg,
    elevationDeg: 27,
    zoom: 1,
    target: {x: (minX + maxX) / 2, y: (minY + maxY) / 2},
  };
}

export function rotateOrbit(pose, headingDeg, elevationDeg) {
  return {
    ...pose,
    headingDeg: pose.headingDeg + headingDeg,
    elevationDeg: clampValue(
      pose.elevationDeg + elevationDeg,
      ...ELEVATION_LIMITS_DEG,
    ),
  };
}

/** Moves the orbit's centre across the floor, within the room's bounds. */
export function panOrbit(pose, rightMm, forwardMm, {minX, minY, maxX, maxY}) {
  const forward = getUnitVector(pose.headingDeg);
  const {x, y} = movePoint(
    movePoint(pose.target, forward, forwardMm),
    getPerpendicular(forward),
    rightMm,
  );
  return {
    ...pose,
    target: {x: clampValue(x, minX, maxX), y: clampValue(y, minY, maxY)},
  };
}

export function turnWalker(pose, headingDeg, tilt) {
  return {
    ...pose,
    headingDeg: pose.headingDeg + headingDeg,
    tilt: clampValue(pose.tilt + tilt, ...TILT_LIMITS),
  };
}

/** A `scale` above 1 magnifies. */
export function zoomPose(pose, scale) {
  return pose.mode === ORBIT
    ? {...pose, zoom: clampValue(pose.zoom * scale, ...ZOOM_LIMITS)}
    : {
        ...pose,
        verticalFovDeg: clampValue(
          getFovDeg(getHalfTangent(pose.verticalFovDeg) / scale),
          ...WALK_FOV_LIMITS_DEG,
        ),
      };
}

function getViewDirection(headingDeg, pitchRadians) {
  const {x, y} = getUnitVector(headingDeg);
  return new Vector3(
    x * Math.cos(pitchRadians),
    Math.sin(pitchRadians),
    y * Math.cos(pitchRadians),
  );
}

function getOrbitCamera(pose, {outline, room}, aspect) {
  const {minX, minY, maxX, maxY} = outline.bounds;
  const planRadiusMm = Math.hypot(maxX - minX, maxY - minY) / 2;
  const halfTangent = getHalfTangent(ORBIT_FOV_DEG);
  // The room's silhouette is at most its bounding sphere high and its plan's diagonal wide.
  const radiusMm = Math.max(
    Math.hypot(planRadiusMm, room.ceilingHeightMm / 2),
    (planRadiusMm + 200) / aspect,
  );
  const distance = (radiusMm * METRES_PER_MM * ORBIT_MARGIN) / halfTangent;
  const target = toScenePoint(
    pose.target,
    room.ceilingHeightMm * (0.3 + 0.17 / pose.zoom),
  );
  const direction = getViewDirection(
    pose.headingDeg,
    -MathUtils.degToRad(pose.elevationDeg),
  );
  return {
    position: target.clone().addScaledVector(direction, -distance).toArray(),
    target: target.toArray(),
    verticalFovDeg: getFovDeg(halfTangent / pose.zoom),
    shiftY: ORBIT_SHIFT_Y,
  };
}

/** Returns the camera of a walk pose for a picture of `aspect`. */
export function getWalkCamera(pose, aspect = STILL_ASPECT) {
  const halfTangent = getHalfTangent(pose.verticalFovDeg);
  const shift = clampValue(pose.tilt, -MAX_LENS_SHIFT, MAX_LENS_SHIFT);
  const position = toScenePoint(pose.position, pose.heightMm);
  const direction = getViewDirection(
    pose.headingDeg,
    Math.atan((pose.tilt - shift) * halfTangent),
  );
  const verticalFovDeg = Math.min(
    MAX_SCREEN_FOV_DEG,
    getFovDeg(halfTangent * Math.max(1, MIN_VISIBLE_ASPECT / aspect)),
  );
  return {
    position: position.toArray(),
    target: direction.add(position).toArray(),
    verticalFovDeg,
    shiftY: (shift * halfTangent) / getHalfTangent(verticalFovDeg),
  };
}

export function getPoseCamera(pose, design, aspect) {
  return pose.mode === ORBIT
    ? getOrbitCamera(pose, design, aspect)
    : getWalkCamera(pose, aspect);
}

/** Blends two cameras. The direction of view turns the shorter way, and never passes through the eye. */
export function interpolateCameras(from, to, fraction) {
  const blend = (a, b) => MathUtils.lerp(a, b, fraction);
  const [start, end] = [from, to].map(camera => {
    const {x, y, z} = new Vector3(...camera.target).sub(
      new Vector3(...camera.position),
    );
    return {
      headingDeg: getVectorAngle({x, y: z}),
      pitch: Math.atan2(y, Math.hypot(x, z)),
    };
  });
  const turnDeg =
    MathUtils.euclideanModulo(end.headingDeg - start.headingDeg + 180, 360) -
    180;
  const position = from.position.map((value, axis) =>
    blend(value, to.position[axis]),
  );
  const direction = getViewDirection(
    start.headingDeg + turnDeg * fraction,
    blend(start.pitch, end.pitch),
  );
  return {
    position,
    target: direction.add(new Vector3(...position)).toArray(),
    verticalFovDeg: getFovDeg(
      1 /
        blend(
          1 / getHalfTangent(from.verticalFovDeg),
          1 / getHalfTangent(to.verticalFovDeg),
        ),
    ),
    shiftY: blend(from.shiftY, to.shiftY),
  };
}
