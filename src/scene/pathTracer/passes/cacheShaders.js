import {TRACING_CHUNKS} from '../chunks/tracing';

/**
 * Each texel is a random walk over the room's surfaces. A step samples the
 * illumination at the walk's point and moves to where that path ended.
 */
export const WALK_SHADER = /* glsl */ `
${TRACING_CHUNKS}
uniform usampler2D walkPoints;

layout(location = 0) out uvec4 nextPoint;
layout(location = 1) out uvec4 cacheSample;

const float RESTART_PROBABILITY = 0.03;

void main() {
  startSampling(gl_FragCoord.xy, uint(sampleIndex) * 7919u + 1u);
  Point point = unpackPoint(texelFetch(walkPoints, ivec2(gl_FragCoord.xy), 0));
  // Restarting at the camera frees walks that have leaked into a closed shape.
  bool isRestart = sample1D() < RESTART_PROBABILITY || sampleIndex == 0 || !isSurface(point);
  vec3 randomNormal = normalize(vec3(sample2D(), sample1D()) - 0.49999);
  if (isRestart) {
    point = Point(cameraOrigin, randomNormal);
  }

  IlluminationSample result = sampleIllumination(point);
  vec3 illumination = limitColour(result.illumination, 100.0);
  nextPoint = packPoint(result.endPoint);
  cacheSample = uvec4(
    getCacheIndex(point.position, point.normal),
    packHalf2x16(illumination.rg),
    packHalf2x16(vec2(illumination.b, 1.0)),
    !isRestart && isFiniteValue(getLuminance(illumination))
  );
}
`;

/** Draws each walk's sample as a point on its cell, for additive blending. */
export const SCATTER_VERTEX_SHADER = /* glsl */ `
uniform usampler2D cacheSamples;
uniform vec2 cacheTextureSize;

flat out vec4 contribution;

void main() {
  int width = textureSize(cacheSamples, 0).x;
  uvec4 texel = texelFetch(cacheSamples, ivec2(gl_VertexID % width, gl_VertexID / width), 0);
  contribution = texel.w == 0u ? vec4(0.0) : vec4(unpackHalf2x16(texel.y), unpackHalf2x16(texel.z));
  vec2 centre = vec2(getTexel(int(texel.x))) + 0.5;
  gl_Position = vec4(centre / cacheTextureSize * 2.0 - 1.0, 0.0, 1.0);
  gl_PointSize = 1.0;
}
`;

export const SCATTER_SHADER = /* glsl */ `
flat in vec4 contribution;
out vec4 colour;

void main() {
  colour = contribution;
}
`;
