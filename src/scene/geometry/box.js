import {MAX_EDGE_MM, connectStrips, createPatch} from './patch';

export const X_AXIS = 0;
export const Y_AXIS = 1;
export const Z_AXIS = 2;

const MAX_SEGMENT_COUNT = 18;

/** Returns the grid lines of one axis: the two ends, and the flat span between the edges. */
function getGridLines(min, max, radius, maxEdge) {
  const length = max - min - 2 * radius;
  const segmentCount = Math.min(
    MAX_SEGMENT_COUNT,
    Math.max(1, Math.ceil(length / maxEdge)),
  );
  const lines = [min];
  for (let step = 0; step <= segmentCount; step++) {
    lines.push(min + radius + (length * step) / segmentCount);
  }
  lines.push(max);
  return lines;
}

/**
 * Returns a box with rounded edges between the ranges `[min, max]` of each axis.
 *
 * @param {number} [options.grainAxis] The axis along which the texture's u runs.
 */
export function createBox(
  xRange,
  yRange,
  zRange,
  {radius = 2, grainAxis = X_AXIS, maxEdge = MAX_EDGE_MM} = {},
) {
  const ranges = [xRange, yRange, zRange];
  const edgeRadius = Math.min(
    radius,
    ...ranges.map(range => (range[1] - range[0]) * 0.49),
  );
  const lines = ranges.map(range =>
    getGridLines(range[0], range[1], edgeRadius, maxEdge),
  );
  const patch = createPatch();
  const point = [0, 0, 0];
  const normal = [0, 0, 0];

  const addProjectedVertex = (uAxis, vAxis) => {
    for (let axis = 0; axis < 3; axis++) {
      const core = Math.min(
        Math.max(point[axis], ranges[axis][0] + edgeRadius),
        ranges[axis][1] - edgeRadius,
      );
      normal[axis] = point[axis] - core;
    }
    const length = Math.hypot(normal[0], normal[1], normal[2]);
    for (let axis = 0; axis < 3; axis++) {
      patch.positions.push(
        point[axis] + normal[axis] * (edgeRadius / length - 1),
      );
      patch.normals.push(normal[axis] / length);
    }
    patch.uvs.push(point[uAxis], point[vAxis]);
  };

  for (let face = 0; face < 6; face++) {
    const axis = face >> 1;
    const side = face & 1;
    const innerAxis = (axis + 2 - side) % 3;
    const outerAxis = (axis + 1 + side) % 3;
    const isInnerAlongGrain =
      innerAxis === grainAxis ||
      (outerAxis !== grainAxis && outerAxis === Y_AXIS);
    point[axis] = ranges[axis][side];
    for (const outer of lines[outerAxis]) {
      point[outerAxis] = outer;
      for (const inner of lines[innerAxis]) {
        point[innerAxis] = inner;
        addProjectedVertex(
          isInnerAlongGrain ? innerAxis : outerAxis,
          isInnerAlongGrain ? outerAxis : innerAxis,
        );
      }
    }
    connectStrips(
      patch,
      lines[outerAxis].length,
      lines[innerAxis].length,
      false,
    );
  }
  return patch;
}

/** Returns the range of `length` centred on `centre`. */
export function getRange(length, centre = 0) {
  return [centre - length / 2, centre + length / 2];
}
