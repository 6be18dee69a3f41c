export const MAX_LIGHT_COUNT = 12;
/** (position, area), (normal, beam exponent), (radiance, 1 for a disc), halfU, halfV */
export const VECTORS_PER_LIGHT = 5;

/** One-sided rectangles and discs, with multiple importance sampling. */
export const LIGHTS_CHUNK = /* glsl */ `
uniform vec4 lights[${MAX_LIGHT_COUNT * VECTORS_PER_LIGHT}];
uniform int lightCount;

struct Light {
  vec3 position;
  float area;
  vec3 normal;
  float beamExponent;
  vec3 radiance;
  bool isDisc;
  vec3 halfU;
  vec3 halfV;
};

Light getLight(int index) {
  int first = index * ${VECTORS_PER_LIGHT};
  vec4 a = lights[first], b = lights[first + 1], c = lights[first + 2];
  return Light(a.xyz, a.w, b.xyz, b.w, c.rgb, c.w > 0.0, lights[first + 3].xyz, lights[first + 4].xyz);
}

// The radiance that arrives along a direction, and the density with which
// sampling the light's area finds that direction.
vec3 evaluateLight(Light light, vec3 direction, float distance, out float pdf) {
  float cosine = -dot(direction, light.normal);
  float safeCosine = max(cosine, 0.0001);
  pdf = distance * distance / (light.area * safeCosine);
  return light.radiance * (step(0.0, cosine) * pow(safeCosine, light.beamExponent));
}

float getPowerHeuristic(float pdf, float otherPdf) {
  float ratio = min(otherPdf / max(pdf, 1e-8), 1e8);
  return 1.0 / (1.0 + ratio * ratio);
}

// The light that a ray sampled with density rayPdf meets before a distance.
vec3 intersectLights(Ray ray, float maxDistance, float rayPdf) {
  vec3 sum = vec3(0.0);
  for (int index = 0; index < lightCount; index++) {
    Light light = getLight(index);
    vec3 offset = ray.origin - light.position;
    float distance = dot(offset, light.normal) / max(-dot(ray.direction, light.normal), 1e-6);
    offset += ray.direction * distance;
    vec2 uv = abs(vec2(
      dot(offset, light.halfU) / dot(light.halfU, light.halfU),
      dot(offset, light.halfV) / dot(light.halfV, light.halfV)
    ));
    float radius = light.isDisc ? dot(uv, uv) : max(uv.x, uv.y);
    if (radius < 1.0 && distance > 0.0 && distance < maxDistance) {
      float pdf;
      vec3 radiance = evaluateLight(light, ray.direction, distance, pdf);
      sum += radiance * getPowerHeuristic(rayPdf, pdf);
    }
  }
  return sum;
}

struct LightSample {
  vec3 direction;
  float distance;
  // Reflected radiance if nothing is in the way.
  vec3 radiance;
};

// Samples every light and keeps one in proportion to its contribution, so that
// one shadow ray is enough. isDiffuse: a white Lambertian surface, not the lobe.
LightSample sampleLights(vec3 position, Lobe lobe, bool isDiffuse) {
  vec2 u = sample2D();
  vec2 squarePoint = u * 2.0 - 1.0;
  vec2 discPoint = mapToDisc(u);
  float choice = sample1D();
  LightSample chosen = LightSample(lobe.normal, 0.0, vec3(0.0));
  float totalWeight = 1e-9;
  for (int index = 0; index < lightCount; index++) {
    Light light = getLight(index);
    vec2 point = light.isDisc ? discPoint : squarePoint;
    vec3 offset = light.position + light.halfU * point.x + light.halfV * point.y - position;
    float distance = max(length(offset), 0.0001);
    vec3 direction = offset / distance;
    float pdf;
    vec3 radiance = evaluateLight(light, direction, distance, pdf);
    float lobePdf = isDiffuse ? max(dot(lobe.normal, direction), 0.0) / PI : getLobePdf(lobe, direction);
    radiance *= lobePdf / pdf * getPowerHeuristic(pdf, lobePdf);
    radiance *= isDiffuse ? vec3(1.0) : getLobeWeight(lobe, direction);

    float weight = getLuminance(radiance);
    totalWeight += weight;
    float share = min(weight / totalWeight, 0.999999);
    if (choice < share) {
      chosen = LightSample(direction, distance, radiance / weight);
      choice /= share;
    } else {
      choice = (choice - share) / (1.0 - share);
    }
  }
  chosen.radiance *= totalWeight;
  return chosen;
}
`;
