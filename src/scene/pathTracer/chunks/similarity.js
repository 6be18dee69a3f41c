/** How far the illumination at one point can stand for that at another. */
export const SIMILARITY_CHUNK = /* glsl */ `
float getSimilarity(Point a, Point b, float texelSize) {
  vec3 offset = b.position - a.position;
  // Measured against the mean normal, which is exact on a sphere or cylinder.
  float planeDistance = abs(dot(offset, a.normal + b.normal)) * 0.5;
  float tolerance = 0.25 * texelSize + 0.02 * length(offset);
  vec3 turn = a.normal - b.normal;
  return exp2(-planeDistance / tolerance - 24.0 * dot(turn, turn));
}
`;
