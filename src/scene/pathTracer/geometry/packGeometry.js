import {Vector3} from 'three';
import {buildBvh, MAX_COORDINATE} from './buildBvh';
import {collectQuads, QUAD_STRIDE} from './collectQuads';
import {contractBvh} from './contractBvh';

/** A leaf's payload is the quad index, then the material id, then this flag. */
export const GLASS_FLAG = 0x40000000;
export const QUAD_INDEX_BITS = 19;

const packedByDescription = new WeakMap();

function quantiseBoxes({quads, quadCount}, origin, scale) {
  const boxes = new Uint16Array(quadCount * 6);
  for (let axis = 0; axis < 3; axis++) {
    const axisOrigin = origin.getComponent(axis);
    for (let quad = 0; quad < quadCount; quad++) {
      const offset = quad * QUAD_STRIDE + axis;
      const a = quads[offset];
      const b = quads[offset + 4];
      const c = quads[offset + 8];
      const d = quads[offset + 12];
      // Truncated, then padded by one unit against rounding in the shader.
      boxes[quad * 6 + axis] = (Math.min(a, b, c, d) - axisOrigin) * scale - 1;
      boxes[quad * 6 + axis + 3] =
        (Math.max(a, b, c, d) - axisOrigin) * scale + 2;
    }
  }
  return boxes;
}

function buildPayloads({quadCount, materialIds}, materials) {
  if (quadCount > 2 ** QUAD_INDEX_BITS) {
    throw new Error(
      `quadCount must be at most ${2 ** QUAD_INDEX_BITS}, received ${quadCount}`,
    );
  }
  const materialBits = materials.map(
    ({kind}, id) =>
      (id << QUAD_INDEX_BITS) | (kind === 'glass' ? GLASS_FLAG : 0),
  );
  return new Uint32Array(quadCount).map(
    (_, quad) => materialBits[materialIds[quad]] | quad,
  );
}

/**
 * Packs a scene description's meshes as the arrays that the traversal chunk
 * reads. Yields at intervals; the result is cached for the description.
 */
export function* packGeometry(description) {
  if (!packedByDescription.has(description)) {
    const collected = yield* collectQuads(description.meshes);
    const {quads, vertices, bounds} = collected;
    const gridScale =
      MAX_COORDINATE / Math.max(...bounds.getSize(new Vector3()));
    const boxes = quantiseBoxes(collected, bounds.min, gridScale);
    yield;
    const bvh = yield* buildBvh(
      boxes,
      buildPayloads(collected, description.materials),
    );
    packedByDescription.set(description, {
      ...contractBvh(bvh),
      quads,
      vertices,
      bounds,
      gridScale,
    });
  }
  return packedByDescription.get(description);
}
