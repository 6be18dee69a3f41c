import {SIMILARITY_CHUNK} from '../chunks/similarity';
import {TRACING_CHUNKS} from '../chunks/tracing';
import {LIGHTING_SCALE} from './lightingShaders';

/**
 * One anti-aliasing sample at full resolution: the surface's colour under the
 * denoised illumination, and its traced reflections.
 */
export const SHADING_SHADER = /* glsl */ `
${TRACING_CHUNKS}
${SIMILARITY_CHUNK}
uniform usampler2D guidePoints;
uniform sampler2D denoisedIllumination;
uniform sampler2D illuminationGradients;
uniform float viewHeight;
uniform float exposure;

// The alpha channels guide the reflection filter: roughness, and a number that
// changes with the normal and the material.
layout(location = 0) out vec4 diffuse;
layout(location = 1) out vec4 specular;

const float FILTER_RADIUS = 1.0;
// Above this roughness a dielectric's reflection is as wide as the illumination.
const float MATT_ROUGHNESS = 0.58;
const float NEGLIGIBLE_HIGHLIGHT = 0.004;
// Brighter samples would leave the edges of lamps and highlights jagged.
const float MAX_SAMPLE_VALUE = 4.0;
const float MAX_DIFFUSE_VALUE = 1.8;
// A steep bump is a rounded edge within the pixel, which spreads its highlight.
const float BUMP_ROUGHENING = 0.8;

vec3 interpolateIllumination(vec2 pixel, Point point, vec3 bumpNormal, float texelSize) {
  vec2 centre = pixel / ${LIGHTING_SCALE}.0 - 0.5;
  ivec2 lastTexel = textureSize(guidePoints, 0) - 1;
  vec4 sum = vec4(0.0);
  vec3 gradient = vec3(0.0);
  // The nearest 2 x 2 texels, or 4 x 4 if those lie on other surfaces.
  for (int tap = 0; tap < 4 || (tap < 16 && sum.a < 0.1); tap++) {
    ivec2 corner = ivec2(tap, tap >> 1) & 1;
    ivec2 ring = ivec2(tap >> 2, tap >> 3) & 1;
    ivec2 texel = ivec2(floor(centre)) + corner + ring * (corner * 2 - 1);
    vec2 nearness = max(1.0 - abs(vec2(texel) - centre), 0.15);
    texel = clamp(texel, ivec2(0), lastTexel);
    Point guide = unpackPoint(texelFetch(guidePoints, texel, 0));
    // The second term prefers the closest facing when no texel is similar.
    float weight = nearness.x * nearness.y * (
      getSimilarity(point, guide, texelSize) +
      1e-4 * exp2(6.0 * dot(point.normal, guide.normal) - 6.0) * texelSize / (texelSize + distance(point.position, guide.position))
    );
    sum += vec4(texelFetch(denoisedIllumination, texel, 0).rgb, 1.0) * weight;
    gradient += texelFetch(illuminationGradients, texel, 0).xyz * weight;
  }
  float tiltGain = dot(gradient, bumpNormal - point.normal) / max(getLuminance(sum.rgb), 1e-20);
  return sum.rgb / max(sum.a, 1e-20) * clamp(1.0 + tiltGain, 0.3, 2.0);
}

vec3 traceReflection(Ray ray, float pdf, vec2 u) {
  float paneCount;
  Hit hit = traceRay(ray, FAR, BOUNCE_RAY, paneCount);
  Point point = getTriangle(ray, hit).point;
  vec3 albedo = getTotalAlbedo(evaluateMeanSurface(getMaterialId(hit), point.normal));
  vec3 reflected = hit.payload == 0u ? vec3(0.0) : albedo * lookUpIllumination(point, u);
  return intersectLights(ray, hit.distance, pdf) + reflected;
}

vec3 sampleHighlight(vec3 position, Lobe lobe) {
  LightSample light = sampleLights(position, lobe, false);
  if (getLuminance(light.radiance * exposure) > NEGLIGIBLE_HIGHLIGHT) {
    light.radiance *= getVisibility(Ray(position, light.direction), light.distance);
  }
  return light.radiance;
}

// Tilts a normal that faces away from the viewer until it no longer does.
vec3 faceViewer(vec3 normal, vec3 view) {
  return normalize(normal + view * max(0.02 - dot(normal, view), 0.0));
}

void main() {
  // All pixels share one offset, which leaves straight edges free of noise.
  startSampling(vec2(0.0), 3u);
  vec2 u = sample2D() * 2.0 - 1.0;
  startSampling(gl_FragCoord.xy, 4u);
  vec2 pixel = gl_FragCoord.xy + FILTER_RADIUS * sign(u) * (1.0 - sqrt(1.0 - abs(u)));
  CameraPath path = traceCameraPath(pixel, sample1D());
  Point point = Point(path.triangle.point.position, path.smoothNormal);
  vec3 view = -path.direction;
  float pixelSize = path.distance * viewHeight / imageSize.y;
  float footprint = 0.5 * pixelSize / sqrt(max(dot(point.normal, view), 0.05));
  Surface surface = evaluateSurface(path.materialId, getUv(path.triangle), point.normal, footprint);
  vec3 throughput = path.hasSurface ? path.throughput : vec3(0.0);

  vec3 bump = surface.normal - point.normal;
  Lobe lobe = Lobe(
    faceViewer(surface.normal, view),
    view,
    mix(vec3(DIELECTRIC_F0), surface.albedo, surface.metalness),
    clamp(surface.roughness * surface.roughness + BUMP_ROUGHENING * dot(bump, bump), 0.001, 1.0)
  );
  bool isEmissive = surface.kind == KIND_EMISSIVE;
  bool isGlossy = !isEmissive && (surface.roughness < MATT_ROUGHNESS || surface.metalness > 0.5);
  float coat = getCoatAlbedo(dot(lobe.normal, view), surface.roughness);
  vec3 albedo = surface.albedo * (1.0 - surface.metalness) * (1.0 - coat) + (isGlossy ? 0.0 : coat);
  vec3 illumination = interpolateIllumination(pixel, point, surface.normal, pixelSize * ${LIGHTING_SCALE}.0);
  vec3 colour = (isEmissive ? surface.emission : albedo * illumination) * exposure;

  vec3 reflection = vec3(0.0);
  if (isGlossy) {
    reflection = throughput * sampleHighlight(point.position, lobe);
  }
  vec3 direction = sampleLobe(lobe);
  vec3 lobeWeight = throughput * getLobeWeight(lobe, direction);
  float lobePdf = getLobePdf(lobe, direction);
  // A bumped normal can reflect into its own triangle.
  vec3 faceNormal = path.triangle.point.normal;
  direction -= faceNormal * (2.0 * min(dot(direction, faceNormal), 0.0));
  vec2 cacheJitter = sample2D();
  // Ray 0 is the surface's reflection and ray 1 the glass's.
  for (int index = isGlossy ? 0 : 1; index < (path.paneWeight > 0.0 ? 2 : 1); index++) {
    Ray ray = path.paneRay;
    if (index == 0) {
      ray = Ray(point.position, direction);
    }
    vec3 weight = index == 0 ? lobeWeight : vec3(path.paneWeight);
    reflection += weight * traceReflection(ray, index == 0 ? lobePdf : MIRROR_PDF, cacheJitter);
  }

  float surfaceKey = dot(lobe.normal, vec3(0.9, 1.7, 0.5)) + float(path.materialId & 3);
  diffuse = vec4(limitColour(throughput * colour, isEmissive ? MAX_SAMPLE_VALUE : MAX_DIFFUSE_VALUE), isGlossy ? surface.roughness : 0.0);
  specular = vec4(limitColour(reflection * exposure, MAX_SAMPLE_VALUE), surfaceKey);
  if (!isFiniteValue(dot(diffuse + specular, vec4(1.0)))) {
    discard;
  }
}
`;
