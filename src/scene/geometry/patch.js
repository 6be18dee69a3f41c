import {BufferAttribute, BufferGeometry, Matrix4} from 'three';

/**
 * A patch is a piece of a model in millimetres, held in flat arrays:
 * `{positions, normals, uvs, indices}`. Front faces are counter-clockwise.
 */

export const METRES_PER_MM = 0.001;

/** The longest edge on a flat face. The live view stores lighting per vertex. */
export const MAX_EDGE_MM = 120;

const POINT_TOLERANCE_MM = 0.001;

export function createPatch() {
  return {positions: [], normals: [], uvs: [], indices: []};
}

/** Appends a vertex whose uv is an oblique projection. A zero normal, as at a cloth's corner, points up. */
export function addVertex(patch, x, y, z, nx, ny, nz) {
  const length = Math.sqrt(nx * nx + ny * ny + nz * nz);
  patch.positions.push(x, y, z);
  if (length > 0) {
    patch.normals.push(nx / length, ny / length, nz / length);
  } else {
    patch.normals.push(0, 1, 0);
  }
  patch.uvs.push(x + 0.7 * z, y + 0.7 * z);
}

/**
 * Triangulates the last `stripCount` × `stripLength` vertices. The front faces
 * point along (direction within a strip) × (direction to the next strip).
 */
export function connectStrips(patch, stripCount, stripLength, isClosed) {
  const base = patch.positions.length / 3 - stripCount * stripLength;
  const gapCount = isClosed ? stripCount : stripCount - 1;
  for (let strip = 0; strip < gapCount; strip++) {
    const first = base + strip * stripLength;
    const second = base + ((strip + 1) % stripCount) * stripLength;
    for (let i = 0; i < stripLength - 1; i++) {
      patch.indices.push(first + i, first + i + 1, second + i);
      patch.indices.push(second + i, first + i + 1, second + i + 1);
    }
  }
  return patch;
}

/** Applies an affine `matrix` to `patch` in place. A reflection keeps the faces outward. */
export function transformPatch(patch, matrix) {
  const m = matrix.elements;
  const n = new Matrix4().copy(matrix).invert().transpose().elements;
  const {positions, normals, indices} = patch;
  for (let i = 0; i < positions.length; i += 3) {
    const x = positions[i];
    const y = positions[i + 1];
    const z = positions[i + 2];
    positions[i] = m[0] * x + m[4] * y + m[8] * z + m[12];
    positions[i + 1] = m[1] * x + m[5] * y + m[9] * z + m[13];
    positions[i + 2] = m[2] * x + m[6] * y + m[10] * z + m[14];
    const nx =
      n[0] * normals[i] + n[4] * normals[i + 1] + n[8] * normals[i + 2];
    const ny =
      n[1] * normals[i] + n[5] * normals[i + 1] + n[9] * normals[i + 2];
    const nz =
      n[2] * normals[i] + n[6] * normals[i + 1] + n[10] * normals[i + 2];
    const length = Math.sqrt(nx * nx + ny * ny + nz * nz);
    normals[i] = nx / length;
    normals[i + 1] = ny / length;
    normals[i + 2] = nz / length;
  }
  if (matrix.determinant() < 0) {
    indices.reverse();
  }
  return patch;
}

function isSamePoint(positions, a, b) {
  return (
    Math.abs(positions[a] - positions[b]) < POINT_TOLERANCE_MM &&
    Math.abs(positions[a + 1] - positions[b + 1]) < POINT_TOLERANCE_MM &&
    Math.abs(positions[a + 2] - positions[b + 2]) < POINT_TOLERANCE_MM
  );
}

/** Grids collapse to a point at the centre of a cap and where two arcs meet. */
function isDegenerate({positions, indices}, offset) {
  const a = indices[offset] * 3;
  const b = indices[offset + 1] * 3;
  const c = indices[offset + 2] * 3;
  return (
    isSamePoint(positions, a, b) ||
    isSamePoint(positions, b, c) ||
    isSamePoint(positions, c, a)
  );
}

/** Merges `patches` into one indexed geometry in metres. */
export function createGeometry(patches) {
  const sumLengths = key =>
    patches.reduce((sum, patch) => sum + patch[key].length, 0);
  const positions = new Float32Array(sumLengths('positions'));
  const normals = new Float32Array(positions.length);
  const uvs = new Float32Array(sumLengths('uvs'));
  const indices = new Uint32Array(sumLengths('indices'));
  let vertexOffset = 0;
  let indexOffset = 0;
  for (const patch of patches) {
    normals.set(patch.normals, vertexOffset * 3);
    for (let i = 0; i < patch.positions.length; i++) {
      positions[vertexOffset * 3 + i] = patch.positions[i] * METRES_PER_MM;
    }
    for (let i = 0; i < patch.uvs.length; i++) {
      uvs[vertexOffset * 2 + i] = patch.uvs[i] * METRES_PER_MM;
    }
    for (let i = 0; i < patch.indices.length; i += 3) {
      if (!isDegenerate(patch, i)) {
        indices[indexOffset++] = patch.indices[i] + vertexOffset;
        indices[indexOffset++] = patch.indices[i + 1] + vertexOffset;
        indices[indexOffset++] = patch.indices[i + 2] + vertexOffset;
      }
    }
    vertexOffset += patch.positions.length / 3;
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('uv', new BufferAttribute(uvs, 2))
    .setIndex(new BufferAttribute(indices.slice(0, indexOffset), 1));
}
