import fc from 'fast-check';
import {Box3, Mesh, Raycaster, Triangle, Vector3} from 'three';
import {getThumbnail} from 'assets/thumbnails';
import {FIXTURE_SHAPES} from 'domain/catalogue/fixtureShapes';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import {getShapeById} from 'domain/catalogue/shapes';
import {getItemModel} from './itemModels';

function buildModel(shapeId, overrides) {
  const shape = getShapeById(shapeId);
  return getItemModel({...shape, shape, isMirrored: false, ...overrides});
}

function getBoundsMm(
  model,
  slots = ['finish', 'ceramic', 'worktop', 'glass', 'mirror', 'paper'],
) {
  const bounds = new Box3();
  for (const {geometry} of model.filter(({slot}) => slots.includes(slot))) {
    bounds.union(
      new Box3().setFromBufferAttribute(geometry.attributes.position),
    );
  }
  return new Box3(
    bounds.min.multiplyScalar(1000),
    bounds.max.multiplyScalar(1000),
  );
}

/** Returns the height of the model's top surface over the point `x`, `z`. */
function getSurfaceHeightMm(model, x, z) {
  const raycaster = new Raycaster(
    new Vector3(x / 1000, 5, z / 1000),
    new Vector3(0, -1, 0),
  );
  return (
    raycaster.intersectObjects(model.map(({geometry}) => new Mesh(geometry)))[0]
      .point.y * 1000
  );
}

/** Returns the share of the area whose winding disagrees with its vertex normals. */
function getInvertedShare(model) {
  const [triangle, normal, vertexNormal] = [
    new Triangle(),
    new Vector3(),
    new Vector3(),
  ];
  let invertedArea = 0;
  let area = 0;
  for (const {index, attributes} of model.map(part => part.geometry)) {
    for (let i = 0; i < index.count; i += 3) {
      triangle.setFromAttributeAndIndices(
        attributes.position,
        ...index.array.subarray(i, i + 3),
      );
      area += triangle.getArea();
      if (
        triangle
          .getNormal(normal)
          .dot(
            vertexNormal.fromBufferAttribute(attributes.normal, index.getX(i)),
          ) < 0
      ) {
        invertedArea += triangle.getArea();
      }
    }
  }
  return invertedArea / area;
}

describe.each(FIXTURE_SHAPES.map(shape => [shape.id, shape]))(
  '%s',
  (shapeId, shape) => {
    test('stays within its dimensions, except for a lever that hangs below', () => {
      const allowedBounds = new Box3(
        new Vector3(-shape.widthMm / 2, -45, 0),
        new Vector3(shape.widthMm / 2, shape.heightMm, shape.depthMm),
      );
      expect(
        allowedBounds
          .expandByScalar(4)
          .containsBox(getBoundsMm(buildModel(shapeId))),
      ).toBe(true);
    });

    test.each([false, true])(
      'has outward faces when isMirrored is %s',
      isMirrored => {
        expect(
          getInvertedShare(buildModel(shapeId, {isMirrored})),
        ).toBeLessThan(0.002);
      },
    );

    test('has a thumbnail', () => {
      expect(getThumbnail(shapeId)).not.toBeNull();
    });
  },
);

test('every permitted size gives finite geometry of a bounded triangle count', () => {
  const dimension = fc.integer(NUMBER_RANGES.productDimensionMm);
  const size = fc.record({
    widthMm: dimension,
    depthMm: dimension,
    heightMm: dimension,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...FIXTURE_SHAPES),
      size,
      (shape, overrides) => {
        const geometries = buildModel(shape.id, overrides).map(
          part => part.geometry,
        );
        const values = geometries.flatMap(({attributes}) => [
          attributes.position.array,
          attributes.normal.array,
        ]);
        expect(values.every(array => array.every(Number.isFinite))).toBe(true);
        expect(
          geometries.reduce((sum, {index}) => sum + index.count / 3, 0),
        ).toBeLessThan(25000);
      },
    ),
    {seed: 7, numRuns: 150},
  );
});

test.each([
  ['bathSingleEnded', 0, 350, 400],
  ['bathFreestanding', 150, 390, 400],
  ['basinPedestal', 60, 260, 100],
  ['basinCountertop', 60, 150, 90],
  ['vanityWithBasin', 60, 260, 90],
  ['vanityDouble', -240, 260, 90],
  ['traySquare', 0, 450, 15],
])('%s is hollow', (shapeId, x, z, minDepthMm) => {
  const depthMm =
    getShapeById(shapeId).heightMm -
    getSurfaceHeightMm(buildModel(shapeId), x, z);
  expect(depthMm).toBeGreaterThan(minDepthMm);
});

test.each([700, 1000])('a bath %i deep keeps its 55 mm rim', depthMm => {
  const model = buildModel('bathSingleEnded', {depthMm});
  expect(getSurfaceHeightMm(model, 0, 32)).toBeCloseTo(510, 1);
  expect(getSurfaceHeightMm(model, 0, 62)).toBeLessThan(480);
});

test('a taller cabinet keeps the size of its handle', () => {
  const getHandleHeight = heightMm =>
    getBoundsMm(buildModel('wallCabinet', {heightMm}), ['trim']).getSize(
      new Vector3(),
    ).y;
  expect(getHandleHeight(1100)).toBeCloseTo(getHandleHeight(700), 1);
});

test('mirroring a bath moves its waste to the right end', () => {
  const getWasteX = isMirrored =>
    getBoundsMm(buildModel('bathSingleEnded', {isMirrored}), [
      'recess',
    ]).getCenter(new Vector3()).x;
  expect(getWasteX(false)).toBeLessThan(-400);
  expect(getWasteX(true)).toBeGreaterThan(400);
});

test('equal items share one model', () => {
  expect(buildModel('wcCompact')).toBe(buildModel('wcCompact'));
});
