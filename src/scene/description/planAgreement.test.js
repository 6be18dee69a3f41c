import {Box3, Vector3} from 'three';
import {resolveDesign} from 'domain/design';
import {toLocalPoint} from 'domain/placement/frame';
import {putRecord} from 'domain/recordChanges';
import {getWallPoint} from 'domain/room/outline';
import {applyDesignEdit, undoDesignEdit} from 'store/design/actions';
import {selectDesign} from 'store/design/selectors';
import {buildDemoDesign} from '../../../dev/demo/buildDemoDesign';
import {createSignedInStore} from '../../../dev/testing/createSignedInStore';
import {EMPTY_ROOM, castRay} from '../../../dev/testing/sceneSupport';
import {buildSceneDescription} from './buildSceneDescription';
import {toPlanPoint, toScenePoint} from './coordinates';

const DOOR_ROOM = {
  ...EMPTY_ROOM,
  openings: [{type: 'door', wall: 2, offsetMm: 100}],
};

/** Casts a ray at `wall` from 700 mm inside the room. */
function castRayAtWall(description, wall, offsetMm, heightMm) {
  const origin = toScenePoint(getWallPoint(wall, offsetMm, 700), heightMm);
  const {x, y} = wall.inwardNormal;
  return castRay(description, origin.toArray(), [-x, 0, -y]);
}

/** Returns the material names along the wall of DOOR_ROOM's door. */
function getWallMaterialNames(design, offsetsMm) {
  const description = buildSceneDescription(design);
  return offsetsMm.map(
    offsetMm =>
      castRayAtWall(description, design.outline.walls[2], offsetMm, 1500)
        .material.name,
  );
}

test('a door keeps its offset from the same corner when its wall grows', () => {
  const design = buildDemoDesign(DOOR_ROOM);
  const walls = design.room.walls.map((wall, index) =>
    index % 2 === 0 ? {...wall, lengthMm: 3000} : wall,
  );
  const longerDesign = resolveDesign({
    ...design,
    room: {...design.room, walls},
  });
  expect(getWallMaterialNames(longerDesign, [20, 110, 850, 950])).toEqual([
    'paint',
    'joinery',
    'joinery',
    'paint',
  ]);
});

test('undoing a door leaves a solid wall', async () => {
  const {openings, ...doorDesign} = buildDemoDesign(DOOR_ROOM);
  const {projectId} = doorDesign;
  const {store} = await createSignedInStore({
    designs: [resolveDesign({...doorDesign, openings: []})],
  });
  const getNamesAtDoor = () =>
    getWallMaterialNames(selectDesign(store.getState(), projectId), [480]);
  const changes = [putRecord('opening', openings[0])];

  store.dispatch(applyDesignEdit({projectId, changes}));
  expect(getNamesAtDoor()).toEqual(['joinery']);
  store.dispatch(undoDesignEdit(projectId));
  expect(getNamesAtDoor()).toEqual(['paint']);
});

describe('a vanity on a 45° wall', () => {
  const design = buildDemoDesign({
    wallLengthsMm: [2000, 1414, 2000, 3000, 3000],
    wallAnglesDeg: [135, 135, 90, 90, 90],
    items: [{shapeId: 'vanityWallHung', wall: 1, offsetMm: 400}],
  });
  const [vanity] = design.items;
  const wall = design.outline.walls[1];
  const description = buildSceneDescription(design, {hasProps: false});

  const isHandle = mesh =>
    description.materials[mesh.materialId].metalness === 1;

  /** The bounds of meshes in the vanity's plan frame, in millimetres. */
  function getLocalBounds(isIncluded) {
    const bounds = new Box3();
    const vertex = new Vector3();
    const meshes = description.meshes.filter(
      mesh => mesh.isContent && isIncluded(mesh),
    );
    for (const {geometry, matrix} of meshes) {
      const {position} = geometry.attributes;
      for (let index = 0; index < position.count; index++) {
        vertex.fromBufferAttribute(position, index).applyMatrix4(matrix);
        const {x, y} = toLocalPoint(vanity.frame, toPlanPoint(vertex));
        bounds.expandByPoint(vertex.set(x, y, 0));
      }
    }
    return bounds;
  }

  test('fills its footprint in the plan, handles aside', () => {
    const {min, max} = getLocalBounds(mesh => !isHandle(mesh));
    expect([min.x, min.y, max.x, max.y]).toEqual(
      [0, 0, vanity.widthMm, vanity.depthMm].map(expectedMm =>
        expect.closeTo(expectedMm, -1),
      ),
    );
  });

  test('has its front parallel to the wall', () => {
    const {face, object} = castRayAtWall(description, wall, 450, 600);
    const normal = face.normal.transformDirection(object.matrixWorld);
    expect({x: normal.x, y: normal.z}).toEqual({
      x: expect.closeTo(-Math.SQRT1_2),
      y: expect.closeTo(Math.SQRT1_2),
    });
  });

  test('has its handles on the side away from the wall', () => {
    expect(getLocalBounds(isHandle).min.y).toBeGreaterThan(vanity.depthMm / 2);
  });
});
