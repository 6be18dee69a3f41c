import {Matrix4, Vector3} from 'three';
import {METRES_PER_MM} from '../geometry/patch';

/** Converts a plan point and a height in millimetres to a scene position in metres. */
export function toScenePoint({x, y}, heightMm) {
  return new Vector3(x, heightMm, y).multiplyScalar(METRES_PER_MM);
}

export function toPlanPoint({x, z}) {
  return {x: x / METRES_PER_MM, y: z / METRES_PER_MM};
}

/** Returns the matrix of a model at `planPoint` whose x axis runs along the plan's `direction`. */
export function createModelMatrix(
  planPoint,
  heightMm,
  direction = {x: 1, y: 0},
) {
  return new Matrix4()
    .makeRotationY(-Math.atan2(direction.y, direction.x))
    .setPosition(toScenePoint(planPoint, heightMm));
}
