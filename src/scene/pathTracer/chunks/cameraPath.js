/** Follows a camera ray through glass and mirrors to the surface that it shows. */
export const CAMERA_PATH_CHUNK = /* glsl */ `
uniform vec3 cameraOrigin;
// Maps (x, y, 1) in normalised device coordinates to a direction.
uniform mat3 cameraBasis;
uniform vec2 imageSize;

const int MAX_CAMERA_SEGMENTS = 8;

struct CameraPath {
  bool hasSurface;
  int materialId;
  Triangle triangle;
  vec3 smoothNormal;
  vec3 direction;
  float distance;
  vec3 throughput;
  // One of the reflections in the glass on the way, standing for all of them.
  Ray paneRay;
  float paneWeight;
};

CameraPath traceCameraPath(vec2 pixel, float paneChoice) {
  Ray ray = Ray(cameraOrigin, normalize(cameraBasis * vec3(pixel / imageSize * 2.0 - 1.0, 1.0)));
  CameraPath path;
  path.distance = 0.0;
  path.throughput = vec3(1.0);
  path.paneRay = ray;
  path.paneWeight = 0.0;
  bool isFinished = false;

  for (int segment = 1; !isFinished; segment++) {
    float paneCount;
    Hit hit = traceRay(ray, FAR, CAMERA_RAY, paneCount);
    path.hasSurface = hit.payload != 0u;
    path.materialId = getMaterialId(hit);
    path.triangle = getTriangle(ray, hit);
    path.smoothNormal = getSmoothNormal(path.triangle);
    path.direction = ray.direction;
    path.distance += hit.distance;

    Surface surface = evaluateMeanSurface(path.materialId, path.smoothNormal);
    bool isSpecular = surface.kind == KIND_GLASS || surface.kind == KIND_MIRROR;
    isFinished = !path.hasSurface || !isSpecular || segment == MAX_CAMERA_SEGMENTS;
    if (!isFinished) {
      Point point = path.triangle.point;
      Ray reflected = Ray(point.position, reflect(ray.direction, path.smoothNormal));
      if (surface.kind == KIND_GLASS) {
        float reflectance = getPaneReflectance(abs(dot(ray.direction, path.smoothNormal)));
        float weight = reflectance * getLuminance(path.throughput);
        path.paneWeight += weight;
        if (paneChoice * path.paneWeight <= weight) {
          path.paneRay = reflected;
        }
        paneChoice = fract(paneChoice * 8.0);
        path.throughput *= 1.0 - reflectance;
        ray.origin = point.position - point.normal * (2.0 * RAY_OFFSET);
      } else {
        ray = reflected;
      }
      path.throughput *= surface.albedo;
    }
  }
  return path;
}
`;
