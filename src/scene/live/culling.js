/** A part is the index range of one item, prop or wall within a merged geometry. */
import {Frustum} from 'three';

function isSamePart(a, b) {
  return (
    a.matrix === b.matrix &&
    a.wallId === b.wallId &&
    a.isCutFace === b.isCutFace
  );
}

/** Groups consecutive `{mesh, indices, bounds, cutawayBit}` entries into parts. */
export function groupParts(entries) {
  const parts = [];
  let start = 0;
  for (const {mesh, indices, bounds, cutawayBit} of entries) {
    const previous = parts[parts.length - 1];
    if (previous && isSamePart(previous.mesh, mesh)) {
      previous.count += indices.length;
      previous.bounds.union(bounds);
    } else {
      parts.push({
        mesh,
        start,
        count: indices.length,
        bounds: bounds.clone(),
        cutawayBit,
      });
    }
    start += indices.length;
  }
  return parts;
}

/** Returns the `{start, count}` index ranges that a view needs; adjacent parts share one. */
export function findVisibleRanges(parts, {viewProjection, hiddenMask = 0}) {
  const frustum = new Frustum().setFromProjectionMatrix(viewProjection);
  const ranges = [];
  for (const {mesh, start, count, bounds, cutawayBit} of parts) {
    const isCutAway =
      (cutawayBit & hiddenMask) !== 0 || (mesh.isCutFace && hiddenMask === 0);
    if (isCutAway || !frustum.intersectsBox(bounds)) {
      continue;
    }
    const previous = ranges[ranges.length - 1];
    if (previous && previous.start + previous.count === start) {
      previous.count += count;
    } else {
      ranges.push({start, count});
    }
  }
  return ranges;
}
