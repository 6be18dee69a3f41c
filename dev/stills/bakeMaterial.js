import {
  Box2,
  CanvasTexture,
  Matrix3,
  ShaderChunk,
  Vector2,
  Vector3,
} from 'three';
import {BYTE_FORMAT} from 'scene/pathTracer/dataTextures';
import {SURFACE_CHUNK} from 'scene/surface/surfaceChunk';

/** About half of a pixel of a 480 × 360 still. */
const TEXEL_SIZE_M = 0.002;
const MAX_SIZE_PX = 2048;
/** Emission is stored divided by this, to fit bytes. */
export const EMISSION_RANGE = 16;

const MAP_NAMES = ['map', 'roughnessMap', 'normalMap', 'emissiveMap'];

export const BAKE_SHADER = /* glsl */ `
${SURFACE_CHUNK}
${ShaderChunk.colorspace_pars_fragment}
uniform int bakedMaterialId;
uniform int mapIndex;
uniform vec2 uvOrigin;
uniform vec2 texelSize;
uniform mat3 tangentFrame;

out vec4 colour;

void main() {
  vec2 uv = uvOrigin + gl_FragCoord.xy * texelSize;
  Surface surface = evaluateSurface(bakedMaterialId, uv, tangentFrame[2], texelSize.x);
  vec3 maps[4] = vec3[](
    sRGBTransferOETF(vec4(surface.albedo, 1.0)).rgb,
    vec3(surface.roughness),
    surface.normal * tangentFrame * 0.5 + 0.5,
    sRGBTransferOETF(vec4(surface.emission / ${EMISSION_RANGE}.0, 1.0)).rgb
  );
  colour = vec4(maps[mapIndex], 1.0);
}
`;

export function getUvBounds(meshes) {
  const bounds = new Box2();
  const point = new Vector2();
  for (const {geometry} of meshes) {
    const {uv} = geometry.attributes;
    for (let index = 0; index < uv.count; index++) {
      bounds.expandByPoint(point.fromBufferAttribute(uv, index));
    }
  }
  return bounds.expandByScalar(TEXEL_SIZE_M);
}

/** The world directions of u, v and the normal on a flat, tiled mesh. */
function getTangentFrame({geometry, matrix}, {tiles}) {
  if (!tiles) {
    return new Matrix3();
  }
  const normal = new Vector3()
    .fromBufferAttribute(geometry.attributes.normal, 0)
    .transformDirection(matrix);
  return new Matrix3().fromArray([...tiles.uAxis, ...tiles.vAxis, ...normal]);
}

/** Draws a procedural material over `uvBounds`, as the maps of a MeshStandardMaterial. */
export function bakeMaterial(
  {gpu, bakePass},
  {materialId, material, mesh, uvBounds},
) {
  const extent = uvBounds.getSize(new Vector2());
  const size = extent
    .clone()
    .divideScalar(TEXEL_SIZE_M)
    .ceil()
    .clampScalar(1, MAX_SIZE_PX);
  const target = gpu.allocateTarget(size, BYTE_FORMAT);
  gpu.setUniforms({
    bakedMaterialId: materialId,
    uvOrigin: uvBounds.min,
    texelSize: extent.divide(size),
    tangentFrame: getTangentFrame(mesh, material.pattern),
  });

  function bakeMap(name) {
    gpu.setUniforms({mapIndex: MAP_NAMES.indexOf(name)});
    gpu.draw(bakePass, target);
    const pixels = new ImageData(
      new Uint8ClampedArray(gpu.readBytes(target)),
      size.width,
    );
    const canvas = new OffscreenCanvas(size.width, size.height);
    canvas.getContext('2d').putImageData(pixels, 0, 0);
    return [name, Object.assign(new CanvasTexture(canvas), {flipY: false})];
  }

  const surfaceMapNames = material.pattern.tiles
    ? MAP_NAMES.slice(0, 3)
    : ['map'];
  const maps = (
    material.kind === 'emissive' ? ['emissiveMap'] : surfaceMapNames
  ).map(bakeMap);
  target.dispose();
  return Object.fromEntries(maps);
}
