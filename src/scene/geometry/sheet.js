import {addVertex, connectStrips, createPatch} from './patch';

/**
 * Returns a smooth surface through a grid of `[x, y, z]` points. Its faces
 * point along (direction within a strip) × (direction to the next strip).
 */
export function createSheet(strips, isClosed = false) {
  const patch = createPatch();
  const lastStrip = strips.length - 1;
  const lastPoint = strips[0].length - 1;
  strips.forEach((strip, stripIndex) => {
    const previousStrip =
      strips[stripIndex > 0 ? stripIndex - 1 : isClosed ? lastStrip : 0];
    const nextStrip =
      strips[
        stripIndex < lastStrip ? stripIndex + 1 : isClosed ? 0 : lastStrip
      ];
    for (let i = 0; i <= lastPoint; i++) {
      const before = strip[Math.max(i - 1, 0)];
      const after = strip[Math.min(i + 1, lastPoint)];
      const ax = after[0] - before[0];
      const ay = after[1] - before[1];
      const az = after[2] - before[2];
      const bx = nextStrip[i][0] - previousStrip[i][0];
      const by = nextStrip[i][1] - previousStrip[i][1];
      const bz = nextStrip[i][2] - previousStrip[i][2];
      addVertex(
        patch,
        strip[i][0],
        strip[i][1],
        strip[i][2],
        ay * bz - az * by,
        az * bx - ax * bz,
        ax * by - ay * bx,
      );
    }
  });
  return connectStrips(patch, strips.length, lastPoint + 1, isClosed);
}

/** Returns a vertical sheet through the `[x, z]` points of `path`; a path along +x faces +z. */
export function createVerticalSheet(path, [bottom, top]) {
  return createSheet(
    path.map(([x, z]) => [
      [x, top, z],
      [x, bottom, z],
    ]),
  );
}

/** Returns a rectangle in the plane `z`, facing +z. */
export function createPane(xRange, yRange, z) {
  return createVerticalSheet(
    xRange.map(x => [x, z]),
    yRange,
  );
}

/** Returns `count` + 1 evenly spaced values from 0 to 1. */
export function getFractions(count) {
  return Array.from({length: count + 1}, (_, index) => index / count);
}
