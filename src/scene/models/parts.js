import {Matrix4} from 'three';
import {transformPatch} from '../geometry/patch';

/**
 * A model builder takes `{width, depth, height}` in millimetres and returns
 * parts: lists of patches by material slot (see description/materials.js).
 * x is centred, y rises from the underside and z runs from the back to the front.
 */

export function mergeParts(...partsList) {
  const merged = {};
  for (const parts of partsList) {
    for (const [slot, patches] of Object.entries(parts)) {
      merged[slot] = [...(merged[slot] ?? []), ...patches];
    }
  }
  return merged;
}

export function transformParts(parts, matrix) {
  Object.values(parts)
    .flat()
    .forEach(patch => transformPatch(patch, matrix));
  return parts;
}

/** Turns `parts` by `angle` radians about the vertical axis, then moves their origin to `position`. */
export function moveParts(parts, position, angle = 0) {
  return transformParts(
    parts,
    new Matrix4().makeRotationY(angle).setPosition(...position),
  );
}
