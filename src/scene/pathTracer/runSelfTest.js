import {MIX} from './createGpu';
import {BYTE_FORMAT, HALF_FORMAT, INTEGER_FORMAT} from './dataTextures';

const PIXEL = {width: 1, height: 1};
const EXPECTED_BYTES = [51, 102, 153, 204];

const WRITE_SHADER = /* glsl */ `
out uvec4 bits;

void main() {
  bits = floatBitsToUint(vec4(20.0, 40.0, 60.0, 80.0));
}
`;

const BLEND_SHADER = /* glsl */ `
uniform usampler2D testBits;
out vec4 colour;

void main() {
  colour = uintBitsToFloat(texelFetch(testBits, ivec2(0), 0));
}
`;

const READ_SHADER = /* glsl */ `
uniform sampler2D testValues;
out vec4 colour;

void main() {
  colour = texelFetch(testValues, ivec2(0), 0) / 25.0;
}
`;

/**
 * Passes a known pixel through an integer target and half-float blending,
 * which depend on the driver. Throws if it comes back changed.
 */
export function runSelfTest(gpu) {
  const bits = gpu.allocateTarget(PIXEL, INTEGER_FORMAT);
  const values = gpu.allocateTarget(PIXEL, HALF_FORMAT);
  const result = gpu.allocateTarget(PIXEL, BYTE_FORMAT);
  const blendPass = gpu.createPass(BLEND_SHADER, {...MIX, blendAlpha: 0.25});
  gpu.setUniforms({testBits: bits.texture, testValues: values.texture});
  gpu.draw(gpu.createPass(WRITE_SHADER), bits);
  gpu.draw(blendPass, values);
  gpu.draw(gpu.createPass(READ_SHADER), result);

  const bytes = gpu.readBytes(result);
  if (
    EXPECTED_BYTES.some(
      (expected, index) => Math.abs(bytes[index] - expected) > 2,
    )
  ) {
    throw new Error(
      `The self-test pixel must be ${EXPECTED_BYTES}, received ${bytes.join()}`,
    );
  }
}
