import {MAX_EDGE_MM} from './patch';

/** The share of a span that its two fillets can take. */
const MAX_FILLET_SHARE = 0.98;

export function getDistance(a, b) {
  return Math.hypot(b[0] - a[0], b[1] - a[1], b[2] - a[2]);
}

/** Returns the number of segments that makes a fillet of `radius` look round. */
function getFilletSegmentCount(radius) {
  if (radius <= 2) {
    return 1;
  }
  if (radius <= 6) {
    return 2;
  }
  return radius <= 20 ? 3 : radius <= 70 ? 5 : 7;
}

/** Returns the number of segments of each span of `points`, between its fillets. */
export function getSpanSegmentCounts(points, fillets, maxEdge = MAX_EDGE_MM) {
  return points.slice(1).map((point, index) => {
    const length =
      getDistance(points[index], point) - fillets[index] - fillets[index + 1];
    return Math.max(1, Math.ceil(length / maxEdge));
  });
}

/**
 * Replaces each inner corner of a polyline with a parabolic fillet. The sample
 * count depends on `fillets` and `spanSegmentCounts` only, so that several
 * polylines can form a grid.
 *
 * @param {number[][]} points
 * @param {number[]} fillets The distance from each point at which its fillet
 *   starts; 0 at both ends. Fillets that would overlap shrink in proportion.
 * @param {Function} emit Receives (x, y, z, tangentX, tangentY, tangentZ, the
 *   index of the nearest point) for each sample.
 */
export function traceFilletedPolyline(
  points,
  fillets,
  spanSegmentCounts,
  emit,
) {
  let entryShare = 0;
  for (let index = 0; index < points.length - 1; index++) {
    const start = points[index];
    const end = points[index + 1];
    const dx = end[0] - start[0];
    const dy = end[1] - start[1];
    const dz = end[2] - start[2];
    const span = Math.max(
      Math.sqrt(dx * dx + dy * dy + dz * dz),
      (fillets[index] + fillets[index + 1]) / MAX_FILLET_SHARE,
      Number.EPSILON,
    );
    const startShare = fillets[index] / span;
    const endShare = fillets[index + 1] / span;

    if (fillets[index] > 0) {
      const previous = points[index - 1];
      const inX = (start[0] - previous[0]) * entryShare;
      const inY = (start[1] - previous[1]) * entryShare;
      const inZ = (start[2] - previous[2]) * entryShare;
      const segmentCount = getFilletSegmentCount(fillets[index]);
      for (let step = 1; step < segmentCount; step++) {
        const t = step / segmentCount;
        const before = 1 - t;
        const after = t * startShare;
        emit(
          start[0] - inX * before * before + dx * after * t,
          start[1] - inY * before * before + dy * after * t,
          start[2] - inZ * before * before + dz * after * t,
          inX * before + dx * after,
          inY * before + dy * after,
          inZ * before + dz * after,
          index,
        );
      }
    }

    const segmentCount = spanSegmentCounts[index];
    for (let step = 0; step <= segmentCount; step++) {
      const t =
        startShare + ((1 - startShare - endShare) * step) / segmentCount;
      const nearestIndex = step * 2 < segmentCount ? index : index + 1;
      emit(
        start[0] + dx * t,
        start[1] + dy * t,
        start[2] + dz * t,
        dx,
        dy,
        dz,
        nearestIndex,
      );
    }
    entryShare = endShare;
  }
}

/** Returns the samples `{point, tangent}` of a filleted polyline, with unit tangents. */
export function sampleFilletedPolyline(points, fillets, maxEdge) {
  const samples = [];
  const spanSegmentCounts = getSpanSegmentCounts(points, fillets, maxEdge);
  traceFilletedPolyline(
    points,
    fillets,
    spanSegmentCounts,
    (x, y, z, tx, ty, tz) => {
      const length = Math.hypot(tx, ty, tz) || 1;
      samples.push({
        point: [x, y, z],
        tangent: [tx / length, ty / length, tz / length],
      });
    },
  );
  return samples;
}
