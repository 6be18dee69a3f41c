/**
 * Owen-scrambled Sobol points (Burley 2020). Pixels take consecutive runs of
 * the sequence in Morton order (Ahmed and Wonka 2020), so the errors of
 * neighbours cancel in the denoiser.
 */
export const SAMPLING_CHUNK = /* glsl */ `
uniform int sampleIndex;
// log2 of the length of each pixel's run.
uniform int sampleBits;

uint reversedSampleIndex;
uint dimensionSeed;

uint reverseBits(uint x) {
  x = (x & 0x55555555u) << 1 | (x >> 1 & 0x55555555u);
  x = (x & 0x33333333u) << 2 | (x >> 2 & 0x33333333u);
  x = (x & 0x0f0f0f0fu) << 4 | (x >> 4 & 0x0f0f0f0fu);
  x = (x & 0x00ff00ffu) << 8 | (x >> 8 & 0x00ff00ffu);
  return x << 16 | x >> 16;
}

// A permutation in which each bit depends only on the bits below it.
uint scrambleBits(uint x, uint seed) {
  x ^= x * 0x3d20adeau;
  x += seed;
  x *= seed >> 16 | 1u;
  x ^= x * 0x05526c56u;
  return x ^ x * 0x53a22864u;
}

uint getNextSeed() {
  dimensionSeed = dimensionSeed * 747796405u + 2891336453u;
  return dimensionSeed ^ dimensionSeed >> 15;
}

void startSampling(vec2 pixel, uint seed) {
  uvec2 p = uvec2(pixel) & 255u;
  p = (p | p << 4) & 0x0f0fu;
  p = (p | p << 2) & 0x3333u;
  p = (p | p << 1) & 0x5555u;
  reversedSampleIndex = reverseBits((p.x | p.y << 1) << sampleBits | uint(sampleIndex));
  dimensionSeed = seed;
}

float toUnitInterval(uint bits) {
  return float(int(bits >> 8)) * (1.0 / 16777216.0);
}

float sample1D() {
  uint index = reverseBits(scrambleBits(reversedSampleIndex, getNextSeed()));
  return toUnitInterval(reverseBits(scrambleBits(index, getNextSeed())));
}

vec2 sample2D() {
  uint x = reverseBits(scrambleBits(reversedSampleIndex, getNextSeed()));
  // Sobol's second dimension: the product with Pascal's triangle modulo 2.
  uint y = x ^ (x >> 1 & 0x55555555u);
  y ^= y >> 2 & 0x33333333u;
  y ^= y >> 4 & 0x0f0f0f0fu;
  y ^= y >> 8 & 0x00ff00ffu;
  y ^= y >> 16;
  return vec2(
    toUnitInterval(reverseBits(scrambleBits(x, getNextSeed()))),
    toUnitInterval(reverseBits(scrambleBits(y, getNextSeed())))
  );
}

vec2 mapToDisc(vec2 u) {
  float angle = 2.0 * PI * u.y;
  return sqrt(u.x) * vec2(cos(angle), sin(angle));
}

vec3 sampleCosineDirection(vec3 normal) {
  vec2 u = sample2D();
  return normalize(getBasis(normal) * vec3(mapToDisc(u), sqrt(1.0 - u.x)));
}
`;
