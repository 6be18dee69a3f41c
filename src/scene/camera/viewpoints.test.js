import {PerspectiveCamera} from 'three';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {toPlanPoint, toScenePoint} from '../description/coordinates';
import {createCameraController} from './createCameraController';
import {getInitialOrbitPose, getPoseCamera} from './poses';
import {
  findViewpointCameras,
  findViewpointPose,
  getViewpointIds,
} from './viewpoints';
import {getClearance} from './walking';

const CATEGORIES_BY_VIEWPOINT = {
  bath: 'bath',
  shower: 'showerTray',
  basin: 'vanity',
  wc: 'wc',
};

const SMALL_CLOAKROOM = {
  wallLengthsMm: [900, 1200, 900, 1200],
  openings: [{type: 'door', wall: 2, offsetMm: 70, swing: 'outwards'}],
  items: [{shapeId: 'wcWallHung', wall: 0, offsetMm: 270}],
};

/** Returns the larger of the point's two picture coordinates; the picture's edge is 1. */
function getPictureOffset(
  point,
  {position, target, verticalFovDeg, shiftY},
  aspect,
) {
  const camera = new PerspectiveCamera(verticalFovDeg, aspect);
  camera.position.fromArray(position);
  camera.lookAt(...target);
  camera.updateMatrixWorld();
  const {x, y, z} = point.project(camera);
  return z < 1 ? Math.max(Math.abs(x), Math.abs(y - shiftY)) : Infinity;
}

test('the whole-room view of a cloakroom faces away from its door', () => {
  expect(
    Math.sin(
      (findViewpointPose(buildDemoDesign('cloakroom'), 'room').headingDeg *
        Math.PI) /
        180,
    ),
  ).toBeLessThan(-0.5);
});

test('only the fixtures in the design have viewpoints', () => {
  expect(getViewpointIds(buildDemoDesign('cloakroom'))).toEqual([
    'room',
    'basin',
    'wc',
  ]);
});

describe.each([
  ['family', 'family'],
  ['enSuite', 'enSuite'],
  ['master', 'master'],
  ['cloakroom', 'cloakroom'],
  ['1.2 m cloakroom', SMALL_CLOAKROOM],
])('%s', (_, spec) => {
  const design = buildDemoDesign(spec);
  const viewpoints = findViewpointCameras(design);

  test('every viewpoint stands on free floor', () => {
    const clearances = viewpoints.map(({camera: {position}}) =>
      getClearance(toPlanPoint({x: position[0], z: position[2]}), design),
    );
    expect(Math.min(...clearances)).toBeGreaterThan(100);
  });

  test('every viewpoint is level, so verticals are upright', () => {
    expect(viewpoints.map(({camera}) => camera.target[1])).toEqual(
      viewpoints.map(({camera}) => camera.position[1]),
    );
  });

  test('every subject is well inside its picture', () => {
    const offsets = viewpoints.slice(1).map(({id, camera}) => {
      const item = design.items.find(
        ({category}) => category === CATEGORIES_BY_VIEWPOINT[id],
      );
      return getPictureOffset(
        toScenePoint(item.centre, item.topMm),
        camera,
        camera.aspect,
      );
    });
    expect(Math.max(...offsets)).toBeLessThan(0.85);
  });

  test.each([1.45, 0.56])(
    'the orbit starts with the whole room in a picture of aspect %f',
    aspect => {
      const camera = getPoseCamera(getInitialOrbitPose(design), design, aspect);
      const corners = design.outline.vertices.flatMap(vertex =>
        [0, design.room.ceilingHeightMm].map(heightMm =>
          toScenePoint(vertex, heightMm),
        ),
      );
      expect(
        Math.max(
          ...corners.map(corner => getPictureOffset(corner, camera, aspect)),
        ),
      ).toBeLessThan(1);
    },
  );
});

test.each([300, 20000])('an empty room %i square has a viewpoint', lengthMm => {
  const [{camera}] = findViewpointCameras(
    buildDemoDesign({wallLengthsMm: Array(4).fill(lengthMm)}),
  );
  expect(
    [...camera.position, ...camera.target, camera.shiftY].every(
      Number.isFinite,
    ),
  ).toBe(true);
});

test('the camera travels to a viewpoint over the given duration', () => {
  const design = buildDemoDesign('family');
  const pose = findViewpointPose(design, 'bath');
  const controller = createCameraController(getInitialOrbitPose(design));
  const start = controller.advance(design, 1, 0);
  const end = getPoseCamera(pose, design, 1);
  controller.setPose(pose, 400);
  const heights = [1000, 1200, 1400].map(
    nowMs => controller.advance(design, 1, nowMs).position[1],
  );
  expect(heights).toEqual([
    start.position[1],
    expect.closeTo((start.position[1] + end.position[1]) / 2),
    end.position[1],
  ]);
  expect(controller.isMoving()).toBe(false);
});
