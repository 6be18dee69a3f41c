import {LEAF_FLAG} from '../geometry/buildBvh';
import {GLASS_FLAG, QUAD_INDEX_BITS} from '../geometry/packGeometry';

/** Ray queries against the arrays of `packGeometry`. */
export const TRAVERSAL_CHUNK = /* glsl */ `
uniform usampler2D bvhNodes;
uniform sampler2D quadCorners;
uniform sampler2D vertexAttributes;
uniform int nodeCount;
uniform vec3 sceneOrigin;
uniform float gridScale;

const uint LEAF_FLAG = ${LEAF_FLAG}u;
const uint GLASS_FLAG = ${GLASS_FLAG}u;
const float EDGE_TOLERANCE = 0.00002;

struct Ray {
  vec3 origin;
  vec3 direction;
};

// payload is 0 for a miss.
struct Hit {
  float distance;
  uint payload;
};

int getMaterialId(Hit hit) {
  return int((hit.payload & (GLASS_FLAG - 1u)) >> ${QUAD_INDEX_BITS});
}

// The corners a, b, c, d of the triangles (a, b, c) and (a, d, c).
mat4 fetchQuad(uint payload) {
  ivec2 texel = getTexel(int(payload & ${2 ** QUAD_INDEX_BITS - 1}u) << 2);
  return mat4(
    texelFetch(quadCorners, texel, 0),
    texelFetch(quadCorners, texel + ivec2(1, 0), 0),
    texelFetch(quadCorners, texel + ivec2(2, 0), 0),
    texelFetch(quadCorners, texel + ivec2(3, 0), 0)
  );
}

// Moller-Trumbore on both triangles. Returns their distances, FAR for a miss,
// and the weights of the outer corner (u) and of c (v).
vec2 intersectQuad(Ray ray, mat4 quad, out vec2 u, out vec2 v) {
  vec3 ab = quad[1].xyz - quad[0].xyz;
  vec3 ac = quad[2].xyz - quad[0].xyz;
  vec3 ad = quad[3].xyz - quad[0].xyz;
  vec3 offset = ray.origin - quad[0].xyz;
  vec3 p = cross(ray.direction, ac);
  vec3 q = cross(ray.direction, offset);
  vec3 r = cross(ac, offset);
  vec2 determinants = vec2(dot(ab, p), dot(ad, p));
  vec2 scale = 1.0 / (determinants + 1e-20);
  u = dot(offset, p) * scale;
  v = vec2(dot(ab, q), dot(ad, q)) * scale;
  vec2 t = vec2(dot(ab, r), dot(ad, r)) * scale;
  vec2 margin = min(min(min(u, v), 1.0 - u - v) + EDGE_TOLERANCE, t);
  return mix(vec2(FAR), t, greaterThan(margin, vec2(0.0)));
}

// Advances node to the next leaf whose box the ray enters, and returns its
// payload, or 0 at the end of the tree.
uint findNextLeaf(inout int node, vec3 slope, vec3 intercept, float maxDistance) {
  uint payload;
  do {
    uvec4 texel = texelFetch(bvhNodes, getTexel(node), 0);
    vec3 t0 = vec3(ivec3(texel.xyz & 0xffffu)) * slope + intercept;
    vec3 t1 = vec3(ivec3(texel.xyz >> 16)) * slope + intercept;
    vec3 near = min(t0, t1);
    vec3 far = max(t0, t1);
    bool isEntered =
      max(max(near.x, near.y), max(near.z, 0.0)) <= min(min(far.x, far.y), min(far.z, maxDistance));
    int link = int(texel.w);
    node = isEntered || link < 0 ? node + 1 : link;
    payload = isEntered && link < 0 ? texel.w : 0u;
  } while (payload == 0u && node < nodeCount);
  return payload;
}

const int CAMERA_RAY = 0;
// Passes through glass, and counts the panes.
const int BOUNCE_RAY = 1;
// As BOUNCE_RAY, but stops at any opaque hit.
const int SHADOW_RAY = 2;

Hit traceRay(Ray ray, float maxDistance, int rayType, out float paneCount) {
  vec3 inverseDirection = 1.0 / mix(ray.direction, vec3(1e-8), lessThan(abs(ray.direction), vec3(1e-8)));
  vec3 slope = inverseDirection / gridScale;
  vec3 intercept = (sceneOrigin - ray.origin) * inverseDirection;
  Hit hit = Hit(maxDistance, 0u);
  paneCount = 0.0;
  int node = 0;
  do {
    uint payload = findNextLeaf(node, slope, intercept, hit.distance);
    if (payload != 0u) {
      vec2 u, v;
      vec2 distances = intersectQuad(ray, fetchQuad(payload), u, v);
      float distance = min(distances.x, distances.y);
      if (distance < hit.distance) {
        if (rayType != CAMERA_RAY && (payload & GLASS_FLAG) != 0u) {
          paneCount += 1.0;
        } else {
          hit = Hit(distance, payload);
          node = rayType == SHADOW_RAY ? nodeCount : node;
        }
      }
    }
  } while (node < nodeCount);
  return hit;
}

const float PANE_TRANSMITTANCE = 0.88;

float getVisibility(Ray ray, float distance) {
  float paneCount;
  Hit hit = traceRay(ray, distance - RAY_OFFSET, SHADOW_RAY, paneCount);
  return hit.payload == 0u ? pow(PANE_TRANSMITTANCE, paneCount) : 0.0;
}

struct Triangle {
  // Just off the surface, with the geometric normal facing the ray.
  Point point;
  ivec3 vertices;
  vec3 weights;
};

Triangle getTriangle(Ray ray, Hit hit) {
  mat4 quad = fetchQuad(hit.payload);
  vec2 u, v;
  vec2 distances = intersectQuad(ray, quad, u, v);
  bool isFirst = distances.x <= distances.y;
  vec4 outer = isFirst ? quad[1] : quad[3];
  vec2 weights = isFirst ? vec2(u.x, v.x) : vec2(u.y, v.y);
  vec3 normal = normalize(cross(outer.xyz - quad[0].xyz, quad[2].xyz - quad[0].xyz) * 1e6 + 1e-12);
  normal = faceforward(normal, ray.direction, normal);
  return Triangle(
    Point(ray.origin + ray.direction * hit.distance + normal * RAY_OFFSET, normal),
    ivec3(quad[0].w, outer.w, quad[2].w),
    vec3(1.0 - weights.x - weights.y, weights)
  );
}

vec3 interpolateAttribute(Triangle triangle, int offset) {
  ivec3 indices = triangle.vertices * 2 + offset;
  return mat3(
    texelFetch(vertexAttributes, getTexel(indices.x), 0).xyz,
    texelFetch(vertexAttributes, getTexel(indices.y), 0).xyz,
    texelFetch(vertexAttributes, getTexel(indices.z), 0).xyz
  ) * triangle.weights;
}

vec3 getSmoothNormal(Triangle triangle) {
  vec3 normal = normalize(interpolateAttribute(triangle, 0) + triangle.point.normal * 1e-6);
  return dot(normal, triangle.point.normal) < 0.0 ? -normal : normal;
}

vec2 getUv(Triangle triangle) {
  return interpolateAttribute(triangle, 1).xy;
}
`;
