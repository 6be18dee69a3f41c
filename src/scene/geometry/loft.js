import {MAX_EDGE_MM, addVertex, connectStrips, createPatch} from './patch';
import {getSpanSegmentCounts, traceFilletedPolyline} from './polyline';

/**
 * A section is a horizontal rounded rectangle:
 * `{left, right, back, front, y, radius, fillet}`.
 *
 * `radius` is a number, or one value for each corner in the order front right,
 * front left, back left, back right. A corner's value can be `[alongX, alongZ]`
 * for an elliptical corner. `fillet` rounds the profile at this section.
 */

const CORNER_SIGNS = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
];

const MIN_RADIUS_MM = 0.2;

function getCornerRadii({radius}) {
  const corners = Array.isArray(radius)
    ? radius
    : [radius, radius, radius, radius];
  return corners.map(corner =>
    Array.isArray(corner) ? corner : [corner, corner],
  );
}

/** Returns the corner radii of `section`, reduced where they would not fit. */
function fitCornerRadii(section) {
  const radii = getCornerRadii(section).map(pair =>
    pair.map(value => Math.max(value, MIN_RADIUS_MM)),
  );
  const getScale = (length, axis, a, b, c, d) =>
    Math.min(
      1,
      length / (radii[a][axis] + radii[b][axis]),
      length / (radii[c][axis] + radii[d][axis]),
    );
  const scaleX = getScale(section.right - section.left, 0, 0, 1, 2, 3);
  const scaleZ = getScale(section.front - section.back, 1, 1, 2, 3, 0);
  return radii.map(pair => [pair[0] * scaleX, pair[1] * scaleZ]);
}

/** Returns the outline of `section` as `[x, y, z, tangentX, tangentZ]` entries. */
function traceSection(section, cornerSegmentCounts, sideSegmentCounts) {
  const corners = fitCornerRadii(section).map((radii, corner) => {
    const signs = CORNER_SIGNS[corner];
    const centreX =
      signs[0] > 0 ? section.right - radii[0] : section.left + radii[0];
    const centreZ =
      signs[1] > 0 ? section.front - radii[1] : section.back + radii[1];
    const points = [];
    for (let step = 0; step <= cornerSegmentCounts[corner]; step++) {
      const angle =
        ((corner + step / cornerSegmentCounts[corner]) * Math.PI) / 2;
      const cos = Math.cos(angle);
      const sin = Math.sin(angle);
      points.push([
        centreX + radii[0] * cos,
        section.y,
        centreZ + radii[1] * sin,
        -radii[0] * sin,
        radii[1] * cos,
      ]);
    }
    return points;
  });
  return corners.flatMap((points, corner) => {
    const start = points[points.length - 1];
    const end = corners[(corner + 1) % 4][0];
    const segmentCount = sideSegmentCounts[corner % 2];
    for (let step = 1; step < segmentCount; step++) {
      const t = step / segmentCount;
      points.push([
        start[0] + (end[0] - start[0]) * t,
        section.y,
        start[2] + (end[2] - start[2]) * t,
        start[3],
        start[4],
      ]);
    }
    return points;
  });
}

function getCornerSegmentCounts(sections) {
  const radii = sections.map(fitCornerRadii);
  return CORNER_SIGNS.map((_, corner) => {
    const largestRadius = Math.max(
      ...radii.flatMap(corners => corners[corner]),
    );
    return Math.min(
      14,
      Math.max(2, Math.round(Math.sqrt(largestRadius) * 0.75)),
    );
  });
}

function getSideSegmentCounts(sections, maxEdge) {
  const straightLengths = sections.map(section => {
    const radii = fitCornerRadii(section);
    const getSmallest = axis => Math.min(...radii.map(pair => pair[axis]));
    return [
      section.right - section.left - 2 * getSmallest(0),
      section.front - section.back - 2 * getSmallest(1),
    ];
  });
  return [0, 1].map(axis =>
    Math.ceil(
      Math.max(...straightLengths.map(lengths => lengths[axis])) / maxEdge,
    ),
  );
}

/**
 * Skins `sections`. List them up the outside of the solid, across its top and
 * down into its hollow, so that the faces point out of the material.
 */
export function createLoft(sections, maxEdge = MAX_EDGE_MM) {
  const cornerSegmentCounts = getCornerSegmentCounts(sections);
  const sideSegmentCounts = getSideSegmentCounts(sections, maxEdge);
  const outlines = sections.map(section =>
    traceSection(section, cornerSegmentCounts, sideSegmentCounts),
  );
  const fillets = sections.map((section, index) =>
    index === 0 || index === sections.length - 1 ? 0 : (section.fillet ?? 0),
  );
  const getProfile = column => outlines.map(outline => outline[column]);
  const spanSegmentCounts = getSpanSegmentCounts(
    getProfile(cornerSegmentCounts[0]),
    fillets,
  );

  const patch = createPatch();
  const columnCount = outlines[0].length;
  for (let column = 0; column < columnCount; column++) {
    const profile = getProfile(column);
    traceFilletedPolyline(
      profile,
      fillets,
      spanSegmentCounts,
      (x, y, z, tx, ty, tz, index) => {
        const aroundX = profile[index][3];
        const aroundZ = profile[index][4];
        addVertex(
          patch,
          x,
          y,
          z,
          ty * aroundZ,
          tz * aroundX - tx * aroundZ,
          -ty * aroundX,
        );
      },
    );
  }
  return connectStrips(
    patch,
    columnCount,
    patch.positions.length / 3 / columnCount,
    true,
  );
}

/** Returns a section `width` wide, centred on x = 0, from the wall to `depth`. */
export function createSection(width, depth, radius) {
  return {
    left: -width / 2,
    right: width / 2,
    back: 0,
    front: depth,
    y: 0,
    radius,
  };
}

/** Returns `section` moved inwards by `distance`, with concentric corners. */
export function insetSection(section, distance, overrides) {
  return {
    left: section.left + distance,
    right: section.right - distance,
    back: section.back + distance,
    front: section.front - distance,
    y: section.y,
    radius: getCornerRadii(section).map(pair =>
      pair.map(value => Math.max(value - distance, value / 4)),
    ),
    ...overrides,
  };
}

/** Closes the end of a loft at one point. */
export function createPointSection(point) {
  // A radius of 0 would leave the tangents undefined.
  return createCircleSection(point, 1e-4);
}

export function createCircleSection([x, y, z], radius) {
  return {
    left: x - radius,
    right: x + radius,
    back: z - radius,
    front: z + radius,
    y,
    radius,
  };
}

/** Returns a solid plate with the outline `section` and rounded edges. */
export function createPlate(section, bottom, top, fillet) {
  const centreX = (section.left + section.right) / 2;
  const centreZ = (section.back + section.front) / 2;
  return createLoft([
    createPointSection([centreX, bottom, centreZ]),
    {...section, y: bottom, fillet: Math.min(fillet, 2)},
    {...section, y: top, fillet},
    createPointSection([centreX, top, centreZ]),
  ]);
}
