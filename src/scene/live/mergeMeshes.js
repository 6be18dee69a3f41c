import {Box3, BufferAttribute, BufferGeometry, Vector3} from 'three';
import {groupParts} from './culling';
import {getCutawayBit} from './cutaway';
import {CHART_PADDING, LIGHTMAP_WIDTH, layOutCharts} from './lightmapLayout';

const ATTRIBUTE_SIZES = {
  position: 3,
  normal: 3,
  uv: 2,
  lightTexel: 2,
  materialId: 1,
  isChart: 1,
};

function createArrays(vertexCount) {
  return Object.fromEntries(
    Object.entries(ATTRIBUTE_SIZES).map(([name, size]) => [
      name,
      new Float32Array(vertexCount * size),
    ]),
  );
}

function createAttributes(arrays) {
  return Object.entries(ATTRIBUTE_SIZES).map(([name, size]) => [
    name,
    new BufferAttribute(arrays[name], size),
  ]);
}

function createIndexedGeometry(attributes, indices) {
  const geometry = new BufferGeometry().setIndex(
    new BufferAttribute(indices, 1),
  );
  attributes.forEach(([name, attribute]) =>
    geometry.setAttribute(name, attribute),
  );
  return geometry;
}

/** Copies a mesh's vertices in world space, and returns their bounds. */
function copyVertices(arrays, offset, {geometry, matrix, materialId, plane}) {
  const m = matrix.elements;
  const positions = geometry.attributes.position.array;
  const normals = geometry.attributes.normal.array;
  const {position, normal} = arrays;
  const bounds = new Box3();
  for (let axis = 0; axis < 3; axis++) {
    const [mx, my, mz, translation] = [0, 4, 8, 12].map(
      column => m[column + axis],
    );
    let min = Infinity;
    let max = -Infinity;
    for (
      let from = 0, to = offset * 3 + axis;
      from < positions.length;
      from += 3, to += 3
    ) {
      const value =
        mx * positions[from] +
        my * positions[from + 1] +
        mz * positions[from + 2] +
        translation;
      min = value < min ? value : min;
      max = value > max ? value : max;
      position[to] = value;
      normal[to] =
        mx * normals[from] + my * normals[from + 1] + mz * normals[from + 2];
    }
    bounds.min.setComponent(axis, min);
    bounds.max.setComponent(axis, max);
  }
  arrays.uv.set(geometry.attributes.uv.array, offset * 2);
  const end = offset + positions.length / 3;
  arrays.materialId.fill(materialId, offset, end);
  arrays.isChart.fill(plane ? 1 : 0, offset, end);
  return bounds;
}

function assignChartTexels(arrays, offset, count, plane, chart) {
  const point = new Vector3();
  for (let vertex = offset; vertex < offset + count; vertex++) {
    point.fromArray(arrays.position, vertex * 3).sub(plane.origin);
    arrays.lightTexel[vertex * 2] =
      chart.x + (point.dot(plane.xAxis) / plane.width) * chart.width;
    arrays.lightTexel[vertex * 2 + 1] =
      chart.y + (point.dot(plane.yAxis) / plane.height) * chart.height;
  }
}

function assignVertexTexels({lightTexel}, offset, count, firstRow) {
  for (let vertex = offset; vertex < offset + count; vertex++) {
    lightTexel[vertex * 2] = (vertex % LIGHTMAP_WIDTH) + 0.5;
    lightTexel[vertex * 2 + 1] =
      firstRow + Math.floor(vertex / LIGHTMAP_WIDTH) + 0.5;
  }
}

/** Returns a mesh's indices in the merged vertices; with `hasBackFaces` they follow again in reverse. */
function offsetIndices(source, offset, hasBackFaces) {
  const indices = new Uint32Array(source.length * (hasBackFaces ? 2 : 1));
  for (let i = 0; i < source.length; i++) {
    indices[i] = source[i] + offset;
  }
  if (hasBackFaces) {
    indices.set(indices.slice(0, source.length).reverse(), source.length);
  }
  return indices;
}

function joinIndices(entries) {
  const joined = new Uint32Array(
    entries.reduce((sum, entry) => sum + entry.indices.length, 0),
  );
  let length = 0;
  for (const {indices} of entries) {
    joined.set(indices, length);
    length += indices.length;
  }
  return joined;
}

/** One quad for each chart, including its padding. */
function createChartGeometry(charts) {
  const arrays = createArrays(charts.size * 4);
  const indices = [];
  arrays.isChart.fill(1);
  [...charts].forEach(([plane, chart], chartIndex) => {
    for (let corner = 0; corner < 4; corner++) {
      const vertex = chartIndex * 4 + corner;
      const x = corner & 1 ? chart.width + CHART_PADDING : -CHART_PADDING;
      const y = corner & 2 ? chart.height + CHART_PADDING : -CHART_PADDING;
      plane.origin
        .clone()
        .addScaledVector(plane.xAxis, (x / chart.width) * plane.width)
        .addScaledVector(plane.yAxis, (y / chart.height) * plane.height)
        .toArray(arrays.position, vertex * 3);
      plane.normal.toArray(arrays.normal, vertex * 3);
      arrays.lightTexel.set([chart.x + x, chart.y + y], vertex * 2);
    }
    indices.push(...[0, 1, 2, 2, 1, 3].map(corner => chartIndex * 4 + corner));
  });
  return createIndexedGeometry(
    createAttributes(arrays),
    new Uint32Array(indices),
  );
}

/**
 * Merges a description's meshes into a few geometries over one set of vertices,
 * so that the whole room takes a few draw calls.
 */
export function mergeMeshes({meshes, materials}, outline) {
  const {charts, rowCount} = layOutCharts([
    ...new Set(meshes.map(mesh => mesh.plane).filter(Boolean)),
  ]);
  // Planes come last: they are mostly behind the rest, so the depth test skips their pixels.
  const sortedMeshes = [
    ...meshes.filter(mesh => !mesh.plane),
    ...meshes.filter(mesh => mesh.plane),
  ];
  const arrays = createArrays(
    meshes.reduce(
      (sum, mesh) => sum + mesh.geometry.attributes.position.count,
      0,
    ),
  );
  let vertexCount = 0;
  const entries = sortedMeshes.map(mesh => {
    const offset = vertexCount;
    const {count} = mesh.geometry.attributes.position;
    vertexCount += count;
    const bounds = copyVertices(arrays, offset, mesh);
    if (mesh.plane) {
      assignChartTexels(
        arrays,
        offset,
        count,
        mesh.plane,
        charts.get(mesh.plane),
      );
    } else {
      assignVertexTexels(arrays, offset, count, rowCount);
    }
    const material = materials[mesh.materialId];
    const indices = offsetIndices(
      mesh.geometry.index.array,
      offset,
      material.kind === 'glass' || material.isTwoSided,
    );
    return {
      mesh,
      offset,
      material,
      indices,
      bounds,
      cutawayBit: getCutawayBit(mesh.wallId, outline),
    };
  });

  const attributes = createAttributes(arrays);
  const select = predicate =>
    createIndexedGeometry(attributes, joinIndices(entries.filter(predicate)));
  const isGlass = entry => entry.material.kind === 'glass';
  const isOpaque = entry => !isGlass(entry);
  const castsShadow = ({mesh, material}) =>
    !mesh.plane && material.kind !== 'glass' && material.kind !== 'emissive';
  const vertices = new BufferGeometry();
  attributes.forEach(([name, attribute]) =>
    vertices.setAttribute(name, attribute),
  );
  vertices.setDrawRange(0, entries.find(entry => entry.mesh.plane).offset);
  return {
    lightmapSize: {
      chartRowCount: rowCount,
      height: rowCount + Math.ceil(vertexCount / LIGHTMAP_WIDTH),
    },
    parts: {
      opaque: groupParts(entries.filter(isOpaque)),
      glass: groupParts(entries.filter(isGlass)),
    },
    geometries: {
      opaque: select(isOpaque),
      glass: select(isGlass),
      contents: select(entry => castsShadow(entry) && entry.mesh.isContent),
      joinery: select(entry => castsShadow(entry) && !entry.mesh.isContent),
      obstaclePlanes: select(({mesh}) => mesh.plane && mesh.isContent),
      roomPlanes: select(({mesh}) => mesh.plane && !mesh.isContent),
      charts: createChartGeometry(charts),
      vertices,
    },
  };
}
