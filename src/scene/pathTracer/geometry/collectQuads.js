import {Box3} from 'three';
import {allocateTexels} from '../dataTextures';

/** Floats per quad: four corners of (x, y, z, vertex index). */
export const QUAD_STRIDE = 16;
/** Floats per vertex: (normal, 0) and (u, v, 0, 0). */
const VERTEX_STRIDE = 8;
const BOUNDS_MARGIN_M = 0.01;

const sumBy = (meshes, getCount) =>
  meshes.reduce((sum, mesh) => sum + getCount(mesh.geometry), 0);

/** Writes normals and texture coordinates, and returns world positions. */
function transformVertices({geometry, matrix}, vertices, firstVertex) {
  const {position, normal, uv} = geometry.attributes;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , tx, ty, tz] =
    matrix.elements;
  const localPositions = position.array;
  const localNormals = normal.array;
  const uvs = uv.array;
  const positions = new Float32Array(position.count * 3);
  for (let index = 0; index < position.count; index++) {
    const source = index * 3;
    let x = localPositions[source];
    let y = localPositions[source + 1];
    let z = localPositions[source + 2];
    positions[source] = xx * x + yx * y + zx * z + tx;
    positions[source + 1] = xy * x + yy * y + zy * z + ty;
    positions[source + 2] = xz * x + yz * y + zz * z + tz;
    x = localNormals[source];
    y = localNormals[source + 1];
    z = localNormals[source + 2];
    const target = (firstVertex + index) * VERTEX_STRIDE;
    vertices[target] = xx * x + yx * y + zx * z;
    vertices[target + 1] = xy * x + yy * y + zy * z;
    vertices[target + 2] = xz * x + yz * y + zz * z;
    vertices[target + 4] = uvs[index * 2];
    vertices[target + 5] = uvs[index * 2 + 1];
  }
  return positions;
}

/**
 * Calls `addQuad(a, b, c, d)` for the triangles (a, b, c) and (a, d, c).
 * Consecutive triangles with a common edge share a quad; otherwise d is b.
 */
function pairTriangles(indices, addQuad) {
  let offset = 0;
  while (offset < indices.length) {
    const a = indices[offset];
    const b = indices[offset + 1];
    const c = indices[offset + 2];
    const p = indices[offset + 3];
    const q = indices[offset + 4];
    const r = indices[offset + 5];
    const hasA = a === p || a === q || a === r;
    const hasB = b === p || b === q || b === r;
    const hasC = c === p || c === q || c === r;
    offset += 6;
    if (hasA && hasC) {
      addQuad(a, b, c, p + q + r - a - c);
    } else if (hasA && hasB) {
      addQuad(a, c, b, p + q + r - a - b);
    } else if (hasB && hasC) {
      addQuad(b, a, c, p + q + r - b - c);
    } else {
      addQuad(a, b, c, b);
      offset -= 3;
    }
  }
}

/**
 * Flattens meshes to world-space quads, which halves the BVH. Yields after
 * each mesh.
 */
export function* collectQuads(meshes) {
  const triangleCount = sumBy(meshes, geometry => geometry.index.count / 3);
  const vertexCount = sumBy(
    meshes,
    geometry => geometry.attributes.position.count,
  );
  const corners = new Float32Array(triangleCount * QUAD_STRIDE);
  const materialIds = new Uint16Array(triangleCount);
  const vertices = allocateTexels(Float32Array, vertexCount * 2);
  const bounds = new Box3();
  const meshBounds = new Box3();
  let quadCount = 0;
  let firstVertex = 0;

  for (const mesh of meshes) {
    const positions = transformVertices(mesh, vertices, firstVertex);
    const writeCorner = (target, vertex) => {
      corners[target] = positions[vertex * 3];
      corners[target + 1] = positions[vertex * 3 + 1];
      corners[target + 2] = positions[vertex * 3 + 2];
      corners[target + 3] = firstVertex + vertex;
    };
    pairTriangles(mesh.geometry.index.array, (a, b, c, d) => {
      const target = quadCount * QUAD_STRIDE;
      writeCorner(target, a);
      writeCorner(target + 4, b);
      writeCorner(target + 8, c);
      writeCorner(target + 12, d);
      materialIds[quadCount++] = mesh.materialId;
    });
    bounds.union(meshBounds.setFromArray(positions));
    firstVertex += positions.length / 3;
    yield;
  }

  const quads = allocateTexels(Float32Array, quadCount * 4);
  quads.set(corners.subarray(0, quadCount * QUAD_STRIDE));
  // The margin keeps flat scenes three-dimensional and quantised boxes in range.
  bounds.expandByScalar(BOUNDS_MARGIN_M);
  return {quads, quadCount, materialIds, vertices, bounds};
}
