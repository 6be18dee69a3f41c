import {BufferAttribute, BufferGeometry, Vector3} from 'three';
import {getCutawayBit} from './cutaway';
import {CHART_PADDING, LIGHTMAP_WIDTH, layOutCharts} from './lightmapLayout';

/** `tags` holds the material id, the cutaway bit, and 1 for a vertex of a chart. */
const ATTRIBUTE_SIZES = {position: 3, normal: 3, uv: 2, lightTexel: 2, tags: 3};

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

function copyVertices(
  arrays,
  offset,
  {geometry, matrix, materialId, plane},
  cutawayBit,
) {
  const m = matrix.elements;
  const positions = geometry.attributes.position.array;
  const normals = geometry.attributes.normal.array;
  const {position, normal, tags} = arrays;
  const isChart = plane ? 1 : 0;
  arrays.uv.set(geometry.attributes.uv.array, offset * 2);
  for (
    let from = 0, to = offset * 3;
    from < positions.length;
    from += 3, to += 3
  ) {
    for (let axis = 0; axis < 3; axis++) {
      position[to + axis] =
        m[axis] * positions[from] +
        m[axis + 4] * positions[from + 1] +
        m[axis + 8] * positions[from + 2] +
        m[axis + 12];
      normal[to + axis] =
        m[axis] * normals[from] +
        m[axis + 4] * normals[from + 1] +
        m[axis + 8] * normals[from + 2];
    }
    tags[to] = materialId;
    tags[to + 1] = cutawayBit;
    tags[to + 2] = isChart;
  }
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

/** Returns the triangles of `entries`; an entry with `hasBackFaces` also gets them reversed. */
function collectIndices(entries) {
  const getCopyCount = entry => (entry.hasBackFaces ? 2 : 1);
  const indices = new Uint32Array(
    entries.reduce(
      (sum, entry) =>
        sum + entry.mesh.geometry.index.count * getCopyCount(entry),
      0,
    ),
  );
  let length = 0;
  for (const {mesh, offset, hasBackFaces} of entries) {
    const source = mesh.geometry.index.array;
    for (let i = 0; i < source.length; i++) {
      indices[length++] = source[i] + offset;
    }
    for (let i = hasBackFaces ? source.length - 1 : -1; i >= 0; i--) {
      indices[length++] = source[i] + offset;
    }
  }
  return indices;
}

/** One quad for each chart, including its padding. */
function createChartGeometry(charts) {
  const arrays = createArrays(charts.size * 4);
  const indices = [];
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
      arrays.tags[vertex * 3 + 2] = 1;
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
 * so that the whole room takes three draw calls.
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
    copyVertices(arrays, offset, mesh, getCutawayBit(mesh.wallId, outline));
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
    return {
      mesh,
      offset,
      material,
      hasBackFaces: material.kind === 'glass' || material.isTwoSided,
    };
  });

  const attributes = createAttributes(arrays);
  const select = predicate =>
    createIndexedGeometry(
      attributes,
      collectIndices(entries.filter(predicate)),
    );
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
    geometries: {
      opaque: select(
        ({mesh, material}) => material.kind !== 'glass' && !mesh.isCutFace,
      ),
      cutFaces: select(({mesh}) => mesh.isCutFace),
      glass: select(({material}) => material.kind === 'glass'),
      contents: select(entry => castsShadow(entry) && entry.mesh.isContent),
      joinery: select(entry => castsShadow(entry) && !entry.mesh.isContent),
      obstaclePlanes: select(({mesh}) => mesh.plane && mesh.isContent),
      roomPlanes: select(({mesh}) => mesh.plane && !mesh.isContent),
      charts: createChartGeometry(charts),
      vertices,
    },
  };
}
