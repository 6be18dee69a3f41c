import {SURFACE_CHUNK} from '../surface/surfaceChunk';
import {LIGHT_VIEW_CHUNK} from './lightViews';

/** Both encodings fit RGBA8, the only colour target that every tablet can render to. */
const LIGHTMAP_CHUNK = /* glsl */ `
const float LIGHTMAP_RANGE = 2.6;

// Half a step of interleaved gradient noise, which turns bands into a grain too fine to see.
float getDither() {
  return (fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5) / 255.0;
}

vec3 encodeIllumination(vec3 illumination) {
  return sqrt(illumination / LIGHTMAP_RANGE) + getDither();
}

vec4 decodeIllumination(vec4 texel) {
  return vec4(texel.rgb * texel.rgb * LIGHTMAP_RANGE, texel.a);
}
`;

const PROBE_CHUNK = /* glsl */ `
uniform mediump samplerCube probe;
uniform bool hasProbe;
uniform vec3 probePosition;
uniform vec3 roomMin;
uniform vec3 roomMax;
uniform vec3 ambientRadiance;

vec3 encodeRadiance(vec3 radiance) {
  return sqrt(radiance / (1.0 + radiance));
}

// The radiance that arrives at position from direction, taking the room as a box.
vec3 sampleRoom(vec3 position, vec3 direction, float level) {
  if (!hasProbe) {
    return ambientRadiance * (1.0 + 0.25 * direction.y);
  }
  position = clamp(position, roomMin, roomMax);
  vec3 exits = abs(mix(roomMin, roomMax, step(0.0, direction)) - position) / max(abs(direction), 1e-4);
  vec3 hit = position + direction * min(exits.x, min(exits.y, exits.z));
  vec3 texel = textureLod(probe, hit - probePosition, level).rgb;
  texel *= texel;
  return texel / max(1.0 - texel, 0.02);
}
`;

export const DEPTH_SHADERS = {
  vertexShader: /* glsl */ `
    ${LIGHT_VIEW_CHUNK}
    uniform int viewIndex;
    in vec3 position;
    void main() {
      gl_Position = viewIndex < MAX_LIGHT_SAMPLE_COUNT
        ? projectToLight(viewIndex, position)
        : projectToAmbient(viewIndex - MAX_LIGHT_SAMPLE_COUNT, position);
    }`,
  fragmentShader: /* glsl */ `
    out vec4 colour;
    void main() {
      colour = vec4(1.0);
    }`,
};

/** Writes irradiance / π, and in alpha the share of the hemisphere that no item blocks. */
export const GATHER_SHADERS = {
  vertexShader: /* glsl */ `
    uniform vec2 lightmapSize;
    in vec3 position;
    in vec3 normal;
    in vec2 lightTexel;
    in float isChart;
    out vec3 samplePosition;
    flat out vec4 sampleNormal;
    void main() {
      samplePosition = position;
      // Planes cast no shadow on themselves, so they need almost no offset.
      sampleNormal = vec4(normal, isChart > 0.5 ? 0.15 : 1.3);
      gl_PointSize = 1.0;
      gl_Position = vec4(lightTexel / lightmapSize * 2.0 - 1.0, 0.0, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    ${LIGHT_VIEW_CHUNK}
    ${LIGHTMAP_CHUNK}
    ${PROBE_CHUNK}
    const float PI = 3.14159265;
    const float BOUNCE_PROBE_LEVEL = 5.2;
    const float MAX_BOUNCE_RADIANCE = 1.1;
    const float OCCLUDER_REFLECTANCE = 0.42;
    uniform highp sampler2DShadow depthAtlas;
    in vec3 samplePosition;
    flat in vec4 sampleNormal;
    out vec4 colour;

    float getVisibility(int view, vec4 clip) {
      vec3 point = clip.xyz / max(clip.w, 1e-4) * 0.5 + 0.5;
      vec2 cell = vec2(view % ATLAS_VIEWS_PER_SIDE, view / ATLAS_VIEWS_PER_SIDE);
      vec2 uv = (cell + clamp(point.xy, 1.0 / VIEW_SIZE, 1.0 - 1.0 / VIEW_SIZE)) / float(ATLAS_VIEWS_PER_SIDE);
      return textureLod(depthAtlas, vec3(uv, point.z), 0.0);
    }

    vec3 gatherDirect(vec3 position, vec3 normal, float offsetTexels) {
      vec3 irradiance = vec3(0.0);
      for (int index = 0; index < lightSampleCount; index++) {
        vec3 toLight = lightPositions[index].xyz - position;
        float lightDistance = length(toLight);
        vec3 direction = toLight / lightDistance;
        float emission = pow(max(-dot(direction, lightNormals[index].xyz), 0.0), 1.0 + lightNormals[index].w);
        float falloff = max(dot(direction, normal), 0.0) / (lightDistance * lightDistance + lightPositions[index].w);
        float texelSize = lightDistance * 2.0 * LIGHT_HALF_TANGENT / VIEW_SIZE;
        vec3 offset = (normal * offsetTexels + direction * 0.5) * texelSize;
        irradiance += lightIntensities[index].rgb * emission * falloff * getVisibility(index, projectToLight(index, position + offset));
      }
      return irradiance / PI;
    }

    vec4 gatherAmbient(vec3 position, vec3 normal, float offsetTexels) {
      float texelSize = 2.0 * roomSphere.w / VIEW_SIZE;
      // Items are far from the ceiling, where so few views would give them separate shadows.
      float ceilingWeight = smoothstep(roomMax.y - 0.5, roomMax.y, position.y);
      vec4 sum = vec4(0.0);
      float totalWeight = 1e-6;
      for (int index = 0; index < AMBIENT_VIEW_COUNT; index++) {
        vec3 direction = ambientDirections[index];
        float weight = dot(direction, normal);
        if (weight > 0.0) {
          vec3 offset = (normal * offsetTexels + direction * 0.5) * texelSize;
          float visibility = getVisibility(MAX_LIGHT_SAMPLE_COUNT + index, projectToAmbient(index, position + offset));
          visibility = mix(visibility, 1.0, ceilingWeight);
          vec3 radiance = min(sampleRoom(position, direction, BOUNCE_PROBE_LEVEL), MAX_BOUNCE_RADIANCE);
          sum += weight * vec4(radiance * visibility, visibility);
          totalWeight += weight;
        }
      }
      vec4 mean = sum / totalWeight;
      // A blocking item reflects light too, less so where it encloses the point.
      vec3 fromItems = ambientRadiance * (1.0 - mean.a) * OCCLUDER_REFLECTANCE * (0.55 + 1.3 * mean.a);
      return vec4(mean.rgb + fromItems, mean.a);
    }

    void main() {
      vec3 normal = sampleNormal.xyz;
      vec3 position = vec3(samplePosition.x, clamp(samplePosition.y, roomMin.y, roomMax.y), samplePosition.z);
      vec4 ambient = gatherAmbient(position, normal, sampleNormal.w);
      colour = vec4(encodeIllumination(gatherDirect(position, normal, sampleNormal.w) + ambient.rgb), ambient.a);
    }`,
};

/** Blurs the charts with a tent filter, and copies the vertex texels above them. */
export const BLUR_SHADER = /* glsl */ `
  ${LIGHTMAP_CHUNK}
  uniform mediump sampler2D gathered;
  uniform vec2 lightmapSize;
  uniform float chartRowCount;
  in vec2 screenUv;
  out vec4 colour;
  void main() {
    vec2 reach = gl_FragCoord.y < chartRowCount ? 1.2 / lightmapSize : vec2(0.0);
    colour = vec4(getDither());
    for (int y = -1; y <= 1; y++) {
      for (int x = -1; x <= 1; x++) {
        float weight = float((2 - abs(x)) * (2 - abs(y))) / 16.0;
        colour += weight * textureLod(gathered, screenUv + reach * vec2(x, y), 0.0);
      }
    }
  }`;

export const ROOM_SHADERS = {
  vertexShader: /* glsl */ `
    uniform mat4 viewProjection;
    uniform mediump sampler2D lightmap;
    uniform vec2 lightmapSize;
    in vec3 position;
    in vec3 normal;
    in vec2 uv;
    in vec2 lightTexel;
    in float materialId;
    in float isChart;
    out vec3 worldPosition;
    centroid out vec3 worldNormal;
    out vec2 surfaceUv;
    centroid out vec4 lightSample;
    flat out ivec2 surfaceTags;
    void main() {
      worldPosition = position;
      worldNormal = normal;
      surfaceUv = uv;
      surfaceTags = ivec2(materialId, isChart);
      lightSample = isChart > 0.5 ? vec4(lightTexel / lightmapSize, 0.0, 0.0) : texelFetch(lightmap, ivec2(lightTexel), 0);
      gl_Position = viewProjection * vec4(position, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    #include <tonemapping_pars_fragment>
    #include <colorspace_pars_fragment>
    ${SURFACE_CHUNK}
    ${LIGHTMAP_CHUNK}
    ${PROBE_CHUNK}
    const vec3 UNBAKED_LIGHT_DIRECTION = vec3(0.09, 0.24, 0.04);
    const float MAX_PROBE_LEVEL = 6.5;
    const float PROBE_EMISSION_GAIN = 3.0;
    uniform mediump sampler2D lightmap;
    uniform bool hasLightmap;
    uniform vec3 eyePosition;
    uniform bool isProbePass;
    uniform mediump sampler2D reflection;
    uniform mat4 reflectionMatrix;
    uniform vec4 reflectionPlane;
    in vec3 worldPosition;
    centroid in vec3 worldNormal;
    in vec2 surfaceUv;
    centroid in vec4 lightSample;
    flat in ivec2 surfaceTags;
    out vec4 colour;

    void main() {
      vec3 toEye = normalize(eyePosition - worldPosition);
      vec2 footprint = vec2(length(vec2(dFdx(surfaceUv.x), dFdy(surfaceUv.x))), length(vec2(dFdx(surfaceUv.y), dFdy(surfaceUv.y))));
      Surface surface = evaluateSurface(surfaceTags.x, surfaceUv, normalize(worldNormal), footprint);
      vec4 light = decodeIllumination(surfaceTags.y == 1 ? textureLod(lightmap, lightSample.xy, 0.0) : lightSample);
      light = hasLightmap ? light : vec4(vec3(0.76 + dot(surface.normal, UNBAKED_LIGHT_DIRECTION)), 1.0);

      float smoothness = 1.0 - surface.roughness;
      float grazing = pow(1.0 - min(abs(dot(surface.normal, toEye)), 1.0), 5.0);
      vec3 normalReflectance = mix(vec3(0.04), surface.albedo, surface.metalness);
      vec3 fresnel = normalReflectance + max(vec3(smoothness * smoothness) - normalReflectance, 0.0) * grazing;
      vec3 direction = reflect(-toEye, surface.normal);
      vec3 reflected = sampleRoom(worldPosition, direction, MAX_PROBE_LEVEL * (1.0 - smoothness * smoothness));
      // Tilting the normal, as at a tile's edge, turns it towards or away from the light above.
      float relief = 1.0 + 0.5 * (surface.normal.y - normalize(worldNormal).y);
      vec3 diffuse = surface.albedo * light.rgb * relief * (1.0 - surface.metalness) * (1.0 - fresnel);
      vec3 radiance = diffuse + fresnel * reflected * min(1.0, 0.3 + light.a);
      float alpha = 1.0;
      if (surface.kind == KIND_GLASS) {
        float absorbed = 2.0 * (1.0 - surface.albedo.r);
        alpha = min(1.0, 1.6 * fresnel.g + absorbed);
        radiance = (1.6 * fresnel * reflected + absorbed * vec3(0.55, 0.95, 0.9) * ambientRadiance) / alpha;
      } else if (surface.kind == KIND_EMISSIVE) {
        radiance = surface.emission * (isProbePass ? PROBE_EMISSION_GAIN : 1.0);
      }

      colour = vec4(isProbePass ? encodeRadiance(radiance) : sRGBTransferOETF(vec4(NeutralToneMapping(radiance), 1.0)).rgb, alpha);
      if (surface.kind == KIND_MIRROR && abs(dot(reflectionPlane, vec4(worldPosition, 1.0))) < 0.004) {
        colour.rgb = textureProjLod(reflection, reflectionMatrix * vec4(worldPosition, 1.0), 0.0).rgb * sqrt(surface.albedo);
      }
    }`,
};
