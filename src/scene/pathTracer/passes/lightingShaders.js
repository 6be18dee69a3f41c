import {TRACING_CHUNKS} from '../chunks/tracing';

/** Illumination is computed for one point in each square of this many pixels a side. */
export const LIGHTING_SCALE = 2;

/** Finds the surface point of each lighting texel. */
export const GUIDE_SHADER = /* glsl */ `
${TRACING_CHUNKS}
out uvec4 guide;

void main() {
  CameraPath path = traceCameraPath(gl_FragCoord.xy * ${LIGHTING_SCALE}.0, 0.0);
  guide = packPoint(Point(path.triangle.point.position, path.hasSurface ? path.smoothNormal : vec3(0.0)));
}
`;

/** One sample of the illumination at each guide point. */
export const LIGHTING_SHADER = /* glsl */ `
${TRACING_CHUNKS}
uniform usampler2D guidePoints;

// Illumination and the square of its luminance.
layout(location = 0) out vec4 moments;
layout(location = 1) out vec4 gradient;

void main() {
  startSampling(gl_FragCoord.xy, 2u);
  Point point = unpackPoint(texelFetch(guidePoints, ivec2(gl_FragCoord.xy), 0));
  moments = vec4(0.0);
  gradient = vec4(0.0);
  if (isSurface(point)) {
    IlluminationSample result = sampleIllumination(Point(point.position, normalize(point.normal)));
    // The limit keeps the square within the range of a half float.
    vec3 illumination = limitColour(result.illumination, 200.0);
    float luminance = getLuminance(illumination);
    moments = vec4(illumination, luminance * luminance);
    gradient = vec4(clamp(result.gradient, -200.0, 200.0), 0.0);
  }
  if (!isFiniteValue(dot(moments + gradient, vec4(1.0)))) {
    discard;
  }
}
`;
