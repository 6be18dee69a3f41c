import {fromByteArray} from 'base64-js';
import {
  Color,
  Matrix4,
  Mesh,
  MeshStandardMaterial,
  Object3D,
  Scene,
  Vector2,
  Vector3,
} from 'three';
import {GLTFExporter} from 'three/examples/jsm/exporters/GLTFExporter.js';
import {createGpu} from 'scene/pathTracer/createGpu';
import {createSurfaceResources} from 'scene/surface/createSurfaceResources';
import {createBrowserGraphics} from '../fakes/createBrowserGraphics';
import {
  BAKE_SHADER,
  bakeMaterial,
  EMISSION_RANGE,
  getUvBounds,
} from './bakeMaterial';
import {buildScene} from './traceDesign';

function createMaterial({kind, colour, roughness, metalness}, maps) {
  return new MeshStandardMaterial({
    ...maps,
    name: kind,
    color: maps.map ? 0xffffff : new Color(...colour),
    roughness: maps.roughnessMap ? 1 : roughness,
    metalness,
    emissive: maps.emissiveMap ? 0xffffff : 0,
    emissiveIntensity: maps.emissiveMap ? EMISSION_RANGE : 1,
    transparent: kind === 'glass',
    opacity: kind === 'glass' ? 0.1 : 1,
    userData: {kind},
  });
}

function createMesh({geometry, matrix}, material, uvBounds) {
  const worldGeometry = geometry.clone().applyMatrix4(matrix);
  const {uv} = worldGeometry.attributes;
  const point = new Vector2();
  for (let index = 0; index < uv.count; index++) {
    uv.setXY(
      index,
      ...uvBounds.getParameter(point.fromBufferAttribute(uv, index), point),
    );
  }
  return new Mesh(worldGeometry, material);
}

/** glTF has no area light, so each is an empty node that shines along its -y axis. */
function createLightNode({
  shape,
  position,
  normal,
  halfU,
  halfV,
  radiance,
  beamExponent,
}) {
  const node = new Object3D();
  const xAxis = new Vector3(...halfU).normalize();
  const yAxis = new Vector3(...normal).negate();
  node.applyMatrix4(
    new Matrix4()
      .makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis))
      .setPosition(...position),
  );
  const size = [halfU, halfV].map(vector => 2 * Math.hypot(...vector));
  node.userData = {shape, size, radiance, beamExponent};
  return node;
}

/**
 * A design's scene as Base64 binary glTF, with its procedural materials baked.
 * Each material's extras name its `kind`.
 */
export async function exportScene(sceneOptions) {
  const {description, camera} = buildScene(sceneOptions);
  const graphics = createBrowserGraphics();
  const gpu = createGpu(await graphics.createContext());
  const surfaces = createSurfaceResources(gpu.renderer, description);
  await surfaces.loaded;
  Object.assign(gpu.uniforms, surfaces.uniforms);
  const baker = {gpu, bakePass: gpu.createPass(BAKE_SHADER)};

  const scene = new Scene();
  description.materials.forEach((material, materialId) => {
    const meshes = description.meshes.filter(
      mesh => mesh.materialId === materialId,
    );
    const uvBounds = getUvBounds(meshes);
    const isProcedural =
      material.kind === 'emissive' ||
      Object.values(material.pattern).some(Boolean);
    const maps = isProcedural
      ? bakeMaterial(baker, {materialId, material, mesh: meshes[0], uvBounds})
      : {};
    const standardMaterial = createMaterial(material, maps);
    scene.add(
      ...meshes.map(mesh => createMesh(mesh, standardMaterial, uvBounds)),
    );
  });
  scene.add(...description.lights.map(createLightNode));
  await graphics.destroyContext(gpu.gl);

  const bytes = await new GLTFExporter().parseAsync(scene, {binary: true});
  return {gltf: fromByteArray(new Uint8Array(bytes)), camera};
}
