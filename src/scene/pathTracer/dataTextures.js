import {
  DataTexture,
  FloatType,
  HalfFloatType,
  NearestFilter,
  RGBAFormat,
  RGBAIntegerFormat,
  UnsignedByteType,
  UnsignedIntType,
  WebGLRenderTarget,
} from 'three';

/** Arrays are stored in textures of 2 ** ROW_BITS texels a row. */
export const ROW_BITS = 10;
export const ROW_LENGTH = 2 ** ROW_BITS;

/** Render target formats that iOS supports. It has no 32-bit float target. */
export const BYTE_FORMAT = {format: RGBAFormat, type: UnsignedByteType};
export const HALF_FORMAT = {format: RGBAFormat, type: HalfFloatType};
export const INTEGER_FORMAT = {
  format: RGBAIntegerFormat,
  type: UnsignedIntType,
};
const FLOAT_FORMAT = {format: RGBAFormat, type: FloatType};

/** A typed array for `texelCount` RGBA texels, padded to whole rows. */
export function allocateTexels(ArrayType, texelCount) {
  return new ArrayType(Math.ceil(texelCount / ROW_LENGTH) * ROW_LENGTH * 4);
}

/** Wraps an array from `allocateTexels`. */
export function createArrayTexture(texels) {
  const {format, type} =
    texels instanceof Uint32Array ? INTEGER_FORMAT : FLOAT_FORMAT;
  const rowCount = texels.length / 4 / ROW_LENGTH;
  const texture = new DataTexture(texels, ROW_LENGTH, rowCount, format, type);
  texture.needsUpdate = true;
  return texture;
}

/** An unfiltered render target with `count` colour attachments and no depth. */
export function createTarget({width, height}, format, count = 1) {
  return new WebGLRenderTarget(width, height, {
    ...format,
    count,
    depthBuffer: false,
    minFilter: NearestFilter,
    magFilter: NearestFilter,
  });
}
