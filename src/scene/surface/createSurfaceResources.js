import {
  DataTexture,
  FloatType,
  LinearFilter,
  LinearMipmapLinearFilter,
  MathUtils,
  RGBAFormat,
  RepeatWrapping,
  TextureLoader,
  WebGLArrayRenderTarget,
} from 'three';
import {createFullScreenPass} from './fullScreenPass';
import {COLUMN_COUNT, NO_LAYER, packMaterialTable} from './materialTable';

const NOISE_SIZE = 64;
const NOISE_SEED = 7;
const MAX_LAYER_SIZE = 1024;

/** Beyond this many layers, each is smaller, so that their memory stays the same. */
const FULL_SIZE_LAYER_COUNT = 4;

const COPY_SHADER = /* glsl */ `
  uniform sampler2D image;
  in vec2 screenUv;
  out vec4 colour;
  void main() {
    colour = vec4(texture(image, screenUv).rgb, 1.0);
  }`;

function createNoiseTexture() {
  MathUtils.seededRandom(NOISE_SEED);
  const bytes = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4).map(
    () => MathUtils.seededRandom() * 256,
  );
  const texture = new DataTexture(bytes, NOISE_SIZE, NOISE_SIZE);
  texture.setValues({
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    magFilter: LinearFilter,
    minFilter: LinearFilter,
  });
  texture.needsUpdate = true;
  return texture;
}

/** A source is a bundled asset or `{uri}`; TextureLoader takes either address. */
function getAddress(source) {
  return source.uri ?? source;
}

/** Returns the distinct image addresses that `materials` use. */
export function getTextureAddresses(materials) {
  const sources = materials
    .map(material => material.pattern.texture?.source)
    .filter(Boolean);
  return [...new Set(sources.map(getAddress))];
}

function createLayerTarget(layerCount) {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_LAYER_COUNT / layerCount));
  const size =
    layerCount === 0 ? 1 : 4 * Math.floor((MAX_LAYER_SIZE * scale) / 4);
  return new WebGLArrayRenderTarget(size, size, Math.max(1, layerCount), {
    depthBuffer: false,
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
    magFilter: LinearFilter,
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
  });
}

/** Resolves to null for an unreadable image, whose material then keeps its flat colour. */
function loadImage(address) {
  return new TextureLoader().loadAsync(address).catch(() => null);
}

/** Copies each image into the layer of the same index. Only the last copy builds the mipmaps. */
function copyImages(renderer, target, images) {
  const uniforms = {image: {value: null}};
  const pass = createFullScreenPass(COPY_SHADER, uniforms);
  const previousTarget = renderer.getRenderTarget();
  const lastImage = images.filter(Boolean).pop();
  images.forEach((image, layer) => {
    if (image) {
      image.setValues({generateMipmaps: false, minFilter: LinearFilter});
      uniforms.image.value = image;
      target.texture.generateMipmaps = image === lastImage;
      renderer.setRenderTarget(target, layer);
      pass.draw(renderer);
      image.dispose();
    }
  });
  renderer.setRenderTarget(previousTarget);
  pass.dispose();
}

/**
 * Creates the uniforms of SURFACE_CHUNK for a scene description. They are usable
 * at once; textured materials show their flat colour until `loaded` resolves.
 *
 * @param {Function} [waitUntilDrawable] Resolves when GL calls are allowed.
 * @returns {{uniforms: object, loaded: Promise<void>, setMaterials: Function, dispose: Function}}
 *   `setMaterials` accepts only materials with the same getTextureAddresses.
 */
export function createSurfaceResources(
  renderer,
  description,
  waitUntilDrawable = () => {},
) {
  const addresses = getTextureAddresses(description.materials);
  const target = createLayerTarget(addresses.length);
  renderer.initRenderTarget(target);
  const uniforms = {
    materialTable: {value: null},
    surfaceTextures: {value: target.texture},
    surfaceNoise: {value: createNoiseTexture()},
  };
  let currentMaterials = description.materials;
  let loadedAddresses = [];
  let isDisposed = false;

  function setMaterials(materials) {
    const getLayer = source =>
      loadedAddresses.includes(getAddress(source))
        ? addresses.indexOf(getAddress(source))
        : NO_LAYER;
    const table = new DataTexture(
      packMaterialTable(materials, getLayer),
      COLUMN_COUNT,
      materials.length,
      RGBAFormat,
      FloatType,
    );
    table.needsUpdate = true;
    uniforms.materialTable.value?.dispose();
    uniforms.materialTable.value = table;
    currentMaterials = materials;
  }

  async function loadTextures() {
    const images = await Promise.all(addresses.map(loadImage));
    await waitUntilDrawable();
    if (!isDisposed) {
      copyImages(renderer, target, images);
      loadedAddresses = addresses.filter((_, layer) => images[layer]);
      setMaterials(currentMaterials);
    }
  }

  setMaterials(currentMaterials);
  return {
    uniforms,
    loaded: loadTextures(),
    setMaterials,
    dispose() {
      isDisposed = true;
      target.dispose();
      uniforms.materialTable.value.dispose();
      uniforms.surfaceNoise.value.dispose();
    },
  };
}
