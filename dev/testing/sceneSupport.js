import {DoubleSide, Mesh, MeshBasicMaterial, Raycaster, Vector3} from 'three';
import {resolveDesign} from 'domain/design';
import {buildSceneDescription} from 'scene/description/buildSceneDescription';
import {buildDemoDesign} from '../demo/buildDemoDesign';

export const EMPTY_ROOM = {wallLengthsMm: [2400, 1800, 2400, 1800]};
export const BACK = [0, 0, -1];
export const DOWN = [0, -1, 0];

export function describeRoom(spec, options) {
  return buildSceneDescription(
    buildDemoDesign({...EMPTY_ROOM, ...spec}),
    options,
  );
}

/** Returns the nearest intersection, with its `material`, or undefined. */
export function castRay({meshes, materials}, origin, direction) {
  const objects = meshes.map(({geometry, matrix, materialId}) => {
    const object = new Mesh(
      geometry,
      new MeshBasicMaterial({side: DoubleSide}),
    );
    object.matrixWorld.copy(matrix);
    object.userData = materials[materialId];
    return object;
  });
  const [hit] = new Raycaster(
    new Vector3(...origin),
    new Vector3(...direction).normalize(),
  ).intersectObjects(objects);
  return hit && {...hit, material: hit.object.userData};
}

export function withProductFields(design, productId, fields) {
  return resolveDesign({
    ...design,
    productsById: {
      ...design.productsById,
      [productId]: {...design.productsById[productId], ...fields},
    },
  });
}
