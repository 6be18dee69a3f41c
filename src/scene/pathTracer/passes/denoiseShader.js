import {SIMILARITY_CHUNK} from '../chunks/similarity';

/**
 * One level of an a-trous filter over the illumination, guided by normal,
 * position and variance (Schied et al. 2017). The first level reads moments;
 * every level writes illumination and its standard error.
 */
export const DENOISE_SHADER = /* glsl */ `
${SIMILARITY_CHUNK}
uniform usampler2D guidePoints;
uniform sampler2D noisyIllumination;
uniform int stepSize;
uniform float lightingSampleCount;
uniform vec3 cameraOrigin;
// The height of the view at a distance of one metre.
uniform float viewHeight;

out vec4 filtered;

const float ERROR_TOLERANCE = 2.5;

vec4 fetchWithVariance(ivec2 texel) {
  vec4 value = texelFetch(noisyIllumination, texel, 0);
  float luminance = getLuminance(value.rgb);
  float varianceOfMean = max(value.a - luminance * luminance, 0.0) / lightingSampleCount;
  return vec4(value.rgb, stepSize == 1 ? varianceOfMean : value.a * value.a);
}

void main() {
  ivec2 centreTexel = ivec2(gl_FragCoord.xy);
  ivec2 size = textureSize(guidePoints, 0);
  Point centrePoint = unpackPoint(texelFetch(guidePoints, centreTexel, 0));
  vec4 centre = fetchWithVariance(centreTexel);
  float texelSize = distance(centrePoint.position, cameraOrigin) * viewHeight / float(size.y);

  vec4 sum = centre;
  float totalWeight = 1.0;
  // Opposite neighbours whose differences cancel lie on a smooth gradient, and
  // share a weight however large the differences are.
  for (int pair = 0; pair < 4; pair++) {
    ivec2 offset = pair == 3 ? ivec2(0, 1) : ivec2(1, pair - 1);
    ivec2 texelA = clamp(centreTexel + offset * stepSize, ivec2(0), size - 1);
    ivec2 texelB = clamp(centreTexel - offset * stepSize, ivec2(0), size - 1);
    vec4 a = fetchWithVariance(texelA);
    vec4 b = fetchWithVariance(texelB);
    vec2 weights = vec2(
      getSimilarity(centrePoint, unpackPoint(texelFetch(guidePoints, texelA, 0)), texelSize),
      getSimilarity(centrePoint, unpackPoint(texelFetch(guidePoints, texelB, 0)), texelSize)
    );
    vec2 differences = vec2(getLuminance(a.rgb - centre.rgb), getLuminance(b.rgb - centre.rgb));
    vec2 errors = ERROR_TOLERANCE * sqrt(vec2(a.a, b.a) + centre.a) + 0.0005;
    float sharedWeight = min(weights.x, weights.y) * exp(-abs(differences.x + differences.y) / (errors.x + errors.y));
    weights = max(weights * exp(-abs(differences) / errors), sharedWeight);
    weights *= offset.x * offset.y == 0 ? 0.6 : 0.36;

    sum += vec4(a.rgb, a.a * weights.x) * weights.x + vec4(b.rgb, b.a * weights.y) * weights.y;
    totalWeight += weights.x + weights.y;
  }
  filtered = vec4(sum.rgb, sqrt(sum.a)) / totalWeight;
}
`;
