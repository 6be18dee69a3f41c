/**
 * The illumination cache: a grid over the room whose cells hold, for each of
 * six facings, the sum of the samples (rgb) and their weight (a).
 * Illumination is irradiance divided by pi: the radiance of a white surface.
 */
export const CACHE_LOOKUP_CHUNK = /* glsl */ `
uniform sampler2D illuminationCache;
uniform vec3 cacheOrigin;
uniform ivec3 cacheSize;
uniform float cellSize;

int getCacheIndex(vec3 position, vec3 normal) {
  // The uneven weights keep surfaces at 45 degrees from flipping between facings.
  vec3 size = abs(normal) * vec3(1.0, 1.1, 1.05);
  int axis = size.x > max(size.y, size.z) ? 0 : size.y > size.z ? 1 : 2;
  float component = axis == 0 ? normal.x : axis == 1 ? normal.y : normal.z;
  int facing = axis * 2 + int(component < 0.0);
  ivec3 cell = clamp(ivec3((position - cacheOrigin) / cellSize), ivec3(0), cacheSize - 1);
  return ((facing * cacheSize.z + cell.z) * cacheSize.y + cell.y) * cacheSize.x + cell.x;
}

// Adds a second cell at a random offset along the surface, which hides the grid.
vec3 lookUpIllumination(Point point, vec2 u) {
  vec3 jittered = point.position + getBasis(point.normal) * vec3((u - 0.5) * cellSize, 0.0);
  vec4 sum =
    texelFetch(illuminationCache, getTexel(getCacheIndex(jittered, point.normal)), 0) +
    texelFetch(illuminationCache, getTexel(getCacheIndex(point.position, point.normal)), 0) * 0.2;
  return sum.rgb / max(sum.a, 0.001);
}
`;
