const AXES = ['width', 'depth', 'height'];
const MAXIMUM_TILE_THICKNESS_MM = 30;

/** Every ordered choice of `count` axes, the written order first. */
function listAxisOrders(axes, count) {
  if (count === 0 || axes.length === 0) {
    return [[]];
  }
  return axes.flatMap(axis =>
    listAxisOrders(
      axes.filter(other => other !== axis),
      count - 1,
    ).map(rest => [axis, ...rest]),
  );
}

/**
 * Assigns measurements to axes. Suppliers write unlabelled sizes in any order
 * (a radiator as height x width, a bath as length x width), so those take the
 * axes that best fit the proportions of `shape`.
 *
 * @returns {{width?: number, depth?: number, height?: number}} In millimetres.
 */
export function assignFixtureAxes(measurements, shape) {
  const dimensions = Object.fromEntries(
    measurements
      .filter(({axis}) => axis)
      .map(({axis, lengthMm}) => [axis, lengthMm]),
  );
  const lengthsMm = measurements
    .filter(({axis}) => !axis)
    .map(({lengthMm}) => lengthMm);
  const getMisfit = order =>
    shape
      ? order.reduce(
          (sum, axis, index) =>
            sum + Math.log(lengthsMm[index] / shape[`${axis}Mm`]) ** 2,
          0,
        )
      : 0;

  const freeAxes = AXES.filter(axis => !(axis in dimensions));
  const orders = listAxisOrders(freeAxes, lengthsMm.length);
  // A single number, as in a 600 vanity, is the width.
  const [bestOrder] =
    lengthsMm.length > 1
      ? orders.toSorted((a, b) => getMisfit(a) - getMisfit(b))
      : orders;
  bestOrder.forEach((axis, index) => {
    dimensions[axis] = lengthsMm[index];
  });
  return dimensions;
}

/** A tile's width and height are its face, in the written order, and its depth is its thickness. */
export function assignTileAxes(measurements) {
  const lengthsMm = measurements.map(({lengthMm}) => lengthMm);
  const smallestMm = Math.min(...lengthsMm);
  const hasThickness =
    lengthsMm.length > 2 ||
    (smallestMm <= MAXIMUM_TILE_THICKNESS_MM &&
      measurements.some(({axis}) => axis === 'depth'));
  const [width, height] = hasThickness
    ? lengthsMm.toSpliced(lengthsMm.indexOf(smallestMm), 1)
    : lengthsMm;
  return {
    ...(height && {width, height}),
    ...(hasThickness && {depth: smallestMm}),
  };
}
