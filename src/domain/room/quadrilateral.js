/**
 * A four-wall room is fixed by its lengths [A, B, C, D] and the diagonal from
 * the start of wall A to the end of wall B, which splits it into two triangles.
 */

/** Returns the angle between sides a and b of a triangle, by the law of cosines. */
function getTriangleAngle(a, b, opposite) {
  return (
    (Math.acos((a * a + b * b - opposite * opposite) / (2 * a * b)) * 180) /
    Math.PI
  );
}

/** Returns the diagonals that both triangles allow; min exceeds max when there is none. */
export function getDiagonalLimits([a, b, c, d]) {
  return {
    min: Math.max(Math.abs(a - b), Math.abs(c - d)) + 1,
    max: Math.min(a + b, c + d) - 1,
  };
}

/** Returns the interior angle at the end of each wall. */
export function getQuadrilateralAngles([a, b, c, d], diagonalMm) {
  return [
    getTriangleAngle(a, b, diagonalMm),
    getTriangleAngle(b, diagonalMm, a) + getTriangleAngle(c, diagonalMm, d),
    getTriangleAngle(c, d, diagonalMm),
    getTriangleAngle(d, diagonalMm, c) + getTriangleAngle(a, diagonalMm, b),
  ];
}
