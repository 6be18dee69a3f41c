/** One sample of the illumination at a point. Paths end in the cache. */
export const ILLUMINATION_CHUNK = /* glsl */ `
const int MAX_BOUNCES = 3;
const float MAX_INDIRECT_RADIANCE = 12.0;
const float MIRROR_PDF = 1e8;

struct IlluminationSample {
  vec3 illumination;
  // The change of its luminance as the normal tilts.
  vec3 gradient;
  // Where the path ended.
  Point endPoint;
};

vec3 getGradient(vec3 illumination, vec3 direction, vec3 normal) {
  return getLuminance(illumination) * direction / max(dot(direction, normal), 0.15);
}

IlluminationSample sampleIllumination(Point start) {
  IlluminationSample result = IlluminationSample(vec3(0.0), vec3(0.0), start);
  Point point = start;
  Ray ray;
  vec3 firstDirection;
  vec3 gathered = vec3(0.0);
  vec3 throughput = vec3(1.0);
  bool isMirror = false;
  bool isFinished = false;

  for (int bounce = 0; !isFinished; bounce++) {
    LightSample light = sampleLights(point.position, Lobe(point.normal, point.normal, vec3(1.0), 1.0), true);
    vec3 direct = vec3(0.0);
    if (!isMirror && light.distance > 0.0) {
      direct = light.radiance * getVisibility(Ray(point.position, light.direction), light.distance);
    }

    vec3 scattered = sampleCosineDirection(point.normal);
    ray = Ray(point.position, isMirror ? reflect(ray.direction, point.normal) : scattered);
    float paneCount;
    Hit hit = traceRay(ray, FAR, BOUNCE_RAY, paneCount);
    float pdf = isMirror ? MIRROR_PDF : dot(point.normal, ray.direction) / PI;
    vec3 emitted = intersectLights(ray, hit.distance, pdf);

    if (bounce == 0) {
      firstDirection = ray.direction;
      result.illumination = direct + emitted;
      result.gradient = getGradient(direct, light.direction, start.normal);
    } else {
      gathered += throughput * (direct + emitted);
    }

    point = getTriangle(ray, hit).point;
    Surface surface = evaluateMeanSurface(getMaterialId(hit), point.normal);
    isMirror = surface.kind == KIND_MIRROR;
    throughput *= hit.payload == 0u ? vec3(0.0) : getTotalAlbedo(surface);
    // A cell is too coarse for the light in a crevice, so short rays continue.
    isFinished = hit.payload == 0u || bounce + 1 == MAX_BOUNCES || (!isMirror && hit.distance > 0.4 * cellSize);
    result.endPoint = Point(point.position, hit.payload == 0u ? vec3(0.0) : point.normal);
  }

  gathered += throughput * lookUpIllumination(point, sample2D());
  gathered = limitColour(gathered, MAX_INDIRECT_RADIANCE);
  result.illumination += gathered;
  result.gradient += getGradient(gathered, firstDirection, start.normal);
  return result;
}
`;
