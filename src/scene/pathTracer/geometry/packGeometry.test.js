import {
  Box3,
  BoxGeometry,
  Matrix4,
  Ray,
  SphereGeometry,
  TetrahedronGeometry,
  Vector3,
} from 'three';
import {mergeVertices} from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import {LEAF_FLAG, MAX_COORDINATE} from './buildBvh';
import {QUAD_STRIDE} from './collectQuads';
import {GLASS_FLAG, packGeometry, QUAD_INDEX_BITS} from './packGeometry';

function buildDescription(geometries, kind = 'opaque') {
  return {
    meshes: geometries.map((geometry, index) => ({
      geometry,
      matrix: new Matrix4().makeRotationY(index).setPosition(index * 0.3, 0, 0),
      materialId: 0,
    })),
    materials: [{kind}],
  };
}

function pack(description) {
  const steps = packGeometry(description);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** The leaf payloads that the shader's traversal reaches for `ray`, or all without one. */
function findPayloads({nodes, nodeCount, bounds, gridScale}, ray) {
  const payloads = [];
  for (let node = 0; node < nodeCount;) {
    const [x, y, z, link] = nodes.subarray(node * 4);
    const getCorner = shift =>
      new Vector3(...[x, y, z].map(range => (range >>> shift) & MAX_COORDINATE))
        .divideScalar(gridScale)
        .add(bounds.min);
    const isEntered =
      !ray || ray.intersectsBox(new Box3(getCorner(0), getCorner(16)));
    if (isEntered && link >= LEAF_FLAG) {
      payloads.push(link);
    }
    node = isEntered || link >= LEAF_FLAG ? node + 1 : link;
  }
  return payloads;
}

function isQuadHit({quads}, payload, ray) {
  const offset = (payload % 2 ** QUAD_INDEX_BITS) * QUAD_STRIDE;
  const [a, b, c, d] = [0, 4, 8, 12].map(corner =>
    new Vector3().fromArray(quads, offset + corner),
  );
  return [b, d].some(outer =>
    ray.intersectTriangle(a, outer, c, false, new Vector3()),
  );
}

test('traversal reaches every quad that a ray meets', () => {
  const packed = pack(
    buildDescription([
      new BoxGeometry(3, 3, 3),
      new SphereGeometry(0.5, 24, 12),
      new BoxGeometry(1, 0.1, 1, 6, 1, 6),
    ]),
  );
  const allPayloads = findPayloads(packed);
  for (let index = 0; index < 100; index++) {
    const ray = new Ray(
      new Vector3(0.1, 0.7, 0.2),
      new Vector3().setFromSphericalCoords(1, index * 0.031, index * 2.4),
    );
    const isHit = payload => isQuadHit(packed, payload, ray);
    const expectedPayloads = allPayloads.filter(isHit);
    expect(expectedPayloads).not.toEqual([]);
    expect(findPayloads(packed, ray).filter(isHit)).toEqual(expectedPayloads);
  }
});

test('the twelve triangles of a box make six leaves', () => {
  expect(
    findPayloads(pack(buildDescription([new BoxGeometry()]))),
  ).toHaveLength(6);
});

test('triangles without a common edge get a leaf each', () => {
  const separateFaces = mergeVertices(new TetrahedronGeometry());
  expect(findPayloads(pack(buildDescription([separateFaces])))).toHaveLength(4);
});

test('identical quads each keep their leaf', () => {
  const [mesh] = buildDescription([new BoxGeometry()]).meshes;
  const packed = pack({
    meshes: Array(20).fill(mesh),
    materials: [{kind: 'opaque'}],
  });
  expect(new Set(findPayloads(packed)).size).toBe(120);
});

test('leaves of glass carry the glass flag', () => {
  const payloads = findPayloads(
    pack(buildDescription([new BoxGeometry()], 'glass')),
  );
  expect(new Set(payloads.map(payload => payload & GLASS_FLAG))).toEqual(
    new Set([GLASS_FLAG]),
  );
});

test('a second capture of the same scene reuses the tree', () => {
  const description = buildDescription([new BoxGeometry()]);
  expect(pack(description)).toBe(pack(description));
});
