import {ROW_BITS, ROW_LENGTH} from '../dataTextures';

/** Precision, constants and helpers that every shader starts with. */
export const COMMON_CHUNK = /* glsl */ `
precision highp float;
precision highp int;
precision highp sampler2D;
precision highp usampler2D;
precision highp sampler2DArray;

const float PI = 3.14159265;
const float FAR = 1000.0;
const float RAY_OFFSET = 0.0004;

ivec2 getTexel(int index) {
  return ivec2(index & ${ROW_LENGTH - 1}, index >> ${ROW_BITS});
}

float getLuminance(vec3 colour) {
  return dot(colour, vec3(0.2126, 0.7152, 0.0722));
}

// Tests the bits, since drivers may optimise isnan away. One NaN in an average
// would spread through the filters.
bool isFiniteValue(float value) {
  return (floatBitsToUint(value) & 0x7f800000u) != 0x7f800000u;
}

vec3 limitColour(vec3 colour, float limit) {
  return colour * (limit / max(limit, max(colour.r, max(colour.g, colour.b))));
}

// An orthonormal basis whose third column is the normal (Duff et al. 2017).
mat3 getBasis(vec3 n) {
  float s = n.z >= 0.0 ? 1.0 : -1.0;
  float a = -1.0 / (s + n.z);
  float b = n.x * n.y * a;
  return mat3(
    vec3(1.0 + s * n.x * n.x * a, s * b, -s * n.x),
    vec3(b, s + n.y * n.y * a, -n.y),
    n
  );
}

// A point on a surface, stored in one RGBA32UI texel. No surface: normal 0.
struct Point {
  vec3 position;
  vec3 normal;
};

uvec4 packPoint(Point point) {
  uvec3 n = uvec3(point.normal * 511.0 + 511.5);
  return uvec4(floatBitsToUint(point.position), n.x | n.y << 10 | n.z << 20);
}

Point unpackPoint(uvec4 texel) {
  ivec3 n = ivec3(texel.w, texel.w >> 10, texel.w >> 20) & 1023;
  return Point(uintBitsToFloat(texel.xyz), vec3(n - 511) * (1.0 / 511.0));
}

bool isSurface(Point point) {
  return dot(point.normal, point.normal) > 0.5;
}
`;
