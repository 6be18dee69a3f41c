/** GGX reflection with Smith masking. `alpha` is the squared roughness. */
export const REFLECTANCE_CHUNK = /* glsl */ `
const float DIELECTRIC_F0 = 0.04;

float getFresnelWeight(float cosine) {
  float x = 1.0 - clamp(cosine, 0.0, 1.0);
  return x * x * x * x * x;
}

// The share of light that a dielectric's coat reflects towards the viewer.
float getCoatAlbedo(float viewCosine, float roughness) {
  return mix(DIELECTRIC_F0, max(1.0 - roughness, DIELECTRIC_F0), getFresnelWeight(viewCosine));
}

// Both faces of a pane of glass, with the reflections between them.
float getPaneReflectance(float cosine) {
  float face = mix(DIELECTRIC_F0, 1.0, getFresnelWeight(cosine));
  return 2.0 * face / (1.0 + face);
}

// The albedo that stands for a whole surface after the first bounce.
vec3 getTotalAlbedo(Surface surface) {
  float coat = DIELECTRIC_F0 + (1.0 - surface.roughness) * 0.045;
  return mix(surface.albedo, vec3(1.0), coat * (1.0 - surface.metalness));
}

struct Lobe {
  vec3 normal;
  vec3 view;
  vec3 f0;
  float alpha;
};

float getMasking(float cosine, float alpha) {
  float c = max(cosine, 0.0);
  return 2.0 * c / (c + sqrt(mix(c * c, 1.0, alpha * alpha)));
}

// The density with which sampleLobe returns a direction.
float getLobePdf(Lobe lobe, vec3 direction) {
  float viewCosine = max(dot(lobe.normal, lobe.view), 0.001);
  vec3 tilt = cross(lobe.normal, normalize(lobe.view + direction));
  float alphaSquared = lobe.alpha * lobe.alpha;
  float spread = mix(alphaSquared, 1.0, dot(tilt, tilt));
  return alphaSquared / (PI * spread * spread) * getMasking(viewCosine, lobe.alpha) / (4.0 * viewCosine);
}

// BRDF times cosine, divided by getLobePdf.
vec3 getLobeWeight(Lobe lobe, vec3 direction) {
  float fresnel = getFresnelWeight(sqrt(max(0.5 + 0.5 * dot(lobe.view, direction), 0.0)));
  return mix(lobe.f0, vec3(1.0), fresnel) * getMasking(dot(lobe.normal, direction), lobe.alpha);
}

// Samples the visible normals (Dupuy and Benyoub 2023).
vec3 sampleLobe(Lobe lobe) {
  mat3 basis = getBasis(lobe.normal);
  vec3 stretch = vec3(lobe.alpha, lobe.alpha, 1.0);
  vec3 view = normalize(lobe.view * basis * stretch);
  vec2 u = sample2D();
  float z = (1.0 - u.x) * (1.0 + view.z) - view.z;
  vec3 cap = vec3(mapToDisc(vec2(max(1.0 - z * z, 0.0), u.y)), z);
  return reflect(-lobe.view, normalize(basis * ((cap + view) * stretch)));
}
`;
