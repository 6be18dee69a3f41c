/** No real surface reflects all of the light, or none, so colours map to this range. */
export const BLACK_ALBEDO = 0.016;
export const WHITE_ALBEDO = 0.9;

/**
 * The appearance of every material, as GLSL ES 3.00. The live view and the path
 * tracer both include it; createSurfaceResources supplies its uniforms, and
 * materialTable.js defines the columns that it reads.
 */
export const SURFACE_CHUNK = /* glsl */ `
uniform highp sampler2D materialTable;
uniform mediump sampler2DArray surfaceTextures;
uniform mediump sampler2D surfaceNoise;

const int KIND_OPAQUE = 0;
const int KIND_MIRROR = 1;
const int KIND_GLASS = 2;
const int KIND_EMISSIVE = 3;

const float SURFACE_NOISE_SIZE = 64.0;
// Hides the noise's square lattice.
const mat2 NOISE_ROTATION = mat2(0.83, 0.56, -0.56, 0.83);
const float TILE_EDGE_WIDTH = 0.0034;
const float TILE_EDGE_SLOPE = 0.5;
const float EDGE_WOBBLE_PER_TILT = 0.008;
const float MIN_VISIBLE_JOINT = 0.0007;
const float GROUT_OCCLUSION = 0.74;
const float GROUT_ROUGHNESS = 0.9;

struct Surface {
  int kind;
  vec3 albedo;
  float roughness;
  float metalness;
  vec3 normal;
  vec3 emission;
};

vec4 readMaterialColumn(int materialId, int column) {
  return texelFetch(materialTable, ivec2(column, materialId), 0);
}

Surface evaluateMeanSurface(int materialId, vec3 normal) {
  vec4 colour = readMaterialColumn(materialId, 0);
  vec4 finish = readMaterialColumn(materialId, 1);
  int kind = int(colour.a);
  vec3 emission = kind == KIND_EMISSIVE ? colour.rgb : vec3(0.0);
  return Surface(kind, colour.rgb - emission, finish.x, finish.y, normal, emission);
}

// Four independent channels of smooth value noise from -0.5 to 0.5.
vec4 sampleSurfaceNoise(vec2 point) {
  vec2 fraction = fract(point);
  vec2 texel = floor(point) + fraction * fraction * (3.0 - 2.0 * fraction) + 0.5;
  return textureLod(surfaceNoise, texel / SURFACE_NOISE_SIZE, 0.0) - 0.5;
}

// Returns the position in the tile's cell (x along its long side). id.z is 1
// for a herringbone tile whose long side runs along v.
vec2 locateTileCell(vec2 uv, vec2 pitch, float rowShift, bool isHerringbone, out vec3 id) {
  float band = isHerringbone ? floor((uv.x - uv.y + pitch.y) / (2.0 * pitch.x)) : 0.0;
  uv += band * vec2(-pitch.x, pitch.x);
  float row = floor(uv.y / pitch.y);
  float along = uv.x - row * (isHerringbone ? pitch.y : rowShift * pitch.x);
  float column = floor(along / pitch.x);
  if (!isHerringbone || column == 0.0) {
    id = vec3(row, band + column, 0.0);
    return vec2(along - column * pitch.x, uv.y - row * pitch.y);
  }
  float isBefore = along < 0.0 ? 1.0 : 0.0;
  uv += isBefore * vec2(pitch.x, -pitch.x);
  float stair = floor((uv.x - pitch.x) / pitch.y);
  id = vec3(stair, band - isBefore, 1.0);
  return vec2(uv.y - (stair + 1.0) * pitch.y + pitch.x, uv.x - pitch.x - stair * pitch.y);
}

// The share of a pixel, centred at position, that lies between from and to.
vec2 getBandCoverage(vec2 position, vec2 footprint, float from, float to) {
  return max(min(position + 0.5 * footprint, to) - max(position - 0.5 * footprint, from), 0.0) / footprint;
}

// Sky above a garden, as frosted glass blurs them. height runs from 0 to 1.
vec3 getFrostedView(vec2 uv, float height, float footprint) {
  vec4 broad = sampleSurfaceNoise(uv * 4.3 + uv.yx * vec2(1.7, -1.7));
  vec4 fine = sampleSurfaceNoise(uv * 12.0 + uv.yx * vec2(-6.0, 6.0));
  float grain = sampleSurfaceNoise(uv * 240.0).x * clamp(1.5 - footprint * 240.0, 0.0, 1.0);
  // Negated, because smoothstep is undefined for edges in descending order.
  float foliage = smoothstep(-0.72, -0.1, -(height + 0.45 * broad.x + 0.16 * fine.x + 0.07 * grain));
  vec3 leaves = vec3(0.37, 0.4, 0.29) * (1.0 + 0.7 * broad.y + 0.45 * fine.y);
  return mix(vec3(1.0), leaves, foliage) * (1.0 + 0.07 * grain);
}

// footprint is the size of a pixel along u and v, in metres.
Surface evaluateSurface(int materialId, vec2 uv, vec3 normal, vec2 footprint) {
  Surface surface = evaluateMeanSurface(materialId, normal);
  vec4 finish = readMaterialColumn(materialId, 1);
  vec4 relief = readMaterialColumn(materialId, 2);
  footprint = max(footprint, 1e-5);
  float meanFootprint = sqrt(footprint.x * footprint.y);
  if (relief.w > 0.0) {
    surface.emission *= getFrostedView(uv, uv.y / relief.w, meanFootprint);
    return surface;
  }

  vec3 uAxis = normal.yzx;
  vec3 vAxis = normal.zxy;
  vec2 local = uv;
  vec2 slope = vec2(0.0);
  vec4 random = vec4(0.0);
  vec4 grout = vec4(0.0);
  float groutCoverage = 0.0;
  vec4 tile = readMaterialColumn(materialId, 3);
  if (tile.x > 0.0) {
    grout = readMaterialColumn(materialId, 4);
    vec4 uColumn = readMaterialColumn(materialId, 5);
    vec4 vColumn = readMaterialColumn(materialId, 6);
    vec2 pitch = tile.xy + tile.z;
    vec3 id;
    local = locateTileCell(uv, pitch, tile.w, uColumn.w > 0.5, id) - 0.5 * pitch;
    bool isTurned = id.z > 0.5;
    uAxis = isTurned ? vColumn.xyz : uColumn.xyz;
    vAxis = isTurned ? uColumn.xyz : vColumn.xyz;
    footprint = min(isTurned ? footprint.yx : footprint, pitch);
    random = texelFetch(surfaceNoise, ivec2(id.xy + id.z * 29.0) & 63, 0) - 0.5;

    vec2 borderDistance = 0.5 * pitch - abs(local);
    // A handmade tile, which also has a large tilt, is slightly uneven along its edges.
    vec2 wobble = sin(local.yx * 47.0 + sign(local) * random.yx * 40.0) + 2.0 * sign(local) * random.wz;
    borderDistance -= (wobble + 1.0) * vColumn.w * EDGE_WOBBLE_PER_TILT;
    float halfJoint = 0.5 * max(tile.z, MIN_VISIBLE_JOINT);
    float edgeEnd = halfJoint + TILE_EDGE_WIDTH;
    vec2 joints = getBandCoverage(borderDistance, footprint, -halfJoint, halfJoint);
    groutCoverage = 1.0 - (1.0 - joints.x) * (1.0 - joints.y);
    vec2 edges = getBandCoverage(borderDistance, footprint, halfJoint, edgeEnd) -
      getBandCoverage(borderDistance, footprint, -edgeEnd, -halfJoint);
    slope = sign(local) * edges * TILE_EDGE_SLOPE + random.zw * vColumn.w;
  }

  if (finish.z >= 0.0) {
    vec4 columns = readMaterialColumn(materialId, 7);
    // A seamless texture gives each tile its own patch; a photo spans the tile.
    vec2 shift = finish.w * random.xy * 7.0 + 0.5;
    vec2 coordinates = mat2(columns.xy, columns.zw) * (finish.w * random.z > 0.0 ? -local : local) + shift;
    float texelsPerMetre = float(textureSize(surfaceTextures, 0).x) * sqrt(0.5 * dot(columns, columns));
    vec3 texel = textureLod(surfaceTextures, vec3(coordinates, finish.z), log2(meanFootprint * texelsPerMetre)).rgb;
    vec3 linearTexel = texel * (texel * (texel * 0.305306 + 0.682171) + 0.012523);
    vec3 textureAlbedo = mix(vec3(${BLACK_ALBEDO}), vec3(${WHITE_ALBEDO}), linearTexel);
    vec4 mean = readMaterialColumn(materialId, 8);
    surface.albedo *= max(1.0 + mean.a * (textureAlbedo / mean.rgb - 1.0), 0.0);
  }

  if (relief.y > 0.0) {
    vec4 noise = sampleSurfaceNoise(NOISE_ROTATION * local * relief.y + random.yx * 97.0);
    noise *= clamp(1.6 - meanFootprint * relief.y, 0.0, 1.0);
    slope += noise.xy * relief.x;
    surface.albedo *= 1.0 + noise.z * relief.z;
  }

  vec3 tileAlbedo = min(surface.albedo * (1.0 + 2.0 * random.x * grout.a), 0.94);
  surface.albedo = surface.kind == KIND_OPAQUE ? mix(tileAlbedo, grout.rgb * GROUT_OCCLUSION, groutCoverage) : surface.albedo;
  surface.roughness = mix(surface.roughness, GROUT_ROUGHNESS, groutCoverage);
  surface.normal = normalize(normal + slope.x * uAxis + slope.y * vAxis);
  return surface;
}

Surface evaluateSurface(int materialId, vec2 uv, vec3 normal, float footprint) {
  return evaluateSurface(materialId, uv, normal, vec2(footprint));
}
`;
