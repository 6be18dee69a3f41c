import {Vector3} from 'three';
import {addVertex, connectStrips, createPatch} from './patch';
import {getDistance, sampleFilletedPolyline} from './polyline';

export const UP = [0, 1, 0];
export const DOWN = [0, -1, 0];
export const FORWARD = [0, 0, 1];

const TUBE_MAX_EDGE_MM = 400;

function getSideCount(radius) {
  return Math.min(48, Math.max(6, 2 * Math.round(radius ** 0.7 * 1.15)));
}

function getPerpendicular(direction) {
  const reference =
    Math.abs(direction.x) < 0.9 ? new Vector3(1, 0, 0) : new Vector3(0, 1, 0);
  return reference.projectOnPlane(direction).normalize();
}

/**
 * Revolves `profile` about the line through `origin` along `direction`.
 *
 * @param {number[][]} profile `[radius, distance along the axis, fillet]`
 *   entries, listed up the outside of the solid.
 */
export function createLathe(origin, direction, profile) {
  const axis = new Vector3(...direction).normalize();
  const u = getPerpendicular(axis);
  const v = new Vector3().crossVectors(u, axis);
  const samples = sampleFilletedPolyline(
    profile.map(entry => [entry[0], entry[1], 0]),
    profile.map(entry => entry[2] ?? 0),
    TUBE_MAX_EDGE_MM,
  );
  const sideCount = getSideCount(Math.max(...profile.map(entry => entry[0])));
  const patch = createPatch();
  for (let side = 0; side < sideCount; side++) {
    const angle = (side / sideCount) * 2 * Math.PI;
    const radial = u
      .clone()
      .multiplyScalar(Math.cos(angle))
      .addScaledVector(v, Math.sin(angle));
    for (const {point, tangent} of samples) {
      addVertex(
        patch,
        origin[0] + radial.x * point[0] + axis.x * point[1],
        origin[1] + radial.y * point[0] + axis.y * point[1],
        origin[2] + radial.z * point[0] + axis.z * point[1],
        radial.x * tangent[1] - axis.x * tangent[0],
        radial.y * tangent[1] - axis.y * tangent[0],
        radial.z * tangent[1] - axis.z * tangent[0],
      );
    }
  }
  return connectStrips(patch, sideCount, samples.length, true);
}

/** Returns a solid cylinder from `start` to `end`, with rounded rims. */
export function createCylinder(start, end, radius, fillet = 1.5) {
  const length = getDistance(start, end);
  const direction = end.map((value, axis) => value - start[axis]);
  return createLathe(start, direction, [
    [0, 0],
    [radius, 0, fillet],
    [radius, length, fillet],
    [0, length],
  ]);
}

/** Returns an open-ended tube along `points`, bent over `bend` millimetres either side of each corner. */
export function createTube(points, radius, bend = 0) {
  const fillets = points.map((_, index) =>
    index === 0 || index === points.length - 1 ? 0 : bend,
  );
  const samples = sampleFilletedPolyline(points, fillets, TUBE_MAX_EDGE_MM);
  const sideCount = getSideCount(radius);
  const patch = createPatch();
  const axis = new Vector3(...samples[0].tangent);
  const u = getPerpendicular(axis);
  const v = new Vector3();
  for (const {point, tangent} of samples) {
    u.projectOnPlane(axis.fromArray(tangent)).normalize();
    v.crossVectors(axis, u);
    for (let side = 0; side <= sideCount; side++) {
      const cos = Math.cos((side / sideCount) * 2 * Math.PI);
      const sin = Math.sin((side / sideCount) * 2 * Math.PI);
      const x = u.x * cos + v.x * sin;
      const y = u.y * cos + v.y * sin;
      const z = u.z * cos + v.z * sin;
      addVertex(
        patch,
        point[0] + x * radius,
        point[1] + y * radius,
        point[2] + z * radius,
        x,
        y,
        z,
      );
    }
  }
  return connectStrips(patch, samples.length, sideCount + 1, false);
}
