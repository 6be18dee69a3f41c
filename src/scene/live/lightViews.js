/**
 * Shadows come from an atlas of depth views: one perspective view for each
 * sample point on a light, then orthographic views from all around for the
 * light that the room's surfaces reflect.
 */
import {getLightArea} from '../description/lights';

export const ATLAS_VIEWS_PER_SIDE = 8;
export const VIEW_SIZE = 320;
export const MAX_LIGHT_SAMPLE_COUNT = 20;
export const AMBIENT_VIEW_COUNT =
  ATLAS_VIEWS_PER_SIDE ** 2 - MAX_LIGHT_SAMPLE_COUNT;

const MAX_SAMPLES_PER_WINDOW = 12;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function getRectangleSamples(light, count) {
  return Array.from({length: count}, (_, index) => {
    const u = 2 * ((0.3 + index * GOLDEN_RATIO) % 1) - 1;
    const v = (2 * (index + 0.5)) / count - 1;
    return light.position.map(
      (value, axis) => value + light.halfU[axis] * u + light.halfV[axis] * v,
    );
  });
}

function padArray(values, length) {
  const array = new Float32Array(length);
  array.set(values);
  return array;
}

/** Returns the values of the light uniforms of LIGHT_VIEW_CHUNK. */
export function getLightSampleUniforms(lights) {
  const windowCount = lights.filter(
    light => light.shape === 'rectangle',
  ).length;
  const samplesPerWindow = Math.min(
    MAX_SAMPLES_PER_WINDOW,
    Math.floor(
      (MAX_LIGHT_SAMPLE_COUNT - lights.length + windowCount) / windowCount,
    ),
  );
  const samples = lights.flatMap(light => {
    const points =
      light.shape === 'rectangle'
        ? getRectangleSamples(light, samplesPerWindow)
        : [light.position];
    return points.map(point => ({
      light,
      point,
      area: getLightArea(light) / points.length,
    }));
  });
  const pack = getValues =>
    padArray(samples.flatMap(getValues), MAX_LIGHT_SAMPLE_COUNT * 4);
  return {
    lightSampleCount: samples.length,
    lightPositions: pack(({point, area}) => [...point, area]),
    lightNormals: pack(({light}) => [...light.normal, light.beamExponent]),
    lightIntensities: pack(({light, area}) => [
      ...light.radiance.map(channel => channel * area),
      0,
    ]),
  };
}

/** A Fibonacci spiral of directions over the sphere. */
export function getAmbientDirections() {
  const directions = Array.from({length: AMBIENT_VIEW_COUNT}, (_, index) => {
    const y = 1 - (2 * (index + 0.5)) / AMBIENT_VIEW_COUNT;
    const radius = Math.sqrt(1 - y * y);
    const angle = 2 * Math.PI * GOLDEN_RATIO * index;
    return [radius * Math.cos(angle), y, radius * Math.sin(angle)];
  });
  return new Float32Array(directions.flat());
}

/** Declares the views. Both functions return clip coordinates. */
export const LIGHT_VIEW_CHUNK = /* glsl */ `
const int MAX_LIGHT_SAMPLE_COUNT = ${MAX_LIGHT_SAMPLE_COUNT};
const int AMBIENT_VIEW_COUNT = ${AMBIENT_VIEW_COUNT};
const int ATLAS_VIEWS_PER_SIDE = ${ATLAS_VIEWS_PER_SIDE};
const float VIEW_SIZE = ${VIEW_SIZE}.0;
const float LIGHT_HALF_TANGENT = 2.3;
const float LIGHT_NEAR = 0.05;

uniform int lightSampleCount;
uniform vec4 lightPositions[MAX_LIGHT_SAMPLE_COUNT];
uniform vec4 lightNormals[MAX_LIGHT_SAMPLE_COUNT];
uniform vec4 lightIntensities[MAX_LIGHT_SAMPLE_COUNT];
uniform vec3 ambientDirections[AMBIENT_VIEW_COUNT];
uniform vec4 roomSphere;

// Returns offset as (right, up, distance along forward).
vec3 toViewSpace(vec3 offset, vec3 forward) {
  vec3 right = normalize(cross(forward, abs(forward.y) > 0.99 ? vec3(0.0, 0.0, 1.0) : vec3(0.0, 1.0, 0.0)));
  return vec3(dot(offset, right), dot(offset, cross(right, forward)), dot(offset, forward));
}

vec4 projectToLight(int index, vec3 position) {
  vec3 view = toViewSpace(position - lightPositions[index].xyz, lightNormals[index].xyz);
  return vec4(view.xy / LIGHT_HALF_TANGENT, view.z - 2.0 * LIGHT_NEAR, view.z);
}

vec4 projectToAmbient(int index, vec3 position) {
  return vec4(toViewSpace(position - roomSphere.xyz, -ambientDirections[index]) / roomSphere.w, 1.0);
}
`;
