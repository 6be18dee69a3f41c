import {Camera, Group, Sphere} from 'three';

/** The shaders take their own view uniforms, so three's camera is unused. */
const UNUSED_CAMERA = new Camera();

/** Returns a group of `objects` that three draws in order, without culling them. */
export function createDrawList(objects) {
  objects.forEach((object, index) => {
    object.frustumCulled = false;
    object.renderOrder = index;
    // Sorting would otherwise compute the sphere from every vertex.
    object.geometry.boundingSphere = new Sphere();
  });
  return new Group().add(...objects);
}

export function drawList(renderer, list) {
  renderer.render(list, UNUSED_CAMERA);
}

export function setUniforms(uniforms, values) {
  for (const [name, value] of Object.entries(values)) {
    uniforms[name] ??= {};
    uniforms[name].value = value;
  }
}
