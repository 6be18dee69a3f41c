import {fromByteArray} from 'base64-js';
import {
  CircleGeometry,
  Color,
  Matrix4,
  Mesh,
  MeshStandardMaterial,
  PlaneGeometry,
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

const DISC_SEGMENT_COUNT = 64;

function createMaterial({name, kind, colour, roughness, metalness}, maps) {
  return new MeshStandardMaterial({
    ...maps,
    name,
    color: maps.map ? 0xffffff : new Color(...colour),
    roughness: maps.roughnessMap ? 1 : roughness,
    metalness,
    // glTF has one texture for both, and the exporter cannot merge data textures.
    metalnessMap: maps.roughnessMap ?? null,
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

function createLightMesh({
  shape,
  position,
  normal,
  halfU,
  halfV,
  radiance,
  beamExponent,
}) {
  const [u, v, n] = [halfU, halfV, normal].map(
    vector => new Vector3(...vector),
  );
  // A right-handed frame keeps the front face on the lit side.
  v.multiplyScalar(Math.sign(u.clone().cross(v).dot(n)));
  const geometry =
    shape === 'disc'
      ? new CircleGeometry(1, DISC_SEGMENT_COUNT)
      : new PlaneGeometry(2, 2);
  geometry.applyMatrix4(
    new Matrix4().makeBasis(u, v, n).setPosition(...position),
  );
  return new Mesh(
    geometry,
    new MeshStandardMaterial({
      name: 'light',
      userData: {kind: 'light', radiance, beamExponent},
    }),
  );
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
  scene.add(...description.lights.map(createLightMesh));
  await graphics.destroyContext(gpu.gl);

  const bytes = await new GLTFExporter().parseAsync(scene, {binary: true});
  return {gltf: fromByteArray(new Uint8Array(bytes)), camera};
}
